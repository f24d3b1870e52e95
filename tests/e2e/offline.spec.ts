import { expect, test } from './fixtures';

/** A phone has the app's code on board, so only the API goes away. */
async function coldStartOffline(page) {
  await page.route('**/api/**', (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(new URL('/', page.url()).href);
}

test('a cold start offline shows history, ledger, thumbnails and the recent chats', async ({
  app,
  page,
}) => {
  const api = await app.api();
  await Promise.all([api.chat('[demo:echo] Never opened'), api.image()]);
  await app.signIn();
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  await app.newChat();
  await app.echo('Kept');
  await app.press(/^Balance/);
  await expect(app.text('Welcome credits')).toBeVisible();

  await coldStartOffline(page);
  await expect(app.text("You're offline")).toBeVisible();
  await app.press('Balance: 24 credits');
  await expect(app.text('Welcome credits')).toBeVisible();
  await app.press('Back');
  await app.press(/^\[demo:echo\] Kept/);
  await expect(app.text('Kept')).toBeVisible();
  await app.press('Back');
  await app.press(/^\[demo:echo\] Never opened/);
  await expect(app.text('Never opened')).toBeVisible();
  await app.press('Back');
  await app.tab('Image');
  await expect(app.button('A red fox').locator('img')).toHaveJSProperty('naturalWidth', 384);
  await expect(app.button('Generate · 4 credits')).toBeDisabled();
});

test('offline nothing is sent or queued, and a running reply is picked up on reconnect', async ({
  app,
  page,
  context,
}) => {
  await app.signIn();
  await app.newChat();
  await app.send('[demo:slow] Hello');
  await expect(app.text(/^Demo output/)).toBeVisible();
  await context.setOffline(true);
  await expect(app.text("You're offline")).toBeVisible();
  await app.box.fill('Not now');
  await expect(app.button(/^(Send|Stop)$/)).toBeDisabled();

  const pickedUp = page.waitForResponse('**/actions/*/text*');
  await context.setOffline(false);
  await pickedUp;
  await expect(page.getByRole('link', { name: 'Wikipedia' })).toBeVisible();
  await expect(app.button('Send')).toBeEnabled();
  await expect(app.box).toHaveValue('Not now');
  await app.expectBalance(29);
});

test('a list that fails to load says so, and Retry loads it', async ({ app, page }) => {
  await app.signIn();
  await page.route('**/api/ledger', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await app.press(/^Balance/);
  await expect(app.text("This didn't load")).toBeVisible();
  await page.unrouteAll();
  await app.press('Retry');
  await expect(app.text('Welcome credits')).toBeVisible();
});
