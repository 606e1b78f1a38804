import { toInstant } from '@concierge/rules/resortTime';

import { findResort, RESORT_DETAILS } from '../models/resort.js';

/** The context with the resort's details as they are now. */
export const withResort = async (ctx) => ({ ...ctx, resort: await findResort(ctx.db) });

export const detailsOf = (resort) =>
  Object.fromEntries(RESORT_DETAILS.map((field) => [field, resort[field]]));

export function describeResort({ resort, sendMail, now }) {
  return {
    ...detailsOf(resort),
    emailSignIn: Boolean(sendMail),
    serverTime: toInstant(now()),
  };
}
