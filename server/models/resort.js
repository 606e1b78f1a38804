import { preparedOne } from './database/prepared.js';

/** What an admin sets and anyone may read. The server keeps the other columns for itself. */
export const RESORT_DETAILS = [
  ...['name', 'utcOffset', 'frontDeskPhone', 'logoPhotoId', 'coverPhotoId'],
  ...['servicePercent', 'taxPercent', 'chargeBookings'],
];

export const findResort = preparedOne((db) =>
  db
    .selectFrom('resort')
    .select(RESORT_DETAILS)
    .select(['menuVersion', 'copyId', 'restoredAt', 'missingSince', 'clockTrustedAt']),
);
