import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const APPLE = 'https://appleid.apple.com';
const APP = { clientId: 'com.example.skibuddy', teamId: 'TEAM123456', keyId: 'KEY1234567' };
const SIGNING_KEY_ID = 'apple-2';
const LONGEST_SECRET_SECONDS = 15_777_000;

const publish = async ({ publicKey }, kid) => ({
  ...(await exportJWK(publicKey)),
  kid,
  use: 'sig',
  alg: 'RS256',
});

/** Apple's three endpoints on loopback, written from its REST API reference, with fresh keys. */
export async function startAppleStandIn() {
  const [retired, signing] = await Promise.all([1, 2].map(() => generateKeyPair('RS256')));
  const team = await generateKeyPair('ES256', { extractable: true });
  const keys = [await publish(retired, 'apple-1'), await publish(signing, SIGNING_KEY_ID)];
  const unusedCodes = new Set();
  const state = { down: false, revoked: [] };

  async function isOurApp({ client_id, client_secret }) {
    const { payload, protectedHeader } = await jwtVerify(client_secret, team.publicKey, {
      algorithms: ['ES256'],
      issuer: APP.teamId,
      subject: APP.clientId,
      audience: APPLE,
    });
    const isBrief = payload.exp - payload.iat <= LONGEST_SECRET_SECONDS;
    return client_id === APP.clientId && protectedHeader.kid === APP.keyId && isBrief;
  }

  const refuse = (response, error) => response.status(400).json({ error });

  const listener = express()
    .use((_request, response, next) => (state.down ? response.sendStatus(503) : next()))
    .get('/auth/keys', (_request, response) => response.json({ keys }))
    .use(express.urlencoded(), async ({ body }, response, next) =>
      (await isOurApp(body).catch(() => false)) ? next() : refuse(response, 'invalid_client'),
    )
    .post('/auth/token', ({ body: { grant_type, code } }, response) =>
      grant_type === 'authorization_code' && unusedCodes.delete(code)
        ? response.json({ token_type: 'Bearer', refresh_token: `refresh-${code}` })
        : refuse(response, 'invalid_grant'),
    )
    .post('/auth/revoke', ({ body: { token, token_type_hint } }, response) => {
      if (token_type_hint !== 'refresh_token') return refuse(response, 'invalid_request');
      state.revoked.push(token);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** What the app posts to /auth/apple after Apple's sheet. */
  async function proofOf(claims, { header, key = signing.privateKey } = {}) {
    const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
    const now = Math.floor(Date.now() / 1000);
    const identityToken = await new SignJWT({
      iss: APPLE,
      aud: APP.clientId,
      sub: randomUUID(),
      iat: now,
      exp: now + 600,
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID, ...header })
      .sign(key);
    unusedCodes.add(authorizationCode);
    return { identityToken, nonce, authorizationCode };
  }

  const origin = `http://127.0.0.1:${listener.address().port}`;
  return Object.assign(state, {
    settings: { ...APP, origin, privateKey: await exportPKCS8(team.privateKey) },
    proofOf,
    stop: () => listener.close().closeAllConnections(),
  });
}
