import { LANGUAGES } from '@concierge/rules/languages';

/** A language as staff call it, or nothing for a guest who has not opened the app yet. */
export function languageName(t, code) {
  const language = LANGUAGES.find((each) => each.code === code);
  return language && t(`translations.languages.${code}`, language.inEnglish);
}
