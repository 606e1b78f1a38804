import { tidyCode } from '@concierge/rules/codes';
import { matcherFor, searchTextOf } from '@concierge/rules/menuSearch';

/** A stay's status as the desk thinks of it today. */
export function standingOf({ status, checkIn, checkOut }, today) {
  if (status === 'booked' && checkIn <= today && today <= checkOut) return 'arriving';
  if (status === 'in_house' && checkOut === today) return 'leaving';
  if (status === 'in_house' && checkOut < today) return 'overdue';
  return status;
}

export const VIEWS = {
  all: () => true,
  arriving: (stay, today) => standingOf(stay, today) === 'arriving',
  inHouse: (stay) => stay.status === 'in_house',
  leaving: (stay, today) => ['leaving', 'overdue'].includes(standingOf(stay, today)),
  past: () => true,
};

// Shorter than this, a search is more likely a villa or a name, and would match codes by chance.
const SHORTEST_CODE_SEARCH = 4;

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

export const datesOf = (stay, format) =>
  `${format.day(stay.checkIn)} – ${format.day(stay.checkOut)}`;
