import { useEffect, useState } from 'react';

import { askApple, isAppleAvailable } from '../services/apple';
import { useAbout, useAppleSignIn } from './useSignIn';
import { useWrite } from './useWrite';

/** Apple sign-in is `offered` only where both the phone and the server can do it. */
export function useApple() {
  const [available, setAvailable] = useState(false);
  const about = useAbout().data;
  const signIn = useAppleSignIn();
  const ask = useWrite(askApple, { onSuccess: (proof) => proof && signIn.mutate(proof) });

  useEffect(() => {
    isAppleAvailable().then(setAvailable);
  }, []);

  return { offered: available && Boolean(about?.apple), start: () => ask.mutate() };
}
