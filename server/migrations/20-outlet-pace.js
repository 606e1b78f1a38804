import { index } from './columns.js';

export async function up(db) {
  await db.schema.alterTable('outlets').addColumn('waitMin', 'integer').execute();
  await db.schema.alterTable('outlets').addColumn('pausedUntil', 'text').execute();
  await db.schema.alterTable('orders').addColumn('expectedAt', 'text').execute();
  // For the tickets that finished today.
  for (const column of ['deliveredAt', 'cancelledAt'])
    await index(db, 'tickets', column).where(column, 'is not', null).execute();
}
