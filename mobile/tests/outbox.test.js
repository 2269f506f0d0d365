import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { eraseOtherAccounts, switchStorageTo } from '../src/api/accountStorage';
import { Failure, unreachable } from '../src/api/failure';
import { defineOutbox } from '../src/api/outbox';
import { dispatchAll, startCourier, stopCourier } from '../src/api/outbox/courier';

const send = jest.fn();
const onSent = jest.fn();
const onRefused = jest.fn();
const laneOf = ({ lane = 'only' }) => lane;

const notes = defineOutbox('note', { laneOf, send, onSent, onRefused, keepsRefused: true });
const sums = defineOutbox('sum', {
  laneOf,
  send,
  wait: 500,
  merge: (waiting, added) => ({ ...waiting, text: waiting.text + added.text }),
});

const pass = (time) => jest.advanceTimersByTimeAsync(time);
const sentTexts = () => send.mock.calls.map(([{ text }]) => text);
const states = () => notes.items().map(({ state }) => state);

async function restartAs(accountId) {
  stopCourier();
  await switchStorageTo(null);
  await switchStorageTo(accountId);
  await eraseOtherAccounts();
  startCourier();
}

function holdNextSend() {
  let release;
  send.mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
  return release;
}

beforeEach(async () => {
  jest.useFakeTimers();
  [send, onSent, onRefused].forEach((mock) => mock.mockReset());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await restartAs('ana');
});

test('an item is on disk before it is sent, and gone afterwards', async () => {
  send.mockImplementation(() => AsyncStorage.getItem('account:ana:outbox'));
  await notes.add({ text: 'hello' });
  await pass(10);

  expect(onSent).toHaveBeenCalledWith(expect.stringContaining('hello'), expect.anything());
  expect(await AsyncStorage.getItem('account:ana:outbox')).not.toContain('hello');
});

test('an item that cannot be stored is refused, and never sent', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(notes.add({ text: 'hello' })).rejects.toMatchObject({ code: 'not_stored' });
  await pass(60_000);
  expect(send).not.toHaveBeenCalled();
});

test('a full disk delays a stored item, and does not count as a refusal', async () => {
  await notes.add({ text: 'hello' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await pass(5000);

  expect(onRefused).not.toHaveBeenCalled();
  expect(sentTexts()).toEqual(['hello']);
});

test('a lane keeps its order through failures, and repeats the same clientId', async () => {
  send.mockRejectedValueOnce(unreachable()).mockRejectedValueOnce(unreachable());
  await notes.add({ text: 'one' });
  await notes.add({ text: 'two' });
  await pass(10);
  expect(states()).toEqual(['failed', 'failed']);

  await pass(5000);
  expect(sentTexts()).toEqual(['one', 'one', 'one', 'two']);
  expect(new Set(send.mock.calls.map(([{ clientId }]) => clientId)).size).toBe(2);
});

test('a hanging lane holds up no other', async () => {
  holdNextSend();
  await notes.add({ lane: 'a', text: 'hangs' });
  await notes.add({ lane: 'a', text: 'waits' });
  await notes.add({ lane: 'b', text: 'goes' });
  await pass(10);

  expect(sentTexts()).toEqual(['hangs', 'goes']);
});

test('too_soon is waited out, even across a reconnect', async () => {
  send.mockRejectedValueOnce(new Failure({ code: 'too_soon', retryAfter: 40 }));
  await notes.add({ text: 'hello' });
  await pass(10);
  dispatchAll();
  await pass(39_000);
  expect(send).toHaveBeenCalledTimes(1);

  await pass(2000);
  expect(send).toHaveBeenCalledTimes(2);
});

test('a refusal is reported once and lets the lane move on', async () => {
  send.mockRejectedValueOnce(new Failure({ code: 'chat_closed' }));
  await notes.add({ text: 'refused' });
  await notes.add({ text: 'next' });
  await pass(60_000);

  expect(sentTexts()).toEqual(['refused', 'next']);
  expect(onRefused).toHaveBeenCalledTimes(1);
  expect(notes.items()).toMatchObject([{ state: 'refused', failure: { code: 'chat_closed' } }]);
});

test('offline, an item shows as failed at once and goes after a restart', async () => {
  onlineManager.setOnline(false);
  await notes.add({ text: 'hello' });
  await pass(60_000);
  expect(states()).toEqual(['failed']);
  expect(send).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await restartAs('ana');
  await pass(10);
  expect(sentTexts()).toEqual(['hello']);
});

test('a burst becomes one write, and nothing merges into a write under way', async () => {
  const release = holdNextSend();
  for (const text of 'abc') {
    await sums.add({ text });
    await pass(300);
  }
  await pass(300);
  await sums.add({ text: 'd' });
  await sums.add({ text: 'e' });
  release();
  await pass(1000);

  expect(sentTexts()).toEqual(['abc', 'de']);
});

test("another account neither sends nor hears of the first one's items", async () => {
  const release = holdNextSend();
  await notes.add({ text: 'under way' });
  await notes.add({ text: 'queued' });
  await pass(10);

  await restartAs('ben');
  release();
  await pass(60_000);

  expect(sentTexts()).toEqual(['under way']);
  expect(onSent).not.toHaveBeenCalled();
  expect(notes.items()).toEqual([]);
  expect(await AsyncStorage.getItem('account:ana:outbox')).toBeNull();
});
