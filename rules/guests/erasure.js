import { hasAccessEnded } from './stay.js';

/** Stored in place of each name. The app says it in its reader's language. */
export const ERASED_NAME = 'Erased guest';

/** Whether a stay's guests have gone, so that their personal data may be erased. */
export const hasDeparted = (stay, now, utcOffset) =>
  ['checked_out', 'cancelled'].includes(stay.status) || hasAccessEnded(stay, now, utcOffset);
