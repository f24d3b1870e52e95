import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';
import { fileStore } from '@/services/device/file-store';
import { restart, signInAs, signOutIfIn, wireWithSignIn } from '../../tests/phone/signed-in';
import { endEvent, settle } from '../../tests/phone/wire';
import { startAction } from '../actions/start';
import { cachedFile } from '../cache/file-cache';
import { changeDraft, draftOf } from '../chat/drafts';
import { REPLY } from '../chat/replies';
import { signOut, useCurrentScope } from './session';

jest.useFakeTimers();
let net;

beforeEach(() => void (net = wireWithSignIn()));
afterEach(signOutIfIn);

async function send(scope, text?) {
  if (text) changeDraft(scope, 'chat', { text });
  void startAction(scope, REPLY, 'chat', { ...draftOf(scope, 'chat'), chatId: 'chat' });
  await settle();
  return net.last(/POST .*messages/);
}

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
  changeDraft(scope, 'chat', { text: 'Private' });
  await cachedFile({ name: 'fox.jpeg', signedOut: scope.signedOut, download: async () => Uint8Array.of(1) });
  expect(await fileStore.list()).toMatchObject([{ name: 'fox.jpeg' }]);
  scope.api.call('GET /me').catch(() => {});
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
  a.api.call('GET /me').catch(() => {});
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

test('a question that was on its way when the app was killed keeps its draft and its id', async () => {
  const first = await send(await signInAs('a'), 'Hello');
  const restarted = await restart();
  expect(draftOf(restarted, 'chat').text).toBe('Hello');
  const second = await send(restarted);
  expect(second.body.id).toBe(first.body.id);
  second.open();
  await settle();
  expect(draftOf(await restart(), 'chat').text).toBe('');
});
