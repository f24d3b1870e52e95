import { create } from 'zustand';
import { Api, publicApi } from '@/services/api/client';
import { secretStore } from '@/services/device/secret-store';
import { orElse } from '@/services/device/storage';
import { ACCOUNT_KEY } from '../credits/balance';
import { hideAllToasts } from '../toasts';
import { openScope, type Session, type UserScope, wipeUserData } from './user-scope';

export const useCurrentScope = create<UserScope | null>(() => null);

let wiping: Promise<unknown> = Promise.resolve();

/** Null when there is none, and undefined when the store cannot be read. */
function storedSession(): Promise<Session | null | undefined> {
  return orElse(undefined, async () => JSON.parse((await secretStore.read()) ?? 'null') as Session | null);
}

async function forget(token: string): Promise<void> {
  const stored = await storedSession();
  // In a browser, another tab may have signed in since.
  if (stored && stored.token !== token) return;
  await orElse(undefined, secretStore.clear);
  await wipeUserData();
}

/** Does nothing for a session that is over, so a late 401 cannot sign the next user out. */
export function endSession(token: string): void {
  const scope = useCurrentScope.getState();
  if (!scope || scope.token !== token) return;
  useCurrentScope.setState(null, true);
  scope.close();
  hideAllToasts();
  wiping = forget(token);
}

const open = (session: Session): Promise<UserScope> => openScope(session, () => endSession(session.token));

export async function restoreSession(): Promise<void> {
  const session = await storedSession();
  if (session) useCurrentScope.setState(await open(session), true);
  // The app may have been killed halfway through a sign-out.
  else if (session === null) wiping = wipeUserData();
}

export async function signIn(idToken: string): Promise<void> {
  const { token, account } = await publicApi.call('POST /auth/google', { body: { idToken } });
  await wiping;
  if (useCurrentScope.getState()) return;
  const session = { token, userId: account.id };
  await orElse(undefined, () => secretStore.write(JSON.stringify(session)));
  const scope = await open(session);
  await scope.queries.prefetchQuery({ queryKey: ACCOUNT_KEY, queryFn: () => account, meta: { keep: true } });
  useCurrentScope.setState(scope, true);
}

export function signOut({ token, lastRequests }: UserScope): void {
  endSession(token);
  // The scope's own client is cut by now.
  const api = new Api({ token, signal: new AbortController().signal, onRejected() {} });
  Promise.allSettled([...lastRequests].map((request) => request(api)))
    .then(() => api.call('POST /auth/sign-out'))
    // Offline, the server cannot be told. The token is gone from the device, and expires unused.
    .catch(() => {});
}
