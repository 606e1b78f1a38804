import { sql } from 'kysely';

import { orElse, recordTable, required } from './columns.js';

const NEW_COLUMNS = [
  ['threads', 'answeredUpTo', 'integer', orElse(0)],
  ['threads', 'coveredUntil', 'text'],
  ['messages', 'passedTo', 'text'],
  ['messages', 'passedFrom', 'text'],
  ['messages', 'isSavedReply', 'boolean', orElse(false)],
  ['notices', 'topic', 'text'],
  ['notices', 'mailedAt', 'text'],
  ['guests', 'mailMuted', 'boolean', orElse(false)],
  ['guests', 'dismissedAnnouncement', 'text'],
];

export async function up(db) {
  for (const [table, ...column] of NEW_COLUMNS)
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  await sql`update threads set "answeredUpTo" = coalesce((
    select max(messages.position) from messages where "threadId" = threads.id
      and ("waitingSince" is null or "senderType" = 'staff' or "sentAt" < "waitingSince")
  ), 0)`.execute(db);

  await recordTable(db, 'savedReplies')
    .addColumn('department', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await recordTable(db, 'announcements')
    .addColumn('text', 'text', required)
    .addColumn('endsAt', 'text', required)
    .execute();
}
