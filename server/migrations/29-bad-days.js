import { sql } from 'kysely';

import { index, orElse } from './columns.js';

export async function up(db) {
  for (const column of ['copyId', 'restoredAt', 'missingSince', 'clockTrustedAt'])
    await db.schema.alterTable('resort').addColumn(column, 'text').execute();
  await sql`update resort set "clockTrustedAt" =
    (select "createdAt" from events order by id desc limit 1)`.execute(db);

  await db.schema
    .alterTable('charges')
    .addColumn('mayBePosted', 'boolean', orElse(false))
    .execute();

  await index(db, 'photos', 'uploadedBy', 'createdAt').execute();
}
