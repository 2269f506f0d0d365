import { dayOf, MINUTE, todayIn } from '@ski-buddy/rules';
import { useSyncExternalStore } from 'react';

import { onClockChange, serverNow } from '../api/clock';
import { onForegroundChange } from '../api/connectivity';

/** Every zone's midnight is on a whole minute. Timers stop in the background, so waking counts. */
function onEachMinute(listener) {
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (serverNow() % MINUTE));
    listener();
  }
  tick();
  const stops = [onForegroundChange(tick), onClockChange(tick)];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

/** The server's time, to the minute. */
export const useMinute = () =>
  useSyncExternalStore(onEachMinute, () => Math.floor(serverNow() / MINUTE) * MINUTE);

/** The date at a resort, or where this phone is without one. It changes at midnight there. */
export const useDateIn = (resort) =>
  useSyncExternalStore(onEachMinute, () =>
    resort ? todayIn(resort, serverNow()) : dayOf(serverNow()),
  );
