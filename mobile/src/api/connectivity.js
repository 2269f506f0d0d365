import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@ski-buddy/rules';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { AppState } from 'react-native';

import { SERVER_URL } from '../config/serverUrl';

// "Online" means that our server answers. Signal bars alone say little on a mountain, and
// NetInfo's verdict is Android's own, which is about reaching Google.

const CHECK_AGAIN_AFTER = 3 * SECOND;
const ANSWER_EXPECTED_IN = 1.5 * SECOND;

const health = create({ baseURL: SERVER_URL, timeout: 6 * SECOND });
let check = null;
let nextCheck;

export const isOnline = () => onlineManager.isOnline();

export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

export const isForeground = () => focusManager.isFocused();
export const onForegroundChange = (listener) => focusManager.subscribe(listener);

function stopChecking() {
  clearTimeout(nextCheck);
  check?.abort();
  check = null;
}

export function noteAnswer() {
  stopChecking();
  onlineManager.setOnline(true);
}

/** Asks the server whether it is there, and goes on asking until it is. */
async function checkServer() {
  stopChecking();
  check = new AbortController();
  const { signal } = check;
  const answer = await health.get('/health', { signal }).catch(() => null);
  if (signal.aborted) return;
  // A captive portal answers 200 too.
  if (answer?.data?.status === 'ok') return noteAnswer();
  onlineManager.setOnline(false);
  nextCheck = setTimeout(checkServer, CHECK_AGAIN_AFTER);
}

/** Any answer that comes first saves the check, as a launch's own calls do. */
function checkSoon({ isConnected }) {
  if (!isConnected || !isOnline()) return checkServer();
  clearTimeout(nextCheck);
  nextCheck = setTimeout(checkServer, ANSWER_EXPECTED_IN);
}

/** One lost call may be bad luck, so the health check has the last word. */
export function noteSilence() {
  if (!check) checkServer();
}

export function watchConnectivity() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(checkSoon);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetInfo();
    stopChecking();
    appState.remove();
  };
}
