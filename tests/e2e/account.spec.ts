import { expect, test } from './fixtures';

const withConfig = (page, changes) =>
  page.route('**/api/config', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...changes } }),
  );

test('cancelled, unreachable and awaiting approval each have their message, and an approved purchase arrives', async ({
  app,
}) => {
  await app.signIn();
  await app.press(/^Balance/);
  for (const [behaviour, message] of [
    ['Cancels', /^Purchase cancelled/],
    ['Is unreachable', /^The store can't be reached/],
    ['Waits for approval', /^Awaiting approval/],
  ]) {
    await app.setDemoStore(behaviour);
    await app.press(/^Buy 300 credits/);
    await expect(app.text(message)).toBeVisible();
  }
  await expect(app.text('30 credits')).toBeVisible();
  await app.setDemoStore('Sells');
  await expect(app.text('330 credits')).toBeVisible();
});

test('a purchase that was paid but not verified is granted at the next launch', async ({ app }) => {
  await app.signIn();
  await app.press(/^Balance/);
  const reconnect = await app.cutOff('**/purchases/verify');
  await app.press(/^Buy 100 credits/);
  await expect(app.text(/^Your purchase is safe/)).toBeVisible();
  await reconnect();
  await app.open('/');
  await app.expectBalance(130);
});

test("outside a demo, the web build signs in through Google's button and sells nothing", async ({ app, page }) => {
  await withConfig(page, { standIns: [], googleWebClientId: 'our-client', modelProvider: 'OpenAI' });
  // A stand-in for Google Identity Services, served without leaving this machine.
  const script = `let options; window.google = { accounts: { id: { disableAutoSelect() {}, initialize(given) { options = given; },
    renderButton(host) { host.innerHTML = '<button>Google for ' + options.client_id + '</button>';
      host.onclick = () => options.callback({ credential: 'demo:${app.name}' }); } } } };`;
  await page.route('https://accounts.google.com/gsi/client', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: script }),
  );
  await app.open('/');
  await expect(app.text(/The AI tools use OpenAI/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Privacy policy' })).toHaveAttribute(
    'href',
    'https://example.com/privacy',
  );
  await app.press('Google for our-client');
  await app.press(/^Balance/);
  await expect(app.text(/^Packs are sold in the phone app/)).toBeVisible();
  await expect(app.button(/^Buy/)).toBeHidden();
});

test('a failed sign-in says so, and a 401 signs out', async ({ app, page }) => {
  await page.route('**/auth/google', (route) => route.abort(), { times: 1 });
  await app.open('/');
  await app.press('Continue with Google');
  await expect(app.text("Sign-in didn't complete. Try again.")).toBeVisible();
  await app.signIn();
  await (await app.api()).call('DELETE', '/me');
  await app.press(/^Balance/);
  await expect(app.button('Continue with Google')).toBeVisible();
});

test('after a sign-out mid-reply, the next user sees nothing of it', async ({ app, page }) => {
  await app.signIn();
  await app.newChat();
  await app.send('[demo:slow] Private');
  await app.expectBalance(29);
  await app.press('Back');
  await app.tab('Settings');
  await app.press('Sign out');
  await app.box.fill(`${app.name} too`);
  await app.press('Continue with Google');
  await app.expectBalance(30);
  await app.tab('Chat');
  await expect(app.text('Ask anything to start.')).toBeVisible();
  expect(await page.content()).not.toContain('Private');
});

test('the reply language is found however it is typed, and saved', async ({ app, page }) => {
  await app.signIn();
  await app.tab('Settings');
  await app.press('Reply language, Auto');
  for (const typed of ['vietnam', ' TIENG  viet', 'Tiếng']) {
    await page.getByLabel('Search languages').fill(typed);
    await expect(page.getByRole('radio')).toHaveText([/^Tiếng Việt/]);
  }
  await app.choose('Tiếng Việt');
  await expect(app.button('Reply language, Tiếng Việt')).toBeVisible();
  expect((await (await app.api()).get('/me')).replyLanguage).toBe('vi');
});

test.describe('on a device set to Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('the app is Spanish until Arabic is chosen, which mirrors it and lasts', async ({ app, page }) => {
    await app.open('/');
    await app.press('Continuar con Google');
    await app.tab('Ajustes');
    await app.press(/^Idioma de la app/);
    await app.choose('العربية');
    await page.reload();
    const left = async (name) => (await page.getByRole('tab', { name }).boundingBox()).x;
    expect(await left('الرئيسية')).toBeGreaterThan(await left('الإعدادات'));
    await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  });
});
