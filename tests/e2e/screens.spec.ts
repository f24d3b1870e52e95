import { useEveryTool } from '../support/every-tool';
import { expect, test } from './fixtures';
import { checkScreen, textFaults } from './screen-checks';
import { enlargeText, signInWith, stopsOf, visit, wordsIn } from './tour';

// German has the longest words.
test.use({ locale: 'de', viewport: { width: 320, height: 640 } });

test('every route passes axe, and no word of the app is cut or split, on a small phone with large text', async ({
  app,
  page,
}) => {
  test.setTimeout(400_000);
  const words = wordsIn('de');
  const made = await useEveryTool(await app.api(), 'My');
  await enlargeText(page);
  await signInWith(app, words);
  for (const stop of stopsOf(made, words))
    await visit(app, words, stop, async (name) => {
      await checkScreen(page, name);
      expect.soft(await textFaults(page, words), name).toEqual([]);
    });
});
