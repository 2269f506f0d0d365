import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { metresBetween, windowFrom } from '../../rules/index.js';
import { readBundledResorts } from '../services/bundledData.js';
import { refused } from './support/client.js';
import { allPages, connectRiders, markDays } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const START = '2027-02-10T09:00:00Z';
const DATES = windowFrom('2027-02-10');

const server = await startTestServer({ now: START });
beforeEach(() => server.clock.set(START));
after(() => server.stop());

/** Makes riders who live at a resort. Each test has its own, so that it meets nobody else. */
function localsOf(homeResortId) {
  return async (displayName, marks = {}, fields = {}) => {
    const rider = await server.newRider({ displayName, homeResortId, ...fields });
    await markDays(rider, marks);
    return rider;
  };
}

const found = async (viewer, query = '') => (await viewer.get(`/find?${query}`)).items;
const namesFound = async (...search) => (await found(...search)).map((rider) => rider.displayName);

test('the order is paid, matching slots, shared interests, and the viewer is never in it', async () => {
  const local = localsOf('zermatt');
  const viewer = await local('Viewer', { 0: 'am', 1: 'all' }, { interests: ['park', 'trees'] });
  await local('No overlap', { 0: 'pm' }, { interests: ['park', 'trees'] });
  await local('One', { 0: 'all' });
  await local('One and park', { 0: 'pm', 1: 'am' }, { interests: ['park'] });
  await local('Two', { 0: 'pm', 1: 'all' });
  await local('Paid', { 0: 'pm' }, { pro: true });
  await local('Another day', { 1: 'all' });

  assert.deepEqual(
    (await found(viewer)).map((rider) => [rider.displayName, rider.matchingSlots]),
    [
      ['Paid', 0],
      ['Two', 2],
      ['One and park', 1],
      ['One', 1],
      ['No overlap', 0],
    ],
  );
});

test('equals go by id, over pages, and one who leaves between two pages causes no gap', async () => {
  const local = localsOf('verbier');
  const viewer = await local('Viewer');
  const riders = await Promise.all(Array.from({ length: 5 }, () => local('Equal', { 0: 'am' })));
  const ids = riders.map(({ id }) => id).sort();
  const idsOf = (items) => items.map(({ id }) => id);
  assert.deepEqual(idsOf(await allPages(viewer, '/find?limit=2')), ids);

  const { nextCursor } = await viewer.get('/find?limit=2');
  await markDays(
    riders.find(({ id }) => id === ids[0]),
    { 0: null },
  );
  assert.deepEqual(idsOf(await found(viewer, `cursor=${nextCursor}`)), ids.slice(2));
});

test('a trip is all day on its first and last date, unless marked, and other marks stay', async () => {
  const viewer = await localsOf('laax')('Viewer');
  const ana = await localsOf('saas-fee')('Ana', { 2: 'pm' }, { pro: true });
  await ana.post('/trips', { resortId: 'laax', startDate: DATES[1], endDate: DATES[3] });
  await markDays(ana, { 2: 'am' }, 'laax');

  const seenOn = async (date) =>
    (await found(viewer, `date=${date}`)).map(({ slot, visiting }) => [slot, visiting]);
  assert.deepEqual(await Promise.all(DATES.slice(0, 5).map(seenOn)), [
    [],
    [['all', true]],
    [['am', false]],
    [['all', true]],
    [],
  ]);
  assert.deepEqual(await namesFound(viewer, `resortId=saas-fee&date=${DATES[2]}`), ['Ana']);
});

test('both sport filters include riders who do both, and the paid filters are refused free', async () => {
  const local = localsOf('vail');
  const viewer = await local('Viewer');
  for (const sport of ['ski', 'snowboard', 'both']) await local(sport, { 0: 'am' }, { sport });

  assert.deepEqual((await namesFound(viewer, 'sport=ski')).sort(), ['both', 'ski']);
  assert.deepEqual((await namesFound(viewer, 'sport=snowboard')).sort(), ['both', 'snowboard']);
  for (const path of ['/find', '/find/days']) {
    await refused(viewer.get(`${path}?gender=woman`), 'limit_filters');
  }
});

test('counts leave out whom lists leave out, and hiding from the map is not hiding from Find', async () => {
  const local = localsOf('ischgl');
  const viewer = await localsOf('vail')('Viewer from afar');
  const [ana, ben] = [await local('Ana', { 0: 'am' }), await local('Ben', { 0: 'all' })];
  await ana.patch('/me', { visibility: 'hidden' });
  await connectRiders(viewer, ben);
  const company = () => viewer.get('/find/days?resortId=ischgl');

  const before = await company();
  assert.deepEqual(before.days[0], { date: DATES[0], riders: 2, am: 2, pm: 1 });
  assert.deepEqual(
    before.partners.map(({ id }) => id),
    [ben.id],
  );

  await ben.put(`/blocks/${viewer.id}`);
  const { days, partners } = await company();
  assert.deepEqual([days[0], partners], [{ date: DATES[0], riders: 1, am: 1, pm: 0 }, []]);
  assert.deepEqual(await namesFound(viewer, 'resortId=ischgl'), ['Ana']);
});

