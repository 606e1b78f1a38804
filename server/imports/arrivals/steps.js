// A step is one stay's change, as the report lists it and as `saveStays` takes it.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { sortNeeds } from '@concierge/rules/dietary/needs';
import { keepBoth } from '@concierge/rules/dietary/notes';
import { without } from '@concierge/rules/dietary/sync';
import { groupBy } from '@concierge/rules/groupBy';
import { isLive, STAY_STATUSES } from '@concierge/rules/guests/stay';

import { batchesOf } from '../../models/batches.js';
import { findGuestsEverOn, findStaffChanges } from '../../models/imports.js';
import { asEdit, differences } from '../records.js';
import { referenceKey, titleOf } from './bookings.js';
import { together } from './households.js';
import { personKey } from './names.js';
import { matchPeople, planParty } from './party.js';

const STAY_FIELDS_IN_DOUBT = ['villaId', 'checkIn', 'checkOut', 'lastName', 'guests'];
const CHANGES_IN_DOUBT = ['villa', 'checkIn', 'checkOut', 'name', 'email'];
const NO_PARTY = { changes: [], stillRemoved: [] };

const isBehind = (status, stay) =>
  status !== stay.status &&
  (!isLive(stay) || STAY_STATUSES.indexOf(status) < STAY_STATUSES.indexOf(stay.status));

/** Only what a file says for the first time is applied, so the desk's changes outlast it. */
function newsIn({ stay, terms }) {
  const said = stay?.listing?.bookings.length > 0 ? together(stay.listing.bookings) : stay;
  return asEdit(differences(said, together(terms)));
}

/** References are unique, so the second villa of R-1001 has "R-1001 (2)". */
function referenceGiver(stays) {
  const taken = new Set(stays.map(({ reference }) => reference));
  return (reference) => {
    let unused = reference;
    for (let villa = 2; taken.has(unused); villa++) unused = `${reference} (${villa})`;
    taken.add(unused);
    return unused;
  };
}

/** Each name once, and none of a booking that has left a shared stay. */
function peopleOf({ bookings, terms }) {
  const counted = isLive(together(terms)) ? bookings.filter(isLive) : bookings;
  const all = counted.flatMap(({ people, index }) =>
    people.map((person) => Object.assign(person, { booking: index })),
  );
  return [...groupBy(all, ({ name }) => personKey(name)).values()].map((same) =>
    Object.assign(same[0], {
      needs: sortNeeds(same.flatMap(({ needs }) => needs)),
      note: same.map(({ note }) => note).reduce(keepBoth),
    }),
  );
}

function changesToStay(household, { keepsStored, villaNumber }) {
  const { stay } = household;
  const { villaId, checkIn, checkOut, status } = newsIn(household);
  const changes = differences(stay, {
    ...(!keepsStored && { villa: villaNumber(villaId), checkIn, checkOut }),
    status: stay && status && isBehind(status, stay) ? undefined : status,
  });
  return { changes, edit: { villaId: keepsStored ? undefined : villaId, ...asEdit(changes) } };
}

function planChanges(household, { guests, isInDoubt, findings, ...options }) {
  const { stay, bookings, leaving = [] } = household;
  const keepsParty = stay && (!isLive(stay) || stay.isErased);
  const people = keepsParty ? [] : peopleOf(household);
  const matches = matchPeople(people, guests, findings);
  const party = { people, guests, matches, leaving: leaving.map(({ id }) => id), ...options };
  const plan = (keepsStored) => ({
    own: changesToStay(household, { ...options, keepsStored }),
    party: keepsParty ? NO_PARTY : planParty({ ...party, keepsStored }),
  });

  const planned = plan(false);
  if (!isInDoubt) return planned;
  const changes = [...planned.own.changes, ...planned.party.changes].filter(({ field }) =>
    CHANGES_IN_DOUBT.includes(field),
  );
  if (changes.length === 0) return planned;
  const [
    {
      row,
      people: [{ name }],
    },
  ] = bookings;
  return findings.ask('file_is_newer', { row, name, about: stay.id, changes })
    ? planned
    : plan(true);
}

/** Those whose booking has just ended, in a stay that goes on without them. */
function sharersGone({ bookings, terms }) {
  const ended = bookings.filter((each) => !isLive(each) && each.entry && isLive(each.entry.said));
  if (ended.length === 0 || !isLive(together(terms))) return [];
  const namesIn = (some) => some.flatMap(({ people }) => people.map(({ name }) => name));
  return without(namesIn(ended), namesIn(bookings.filter(isLive)));
}

