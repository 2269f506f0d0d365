import { SECOND } from '@ski-buddy/rules';
import { useEffect, useState } from 'react';

import { markOutbox, unsentEditOn, useLostEdits } from '../../api/marks';
import { useOnline } from '../../context/online';

// A save normally takes less than this, and showing it as waiting would only flicker.
const PATIENCE = 2.5 * SECOND;

/** Whether something that is `unsent` is held up: there is no signal, or no answer for a while. */
function useIsWaiting(unsent) {
  const online = useOnline();
  const [overdue, setOverdue] = useState(null);
  useEffect(() => {
    if (!unsent) return;
    const timer = setTimeout(setOverdue, PATIENCE, unsent);
    return () => clearTimeout(timer);
  }, [unsent]);
  return Boolean(unsent) && (!online || overdue === unsent);
}

/** One day's mark with any unsent edit over it. Edits to other days cause no render. */
export function useMark(resortId, date, saved) {
  const edit = markOutbox.useItems(resortId, (items) => unsentEditOn(items, date));
  return { slot: edit ? edit.slot : saved, waiting: useIsWaiting(edit?.editedAt) };
}

/** The dates among these days that have no mark, saved or unsent. */
export function useUnmarkedDates(resortId, days) {
  return markOutbox.useItems(resortId, (items) =>
    days
      .filter(({ date, saved }) => !(unsentEditOn(items, date) ?? { slot: saved }).slot)
      .map(({ date }) => date),
  );
}

/** `saved`, `saving`, `waiting` or `lost`, over all resorts. */
export function useSaveState() {
  const lastEditAt = markOutbox.useItems(
    undefined,
    (items) => items.at(-1)?.payload.days.at(-1).editedAt,
  );
  const waiting = useIsWaiting(lastEditAt);
  const anyLost = useLostEdits(({ edits }) => edits.length > 0);
  if (!lastEditAt) return anyLost ? 'lost' : 'saved';
  return waiting ? 'waiting' : 'saving';
}
