import { tidyCode } from '../codes.js';
import { fold, matcherFor, searchTextOf } from '../menu/search.js';

export const PAST_STAYS_LISTED = 500;

// Shorter than this, a search is more likely a villa or a name, and would match codes by chance.
const SHORTEST_CODE_SEARCH = 4;

const villaIn = (typed) => tidyCode(typed).replace(/^VILL?A/, '');

const namesOf = ({ name, lastName, otherSpelling }) => [name, lastName, otherSpelling].join(' ');

/** A test of whether `{name, lastName, villaNumber}` has the name or villa that was typed. */
export function guestMatcherFor(typed) {
  const matchesName = matcherFor(typed);
  const villa = villaIn(typed);
  return ({ name, lastName, villaNumber }) =>
    tidyCode(villaNumber) === villa || matchesName(searchTextOf({ name: `${name} ${lastName}` }));
}

/** The stays with this guest's name, villa, code or hotel reference. */
export function searchStays(stays, typed) {
  const matchesGuest = guestMatcherFor(typed);
  const code = tidyCode(typed);

  return stays.filter(
    ({ guests, lastName, villaNumber, ...stay }) =>
      guests.some((guest) => matchesGuest({ name: namesOf(guest), lastName, villaNumber })) ||
      (code.length >= SHORTEST_CODE_SEARCH &&
        [stay.code, tidyCode(stay.reference ?? '')].some((each) => each.startsWith(code))),
  );
}

// Past stays are too many to read through, so each is filed under terms, found by how they start.

const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/;

const wordsIn = (text) =>
  fold(text)
    .split(/[\s,-]+/)
    .filter(Boolean);

// Chinese and Japanese names have no spaces, so a word may start at any character.
const startsOf = (word) =>
  UNSPACED.test(word) ? [...word].map((_, at, letters) => letters.slice(at).join('')) : word;

// No word starts with a dash, so no name finds a code by chance.
const codeTerm = (code) => `-${tidyCode(code)}`;

export const searchTermsOf = ({ lastName, code, reference }, party = []) => [
  ...new Set([
    ...wordsIn([lastName, ...party.map(namesOf)].join(' ')).flatMap(startsOf),
    ...[code, reference].filter(Boolean).map(codeTerm),
  ]),
];

/** What was typed, as a villa's number, and as lists of terms of which a stay must have one whole. */
export function readSearch(typed) {
  const words = wordsIn(typed).sort((a, b) => b.length - a.length);
  const code = tidyCode(typed).length >= SHORTEST_CODE_SEARCH ? [codeTerm(typed)] : [];
  const termLists = [words, code].filter((terms) => terms.length > 0);
  return { isVilla: (number) => tidyCode(number) === villaIn(typed), termLists };
}
