import { wordingsOf } from '../translations.js';

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };

const toHiragana = (katakana) => String.fromCharCode(katakana.charCodeAt(0) - 0x60);

/** Without case, accents or apostrophes, and in one of the two kana. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[ァ-ヶ]/g, toHiragana);

/** What a search looks through, in every language. Worked out once for each dish, not for each keystroke. */
export const searchTextOf = (item) =>
  fold(
    wordingsOf(item, ['name', 'section', 'description'])
      .map(({ text }) => text)
      .join(' '),
  );

/** A test of a search text for every word typed, in any order, whatever the case and accents. */
export function matcherFor(typed) {
  const words = fold(typed).split(/[\s-]+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}
