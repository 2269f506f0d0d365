import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY, HOUR, MINUTE, SECOND } from '../../rules/index.js';
import { createClient, eventually, refused } from './support/client.js';
import { startMailingServer } from './support/mailingServer.js';
import { newEmail } from './support/riders.js';

const server = await startMailingServer({ env: { TRUST_PROXY: '1' } });
const { visitor, inbox, clock } = server;
after(server.stop);
// All calls come from one network address, whose allowance is by the hour.
beforeEach(() => clock.advance(HOUR));

const askForCode = (email, headers) => visitor.call('POST', '/auth/code', { email }, headers);
const verify = (email, code) => visitor.post('/auth/verify', { email, code });
const anotherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function newCode(email = newEmail()) {
  await visitor.post('/auth/code', { email });
  return { email, code: inbox.codeFor(email) };
}

async function guessWrong({ email, code }, times) {
  const guess = () => refused(verify(email, anotherThan(code)), 'wrong_code');
  return (await Promise.all(Array.from({ length: times }, guess)))[0];
}

test('a code arrives by mail, and signs in once', async () => {
  const { email, code } = await newCode();
  const [mail] = inbox.mailsTo(email);
  assert.deepEqual(mail.from.value, [{ name: 'Ski Buddy', address: 'hello@example.com' }]);
  assert.ok(mail.text.includes(code));

  const tries = await Promise.allSettled([1, 2, 3].map(() => verify(email, code)));
  const signedIn = tries.flatMap(({ value }) => value ?? []);
  assert.deepEqual(
    signedIn.map(({ user }) => user),
    [null],
  );
  await refused(verify(email, code), 'wrong_code');
});

test('a code works as it is pasted, and only for its own address', async () => {
  const { email, code } = await newCode();
  await refused(verify(newEmail(), code), 'wrong_code');
  assert.ok((await verify(email, `${code.slice(0, 3)} ${code.slice(3)}\n`)).token);
});

test('an address is the same account in any case and with spaces round it', async () => {
  const rider = await server.newRider({ email: 'rider@example.com' });
  await visitor.post('/auth/code', { email: ' Rider@Example.COM ' });
  const { user, accountId } = await verify('RIDER@example.com', inbox.codeFor(rider.email));
  assert.deepEqual([user.id, accountId], [rider.id, rider.accountId]);
});

test('a resend waits 60 seconds, says how long, and replaces the earlier code', async () => {
  const first = await newCode();
  clock.advance(20 * SECOND);
  const { status, headers, body } = await askForCode(first.email);
  assert.equal(status, 429);
  assert.ok(body.error.retryAfter > 0 && body.error.retryAfter <= 40);
  assert.equal(headers.get('retry-after'), String(body.error.retryAfter));
  assert.equal(inbox.mailsTo(first.email).length, 1);

  clock.advance(40 * SECOND);
  const second = await newCode(first.email);
  await refused(verify(first.email, first.code), 'wrong_code');
  assert.ok((await verify(second.email, second.code)).token);
});

test('a code lasts 10 minutes', async () => {
  const [prompt, late] = [await newCode(), await newCode()];
  clock.advance(9 * MINUTE);
  assert.ok((await verify(prompt.email, prompt.code)).token);
  clock.advance(MINUTE);
  await refused(verify(late.email, late.code), 'wrong_code');
});

test('a code allows five tries', async () => {
  const [lucky, spent] = [await newCode(), await newCode()];
  const { status, fields } = await guessWrong(lucky, 4);
  assert.deepEqual([status, Object.keys(fields)], [400, ['code']]);
  assert.ok((await verify(lucky.email, lucky.code)).token);

  await guessWrong(spent, 5);
  await refused(verify(spent.email, spent.code), 'wrong_code');
});

test('an address has 20 wrong tries a day, across resends', async () => {
  const email = newEmail();
  for (let round = 0; round < 4; round += 1) {
    await guessWrong(await newCode(email), 5);
    clock.advance(MINUTE);
  }
  await refused(verify(email, (await newCode(email)).code), 'too_soon');

  clock.advance(DAY);
  assert.ok((await verify(email, (await newCode(email)).code)).token);
});

