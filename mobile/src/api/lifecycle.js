import './listeners';

import { eraseOtherAccounts, switchStorageTo } from './accountStorage';
import { meQuery, revokeToken } from './accounts';
import { onForegroundChange, onOnlineChange, watchConnectivity } from './connectivity';
import { dispatchAll, markAllFailed, startCourier, stopCourier } from './outbox/courier';
import { queryClient } from './queryClient';
import {
  currentSession,
  endSession,
  readStoredSession,
  storeSession,
  useSessionStore,
} from './session';
import { closeSocket, onSocketConnect, reconnectNow } from './socket';
import { eraseStoredCache, keepCacheStored, restoreCache, storeCacheNow } from './storedCache';

function enter(session) {
  useSessionStore.setState({ session });
  startCourier();
}

/** However a session ends, its cache goes. The outbox stays on disk, for that account alone. */
function leave() {
  closeSocket();
  stopCourier();
  eraseStoredCache();
  switchStorageTo(null);
  queryClient.clear();
}

async function resumeStoredSession() {
  const session = await readStoredSession();
  if (!session) return useSessionStore.setState({ session: null });
  await switchStorageTo(session.accountId);
  await restoreCache();
  enter(session);
}

function catchUp() {
  reconnectNow();
  dispatchAll();
}

/** Starts the data layer, and returns the way to stop it. */
export function launch() {
  const stops = [
    watchConnectivity(),
    stopCourier,
    useSessionStore.subscribe(({ session }, before) => !session && before.session && leave()),
    onOnlineChange((online) => (online ? catchUp() : markAllFailed())),
    onForegroundChange((foreground) => (foreground ? catchUp() : storeCacheNow())),
    onSocketConnect(() => {
      queryClient.invalidateQueries();
      dispatchAll();
    }),
  ];
  // Storing starts only now, or the still empty cache could overwrite the stored one.
  resumeStoredSession().then(() => stops.push(keepCacheStored()));
  return () => stops.forEach((stop) => stop());
}

/** Takes the server's answer to a sign-in. */
export async function signIn({ token, accountId, user }) {
  const session = { token, accountId };
  await switchStorageTo(accountId);
  await eraseOtherAccounts();
  queryClient.setQueryData(meQuery.queryKey, user);
  await Promise.all([storeSession(session), storeCacheNow()]);
  enter(session);
}

/** Works offline too: the token is forgotten here, and lapses on the server once it is unused. */
export async function signOut() {
  const session = currentSession();
  if (session) revokeToken(session.token).catch(() => {});
  await endSession();
  await eraseOtherAccounts();
}
