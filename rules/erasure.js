import { hasAccessEnded } from './stay.js';

/** Whether a stay's guests have gone, so that their personal data may be erased. */
export const hasDeparted = (stay, now, utcOffset) =>
  ['checked_out', 'cancelled'].includes(stay.status) || hasAccessEnded(stay, now, utcOffset);
