import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';
import { fileStore } from '@/services/device/file-store';
import { endEvent, settle, wire } from '../../tests/phone/wire';
import { cachedPicture } from '../cache/picture-cache';
import { restoreSession, signIn, signOut, useCurrentScope } from './session';

jest.useFakeTimers();
let net;

beforeEach(() => {
  const answer = (exchange) =>
    exchange.json({ token: `token-${exchange.body.idToken}`, account: { id: exchange.body.idToken, balance: 30 } });
  net = wire({ 'POST /auth/google': answer });
});
afterEach(async () => {
  signOut(useCurrentScope.getState() ?? { token: 'none' });
  await settle();
});

async function signInAs(name) {
  await signIn(name);
  return useCurrentScope.getState();
}

async function restart() {
  useCurrentScope.getState().close();
  await restoreSession();
  return useCurrentScope.getState();
}

async function send({ drafts, turns }, text?) {
  if (text) drafts.change('chat', { text });
  turns.sendDraft('chat');
  await settle();
  return net.last(/POST .*messages/);
}

const draftOf = (scope) => scope.drafts.byChat.get('chat')?.text;
const onDisk = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('the token is in secure storage alone, and a cold start needs no network', async () => {
  await signInAs('a');
  expect(await getItemAsync('session')).toContain('token-a');
  expect(await onDisk()).not.toContain('token-a');
  expect((await restart()).queries.getQueryData(['account']).balance).toBe(30);
  expect(net.exchanges).toHaveLength(1);
});

test('a 401 signs out, and wipes token, cache, drafts and files', async () => {
  const scope = await signInAs('a');
  scope.drafts.change('chat', { text: 'Private' });
  await cachedPicture({ name: 'fox.jpeg', signedOut: scope.signedOut, download: async () => Uint8Array.of(1) });
  expect(await fileStore.list()).toMatchObject([{ name: 'fox.jpeg' }]);
  scope.api.account().catch(() => {});
  net.last(/me/).refuse(401, 'signed_out');
  await settle();
  expect([useCurrentScope.getState(), await getItemAsync('session'), await onDisk(), await fileStore.list()]).toEqual([
    null,
    null,
    '[]',
    [],
  ]);
});

test("after A signs out mid-reply, A's late text and 401 reach neither B nor the disk", async () => {
  const a = await signInAs('a');
  const stream = (await send(a, 'Private')).open();
  a.api.account().catch(() => {});
  await settle();
  signOut(a);
  const b = await signInAs('b');

  stream.event('delta', { offset: 0, text: 'Private' }).event('end', endEvent(7));
  net.last(/me/).refuse(401, 'signed_out');
  await settle(60_000);
  expect(useCurrentScope.getState()).toBe(b);
  expect(
    b.queries
      .getQueryCache()
      .getAll()
      .map(({ state }) => state.data),
  ).toEqual([{ id: 'b', balance: 30 }]);
  expect(await onDisk()).not.toMatch(/Private|user:a/);
  expect(net.last(/sign-out/).init.headers.Authorization).toBe('Bearer token-a');
});

test('a question whose answer is lost keeps its draft and its id, through a kill too', async () => {
  const scope = await signInAs('a');
  const first = await send(scope, 'Hello');
  expect(draftOf(scope)).toBe('');
  first.drop();
  await settle();
  expect(draftOf(scope)).toBe('Hello');
  expect((await send(scope)).body.id).toBe(first.body.id);

  const restarted = await restart();
  expect(draftOf(restarted)).toBe('Hello');
  const third = await send(restarted);
  expect(third.body.id).toBe(first.body.id);
  third.open();
  await settle();
  expect(draftOf(await restart())).toBeUndefined();
});

test('a refused question comes back before what was typed meanwhile', async () => {
  const scope = await signInAs('a');
  const exchange = await send(scope, 'First');
  scope.drafts.change('chat', { text: 'Second' });
  exchange.refuse(402, 'not_enough_credits');
  await settle();
  expect([draftOf(scope), scope.turns.state.getState().failures.chat]).toEqual([
    'First\n\nSecond',
    'not_enough_credits',
  ]);
});
