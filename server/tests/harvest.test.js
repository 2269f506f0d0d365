import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR } from '../../rules/index.js';
import { refused } from './support/client.js';
import { startMailingServer } from './support/mailingServer.js';
import { markDays } from './support/riders.js';

const few = { max: 2, per: HOUR };
const server = await startMailingServer({ rates: { listedPlaces: few, furtherPages: few } });
after(server.stop);

test('lists at too many resorts are refused until the hour is over, but never one seen already', async () => {
  const rider = await server.newRider();
  for (const resortId of ['vail', 'niseko', 'vail']) await rider.get(`/find?resortId=${resortId}`);

  for (const path of ['/find?resortId=verbier', '/events?resortId=verbier', '/map?lat=10&lng=10']) {
    assert.match((await refused(rider.get(path), 'too_soon')).message, /great many riders/);
  }
  for (const path of ['/find', '/find?resortId=vail', '/map']) await rider.get(path);
  server.clock.advance(HOUR);
  await rider.get('/find?resortId=verbier');
});

test('only pages beyond the first count, and each only once', async () => {
  const [viewer, ...riders] = await server.newRiders(5);
  for (const rider of riders) await markDays(rider, { 0: 'all' });
  const page = async (cursor = '') =>
    (await viewer.get(`/find?limit=1&cursor=${cursor}`)).nextCursor;

  const third = await page(await page(await page()));
  assert.equal(await page(await page(await page())), third);
  await refused(page(third), 'too_soon');
});
