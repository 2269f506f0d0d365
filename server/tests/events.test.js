import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { HOUR, MINUTE } from '../../rules/index.js';
import { refused } from './support/client.js';
import { eventDraft, outcomesOf } from './support/nearby.js';
import { allPages } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const START = '2027-02-10T09:00:00Z';

const server = await startTestServer({ now: START });
after(server.stop);
beforeEach(() => server.clock.set(START));

const idsOf = (records) => records.map(({ id }) => id);

async function hostedBy(host, changes, guests = []) {
  const event = await host.post('/events', eventDraft(server, changes));
  const path = `/events/${event.id}`;
  for (const guest of guests) await guest.post(`${path}/join`);
  return { ...event, path };
}

test('the host takes a seat, and attendees hear the event fill and reopen', async () => {
  const [host, guest, late] = await server.newRiders(3);
  const phone = await host.connect();
  const { id, path, attendees } = await hostedBy(host, { capacity: 2 });
  assert.deepEqual(idsOf(attendees), [host.id]);
  await refused(host.post(`${path}/leave`), 'host_stays');

  await guest.post(`${path}/join`);
  assert.equal((await guest.post(`${path}/join`)).going, 2);
  assert.equal((await late.get(path)).canJoin, false);
  await refused(late.post(`${path}/join`), 'event_full');
  await guest.post(`${path}/leave`);
  assert.equal((await late.get(path)).canJoin, true);

  await phone.flush();
  assert.deepEqual(phone.received('event:update'), [
    { id, state: 'full' },
    { id, state: 'open' },
  ]);
});

test('20 riders racing for the last seat, at two servers, get one seat', async (t) => {
  const second = await startTestServer({ uri: server.uri, clock: server.clock });
  t.after(second.stop);
  const [host, ...racers] = await server.newRiders(21);
  const { path } = await hostedBy(host, { capacity: 2 });

  const joins = racers.map((racer, index) =>
    racer.at(index % 2 ? second.url : server.url).post(`${path}/join`),
  );
  assert.deepEqual(await outcomesOf(joins), { done: 1, event_full: 19 });
  const { state, attendees } = await host.get(path);
  assert.deepEqual([state, attendees.length], ['full', 2]);
});

test('a free rider hosts once in their own ISO week, and cancelling refunds nothing', async () => {
  const host = await server.newRider({ timeZone: 'America/Denver' });
  await refused(hostedBy(host, { startsAt: '2027-02-09T09:00:00Z' }), 'invalid');
  const tries = Array.from({ length: 20 }, () => hostedBy(host));
  assert.deepEqual(await outcomesOf(tries), { done: 1, limit_events: 19 });

  await host.post(`${(await Promise.any(tries)).path}/cancel`);
  await host.patch('/me', { timeZone: 'Pacific/Auckland' });
  server.clock.set('2027-02-15T06:50:00Z');
  await refused(hostedBy(host, { startsAt: '2027-03-20T09:00:00Z' }), 'limit_events');
  server.clock.set('2027-02-15T07:00:00Z');
  await hostedBy(host, { clientId: 'retried' });
  await hostedBy(host, { clientId: 'retried' });

  await host.post('/billing/purchase', { plan: 'monthly' });
  await hostedBy(host);
  assert.equal((await host.get('/me/events')).items.length, 2);
});

test('only women host or join a women-only event, or learn where it meets and who goes', async () => {
  const [host, guest] = await server.newRiders(2, { gender: 'woman' });
  const { id, path } = await hostedBy(host, { womenOnly: true, resortId: 'laax' }, [guest]);

  for (const gender of ['man', 'nonbinary', 'unspecified']) {
    const other = await server.newRider({ gender });
    await refused(hostedBy(other, { womenOnly: true }), 'women_only');
    await refused(other.post(`${path}/join`), 'women_only');
    const [listed] = (await other.get('/events?resortId=laax')).items;
    for (const view of [listed, await other.get(path), await other.post(`${path}/leave`)]) {
      assert.deepEqual([view.id, view.canJoin], [id, false]);
      assert.doesNotMatch(JSON.stringify(view), new RegExp(`Sunnegga|${host.id}|${guest.id}`));
    }
  }
});

test('a rider whose gender changes from woman leaves such events, and a host’s is cancelled', async () => {
  const [host, leaver, guest] = await server.newRiders(3, { gender: 'woman' });
  const { path } = await hostedBy(host, { womenOnly: true }, [leaver, guest]);
  await leaver.patch('/me', { gender: 'nonbinary' });
  assert.deepEqual(idsOf((await guest.get(path)).attendees), [host.id, guest.id]);
  await host.patch('/me', { gender: 'man' });
  assert.equal((await guest.get(path)).state, 'cancelled');
});

