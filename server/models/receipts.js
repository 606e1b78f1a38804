// A receipt says that a `clientId` has been used, and for which record.
import { preparedInsert, preparedOne } from './database/prepared.js';

export const findReceipt = preparedOne((db, { actorId, clientId, kind }) =>
  db
    .selectFrom('receipts')
    .select('recordId')
    .where('actorId', '=', actorId)
    .where('clientId', '=', clientId)
    .where('kind', '=', kind),
);

export const insertReceipt = preparedInsert('receipts', [
  'actorId',
  'clientId',
  'kind',
  'recordId',
]);
