import { sql } from 'kysely';

import { index, mayPointTo, oneOf, orElse, pointsTo, recordTable, required } from './columns.js';

const indexPhotos = (db, table) =>
  index(db, table, 'photoId').where('photoId', 'is not', null).execute();

export async function up(db) {
  await recordTable(db, 'threads')
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('department', 'text', required)
    .addColumn('messageCount', 'integer', required)
    .addColumn('lastMessageAt', 'text', required)
    .addColumn('unreadGuest', 'integer', orElse(0))
    .addColumn('unreadStaff', 'integer', orElse(0))
    .addColumn('waitingSince', 'text')
    .addUniqueConstraint('threads_one_each', ['guestId', 'department'])
    .execute();

  await recordTable(db, 'requests')
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('clientId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('department', 'text', required)
    .addColumn('villaId', 'text', mayPointTo('villas'))
    .addColumn('threadId', 'text', mayPointTo('threads'))
    .addColumn('body', 'text')
    .addColumn('photoId', 'text', mayPointTo('photos'))
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addCheckConstraint('requests_status', oneOf('status', ['open', 'in_progress', 'done']))
    .addCheckConstraint('requests_villa', sql`(kind = 'minibar') = ("villaId" is not null)`)
    .execute();
  await db.schema
    .createIndex('requests_one_restock')
    .on('requests')
    .unique()
    .column('villaId')
    .where(sql`status <> 'done'`)
    .execute();
  await index(db, 'requests', 'guestId').execute();
  await index(db, 'requests', 'department', 'status').execute();
  await indexPhotos(db, 'requests');

  await recordTable(db, 'messages')
    .addColumn('threadId', 'text', pointsTo('threads'))
    .addColumn('position', 'integer', required)
    .addColumn('senderType', 'text', required)
    .addColumn('senderId', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('photoId', 'text', mayPointTo('photos'))
    .addColumn('requestId', 'text', mayPointTo('requests'))
    .addColumn('sentAt', 'text', required)
    .addColumn('deliveredAt', 'text')
    .addColumn('readAt', 'text')
    .addUniqueConstraint('messages_in_order', ['threadId', 'position'])
    .execute();
  await indexPhotos(db, 'messages');
}
