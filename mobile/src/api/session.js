import { create } from 'zustand';

import { secrets } from '../services/secrets';

const KEY = 'session';

/** `session` is `{ token, accountId }`, null when signed out, and undefined until it is read. */
export const useSessionStore = create(() => ({ session: undefined }));

export const currentSession = () => useSessionStore.getState().session;

/** A keychain entry that cannot be read, as after a restore to a new phone, means signed out. */
export const readStoredSession = () =>
  secrets
    .getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);

export const storeSession = (session) => secrets.setItem(KEY, JSON.stringify(session));

/** `suspension` is what the server said, if that is why it ends. */
export function endSession(suspension) {
  useSessionStore.setState({ session: null, suspension });
  return secrets.removeItem(KEY);
}

/** The server no longer knows `token`. A late answer to an earlier session changes nothing. */
export function expireToken(token, refusal) {
  if (token && token === currentSession()?.token) endSession(refusal?.suspended && refusal.message);
}
