import { required } from './columns.js';

export async function up(db) {
  await db.schema.alterTable('guests').addColumn('language', 'text').execute();
  await db.schema.alterTable('messages').addColumn('phrase', 'json').execute();

  const key = ['recordTable', 'recordId', 'partId', 'field', 'language'];
  await [...key, 'kind', 'context', 'original', 'text']
    .reduce(
      (table, column) => table.addColumn(column, 'text', required),
      db.schema.createTable('translations'),
    )
    .addPrimaryKeyConstraint('translations_key', key)
    .execute();
}
