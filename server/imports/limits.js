import { invalid, tooLarge } from '../refusal.js';

export const MOST_ROWS = 20_000;
/** An arrival is compared with every known stay, which takes far more memory than a dish or a spot. */
export const MOST_ARRIVALS = 5000;
export const MOST_COLUMNS = 500;
/** All that a spreadsheet's cell can hold. */
export const LONGEST_CELL = 32_767;

export const refuseFile = (reason) =>
  reason === 'unreadable'
    ? invalid('file', 'unreadable_file', { reason })
    : tooLarge(reason, { reason });

export const refuseArrivals = () => tooLarge('too_many_arrivals', { reason: 'too_many_rows' });
