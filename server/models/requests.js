import { sql } from 'kysely';

// The partial index has this very condition, which SQLite must see as written.
const UNFINISHED = sql`requests.status <> 'done' and requests."closedAt" is null`;

const selectRequests = (db) =>
  db
    .selectFrom('requests')
    .innerJoin('guests', 'guests.id', 'requests.guestId')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    // A finished restock stays with its villa; a special request follows a guest who moves.
    .innerJoin('villas', (join) =>
      join.on('villas.id', '=', sql`coalesce(requests."villaId", reservations."villaId")`),
    )
    .selectAll('requests')
    .select(
      sql`case when requests."closedAt" is null then requests.status else 'closed' end`.as(
        'status',
      ),
    )
    .select(['reservations.checkOut', 'guests.language as guestLanguage'])
    .select(['guests.reservationId', 'guests.name as guestName', 'villas.number as villaNumber']);

export const findRequest = (db, id) =>
  selectRequests(db).where('requests.id', '=', id).executeTakeFirst();

export const findOpenRestock = (db, villaId) =>
  selectRequests(db).where('requests.villaId', '=', villaId).where(UNFINISHED).executeTakeFirst();

export const unfinishedRequests = (db, ...departments) =>
  selectRequests(db)
    .where('requests.department', 'in', departments)
    .where('requests.status', 'in', ['open', 'in_progress'])
    .where('requests.closedAt', 'is', null)
    .orderBy('requests.createdAt')
    .execute();

export const requestsOfStay = (db, reservationId) =>
  selectRequests(db)
    .where('guests.reservationId', '=', reservationId)
    .orderBy('requests.createdAt', 'desc')
    .execute();