test('a block with the host hides the event and frees the seat, whoever blocks', async () => {
  const [host, blocked, blocker] = await server.newRiders(3);
  const { id, path } = await hostedBy(host, { capacity: 3 }, [blocked, blocker]);
  await host.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${host.id}`);

  const { state, going } = await host.get(path);
  assert.deepEqual([state, going], ['open', 1]);
  for (const rider of [blocked, blocker]) {
    await refused(rider.get(path), 'not_found');
    await refused(rider.post(`${path}/join`), 'not_found');
    assert.ok(!idsOf(await allPages(rider, '/events')).includes(id));
  }
});

test('two guests with a block between them keep their seats, unseen and uncounted', async () => {
  const [host, ana, ben] = await server.newRiders(3);
  const { path } = await hostedBy(host, {}, [ana, ben]);
  await ana.put(`/blocks/${ben.id}`);
  for (const guest of [ana, ben]) {
    const { attendees, going } = await guest.get(path);
    assert.deepEqual([idsOf(attendees), going], [[host.id, guest.id], 2]);
  }
  assert.equal((await host.get(path)).going, 3);
});

test('a cancellation waits for a guest who was offline, in place of an earlier change', async () => {
  const [host, guest, stranger] = await server.newRiders(3);
  const { id, path, title } = await hostedBy(host, {}, [guest]);
  await refused(guest.patch(path, { title: 'Mine now' }), 'not_found');
  await refused(guest.post(`${path}/cancel`), 'not_found');

  await host.patch(path, { title });
  await host.patch(path, { meetPoint: 'Gornergrat' });
  server.clock.advance(MINUTE);
  await host.post(`${path}/cancel`);
  await host.post(`${path}/cancel`);

  assert.deepEqual(
    (await guest.get('/notices')).items.map(({ kind, eventId }) => [kind, eventId]),
    [['event_cancelled', id]],
  );
  assert.deepEqual((await host.get('/notices')).items, []);
  assert.equal((await guest.get(path)).state, 'cancelled');
  await refused(stranger.get(path), 'not_found');
  await refused(host.patch(path, { title: 'Back on' }), 'event_over');
});

test('an edit never turns out a rider who has joined', async () => {
  const host = await server.newRider({ gender: 'woman' });
  const { path } = await hostedBy(host, {}, await server.newRiders(2));
  const mistakes = [{ capacity: 2 }, { capacity: 51 }, { womenOnly: true }, { title: 'ab' }];
  for (const change of mistakes) {
    const { fields } = await refused(host.patch(path, change), 'invalid');
    assert.deepEqual(Object.keys(fields), Object.keys(change));
  }
  assert.equal((await host.patch(path, { capacity: 3 })).state, 'full');
  assert.equal((await host.patch(path, { capacity: 50 })).state, 'open');
});

test('an event is past 12 hours after its start, before any job has run', async () => {
  const [host, late] = await server.newRiders(2);
  const phone = await host.connect();
  const { id, path, startsAt } = await hostedBy(host);
  server.clock.set(Date.parse(startsAt) + 12 * HOUR - 5 * MINUTE);
  assert.equal((await late.get(path)).canJoin, true);

  server.clock.advance(5 * MINUTE);
  assert.equal((await late.get(path)).state, 'past');
  await refused(late.post(`${path}/join`), 'event_over');
  assert.ok(!idsOf(await allPages(late, '/events')).includes(id));
  await server.runJobs();
  assert.deepEqual(await phone.next('event:update'), { id, state: 'past' });
});

test('a date is the resort’s, and pages keep events that start together', async () => {
  const host = await server.newRider({ pro: true });
  const at = (startsAt) => hostedBy(host, { resortId: 'vail', startsAt });
  const lateOnFriday = await at('2027-02-13T06:30:00Z');
  const onSaturday = await Promise.all([1, 2, 3].map(() => at('2027-02-13T07:00:00Z')));
  const listed = async (date) =>
    idsOf(await allPages(host, `/events?resortId=vail&date=${date}&limit=2`));

  assert.deepEqual(await listed('2027-02-12'), [lateOnFriday.id]);
  assert.deepEqual(await listed('2027-02-13'), idsOf(onSaturday).sort());
});

test('deleting an account cancels its events and gives up its seats', async () => {
  const [leaver, other] = await server.newRiders(2);
  const hosted = await hostedBy(leaver, {}, [other]);
  const joined = await hostedBy(other, { capacity: 2 }, [leaver]);
  await leaver.delete('/me');
  assert.equal((await other.get(hosted.path)).state, 'cancelled');
  assert.equal((await other.get(joined.path)).state, 'open');
});
