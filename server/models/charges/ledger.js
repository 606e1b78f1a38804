/**
 * A charge is one line of a stay's bill. The ledger is only added to: a mistake gets a credit.
 *
 *   {id, reservationId, guestId, kind, description, amountIdr, reason, staffId, createdAt,
 *    orderId, orderNumber, bookingId, postingId}
 *
 * - It belongs to an order, a booking or neither; `guestId` is null when it is the whole stay's.
 * - `kind` is `order`, `booking` or `extra`, or with a negative amount `cancellation`, `void` or
 *   `credit`.
 * - `reason` is null, `{code, params?}`, or `{text}` as it was typed.
 * - `staffId` is its author, or null when the guest acted or nobody did.
 * - Its rows in `chargeParts`, `{outletId, description, amountIdr}`, divide it among outlets and
 *   add up to it. What no outlet sold has one part, with a null `outletId`.
 */
import { preparedInsert } from '../database/prepared.js';

const SHOWN = [
  'orderId',
  'orderNumber',
  'guestId',
  'kind',
  'description',
  'amountIdr',
  'createdAt',
];

export const insertCharge = preparedInsert('charges', [
  ...['id', 'reservationId', 'bookingId', 'reason', 'staffId'],
  ...SHOWN,
]);

export const insertChargePart = preparedInsert('chargeParts', [
  'chargeId',
  'position',
  'outletId',
  'description',
  'amountIdr',
]);

/** Newest first. */
export const chargesOfStay = (db, reservationId) =>
  db
    .selectFrom('charges')
    .leftJoin('guests', 'guests.id', 'charges.guestId')
    .select(['charges.id', ...SHOWN, 'guests.name as guestName'])
    .where('charges.reservationId', '=', reservationId)
    .orderBy('sequence', 'desc')
    .execute();

/** For erasure alone: a reason may speak of the guest. No amount changes. */
export const eraseReasons = (db, reservationId) =>
  db
    .updateTable('charges')
    .set({ reason: { code: 'erased' } })
    .where('reservationId', '=', reservationId)
    .where('reason', 'is not', null)
    .execute();
