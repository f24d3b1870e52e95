type Loading = [catalogue: Promise<{ default: object }>, dates: Promise<{ default: ILocale }>];

/** A line for each language besides English. Its files load only when it is chosen. */
export const TRANSLATIONS = {
  es: (): Loading => [import('./catalogues/es.json'), import('dayjs/locale/es')],
  ar: (): Loading => [import('./catalogues/ar.json'), import('dayjs/locale/ar')],
  de: (): Loading => [import('./catalogues/de.json'), import('dayjs/locale/de')],
  'zh-Hans': (): Loading => [import('./catalogues/zh-Hans.json'), import('dayjs/locale/zh-cn')],
  'zh-Hant': (): Loading => [import('./catalogues/zh-Hant.json'), import('dayjs/locale/zh-tw')],
  fr: (): Loading => [import('./catalogues/fr.json'), import('dayjs/locale/fr')],
  ko: (): Loading => [import('./catalogues/ko.json'), import('dayjs/locale/ko')],
  th: (): Loading => [import('./catalogues/th.json'), import('dayjs/locale/th')],
  hi: (): Loading => [import('./catalogues/hi.json'), import('dayjs/locale/hi')],
  ja: (): Loading => [import('./catalogues/ja.json'), import('dayjs/locale/ja')],
  it: (): Loading => [import('./catalogues/it.json'), import('dayjs/locale/it')],
  'pt-BR': (): Loading => [import('./catalogues/pt-BR.json'), import('dayjs/locale/pt-br')],
  he: (): Loading => [import('./catalogues/he.json'), import('dayjs/locale/he')],
  nl: (): Loading => [import('./catalogues/nl.json'), import('dayjs/locale/nl')],
  ru: (): Loading => [import('./catalogues/ru.json'), import('dayjs/locale/ru')],
  uk: (): Loading => [import('./catalogues/uk.json'), import('dayjs/locale/uk')],
  pl: (): Loading => [import('./catalogues/pl.json'), import('dayjs/locale/pl')],
  tr: (): Loading => [import('./catalogues/tr.json'), import('dayjs/locale/tr')],
  bn: (): Loading => [import('./catalogues/bn.json'), import('dayjs/locale/bn')],
  fa: (): Loading => [import('./catalogues/fa.json'), import('dayjs/locale/fa')],
  id: (): Loading => [import('./catalogues/id.json'), import('dayjs/locale/id')],
  vi: (): Loading => [import('./catalogues/vi.json'), import('dayjs/locale/vi')],
  ur: (): Loading => [import('./catalogues/ur.json'), import('dayjs/locale/ur')],
};

export type AppLanguage = 'en' | keyof typeof TRANSLATIONS;
export type LanguageChoice = AppLanguage | 'device';

export const APP_LANGUAGES = ['en', ...Object.keys(TRANSLATIONS)] as AppLanguage[];

/** Android still reports Hebrew and Indonesian by their old codes. */
const OLD_CODES: Partial<Record<string, string>> = { iw: 'he', in: 'id' };
const TRADITIONAL_CHINESE = /^zh-(hant|tw|hk|mo)\b/;

function matchOf(deviceTag: string): AppLanguage | undefined {
  const tag = deviceTag.toLowerCase().replaceAll('_', '-');
  const [code = ''] = tag.split('-');
  const wanted = code === 'zh' ? (TRADITIONAL_CHINESE.test(tag) ? 'zh-Hant' : 'zh-Hans') : (OLD_CODES[code] ?? code);
  // Portuguese of any country gets that of Brazil, rather than English.
  return APP_LANGUAGES.find((language) => language === wanted || language.startsWith(`${wanted}-`));
}

/** `preferred` is the device's list of language tags, best first. */
export function languageFor(choice: LanguageChoice, preferred: string[]): AppLanguage {
  return APP_LANGUAGES.find((language) => language === choice) ?? preferred.map(matchOf).find(Boolean) ?? 'en';
}
