import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';

import { askApple } from '../src/services/apple';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

test('Apple gets the hash of the nonce that the server gets', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  const { nonce, ...proof } = await askApple();

  expect(proof).toEqual({ identityToken: 'token', authorizationCode: 'code' });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash('sha256').update(nonce).digest('hex'));
});

test('backing out of Apple’s sheet is no failure, but anything else is', async () => {
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  await expect(askApple()).resolves.toBeNull();

  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
  await expect(askApple()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
