import { MINUTE, todayIn } from '@ski-buddy/rules';
import { useEffect, useSyncExternalStore } from 'react';

import { onForegroundChange } from '../api/connectivity';
import { queryClient } from '../api/queryClient';

const DATED_QUERIES = ['availability', 'company', 'find', 'riders'];

/** Every zone's midnight is on a whole minute. Timers stop in the background, so waking counts. */
function onEachMinute(listener) {
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    listener();
  }
  tick();
  const stopWatching = onForegroundChange(tick);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The time to the minute, for asking about several zones at once. */
export const useMinute = () =>
  useSyncExternalStore(onEachMinute, () => Date.now() - (Date.now() % MINUTE));

/** The date in a time zone, or on this phone without one. It changes at midnight there. */
export const useDateIn = (timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone) =>
  useSyncExternalStore(onEachMinute, () => todayIn(timeZone, Date.now()));

/** A resort's today. `serverToday` comes from its last answer, and corrects a phone that is behind. */
export function useToday(resort, serverToday) {
  const byPhone = useDateIn(resort.timeZone);
  const rolledOver = byPhone > serverToday;

  useEffect(() => {
    if (!rolledOver) return;
    queryClient.invalidateQueries(
      { predicate: ({ queryKey }) => DATED_QUERIES.includes(queryKey[0]) },
      { cancelRefetch: false },
    );
  }, [rolledOver, byPhone]);

  return serverToday > byPhone ? serverToday : byPhone;
}
