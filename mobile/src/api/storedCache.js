import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { accountStorage } from './accountStorage';
import { queryClient } from './queryClient';

// Android cannot read back a stored value of more than 2 MB.
export const MOST_CHARACTERS = 600_000;
const MOST_PAGES = 3;

// Raise this when a cached answer changes shape, and older caches are dropped.
const CACHE_VERSION = '3';

const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, MOST_PAGES),
  pageParams: pageParams.slice(0, MOST_PAGES),
});

/** The last good answer, even when the latest refetch failed. */
function lastAnswerOf({ state, ...query }) {
  const data = state.data?.pages ? firstPages(state.data) : state.data;
  const settled = { status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, ...settled, data } };
}

const OF_CHATS = ['chats', 'messages'];

const worthOf = ({ meta, queryKey }) =>
  meta?.essential ? 2 : Number(OF_CHATS.includes(queryKey[0]));

const byWorth = (one, other) =>
  worthOf(other) - worthOf(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt;

/** Essential queries, then chats, then the newest, for as long as there is room. */
function serialize({ clientState, ...envelope }) {
  let room = MOST_CHARACTERS;
  const queries = clientState.queries
    .map(lastAnswerOf)
    .sort(byWorth)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...envelope, clientState: { mutations: [], queries } });
}

const optionsWith = (throttleTime) => ({
  queryClient,
  buster: CACHE_VERSION,
  maxAge: Infinity,
  persister: createAsyncStoragePersister({
    storage: accountStorage,
    key: 'cache',
    serialize,
    throttleTime,
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
  },
});

const throttled = optionsWith(1000);
const immediate = optionsWith(0);

/** A cache that cannot be read is discarded, and the screens fetch afresh. */
export const restoreCache = () => persistQueryClientRestore(immediate).catch(() => {});

export const keepCacheStored = () => persistQueryClientSubscribe(throttled);

export const storeCacheNow = () => persistQueryClientSave(immediate);

export const eraseStoredCache = () => immediate.persister.removeClient();
