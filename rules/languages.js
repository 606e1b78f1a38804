/**
 * Every language that a guest may have, each named in itself. The app offers one unless it
 * `isDraft`, and staff only those `forStaff`. `thousand` shows how it writes rupiah.
 * docs/develop/adding-a-feature.md says how to add one.
 */
export const LANGUAGES = [
  { code: 'en', name: 'English', inEnglish: 'English', thousand: '1,000 IDR', forStaff: true },
  { code: 'id', name: 'Indonesia', inEnglish: 'Indonesian', thousand: 'Rp1.000', forStaff: true },
  { code: 'zh', name: '简体中文', inEnglish: 'Chinese', thousand: '1,000印尼盾' },
  { code: 'ja', name: '日本語', inEnglish: 'Japanese', thousand: '1,000ルピア' },
  { code: 'ko', name: '한국어', inEnglish: 'Korean', thousand: '1,000루피아' },
  { code: 'ru', name: 'Русский', inEnglish: 'Russian', thousand: '1 000 IDR' },
  { code: 'de', name: 'Deutsch', inEnglish: 'German', thousand: '1.000 IDR' },
  { code: 'fr', name: 'Français', inEnglish: 'French', thousand: '1 000 IDR' },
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
