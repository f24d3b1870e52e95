import { expect, test } from './fixtures';

/** A phone has the app's code on board, so only the API goes away. */
async function coldStartOffline(page) {
  await page.route('**/api/**', (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(new URL('/', page.url()).href);
}

test('a cold start offline shows history, ledger, thumbnails and the recent chats', async ({ app, page }) => {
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

test('an older page that was wanted offline loads on reconnect', async ({ app, page }) => {
  await page.route(/\/api\/conversations(\?|$)/, (route) => {
    const first = Number(new URL(route.request().url()).searchParams.get('cursor') ?? 0);
    const updatedAt = '2027-01-01T00:00:00Z';
    const items = Array.from({ length: 30 }, (_, n) => ({ id: first + n, title: `Chat ${first + n}`, updatedAt }));
    return route.fulfill({ json: { items, nextCursor: first === 0 ? '30' : null } });
  });
  await app.signIn();
  await expect(app.button(/^Chat 0/)).toBeVisible();
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }));
  await app.open('/chats');
  await app.button(/^Chat 3,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.text('It will load when you are back online.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await page.evaluate(() => {
    delete navigator.onLine;
    dispatchEvent(new Event('online'));
  });
  await expect(app.button(/^Chat 30,/)).toBeVisible();
});

test('a screen that was never opened opens offline', async ({ app, page, context }) => {
  const fetchedAhead = page.waitForResponse(/\/credits-\w+\.js$/);
  await app.signIn();
  await (await fetchedAhead).finished();
  await context.setOffline(true);
  await app.press(/^Balance/);
  await expect(page.getByRole('heading', { name: 'Credits' })).toBeVisible();
  await expect(app.text('Not saved on this device')).toBeVisible();
});
