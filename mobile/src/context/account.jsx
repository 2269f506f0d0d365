import { useQuery } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { createContext, use, useEffect } from 'react';

import { cachedMe, changeProfile, meQuery } from '../api/accounts';
import { noteOwner, signIn, signOut } from '../api/lifecycle';
import { useSessionStore } from '../api/session';
import { closeSocket, openSocket } from '../api/socket';
import { useOnline } from './online';

const AccountContext = createContext(null);

function statusOf(session, me) {
  if (session === null) return 'signedOut';
  if (!session || me === undefined) return 'loading';
  return me ? 'ready' : 'onboarding';
}

function useSocket(token) {
  useEffect(() => {
    if (!token) return;
    openSocket(token);
    return closeSocket;
  }, [token]);
}

/** Runs when the phone's zone changes, not the profile's, or two devices would overwrite each other. */
function useTimeZoneInStep(ready) {
  const [{ timeZone }] = useCalendars();
  const online = useOnline();
  useEffect(() => {
    if (!ready || !online || !timeZone || cachedMe()?.timeZone === timeZone) return;
    // On failure the old zone stands until the next launch or reconnect.
    changeProfile({ timeZone }).catch(() => {});
  }, [ready, online, timeZone]);
}

export function AccountProvider({ children }) {
  const { session } = useSessionStore();
  const { data, error, refetch } = useQuery({ ...meQuery, enabled: Boolean(session) });
  const status = statusOf(session, data);
  const ready = status === 'ready';

  useSocket(ready ? session.token : null);
  useTimeZoneInStep(ready);
  const riderId = ready ? data.id : null;
  useEffect(() => {
    if (riderId) noteOwner(riderId);
  }, [riderId]);

  const failure = status === 'loading' ? error : null;
  const account = { status, me: ready ? data : null, failure, retry: refetch, signIn, signOut };
  return <AccountContext value={account}>{children}</AccountContext>;
}

/** `status` is `loading`, `signedOut`, `onboarding` or `ready`. `me` is set when it is `ready`. */
export const useAccount = () => use(AccountContext);
