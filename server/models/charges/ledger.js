import { prepared, preparedInsert } from '../database/prepared.js';

const COLUMNS = [
  'orderId',
  'orderNumber',
  'guestId',
  'kind',
  'description',
  'amountIdr',
  'createdAt',
];

export const insertCharge = preparedInsert('charges', ['id', 'reservationId', ...COLUMNS]);

/** Newest first. */
export const chargesOfStay = prepared((db, { reservationId }) =>
  db
    .selectFrom('charges')
    .innerJoin('guests', 'guests.id', 'charges.guestId')
    .select(['charges.id', ...COLUMNS, 'guests.name as guestName'])
    .where('charges.reservationId', '=', reservationId)
    .orderBy('sequence', 'desc'),
);
