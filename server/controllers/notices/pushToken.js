import { updateRow } from '../../models/rows.js';
import { transaction } from '../transaction.js';

export const savePushToken = transaction(async (tx, { pushToken }) => {
  await updateRow(tx.db, 'guests', tx.actor.id, { pushToken });
});
