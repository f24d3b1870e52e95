// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as STRINGS from './strings';

type Merged<Parts> = (Parts extends unknown ? (part: Parts) => void : never) extends (all: infer All) => void
  ? All
  : never;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Merged<(typeof STRINGS)[keyof typeof STRINGS]['en']> };
  }
}

export const APP_LANGUAGES = { en: 'English', es: 'Español', ar: 'العربية' };
export type AppLanguage = keyof typeof APP_LANGUAGES;
export type LanguageChoice = AppLanguage | 'device';

/** `preferred` is the device's list of language codes, best first. */
export function languageFor(choice: LanguageChoice, preferred: (string | null)[]): AppLanguage {
  return [choice, ...preferred].find((code): code is AppLanguage => code !== null && code in APP_LANGUAGES) ?? 'en';
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  // React shows values as text.
  interpolation: { escapeValue: false },
});

const MERGE_DEEPLY = true;
for (const feature of Object.values(STRINGS))
  for (const language of Object.keys(APP_LANGUAGES) as AppLanguage[])
    i18n.addResourceBundle(language, 'translation', feature[language], MERGE_DEEPLY);
