import { bytesType, mayPointTo, orElse, pointsTo, recordTable, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('photoSizes')
    .addColumn('photoId', 'text', (column) => pointsTo('photos')(column).onDelete('cascade'))
    .addColumn('width', 'integer', required)
    .addColumn('bytes', bytesType(db), required)
    .addPrimaryKeyConstraint('photoSizes_key', ['photoId', 'width'])
    .execute();

  for (const [table, column] of [
    ['resort', 'logoPhotoId'],
    ['resort', 'coverPhotoId'],
    ['outlets', 'photoId'],
  ])
    await db.schema.alterTable(table).addColumn(column, 'text', mayPointTo('photos')).execute();

  await recordTable(db, 'guideSections')
    .addColumn('topic', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('archived', 'boolean', orElse(false))
    .execute();
}
