import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import fc from 'fast-check';

import { DAY, HOUR, MINUTE, windowFrom } from '../../rules/index.js';
import { refused } from './support/client.js';
import { markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const START = '2027-02-10T09:00:00Z';
const DATES = windowFrom('2027-02-10');

const server = await startTestServer({ now: START });
const twin = await startTestServer({ uri: server.uri, clock: server.clock });
beforeEach(() => server.clock.set(START));
after(async () => {
  await twin.stop();
  await server.stop();
});

const fromStart = (ms) => new Date(Date.parse(START) + ms).toISOString();
const save = (rider, days, resortId = 'zermatt') =>
  rider.put('/me/availability', { resortId, days });
const windowOf = (rider, resortId = 'zermatt') =>
  rider.get(`/me/availability?resortId=${resortId}`);

async function marksOf(rider, resortId) {
  const { days } = await windowOf(rider, resortId);
  return Object.fromEntries(days.filter(({ slot }) => slot).map(({ date, slot }) => [date, slot]));
}

test('a rider has one mark for a resort and date, and repeating a write changes nothing', async () => {
  const ana = await server.newRider();
  const write = [{ date: DATES[1], slot: 'pm', editedAt: fromStart(-MINUTE) }];
  await save(ana, [{ date: DATES[1], slot: 'am', editedAt: fromStart(-HOUR) }]);

  assert.deepEqual(await save(ana, write), await save(ana, write));
  assert.deepEqual(await marksOf(ana), { [DATES[1]]: 'pm' });
  assert.equal(await server.db.Availability.countDocuments({ userId: ana.id }), 1);
});

test('a write names dates and values, never an instant, "tomorrow" or "cycle"', async () => {
  const ana = await server.newRider();
  for (const day of [
    { date: 'tomorrow', slot: 'am' },
    { date: '2027-02-11T00:00:00Z', slot: 'am' },
    { date: '2027-02-30', slot: 'am' },
    { date: DATES[1], slot: 'cycle' },
  ]) {
    await refused(save(ana, [{ date: DATES[0], slot: 'all' }, day]), 'invalid');
  }
  assert.deepEqual(await marksOf(ana), {});
});

test('a later clear beats an earlier mark that arrives after it', async () => {
  const ana = await server.newRider();
  await save(ana, [{ date: DATES[2], slot: null, editedAt: fromStart(-MINUTE) }]);
  await save(ana, [{ date: DATES[2], slot: 'all', editedAt: fromStart(-HOUR) }]);
  assert.deepEqual(await marksOf(ana), {});
});

test('an edit from the future counts as now, so a fast clock cannot freeze a day', async () => {
  const ana = await server.newRider();
  await save(ana, [{ date: DATES[2], slot: 'all', editedAt: fromStart(DAY) }]);
  server.clock.set(fromStart(2 * HOUR));
  await save(ana, [{ date: DATES[2], slot: 'am', editedAt: fromStart(HOUR) }]);
  assert.deepEqual(await marksOf(ana), { [DATES[2]]: 'am' });
});

test('days outside the window are rejected one by one, and the rest are saved', async () => {
  const ana = await server.newRider();
  const days = ['2027-02-09', DATES[0], DATES[13], '2027-02-24'].map((date) => ({
    date,
    slot: 'am',
  }));
  assert.deepEqual((await save(ana, days)).rejected, [
    { date: '2027-02-09', code: 'outside_window' },
    { date: '2027-02-24', code: 'outside_window' },
  ]);
  assert.deepEqual(await marksOf(ana), { [DATES[0]]: 'am', [DATES[13]]: 'am' });
});

test('today is the resort’s, wherever the rider is', async () => {
  const ana = await server.newRider({ pro: true, timeZone: 'Asia/Tokyo' });
  server.clock.set('2027-02-10T23:30:00Z');
  assert.equal((await windowOf(ana, 'zermatt')).today, '2027-02-11');
  assert.equal((await windowOf(ana, 'vail')).today, '2027-02-10');
  assert.equal((await ana.get('/find?resortId=vail')).today, '2027-02-10');
});

test('a past mark is gone at midnight, and the nightly job drops only what has passed', async () => {
  const ana = await server.newRider({ pro: true });
  await markDays(ana, { 0: 'am', 1: 'pm' });
  await markDays(ana, { 0: 'all' }, 'vail');
  server.clock.set('2027-02-10T23:00:00Z');
  assert.deepEqual(await marksOf(ana), { [DATES[1]]: 'pm' });

  await server.runJobs();
  const stored = await server.db.Availability.find({ userId: ana.id });
  assert.deepEqual(stored.map(({ resortId, date }) => `${resortId} ${date}`).sort(), [
    `vail ${DATES[0]}`,
    `zermatt ${DATES[1]}`,
  ]);
});

test('only a paid rider marks two resorts on one date, and a lapse hides the other until renewal', async () => {
  const ana = await server.newRider();
  await markDays(ana, { 10: 'am' });
  await refused(markDays(ana, { 10: 'pm' }, 'verbier'), 'limit_resort');

  await ana.post('/billing/purchase', { plan: 'monthly' });
  await markDays(ana, { 10: 'pm' }, 'verbier');
  const resortsMarked = async () =>
    (await ana.get('/me/calendar')).calendar.map(({ resortId }) => resortId).sort();
  assert.deepEqual(await resortsMarked(), ['verbier', 'zermatt']);

  server.clock.advance(7 * DAY + MINUTE);
  assert.deepEqual(await resortsMarked(), ['zermatt']);
  await ana.post('/billing/purchase', { plan: 'monthly' });
  assert.deepEqual(await resortsMarked(), ['verbier', 'zermatt']);
});

test('a free rider who changes home leaves the old resort, and can move the marks', async () => {
  const [ana, ben] = await server.newRiders(2, { homeResortId: 'laax' });
  await markDays(ana, { 0: 'am', 1: 'pm' });
  await ana.patch('/me', { homeResortId: 'verbier' });
  assert.deepEqual((await ben.get('/find')).items, []);

  await markDays(ana, { 1: 'all' }, 'verbier');
  await ana.post('/me/availability/move', { fromResortId: 'laax' });
  assert.deepEqual(await marksOf(ana, 'verbier'), { [DATES[0]]: 'am', [DATES[1]]: 'all' });
});

test('a change reaches the rider’s other devices', async () => {
  const ana = await server.newRider();
  const otherPhone = await ana.connect();
  await markDays(ana, { 3: 'am' });
  assert.deepEqual(await otherPhone.next('calendar:update'), { resortId: 'zermatt' });
  otherPhone.close();
});

test('edits that race to two servers, some twice, leave each day’s latest', async () => {
  const edit = fc.record({
    date: fc.constantFrom(...DATES.slice(0, 3)),
    slot: fc.constantFrom(null, 'am', 'pm', 'all'),
    minutesAgo: fc.integer({ min: 1, max: 600 }),
    routes: fc.array(fc.constantFrom(server.url, twin.url), { minLength: 1, maxLength: 2 }),
  });
  const edits = fc.uniqueArray(edit, { minLength: 4, selector: (made) => made.minutesAgo });

  const property = fc.asyncProperty(edits, async (made) => {
    const ana = await server.newRider();
    await Promise.all(
      made.flatMap(({ date, slot, minutesAgo, routes }) =>
        routes.map((url) =>
          save(ana.at(url), [{ date, slot, editedAt: fromStart(-minutesAgo * MINUTE) }]),
        ),
      ),
    );
    const oldestFirst = made.toSorted((one, other) => other.minutesAgo - one.minutesAgo);
    const latest = new Map(oldestFirst.map(({ date, slot }) => [date, slot]));
    assert.deepEqual(
      await marksOf(ana),
      Object.fromEntries([...latest].filter(([, slot]) => slot)),
    );
  });
  await fc.assert(property, { seed: 3, numRuns: 15 });
});
