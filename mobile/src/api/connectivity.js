import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@ski-buddy/rules';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { SERVER_URL } from '../config/serverUrl';

// "Online" means that our server answers. Signal bars alone say little on a mountain.

export const isOnline = () => onlineManager.isOnline();

export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

export const isForeground = () => focusManager.isFocused();
export const onForegroundChange = (listener) => focusManager.subscribe(listener);

export const noteAnswer = () => onlineManager.setOnline(true);

/** One lost call may be bad luck, so the health check has the last word. */
export function noteSilence() {
  if (isOnline()) NetInfo.refresh();
}

export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3 * SECOND,
    reachabilityRequestTimeout: 6 * SECOND,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    // It has no value while a check is under way.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
