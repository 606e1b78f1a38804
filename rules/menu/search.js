// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };

/** Without case, accents or apostrophes. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => PLAIN_LETTERS[letter]);

/** What a search looks through. Worked out once for each dish, not for each keystroke. */
export const searchTextOf = ({ name, section, description }) =>
  fold([name, section, description].join(' '));

/** A test of a search text for every word typed, in any order, whatever the case and accents. */
export function matcherFor(typed) {
  const words = fold(typed).split(/[\s-]+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}
