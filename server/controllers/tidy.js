import { DAY, DELETED_RIDER_NAME, LIFETIMES, todayIn } from '../../rules/index.js';
import { zoneNamed } from '../services/zones.js';
import { staleBefore } from './pins.js';
import { involving } from './requestStates.js';

// Every deadline is checked when it is read. These only remove what nobody can reach any more.

const ago = (now, lifetime) => ({ $lte: new Date(now - lifetime) });

export async function dropStalePositions({ db, clock }) {
  await db.Location.deleteMany({ live: true, updatedAt: { $lt: staleBefore(clock.now()) } });
}

export async function dropPastMarks({ db, clock, catalogue }) {
  const now = clock.now();
  const latestToday = todayIn(zoneNamed('+14:00'), now);
  const resortIds = await db.Availability.distinct('resortId', { date: { $lt: latestToday } });
  const resorts = await catalogue.including(resortIds);
  for (const resortId of resortIds) {
    const today = todayIn(resorts.get(resortId), now);
    await db.Availability.deleteMany({ resortId, date: { $lt: today } });
  }
}

export async function dropExpiredRecords({ db, clock }) {
  const now = clock.now();
  await db.Session.deleteMany({ lastUsedAt: ago(now, LIFETIMES.idleSession) });
  await db.SignInCode.deleteMany({ expiresAt: { $lte: now } });
  await db.Throttle.deleteMany({ resetAt: { $lte: now } });
  await db.Notice.deleteMany({ createdAt: ago(now, LIFETIMES.notice) });
}

export async function forgetDeletedRiders({ db, clock }) {
  const now = clock.now();
  // A day early, so that nothing outlasts its 30 days between two runs.
  const ids = {
    $in: await db.User.distinct('_id', { deletedAt: ago(now, LIFETIMES.evidence - DAY) }),
  };
  await db.Report.deleteMany({ accusedId: ids, actions: { $ne: 'suspend' } });
  // A suspension outlives its evidence, and its report is the only way to undo it.
  const blank = { evidence: { displayName: DELETED_RIDER_NAME }, text: null };
  await db.Report.updateMany({ accusedId: ids }, blank);
  await db.Request.deleteMany(involving(ids));

  const forgotten = await db.User.find({ deletedAt: ago(now, LIFETIMES.deletedAccountTrace) });
  const valuesOf = (field) => ({ $in: forgotten.map((trace) => trace[field]) });
  await db.AppleLink.deleteMany({ authId: valuesOf('authId') });
  await db.Block.deleteMany({ blockedId: valuesOf('_id') });
  await db.User.deleteMany({ _id: valuesOf('_id') });
}
