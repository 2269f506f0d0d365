import { LIMITS, ROOM_TYPES } from '@ski-buddy/rules';

import { getBundled } from './bundle';
import { cachedChat, chatQuery, isInView } from './chats';
import { http } from './http';
import { onRiderGone } from './purge';
import { invalidate, queryClient } from './queryClient';
import { onServerEvent } from './socket';

// A chat's history is its recent messages, which are stored, and the older pages above them, which
// last for one visit. The recent part is:
//
//   items     oldest first
//   from      where it starts, or 0 if nothing is older
//   vouched   the number up to which a REST read has shown that nothing is missing. Numbers have
//             gaps, so a live message never proves that those before it have arrived.
//   visit     the opening of the chat that made that read

const PAGE = 50;
const MOST_CATCH_UP_PAGES = 5;

const recentKey = (chatId) => ['messages', 'recent', chatId];
const olderKey = (chatId) => ['messages', 'older', chatId];
const cachedRecent = (chatId) => queryClient.getQueryData(recentKey(chatId));

const isRoom = (chat) => ROOM_TYPES.includes(chat?.type);

const readPage = (chatId, params, signal) =>
  http.get(`/chats/${chatId}/messages`, { params: { limit: PAGE, ...params }, signal });

const inOrder = (messages) =>
  [...new Map(messages.map((message) => [message.seq, message])).values()].sort(
    (one, other) => one.seq - other.seq,
  );

async function readNewest(chatId) {
  const { items, nextCursor } = await getBundled(`/chats/${chatId}/messages`, {
    params: { limit: PAGE },
  });
  return { items, from: nextCursor ? items[0].seq : 0, vouched: items.at(-1)?.seq ?? 0 };
}

/** Reads on from the last vouched number. Far behind, it is quicker to start again at the end. */
async function catchUp(chatId, { from, vouched }, signal) {
  const missed = [];
  const lastRead = () => missed.at(-1)?.seq ?? vouched;
  for (let pages = 0; pages < MOST_CATCH_UP_PAGES; pages += 1) {
    const page = await readPage(chatId, { after: lastRead(), limit: LIMITS.page.max }, signal);
    missed.push(...page.items);
    if (!page.nextCursor) {
      const held = cachedRecent(chatId)?.items.filter(({ seq }) => seq <= vouched) ?? [];
      return { items: [...held, ...missed], from, vouched: lastRead() };
    }
  }
  return readNewest(chatId);
}

const visits = new Map();

export const noteVisit = (chatId, visit) => void visits.set(chatId, visit);

/** A visit starts with a fresh page, so what was hidden in the meantime goes. Then it catches up. */
async function readRecent(chatId, signal) {
  const visit = visits.get(chatId) ?? null;
  const before = cachedRecent(chatId);
  const read = await (visit && before?.visit === visit
    ? catchUp(chatId, before, signal)
    : readNewest(chatId));
  // The chat was opened while it was being read ahead.
  if (visits.has(chatId) && visits.get(chatId) !== visit) return readRecent(chatId, signal);

  const known = new Set(before?.items.map(({ seq }) => seq));
  const arrivedMeanwhile = (cachedRecent(chatId)?.items ?? []).filter(
    ({ seq }) => seq > read.vouched && !known.has(seq),
  );
  return { ...read, items: inOrder([...read.items, ...arrivedMeanwhile]), visit };
}

export const recentQuery = (chatId) => ({
  queryKey: recentKey(chatId),
  queryFn: ({ signal }) => readRecent(chatId, signal),
});

/** Stores what is new in a chat of the list, so that it can be opened without signal. */
export function readAhead({ id, open, lastMessage }) {
  const held = cachedRecent(id);
  const isBehind = !held || (held.items.at(-1)?.seq ?? 0) < lastMessage?.seq;
  if (isBehind) queryClient.prefetchQuery(recentQuery(id));
  if (isBehind || queryClient.getQueryData(chatQuery(id).queryKey)?.open !== open)
    queryClient.prefetchQuery(chatQuery(id));
}

/** The pages above the recent part, each fetched on demand. */
export const olderQuery = (chatId, from) => ({
  queryKey: [...olderKey(chatId), from],
  queryFn: ({ pageParam, signal }) => readPage(chatId, { before: pageParam }, signal),
  initialPageParam: from,
  getNextPageParam: ({ items, nextCursor }) => (nextCursor ? items[0].seq : null),
  enabled: false,
  gcTime: 0,
  meta: { transient: true },
});

function rereadOlder(chatId, from) {
  const query = olderQuery(chatId, from);
  if (queryClient.getQueryData(query.queryKey)) queryClient.prefetchInfiniteQuery(query);
}

function startingWith(items) {
  return { items, from: items[0].seq > 1 ? items[0].seq : 0, vouched: 0, visit: null };
}

/** Takes in a message from the socket. A direct one is kept even unopened, to be read offline. */
export function addToHistory(message) {
  const { chatId, seq } = message;
  const inView = isInView(chatId);

  queryClient.setQueryData(recentKey(chatId), (recent) => {
    if (!recent) return isRoom(cachedChat(chatId)) && !inView ? undefined : startingWith([message]);
    if (seq < recent.from) return undefined;
    const items = inOrder([message, ...recent.items]);
    return !inView && items.length > 2 * PAGE
      ? startingWith(items.slice(-PAGE))
      : { ...recent, items };
  });
}

onServerEvent('message:removed', ({ chatId, seq }) => {
  const without = (part) =>
    part && { ...part, items: part.items.filter((message) => message.seq !== seq) };
  queryClient.setQueryData(recentKey(chatId), without);
  queryClient.setQueriesData(
    { queryKey: olderKey(chatId) },
    (older) => older && { ...older, pages: older.pages.map(without) },
  );
});

onServerEvent('message:restored', ({ chatId, seq }) => {
  const recent = cachedRecent(chatId);
  if (!recent) return;
  if (seq < recent.from) return rereadOlder(chatId, recent.from);
  queryClient.setQueryData(recentKey(chatId), {
    ...recent,
    vouched: Math.min(recent.vouched, seq - 1),
  });
  invalidate(recentKey(chatId));
});

// The purge took their messages, and a catch-up would not bring them back. But a rider who deleted
// their account stays readable, so a direct chat that has lost its rider is read afresh.
onRiderGone(() => {
  for (const [key, recent] of queryClient.getQueriesData({ queryKey: ['messages', 'recent'] })) {
    const chat = cachedChat(key.at(-1));
    if (!recent || chat?.rider || isRoom(chat)) continue;
    queryClient.setQueryData(key, { ...recent, items: chat ? recent.items : [], visit: null });
  }
});

// Their messages lie among those already read, where no catch-up looks.
onServerEvent('rider:back', () => {
  queryClient.setQueriesData(
    { queryKey: ['messages', 'recent'] },
    (recent) => recent && { ...recent, visit: null },
  );
  queryClient.resetQueries({ queryKey: ['messages', 'older'] });
  queryClient.invalidateQueries();
});
