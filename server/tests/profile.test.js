import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY, MINUTE } from '../../rules/index.js';
import { ROUTES } from '../routes/index.js';
import { refused } from './support/client.js';
import { photoForm, PROFILE } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { clock, db } = server;
after(server.stop);
beforeEach(() => clock.set('2027-02-10T09:00:00Z'));

/** Someone who has signed in and uploaded a photo. `join` sends their profile. */
async function newcomer() {
  const account = await server.signIn();
  const photo = await account.post('/photos', photoForm());
  const profile = { ...PROFILE, displayName: 'Noor', photoIds: [photo.id] };
  const join = (fields) => account.post('/me', { ...profile, ...fields });
  const hasRecord = async () => Boolean(await db.User.exists({ authId: account.accountId }));
  return { ...account, photo, join, hasRecord };
}

test('check 1: someone born 17 years ago is refused, and nothing of theirs is kept', async () => {
  const { join, hasRecord, photo } = await newcomer();
  assert.equal((await refused(join({ birthDate: '2010-02-10' }), 'under_age')).status, 403);
  assert.equal(await hasRecord(), false);
  await refused(server.visitor.get(photo.url), 'not_found');
  assert.ok(
    !Object.values(await server.dump())
      .join()
      .includes(photo.id),
  );
});

test("the 18th birthday is counted in the rider's zone, and 29 February's on 1 March", async () => {
  const cases = [
    ['2027-02-10T23:30:00Z', '2009-02-11', 'Europe/Zurich', 18],
    ['2027-02-10T23:30:00Z', '2009-02-11', 'America/Denver', 'under_age'],
    ['2026-02-28T12:00:00Z', '2008-02-29', 'Europe/Zurich', 'under_age'],
    ['2026-03-01T12:00:00Z', '2008-02-29', 'Europe/Zurich', 18],
  ];
  for (const [now, birthDate, timeZone, expected] of cases) {
    clock.set(now);
    const outcome = await (await newcomer()).join({ birthDate, timeZone }).catch((error) => error);
    assert.equal(outcome.age ?? outcome.code, expected, `${birthDate} in ${timeZone} at ${now}`);
  }
});

test('before onboarding, a session can do only what onboarding needs', async () => {
  const account = await newcomer();
  assert.notEqual((await account.get('/resorts?q=zermatt')).items.length, 0);
  assert.notEqual((await account.get('/passes')).items.length, 0);
  await refused(account.connect(), 'onboarding_needed');

  const open = [];
  for (const { name, method, path } of ROUTES.filter(
    ({ access }) => !['public', 'operator'].includes(access),
  )) {
    const caller = name === 'POST /auth/sign-out' ? await server.signIn() : account;
    const { status } = await caller.call(method.toUpperCase(), path);
    if (status !== 403) open.push(name);
  }
  assert.deepEqual(open.sort(), [
    'DELETE /photos',
    'GET /passes',
    'GET /resorts',
    'GET /resorts/:id',
    'POST /auth/sign-out',
    'POST /me',
    'POST /photos',
  ]);
});

test('a new rider is free, hidden and open to requests, whatever else is sent', async () => {
  const extras = {
    proUntil: '2030-01-01T00:00:00Z',
    tier: 'pro',
    visibility: 'live',
    sample: true,
  };
  const me = await (await newcomer()).join({ ...extras, displayName: '  Noor   K ' });
  const { displayName, tier, visibility, whoCanAsk, sample } = me;
  assert.deepEqual(
    [displayName, tier, visibility, whoCanAsk, sample],
    ['Noor K', 'free', 'hidden', 'everyone', false],
  );
});

