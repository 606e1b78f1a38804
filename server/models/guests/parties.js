// People as the kitchen may see them: their needs, and no contact details.

import { executeAmong } from '../batches.js';
import { prepared } from '../database/prepared.js';
import { inPartyOrder } from './guests.js';

const selectPeople = (db) =>
  inPartyOrder(db).select([
    'id',
    'reservationId',
    'name',
    'isChild',
    'dietary',
    'otherAllergies',
    'dietaryNote',
    'dietaryUpdatedAt',
    'unconfirmed',
  ]);

export const findPerson = (db, { id }) => selectPeople(db).where('id', '=', id).executeTakeFirst();

/** Everyone on a stay, with their needs, the lead first. */
export const findParty = prepared((db, { reservationId }) =>
  selectPeople(db).where('reservationId', '=', reservationId),
);

/** A Map from each of these stays to its party. */
export async function findParties(db, reservationIds) {
  const parties = new Map(reservationIds.map((id) => [id, []]));
  const people = await executeAmong(selectPeople(db), 'reservationId', [...parties.keys()]);
  for (const person of people) parties.get(person.reservationId).push(person);
  return parties;
}
