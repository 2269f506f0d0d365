import AsyncStorage from '@react-native-async-storage/async-storage';

import { switchStorageTo } from '../src/api/accountStorage';
import { Failure, unreachable } from '../src/api/failure';
import { purgeRider } from '../src/api/purge';
import { queryClient } from '../src/api/queryClient';
import { MOST_CHARACTERS, restoreCache, storeCacheNow } from '../src/api/storedCache';

const gone = { id: 'gone', displayName: 'Gus' };
const stays = { id: 'stays', displayName: 'Sue' };

const load = (key, data, meta) =>
  queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, meta });
const fail = (key, error) =>
  queryClient.prefetchQuery({
    queryKey: [key],
    queryFn: () => Promise.reject(error),
    retry: false,
  });
const cached = (key) => queryClient.getQueryData([key]);
const pagesOf = (...lists) => ({ pages: lists.map((items) => ({ items })), pageParams: [null] });

async function restart() {
  queryClient.clear();
  await restoreCache();
}

beforeEach(() => switchStorageTo('ana'));
afterEach(() => {
  queryClient.clear();
  return AsyncStorage.clear();
});

test('a purged rider is in no stored answer, whatever its shape', async () => {
  await load('find', pagesOf([gone, stays]));
  await load('profile', gone);
  await load('requests', pagesOf([{ id: 'r1', rider: gone }], [{ id: 'r2', rider: stays }]));
  await load('room', { id: 'c1', lastMessage: { text: 'hi', sender: gone } });
  await load('events', [
    { id: 'e1', hostId: gone.id, attendees: [gone] },
    { id: 'e2', hostId: stays.id, attendees: [stays, gone] },
  ]);

  await purgeRider(gone.id);
  await restart();

  expect(await AsyncStorage.getItem('account:ana:cache')).not.toContain(gone.displayName);
  expect(cached('find')).toEqual(pagesOf([stays]));
  expect(cached('profile')).toBeUndefined();
  expect(cached('requests')).toEqual(pagesOf([], [{ id: 'r2', rider: stays }]));
  expect(cached('room')).toEqual({ id: 'c1', lastMessage: null });
  expect(cached('events')).toEqual([{ id: 'e2', hostId: stays.id, attendees: [stays] }]);
});

test('an answer already on its way cannot bring a purged rider back', async () => {
  await load('find', [stays]);
  let answer;
  const late = load('find', new Promise((resolve) => (answer = resolve)));

  await purgeRider(gone.id);
  answer([stays, gone]);
  await Promise.allSettled([late]);

  expect(cached('find')).toEqual([stays]);
});

test('the blocked list keeps a purged rider', async () => {
  await load('blocks', [gone], { showsBlockedRiders: true });
  await purgeRider(gone.id);

  expect(cached('blocks')).toEqual([gone]);
});

test('the last good answer outlives a failed refetch, but not a 404', async () => {
  await load('chats', [stays]);
  await load('profile', gone);
  await fail('chats', unreachable());
  await fail('profile', new Failure({ code: 'not_found' }));

  await storeCacheNow();
  await restart();

  expect(queryClient.getQueryState(['chats'])).toMatchObject({ status: 'success', data: [stays] });
  expect(cached('profile')).toBeUndefined();
});

test('the stored cache is bounded, and keeps the essential and the newest', async () => {
  const big = 'x'.repeat(MOST_CHARACTERS / 3);
  await load('me', big, { essential: true });
  queryClient.setQueryData(['old'], big, { updatedAt: Date.now() + 1 });
  queryClient.setQueryData(['new'], big, { updatedAt: Date.now() + 1000 });
  await load('search', [stays], { transient: true });

  await storeCacheNow();
  await restart();

  expect(['me', 'old', 'new', 'search'].filter(cached)).toEqual(['me', 'new']);
});
