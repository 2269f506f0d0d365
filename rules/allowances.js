import { nextMonday } from './days.js';
import { Refusal } from './errors.js';
import { DAY, HOUR, SECOND } from './limits.js';
import { perksOf } from './tiers.js';
import { nextMidnight, startOfDayIn, todayIn } from './zones.js';

// A tally is `{ count, resetAt }`: how much of an allowance is used, and until when.

export const usedOf = (tally, now) => (tally?.resetAt > now ? tally.count : 0);

/** The tally after one more use. The first use of a period fixes when the period ends. */
export function withOneMore(tally, now, resetAt) {
  const used = usedOf(tally, now);
  return used ? { count: used + 1, resetAt: tally.resetAt } : { count: 1, resetAt };
}

export const tooSoon = (until, now, message) =>
  new Refusal('too_soon', { message, retryAfter: Math.ceil((until - now) / SECOND) });

/** One more use of a rate, or a `too_soon` refusal. */
export function spendRate(tally, { max, per }, now, message) {
  if (usedOf(tally, now) >= max) throw tooSoon(tally.resetAt, now, message);
  return withOneMore(tally, now, new Date(+now + per));
}

// A change of time zone must not start the next period early.
const SHORTEST_DAY = 20 * HOUR;
const SHORTEST_WEEK = 6 * DAY + SHORTEST_DAY;

const noSoonerThan = (gap, tally, resetAt) =>
  tally ? new Date(Math.max(resetAt, +tally.resetAt + gap)) : resetAt;

export const dailyReset = (tally, zone, now) =>
  noSoonerThan(SHORTEST_DAY, tally, nextMidnight(zone, now));

export const weeklyReset = (tally, zone, now) =>
  noSoonerThan(SHORTEST_WEEK, tally, startOfDayIn(zone, nextMonday(todayIn(zone, now))));

/** When the rider may next host an event, or null if they may now. */
export function hostAgainAt(rider, now) {
  const tally = rider.tallies.events;
  return usedOf(tally, now) >= perksOf(rider, now).eventsPerWeek ? tally.resetAt : null;
}
