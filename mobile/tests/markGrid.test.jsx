import { windowFrom } from '@ski-buddy/rules';
import { onlineManager, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { switchStorageTo } from '../src/api/accountStorage';
import { http } from '../src/api/http';
import { BURST_MS, ownCalendarQuery } from '../src/api/marks';
import { startCourier, stopCourier } from '../src/api/outbox/courier';
import { queryClient } from '../src/api/queryClient';
import { describeDays } from '../src/screens/calendar/describeDays';
import { MarkGrid } from '../src/screens/calendar/MarkGrid';
import { useBrush, useMarkEditor } from '../src/screens/calendar/useMarkEditor';
import { useMark } from '../src/screens/calendar/useMarks';

// A day calls useMark on each of its renders, and the grid useBrush, so their calls count renders.
jest.mock('../src/screens/calendar/useMarks', () => {
  const actual = jest.requireActual('../src/screens/calendar/useMarks');
  return { ...actual, useMark: jest.fn(actual.useMark) };
});
jest.mock('../src/screens/calendar/useMarkEditor', () => {
  const actual = jest.requireActual('../src/screens/calendar/useMarkEditor');
  return { ...actual, useBrush: jest.fn(actual.useBrush) };
});
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const resortId = 'zermatt';
const dates = windowFrom('2027-02-10');

function Fortnight() {
  const editor = useMarkEditor(resortId);
  const own = useQuery(ownCalendarQuery).data;
  return own && <MarkGrid editor={editor} days={describeDays({ dates, resortId, own })} />;
}

const pass = (time) => act(() => jest.advanceTimersByTimeAsync(time));
const dayAt = (index) => screen.getAllByRole('button')[index];
const renderedDates = () => useMark.mock.calls.map(([, date]) => date);

let testCount = 0;

beforeEach(async () => {
  jest.useFakeTimers();
  let saved = [];
  jest.spyOn(http, 'get').mockImplementation(async () => {
    const calendar = saved.map(({ date, slot }) => ({ resortId, date, slot }));
    return { answers: [{ body: { calendar, trips: [], resorts: [] } }] };
  });
  jest.spyOn(http, 'put').mockImplementation(async (_, { days }) => {
    saved = days;
    return { resortId, days, rejected: [] };
  });
  onlineManager.setOnline(true);
  await switchStorageTo(`rider-${testCount++}`);
  startCourier();
  render(
    <QueryClientProvider client={queryClient}>
      <Fortnight />
    </QueryClientProvider>,
  );
  await pass(BURST_MS);
  jest.clearAllMocks();
});

afterEach(() => {
  stopCourier();
  queryClient.clear();
});

test('a tap ticks and renders its own day once, and saving it renders no other day', async () => {
  fireEvent.press(dayAt(3));
  expect(renderedDates()).toEqual([dates[3]]);
  expect(useBrush).not.toHaveBeenCalled();
  expect(selectionAsync).toHaveBeenCalledTimes(1);

  await pass(2 * BURST_MS);
  expect(http.put).toHaveBeenCalledTimes(1);
  expect(new Set(renderedDates())).toEqual(new Set([dates[3]]));
  expect(dayAt(3)).toHaveAccessibleName(/morning$/);
});

test('a burst of taps is one write, with each day’s last value', async () => {
  for (const index of [0, 5, 5, 9, 5, 9]) {
    fireEvent.press(dayAt(index));
    await pass(BURST_MS / 2);
  }
  await pass(2 * BURST_MS);

  expect(http.put).toHaveBeenCalledTimes(1);
  expect(http.put.mock.calls[0][1].days).toMatchObject([
    { date: dates[0], slot: 'am' },
    { date: dates[5], slot: 'all' },
    { date: dates[9], slot: 'pm' },
  ]);
});

test('a screen reader sets any slot directly', async () => {
  for (const { name } of dayAt(2).props.accessibilityActions) {
    fireEvent(dayAt(2), 'accessibilityAction', { nativeEvent: { actionName: name } });
    expect(dayAt(2)).toHaveAccessibleName(new RegExp(`${name}$`, 'i'));
  }
  await pass(0);
  expect(selectionAsync).toHaveBeenCalledTimes(4);
});
