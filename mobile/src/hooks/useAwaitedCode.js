import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIFETIMES, SECOND } from '@ski-buddy/rules';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useRequestCode } from './useSignIn';

const NOTHING = { email: '', sentAt: null, code: '' };

const isFresh = (saved) => Date.now() - saved?.sentAt < LIFETIMES.code;

/** The code being waited for. Stored, since the phone may end the app while the mail app is open. */
export const useAwaitedCode = create(
  persist(() => ({ ...NOTHING, restored: false }), {
    name: 'awaited-code',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (saved) => ({ ...(isFresh(saved) ? saved : NOTHING), restored: true }),
  }),
);

export const keepTypedCode = (code) => useAwaitedCode.setState({ code });
export const changeAddress = () => useAwaitedCode.setState({ sentAt: null, code: '' });
export const forgetAwaitedCode = () => useAwaitedCode.setState(NOTHING);

/** Asks for a code, and starts the wait for it. */
export function useSendCode({ onSent, onError }) {
  return useRequestCode({
    onSuccess(_, { email }) {
      useAwaitedCode.setState({ email, sentAt: Date.now(), code: '' });
      onSent?.();
    },
    onError(failure, { email }) {
      // A short wait means that a code went out within the last minute, and still works.
      const sentAgo = LIFETIMES.resendWait - failure.retryAfter * SECOND;
      if (sentAgo >= 0) useAwaitedCode.setState({ email, sentAt: Date.now() - sentAgo });
      else onError(failure);
    },
  });
}

/** Seconds until another code may be sent. Read from the clock, as timers stop in the background. */
export function useResendWait() {
  const sentAt = useAwaitedCode((awaited) => awaited.sentAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const waited = Math.max(0, now - sentAt);
  return Math.max(0, Math.ceil((LIFETIMES.resendWait - waited) / SECOND));
}
