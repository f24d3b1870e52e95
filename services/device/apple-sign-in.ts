import { AppleAuthenticationScope, formatFullName, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { AppleSignIn } from './adapters';
import { storage } from './storage';

/** Apple tells a user's name only the first time, so it waits here until the server has it. */
const UNSENT_NAME = 'apple-name:';

export const appleSignIn: AppleSignIn | null = {
  isAvailable: isAvailableAsync,
  async prompt(send) {
    const nonce = randomUUID();
    const { user, fullName, identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      // The token shows only the hash, so whoever reads a token cannot sign in with it.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) throw new Error('Apple gave no credential');
    const name = (fullName && formatFullName(fullName)) || (await storage.read<string>(UNSENT_NAME + user));
    if (name) await storage.write(UNSENT_NAME + user, name);
    await send({ identityToken, authorizationCode, nonce, name: name ?? undefined });
    await storage.remove(UNSENT_NAME + user);
  },
};
