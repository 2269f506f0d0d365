import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { ABILITIES, HOUR, SPORTS, usesPaidFilters, WHO_CAN_ASK } from '../../rules/index.js';
import { refused } from './support/client.js';
import { dateAt, isPaid, referenceDays, ZONES } from './support/findReference.js';
import { allPages } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const SEED = 2027;
const RIDERS = 14;
const STEPS = 400;

// This clock moves only when a step says so, or a midnight could pass between a read and its check.
let now = new Date('2027-03-01T09:00:00Z');
const clock = { now: () => now };
const first = await startTestServer({ clock });
const second = await startTestServer({ uri: first.uri, clock });
after(async () => {
  await second.stop();
  await first.stop();
});

const oneOf = (values) => fc.constantFrom(...values);
const someOf = (values) => fc.subarray(values, { minLength: 1 });
const anyRider = oneOf([...Array(RIDERS).keys()]);
const anyResort = oneOf(Object.keys(ZONES));
const anyServer = oneOf([first.url, second.url]);
const anyDay = oneOf([...Array(14).keys()]);

const editable = {
  homeResortId: anyResort,
  sport: oneOf(SPORTS),
  ability: oneOf(ABILITIES),
  interests: fc.subarray(['park', 'trees', 'apres']),
  languages: someOf(['en', 'de']),
  passIds: fc.subarray(['ikon', 'epic']),
  nationality: oneOf(['CH', 'US']),
  experience: oneOf([null, 2, 10]),
};

const profiles = fc.record({
  ...editable,
  gender: oneOf(['woman', 'man']),
  birthDate: oneOf(['1987-03-20', '1997-04-02', '2000-02-29']),
  timeZone: oneOf(Object.values(ZONES)),
});

const filter = fc.oneof(
  ...Object.entries({
    ability: someOf(ABILITIES),
    sport: someOf(['ski', 'snowboard']),
    minAge: oneOf([27, 30]),
    maxAge: oneOf([30, 39]),
    gender: someOf(['woman', 'man']),
    language: someOf(['en', 'de']),
    interest: someOf(['park', 'trees']),
    passId: someOf(['ikon', 'epic']),
    nationality: someOf(['CH', 'US']),
    minExperience: oneOf([0, 2, 5]),
  }).map(([name, values]) => fc.tuple(fc.constant(name), values)),
);

/** Each changes the server through `api`, and the plain record of the rider in the same way. */
const ACTIONS = {
  async mark(api, rider, { resortId, edits }) {
    const days = edits.map(([ahead, slot]) => ({ date: dateAt(resortId, now, ahead), slot }));
    const write = api.put('/me/availability', { resortId, days });
    const allowed = resortId === rider.homeResortId || isPaid(rider, now);
    if (!allowed && days.some(({ slot }) => slot)) return refused(write, 'limit_resort');
    await write;
    for (const { date, slot } of days) rider.marks[`${resortId} ${date}`] = slot;
  },
  async replaceTrip(api, rider, { resortId, day, nights }) {
    for (const { id } of rider.trips) await api.delete(`/trips/${id}`);
    const [startDate, endDate] = [day, day + nights].map((at) => dateAt(resortId, now, at));
    rider.trips = [await api.post('/trips', { resortId, startDate, endDate })];
  },
  async buy(api, rider) {
    rider.proUntil = (await api.post('/billing/purchase', { plan: 'monthly' })).expiresAt;
  },
  async toggleBlock(api, rider, { other }, riders) {
    const { id } = riders[other];
    if (id === rider.id) return;
    if (rider.blocked.delete(id)) return api.delete(`/blocks/${id}`);
    await api.put(`/blocks/${id}`);
    rider.blocked.add(id);
    delete rider.askedUntil[id];
    delete riders[other].askedUntil[rider.id];
  },
  async limitAsking(api, rider, { whoCanAsk }) {
    if (whoCanAsk === 'women' && rider.gender !== 'woman') return;
    rider.whoCanAsk = (await api.patch('/me', { whoCanAsk })).whoCanAsk;
  },
  async ask(api, rider, { other }, riders) {
    const { status, body } = await api.call('POST', '/requests', { toId: riders[other].id });
    if (status === 201) rider.askedUntil[riders[other].id] = new Date(body.expiresAt);
  },
  async editProfile(api, rider, { change }) {
    await api.patch('/me', change);
    Object.assign(rider, change);
  },
  wait(_api, _rider, { hours }) {
    now = new Date(+now + hours * HOUR);
  },
  tidy: () => second.runJobs(),
};

