import { tidyCode } from '../codes.js';
import { matcherFor, searchTextOf } from '../menu/search.js';

export const PAST_STAYS_LISTED = 500;

// Shorter than this, a search is more likely a villa or a name, and would match codes by chance.
const SHORTEST_CODE_SEARCH = 4;

/** The stays with this guest's name, villa, code or hotel reference. */
export function searchStays(stays, typed) {
  const matchesName = matcherFor(typed);
  const code = tidyCode(typed);
  const villa = code.replace(/^VILL?A/, '');

  return stays.filter(
    (stay) =>
      tidyCode(stay.villaNumber) === villa ||
      stay.guests.some(({ name }) =>
        matchesName(searchTextOf({ name: `${name} ${stay.lastName}` })),
      ) ||
      (code.length >= SHORTEST_CODE_SEARCH &&
        [stay.code, tidyCode(stay.reference ?? '')].some((each) => each.startsWith(code))),
  );
}
