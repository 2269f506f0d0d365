import { badgesQuery } from './accounts';
import { getBundled } from './bundle';
import { cachedRows, reviseRows } from './cachedLists';
import { isOnline } from './connectivity';
import { http } from './http';
import { defineOutbox } from './outbox';
import { invalidate, queryClient } from './queryClient';
import { reportFailure } from './reportFailure';
import { onServerEvent } from './socket';

export const CHATS_KEY = ['chats'];

export const chatList = {
  queryKey: [...CHATS_KEY, 'list'],
  path: '/chats',
  meta: { essential: true },
};

export const chatQuery = (id) => ({
  queryKey: [...CHATS_KEY, 'one', id],
  queryFn: () => getBundled(`/chats/${id}`),
});

export const suggestedRoomsQuery = {
  queryKey: ['rooms'],
  queryFn: ({ signal }) => http.get('/rooms/suggested', { signal }),
};

/** What this phone knows of a chat, from the chat itself or from its row in the list. */
export const cachedChat = (id) =>
  queryClient.getQueryData(chatQuery(id).queryKey) ??
  cachedRows(chatList.queryKey).find((chat) => chat.id === id);

let chatInView = null;

export const isInView = (chatId) => chatInView === chatId;

/** Notes that a chat is on screen, and returns the way to note that it has left. */
export function enterChat(chatId) {
  chatInView = chatId;
  return () => {
    if (isInView(chatId)) chatInView = null;
  };
}

/** Revises a chat and its row in place, which spares a weak signal a refetch for each message. */
function reviseChat(id, revise) {
  queryClient.setQueryData(chatQuery(id).queryKey, (chat) => chat && revise(chat));
  reviseRows(chatList.queryKey, (rows) => rows.map((row) => (row.id === id ? revise(row) : row)));
  // An answer that is already on its way may be older than this change.
  for (const { queryKey } of [chatQuery(id), chatList]) {
    if (queryClient.isFetching({ queryKey })) invalidate(queryKey);
  }
}

function moveToTop(id) {
  const row = cachedRows(chatList.queryKey).find((chat) => chat.id === id);
  if (!row) return invalidate(chatList.queryKey);
  reviseRows(chatList.queryKey, (rows, page) => [
    ...(page === 0 ? [row] : []),
    ...rows.filter((chat) => chat !== row),
  ]);
}

export function noteLastMessage(message, { mine }) {
  reviseChat(message.chatId, (chat) =>
    message.seq > (chat.lastMessage?.seq ?? 0)
      ? { ...chat, lastMessage: message, unread: chat.unread + (mine ? 0 : 1) }
      : chat,
  );
  moveToTop(message.chatId);
}

const notePosition = ({ chatId, seq, unread }) =>
  reviseChat(chatId, (chat) => ({ ...chat, readSeq: seq, unread }));

const readOutbox = defineOutbox('read', {
  laneOf: ({ chatId }) => chatId,
  merge: (waiting, added) => ({ ...waiting, seq: Math.max(waiting.seq, added.seq) }),
  send: ({ chatId, seq }) => http.post(`/chats/${chatId}/read`, { seq }),
  expendable: true,
  // The socket brings the new position too, but it may not be back yet.
  onSent({ chatId, seq }) {
    if (!(cachedChat(chatId)?.readSeq >= seq)) invalidate(CHATS_KEY, badgesQuery.queryKey);
  },
});

/** Without signal, a chat that is read to its end shows as read on this phone meanwhile. */
export function markRead(chatId, seq) {
  readOutbox.add({ chatId, seq }).catch(reportFailure);
  const { type, unread, lastMessage } = cachedChat(chatId) ?? {};
  if (isOnline() || !(seq >= lastMessage?.seq)) return;
  reviseChat(chatId, (chat) => ({ ...chat, unread: 0 }));
  if (type !== 'direct') return;
  queryClient.setQueryData(
    badgesQuery.queryKey,
    (badges) => badges && { ...badges, chats: Math.max(0, badges.chats - unread) },
  );
}

export const refreshChat = (id) => invalidate(chatList.queryKey, chatQuery(id).queryKey);

export const endConnection = (chatId) => http.post(`/chats/${chatId}/end`);

export const joinRoom = ({ type, refId }) => http.post('/rooms/join', { type, refId });

export async function leaveRoom(chatId) {
  await http.post(`/chats/${chatId}/leave`);
  reviseRows(chatList.queryKey, (rows) => rows.filter((chat) => chat.id !== chatId));
}

onServerEvent('chat:read', notePosition);
for (const name of ['message:removed', 'message:restored']) {
  onServerEvent(name, ({ chatId }) => refreshChat(chatId));
}
onServerEvent('request:update', ({ chatId }) => chatId && refreshChat(chatId));
onServerEvent('chat:update', ({ id }) => {
  refreshChat(id);
  invalidate(suggestedRoomsQuery.queryKey);
});
