import { hasDeparted } from '@concierge/rules/guests/person';
import { isLive } from '@concierge/rules/guests/stay';

import { groupBy } from '../../models/groupBy.js';
import { matchesLastName } from '../../controllers/signIn/lastNames.js';
import { personKey } from '../cells/people.js';

// A spreadsheet drops leading zeros when it saves.
const referenceKey = ({ reference }) => reference?.toUpperCase().replace(/^0+(?=.)/, '');
const arrivalKey = ({ villaId, checkIn }) => `${villaId} ${checkIn}`;

/** The same for all of a file's rows about one stay. */
export const stayKey = (record) =>
  referenceKey(record) ?? `${arrivalKey(record)} ${personKey(record.person.name)}`;

const hasNameOf = (stay, { reference, person }) =>
  (!reference || (!stay.reference && isLive(stay))) &&
  (matchesLastName(stay.lastName, person.lastName) ||
    matchesLastName(person.lastName, stay.lastName));

/** Finds a row's stay by its reference or, where either side has none, by its arrival and name. */
export function stayFinder(stays, now, utcOffset) {
  const byReference = new Map(stays.filter(referenceKey).map((stay) => [referenceKey(stay), stay]));
  const byArrival = groupBy(
    stays.map((stay) => ({ key: arrivalKey(stay), stay })),
    'key',
  );
  const claimed = new Set();

  // An erased stay has no name to go by. Cancelled nights that are still ahead may have been resold.
  const wasErasedFrom = (stay, record) =>
    stay.isErased &&
    !(stay.reference && record.reference) &&
    (stay.status !== 'cancelled' || hasDeparted(record, now, utcOffset));

  return (record) => {
    if (byReference.has(referenceKey(record))) return byReference.get(referenceKey(record));
    const arrivals = (byArrival.get(arrivalKey(record)) ?? [])
      .map((each) => each.stay)
      .filter((each) => !claimed.has(each))
      .sort((a, b) => isLive(b) - isLive(a));
    const stay =
      arrivals.find((each) => hasNameOf(each, record)) ??
      arrivals.find((each) => wasErasedFrom(each, record));
    claimed.add(stay);
    return stay;
  };
}
