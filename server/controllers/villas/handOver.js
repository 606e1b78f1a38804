import { findClaims, findHolds, recordHold } from '../../models/guests/villaHolds.js';
import { to } from '../audiences.js';
import { groupBy } from '../../models/groupBy.js';
import { forGuest } from '../guests/forGuest.js';
import { claimDates, holderAmong, stayHolding } from '../guests/villaHolder.js';
import { transaction } from '../transaction.js';
import { resetVilla } from './roomChanges.js';

/**
 * Hands over each villa whose stay has changed, by an edit or with the clock: the last stay's room
 * status and restock are cleared, and both stays are told.
 */
export const handOverVillas = transaction(async (tx) => {
  const claims = groupBy(await findClaims(tx.db, claimDates(tx)), 'villaId');
  const holds = await findHolds(tx.db);
  const recorded = new Map(holds.map((hold) => [hold.villaId, hold.reservationId]));

  for (const villaId of new Set([...claims.keys(), ...recorded.keys()])) {
    const [from, next] = [recorded.get(villaId), holderAmong(tx, claims.get(villaId))?.id];
    if (from === next) continue;
    await recordHold(tx.db, villaId, next);
    if (from) await resetVilla(tx, villaId);
    for (const id of [from, next].filter(Boolean))
      tx.announce('stay.update', { id }, [to.stay(id)]);
  }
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
