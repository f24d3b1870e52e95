import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { SecretStore } from './adapters';
import { orElse, storage } from './storage';

const KEY = 'session';

// The iOS keychain outlives an uninstall, and the app's own storage does not. So a mark is kept there with the secret.
const MARK = 'signed-in-here';
/** Release 0.1.0 left no mark, but always kept its user's account under this prefix. */
const UNMARKED_USER_DATA = 'user:';

async function isLeftFromEarlierInstall(): Promise<boolean> {
  if (Platform.OS !== 'ios') return false;
  // Storage that cannot be read is damaged, not new.
  const keys = await orElse<readonly string[]>([MARK], AsyncStorage.getAllKeys);
  if (keys.includes(MARK)) return false;
  if (!keys.some((key) => key.startsWith(UNMARKED_USER_DATA))) return true;
  await storage.write(MARK, true);
  return false;
}

export const secretStore: SecretStore = {
  async read() {
    const secret = await getItemAsync(KEY);
    if (secret === null || !(await isLeftFromEarlierInstall())) return secret;
    await deleteItemAsync(KEY);
    return null;
  },
  async write(secret) {
    await setItemAsync(KEY, secret, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
    await storage.write(MARK, true);
  },
  async clear() {
    await storage.remove(MARK);
    await deleteItemAsync(KEY);
  },
};
