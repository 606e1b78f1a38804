import { toInstant } from '@concierge/rules/resortTime';

import { findOpenRestock } from '../../models/requests.js';
import { updateRow } from '../../models/rows.js';
import { findRoom } from '../../models/villas.js';
import { to } from '../audiences.js';
import { stayHolding } from '../guests/villaHolder.js';
import { closeRequest } from '../requests/requestChanges.js';

export async function changeRoomStatus(tx, room, roomStatus) {
  if (room.roomStatus === roomStatus) return room;

  // Always later than the last, so that it tells two changes in one millisecond apart.
  const roomStatusAt = toInstant(Math.max(tx.now(), Date.parse(room.roomStatusAt) + 1 || 0));
  await updateRow(tx.db, 'villas', room.id, { roomStatus, roomStatusAt });

  const changed = { ...room, roomStatus, roomStatusAt };
  const holder = await stayHolding(tx, room.id);
  tx.announce('room.status', changed, [
    to.department('housekeeping'),
    ...(holder ? [to.stay(holder.id)] : []),
  ]);
  return changed;
}

/** Leaves nothing of the last stay's for the next, and returns what there was. */
export async function vacateVilla(tx, villaId) {
  const room = await findRoom(tx.db, villaId);
  await changeRoomStatus(tx, room, 'none');
  const restock = await findOpenRestock(tx.db, villaId);
  if (restock) await closeRequest(tx, restock.id);
  return { roomStatus: room.roomStatus, restockId: restock?.id };
}

/** Gives a party that has moved what `vacateVilla` took from their last villa. */
export async function settleIntoVilla(tx, villaId, { roomStatus, restockId }) {
  await changeRoomStatus(tx, await findRoom(tx.db, villaId), roomStatus);
  if (restockId) await updateRow(tx.db, 'requests', restockId, { villaId, closedAt: null });
}
