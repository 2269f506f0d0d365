import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { noteVisit, olderQuery, recentQuery } from '../../api/history';
import { messageOutbox } from '../../api/messages';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useIsFocused } from '../../services/navigation';
import { randomId } from '../../utils/ids';

/** A chat's messages, oldest first, and the outbox items that are `unsent`. */
export function useHistory(chatId) {
  const [visit] = useState(randomId);
  const focused = useIsFocused();
  // Ahead of the query, which fetches as soon as it is subscribed.
  useEffect(() => {
    if (focused) noteVisit(chatId, visit);
  }, [chatId, visit, focused]);

  const { data: recent, error, refetch } = useScreenQuery(recentQuery(chatId));
  const older = useInfiniteQuery(olderQuery(chatId, recent?.from ?? 0));
  const { data: olderPages, hasNextPage, isFetchingNextPage, fetchNextPage } = older;
  const hasOlder = olderPages ? hasNextPage : Boolean(recent?.from);

  return {
    messages: recent && [
      ...[...(olderPages?.pages ?? [])].reverse().flatMap((page) => page.items),
      ...recent.items,
    ],
    unsent: messageOutbox.useItems(chatId),
    /** Whether the server has been asked during this visit. */
    isFresh: recent?.visit === visit,
    error,
    refetch,
    hasOlder,
    isLoadingOlder: isFetchingNextPage,
    loadOlder() {
      if (hasOlder) fetchNextPage({ cancelRefetch: false });
    },
  };
}
