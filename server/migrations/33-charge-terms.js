export async function up(db) {
  await db.schema.alterTable('charges').addColumn('rates', 'json').execute();
  await db.schema.alterTable('charges').addColumn('earliestAt', 'text').execute();
}
