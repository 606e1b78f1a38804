import { putRows } from './rows.js';

const KEY = ['recordTable', 'recordId', 'partId', 'field', 'language'];

export const translationsIn = (db, table) =>
  db
    .selectFrom('translations')
    .selectAll()
    .where('recordTable', '=', table)
    .orderBy('recordId')
    .orderBy('partId')
    .execute();

/** Descriptions always come with their record, so they are left out. */
export const glossaryRows = (db, language) =>
  db
    .selectFrom('translations')
    .select(['partId', 'original', 'text'])
    .where('language', '=', language)
    .where('field', '!=', 'description')
    .execute();

export const putTranslations = (db, rows) => putRows(db, 'translations', rows, KEY);
