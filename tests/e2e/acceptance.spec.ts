import sharp from 'sharp';
import { expect, test } from './fixtures';

test('1. a new account has 30 credits and one welcome row', async ({ app, page }) => {
  await app.signIn();
  await app.expectBalance(30);
  await expect(app.text('Demo with stand-ins: sign-in, model, video, store')).toBeVisible();
  await app.press(/^Balance/);
  await expect(app.text('Welcome credits')).toBeVisible();
  await expect(page.getByText(/^[+−]\d+$/)).toHaveText(['+30']);
});

test('2. a reply streams in, costs one credit, and its chat is listed', async ({ app, page }) => {
  await app.signIn();
  await app.tab('Chat');
  await expect(app.text('Ask anything to start.')).toBeVisible();
  await app.press('New chat');
  await app.send('Summarize photosynthesis');
  await expect(page.getByRole('heading', { name: 'Photosynthesis in brief' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Wikipedia' })).toBeVisible();
  await app.expectBalance(29);
  await app.press('Back');
  await expect(app.button(/^Summarize photosynthesis, /)).toBeVisible();
});

test('3. a wallpaper appears, is saved, and takes the balance from 10 to 6', async ({ app, page }) => {
  await app.spendDownTo(10);
  await app.signIn();
  await app.tab('Image');
  await app.expectBalance(10);
  await app.choose('Wallpaper');
  await app.choose('1024×1536');
  await app.generate('Misty hills');
  await expect(page.getByRole('img', { name: 'Misty hills' }).first()).toBeAttached();
  const download = page.waitForEvent('download');
  await app.press('Save to gallery');
  expect(await sharp(await (await download).path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1024,
    height: 1536,
  });
  await app.press('Back');
  await app.expectBalance(6);
});

test('4. with 3 credits nothing is charged, and a purchase leads back to the intact prompt', async ({ app }) => {
  await app.spendDownTo(3);
  await app.signIn();
  await app.tab('Image');
  await app.generate('A lighthouse');
  await expect(app.text('Not enough credits')).toBeVisible();
  await app.expectBalance(3);

  await app.press('Buy more images');
  await app.press('Buy 100 credits for $2.99');
  await expect(app.text('+100 credits')).toBeVisible();
  await expect(app.text('Credit pack')).toBeVisible();
  await app.press('Back');
  await app.expectBalance(103);
  await expect(app.box).toHaveValue('A lighthouse');
  await expect(app.text('Not enough credits')).toBeHidden();
});

test("11. the store's refusal shows its reason and changes nothing", async ({ app }) => {
  await app.signIn();
  await app.press(/^Balance/);
  await app.setDemoStore('Refuses this account');
  await app.press(/^Buy 100 credits/);
  await expect(app.text('This account is not allowed to make purchases (demo store).')).toBeVisible();
  expect(await (await app.api()).balance()).toBe(30);
});

test('12. a deleted account is signed out, and comes back empty with no credits', async ({ app, page }) => {
  await app.spendDownTo(25);
  await app.signIn();
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  await app.tab('Settings');
  await app.press('Delete account and all data');
  await expect(app.text(/You will lose 25 credits/)).toBeVisible();
  await app.press('Delete everything');
  await expect(app.button('Continue with Google')).toBeVisible();

  const leftOnDevice = async () => {
    const { origins } = await page.context().storageState({ indexedDB: true });
    return origins.flatMap(({ localStorage, indexedDB }) => [
      ...localStorage.map(({ name }) => name),
      ...indexedDB.flatMap(({ stores }) => stores[0].records),
    ]);
  };
  await expect.poll(leftOnDevice).toEqual(['public:1:["config"]']);

  await app.signIn();
  await app.expectBalance(0);
  await expect(app.text(/Welcome credits are given once/)).toBeVisible();
  await app.tab('Chat');
  await expect(app.text('Ask anything to start.')).toBeVisible();
});
