import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY, filtersSchema, FREE_FILTERS, TIERS, TRIAL_DAYS } from '../../rules/index.js';
import { refused } from './support/client.js';
import { allPages, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const TODAY = '2027-02-10';

const server = await startTestServer({ now: '2027-02-03T08:00:00Z' });
after(() => server.stop());

const lapsed = await server.newRider({ pro: true });
server.clock.advance(TRIAL_DAYS * DAY);
const RIDERS = {
  free: await server.newRider(),
  paid: await server.newRider({ pro: true }),
  lapsed,
};

const crowd = await server.newRiders(51);
const [place] = (await lapsed.get('/places?q=Zermatt')).items;
await Promise.all(
  crowd.map((rider) => rider.patch('/me', { visibility: 'fixed', fixedPlaceId: place.id })),
);

/** `ok`, or the code of the 403. */
const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => (error.status === 403 ? error.code : Promise.reject(error)),
  );

/** How many of `count` tries in a row succeed, and what stops the next. */
async function tally(count, attempt) {
  for (let done = 0; done < count; done += 1) {
    const result = await outcome(attempt(done));
    if (result !== 'ok') return [done, result];
  }
  return [count];
}

const PAID_FILTERS = {
  minAge: 20,
  maxAge: 40,
  gender: 'woman',
  language: 'en',
  interest: 'powder',
  passId: 'ikon',
  nationality: 'CH',
  minExperience: 0,
};

const find = (rider, filters) =>
  rider.get(`/find?${new URLSearchParams({ resortId: 'zermatt', date: TODAY, ...filters })}`);

const distinct = async (calls) => [...new Set(await Promise.all(calls.map(outcome)))];

// By perk: what a rider tries, and what comes of it without Pro and with it.
const TABLE = {
  note: {
    run: (rider) => outcome(rider.post('/requests', { toId: crowd.at(-1).id, note: 'Hello' })),
    free: 'limit_note',
    paid: 'ok',
  },
  requestsPerDay: {
    run: (rider) => tally(7, (index) => rider.post('/requests', { toId: crowd[index].id })),
    free: [5, 'limit_requests'],
    paid: [7],
  },
  anyResort: {
    run: (rider) => outcome(markDays(rider, { 1: 'am' }, 'verbier')),
    free: 'limit_resort',
    paid: 'ok',
  },
  trips: {
    run: (rider) =>
      tally(3, (index) => {
        const day = `2027-03-0${index + 1}`;
        return rider.post('/trips', { resortId: 'verbier', startDate: day, endDate: day });
      }),
    free: [1, 'limit_trips'],
    paid: [3],
  },
  eventsPerWeek: {
    run: (rider) =>
      tally(3, () =>
        rider.post('/events', {
          title: 'First lift',
          resortId: 'zermatt',
          meetPoint: 'Sunnegga',
          startsAt: '2027-02-20T08:00:00Z',
          capacity: 4,
        }),
      ),
    free: [1, 'limit_events'],
    paid: [3],
  },
  mapRiders: {
    run: async (rider) => (await allPages(rider, '/map')).length,
    free: 50,
    paid: 51,
  },
  allFilters: {
    run: (rider) =>
      distinct(Object.entries(PAID_FILTERS).map(([name, value]) => find(rider, { [name]: value }))),
    free: ['limit_filters'],
    paid: ['ok'],
  },
  alerts: {
    run: (rider) => outcome(rider.patch('/me', { alertsOn: true })),
    free: 'limit_alerts',
    paid: 'ok',
  },
};

test('the table has every perk and every filter', () => {
  assert.deepEqual(new Set(Object.keys(TABLE)), new Set(Object.keys(TIERS.free)));
  assert.deepEqual(
    new Set([...FREE_FILTERS, ...Object.keys(PAID_FILTERS)]),
    new Set(Object.keys(filtersSchema.shape)),
  );
});

for (const [perk, { run, free, paid }] of Object.entries(TABLE)) {
  for (const [standing, rider] of Object.entries(RIDERS)) {
    test(`${perk}, as a ${standing} rider`, async () => {
      assert.deepEqual(await run(rider), standing === 'paid' ? paid : free);
    });
  }
}

test('only the paid rider comes first and has the badge, though others match better', async () => {
  const [viewer] = crowd;
  const { free, paid } = RIDERS;
  await Promise.all([viewer, lapsed].map((rider) => markDays(rider, { 0: 'all', 1: 'all' })));
  await markDays(free, { 0: 'all' });
  await markDays(paid, { 0: 'am' });

  const { items } = await find(viewer, { ability: 'intermediate', sport: 'ski' });
  assert.deepEqual(
    items.map(({ id, pro }) => [id, pro]),
    [
      [paid.id, true],
      [lapsed.id, false],
      [free.id, false],
    ],
  );
});

test('no profile update sets the tier', async () => {
  for (const change of [{ tier: 'pro' }, { proUntil: '2099-01-01' }, { trialUsed: false }]) {
    await refused(lapsed.patch('/me', change), 'invalid');
  }
  assert.equal((await lapsed.get('/me')).tier, 'free');
});
