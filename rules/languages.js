/**
 * Every language that a guest may have, each named in itself. The app offers one unless it
 * `isDraft`, and staff only those `forStaff`. docs/languages.md says how to add one.
 */
export const LANGUAGES = [
  { code: 'en', name: 'English', inEnglish: 'English', forStaff: true },
  { code: 'id', name: 'Indonesia', inEnglish: 'Indonesian', forStaff: true },
  { code: 'zh', name: '简体中文', inEnglish: 'Chinese', isDraft: true },
  { code: 'ja', name: '日本語', inEnglish: 'Japanese', isDraft: true },
  { code: 'ko', name: '한국어', inEnglish: 'Korean', isDraft: true },
  { code: 'ru', name: 'Русский', inEnglish: 'Russian', isDraft: true },
  { code: 'de', name: 'Deutsch', inEnglish: 'German', isDraft: true },
  { code: 'fr', name: 'Français', inEnglish: 'French', isDraft: true },
];

export const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);

export const languagesFor = (role) =>
  LANGUAGES.filter(({ isDraft, forStaff }) => (role === 'staff' ? forStaff : !isDraft));

/** The first of `wishes`, such as `ja-JP`, that is offered to this role; or else English. */
export function chooseLanguage(wishes, role) {
  const offered = languagesFor(role).map(({ code }) => code);
  const codes = wishes
    .filter(Boolean)
    .map((tag) => tag.toLowerCase().split(/[-_]/)[0])
    // Older Android phones report Indonesian by its former code.
    .map((code) => (code === 'in' ? 'id' : code));
  return codes.find((code) => offered.includes(code)) ?? 'en';
}
