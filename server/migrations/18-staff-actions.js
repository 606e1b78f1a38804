import { index, numberedTable, pointsTo, required } from './columns.js';

export async function up(db) {
  await numberedTable(db, 'staffActions', 'position')
    .addColumn('staffId', 'text', pointsTo('staff'))
    .addColumn('action', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('details', 'json', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'staffActions', 'recordId', 'position').execute();
}
