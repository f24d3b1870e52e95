// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { ar } from './ar';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGUES = { en, es, ar };
export type AppLanguage = keyof typeof CATALOGUES;
export type LanguageChoice = AppLanguage | 'device';

export const APP_LANGUAGES: Record<AppLanguage, string> = { en: 'English', es: 'Español', ar: 'العربية' };

/** `preferred` is the device's list of language codes, best first. */
export function languageFor(choice: LanguageChoice, preferred: (string | null)[]): AppLanguage {
  return [choice, ...preferred].find((code): code is AppLanguage => code !== null && code in CATALOGUES) ?? 'en';
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: Object.fromEntries(Object.entries(CATALOGUES).map(([code, translation]) => [code, { translation }])),
  initAsync: false,
  // React shows values as text.
  interpolation: { escapeValue: false },
});
