import { useEffect } from 'react';

import { useIsFocused } from '../../services/navigation';

/**
 * The ways out that a navigator cannot stop. While `guarded`, the browser asks before a reload or
 * closing the tab, and its Back button waits for `mayLeave` to resolve to true.
 */
export function useBrowserExits(guarded, mayLeave) {
  const focused = useIsFocused();

  useEffect(() => {
    if (!guarded) return;

    async function handleNavigate(event) {
      const { navigationType, userInitiated, cancelable, destination } = event;
      const back =
        navigationType === 'traverse' && destination.index < window.navigation.currentEntry.index;
      if (!(back && userInitiated && cancelable && focused)) return;

      event.preventDefault();
      if (await mayLeave()) window.navigation.traverseTo(destination.key);
    }

    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener('navigate', handleNavigate, { signal });
    return () => listening.abort();
  }, [guarded, focused, mayLeave]);
}
