import { toInstant } from '@concierge/rules/resortTime';

import { findOpenRestock } from '../models/requests.js';
import { updateRow } from '../models/rows.js';

export async function resetVilla(tx, villaId) {
  const at = toInstant(tx.now());
  const { archived, ...room } = await updateRow(tx.db, 'villas', villaId, {
    roomStatus: 'none',
    roomStatusAt: at,
  });
  tx.announce('room.status', room, ['department:housekeeping']);
  const restock = await findOpenRestock(tx.db, villaId);
  if (restock) await updateRow(tx.db, 'requests', restock.id, { status: 'done', updatedAt: at });
}