const WEIGHTS = {
  mark: 16,
  replaceTrip: 2,
  buy: 1,
  toggleBlock: 1,
  limitAsking: 2,
  ask: 4,
  editProfile: 3,
  wait: 5,
  tidy: 1,
};

const steps = fc.record({
  action: oneOf(Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name))),
  actor: anyRider,
  url: anyServer,
  resortId: anyResort,
  edits: fc.array(fc.tuple(anyDay, oneOf([null, 'am', 'pm', 'all'])), { minLength: 4 }),
  day: anyDay,
  nights: oneOf([0, 2, 20]),
  other: anyRider,
  whoCanAsk: oneOf(WHO_CAN_ASK),
  change: fc.record(editable, { requiredKeys: ['interests'] }),
  hours: oneOf([1, 7, 15, 24, 48]),
  read: fc.record({
    viewer: anyRider,
    url: anyServer,
    day: anyDay,
    limit: oneOf([1, 2, 30]),
    reach: fc.record(
      { scope: oneOf(['resort', 'area']), slot: oneOf(['am', 'pm']) },
      { requiredKeys: ['scope'] },
    ),
    filters: fc.array(filter, { maxLength: 2 }).map(Object.fromEntries),
  }),
});

/** Holds one read to the reference, and answers how many cards it compared. */
async function checkRead(riders, { resortId, read: { url, day, limit, filters, ...read } }) {
  const viewer = riders[read.viewer];
  const api = viewer.api.at(url);
  const allowed = isPaid(viewer, now) || !usesPaidFilters(filters);
  const queryWith = (used) => new URLSearchParams({ resortId, ...used });
  if (!allowed) await refused(api.get(`/find?${queryWith(filters)}`), 'limit_filters');

  const used = { ...(allowed && filters), ...read.reach };
  const expected = referenceDays({ riders, viewer, resortId, filters: used, now });
  const { counts, cards } = expected[day];
  const [company, listed] = await Promise.all([
    api.get(`/find/days?${queryWith(used)}`),
    allPages(api, `/find?${queryWith(used)}&date=${counts.date}&limit=${limit}`),
  ]);
  assert.deepEqual(
    company.days,
    expected.map((one) => one.counts),
  );
  assert.deepEqual(
    listed.map(({ id, pro, matchingSlots, slot, visiting, resortId: at }) => ({
      resortId: at,
      id,
      pro,
      matchingSlots,
      slot,
      visiting,
    })),
    cards,
  );
  return cards.length;
}

test('after every change, Find and its counts on either server equal a plain ranking', async () => {
  const riders = await Promise.all(
    fc.sample(profiles, { seed: SEED, numRuns: RIDERS }).map(async (profile) => {
      const api = await first.newRider(profile);
      return {
        ...profile,
        api,
        id: api.id,
        proUntil: 0,
        marks: {},
        trips: [],
        askedUntil: {},
        blocked: new Set(),
      };
    }),
  );

  let compared = 0;
  for (const [index, step] of fc.sample(steps, { seed: SEED, numRuns: STEPS }).entries()) {
    const rider = riders[step.actor];
    try {
      await ACTIONS[step.action](rider.api.at(step.url), rider, step, riders);
      compared += await checkRead(riders, step);
    } catch (cause) {
      throw new Error(`Step ${index}: ${JSON.stringify(step)}`, { cause });
    }
  }
  assert.ok(compared > STEPS, 'most lists had riders in them');
  assert.ok(
    riders.some((rider) => rider.proUntil && !isPaid(rider, now)),
    'somebody lapsed',
  );
});
