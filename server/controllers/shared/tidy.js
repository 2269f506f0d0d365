import { DAY, LIFETIMES, todayIn } from '../../../rules/index.js';
import { idsOf } from '../../models/record.js';
import { zoneNamed } from '../../services/zones.js';
import { inTransaction } from './transactions.js';

// Every deadline is checked when it is read. These only remove what nobody can reach any more.

const ago = (now, lifetime) => new Date(now - lifetime);

export const dropStalePositions = ({ db, clock }) => db.pins.removeStale(clock.now());

export async function dropPastMarks(world) {
  const now = world.clock.now();
  const latestToday = todayIn(zoneNamed('+14:00'), now);
  const resortIds = await world.db.marks.resortIdsBefore(latestToday);
  const resorts = await world.catalogue.including(resortIds);
  for (const id of resortIds) {
    const today = todayIn(resorts.get(id), now);
    await inTransaction(world, (tx) => tx.db.riderWrites.dropMarksBefore(id, today));
  }
}

export async function dropExpiredRecords({ db, clock }) {
  const now = clock.now();
  await db.sessions.removeUnusedSince(ago(now, LIFETIMES.idleSession));
  await db.rides.removeBefore(todayIn(zoneNamed('UTC'), ago(now, LIFETIMES.pastRide)));
  await db.codes.removeExpired(now);
  await db.throttles.removeExpired(now);
  await db.notices.removeMadeBy(ago(now, LIFETIMES.notice));
}

export async function forgetDeletedRiders(world) {
  const { db, clock } = world;
  // A day early, so that nothing outlasts its 30 days between two runs.
  const lately = await db.riders.deletedBy(ago(clock.now(), LIFETIMES.evidence - DAY));
  await db.reports.forgetAccused(idsOf(lately));
  await db.evidencePhotos.removeOf(idsOf(lately));
  await inTransaction(world, (tx) => tx.db.riderWrites.dropRequestsOf(idsOf(lately)));

  const longAgo = await db.riders.deletedBy(ago(clock.now(), LIFETIMES.deletedAccountTrace));
  await db.appleLinks.removeOfAccounts(longAgo.map(({ authId }) => authId));
  await db.blocks.removeInvolving(idsOf(longAgo));
  await inTransaction(world, (tx) => tx.db.riderWrites.dropTraces(idsOf(longAgo)));
}
