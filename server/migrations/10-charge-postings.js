import { sql } from 'kysely';

import { index, mayPointTo } from './columns.js';

// A charge names its posting, so that the unposted ones are found without reading the rest.
export async function up(db) {
  await db.schema
    .alterTable('charges')
    .addColumn('postingId', 'text', mayPointTo('postings'))
    .execute();
  await sql`
    update charges set "postingId" = posted."postingId"
    from "postedCharges" as posted where posted."chargeId" = charges.id`.execute(db);
  await db.schema.dropTable('postedCharges').execute();
  // Holds all that the list of unposted stays adds up.
  await index(db, 'charges', 'postingId', 'reservationId', 'createdAt', 'amountIdr').execute();
}
