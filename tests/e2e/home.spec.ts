import { uuid } from '../support/client';
import { RESUME } from '../support/resumes';
import { expect, test } from './fixtures';

test('an example only fills the box, and asking opens a paid chat', async ({ app, page }) => {
  await app.signIn();
  await app.press('Explain how vaccines work');
  await page.reload();
  await expect(app.box).toHaveValue('Explain how vaccines work');
  await app.expectBalance(30);
  await app.press('Ask · 1 credit');
  await expect(app.button('Message options')).toBeVisible();
  await app.press('Back');
  await expect(app.button(/^Explain how vaccines work, Chat · /)).toBeVisible();
  await expect(app.box).toHaveValue('');
  await app.expectBalance(29);
});

test('a question that is refused waits in the new chat', async ({ app }) => {
  await app.spendDownTo(0);
  await app.signIn();
  await app.box.fill('Kept for later');
  await app.press('Ask · 1 credit');
  await expect(app.text('Not enough credits')).toBeVisible();
  await expect(app.box).toHaveValue('Kept for later');
});

test('recent work of every kind is listed newest first, without what was refunded', async ({ app, page }) => {
  const api = await app.api();
  await api.chat('[demo:echo] A chat');
  await api.call('PUT', `/resumes/${uuid()}`, { ...RESUME, label: 'A resume' });
  await api.call('POST', '/videos', { id: uuid(), prompt: 'A video', style: 'cinematic' });
  for (const input of ['A post', '[demo:fail] Refunded'])
    await api.call('POST', '/writing', { id: uuid(), tool: 'post', input });
  await api.image({ prompt: 'A picture' });
  await app.signIn();
  const rows = page.getByRole('button', { name: /, \w+ · / });
  await expect(rows).toHaveText([/^A post/, /^A video/, /^A resume/, /A chat/]);
  await expect(app.button('A picture')).toBeVisible();
  await app.press(/^A post/);
  await expect(app.button('Copy')).toBeVisible();
});
