import { earliestOpenCheckOut, villaHolder } from '@concierge/rules/guests/stay';
import { resortDate } from '@concierge/rules/resortTime';

import { findClaimsOnVilla } from '../../models/guests/villaHolds.js';
import { Refusal } from '../../refusal.js';

export const claimDates = ({ now, resort }) => ({
  from: earliestOpenCheckOut(now(), resort.utcOffset),
  today: resortDate(now(), resort.utcOffset),
});

/** The stays that could be in this villa now. */
export const claimsOn = (ctx, villaId) =>
  findClaimsOnVilla(ctx.db, { villaId, ...claimDates(ctx) });

export const holderAmong = (ctx, claims = []) =>
  villaHolder(claims, ctx.now(), ctx.resort.utcOffset);

/** Whether a stay has gone from this villa to another, which it holds or waits for. */
export const hasMovedFrom = (ctx, villaId, stay) =>
  stay.villaId !== villaId && Boolean(holderAmong(ctx, [stay]));

/** The stay that holds this villa now, if any. */
export const stayHolding = async (ctx, villaId) => holderAmong(ctx, await claimsOn(ctx, villaId));

/** Whether the guest's stay holds its villa, and so may see and change what is in it. */
export async function holdsVilla(ctx) {
  const { id, villaId } = ctx.guest.stay;
  return (await stayHolding(ctx, villaId))?.id === id;
}

export async function requireVillaHeld(ctx) {
  if (await holdsVilla(ctx)) return;
  const { status, checkOut } = ctx.guest.stay;
  const hasLeft = status === 'checked_out' || checkOut <= claimDates(ctx).today;
  throw new Refusal(409, 'villa_not_held', hasLeft ? 'villa_left' : 'villa_not_ready');
}
