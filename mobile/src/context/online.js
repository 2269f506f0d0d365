import { useSyncExternalStore } from 'react';

import { isForeground, isOnline, onForegroundChange, onOnlineChange } from '../api/connectivity';

/** False without signal, and also while the server is unreachable or hangs. */
export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);

export const useForeground = () => useSyncExternalStore(onForegroundChange, isForeground);
