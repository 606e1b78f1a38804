import { orElse } from './columns.js';

export async function up(db) {
  await db.schema.alterTable('guests').addColumn('otherAllergies', 'json', orElse('[]')).execute();
  await db.schema
    .alterTable('menuItems')
    .addColumn('otherIngredients', 'json', orElse('[]'))
    .execute();
}
