import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.tab('Image');
});

test('a pending image holds its place, survives leaving the app, and can be remade, reported and deleted', async ({
  app,
  page,
}) => {
  await app.generate('[demo:slow] A fox');
  await expect(app.text('Making your image')).toBeVisible();
  await app.open('/image');
  await expect(app.button('Making your image: [demo:slow] A fox')).toBeVisible();
  await app.press('[demo:slow] A fox');

  await app.press('Report');
  await app.press('Something else');
  await expect(app.text('Reported. Thank you.')).toBeVisible();
  await app.press('Regenerate · 4 credits');
  await expect(app.text('Making your image')).toBeVisible();
  await expect(app.button('Share')).toBeEnabled();
  await app.press('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await app.expectBalance(22);
  await expect(page.getByRole('button', { name: '[demo:slow] A fox' })).toHaveCount(1);
});

for (const [tag, words] of [
  ['fail', 'Try again.'],
  ['block', "This request can't be generated"],
]) {
  test(`an image that ends in "${tag}" shows its refund and keeps its prompt`, async ({ app }) => {
    await app.generate(`[demo:${tag}] A fox`);
    await expect(app.text(words)).toBeVisible();
    await expect(app.text('4 credits refunded')).toBeVisible();
    await app.press('Back');
    await app.box.fill('Something else');
    await app.press(`Not made: [demo:${tag}] A fox`);
    await app.press('Edit prompt');
    await expect(app.box).toHaveValue(`[demo:${tag}] A fox`);
    await app.expectBalance(30);
  });
}

test('a prompt that is too short or too long is named, and kept', async ({ app }) => {
  await app.generate(' ab ');
  await expect(app.text('Write at least 3 characters.')).toBeVisible();
  await app.box.fill('x'.repeat(1001));
  await expect(app.text('Too long: 1001 / 1000 characters')).toBeVisible();
  await expect(app.button('Generate · 4 credits')).toBeDisabled();
});

test('the gallery loads page by page, and typing keeps its focus meanwhile', async ({ app, page }) => {
  await page.route(/\/api\/images(\?|$)/, (route) => {
    const first = Number(new URL(route.request().url()).searchParams.get('cursor') ?? 0);
    const items = Array.from({ length: 20 }, (_, index) => ({
      id: first + index,
      prompt: `Picture ${first + index}`,
      state: 'failed',
    }));
    return route.fulfill({ json: { items, nextCursor: first < 80 ? String(first + 20) : null } });
  });
  await page.reload();
  await app.box.pressSequentially('Typed while it loads');
  await expect(app.box).toHaveValue('Typed while it loads');
  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.button('Not made: Picture 99')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(app.button('Not made: Picture 0')).toBeHidden();
});
