import './listeners';

import { forgetLanding } from '../services/landing';
import { meQuery } from './accounts';
import { createAccountStore, eraseOtherAccounts, switchStorageTo } from './accountStorage';
import { refetchMissed } from './catchUp';
import { onForegroundChange, onOnlineChange, watchConnectivity } from './connectivity';
import { finishDeletion, forgetDeletion, isDeletionUnanswered } from './deletion';
import { dispatchAll, markAllFailed, startCourier, stopCourier } from './outbox/courier';
import { queryClient } from './queryClient';
import {
  currentSession,
  endSession,
  readStoredSession,
  storeSession,
  useSessionStore,
} from './session';
import { queueSignOut, sendSignOuts, stopSendingSignOuts } from './signOuts';
import { closeSocket, onSocketConnect, reconnectNow, sayPresence } from './socket';
import { eraseStoredCache, keepCacheStored, restoreCache, storeCacheNow } from './storedCache';

// An address keeps its account id through a deletion, so what is stored also names its rider.
const useOwner = createAccountStore('owner', { riderId: null });

export const noteOwner = (riderId) => void useOwner.setState({ riderId });

/** Opens what this phone has stored for the account, unless a rider who is now deleted left it. */
async function openStorage(accountId, user) {
  await switchStorageTo(accountId);
  const { riderId } = useOwner.getState();
  const isSameRider = user && (riderId ?? user.id) === user.id;
  if (!isSameRider) await switchStorageTo(null);
  await eraseOtherAccounts();
  await switchStorageTo(accountId);
}

function enter(session) {
  useSessionStore.setState({ session });
  startCourier();
}

/** However a session ends, its cache goes. The outbox stays on disk, for that account alone. */
function leave() {
  const wasDeleted = isDeletionUnanswered();
  closeSocket();
  stopCourier();
  eraseStoredCache();
  switchStorageTo(null);
  queryClient.clear();
  if (wasDeleted) finishDeletion();
}

async function resumeStoredSession() {
  const session = await readStoredSession();
  if (!session) return useSessionStore.setState({ session: null });
  await switchStorageTo(session.accountId);
  await restoreCache();
  enter(session);
}

function catchUp() {
  sendSignOuts();
  reconnectNow();
  dispatchAll();
}

/** Starts the data layer, and returns the way to stop it. */
export function launch() {
  const stops = [
    watchConnectivity(),
    stopCourier,
    stopSendingSignOuts,
    useSessionStore.subscribe(({ session }, before) => !session && before.session && leave()),
    onOnlineChange((online) => (online ? catchUp() : markAllFailed())),
    onForegroundChange((foreground) => (foreground ? catchUp() : storeCacheNow())),
    onForegroundChange(sayPresence),
    onSocketConnect(refetchMissed),
    onSocketConnect(dispatchAll),
  ];
  sendSignOuts();
  // Storing starts only now, or the still empty cache could overwrite the stored one.
  resumeStoredSession().then(() => stops.push(keepCacheStored()));
  return () => stops.forEach((stop) => stop());
}

/** Takes the server's answer to a sign-in. */
export async function signIn({ token, accountId, user }) {
  const session = { token, accountId };
  await openStorage(accountId, user);
  queryClient.setQueryData(meQuery.queryKey, user);
  await Promise.all([storeSession(session), storeCacheNow()]);
  enter(session);
}

/** Works offline too: the server is told when it can be reached. */
export async function signOut() {
  const session = currentSession();
  if (session) await queueSignOut(session.token);
  forgetDeletion();
  forgetLanding();
  await endSession();
  await eraseOtherAccounts();
}
