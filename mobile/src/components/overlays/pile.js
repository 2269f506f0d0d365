import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that says whether a component has been covered by a later one that uses it too. */
export function createPile() {
  const usePile = create(() => ({ ids: [] }));

  return function useIsCovered() {
    const id = useId();
    useEffect(() => {
      usePile.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => usePile.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return usePile(({ ids }) => ids.slice(0, -1).includes(id));
  };
}
