import { useEffect, useState } from 'react';

const TYPING_PAUSE = 200;

/** The value, once it has stopped changing for a moment. */
export function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE, value);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
