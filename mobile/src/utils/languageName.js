import { LANGUAGES } from '@concierge/rules/languages';
import { i18n } from '../locales';

/** A language as staff call it, or nothing for a guest who has not opened the app yet. */
export function languageName(t, code) {
  const language = LANGUAGES.find((each) => each.code === code);
  return language && t(`translations.languages.${code}`, language.inEnglish);
}

/** The same for a crowded card, which has no need to name the reader's own language. */
export const otherLanguageName = (t, code) => code !== i18n.language && languageName(t, code);
