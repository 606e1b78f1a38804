import { findClaims, findHolds, recordHold } from '../../models/guests/villaHolds.js';
import { to } from '../audiences.js';
import { isClockFarAhead } from '../clock.js';
import { groupBy } from '../../models/groupBy.js';
import { forGuest } from '../guests/forGuest.js';
import { claimDates, holderAmong, stayHolding } from '../guests/villaHolder.js';
import { announceRequest } from '../requests/requestChanges.js';
import { transaction } from '../transaction.js';
import { settleIntoVilla, vacateVilla } from './roomChanges.js';

/**
 * Hands over each villa whose stay has changed, by an edit or with the clock: the last stay's room
 * status and restock follow it to its new villa or end, and both stays are told.
 */
export const handOverVillas = transaction(async (tx) => {
  if (isClockFarAhead(tx)) return;
  const claims = groupBy(await findClaims(tx.db, claimDates(tx)), 'villaId');
  const holds = await findHolds(tx.db);
  const recorded = new Map(holds.map((hold) => [hold.villaId, hold.reservationId]));

  const handOvers = [...new Set([...claims.keys(), ...recorded.keys()])]
    .map((villaId) => ({
      villaId,
      from: recorded.get(villaId),
      next: holderAmong(tx, claims.get(villaId))?.id,
    }))
    .filter(({ from, next }) => from !== next);

  // Every villa is vacated before any is settled into, so that two parties can swap.
  const leftBy = new Map();
  for (const { villaId, from, next } of handOvers) {
    await recordHold(tx.db, villaId, next);
    if (from) leftBy.set(from, await vacateVilla(tx, villaId));
  }
  for (const { villaId, next } of handOvers)
    if (leftBy.has(next)) await settleIntoVilla(tx, villaId, leftBy.get(next));

  for (const { restockId } of leftBy.values()) if (restockId) await announceRequest(tx, restockId);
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
