import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './adapters';

const KEY = 'session';

export const secretStore: SecretStore = {
  read: () => getItemAsync(KEY),
  write: (secret) => setItemAsync(KEY, secret, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
};
