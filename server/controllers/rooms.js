import { toInstant } from '@concierge/rules/resortTime';

import { findOpenRestock, unfinishedRequests } from '../models/requests.js';
import { allRooms, findRoom } from '../models/rooms.js';
import { updateRow } from '../models/rows.js';
import { found, Refusal } from '../refusal.js';
import { to } from './audiences.js';
import { withPhotoUrl } from './photos.js';
import { moveRequest } from './requests.js';
import { once, transaction } from './transaction.js';
import { handOverVillas, requireVillaHeld } from './villaHold.js';
import { stayHolding } from './villaHolder.js';

const byNumber = new Intl.Collator('en', { numeric: true });

async function changeStatus(tx, room, roomStatus) {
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

async function ownRoom(tx) {
  await requireVillaHeld(tx);
  return findRoom(tx.db, tx.actor.stay.villaId);
}

export const setRoomStatus = once('room.status', {
  work: async (tx, { roomStatus }) => changeStatus(tx, await ownRoom(tx), roomStatus),
  reload: ownRoom,
});

/** `roomStatusAt` is the one that the board showed. */
export const markRoomDone = transaction(async (tx, { id, roomStatusAt }) => {
  const room = found(await findRoom(tx.db, id));
  if (room.roomStatus === 'dnd' && room.roomStatusAt !== roomStatusAt) {
    throw new Refusal(409, 'wrong_status', `Villa ${room.number} has just set Do Not Disturb`);
  }
  return changeStatus(tx, room, 'none');
});

export async function listRooms(ctx) {
  const { db } = ctx;
  // A stay can end by the clock alone, and its Do Not Disturb must not outlast it.
  await handOverVillas(ctx);
  const villas = await allRooms(db);
  return {
    villas: villas.sort((a, b) => byNumber.compare(a.number, b.number)),
    requests: (await unfinishedRequests(db, 'housekeeping')).map(withPhotoUrl),
  };
}

/** For when a villa changes stay: nothing of the last one's is left for the next. */
export async function resetVilla(tx, villaId) {
  await changeStatus(tx, await findRoom(tx.db, villaId), 'none');
  const restock = await findOpenRestock(tx.db, villaId);
  if (restock) await moveRequest(tx, restock.id, 'done');
}
