import { toInstant } from '@concierge/rules/resortTime';

import { findOpenRestock } from '../../models/requests.js';
import { updateRow } from '../../models/rows.js';
import { findRoom } from '../../models/villas.js';
import { to } from '../audiences.js';
import { stayHolding } from '../guests/villaHolder.js';
import { moveRequest } from '../requests/requestChanges.js';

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

/** For when a villa changes stay: nothing of the last one's is left for the next. */
export async function resetVilla(tx, villaId) {
  await changeRoomStatus(tx, await findRoom(tx.db, villaId), 'none');
  const restock = await findOpenRestock(tx.db, villaId);
  if (restock) await moveRequest(tx, restock.id, 'done');
}
