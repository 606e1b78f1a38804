import { index, numberedTable, pointsTo, required, unique } from './columns.js';

export async function up(db) {
  // One export of charges to the hotel's own system.
  await numberedTable(db, 'postings', 'number')
    .addColumn('id', 'text', unique)
    .addColumn('staffId', 'text', pointsTo('staff'))
    .addColumn('chargeCount', 'integer', required)
    .addColumn('totalIdr', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  // The key is what keeps a charge from being posted twice.
  await db.schema
    .createTable('postedCharges')
    .addColumn('chargeId', 'text', (column) => pointsTo('charges')(column.primaryKey()))
    .addColumn('postingId', 'text', pointsTo('postings'))
    .execute();
  await index(db, 'postedCharges', 'postingId').execute();
}
