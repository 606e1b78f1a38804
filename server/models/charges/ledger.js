/**
 * A charge is one line of a stay's bill. The ledger is only added to: a mistake gets a credit.
 *
 *   {id, reservationId, guestId, kind, description, amountIdr, reason, staffId, createdAt,
 *    orderId, orderNumber, bookingId, reversesId, rates, earliestAt, postingId, mayBePosted}
 *
 * - It belongs to an order, a booking or neither; `guestId` is null when it is the whole stay's.
 * - `kind` is `order`, `booking` or `extra`, or with a negative amount `cancellation`, `void` or
 *   `credit`.
 * - `reversesId` is the charge that a negative one takes back, in whole or part, if there is one.
 * - `reason` is null, `{code, params?}`, or `{text}` as it was typed.
 * - `staffId` is its author, or null when the guest acted or nobody did.
 * - `rates` are the service and tax that it was sold at, or null if the resort had set none.
 * - `earliestAt` is when the same thing could first have been charged, unless that is only now. If a
 *   restore has come since, it `mayBePosted`, and no export takes it until the desk has answered.
 * - Its rows in `chargeParts`, `{outletId, description, amountIdr}`, divide it among outlets and
 *   add up to it. What no outlet sold has one part, with a null `outletId`.
 */
import { preparedInsert } from '../database/prepared.js';

const ERASED_WORDS = 'Erased';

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
  ...['id', 'reservationId', 'bookingId', 'reversesId', 'reason', 'staffId'],
  ...['rates', 'earliestAt', 'mayBePosted'],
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
    .select(['charges.id', ...SHOWN, 'bookingId', 'reason', 'guests.name as guestName'])
    .where('charges.reservationId', '=', reservationId)
    .orderBy('sequence', 'desc')
    .execute();

/** Every charge's parts, with who sold each: an outlet, or the type of what was booked. */
export const selectParts = (db) =>
  db
    .selectFrom('charges')
    .innerJoin('chargeParts', 'chargeId', 'charges.id')
    .leftJoin('outlets', 'outlets.id', 'outletId')
    .leftJoin('bookings', 'bookings.id', 'bookingId')
    .leftJoin('slots', 'slots.id', 'slotId')
    .leftJoin('resources', 'resources.id', 'resourceId')
    .select(['chargeId', 'outletId', 'outlets.name as outletName', 'resources.type as bookedType'])
    .select('chargeParts.amountIdr');

/** Oldest first. */
export const partsOfStay = (db, reservationId) =>
  selectParts(db)
    .select(['reversesId', 'kind', 'chargeParts.description'])
    .where('charges.reservationId', '=', reservationId)
    .orderBy('charges.sequence')
    .orderBy('chargeParts.position')
    .execute();

/** For erasure alone: what staff typed, or an allergy, may speak of the guest. No amount changes. */
export async function eraseChargeDetails(db, { id, lastName }) {
  const ofStay = db.selectFrom('charges').select('id').where('reservationId', '=', id);
  const typed = ofStay.where('kind', 'in', ['extra', 'credit']);
  const overwrite = (table, key, among, values) =>
    db.updateTable(table).set(values).where(key, 'in', among).execute();

  const personal = (await ofStay.select('reason').execute()).filter(
    ({ reason }) => reason?.text || reason?.code === 'allergy',
  );
  for (const charge of personal)
    await overwrite('charges', 'id', [charge.id], { reason: { code: 'erased' } });
  await overwrite('charges', 'id', typed, { description: ERASED_WORDS });
  for (const table of ['chargeParts', 'postingLines'])
    await overwrite(table, 'chargeId', typed, { description: ERASED_WORDS });
  await overwrite('postingLines', 'chargeId', ofStay, { lastName });
}
