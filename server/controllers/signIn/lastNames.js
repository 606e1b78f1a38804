import { isTitle } from '@concierge/rules/guests/person';
import anyAscii from 'any-ascii';

import { KOREAN_SURNAMES } from './koreanSurnames.js';

// Words that lead or trail a surname and say nothing alone about whose it is.
const PARTICLES = new Set(
  `van von der den de del della delle degli dei di da das do dos du des la le les las los lo el al
   bin binti bint ibn ben abu ten ter te op zu zum zur und af av mac mc st san saint jr sr ii iii`.split(
    /\s+/,
  ),
);

// As passports write them.
const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', ə: 'a' };

// Sign-in is judged inside a write, which a name of a hundred words would hold up.
const MOST_WORDS_TYPED = 12;

const HAN = /\p{Script=Han}/u;
const HANGUL = /\p{Script=Hangul}/u;

// Symbols go before folding, or an emoji would fold to its name.
const wordsOf = (name) =>
  name
    .replace(/\p{S}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s\p{Pd}/,]+/u)
    .map((word) => word.replace(/[^\p{L}\p{M}\p{N}]/gu, ''))
    .filter(fold);

function fold(text) {
  return anyAscii(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

const spellingsOf = (text) => [
  fold(text),
  fold(text.replace(/[äöüøåə]/g, (letter) => SPELLED_OUT[letter])),
  ...(KOREAN_SURNAMES.get(text) ?? []),
];

function isSameName(one, other) {
  // Different characters share a sound (王 and 汪 are both Wang), so these are compared as written.
  if ([HAN, HANGUL].some((script) => script.test(one) && script.test(other))) return one === other;
  const spellings = spellingsOf(other);
  return spellingsOf(one).some((spelling) => spellings.includes(spelling));
}

const standsAlone = (word) => !PARTICLES.has(fold(word)) && fold(word).length > 1;

/** The whole name, and each run of its words that is more than particles and initials. */
function waysToGive(words) {
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((__, extra) => words.slice(from, from + extra + 1)),
  );
  return [words, ...runs.filter((run) => run.some(standsAlone))].map((run) => run.join(''));
}

/** Whether what a guest typed is this last name, whatever the case, accents and punctuation. */
export function matchesLastName(typed, lastName) {
  const given = wordsOf(typed).join('');
  return given !== '' && waysToGive(wordsOf(lastName)).some((way) => isSameName(given, way));
}

/** Whether two full names are one, however cased, spaced or accented, and whichever part leads. */
export function isSameFullName(one, other) {
  const whole = wordsOf(other).join('');
  const words = wordsOf(one);
  const startingAt = (index) => [...words.slice(index), ...words.slice(0, index)].join('');
  return one === other || words.some((_, index) => isSameName(startingAt(index), whole));
}

/** Each way to cut a name into a last name and the words before or after it. */
const waysToCut = (words) =>
  words.flatMap((_, at) => [
    { last: words.slice(at), rest: words.slice(0, at) },
    { last: words.slice(0, at), rest: words.slice(at) },
  ]);

/**
 * Whether what was typed at sign-in names this guest, or stay: a last name with any of their other
 * names or a title, or the whole name. A first name alone never does.
 */
export function namesGuest(typed, { name = '', lastName, otherSpelling }) {
  const words = wordsOf(typed);
  if (words.length > MOST_WORDS_TYPED) return false;
  const ownWords = wordsOf(`${name} ${otherSpelling ?? ''}`);
  const mayGoWith = (word) => isTitle(word) || ownWords.some((own) => isSameName(word, own));
  const isLastName = (last) =>
    [lastName, otherSpelling].some((each) => each && matchesLastName(last.join(' '), each));
  if (waysToCut(words).some(({ last, rest }) => rest.every(mayGoWith) && isLastName(last)))
    return true;

  const isWholeName = wordsOf(name).length > 1 || name.includes(lastName);
  return isWholeName && isSameFullName(words.filter((word) => !isTitle(word)).join(' '), name);
}
