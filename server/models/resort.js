import { preparedOne } from './database/prepared.js';

export const findResort = preparedOne((db) =>
  db
    .selectFrom('resort')
    .select(['name', 'utcOffset', 'frontDeskPhone', 'logoId', 'coverId', 'menuVersion'])
    .select(['copyId', 'missingSince', 'clockTrustedAt']),
);
