import { REPLY_LANGUAGES } from '../contract/languages';
import { i18n, loadLanguage } from '.';
import { fullMoment } from './dates';
import { directionOf } from './direction';
import { isFoundBy, NAMED_LANGUAGES } from './language-names';
import { languageFor } from './languages';

test('plurals and dates follow the language', async () => {
  await Promise.all(['ar', 'es'].map(loadLanguage));
  expect([1, 2, 4, 30].map((count) => i18n.t('credits.amount', { count, lng: 'ar' }))).toEqual([
    'نقطة واحدة',
    'نقطتان',
    '4 نقاط',
    '30 نقطة',
  ]);
  expect(['en', 'es'].map((language) => fullMoment('2027-03-04T15:30:00', language))).toEqual([
    'Mar 4, 2027 · 3:30 PM',
    '4 de mar de 2027 · 15:30',
  ]);
});

test("the app follows the device's first known language unless overridden", () => {
  expect([
    languageFor('device', ['tlh', 'ar-EG', 'en']),
    languageFor('es', ['ar']),
    languageFor('device', ['tlh']),
  ]).toEqual(['ar', 'es', 'en']);
});

test.each([
  ['alemán', 'de'],
  [' FARSI', 'fa'],
  ['tagalog', 'fil'],
  ['turkce', 'tr'],
  ['日本', 'ja'],
])('in Spanish, %j finds %s', async (search, code) => {
  await loadLanguage('es');
  const found = NAMED_LANGUAGES.filter((one) =>
    isFoundBy(search, one, i18n.t(`languageName.${one.code}`, { lng: 'es' })),
  );
  expect(found.map((one) => one.code)).toEqual([code]);
});

test('there are more than 80 reply languages', () => {
  expect(new Set(REPLY_LANGUAGES.map(({ own }) => own)).size).toBeGreaterThan(80);
});

test.each([
  ['Python هي لغة برمجة سهلة التعلم', 'rtl'],
  ['שלום `print("a long line of code")`', 'rtl'],
  ['The word سلام means peace', 'ltr'],
  ['123', 'ltr'],
])('%j reads %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});
