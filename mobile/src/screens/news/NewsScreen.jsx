import { DAY, LIFETIMES } from '@ski-buddy/rules';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { markNewsRead } from '../../api/news';
import { EmptyState, PushedScreen } from '../../components';
import { NoticeCard } from '../../components/news/NoticeCard';
import { useForeground } from '../../context/online';
import { dismissNotice, useNews } from '../../hooks/useNews';
import { useIsFocused } from '../../services/navigation';

const KEPT_DAYS = LIFETIMES.notice / DAY;

/** Marks the news as read while it is in sight. Returns the ids of what was new on this visit. */
function useReadOnSight({ items, unread }) {
  const [focused, foreground] = [useIsFocused(), useForeground()];
  const [newIds, setNewIds] = useState([]);
  const arrived = items.filter(({ id, read }) => !read && !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);

  const upTo = focused && foreground && unread > 0 && items[0]?.createdAt;
  useEffect(() => {
    if (upTo) markNewsRead(upTo);
  }, [upTo]);

  return newIds;
}

export default function NewsScreen() {
  const news = useNews();
  const newIds = useReadOnSight(news);

  const renderItem = (notice) => (
    <NoticeCard
      notice={notice}
      isNew={newIds.includes(notice.id)}
      onOpen={notice.path && (() => router.navigate(notice.path))}
      onDismiss={() => dismissNotice(notice)}
    />
  );
  const empty = (
    <EmptyState
      icon="bell-outline"
      title="No news"
      message="Requests, and changes to your rides and events, show here."
    />
  );
  return (
    <PushedScreen
      title="News"
      subtitle={`From the last ${KEPT_DAYS} days`}
      list={{ query: news, renderItem, empty }}
    />
  );
}
