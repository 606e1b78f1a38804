import { prepared, preparedOne } from './database/prepared.js';

const selectPeople = (db) =>
  db
    .selectFrom('guests')
    .select([
      'guests.id',
      'reservationId',
      'name',
      'isChild',
      'dietary',
      'dietaryNote',
      'dietaryUpdatedAt',
      'unconfirmed',
    ])
    .where('removed', '=', false)
    .orderBy('position');

export const findPerson = preparedOne((db, { id }) => selectPeople(db).where('id', '=', id));

/** Everyone on a stay, with their needs, the lead first. */
export const findParty = prepared((db, { reservationId }) =>
  selectPeople(db).where('reservationId', '=', reservationId),
);

/** A Map from each of these stays to its party. */
export async function findParties(db, reservationIds) {
  const parties = new Map(reservationIds.map((id) => [id, []]));
  if (parties.size === 0) return parties;
  const people = await selectPeople(db)
    .where('reservationId', 'in', [...parties.keys()])
    .execute();
  for (const person of people) parties.get(person.reservationId).push(person);
  return parties;
}
