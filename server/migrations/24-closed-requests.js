import { sql } from 'kysely';

// A closed request keeps the status that it had reached, since nobody finished it.
export async function up(db) {
  await db.schema.alterTable('requests').addColumn('closedAt', 'text').execute();
  await db.schema.dropIndex('requests_one_restock').execute();
  await db.schema
    .createIndex('requests_one_restock')
    .on('requests')
    .unique()
    .column('villaId')
    .where(sql`status <> 'done' and "closedAt" is null`)
    .execute();
}
