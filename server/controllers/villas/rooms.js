import { groupBy } from '@concierge/rules/groupBy';
import { lastDay } from '@concierge/rules/guests/stay';
import { byText } from '@concierge/rules/sorting';

import { findClaims } from '../../models/guests/villaHolds.js';
import { unfinishedRequests } from '../../models/requests.js';
import { allRooms, findRoom } from '../../models/villas.js';
import { found, wrongStatus } from '../../refusal.js';
import { claimDates, holderAmong, requireVillaHeld } from '../guests/villaHolder.js';
import { withPhotoUrl } from '../photos/photos.js';
import { recordAction } from '../staffActions.js';
import { once, transaction } from '../transaction.js';
import { afterHandOver, handOverVillas } from './handOver.js';
import { changeRoomStatus } from './roomChanges.js';

async function ownRoom(tx) {
  await requireVillaHeld(tx);
  return findRoom(tx.db, tx.guest.stay.villaId);
}

export const setRoomStatus = afterHandOver(
  once('room.status', {
    work: async (tx, { roomStatus }) => changeRoomStatus(tx, await ownRoom(tx), roomStatus),
    reload: ownRoom,
  }),
);

/** `roomStatusAt` is the one that the board showed, so that no later wish is wiped unseen. */
export const markRoomDone = transaction(async (tx, { id, roomStatusAt }) => {
  const room = found(await findRoom(tx.db, id));
  // A Do Not Disturb is cleared only by someone who shows that they saw it.
  const mustMatch = room.roomStatus === 'dnd' || (room.roomStatus !== 'none' && roomStatusAt);
  if (mustMatch && room.roomStatusAt !== roomStatusAt) {
    const code = room.roomStatus === 'dnd' ? 'villa_set_dnd' : 'villa_asked_for_cleaning';
    throw wrongStatus(code, { number: room.number });
  }
  if (room.roomStatus !== 'none')
    await recordAction(tx, 'room.done', [id], { was: room.roomStatus });
  return changeRoomStatus(tx, room, 'none');
});

/** Who is in a villa today, without their names. */
function occupancyOf(ctx, stays = []) {
  const { today } = claimDates(ctx);
  const holder = holderAmong(ctx, stays);
  const isArriving = (stay) => stay.status === 'booked' && stay.checkIn === today;
  const isLeaving = (stay) =>
    lastDay(stay, ctx.resort.utcOffset) === today && stay.status !== 'cancelled';
  return {
    reservationId: holder?.id ?? null,
    isOccupied: Boolean(holder) && !isArriving(holder),
    isLeaving: stays.some(isLeaving),
    isArriving: stays.some(isArriving),
  };
}

export async function listRooms(ctx) {
  const { db } = ctx;
  // A stay can end by the clock alone, and its Do Not Disturb must not outlast it.
  await handOverVillas(ctx);
  const villas = await allRooms(db);
  const stays = groupBy(await findClaims(db, claimDates(ctx)), 'villaId');
  return {
    villas: villas
      .sort(byText('number'))
      .map((villa) => ({ ...villa, ...occupancyOf(ctx, stays.get(villa.id)) })),
    requests: (await unfinishedRequests(db, 'housekeeping')).map(withPhotoUrl),
  };
}
