import { SECOND } from '@ski-buddy/rules';
import { Workbox } from 'workbox-window';

import { queueToast } from './toasts';

// The first screen has the signal to itself.
const HEAD_START = 3 * SECOND;

/** A new release waits, whole, until the rider takes it or has closed every tab. */
async function register() {
  const worker = new Workbox('/app/sw.js');

  function upgrade() {
    worker.addEventListener('controlling', () => window.location.reload());
    worker.messageSkipWaiting();
  }

  worker.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister) return upgrade();
    queueToast({
      title: 'A new version is ready',
      message: 'Tap to use it.',
      icon: 'refresh',
      duration: 15 * SECOND,
      onPress: upgrade,
    });
  });
  await worker.register();
  document.addEventListener('visibilitychange', () => worker.update().catch(() => {}));
}

let timer;

/** Has the browser keep the app's files. Where it cannot, as over plain http, the app needs signal to open. */
export function keepOfflineCopy() {
  if (__DEV__) return;
  const wait = navigator.serviceWorker?.controller ? 0 : HEAD_START;
  timer ??= setTimeout(() => register().catch(() => {}), wait);
}
