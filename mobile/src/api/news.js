import { NEWS_LOOKS } from '../config/labels';
import { push, raiseLocally } from '../services/push';
import { cachedMe } from './accounts';
import { reviseRows } from './cachedLists';
import { cachedChat } from './chats';
import { http } from './http';
import { defineOutbox } from './outbox';
import { invalidate, queryClient } from './queryClient';
import { reportFailure } from './reportFailure';
import { onServerEvent } from './socket';

export const newsList = { queryKey: ['news'], path: '/notices', meta: { essential: true } };

export const pushPermissionQuery = {
  queryKey: ['push-permission'],
  queryFn: () => push.register(),
  meta: { transient: true },
};

const refreshNews = () => invalidate(newsList.queryKey);

const newsReadOutbox = defineOutbox('news-read', {
  laneOf: () => 'news',
  merge: (_waiting, added) => added,
  send: ({ upTo }) => http.post('/notices/read', { upTo }),
  expendable: true,
  onSent: refreshNews,
});

/** Clears the bell on this phone at once, with or without signal. */
export function markNewsRead(upTo) {
  newsReadOutbox.add({ upTo }).catch(reportFailure);
  const asRead = (page) => ({
    ...page,
    unread: 0,
    items: page.items.map((notice) => ({ ...notice, read: true })),
  });
  queryClient.setQueryData(newsList.queryKey, (list) => ({
    ...list,
    pages: list.pages.map(asRead),
  }));
}

export const dismissalOutbox = defineOutbox('dismissal', {
  laneOf: ({ id }) => id,
  send: ({ id }) => http.delete(`/notices/${id}`),
  expendable: true,
  onSent: (_answer, { id }) =>
    reviseRows(newsList.queryKey, (rows) => rows.filter((notice) => notice.id !== id)),
});

onServerEvent('notice:update', refreshNews);

onServerEvent('notice:new', ({ id, kind, text, path, riderId }) => {
  refreshNews();
  raiseLocally({
    tag: id,
    title: NEWS_LOOKS[kind].title,
    body: text,
    href: path ?? '/news',
    riderId,
  });
});

// A ride's lines and a request's note come with a notice of their own.
onServerEvent('message:new', ({ chatId, sender, text, kind, wasNote }) => {
  const isNews = sender.id !== cachedMe().id && kind !== 'plan' && !wasNote;
  if (!isNews || cachedChat(chatId)?.type !== 'direct') return;
  raiseLocally({
    tag: chatId,
    title: sender.displayName,
    body: text,
    href: `/chats/${chatId}`,
    riderId: sender.id,
  });
});
