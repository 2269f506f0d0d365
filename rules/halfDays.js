import { windowFrom } from './days.js';

// A fortnight is one number with two bits for each day of the window: morning, then afternoon.

const SLOT_BY_BITS = [null, 'am', 'pm', 'all'];
const bitsOf = (slot) => SLOT_BY_BITS.indexOf(slot ?? null);

/** None, morning, afternoon, all day, and round again. */
export const nextSlot = (slot) => SLOT_BY_BITS[(bitsOf(slot) + 1) % SLOT_BY_BITS.length];

/** The part of a day that both slots cover, or null. */
export const sharedSlot = (one, other) => SLOT_BY_BITS[bitsOf(one) & bitsOf(other)];

export const slotAt = (fortnight, dayIndex) => SLOT_BY_BITS[(fortnight >> (2 * dayIndex)) & 3];

/** Packs `{ date, slot }` days, leaving out those outside the window. */
export function fortnightOf(days, today) {
  const dates = windowFrom(today);
  return days
    .filter(({ date }) => dates.includes(date))
    .reduce((bits, { date, slot }) => bits | (bitsOf(slot) << (2 * dates.indexOf(date))), 0);
}

/** Sums neighbouring bits in parallel, without a branch: Find does this for every rider. */
export function countBits(bits) {
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** A rider's free days at one resort: each mark, and all day on a trip's unmarked dates. */
export function freeDaysOf({ marks, trips }, today) {
  const days = [];
  for (const date of windowFrom(today)) {
    const slot = marks.find((mark) => mark.date === date)?.slot;
    if (slot) days.push({ date, slot });
    else if (trips.some((trip) => trip.startDate <= date && date <= trip.endDate)) {
      days.push({ date, slot: 'all', visiting: true });
    }
  }
  return days;
}

/** How much of a date a calendar is free at any of these resorts. */
export function slotAcross(calendar, resortIds, date) {
  const days = calendar.filter((day) => day.date === date && resortIds.includes(day.resortId));
  return SLOT_BY_BITS[days.reduce((bits, { slot }) => bits | bitsOf(slot), 0)];
}

/**
 * The `{ resortId, date, slot }` that two calendars have in common, in the first one's order and at
 * its resorts. `linkedIdsOf` gives the resorts that count as the same place.
 */
export function sharedHalfDays(one, other, linkedIdsOf) {
  return one.flatMap(({ resortId, date, slot }) => {
    const shared = sharedSlot(slot, slotAcross(other, linkedIdsOf(resortId), date));
    return shared ? [{ resortId, date, slot: shared }] : [];
  });
}

/** An edit that claims no time was made after whatever is stored, and none was made in the future. */
export function timeOfEdit(claimedAt, storedAt, now) {
  const justNow = new Date(Math.max(now, +(storedAt ?? 0) + 1));
  return claimedAt && new Date(claimedAt) <= now ? new Date(claimedAt) : justNow;
}

/** Of two edits to one day the later wins. A tie goes by slot, so arrival order never matters. */
export function supersedes(edit, earlier) {
  if (!earlier) return true;
  const lead = new Date(edit.editedAt) - new Date(earlier.editedAt);
  return lead ? lead > 0 : bitsOf(edit.slot) > bitsOf(earlier.slot);
}

export const tripCovers = (trip, { resortId, date }) =>
  trip.resortId === resortId && trip.startDate <= date && date <= trip.endDate;
