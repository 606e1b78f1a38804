import { findClaims, findHolds, recordHold } from '../../models/guests/villaHolds.js';
import { Refusal } from '../../refusal.js';
import { to } from '../audiences.js';
import { groupBy } from '../groupBy.js';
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

/** Whether the acting guest's stay holds its villa, and so may see and change what is in it. */
export async function holdsVilla(ctx) {
  const { id, villaId } = ctx.actor.stay;
  const holder = await stayHolding(ctx, villaId);
  if (holder?.id !== id) return false;
  if (holder.recordedHolder !== id) await handOverVillas(ctx);
  return true;
}

export async function requireVillaHeld(ctx) {
  if (await holdsVilla(ctx)) return;
  const { status, checkOut } = ctx.actor.stay;
  const hasLeft = status === 'checked_out' || checkOut <= claimDates(ctx).today;
  throw new Refusal(
    409,
    'villa_not_held',
    hasLeft
      ? 'You have checked out of your villa. We can still bring an order to a sun bed, and the front desk is here to help'
      : 'Your villa isn’t quite ready yet. Meanwhile we can bring an order to a sun bed, and the front desk is here to help',
  );
}
