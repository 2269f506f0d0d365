import { useEffect, useRef } from 'react';

import { useIsFocused } from '../../services/navigation';

/**
 * Props for a screen's frame. Arriving names the browser's tab and moves focus into the screen;
 * coming back returns it to where it was.
 */
export function useArrival(title) {
  const current = useIsFocused();
  const frame = useRef(null);
  const lastFocused = useRef(null);

  useEffect(() => {
    if (current) document.title = title ? `${title} · Ski Buddy` : 'Ski Buddy';
  }, [current, title]);

  useEffect(() => {
    if (!current || frame.current.contains(document.activeElement)) return;
    const target = lastFocused.current?.isConnected ? lastFocused.current : frame.current;
    target.focus({ preventScroll: true });
  }, [current]);

  return {
    ref: frame,
    tabIndex: -1,
    onFocus(event) {
      if (frame.current?.contains(event.target)) lastFocused.current = event.target;
    },
    style: { outlineStyle: 'none' },
  };
}
