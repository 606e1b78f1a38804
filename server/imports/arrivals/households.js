// A household is all that a file says of one stay, which may be new:
// {stay, bookings: [booking], terms: [each booking's, as the listing will have them]}

import { isLive, shareANight } from '@concierge/rules/guests/stay';

import { mapInBatches } from '../../models/batches.js';
import { referenceKey, titleOf } from './bookings.js';
import { bookingsOf, termsOf } from './knownStays.js';
import { askIfSameStay, hasPerson } from './matching.js';
import { fullNameOf, hasSameName, isSurely } from './names.js';

/** The terms of a stay that several bookings share. It lasts as long as any of them does. */
export function together(terms) {
  const kept = terms.filter(({ status }) => status !== 'cancelled');
  const counted = [terms.filter(isLive), kept, terms].find((some) => some.length > 0);
  const inOrder = (some, field) => some.map((each) => each[field]).sort();
  return {
    reference: counted[0].reference,
    villaId: counted[0].villaId,
    checkIn: inOrder(kept.length > 0 ? kept : terms, 'checkIn')[0],
    checkOut: inOrder(counted, 'checkOut').at(-1),
    status: (counted.find(({ status }) => status === 'in_house') ?? counted[0]).status,
  };
}

const householdOf = (stay) => ({ stay, bookings: [], terms: stay ? [...bookingsOf(stay)] : [] });

function join(household, booking, index = household.terms.length) {
  const before = household.terms[index];
  const isNewReference = booking.reference && referenceKey(booking) !== referenceKey(before ?? {});
  household.bookings.push(Object.assign(booking, { index }));
  household.terms[index] = {
    ...termsOf(booking),
    reference: (isNewReference ? booking : before)?.reference ?? null,
    villaId: booking.villaId ?? before?.villaId,
  };
}

/** One stay can't be in two villas, and only the desk can divide its orders and charges. */
function leaveOutThoseParting(household, findings) {
  if (new Set(household.terms.filter(isLive).map(({ villaId }) => villaId)).size < 2) return;
  const said = bookingsOf(household.stay);
  const isParting = ({ index }) => household.terms[index].villaId !== said[index].villaId;
  const parting = household.bookings.filter(isParting);
  household.bookings = household.bookings.filter((booking) => !parting.includes(booking));
  for (const booking of parting) {
    household.terms[booking.index] = said[booking.index];
    findings.leaveOut('no_longer_shares', booking.row, titleOf(booking));
  }
}

const placeKey = ({ villaId, checkIn, checkOut }) => `${villaId} ${checkIn} ${checkOut}`;

const leadOf = ({ stay, bookings }) => (stay?.guests[0] ?? bookings[0].people[0]).name;

/** Whether a booking joins the household that has its villa and dates. */
function shares(booking, host, findings) {
  const isOnStay = hasPerson(booking, { people: host.stay?.guests ?? [] });
  if (isOnStay && !booking.otherStays?.includes(host.stay)) return true;
  const { row, people, villa, checkIn, checkOut } = booking;
  const details = { row, name: people[0].name, known: leadOf(host), villa, checkIn, checkOut };
  const answer = findings.ask('same_party', details);
  if (answer === false) findings.leaveOut('villa_not_free', row, titleOf(booking));
  return answer;
}

/** Every household that the file has a booking of, by stay or, for a new one, by its booking. */
export async function gatherHouseholds(bookings, known, findings) {
  const households = new Map();
  function householdFor(key, stay) {
    if (!households.has(key)) households.set(key, householdOf(stay));
    return households.get(key);
  }
  const matched = bookings.filter(({ entry }) => entry);
  await mapInBatches(matched, (booking) => {
    const { stay, index } = booking.entry;
    join(householdFor(stay, stay), booking, index);
  });
  await mapInBatches([...households.values()], (each) => leaveOutThoseParting(each, findings));

  const hosts = new Map();
  function addHost(terms, key) {
    if (isLive(terms) && terms.checkIn < terms.checkOut) hosts.set(placeKey(terms), key);
  }
  const live = known.stays.filter((stay) => isLive(stay) && !stay.isErased);
  await mapInBatches(live, (stay) =>
    addHost(households.has(stay) ? together(households.get(stay).terms) : stay, stay),
  );

  // Hotel systems rebook by cancelling, which would sign the party out and leave their needs behind.
  const cancelledFor = (booking) =>
    booking.people
      .flatMap(known.withName)
      .map(({ stay }) => stay)
      .filter((stay) => isLive(stay) && households.has(stay))
      .find((stay) => together(households.get(stay).terms).status === 'cancelled');

  /** The key of a new booking's household. There is none if it is left out, or awaits an answer. */
  function place(booking) {
    const cancelled = isLive(booking) && cancelledFor(booking);
    const isRebooked = Boolean(cancelled) && askIfSameStay(booking, cancelled, findings);
    if (isRebooked !== false) return isRebooked && cancelled;

    const host = isLive(booking) && hosts.get(placeKey(booking));
    if (!host) return booking;
    return shares(booking, households.get(host) ?? householdOf(host), findings) && host;
  }

  const unmatched = bookings.filter(({ entry, isInDoubt }) => !entry && !isInDoubt);
  await mapInBatches(unmatched, (booking) => {
    const key = booking.villaId && place(booking);
    if (!key) return;
    join(householdFor(key, key === booking ? undefined : key), booking);
    addHost(booking, key);
  });

  const homeless = unmatched.filter(({ villaId }) => !villaId);
  // Hotel systems free the villa of a cancelled stay.
  const waiting = homeless.filter(({ status }) => status !== 'cancelled');
  findings.noteCount('cancelled_skipped', homeless.length - waiting.length);
  for (const booking of waiting) findings.leaveOut('no_villa', booking.row, titleOf(booking));
  return households;
}

const isNamedIn = (household, guest) =>
  household?.bookings.some(({ people }) => people.some((person) => isSurely(person, guest)));

/** The guests of other stays on the same nights who have this name, and are not listed there. */
function namesakesOf(person, booking, known, households) {
  const stays = new Set(known.withName(person).map(({ stay }) => stay));
  // Whoever is alone on a stay was already asked about, with the stay.
  const isRuledOut = (stay) => stay.guests.length === 1 && booking.otherStays?.includes(stay);
  return [...stays]
    .filter((stay) => isLive(stay) && shareANight(stay, booking) && !isRuledOut(stay))
    .flatMap((stay) => stay.guests.map((guest) => ({ stay, guest })))
    .filter(
      ({ stay, guest }) => hasSameName(person, guest) && !isNamedIn(households.get(stay), guest),
    );
}

/** Asks about each newcomer who is on another stay. One who moves gets `movesFrom`, their old record. */
export async function findMoves(households, known, findings) {
  function askAbout(person, booking, own) {
    const namesakes = namesakesOf(person, booking, known, households);
    if (namesakes.length === 0 || own?.guests.some((guest) => isSurely(person, guest))) return;
    if (own?.listing?.people.some(({ name }) => name === person.name)) return;

    const { stay, guest } = namesakes[0];
    const { row, name } = person;
    const details = { row, name, about: guest.id, known: fullNameOf(guest), villa: stay.villa };
    if (!findings.ask('moved_guest', details)) return;
    person.movesFrom = guest;
    if (!households.has(stay)) households.set(stay, householdOf(stay));
    (households.get(stay).leaving ??= []).push({ row, id: guest.id });
  }

  await mapInBatches([...households.values()], ({ stay, bookings }) => {
    for (const booking of bookings.filter(isLive))
      for (const person of booking.people) askAbout(person, booking, stay);
  });
}
