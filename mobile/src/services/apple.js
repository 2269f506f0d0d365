import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const isAppleAvailable = () => Apple.isAvailableAsync();

/** Apple's proof of who this is, or null if the rider backed out. Apple sees the nonce's hash. */
export async function askApple() {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
