import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { chatList } from '../../api/chats';
import { ownEventList } from '../../api/events';
import { readAhead } from '../../api/history';
import { ownCalendarQuery } from '../../api/marks';
import { requestBox } from '../../api/requests';
import { ridesQuery } from '../../api/rides';
import { usePagedList } from '../../hooks/useScreenQuery';
import { keepOfflineCopy } from '../../services/offlineCopy';

const RECENT_CHATS = 10;
const UNWATCHED = { notifyOnChangeProps: [] };

/** Stores what a rider will need while there is signal, so that it opens on a lift that has none. */
export function useStoredAhead() {
  useQuery({ ...ridesQuery, ...UNWATCHED });
  useQuery({ ...ownCalendarQuery, ...UNWATCHED });
  usePagedList({ ...requestBox('incoming'), ...UNWATCHED });
  usePagedList({ ...requestBox('outgoing'), ...UNWATCHED });
  usePagedList({ ...ownEventList, ...UNWATCHED });
  const { firstPage } = usePagedList(chatList);

  useEffect(() => keepOfflineCopy(), []);
  useEffect(() => {
    const direct = firstPage?.items.filter(({ type }) => type === 'direct') ?? [];
    direct.slice(0, RECENT_CHATS).forEach(readAhead);
  }, [firstPage]);
}
