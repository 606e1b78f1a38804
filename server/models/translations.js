import { batchesOf } from './batches.js';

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

export const recordsOf = (db, table) => db.selectFrom(table).selectAll().execute();

export async function putTranslations(db, rows) {
  const replace = (eb) =>
    Object.fromEntries(
      ['context', 'original', 'text'].map((column) => [column, eb.ref(`excluded.${column}`)]),
    );
  for await (const batch of batchesOf(rows)) {
    await db
      .insertInto('translations')
      .values(batch)
      .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(replace))
      .execute();
  }
}

export async function deleteTranslations(db, rows) {
  for (const row of rows) {
    await db
      .deleteFrom('translations')
      .where((eb) => eb.and(KEY.map((column) => eb(column, '=', row[column]))))
      .execute();
  }
}
