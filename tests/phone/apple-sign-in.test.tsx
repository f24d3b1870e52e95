import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { act } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignInView } from '@/components/sign-in/sign-in-view';
import '@/contexts/language';
import { useCurrentScope } from '@/contexts/session/session';
import { useSignIn } from '@/contexts/session/sign-in';
import { appleSignIn } from '@/services/device/apple-sign-in';
import { signOutIfIn } from './signed-in';
import { ACCOUNT, CONFIG } from './whole-app';
import { settle, wire } from './wire';

jest.useFakeTimers();
const CREDENTIAL = { user: 'apple-user', identityToken: 'identity', authorizationCode: 'code', fullName: {} };
const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };

function SignIn({ config }) {
  return <SignInView config={{ state: 'ready', value: config }} flow={useSignIn(config)} online />;
}

async function draw(config) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <SignIn config={config} />
    </SafeAreaProvider>,
  );
  await act(() => settle());
  return screen.queryByRole('button', { name: /continue with apple/i });
}

test('the button is not offered until the operator has set it up', async () => {
  expect(await draw({ ...CONFIG, appleSignIn: false })).toBeNull();
});

test('iOS alone offers it, where a cancel says so and a credential opens a session', async () => {
  wire({ 'POST /auth/apple': (exchange) => exchange.json({ token: 'token', account: ACCOUNT }) });
  const button = await draw(CONFIG);
  expect(button !== null).toBe(Platform.OS === 'ios');
  if (!button) return;

  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' }).mockResolvedValueOnce(CREDENTIAL);
  fireEvent.press(button);
  await screen.findByText("Sign-in didn't complete. Try again.");
  fireEvent.press(button);
  await waitFor(() => expect(useCurrentScope.getState()?.token).toBe('token'));
  await act(signOutIfIn);
});

test('Apple gets the hash of a new nonce each time, and the name that it tells once outlasts a failed try', async () => {
  signInAsync
    .mockResolvedValueOnce({ ...CREDENTIAL, fullName: { givenName: 'Zoë', familyName: 'Ng' } })
    .mockResolvedValueOnce(CREDENTIAL);
  const send = jest.fn().mockRejectedValueOnce(new Error('Network'));
  await expect(appleSignIn.prompt(send)).rejects.toThrow('Network');
  await appleSignIn.prompt(send);

  const [first, second] = send.mock.calls.map(([credential]) => credential);
  expect(second).toMatchObject({ identityToken: 'identity', authorizationCode: 'code', name: 'Zoë Ng' });
  expect(second.nonce).not.toBe(first.nonce);
  expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash('sha256').update(second.nonce).digest('hex'));
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('apple'))).toEqual([]);
});
