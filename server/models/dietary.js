import { selectOpenTickets } from './orders/tickets.js';

/** A guest's changes, newest first, each with the name of who made it. */
export function listDietaryChanges(db, { guestId, before, limit }) {
  const positionOf = (id) =>
    db.selectFrom('dietaryChanges').select('position').where('id', '=', id);
  return db
    .selectFrom('dietaryChanges as change')
    .leftJoin('staff', 'staff.id', 'change.byId')
    .leftJoin('guests', 'guests.id', 'change.byId')
    .select((eb) => [
      'change.id',
      'outcome',
      'added',
      'change.removed',
      'noteBefore',
      'noteAfter',
      'byType',
      eb.fn.coalesce('staff.name', 'guests.name').as('byName'),
      'staff.department as byDepartment',
      'change.createdAt',
    ])
    .where('change.guestId', '=', guestId)
    .$if(Boolean(before), (query) => query.where('change.position', '<', positionOf(before)))
    .orderBy('change.position', 'desc')
    .limit(limit)
    .execute();
}

/** What each of a guest's changes added and removed, oldest first. */
export const listNeedChanges = (db, guestId) =>
  db
    .selectFrom('dietaryChanges')
    .select(['id', 'added', 'removed'])
    .where('guestId', '=', guestId)
    .orderBy('position')
    .execute();

const selectStaysWithOpenTickets = (db) =>
  selectOpenTickets(db)
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .select('orders.reservationId');

/** Stays that are checked in, due and able to order already, or still waiting for an order. */
export const listStaysOnIsland = (db, today) =>
  db
    .selectFrom('reservations')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select(['reservations.id', 'villas.number as villaNumber', 'checkIn', 'checkOut', 'status'])
    .where((eb) =>
      eb.or([
        eb('status', '=', 'in_house'),
        eb('reservations.id', 'in', selectStaysWithOpenTickets(db)),
        eb.and([
          eb('status', '=', 'booked'),
          eb('checkIn', '<=', today),
          eb('checkOut', '>=', today),
        ]),
      ]),
    )
    .execute();
