// Whether two people, each `{name, lastName}`, are one.

import { isSameFullName } from '../../controllers/signIn/lastNames.js';
import { nameKey } from '../cells/text.js';

const MOST_LETTERS_MISTYPED = 2;
// One letter tells Kim from Lim and Wang from Yang.
const SHORTEST_MISSPELT_NAME = 5;

const wordsOf = (name) =>
  name
    .split(/[\s,-]/)
    .map(nameKey)
    .filter(Boolean);

/** The same for one name, whichever way round it is written. */
export const personKey = (name) => wordsOf(name).sort().join(' ');

/** What is left of `items` once each of `others` has taken its like. */
function leftOver(items, others) {
  const left = [...items];
  for (const other of others) if (left.includes(other)) left.splice(left.indexOf(other), 1);
  return left;
}

const lettersApart = (one, other) => leftOver(one, other).length + leftOver(other, one).length;

/** A parent adds just "Mia", who has the party's last name. */
export const isNamedInFull = ({ name, lastName }) =>
  name.endsWith(` ${lastName}`) || wordsOf(lastName).some((word) => wordsOf(name).includes(word));

export const fullNameOf = (person) =>
  isNamedInFull(person) ? person.name : `${person.name} ${person.lastName}`;

export const hasSameName = (person, known) =>
  person.name === known.name ||
  [known.name, fullNameOf(known)].some(
    (name) => personKey(name) === personKey(person.name) || isSameFullName(person.name, name),
  );

/** The words that each name has and the other lacks. */
function differingWords(person, known) {
  const [words, others] = [wordsOf(person.name), wordsOf(fullNameOf(known))];
  return [leftOver(words, others), leftOver(others, words)];
}

/** Sara Smyth for Sara Smith. A letter of a given name is no such slip: Maria is not Mario. */
export function hasLastNameRespelt(person, known) {
  const [[word, ...more], [other, ...others]] = differingWords(person, known);
  if (!word || !other || more.length + others.length > 0) return false;
  const lastName = wordsOf(person.lastName);
  if (!lastName.includes(word) || leftOver(wordsOf(person.name), lastName).length === 0)
    return false;
  const isLong = Math.min(word.length, other.length) >= SHORTEST_MISSPELT_NAME;
  return word[0] === other[0] && lettersApart(word, other) <= (isLong ? MOST_LETTERS_MISTYPED : 0);
}

export const isSurely = (person, known) =>
  hasSameName(person, known) || hasLastNameRespelt(person, known);

/** The names differ only by a slip of the keys, or by added words. */
export function isAlmost(person, known) {
  const [own, others] = differingWords(person, known).map((words) => words.join(''));
  if (!own || !others) return true;
  const apart = lettersApart(own, others);
  return apart <= MOST_LETTERS_MISTYPED && apart < Math.min(own.length, others.length);
}

export const sharesAName = (person, known) =>
  differingWords(person, known)[0].length < wordsOf(person.name).length;

const sharesThreeLetters = (word, other) =>
  [...word].some((_, at) => at + 3 <= word.length && other.includes(word.slice(at, at + 3)));

/** Within one party: Tom may be Thomas, Lizzie Elizabeth, and Eva Holm the former Eva Lind. */
export function mayBe(person, known) {
  if (isAlmost(person, known)) return true;
  const givenNames = ({ name, lastName }) => {
    const words = leftOver(wordsOf(name), wordsOf(lastName));
    return words.length > 0 ? words : wordsOf(name).slice(0, 1);
  };
  return givenNames(person).some((word) =>
    givenNames(known).some((other) => word[0] === other[0] || sharesThreeLetters(word, other)),
  );
}
