import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Api } from '@/services/api/client';
import type { Credentials } from '@/services/api/http';
import { storage } from '@/services/device/storage';
import { keepOnDisk } from '../cache/disk-cache';
import { removeDownloads, removeFiles } from '../cache/file-cache';
import { createQueryClient } from '../cache/queries';

const USER_DATA = 'user:';
/** The number is the version of the cached shapes. */
const CACHE = 'cache:1:';

export interface Session {
  userId: string;
  token: string;
}

/** All that the app holds of one sign-in. Nothing is shared with the next, so a late answer has nowhere to land. */
export interface UserScope extends Session {
  api: Api;
  queries: QueryClient;
  signedOut: AbortSignal;
  /** What exists only on this device, by name. Features use it through `SavedValues`. */
  saved: StoreApi<Record<string, unknown>>;
  /** Requests that must still reach the server if the user signs out. They are sent before the token is revoked. */
  lastRequests: Set<(api: Api) => Promise<unknown>>;
  close(): void;
}

export const storagePrefixOf = (userId: string): string => `${USER_DATA}${userId}:`;

export async function openScope(session: Session, onRejected: Credentials['onRejected']): Promise<UserScope> {
  const life = new AbortController();
  const signedOut = life.signal;
  const prefix = storagePrefixOf(session.userId);
  const api = new Api({ token: session.token, signal: signedOut, onRejected });
  const queries = createQueryClient();
  const [stopKeeping, savedEntries] = await Promise.all([
    keepOnDisk(queries, prefix + CACHE),
    storage.readUnder(prefix, { except: CACHE }),
  ]);
  const saved = createStore<Record<string, unknown>>(() => Object.fromEntries(savedEntries));

  function close(): void {
    stopKeeping();
    life.abort();
    queries.clear();
  }
  return { ...session, api, queries, signedOut, saved, lastRequests: new Set(), close };
}

/** Gives each sign-in its own instance of something, made on first use and dropped with the sign-in. */
export function perUser<Value>(create: (scope: UserScope) => Value): (scope: UserScope) => Value {
  const instances = new WeakMap<UserScope, Value>();
  return (scope) => {
    if (!instances.has(scope)) instances.set(scope, create(scope));
    return instances.get(scope) as Value;
  };
}

export async function wipeUserData(): Promise<void> {
  await Promise.all([storage.removeUnder(USER_DATA), removeFiles()]);
}

/** Leaves what exists only on this device, for when its user signs in again. */
export async function wipeAllButDrafts(userId: string): Promise<void> {
  await Promise.all([storage.removeUnder(storagePrefixOf(userId) + CACHE), removeDownloads()]);
}
