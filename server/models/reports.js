// Each query reads `span`, `{from, until}`, through an index, so older history costs it nothing.

import { selectParts } from './charges/ledger.js';
import { withGuest } from './guests/guests.js';
import { selectOpenWaits } from './messages/waits.js';

const within =
  (column, { from, until }) =>
  (eb) =>
    eb(column, '>=', from).and(column, '<', until);

export const ledgerPartsIn = (db, span) =>
  selectParts(db)
    .select('charges.createdAt as at')
    .where(within('charges.createdAt', span))
    .execute();

export const reversalsIn = (db, span) =>
  db
    .selectFrom('charges')
    .innerJoin('reservations', 'reservations.id', 'reservationId')
    .innerJoin('villas', 'villas.id', 'villaId')
    .leftJoin('staff', 'staff.id', 'staffId')
    .select(['charges.id', 'kind', 'orderNumber', 'description', 'amountIdr', 'reason'])
    .select(['charges.createdAt', 'villas.number as villaNumber', 'staff.name as staffName'])
    .where(within('charges.createdAt', span))
    .where('amountIdr', '<', 0)
    .orderBy('charges.createdAt')
    .orderBy('sequence')
    .execute();

export const ticketsPlacedIn = (db, span) =>
  db
    .selectFrom('orders')
    .innerJoin('tickets', 'orderId', 'orders.id')
    .innerJoin('outlets', 'outlets.id', 'outletId')
    .select(['orderId', 'outletId', 'outlets.name as outletName', 'orders.placedAt as at'])
    .select(['deliverAt', 'tickets.acceptedAt', 'tickets.deliveredAt'])
    .where(within('orders.placedAt', span))
    .orderBy('outlets.position')
    .execute();

/** One that still goes on has no `endedAt`. */
export async function waitsStartedIn(db, span) {
  const run = (waits) =>
    withGuest(waits, 'guestId')
      .select('startedAt as at')
      .where(within('startedAt', span))
      .execute();
  return [
    ...(await run(db.selectFrom('waits').selectAll('waits'))),
    ...(await run(selectOpenWaits(db))),
  ];
}
