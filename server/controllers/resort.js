import { toInstant } from '@concierge/rules/resortTime';

import { findResort } from '../models/resort.js';

/** The context with the resort's details as they are now. */
export const withResort = async (ctx) => ({ ...ctx, resort: await findResort(ctx.db) });

export function describeResort({ resort, sendMail, now }) {
  const { name, utcOffset, frontDeskPhone, logoId, coverId } = resort;
  return {
    name,
    utcOffset,
    frontDeskPhone,
    logoId,
    coverId,
    emailSignIn: Boolean(sendMail),
    serverTime: toInstant(now()),
  };
}
