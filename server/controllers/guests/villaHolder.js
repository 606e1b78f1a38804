import { earliestOpenCheckOut, villaHolder } from '@concierge/rules/guests/stay';
import { resortDate } from '@concierge/rules/resortTime';

import { findClaimsOnVilla } from '../../models/guests/villaHolds.js';

export const claimDates = ({ now, resort }) => ({
  from: earliestOpenCheckOut(now(), resort.utcOffset),
  today: resortDate(now(), resort.utcOffset),
});

/** The stays that could be in this villa now. */
export const claimsOn = (ctx, villaId) =>
  findClaimsOnVilla(ctx.db, { villaId, ...claimDates(ctx) });

export const holderAmong = (ctx, claims = []) =>
  villaHolder(claims, ctx.now(), ctx.resort.utcOffset);

/** The stay that holds this villa now, if any. */
export const stayHolding = async (ctx, villaId) => holderAmong(ctx, await claimsOn(ctx, villaId));
