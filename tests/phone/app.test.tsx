import NetInfo from '@react-native-community/netinfo';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Asset } from 'expo-media-library';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { endEvent, wire } from './wire';

const ACCOUNT = {
  id: 'user',
  displayName: 'Tester',
  email: null,
  balance: 30,
  replyLanguage: 'auto',
  welcomeWithheld: false,
  consentedTo: ['OpenAI'],
};
const CONFIG = {
  costs: { chat: 1, image: 4 },
  welcomeCredits: 30,
  packs: [],
  standIns: [],
  modelProvider: 'OpenAI',
  googleWebClientId: 'web-client',
  privacyPolicyUrl: null,
};

async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  // A button that spends takes no press for a moment after another.
  await waitFor(() => expect(target).toBeEnabled());
  await act(async () => fireEvent.press(target));
}

/** Jest lays nothing out, and a virtualised list waits for its size. */
function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  for (const list of screen.UNSAFE_root.findAll(({ type, props }) => type === 'RCTScrollView' && props.onLayout))
    fireEvent(list, 'layout', { nativeEvent: { layout } });
}

test("the whole app, with the phone's modules: sign in, chat, make an image and save it", async () => {
  const images = [];
  const net = wire({
    'GET /config': (exchange) => exchange.json(CONFIG),
    'POST /auth/google': (exchange) => exchange.json({ token: 'token', account: ACCOUNT }),
    'GET /me': (exchange) => exchange.json(ACCOUNT),
    'GET /conversations': (exchange) =>
      exchange.json({
        items: [{ id: 'old', title: 'An old chat', updatedAt: '2027-01-01T00:00:00Z' }],
        nextCursor: null,
      }),
    'GET /images': (exchange) => exchange.json({ items: images, nextCursor: null }),
    'GET /images/file': (exchange) => exchange.file('image/jpeg'),
    'POST /images'(exchange) {
      images.push({ ...exchange.body, state: 'done', format: 'jpeg', url: '/api/images/file', thumbnailUrl: null });
      exchange.json({ ...images[0], balance: 25 });
    },
  });
  renderRouter('./app');
  expect(await screen.findByText(/The AI tools use OpenAI/)).toBeTruthy();

  const tellConnectivity = NetInfo.addEventListener.mock.lastCall[0];
  act(() => tellConnectivity({ isConnected: false }));
  expect(screen.getByText("You're offline")).toBeTruthy();
  act(() => tellConnectivity({ isConnected: null }));
  expect(screen.queryByText("You're offline")).toBeNull();

  GoogleSignin.signIn
    .mockResolvedValueOnce({ type: 'cancelled', data: null })
    .mockResolvedValueOnce({ type: 'success', data: { idToken: 'id-token' } });
  await press('Continue with Google');
  expect(screen.getByText("Sign-in didn't complete. Try again.")).toBeTruthy();
  await press('Continue with Google');
  expect([GoogleSignin.configure.mock.lastCall[0].webClientId, net.last(/google/).body]).toEqual([
    'web-client',
    { idToken: 'id-token' },
  ]);

  await press('Chat', 'tab');
  layOut();
  expect(await screen.findByRole('button', { name: 'Options for An old chat' })).toBeTruthy();
  await press('New chat');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');
  await press('Send');
  layOut();
  await act(async () =>
    net
      .last(/POST .*messages/)
      .open()
      .event('delta', { offset: 0, text: '# Hi there' }),
  );
  expect(await screen.findByRole('heading', { name: 'Hi there' })).toBeTruthy();
  await act(async () => net.last(/POST .*messages/).event('end', endEvent(10)));
  await screen.findByRole('button', { name: 'Message options' });
  fireEvent(screen.getByText('Hi there'), 'longPress');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeTruthy();
  await press('Cancel');
  await press('Back');

  await press('Image', 'tab');
  fireEvent.changeText(await screen.findByLabelText('Describe your image'), 'A red fox');
  await press('Generate · 4 credits');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save to gallery' })).toBeEnabled());
  await press('Save to gallery');
  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\.jpeg$/));
});
