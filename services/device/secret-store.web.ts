import type { SecretStore } from './adapters';

const KEY = 'session';

export const secretStore: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
