import { useEffect, useRef } from 'react';

import { useUnread } from '../../context/unread';
import { useIsFocused } from '../../services/navigation';
import { dotted } from '../../utils/words';

/**
 * Props for a screen's frame. Arriving names the browser's tab and moves focus into the screen;
 * coming back returns it to where it was.
 */
export function useArrival(title) {
  const current = useIsFocused();
  const frame = useRef(null);
  const lastFocused = useRef(null);

  const { news, chats } = useUnread();
  const count = news + chats > 0 ? `(${news + chats}) ` : '';
  useEffect(() => {
    if (current) document.title = count + dotted(title, 'Ski Buddy');
  }, [current, count, title]);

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
