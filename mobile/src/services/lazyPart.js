import { useEffect } from 'react';
import { create } from 'zustand';

/** A hook for code that a browser fetches when it is first `wanted`. It gives the `part`, or `failed`. */
export function lazyPart(load) {
  const useLoading = create(() => ({ part: null, failed: false }));

  function start() {
    if (useLoading.getState().part) return;
    useLoading.setState({ failed: false });
    Promise.resolve(load()).then(
      (part) => useLoading.setState({ part }),
      () => useLoading.setState({ failed: true }),
    );
  }

  return function usePart(wanted = true) {
    useEffect(() => {
      if (wanted) start();
    }, [wanted]);
    return useLoading();
  };
}

// The part may be gone with its release, and only a fresh page knows the new one.
export const PART_FAILURE = {
  error: { code: 'unreachable', message: 'Part of the app did not arrive. Check your signal.' },
  onRetry: () => globalThis.location.reload(),
};
