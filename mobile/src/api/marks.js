import { supersedes, tripCovers } from '@ski-buddy/rules';

import { createAccountStore } from './accountStorage';
import { getBundled } from './bundle';
import { serverNow } from './clock';
import { FIND_KEY } from './find';
import { http } from './http';
import { defineOutbox } from './outbox';
import { invalidate, queryClient } from './queryClient';
import { reportFailure } from './reportFailure';
import { RIDERS_KEY } from './riders';
import { onServerEvent } from './socket';
import { storeCacheNow } from './storedCache';

export const CALENDAR_KEY = ['availability'];

/** How long after a tap the next one still joins the same write. */
export const BURST_MS = 700;

/** My free days at every resort, as the server last told them. */
export const ownCalendarQuery = {
  queryKey: [...CALENDAR_KEY, 'everywhere'],
  queryFn: () => getBundled('/me/calendar'),
  meta: { essential: true },
};

export const isOnMyTrip = (day) =>
  queryClient.getQueryData(ownCalendarQuery.queryKey).trips.some((trip) => tripCovers(trip, day));

/** Edits that the server did not keep, `{ date, why }`, until the rider has read about them. */
export const useLostEdits = createAccountStore('lost-edits', { edits: [] });

const refetchMarks = () => invalidate(CALENDAR_KEY, FIND_KEY, RIDERS_KEY);

const onDate = (days, date) => days.findLast((day) => day.date === date);

function keepSaved({ resortId, days }) {
  const marks = days.filter(({ slot }) => slot).map((day) => ({ ...day, resortId }));
  const stands = (day) => day.resortId !== resortId || (day.visiting && !onDate(marks, day.date));
  queryClient.setQueryData(
    ownCalendarQuery.queryKey,
    (own) => own && { ...own, calendar: [...own.calendar.filter(stands), ...marks] },
  );
  // The edit is about to leave the outbox, so a restart must find it here.
  storeCacheNow();
}

const noteLost = (lost) => useLostEdits.setState(({ edits }) => ({ edits: [...edits, ...lost] }));

/** Without Pro a day away from home can still be cleared, so the clears go again on their own. */
function noteRefusedEdits({ code }, { resortId, days }) {
  if (code !== 'limit_resort') return noteLost(days.map(({ date }) => ({ date, why: 'refused' })));
  noteLost(days.filter(({ slot }) => slot).map(({ date }) => ({ date, why: 'needsPro' })));
  const clears = days.filter(({ slot }) => !slot);
  if (clears.length > 0) markOutbox.add({ resortId, days: clears }).catch(reportFailure);
}

function noteLostEdits(answer, sent) {
  const lost = sent.days.flatMap(({ date, slot }) => {
    if (onDate(answer.rejected, date)) return [{ date, why: 'slipped' }];
    return onDate(answer.days, date).slot === slot ? [] : [{ date, why: 'overruled' }];
  });
  if (lost.length > 0) noteLost(lost);
}

const latestEdits = (days) =>
  days.filter((day) => !days.some((other) => other.date === day.date && supersedes(other, day)));

export const markOutbox = defineOutbox('marks', {
  laneOf: ({ resortId }) => resortId,
  wait: BURST_MS,
  merge: (waiting, added) => ({ ...waiting, days: latestEdits([...waiting.days, ...added.days]) }),
  send: ({ resortId, days }) => http.put('/me/availability', { resortId, days }),
  onSent(answer, sent) {
    keepSaved(answer);
    noteLostEdits(answer, sent);
    refetchMarks();
  },
  onRefused: noteRefusedEdits,
});

let lastEditAt = 0;

/** Sets `{ date, slot }` days at a resort, and clears those whose slot is null. Works offline. */
export function queueMarks(resortId, days) {
  // The later edit wins, so two from this phone must never tie or swap.
  lastEditAt = Math.max(serverNow(), lastEditAt + 1);
  const editedAt = new Date(lastEditAt).toISOString();
  markOutbox
    .add({ resortId, days: days.map(({ date, slot }) => ({ date, slot, editedAt })) })
    .catch((failure) => reportFailure(failure));
}

const moveOutbox = defineOutbox('move', {
  laneOf: ({ fromResortId }) => fromResortId,
  sharesLanesWith: 'marks',
  send: ({ fromResortId }) => http.post('/me/availability/move', { fromResortId }),
  onSent: refetchMarks,
  onRefused: (failure) => reportFailure(failure),
});

/** Moves my marks from a resort to my home. Resolves to `sent` or `queued`. */
export const moveMarks = (fromResortId) => moveOutbox.addAndWait({ fromResortId });

/** The latest unsent edit to a day, among one resort's outbox items. */
export const unsentEditOn = (items, date) =>
  onDate(
    items.flatMap(({ payload }) => payload.days),
    date,
  );

export const savedMarkOn = (calendar, resortId, date) =>
  calendar.find((day) => day.resortId === resortId && day.date === date && !day.visiting)?.slot ??
  null;

/** My mark as it shows now: an unsent edit, or else what is saved. */
export function markOn(resortId, date) {
  const unsent = unsentEditOn(markOutbox.items(resortId), date);
  const own = queryClient.getQueryData(ownCalendarQuery.queryKey);
  return unsent ? unsent.slot : savedMarkOn(own?.calendar ?? [], resortId, date);
}

onServerEvent('calendar:update', refetchMarks);