test('a network address gets 60 codes an hour, as the trusted proxy reports it', async () => {
  const from = (addresses) => askForCode(newEmail(), { 'x-forwarded-for': addresses });
  const lodge = await Promise.all(Array.from({ length: 61 }, () => from('192.0.2.1')));
  assert.equal(lodge.filter(({ status }) => status === 204).length, 60);
  assert.equal((await from('192.0.2.99, 192.0.2.1')).status, 429);
  assert.equal((await from('192.0.2.2')).status, 204);
});

test('replies do not tell who has an account', async () => {
  async function repliesFor(email) {
    const asked = await askForCode(email);
    const again = await askForCode(email);
    const code = anotherThan(inbox.codeFor(email));
    const guessed = await visitor.call('POST', '/auth/verify', { email, code });
    return [asked.status, again.body.error.message, guessed.body];
  }
  const { email } = await server.newRider();
  assert.deepEqual(await repliesFor(email), await repliesFor(newEmail()));
});

test('when mail is down the rider is told, and can try again at once', async () => {
  const email = newEmail();
  await inbox.stop();
  const error = await refused(newCode(email), 'unavailable').finally(inbox.restart);
  assert.match(error.message, /could not send the code/);
  assert.ok((await verify(email, (await newCode(email)).code)).token);
});

test('the database holds no code and no token', async () => {
  const { code } = await newCode();
  const { token } = await server.newRider();
  const { signInCodes, ...others } = await server.dump();
  assert.ok(!signInCodes.includes(`"${code}"`));
  assert.ok(!Object.values(others).join().includes(token));
});

test('signing out ends that session and its socket, and no other', async () => {
  const phone = await server.newRider();
  const tablet = await server.signIn(phone.email);
  const [phoneLine, tabletLine] = [await phone.connect(), await tablet.connect()];

  await phone.post('/auth/sign-out');
  await eventually(() => phoneLine.socket.disconnected);
  assert.equal((await refused(phone.get('/me'), 'signed_out')).status, 401);
  await refused(phone.connect(), 'signed_out');
  assert.equal((await tablet.get('/me')).id, phone.id);
  assert.equal((await tabletLine.flush()).error.code, 'invalid');
});

test('a session ends after 90 days unused', async () => {
  const [regular, absent] = await server.newRiders(2);
  clock.advance(89 * DAY);
  await regular.get('/me');
  clock.advance(DAY);
  assert.equal((await regular.get('/me')).id, regular.id);
  await refused(absent.get('/me'), 'signed_out');
});

test('a made-up token is signed out', async () => {
  for (const token of ['x', { $ne: null }, undefined]) {
    const stranger = createClient(server.url, token);
    await refused(stranger.get('/me'), 'signed_out');
    await refused(stranger.connect(), 'signed_out');
  }
});

test('mails that fail spoil neither the code in the inbox nor the network’s allowance', async () => {
  const { email, code } = await newCode();
  clock.advance(MINUTE);
  await inbox.stop();
  for (let tries = 0; tries < 61; tries += 1) assert.equal((await askForCode(email)).status, 503);
  await inbox.restart();

  assert.ok((await verify(email, code)).token);
  assert.equal((await askForCode(newEmail())).status, 204);
});

test('a refusal says whether the code is wrong, tried too often or too old', async () => {
  const sent = await newCode();
  const withRightCode = () => refused(verify(sent.email, sent.code), 'wrong_code');
  assert.match((await guessWrong(sent, 4)).message, /is wrong/);
  assert.match((await guessWrong(sent, 1)).message, /5 wrong tries/);
  assert.match((await withRightCode()).message, /5 wrong tries/);
  clock.advance(HOUR);
  assert.match((await withRightCode()).message, /has expired/);
});

test('an address that the mail server rejects is the rider’s to correct', async () => {
  const { status, body } = await askForCode('rider@nowhere.invalid');
  assert.equal(status, 400);
  assert.match(body.error.fields.email, /Check its spelling/);
});

for (const [typed, clean, delivered = clean] of [
  ['rider@Müller.example', 'rider@xn--mller-kva.example', 'rider@müller.example'],
  ['o’neil@example.com', "o'neil@example.com"],
  ['pasted@example.com\u200b', 'pasted@example.com'],
]) {
  test(`${typed} gets its code, and is one account with ${clean}`, async () => {
    async function accountIdOf(email) {
      await visitor.post('/auth/code', { email });
      return (await verify(email, inbox.codeFor(delivered))).accountId;
    }
    assert.equal(await accountIdOf(typed), await accountIdOf(clean));
  });
}
