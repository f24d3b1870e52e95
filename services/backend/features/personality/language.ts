import { REPLY_LANGUAGES, type ReplyLanguage } from '../../../contract/languages';

const ENGLISH = { code: 'en', english: 'English', own: 'English' };

/** The first of these that names a reply language, such as `es` or `es-MX`. Auto names none. */
export function languageFor(...wishes: (string | null | undefined)[]): ReplyLanguage {
  const codes = wishes.flatMap((wish) => (wish ? [wish, wish.split('-')[0]] : []));
  return codes.map((code) => REPLY_LANGUAGES.find((language) => language.code === code)).find(Boolean) ?? ENGLISH;
}
