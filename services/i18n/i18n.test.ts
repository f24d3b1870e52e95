import { ACTION_KINDS, FAILURE_REASONS } from '../contract/choices';
import { ERROR_STATUS } from '../contract/errors';
import { REPLY_LANGUAGES } from '../contract/languages';
import { APP_LANGUAGES, i18n, languageFor } from '.';
import { fullMoment } from './dates';
import { directionOf } from './direction';
import * as STRINGS from './strings';

const CATALOGUES = Object.fromEntries(
  Object.keys(APP_LANGUAGES).map((language) => [language, i18n.getResourceBundle(language, 'translation')]),
);

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const slotsOf = (text) => (text.match(/{{\w+}}/g) ?? []).filter((slot) => slot !== '{{count}}').sort();

test.each(Object.keys(CATALOGUES))('%s has every key, slot and plural form, and no other', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const wanted = flatten(CATALOGUES.en).flatMap(([key, text]) =>
    (/_(one|other)$/.test(key) ? forms.map((form) => key.replace(/[a-z]+$/, form)) : [key]).map((name) => [
      name,
      slotsOf(text),
    ]),
  );
  const present = flatten(CATALOGUES[language]).filter(([, text]) => text !== '');
  expect(Object.fromEntries(present.map(([key, text]) => [key, slotsOf(text)]))).toEqual(Object.fromEntries(wanted));
});

test('every error code has words', () => {
  expect(Object.keys(CATALOGUES.en.failure).sort()).toEqual([...Object.keys(ERROR_STATUS), 'network'].sort());
});

test('every paid kind and failure reason has words', () => {
  const keys = [
    ...ACTION_KINDS.flatMap((kind) => [`ledger.spend.${kind}`, `ledger.refund.${kind}`]),
    ...FAILURE_REASONS.map((reason) => `reason.${reason}`),
  ];
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test('no two features word the same key', () => {
  const keys = Object.values(STRINGS).flatMap(({ en }) => flatten(en).map(([key]) => key));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('plurals and dates follow the language', () => {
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
  expect([languageFor('device', ['fr', 'ar', 'en']), languageFor('es', ['ar']), languageFor('device', [null])]).toEqual(
    ['ar', 'es', 'en'],
  );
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