test('a card says where we stand', async () => {
  const local = localsOf('livigno');
  const viewer = await local('Viewer');
  const [asked, waiting, chatting] = await Promise.all(
    ['asked', 'waiting', 'chatting', 'none'].map((name) => local(name, { 0: 'am' })),
  );
  await viewer.post('/requests', { toId: asked.id });
  await waiting.post('/requests', { toId: viewer.id });
  await connectRiders(viewer, chatting);

  const cards = await found(viewer);
  assert.equal(cards.length, 4);
  for (const { displayName, standing } of cards) assert.equal(standing.state, displayName);
});

test('a rider who is new since the last read comes with where we stand', async () => {
  const local = localsOf('flaine');
  const [viewer, newcomer] = [await local('Viewer'), await local('Newcomer')];
  const { id: requestId } = await newcomer.post('/requests', { toId: viewer.id });
  assert.deepEqual(await found(viewer), []);

  await markDays(newcomer, { 0: 'am' });
  const [{ standing }] = await found(viewer);
  assert.deepEqual(standing, { state: 'waiting', requestId });
});

test('a birthday comes at the rider’s own midnight', async () => {
  const local = localsOf('tignes');
  const viewer = await local('Viewer');
  await local('Tokyo', { 0: 'am' }, { birthDate: '1997-02-11', timeZone: 'Asia/Tokyo' });
  await local('Zurich', { 0: 'am' }, { birthDate: '1997-02-11' });
  async function agesAt(instant) {
    server.clock.set(instant);
    const riders = await found(viewer);
    return Object.fromEntries(riders.map(({ displayName, age }) => [displayName, age]));
  }

  assert.deepEqual(await agesAt('2027-02-10T14:59:30Z'), { Tokyo: 29, Zurich: 29 });
  assert.deepEqual(await agesAt('2027-02-10T15:00:00Z'), { Tokyo: 30, Zurich: 29 });
  assert.deepEqual(await agesAt('2027-02-10T14:59:30Z'), { Tokyo: 29, Zurich: 29 });
});

test('a profile holds the half-days we share, and common resorts, passes, dates and interests', async () => {
  const viewer = await localsOf('aspen-mountain')(
    'Viewer',
    { 1: 'am', 2: 'all', 5: 'all' },
    { passIds: ['ikon', 'epic'], interests: ['park', 'trees'] },
  );
  const ana = await localsOf('alta')(
    'Ana',
    { 1: 'am' },
    { passIds: ['ikon'], interests: ['trees', 'apres'] },
  );
  await ana.post('/trips', { resortId: 'aspen-mountain', startDate: DATES[2], endDate: DATES[3] });

  const { sharedHalfDays, commonGround } = await viewer.get(`/riders/${ana.id}`);
  assert.deepEqual(sharedHalfDays, [{ resortId: 'aspen-mountain', date: DATES[2], slot: 'all' }]);
  assert.deepEqual(commonGround, {
    resortIds: ['aspen-mountain'],
    passIds: ['ikon'],
    dates: [DATES[1], DATES[2]],
    interests: ['trees'],
  });
});

test('British Columbia keeps UTC−7 in winter, whatever Node’s zone data says', async () => {
  const rider = await server.newRider();
  const [whistler] = (await rider.get('/resorts?q=whistler')).items;
  server.clock.set('2027-01-20T07:30:00Z');

  assert.equal((await rider.get(`/find?resortId=${whistler.id}`)).today, '2027-01-20');
});

test('nearby resorts are found beyond any number of closer ones that are empty that day', async () => {
  const viewer = await server.newRider({ homeResortId: 'kitzbuhel' });
  const other = await server.newRider({ pro: true });
  const metresTo = (resort) => metresBetween(viewer.user.homeResort, resort);
  const [, ...closest] = readBundledResorts().sort((one, next) => metresTo(one) - metresTo(next));
  for (const { id } of closest.slice(0, 10)) await markDays(other, { 1: 'all' }, id);
  await markDays(other, { 2: 'all' }, closest[10].id);

  const { items } = await viewer.get(`/find/nearby?date=${DATES[2]}`);
  assert.equal(items[0].resort.id, closest[10].id);
});
