// A stay's listing is what files last said of it:
// {bookings: [{reference, villaId, checkIn, checkOut, status}],
//  people: [{guestId, booking, name, email, needs, note}]}
// Parties that share a villa have a booking each, and a person's `booking` is an index of those.

import { setImmediate as nextTurn } from 'node:timers/promises';

import { groupBy, keyBy } from '@concierge/rules/groupBy';

import { mapInBatches } from '../../models/batches.js';
import { allGuestNames } from '../../models/imports.js';
import { allRows } from '../../models/rows.js';
import { referenceKey } from './bookings.js';
import { fullNameOf, personKey } from './names.js';

export const termsOf = ({ reference, villaId, checkIn, checkOut, status }) => ({
  reference: reference ?? null,
  villaId,
  checkIn,
  checkOut,
  status,
});

/** A stay that no file has listed is one booking, on its own terms. */
export const bookingsOf = (stay) =>
  stay.listing?.bookings.length > 0 ? stay.listing.bookings : [termsOf(stay)];

/** Each of a stay's bookings, with its people under the names that the desk and the file use. */
function entriesOf(stay, guests) {
  const listed = stay.listing?.people ?? [];
  return bookingsOf(stay).map((said, index) => {
    const people = guests.flatMap((guest) => {
      const { booking = 0, name = guest.name } =
        listed.find(({ guestId }) => guestId === guest.id) ?? {};
      if (booking !== index) return [];
      return name === guest.name ? guest : [guest, { ...guest, name, lastName: name }];
    });
    return { stay, index, said, people };
  });
}

/** As `groupBy`, for items with several keys or none. */
async function indexBy(items, keysOf) {
  const groups = new Map();
  await mapInBatches(items, (item) => {
    for (const key of new Set(keysOf(item).filter(Boolean))) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(item);
    }
  });
  return (key) => groups.get(key) ?? [];
}

/** The stored `stays`, and ways to look up their entries, each `{stay, index, said, people}`. */
export async function loadKnownStays(db, villas) {
  const numbers = new Map(villas.map(({ id, number }) => [id, number]));
  // Other calls get a turn between the long reads.
  const listings = keyBy(await allRows(db, 'listings'), 'reservationId');
  await nextTurn();
  const parties = groupBy(await allGuestNames(db), 'reservationId');
  await nextTurn();
  const stays = await allRows(db, 'reservations');

  const ofEachStay = await mapInBatches(stays, (stay) => {
    const guests = parties.get(stay.id) ?? [];
    Object.assign(stay, {
      villa: numbers.get(stay.villaId),
      listing: listings.get(stay.id),
      guests,
    });
    return entriesOf(stay, guests).map((entry) =>
      Object.assign(entry, { names: entry.people.map((each) => personKey(fullNameOf(each))) }),
    );
  });
  const entries = ofEachStay.flat();
  const byName = await indexBy(entries, ({ names }) => names);
  return {
    stays,
    villaNumber: (id) => numbers.get(id),
    withName: ({ name }) => byName(personKey(name)),
    withReference: await indexBy(entries, ({ stay, index, said }) => [
      referenceKey(said),
      index === 0 && referenceKey(stay),
    ]),
    inVilla: await indexBy(entries, ({ stay, said }) => [stay.villaId, said.villaId]),
    arrivingOn: await indexBy(entries, ({ stay, said }) => [stay.checkIn, said.checkIn]),
  };
}
