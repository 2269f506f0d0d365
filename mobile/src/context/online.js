import { useSyncExternalStore } from 'react';

import { isOnline, onOnlineChange } from '../api/connectivity';

/** False without signal, and also while the server is unreachable or hangs. */
export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);
