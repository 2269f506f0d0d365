import { router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { rememberLanding, takeLanding } from '../../services/landing';

/** Takes a rider who had to sign in first on to the screen that their link was for. */
export function useLanding(status) {
  // Until the first navigation, a browser's address still has the app's base path in it.
  const [openedAt] = useState(useUnstableGlobalHref().replace(/^\/app(\/|$)/, '/'));
  const wasOutside = useRef(false);

  useEffect(() => rememberLanding(openedAt), [openedAt]);

  useEffect(() => {
    if (status === 'signedOut' || status === 'onboarding') wasOutside.current = true;
    if (status !== 'ready' || !wasOutside.current) return;
    takeLanding().then((href) => href && router.navigate(href));
  }, [status]);
}
