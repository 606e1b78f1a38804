import { groupBy } from '@concierge/rules/groupBy';

import { endWait, findClaims } from '../../models/guests/villaHolds.js';
import { allRows, deleteRows, insertRow } from '../../models/rows.js';
import { to } from '../audiences.js';
import { isClockFarAhead } from '../clock.js';
import { forGuest } from '../guests/forGuest.js';
import { claimDates, hasMovedFrom, holderAmong, stayHolding } from '../guests/villaHolder.js';
import { announceRequest } from '../requests/requestChanges.js';
import { transaction } from '../transaction.js';
import { settleIntoVilla, vacateVilla } from './roomChanges.js';

/**
 * Hands over each villa whose stay has changed, by an edit or with the clock: the last stay's room
 * status and restock follow it to its new villa, once that is free, or end, and both stays are told.
 */
export const handOverVillas = transaction(async (tx) => {
  if (isClockFarAhead(tx)) return;
  const stays = await findClaims(tx.db, claimDates(tx));
  const claims = groupBy(stays, 'villaId');
  const holds = await allRows(tx.db, 'villaHolds');
  const recorded = new Map(holds.map((hold) => [hold.villaId, hold.reservationId]));

  const handOvers = [...new Set([...claims.keys(), ...recorded.keys()])]
    .map((villaId) => ({
      villaId,
      from: recorded.get(villaId),
      next: holderAmong(tx, claims.get(villaId))?.id,
    }))
    .filter(({ from, next }) => from !== next);

  // Every villa is vacated before any is settled into, so that two parties can swap.
  const restockIds = new Set();
  for (const { villaId, from, next } of handOvers) {
    await deleteRows(tx.db, 'villaHolds', { villaId });
    if (next) await insertRow(tx.db, 'villaHolds', { villaId, reservationId: next });
    if (!from) continue;
    const left = await vacateVilla(tx, villaId);
    restockIds.add(left.restockId);
    if (stays.some((stay) => stay.id === from && hasMovedFrom(tx, villaId, stay)))
      await insertRow(tx.db, 'villaWaits', { reservationId: from, ...left });
  }
  for (const { villaId, next } of handOvers) {
    const brought = next && (await endWait(tx.db, next));
    if (!brought) continue;
    await settleIntoVilla(tx, villaId, brought);
    restockIds.add(brought.restockId);
  }

  for (const id of restockIds) if (id) await announceRequest(tx, id);
  for (const id of new Set(handOvers.flatMap(({ from, next }) => [from, next])))
    if (id) tx.announce('stay.update', { id }, [to.stay(id)]);
});

/** The clock alone can give a villa to the guest's stay, before any chore has noticed. */
export async function handOverIfDue(ctx) {
  const { id, villaId } = ctx.guest.stay;
  const holder = await stayHolding(ctx, villaId);
  if (holder?.id === id && holder.recordedHolder !== id) await handOverVillas(ctx);
}

/** `forGuest` for a write to the guest's villa, which a hand-over that came after it would clear. */
export const afterHandOver = (controller) =>
  transaction(
    forGuest(async (tx, input) => {
      await handOverIfDue(tx);
      return controller(tx, input);
    }),
  );
