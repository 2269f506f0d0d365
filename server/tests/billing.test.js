import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY } from '../../rules/index.js';
import { refused } from './support/client.js';
import { pinOf } from './support/nearby.js';
import { markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const START = new Date('2027-01-10T09:00:00Z');

// This clock stands still, so that a lapse can be tried to the millisecond.
let now = START;
const server = await startTestServer({ clock: { now: () => new Date(now) } });
beforeEach(() => void (now = START));
after(() => server.stop());

const buy = (rider, plan, clientId) => rider.post('/billing/purchase', { plan, clientId });

test('the trial comes once, and each later purchase adds its period to the end', async () => {
  const rider = await server.newRider();
  assert.deepEqual(await rider.get('/billing/entitlement'), {
    entitlement: null,
    trialUsed: false,
  });

  const bought = [
    await buy(rider, 'yearly'),
    await buy(rider, 'monthly'),
    await buy(rider, 'yearly'),
  ];
  assert.deepEqual(
    bought.map(({ product, trial, expiresAt }) => [product, trial, expiresAt.slice(0, 10)]),
    [
      ['yearly', true, '2027-01-17'],
      ['monthly', false, '2027-02-17'],
      ['yearly', false, '2028-02-17'],
    ],
  );
  assert.deepEqual((await rider.get('/billing/entitlement')).entitlement, bought[2]);
});

test('the badge on a card goes at the millisecond of the lapse', async () => {
  const [viewer, rider] = await server.newRiders(2);
  await rider.patch('/me', { visibility: 'fixed', fixedPlaceId: 'zermatt' });
  now = +START + 30_500;
  const lapse = +new Date((await buy(rider, 'monthly')).expiresAt);

  now = lapse - 1;
  assert.equal((await pinOf(viewer, rider)).pro, true);
  now = lapse;
  assert.equal((await pinOf(viewer, rider)).pro, false);
});

test('a purchase that is sent many times at once is made once', async () => {
  const rider = await server.newRider();
  await Promise.all(Array.from({ length: 8 }, () => buy(rider, 'monthly', 'one-order')));
  assert.equal(new Date((await rider.get('/me')).proUntil) - START, 7 * DAY);
});

test('a server for real riders grants the trial and then has nothing to sell', async (t) => {
  const real = await startTestServer({ settings: { mode: 'serve', fixedCode: undefined } });
  t.after(() => real.stop());
  const rider = await real.newRider({ pro: true });

  await refused(buy(rider, 'monthly'), 'billing_unavailable');
  assert.equal((await rider.get('/me')).proUntil, rider.user.proUntil);
});

test('Pro ends at its instant, takes nothing away for good, and returns on renewal', async () => {
  const [rider, viewer] = [await server.newRider({ pro: true }), await server.newRider()];
  const date = (await markDays(rider, { 10: 'am' }, 'verbier'))[10];
  const addTrip = (day) =>
    rider.post('/trips', { resortId: 'verbier', startDate: day, endDate: day });
  const [later, earlier] = [await addTrip('2027-03-09'), await addTrip('2027-03-01')];

  const look = async () => ({
    tier: (await rider.get('/me')).tier,
    badge: (await viewer.get(`/riders/${rider.id}`)).pro,
    foundAway: (await viewer.get(`/find?resortId=verbier&date=${date}`)).items.length,
    marksShown: (await viewer.get(`/riders/${rider.id}`)).calendar.length,
    readOnly: (await rider.get('/trips')).items.map((trip) => trip.readOnly),
  });
  const PRO = { tier: 'pro', badge: true, foundAway: 1, marksShown: 1, readOnly: [false, false] };

  now = new Date(rider.user.proUntil) - 1;
  assert.deepEqual(await look(), PRO);

  now += 1;
  assert.deepEqual(await look(), {
    tier: 'free',
    badge: false,
    foundAway: 0,
    marksShown: 0,
    readOnly: [false, true],
  });
  assert.equal((await rider.get('/billing/entitlement')).entitlement, null);
  await refused(rider.patch(`/trips/${later.id}`, { endDate: '2027-03-10' }), 'limit_trips');
  await rider.patch(`/trips/${earlier.id}`, { endDate: '2027-03-02' });

  await buy(rider, 'monthly');
  assert.deepEqual(await look(), PRO);

  now += 31 * DAY;
  await rider.delete(`/trips/${later.id}`);
  assert.equal((await rider.get('/trips')).items.length, 1);
});
