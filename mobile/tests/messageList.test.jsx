import { act, render, screen } from '@testing-library/react-native';

import { Bubble } from '../src/components/chat/Bubble';
import { chatRows } from '../src/components/chat/chatRows';
import { MessageList } from '../src/components/chat/MessageList';

jest.mock('../src/components/chat/Bubble', () => ({ Bubble: jest.fn(() => null) }));

// There is no layout here, so the list is told that it is a phone's size and each row 50 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(600),
    measureItemLayout: sized(50),
  };
});

const message = (seq, createdAt = '2027-02-10T12:00:00Z') => ({
  id: `m${seq}`,
  seq,
  clientId: `c${seq}`,
  sender: { id: seq % 3 ? 'ben' : 'me', displayName: 'Ben' },
  text: `#${seq}`,
  createdAt,
});
const history = (count) => Array.from({ length: count }, (_, index) => message(index + 1));
const rowsOf = (messages, more) => chatRows({ messages, unsent: [], meId: 'me', ...more });

const PROPS = { today: '2027-02-10', atEnd: true, onAtEnd() {}, onOptions() {} };
const listOf = (messages) => <MessageList {...PROPS} older={{}} rows={rowsOf(messages)} />;

/** The list draws in steps. */
const settle = () => act(() => jest.runAllTimersAsync());

async function rowsMountedFor(messages) {
  render(listOf(messages));
  await settle();
  return screen.getAllByTestId('message').length;
}

beforeEach(() => jest.useFakeTimers());

test('10,000 messages mount no more rows than 100', async () => {
  const few = await rowsMountedFor(history(100));
  expect(few).toBeGreaterThanOrEqual(600 / 50);
  expect(few).toBeLessThan(40);
  expect(await rowsMountedFor(history(10_000))).toBe(few);
});

test('a new message renders one row', async () => {
  const messages = history(10_000);
  await rowsMountedFor(messages);
  Bubble.mockClear();

  screen.rerender(listOf([...messages, message(10_001)]));
  await settle();
  expect(Bubble.mock.calls.map(([{ text }]) => text)).toEqual(['#10001']);
});

test('each day has one divider, and unread messages start at the first from someone else', () => {
  const days = ['08', '08', '10', '10'];
  const messages = days.map((day, index) => message(index + 1, `2027-02-${day}T12:00:00`));
  const [, ...rows] = rowsOf(messages, { unreadOnArrival: { after: 2, upTo: 4 } });

  expect(rows.map(({ day }) => day)).toEqual(['2027-02-08', null, '2027-02-10', null]);
  expect(rows.map(({ startsUnread }) => startsUnread)).toEqual([false, false, false, true]);
});

test('a message that arrives before its acknowledgement shows once', () => {
  const unsent = ['c3', 'c4'].map((clientId) => ({ payload: { clientId } }));
  const keys = rowsOf(history(3), { unsent }).map(({ key }) => key);
  expect(keys).toEqual(['opening', 'ben:c1', 'ben:c2', 'me:c3', 'me:c4']);
});
