import { sql } from 'kysely';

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

// Written as a literal, because a bound value would not match the partial index.
const selectBeingServed = (db) =>
  db
    .selectFrom('tickets')
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .where('isOpen', '=', sql.lit(true));

/** The departments that have an open ticket for this stay. */
export async function departmentsServing(db, reservationId) {
  const rows = await selectBeingServed(db)
    .innerJoin('outlets', 'outlets.id', 'tickets.outletId')
    .select('department')
    .distinct()
    .where('reservationId', '=', reservationId)
    .execute();
  return rows.map(({ department }) => department);
}

/** Stays that are checked in, due and able to order already, or still waiting for an order. */
export const listStaysOnIsland = (db, today) =>
  db
    .selectFrom('reservations')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select(['reservations.id', 'villas.number as villaNumber', 'checkIn', 'checkOut', 'status'])
    .where((eb) =>
      eb.or([
        eb('status', '=', 'in_house'),
        eb('reservations.id', 'in', selectBeingServed(db).select('orders.reservationId')),
        eb.and([
          eb('status', '=', 'booked'),
          eb('checkIn', '<=', today),
          eb('checkOut', '>=', today),
        ]),
      ]),
    )
    .execute();
