import { tidyCode } from '../codes.js';
import { matcherFor, searchTextOf } from '../menu/search.js';

export const PAST_STAYS_LISTED = 500;

// Shorter than this, a search is more likely a villa or a name, and would match codes by chance.
const SHORTEST_CODE_SEARCH = 4;

/** A test of whether `{name, lastName, villaNumber}` has the name or villa that was typed. */
export function guestMatcherFor(typed) {
  const matchesName = matcherFor(typed);
  const villa = tidyCode(typed).replace(/^VILL?A/, '');
  return ({ name, lastName, villaNumber }) =>
    tidyCode(villaNumber) === villa || matchesName(searchTextOf({ name: `${name} ${lastName}` }));
}

/** The stays with this guest's name, villa, code or hotel reference. */
export function searchStays(stays, typed) {
  const matchesGuest = guestMatcherFor(typed);
  const code = tidyCode(typed);

  return stays.filter(
    ({ guests, lastName, villaNumber, ...stay }) =>
      guests.some(({ name }) => matchesGuest({ name, lastName, villaNumber })) ||
      (code.length >= SHORTEST_CODE_SEARCH &&
        [stay.code, tidyCode(stay.reference ?? '')].some((each) => each.startsWith(code))),
  );
}
