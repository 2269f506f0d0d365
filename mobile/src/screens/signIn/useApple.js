import { useEffect, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useAbout, useAppleSignIn } from '../../hooks/useSignIn';
import { askApple, isAppleAvailable } from '../../services/apple';

/** Apple sign-in is `offered` only where both the phone and the server can do it. */
export function useApple() {
  const [available, setAvailable] = useState(false);
  const about = useAbout().data;
  const signIn = useAppleSignIn();
  const ask = useAction(askApple, { onSuccess: (proof) => proof && signIn.mutate(proof) });

  useEffect(() => {
    isAppleAvailable().then(setAvailable);
  }, []);

  return { offered: available && Boolean(about?.apple), start: () => ask.mutate() };
}
