import { index, numberedTable, pointsTo, required, unique } from './columns.js';

export async function up(db) {
  await numberedTable(db, 'notices', 'position')
    .addColumn('id', 'text', unique)
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('kind', 'text', required)
    .addColumn('details', 'json', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('seenAt', 'text')
    .execute();
  await index(db, 'notices', 'guestId', 'position').execute();
}
