import { shiftDay } from './days.js';
import { sharedSlot } from './halfDays.js';
import { todayIn, wallClockIn } from './zones.js';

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
