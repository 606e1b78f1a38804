import { index, numberedTable, orElse, pointsTo, required } from './columns.js';

export async function up(db) {
  await db.schema
    .alterTable('guests')
    .addColumn('unconfirmed', 'json', orElse('{"allergies":[],"notes":[]}'))
    .execute();

  await numberedTable(db, 'dietaryChanges', 'position')
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('outcome', 'text', required)
    .addColumn('added', 'json', required)
    .addColumn('removed', 'json', required)
    .addColumn('noteBefore', 'text')
    .addColumn('noteAfter', 'text')
    .addColumn('byType', 'text', required)
    .addColumn('byId', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'dietaryChanges', 'guestId', 'position').execute();
}
