import { sql } from 'kysely';

const selectRequests = (db) =>
  db
    .selectFrom('requests')
    .innerJoin('guests', 'guests.id', 'requests.guestId')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    // A restock stays with its villa; a special request follows a guest who moves.
    .innerJoin('villas', (join) =>
      join.on('villas.id', '=', sql`coalesce(requests."villaId", reservations."villaId")`),
    )
    .selectAll('requests')
    .select(['guests.reservationId', 'guests.name as guestName', 'villas.number as villaNumber']);

export const findRequest = (db, id) =>
  selectRequests(db).where('requests.id', '=', id).executeTakeFirst();

export const findOpenRestock = (db, villaId) =>
  selectRequests(db)
    .where('requests.villaId', '=', villaId)
    .where(sql`requests.status <> 'done'`)
    .executeTakeFirst();

export const unfinishedRequests = (db, department) =>
  selectRequests(db)
    .where('requests.department', '=', department)
    .where('requests.status', 'in', ['open', 'in_progress'])
    .orderBy('requests.createdAt')
    .execute();

export const requestsOfStay = (db, reservationId) =>
  selectRequests(db)
    .where('guests.reservationId', '=', reservationId)
    .orderBy('requests.createdAt', 'desc')
    .execute();
