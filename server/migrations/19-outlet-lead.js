import { orElse } from './columns.js';

export async function up(db) {
  await db.schema.alterTable('outlets').addColumn('leadMin', 'integer', orElse(30)).execute();
}
