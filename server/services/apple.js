import { createHash } from 'node:crypto';

import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';

import { emailField, Refusal } from '../../rules/index.js';

const ISSUER = 'https://appleid.apple.com';
const PATIENCE_MS = 5000;

const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const notFromApple = () =>
  Refusal.ofField('identityToken', 'Apple did not confirm that sign-in. Please try again.');

const isAppleDown = (error) =>
  !(error instanceof errors.JOSEError) ||
  ['ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID', 'ERR_JOSE_GENERIC'].includes(error.code);

/** Sign in with Apple. Without `privateKey` it verifies tokens, but has none to revoke. */
export function createApple({ clientId, teamId, keyId, privateKey, origin = ISSUER }, clock) {
  const keys = createRemoteJWKSet(new URL('/auth/keys', origin));

  async function post(path, fields) {
    const now = Math.floor(clock.now() / 1000);
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(now + 300)
      .sign(await importPKCS8(privateKey, 'ES256'));
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    // A refusal's body names the cause, such as `invalid_client` for a wrong key.
    const body = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${response.status} at ${path}: ${body}`);
    return body;
  }

  return {
    /** The app gives Apple the hash of its nonce, so a stolen token alone is of no use. */
    async identify(identityToken, nonce) {
      const { payload } = await jwtVerify(identityToken, keys, {
        algorithms: ['RS256'],
        issuer: ISSUER,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        currentDate: clock.now(),
      }).catch((error) => {
        throw isAppleDown(error) ? new Refusal('unavailable') : notFromApple();
      });
      if (payload.nonce !== sha256(nonce)) throw notFromApple();

      // Apple sends this as a boolean or as a string.
      const verified = String(payload.email_verified) === 'true';
      return {
        sub: payload.sub,
        email: (verified && emailField.safeParse(payload.email).data) || null,
      };
    },

    async refreshTokenFor(code) {
      if (!privateKey || !code) return undefined;
      const tokens = await post('/auth/token', { code, grant_type: 'authorization_code' });
      return JSON.parse(tokens).refresh_token;
    },

    revoke: (token) => post('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
}
