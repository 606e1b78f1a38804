export async function up(db) {
  await db.schema.alterTable('guests').addColumn('addedBy', 'text').execute();

  const additions = db.selectFrom('receipts').where('kind', '=', 'party.add');
  await db
    .updateTable('guests')
    .set({ addedBy: additions.select('actorId').whereRef('recordId', '=', 'guests.id') })
    .where('id', 'in', additions.select('recordId'))
    .execute();
}
