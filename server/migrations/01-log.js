import { numberedTable, required } from './columns.js';

export async function up(db) {
  await numberedTable(db, 'events')
    .addColumn('type', 'text', required)
    .addColumn('audience', 'text', required)
    .addColumn('data', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('receipts')
    .addColumn('actorId', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('recordId', 'text')
    .addPrimaryKeyConstraint('receipts_key', ['actorId', 'clientId', 'kind'])
    .execute();
}