test('a wrong field is named, and no record is made', async () => {
  const { join, hasRecord } = await newcomer();
  const wrong = [
    { birthDate: '1992-02-30' },
    { birthDate: '2030-01-01' },
    { displayName: 'N' },
    { displayName: 'N'.repeat(31) },
    { photoIds: [] },
    { photoIds: [...'1234567'] },
    { photoIds: [(await newcomer()).photo.id] },
    { homeResortId: 'atlantis' },
    { passIds: ['golden'] },
    { languages: ['english'] },
    { nationality: 'XX' },
    { timeZone: 'Alps/Zermatt' },
  ];
  for (const fields of wrong) {
    const error = await refused(join(fields), 'invalid');
    assert.deepEqual(Object.keys(error.fields), Object.keys(fields));
  }
  assert.equal(await hasRecord(), false);
});

test('sending the profile several times makes one rider', async () => {
  const { join } = await newcomer();
  const made = await Promise.all([1, 2, 3].map(() => join({ clientId: 'once' })));
  assert.equal(new Set(made.map(({ id }) => id)).size, 1);
  await refused(join({ clientId: 'again' }), 'already_onboarded');
});

test('a change touches only its fields, and never the birth date, address or tier', async () => {
  const rider = await server.newRider({ interests: ['powder'], experience: 4 });
  const change = { ability: 'expert', languages: ['de', 'fr'] };
  assert.deepEqual(await rider.patch('/me', change), { ...rider.user, ...change });

  for (const field of ['birthDate', 'email', 'tier', 'proUntil', 'status']) {
    const error = await refused(rider.patch('/me', { sport: 'both', [field]: '2030' }), 'invalid');
    assert.deepEqual(Object.keys(error.fields), [field]);
  }
  assert.deepEqual(await rider.get('/me'), { ...rider.user, ...change });
});

test('gender changes once in 30 days', async () => {
  const rider = await server.newRider({ gender: 'man' });
  await rider.patch('/me', { gender: 'nonbinary' });
  clock.advance(29 * DAY);
  await rider.patch('/me', { gender: 'nonbinary', sport: 'both' });
  await refused(rider.patch('/me', { gender: 'woman' }), 'too_soon');
  clock.advance(DAY);
  assert.equal((await rider.patch('/me', { gender: 'woman' })).gender, 'woman');
});

test('others get a name as it was written and an age, and nothing private', async () => {
  const viewer = await server.newRider();
  const rider = await server.newRider({ pro: true });
  for (const displayName of ['<b>hi</b>', '=1+1', '{"$ne":null}', '(a+)+$']) {
    await rider.patch('/me', { displayName });
    assert.equal((await viewer.get(`/riders/${rider.id}`)).displayName, displayName);
  }
  const { resorts, ...seen } = await viewer.get(`/riders/${rider.id}`);
  assert.equal(seen.age, 34);
  const { email, birthDate, proUntil, timeZone } = rider.user;
  for (const secret of [email, birthDate, proUntil, timeZone, rider.accountId]) {
    assert.ok(!JSON.stringify(seen).includes(secret), secret);
  }
});

test('a phone that reports an offset, or no zone that it knows, finishes onboarding', async () => {
  const resetIn = async (timeZone) => {
    const rider = await server.newRider({ timeZone, homeResortId: 'vail' });
    return [rider.user.timeZone, (await rider.get('/requests')).resetsAt];
  };
  assert.deepEqual(await resetIn('+01:00'), ['+01:00', '2027-02-10T23:00:00.000Z']);
  assert.deepEqual(await resetIn('GMT-03:30'), ['GMT-03:30', '2027-02-11T03:30:00.000Z']);
  assert.deepEqual(await resetIn('Etc/Unknown'), ['America/Denver', '2027-02-11T07:00:00.000Z']);
});

test('a choice of visibility that waited for signal does not undo a later one', async () => {
  const rider = await server.newRider();
  const visibilityChosenAt = clock.now();
  clock.advance(MINUTE);
  await rider.patch('/me', { visibility: 'hidden' });

  const late = await rider.patch('/me', { visibility: 'live', visibilityChosenAt });
  assert.equal(late.visibility, 'hidden');
  const fresh = await rider.patch('/me', { visibility: 'live', visibilityChosenAt: clock.now() });
  assert.equal(fresh.visibility, 'live');
});
