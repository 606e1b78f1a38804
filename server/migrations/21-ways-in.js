import { orElse } from './columns.js';

export async function up(db) {
  await db.schema.alterTable('guests').addColumn('otherSpelling', 'text').execute();
  await db.schema.alterTable('guests').addColumn('mayUseEmail', 'boolean', orElse(true)).execute();
}
