import {
  LIMITS,
  Refusal,
  slotLeftOf,
  spendRate,
  startOfRide,
  todayIn,
  tripCovers,
  WINDOW_DAYS,
  windowFrom,
} from '../../../rules/index.js';
import { linkedIdsOf } from '../../services/bundledData.js';
import { reminderTimeFor } from '../shared/reminders.js';
import { findResort, requireResort } from '../shared/resorts.js';
import { oneMoreChangeTo } from '../shared/throttles.js';
import { dayWords } from '../shared/words.js';
import { announceChat } from './chatAccess.js';
import { postMessage } from './delivery.js';
import { tellStep, withPair } from './rideSteps.js';
import { rideOn, ridesToComeOf, sortRides } from './rideViews.js';
import { proposalWords, rideWords } from './rideWords.js';

const WHEN_AND_WHERE = ['resortId', 'date', 'slot', 'time'];

const agreeOn = (fields, ride, other) => fields.every((field) => ride?.[field] === other[field]);

/** Refuses a ride that these two riders cannot plan. */
export async function checkRide(tx, riderIds, ride, fieldPrefix = '') {
  const now = tx.clock.now();
  const refusal = (field, message) => Refusal.ofField(fieldPrefix + field, message);
  const resort = await requireResort(tx, ride.resortId, `${fieldPrefix}resortId`);

  const isInReach =
    windowFrom(todayIn(resort, now)).includes(ride.date) ||
    (await tx.db.trips.ofRiders(riderIds)).some((trip) =>
      linkedIdsOf(ride.resortId).some((resortId) => tripCovers(trip, { ...ride, resortId })),
    );
  if (!isInReach) {
    throw refusal(
      'date',
      `Choose one of the next ${WINDOW_DAYS} days, or a day of a trip that one of you has to ${resort.name}.`,
    );
  }
  if (!slotLeftOf(ride, resort, now))
    throw refusal('slot', `That half-day is already over at ${resort.name}.`);
  if (ride.time && startOfRide(ride, resort) <= now)
    throw refusal('time', `That time has passed at ${resort.name}.`);
}

const withResort = async (tx, record) => (await sortRides(tx, [record])).toCome[0];

/** Stores a ride, in place of `before` if that is given. */
async function storeRide(tx, chat, before, fields) {
  const resort = await findResort(tx, fields.resortId);
  const record = {
    ...fields,
    // The number of the line that will tell of it.
    version: chat.lastSeq + 1,
    remindAt: reminderTimeFor(resort, fields.date, tx.clock.now()),
  };
  // A ride that is over may still hold the date.
  if (before?.date !== fields.date) await tx.db.rides.removeOn(chat._id, fields.date);
  const stored = before
    ? await tx.db.rides.revise(before, record)
    : await tx.db.rides.add({ ...record, chatId: chat._id, memberIds: chat.memberIds });
  return withResort(tx, stored);
}

/** A line can hold a rider's own words, so it counts as one of their messages. */
function countAsMessage(tx, { _id, tallies }) {
  const messages = spendRate(tallies.messages, tx.rates.messages, tx.clock.now());
  return tx.db.riderWrites.saveTallies([{ _id, messages }]);
}

export const proposeRide = (world, caller, { id, movedFrom, version, ...fields }) =>
  withPair(world, caller, id, async (tx, pair) => {
    const { me, chat, rides } = pair;
    const onDate = rideOn(rides, fields.date);
    const before = rideOn(rides, movedFrom ?? fields.date);
    const isRepeat = agreeOn([...WHEN_AND_WHERE, 'meetPoint'], onDate, fields);
    if (onDate && before && onDate !== before)
      throw Refusal.ofField('date', 'You two already have a ride on that day.');
    if (isRepeat) return onDate;

    const isStale = version !== undefined && version !== (before?.version ?? 0);
    if (isStale || (movedFrom && !before)) throw new Refusal('plan_changed');
    if (!before && rides.length >= LIMITS.ridesPerPair) throw new Refusal('too_many_rides');
    // The meeting point can still change once the ride has begun.
    if (!agreeOn(WHEN_AND_WHERE, before, fields)) await checkRide(tx, chat.memberIds, fields);
    await countAsMessage(tx, me);

    const ride = await storeRide(tx, chat, before, {
      ...fields,
      changes: before && oneMoreChangeTo(tx, before),
      proposedBy: me._id,
      confirmed: false,
    });
    await tellStep(
      tx,
      pair,
      ride,
      before ? 'ride_changed' : 'ride_proposed',
      proposalWords(before, ride),
    );
    return ride;
  });

/** The ride of a request that I accept, unless it is over by now. Returns it, if so. */
export async function startWithRide(tx, { me, chat }, { fromId, ride: proposed }) {
  const resort = proposed && (await findResort(tx, proposed.resortId));
  if (!proposed || !slotLeftOf(proposed, resort, tx.clock.now())) return undefined;
  const ride = await storeRide(tx, chat, null, {
    ...proposed,
    proposedBy: fromId,
    confirmed: true,
  });
  await postMessage(tx, chat, me, { kind: 'plan', text: `confirmed ${rideWords(ride)}.` });
  return ride;
}

/** The version makes sure that what I confirm is what I was shown. */
export const confirmRide = (world, caller, { id, date, version }) =>
  withPair(world, caller, id, async (tx, pair) => {
    const seen = pair.rides.find(
      (ride) => ride.version === version && ride.date === (date ?? ride.date),
    );
    if (!seen) throw new Refusal('plan_changed');
    if (seen.proposedBy === pair.me._id)
      throw Refusal.ofField('version', 'It is for the other rider to confirm your plan.');
    if (seen.confirmed) return seen;

    const ride = await tx.db.rides.revise(seen, { confirmed: true });
    await tellStep(tx, pair, ride, 'ride_confirmed', { full: `confirmed ${rideWords(ride)}.` });
    return ride;
  });

/** What I wear is mine alone to say, so it needs no confirming. */
export const sayWearing = (world, caller, { id, date, wearing }) =>
  withPair(world, caller, id, async (tx, { me, chat, rides }) => {
    const ride = rideOn(rides, date);
    if (!ride) throw new Refusal('plan_changed');
    if (wearing === (ride.wearing[me._id] ?? null)) return ride;

    await countAsMessage(tx, me);
    if (wearing)
      await postMessage(tx, chat, me, {
        kind: 'plan',
        text: `will wear on ${dayWords(ride.date)}: ${wearing}`,
      });
    return tx.db.rides.revise(ride, { wearing: { ...ride.wearing, [me._id]: wearing } });
  });

/** Tells both riders of each ride that falls on a changed day to look again. */
export async function flagRidesOn(world, saves) {
  const touches = (ride, { rider, resort, changes }) =>
    ride.memberIds.includes(rider._id) &&
    resort.id === ride.resortId &&
    changes.some(({ date }) => date === ride.date);

  for (const ride of await ridesToComeOf(
    world,
    saves.map(({ rider }) => rider._id),
  )) {
    if (saves.some((save) => touches(ride, save)))
      announceChat(world, { ...ride, _id: ride.chatId });
  }
}
