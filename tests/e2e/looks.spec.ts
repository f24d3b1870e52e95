import { answersFor } from '../support/career';
import { uuid } from '../support/client';
import { expect, test } from './fixtures';
import { checkScreen } from './screen-checks';
import { enlargeText, starting, wordsIn } from './tour';

const LOOKS = {
  light: {},
  dark: { use: { colorScheme: 'dark' } },
  tablet: { use: { viewport: { width: 900, height: 1100 } } },
  arabic: { use: { locale: 'ar' }, language: 'ar' },
  'large-spanish': { use: { locale: 'es' }, language: 'es', largeText: true },
};

for (const [look, { use = {}, largeText, language = 'en' }] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(use);

    test('every screen and state passes axe, and has large targets inside the window', async ({
      app,
      page,
      context,
    }) => {
      test.setTimeout(240_000);
      const words = wordsIn(language);
      let count = 10;
      async function check(state, sign) {
        await expect(sign).toBeVisible();
        await checkScreen(page, `${count++}-${state}`);
      }
      async function send(text) {
        await app.box.fill(text);
        await app.press(words.chat.send);
      }
      async function generate(prompt) {
        await app.box.fill(prompt);
        await app.press(starting(words.image.generate));
      }
      const back = () => app.press(words.common.back);

      if (largeText) await enlargeText(page);
      await app.open('/');
      await check('sign-in', app.box);
      await app.box.fill(app.name);
      await app.press(words.signIn.google);
      await check('home-empty', app.text(words.home.promise));

      await app.tab(words.tabs.chats);
      await check('chats-empty', app.text(words.chats.empty));
      await app.press(words.chats.new);
      await check('chat-empty', app.box);
      await send('Summarize photosynthesis');
      await check('consent', page.getByRole('dialog'));
      await app.press(words.consent.allow);
      await check('chat', app.button(words.chat.options));
      await send('Write a function that counts words');
      await check('chat-code', app.text(/to ignore case$/));
      await send('[demo:fail] And in Python?');
      await check('chat-failed', app.text(words.outcome.failed));
      await app.press(words.chat.options);
      await check('menu', page.getByRole('dialog'));
      await app.press(words.common.cancel);
      await back();
      await check('chats', app.text('Summarize photosynthesis'));

      await app.tab(words.tabs.image);
      await check('image-empty', app.text(words.image.empty));
      await generate('[demo:block] Something forbidden');
      await check('result-blocked', app.text(words.outcome.blocked));
      await back();
      await generate('[demo:stall] A slow one');
      await check('result-pending', app.text(words.image.pending));
      await back();
      await generate('Misty hills at dawn');
      await check('result', app.button(words.file.save).and(page.locator(':enabled')));
      await app.press(words.imageChange.open);
      await check('image-change', app.text(words.imageChange.originalStays));
      await app.box.fill('Add snow');
      await app.press(starting(`${words.imageChange.send} ·`));
      await expect(app.button(words.imageChange.seeOriginal)).toBeVisible();
      await check('result-changed', page.getByRole('img', { name: 'Add snow' }).first());
      await back();
      await back();
      await app.button('Misty hills at dawn').scrollIntoViewIfNeeded();
      await check('gallery', app.button('Misty hills at dawn'));
      await app.tab(words.tabs.home);
      await check('home', app.text(words.home.recent));

      await app.press(starting(words.career.title));
      await app.press(words.test.take);
      await check('test', page.getByRole('radio').first());
      await (await app.api()).call('POST', '/personality', { id: uuid(), answers: answersFor('INFJ') });
      await app.open('/career');
      await check('career', app.text(words.career.matches));
      await app.press(starting(words.career.yourResult));
      await check('personality', app.text(/This is demo text/));
      await back();
      await app.press(starting(words.roadmap.make));
      await app.press(starting(words.roadmap.confirm));
      await page.getByRole('checkbox').first().click();
      await check('roadmap', page.getByRole('checkbox', { checked: true }));
      await back();
      await back();

      const held = [];
      await page.route('**/api/ledger', (route) => held.push(route));
      await app.press(starting(words.credits.balance));
      await check('credits-loading', page.getByRole('progressbar').last());
      await page.route('**/api/ledger', (route) => route.abort());
      await Promise.all(held.map((route) => route.abort()));
      await check('credits-failed', app.text(words.state.failed));
      await page.unrouteAll();
      await app.press(words.common.retry);
      await check('credits', app.text(words.ledger.spend.image));
      await back();

      await app.tab(words.tabs.settings);
      await check('settings', app.button(words.settings.signOut));
      await app.press(words.settings.delete);
      await check('deletion', page.getByRole('dialog'));
      await app.press(words.common.cancel);
      await app.press(words.acknowledgements.title);
      await check('acknowledgements', app.text(words.acknowledgements.fonts));
      await back();
      await app.press(starting(words.settings.replyLanguage));
      await check('languages', page.getByRole('radio').first());
      await back();
      await app.tab(words.tabs.image);
      await context.setOffline(true);
      await check('offline', app.text(words.banner.offline));
    });
  });
}
