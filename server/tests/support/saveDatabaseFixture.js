// Run once for each released schema: node server/tests/support/saveDatabaseFixture.js NAME
import { writeFile } from 'node:fs/promises';

import { mongo } from 'mongoose';

import { connectRiders, markDays } from './riders.js';
import { startTestServer } from './testServer.js';

// The server writes these itself at every start.
const BUNDLED = ['resorts', 'resortList'];

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
const ann = await server.newRider({ displayName: 'Ann', pro: true, gender: 'woman' });
const [ben, cy, di] = await server.newRiders(3);
const [, date] = await markDays(ben, { 1: 'am' });
await markDays(ann, { 1: 'all' });
const ride = { resortId: 'zermatt', date, slot: 'am' };
const chatId = await connectRiders(ann, ben, { ride, note: 'First lift?' });
await (await ben.connect()).say(chatId, 'See you there');
await cy.post('/requests', { toId: ann.id });
await ann.put(`/blocks/${di.id}`);
await ann.post('/reports', { targetType: 'user', targetId: di.id, reason: 'spam' });
await ann.post('/trips', { resortId: 'verbier', startDate: date, endDate: date });
const event = { title: 'Laps', meetPoint: 'Gondola', capacity: 4, startsAt: `${date}T08:00:00Z` };
await ann.post('/events', { ...event, resortId: 'zermatt' });
await ben.patch('/me', { visibility: 'live' });
await ben.put('/me/location', { lat: 46, lng: 7.7 });
await di.patch('/me', { visibility: 'fixed', fixedPlaceId: 'zermatt' });
await server.settled();

const collections = {};
for (const collection of await server.world.connection.db.collections()) {
  const documents = await collection.find().toArray();
  const name = collection.collectionName;
  if (documents.length > 0 && !BUNDLED.includes(name)) collections[name] = documents;
}
const fixture = { now: server.clock.now(), token: ann.token, email: ann.email, collections };
const file = new URL(`../fixtures/databases/${process.argv[2]}.ejson`, import.meta.url);
await writeFile(file, `${mongo.BSON.EJSON.stringify(fixture)}\n`);
await server.stop();
