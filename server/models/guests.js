import { prepared } from './database/prepared.js';
import { selectAmong } from './selectAmong.js';

const inPartyOrder = (db) =>
  db.selectFrom('guests').selectAll().where('removed', '=', false).orderBy('position');

/** Everyone on a stay, the lead first. */
export const findParty = prepared((db, { reservationId }) =>
  inPartyOrder(db).where('reservationId', '=', reservationId),
);

export const findParties = (db, reservationIds) =>
  selectAmong(inPartyOrder(db), 'reservationId', reservationIds);

/** The guests for whom the desk recorded this address, each with the stay's dates and status. */
export const findGuestsByEmail = (db, email) =>
  db
    .selectFrom('guests')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    .selectAll('guests')
    .select(['checkIn', 'checkOut', 'status'])
    .where('signInEmail', '=', email)
    .where('removed', '=', false)
    .orderBy('position')
    .execute();

export const findTakenGuestIds = async (db, ids) =>
  (await selectAmong(db.selectFrom('guests').select('id'), 'id', ids)).map(({ id }) => id);
