import { orElse } from './columns.js';

const PLACEHOLDER = 'Erased guest';

export async function up(db) {
  for (const table of ['guests', 'reservations'])
    await db.schema.alterTable(table).addColumn('isErased', 'boolean', orElse(false)).execute();

  // The name alone could have been typed. Erasure wrote it twice, and also ended signing in.
  await db
    .updateTable('guests')
    .set({ isErased: true })
    .where((eb) => eb.and({ name: PLACEHOLDER, lastName: PLACEHOLDER, maySignIn: false }))
    .execute();
  await db
    .updateTable('reservations')
    .set({ isErased: true })
    .where('lastName', '=', PLACEHOLDER)
    .where('id', 'in', db.selectFrom('guests').select('reservationId').where('isErased', '=', true))
    .execute();
}
