import { dismissalOutbox, newsList } from '../api/news';
import { reportFailure } from '../api/reportFailure';
import { usePagedList } from './useScreenQuery';

export function useNews() {
  const news = usePagedList(newsList);
  const dismissedIds = dismissalOutbox.useLanes();
  return {
    ...news,
    items: news.items.filter(({ id }) => !dismissedIds.includes(id)),
    unread: news.firstPage?.unread ?? 0,
  };
}

export const dismissNotice = ({ id }) => dismissalOutbox.add({ id }).catch(reportFailure);
