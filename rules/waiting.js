// How long a guest may be left waiting, and who steps in.

import { MINUTE } from './resortTime.js';

export const OVERDUE_AFTER = 5 * MINUTE;
const CALL_OFFERED_AFTER = 10 * MINUTE;

const hasWaited = (limit) => (since, now) => Boolean(since) && now - Date.parse(since) > limit;

export const isOverdue = hasWaited(OVERDUE_AFTER);

export const shouldOfferCall = hasWaited(CALL_OFFERED_AFTER);

/** Front of house and admins see what any department has left waiting. */
export const coversForOthers = ({ department, isAdmin }) =>
  department === 'front' || Boolean(isAdmin);

/** A thread that they have answered stays open to them until `coveredUntil`, for a second line. */
export const isOpenToCover = ({ waitingSince, coveredUntil }, now) =>
  isOverdue(waitingSince, now) || now < Date.parse(coveredUntil);
