import { useEffect, useState } from 'react';

import { enterChat, markRead } from '../../api/chats';
import { useForeground, useOnline } from '../../context/online';
import { useDebounced } from '../../hooks/useDebounced';
import { useIsFocused } from '../../services/navigation';

/**
 * Moves the read position while the newest message is in front of the rider. Returns the numbers
 * that were unread on arrival, as `{ after, upTo }`, or null.
 */
export function useReading({ chat, chatIsFresh, history, atEnd }) {
  const focused = useIsFocused();
  const foreground = useForeground();
  const online = useOnline();
  const [onArrival, setOnArrival] = useState(undefined);
  const [seen, setSeen] = useState(0);

  const { id: chatId, readSeq = 0, unread, lastMessage } = chat;
  if (onArrival === undefined && chatIsFresh) {
    setOnArrival(unread > 0 ? { after: readSeq, upTo: lastMessage.seq } : null);
  }

  // Opening a chat reads what was waiting, however soon the rider scrolls away from it.
  const inSight = atEnd ? history.messages?.at(-1)?.seq : onArrival?.upTo;
  const ready = !online || (history.isFresh && onArrival !== undefined);
  if (focused && foreground && ready && inSight > seen) setSeen(inSight);

  const toReport = useDebounced(unread > 0 && seen > readSeq ? seen : 0);
  useEffect(() => {
    if (toReport) markRead(chatId, toReport);
  }, [chatId, toReport]);

  useEffect(() => (focused ? enterChat(chatId) : undefined), [chatId, focused]);

  return onArrival ?? null;
}
