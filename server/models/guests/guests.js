import { executeAmong } from '../batches.js';
import { preparedOne } from '../database/prepared.js';

export const inPartyOrder = (db) =>
  db.selectFrom('guests').where('removed', '=', false).orderBy('position');

/** Everyone on a stay, the lead first, with contact details. */
export const findGuests = (db, { reservationId }) =>
  inPartyOrder(db).selectAll().where('reservationId', '=', reservationId).execute();

export const findGuestWithStay = preparedOne((db, { guestId }) =>
  db
    .selectFrom('guests')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    .select(['guests.id', 'name', 'reservationId'])
    .select(['villaId', 'checkIn', 'checkOut', 'status', 'checkedOutAt'])
    .where('guests.id', '=', guestId)
    .where('removed', '=', false),
);

export const findGuestsOfStays = (db, reservationIds) =>
  executeAmong(inPartyOrder(db).selectAll(), 'reservationId', reservationIds);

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
  (await executeAmong(db.selectFrom('guests').select('id'), 'id', ids)).map(({ id }) => id);

/** Joins the guest whose id is in `column` to their stay and its villa, and names them for staff. */
export const withGuest = (query, column) =>
  query
    .innerJoin('guests', 'guests.id', column)
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select(['guests.name as guestName', 'guests.language as guestLanguage'])
    .select('villas.number as villaNumber');