const isMoving = ({ movesFrom }) => Boolean(movesFrom);

function stepFor(household, { giveReference, ...options }) {
  const { stay, bookings, terms, leaving } = household;
  const { row } = bookings[0] ?? leaving[0];
  const title = titleOf(bookings[0] ?? { people: stay.guests, reference: stay.reference });
  const { status } = together(terms);
  const keepsStatus = stay && bookings.length > 0 && isBehind(status, stay);
  if (keepsStatus && !isLive(stay)) return { row, title, changes: [], keepsStatus };

  const { own, party } = planChanges(household, options);
  const { reference: listedAs } = newsIn(household);
  const isReferenceNew =
    listedAs && referenceKey({ reference: listedAs }) !== referenceKey(stay ?? {});
  const reference = isReferenceNew ? giveReference(listedAs) : undefined;
  const id = stay?.id ?? randomUUID();
  const listing = {
    reservationId: id,
    bookings: terms,
    people: party.listed ?? stay.listing?.people ?? [],
  };
  const isInHouse = (own.edit.status ?? stay?.status) === 'in_house';
  const changes = [
    ...(stay ? differences(stay, { reference }) : []),
    ...own.changes,
    ...party.changes,
  ];
  return {
    row,
    title,
    isNew: !stay,
    changes,
    edit: changes.length > 0 && {
      isNew: !stay,
      stay: { id, ...own.edit, reference, lastName: party.lastName, guests: party.guests },
    },
    listing: bookings.length > 0 && !isSameJson(listing, stay?.listing) ? listing : undefined,
    movesGuest: Boolean(leaving) || bookings.some(({ people }) => people.some(isMoving)),
    inHouseUntil: isInHouse ? (own.edit.checkOut ?? stay.checkOut) : undefined,
    keepsStatus: keepsStatus && Boolean(options.findings.columnOf('status')),
    unnamedLead: party.unnamedLead,
    stillRemoved: party.stillRemoved,
    sharersGone: sharersGone(household),
  };
}

const isSameJson = (value, stored) => isDeepStrictEqual(JSON.parse(JSON.stringify(value)), stored);

/** The stays where a difference from the file may be the desk's doing, for all that is recorded. */
async function idsInDoubt(db, stays) {
  const live = stays.filter((stay) => isLive(stay) && !stay.isErased);
  const unlisted = live.filter(({ listing }) => !listing).map(({ id }) => id);
  const changed = (await findStaffChanges(db, unlisted)).filter(({ details }) =>
    details.fields?.some((field) => STAY_FIELDS_IN_DOUBT.includes(field)),
  );
  return new Set([
    ...live.filter(({ listing }) => listing?.bookings.length === 0).map(({ id }) => id),
    ...changed.map(({ recordId }) => recordId),
  ]);
}

/** Reads the stored guests a batch at a time, since all of them at once would fill the memory. */
export async function stepsFor(db, households, known, findings) {
  const giveReference = referenceGiver(known.stays);
  const steps = [];
  for await (const batch of batchesOf(households)) {
    const stays = batch.flatMap(({ stay }) => stay ?? []);
    const movedFrom = batch
      .flatMap(({ bookings }) => bookings.flatMap(({ people }) => people))
      .flatMap(({ movesFrom }) => movesFrom?.reservationId ?? []);
    const stayIds = [...new Set([...stays.map(({ id }) => id), ...movedFrom])];
    const parties = groupBy(await findGuestsEverOn(db, stayIds), 'reservationId');
    const inDoubt = await idsInDoubt(db, stays);
    const recordOf = ({ id, reservationId }) =>
      parties.get(reservationId).find((guest) => guest.id === id);

    for (const household of batch) {
      const { id, listing } = household.stay ?? {};
      const guests = parties.get(id) ?? [];
      for (const guest of guests)
        guest.said = listing?.people.find(({ guestId }) => guestId === guest.id);
      const isInDoubt = inDoubt.has(id) && household.bookings.length > 0;
      const { villaNumber } = known;
      steps.push(
        stepFor(household, { guests, isInDoubt, recordOf, giveReference, villaNumber, findings }),
      );
    }
  }
  return steps.sort((a, b) => a.row - b.row);
}
