// Which stored entry each of a file's bookings is. The tests take `(booking, entry)`.

import { hasDeparted } from '@concierge/rules/guests/person';
import { isLive, shareANight } from '@concierge/rules/guests/stay';
import { resortDate, shiftDate } from '@concierge/rules/resortTime';

import { batchesOf } from '../../models/batches.js';
import { referenceKey } from './bookings.js';
import { isAlmost, isSurely, sharesAName } from './names.js';

const FURTHEST_MOVE_DAYS = 31;

/** The desk may have changed the stay since the hotel's system last knew of it. */
const onEitherTerms =
  (test) =>
  (booking, { stay, said }) =>
    test(booking, stay) || test(booking, said);

const isInVilla = onEitherTerms((booking, terms) => booking.villaId === terms.villaId);
const overlaps = onEitherTerms(shareANight);
const hasDates = onEitherTerms(
  (booking, terms) => booking.checkIn === terms.checkIn && booking.checkOut === terms.checkOut,
);

const anyoneWho = (test) => (booking, entry) =>
  booking.people.some((person) => entry.people.some((known) => test(person, known)));

export const hasPerson = anyoneWho(isSurely);
const hasLookalike = anyoneWho(isAlmost);
const hasRelative = anyoneWho(sharesAName);

// Many people are called just Wayan, and two Paul Webers have two addresses.
const hasUnmistakablePerson = anyoneWho(
  (person, known) =>
    person.name.includes(' ') &&
    (!person.email || !known.email || person.email === known.email) &&
    isSurely(person, known),
);

const lacksReference = (booking, { stay, said }) =>
  !booking.reference || (!said.reference && !stay.reference && (isLive(stay) || stay.isErased));

/** The later part of a booking that changes villa is no correction of the part in house. */
const mayBeMoved = (booking, entry) => entry.stay.status !== 'in_house' || overlaps(booking, entry);

/** Each is `[candidatesOf(booking), test, mustBeAlone]`, the surest first. */
function sureMatches(known, { now, resort }) {
  const byReference = (booking) => known.withReference(referenceKey(booking));
  const withoutReference = (find) => (booking) =>
    find(booking).filter((entry) => lacksReference(booking, entry));
  const byArrival = withoutReference((booking) =>
    known.arrivingOn(booking.checkIn).filter((entry) => isInVilla(booking, entry)),
  );
  const byName = withoutReference(({ people }) => people.flatMap(known.withName));
  const byVilla = withoutReference(({ villaId }) => known.inVilla(villaId));

  const isCorrected = (booking, entry) =>
    (entry.stay.status !== 'cancelled' || booking.status === 'cancelled') &&
    hasUnmistakablePerson(booking, entry);
  // An erased stay has no name to go by. Cancelled nights that are still ahead may have been resold.
  const wasErased = (booking, { stay }) =>
    stay.isErased && (stay.status !== 'cancelled' || hasDeparted(booking, now(), resort.utcOffset));

  return [
    [byReference, (...pair) => isInVilla(...pair) && hasPerson(...pair)],
    [byReference, (...pair) => mayBeMoved(...pair) && hasLookalike(...pair), true],
    [byReference, (booking, entry) => isInVilla(booking, entry) || entry.stay.isErased],
    [byArrival, hasPerson],
    [byVilla, (...pair) => overlaps(...pair) && isCorrected(...pair), true],
    [byName, (...pair) => hasDates(...pair) && isCorrected(...pair), true],
    [
      byArrival,
      (booking, entry) => [booking, entry.stay].every(isLive) && hasRelative(booking, entry),
    ],
    [byArrival, wasErased],
  ];
}

function doubtfulMatches(booking, known, today) {
  const mayBeRedated = (entry) =>
    lacksReference(booking, entry) &&
    entry.stay.status === 'booked' &&
    entry.stay.checkOut > today &&
    entry.stay.checkIn <= shiftDate(booking.checkIn, FURTHEST_MOVE_DAYS) &&
    entry.stay.checkIn >= shiftDate(booking.checkIn, -FURTHEST_MOVE_DAYS);
  const namesakes = booking.people
    .flatMap(known.withName)
    .filter((entry) => overlaps(booking, entry) || mayBeRedated(entry));
  const lookalikes = [...known.inVilla(booking.villaId), ...known.arrivingOn(booking.checkIn)]
    .filter((entry) => !entry.isTaken && lacksReference(booking, entry))
    .filter((entry) => overlaps(booking, entry) && hasLookalike(booking, entry));
  const others = isLive(booking) ? [...namesakes, ...lookalikes] : [];
  return [
    ...known.withReference(referenceKey(booking)),
    ...others.filter(({ stay }) => isLive(stay)),
  ];
}

export function askIfSameStay(booking, stay, findings) {
  const { id, villa, checkIn, checkOut, guests, lastName } = stay;
  return findings.ask('same_stay', {
    row: booking.row,
    name: booking.people[0].name,
    about: [id, booking.reference, booking.villaId, booking.checkIn],
    known: guests[0]?.name ?? lastName,
    villa,
    checkIn,
    checkOut,
  });
}

function take(booking, entry) {
  booking.entry = entry;
  entry.isTaken = true;
}

const freeAmong = (entries) =>
  [...new Set(entries)]
    .filter((entry) => !entry.isTaken)
    .sort((a, b) => isLive(b.stay) - isLive(a.stay));

function askAbout(booking, entries, findings) {
  for (const entry of freeAmong(entries)) {
    const answer = askIfSameStay(booking, entry.stay, findings);
    if (answer) take(booking, entry);
    booking.isInDoubt = answer === undefined;
    if (answer !== false) return;
    (booking.otherStays ??= []).push(entry.stay);
  }
}

/**
 * Gives each booking its `entry`, if it has one. One that awaits an answer `isInDoubt`, and
 * `otherStays` are those that the manager says it is not.
 */
export async function matchBookings(ctx, bookings, known, findings) {
  const liveFirst = bookings.toSorted((a, b) => isLive(b) - isLive(a));
  async function eachUnmatched(match) {
    for await (const batch of batchesOf(liveFirst.filter(({ entry }) => !entry)))
      batch.forEach(match);
  }

  for (const [candidatesOf, test, mustBeAlone] of sureMatches(known, ctx)) {
    await eachUnmatched((booking) => {
      const fitting = freeAmong(candidatesOf(booking).filter((entry) => test(booking, entry)));
      if (mustBeAlone ? fitting.length === 1 : fitting.length > 0) take(booking, fitting[0]);
    });
  }

  const today = resortDate(ctx.now(), ctx.resort.utcOffset);
  await eachUnmatched((booking) => {
    if (booking.villaId) askAbout(booking, doubtfulMatches(booking, known, today), findings);
  });
}
