import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, afterEach, test } from 'node:test';

import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';

import { createApple } from '../services/apple.js';
import { startAppleStandIn } from './support/appleStandIn.js';
import { createClient, refused } from './support/client.js';
import { newEmail, photoForm, PROFILE } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const apple = await startAppleStandIn();
const server = await startTestServer({ settings: { apple: apple.settings } });
afterEach(() => void (apple.down = false));
after(() => server.stop().then(apple.stop));

const present = (proof) => server.visitor.post('/auth/apple', proof);
const signIn = async (claims) => present(await apple.proofOf(claims));

async function signUp(claims) {
  const proof = await apple.proofOf(claims);
  const { token, user } = await present(proof);
  assert.equal(user, null);
  const rider = createClient(server.url, token);
  const photoIds = [(await rider.post('/photos', photoForm())).id];
  const me = await rider.post('/me', { ...PROFILE, displayName: 'Ada', photoIds });
  return { ...rider, me, refreshToken: `refresh-${proof.authorizationCode}` };
}

test('a token with a known sub and no e-mail opens the same account', async () => {
  const email = newEmail();
  const { me } = await signUp({ sub: 'known', email, email_verified: true });
  const { user } = await signIn({ sub: 'known' });
  assert.deepEqual([user.id, user.email], [me.id, email]);
});

test('only a verified address joins an e-mail account', async () => {
  const { id, email } = await server.newRider();
  for (const email_verified of [true, 'true']) {
    assert.equal((await signIn({ email: email.toUpperCase(), email_verified })).user.id, id);
  }
  for (const email_verified of [false, 'false', undefined]) {
    assert.equal((await signIn({ email, email_verified })).user, null);
  }
});

const { privateKey: otherKey } = await generateKeyPair('RS256');

const altered = async (change) => {
  const proof = await apple.proofOf();
  return { ...proof, ...change(decodeJwt(proof.identityToken)) };
};

const BAD_PROOFS = {
  'another issuer': () => apple.proofOf({ iss: 'https://example.com' }),
  'another audience': () => apple.proofOf({ aud: 'com.example.other' }),
  'a past expiry': () => apple.proofOf({ exp: Math.floor(Date.now() / 1000) - 1 }),
  'no expiry': () => apple.proofOf({ exp: undefined }),
  'no subject': () => apple.proofOf({ sub: undefined }),
  'no nonce': () => apple.proofOf({ nonce: undefined }),
  'another nonce': () => altered(() => ({ nonce: 'other' })),
  'the nonce read out of the token': () => altered(({ nonce }) => ({ nonce })),
  "a key that is not Apple's": () => apple.proofOf({}, { key: otherKey }),
  "the id of Apple's other key": () => apple.proofOf({}, { header: { kid: 'apple-1' } }),
  'an unknown key id': () => apple.proofOf({}, { header: { kid: 'unknown' } }),
  'another algorithm': () => apple.proofOf({}, { header: { alg: 'HS256' }, key: randomBytes(32) }),
  'no signature': () => altered((claims) => ({ identityToken: new UnsecuredJWT(claims).encode() })),
  'text that is no token': () => altered(() => ({ identityToken: 'hello' })),
};

for (const [flaw, makeProof] of Object.entries(BAD_PROOFS)) {
  test(`a sign-in with ${flaw} is refused`, async () => {
    const { fields } = await refused(present(await makeProof()), 'invalid');
    assert.ok(fields.identityToken);
  });
}

test('deletion revokes the refresh token, which a sign-in without a code did not lose', async () => {
  const rider = await signUp({ sub: 'leaver' });
  await present({ ...(await apple.proofOf({ sub: 'leaver' })), authorizationCode: null });
  await rider.delete('/me');
  await server.settled();

  assert.ok(apple.revoked.includes(rider.refreshToken));
  assert.doesNotMatch(JSON.stringify(await server.dump()), RegExp(`${rider.refreshToken}|leaver`));
});

test('deletion completes while Apple is down', async () => {
  const rider = await signUp({ sub: 'unlucky' });
  apple.down = true;
  await rider.delete('/me');
  await server.settled();

  await refused(rider.get('/me'), 'signed_out');
  assert.ok(!apple.revoked.includes(rider.refreshToken));
  apple.down = false;
  assert.equal((await signIn({ sub: 'unlucky' })).user, null);
});

test("a refused code exchange does not stop the sign-in, and the log has Apple's reason", async () => {
  assert.ok((await present(await altered(() => ({ authorizationCode: 'used' })))).token);
  assert.match(server.logs.join(), /invalid_grant/);
});

test('signing up again with Apple does not shed a suspension', async () => {
  const [rider, reporter] = [await signUp({ sub: 'rude' }), await server.newRider()];
  const report = { targetType: 'user', targetId: rider.me.id, reason: 'spam' };
  const { id } = await reporter.post('/reports', report);
  await rider.delete('/me');
  await (await server.signInModerator()).put(`/moderation/reports/${id}/suspend`);

  await refused(signIn({ sub: 'rude', email: newEmail(), email_verified: true }), 'suspended');
});

test("without Apple's public keys the answer is to try again, not that the token is bad", async () => {
  const { identityToken, nonce } = await apple.proofOf();
  apple.down = true;
  const justStarted = createApple(apple.settings, server.clock);
  await refused(justStarted.identify(identityToken, nonce), 'unavailable');
});

test('without a private key tokens are verified, and no code is exchanged', async () => {
  const { clientId, origin } = apple.settings;
  const keyless = createApple({ clientId, origin }, server.clock);
  const { identityToken, nonce, authorizationCode } = await apple.proofOf({ sub: 'plain' });

  assert.deepEqual(await keyless.identify(identityToken, nonce), { sub: 'plain', email: null });
  assert.equal(await keyless.refreshTokenFor(authorizationCode), undefined);
});
