import { sharedSlot, slotAcross, slotLeftOf, todayIn, windowFrom } from '@ski-buddy/rules';

import { markOutbox, queueMarks, unsentEditOn } from '../api/marks';
import { useMinute } from '../context/time';
import { useOwnCalendar } from './useCalendar';
import { useMe, usePerks } from './useMe';

/**
 * A way to mark a day from another screen: at this resort, or at my home if lifts join the two.
 * Undefined where I am free then already, the day is out of reach, or my tier cannot mark there.
 */
export function useMarkOffer(resort, { date, slot = 'all' } = {}) {
  const { homeResortId } = useMe();
  const { anyResort } = usePerks();
  const calendar = useOwnCalendar().data?.calendar;
  const now = useMinute();
  const resortId = resort?.linkedIds.includes(homeResortId)
    ? homeResortId
    : anyResort && resort?.id;
  const unsent = markOutbox.useItems(resortId, (items) => unsentEditOn(items, date));
  if (!resortId || !calendar || !windowFrom(todayIn(resort, now)).includes(date)) return undefined;

  const left = slotLeftOf({ date, slot }, resort, now);
  const mine = unsent ? unsent.slot : slotAcross(calendar, resort.linkedIds, date);
  if (!left || sharedSlot(mine, left)) return undefined;
  return () => queueMarks(resortId, [{ date, slot: mine ? 'all' : left }]);
}
