import { shiftDay } from './days.js';
import { sharedSlot } from './halfDays.js';
import { HOUR } from './limits.js';
import { instantIn, todayIn, wallClockIn } from './zones.js';

const MORNING_ENDS = '12:00';
const AFTERNOON_ENDS = '17:00';

/** What is left of a slot by the resort's clocks, or null once it is over. */
export function slotLeftOf({ date, slot }, resort, now) {
  const clock = wallClockIn(resort, now);
  if (date !== clock.date) return date > clock.date ? slot : null;
  if (clock.time < MORNING_ENDS) return slot;
  return clock.time < AFTERNOON_ENDS ? sharedSlot(slot, 'pm') : null;
}

/** Today at the resort, or tomorrow once today is over. */
export function nextRidingDay(resort, now) {
  const date = todayIn(resort, now);
  return slotLeftOf({ date, slot: 'all' }, resort, now) ? date : shiftDay(date, 1);
}

const AFTERNOON_RIDES_FROM = '11:00';
const RIDE_LASTS = 3 * HOUR;

export function timeFitsSlot({ slot, time }) {
  if (!time || slot === 'all') return true;
  return slot === 'am' ? time < MORNING_ENDS : time >= AFTERNOON_RIDES_FROM;
}

/** When a ride starts. One without a time starts at 9:00, or with its afternoon. */
export const startOfRide = ({ date, slot, time }, resort) =>
  instantIn(resort, { date, time: time ?? (slot === 'pm' ? MORNING_ENDS : '09:00') });

/** A ride is over when its half-day is, or three hours after its time if that is later. */
export function endOfRide(ride, resort) {
  const time = ride.slot === 'am' ? MORNING_ENDS : AFTERNOON_ENDS;
  const halfDayEnds = instantIn(resort, { date: ride.date, time });
  return new Date(Math.max(halfDayEnds, +startOfRide(ride, resort) + RIDE_LASTS));
}
