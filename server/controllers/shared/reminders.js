import {
  instantIn,
  shiftDay,
  startOfDayIn,
  startOfRide,
  todayIn,
  wallClockIn,
} from '../../../rules/index.js';
import { isOn } from '../../models/events.js';
import { mailOnce } from './news.js';
import { inTransaction } from './transactions.js';
import { withVisibleRiders } from './visibility.js';
import { hourWords } from './words.js';

const PLANS_AT_ONCE = 50;

/** 18:00 at the resort on the day before, or null if that has passed. */
export function reminderTimeFor(resort, date, now) {
  const evening = instantIn(resort, { date: shiftDay(date, -1), time: '18:00' });
  return evening > now ? evening : null;
}

/** Says whether there were any. */
async function queueSomeReminders(tx) {
  const now = tx.clock.now();
  const plans = [
    ...(await tx.db.rides.takeDueForReminder(now, PLANS_AT_ONCE)),
    ...(await tx.db.events.takeDueForReminder(now, PLANS_AT_ONCE)),
  ];
  const resorts = await tx.catalogue.including(plans.map(({ resortId }) => resortId));

  function remindersOf({ resortId, startsAt, date: rideDate, memberIds, attendeeIds }) {
    const resort = resorts.get(resortId);
    const date = rideDate ?? todayIn(resort, startsAt);
    const reminder = {
      kind: 'reminder',
      topic: `reminder:${date}`,
      date,
      mailUntil: startOfDayIn(resort, date),
    };
    return (memberIds ?? attendeeIds).map((riderId) => ({ ...reminder, riderId }));
  }
  const goingAhead = plans.filter((plan) => plan.confirmed || isOn(plan, now));
  await mailOnce(tx, goingAhead.flatMap(remindersOf));
  return plans.length > 0;
}

/** One reminder for each rider and day, however many plans they have on it. */
export async function queueReminders(world) {
  while (await inTransaction(world, queueSomeReminders));
}

/** A rider's confirmed rides and events on a date, as they stand now, in order. */
export async function reminderLines(world, rider, date) {
  const [rides, events] = await Promise.all([
    world.db.rides.confirmedOn(rider._id, date),
    world.db.events.onWith(rider._id, world.clock.now()),
  ]);
  const resorts = await world.catalogue.including(
    [...rides, ...events].map(({ resortId }) => resortId),
  );
  const partnerIdOf = ({ memberIds }) => memberIds.find((id) => id !== rider._id);

  const ofRide = ({ row: ride, rider: partner }) => {
    const resort = resorts.get(ride.resortId);
    return {
      ...ride,
      resort,
      what: `ride with ${partner.displayName}`,
      startsAt: startOfRide(ride, resort),
    };
  };
  const ofEvent = ({ resortId, title, startsAt }) => {
    const resort = resorts.get(resortId);
    return { ...wallClockIn(resort, startsAt), resort, what: `“${title}”`, startsAt };
  };

  return [
    ...(await withVisibleRiders(world, rider, rides, partnerIdOf)).map(ofRide),
    ...events.filter(({ hidden }) => !hidden).map(ofEvent),
  ]
    .filter((plan) => plan.date === date)
    .sort((one, other) => one.startsAt - other.startsAt)
    .map((plan) => `Tomorrow, ${hourWords(plan)}: ${plan.what} at ${plan.resort.name}.`);
}
