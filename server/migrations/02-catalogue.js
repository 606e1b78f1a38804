import { sql } from 'kysely';

import {
  bytesType,
  index,
  mayPointTo,
  orElse,
  pointsTo,
  recordTable,
  required,
  unique,
} from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('resort')
    .addColumn('id', 'integer', (column) => column.primaryKey().check(sql`id = 1`))
    .addColumn('name', 'text', required)
    .addColumn('utcOffset', 'text', required)
    .addColumn('frontDeskPhone', 'text')
    .addColumn('menuVersion', 'integer', orElse(1))
    .execute();

  // A catalogue picture is public; any other is seen through the message or request that holds it.
  await recordTable(db, 'photos')
    .addColumn('uploadedBy', 'text')
    .addColumn('isPublic', 'boolean', orElse(false))
    .addColumn('contentType', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('bytes', bytesType(db), required)
    .execute();

  await recordTable(db, 'staff')
    .addColumn('username', 'text', unique)
    .addColumn('passwordHash', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('department', 'text', required)
    .addColumn('isAdmin', 'boolean', orElse(false))
    .addColumn('gender', 'text')
    .addColumn('active', 'boolean', orElse(true))
    .execute();

  await recordTable(db, 'villas')
    .addColumn('number', 'text', unique)
    .addColumn('roomStatus', 'text', orElse('none'))
    .addColumn('roomStatusAt', 'text')
    .addColumn('archived', 'boolean', orElse(false))
    .execute();

  await recordTable(db, 'spots')
    .addColumn('tagCode', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('area', 'text', required)
    .addColumn('active', 'boolean', orElse(true))
    .execute();
  await db.schema
    .createIndex('spots_tagCode')
    .on('spots')
    .unique()
    .expression(sql`upper("tagCode")`)
    .execute();

  await recordTable(db, 'outlets')
    .addColumn('name', 'text', required)
    .addColumn('open', 'text', required)
    .addColumn('close', 'text', required)
    .addColumn('breaks', 'json', orElse('[]'))
    .addColumn('department', 'text', orElse('kitchen'))
    .addColumn('position', 'integer', required)
    .addColumn('archived', 'boolean', orElse(false))
    .execute();

  await recordTable(db, 'menuItems')
    .addColumn('outletId', 'text', pointsTo('outlets'))
    .addColumn('name', 'text', required)
    .addColumn('priceIdr', 'integer', required)
    .addColumn('section', 'text')
    .addColumn('description', 'text')
    .addColumn('tags', 'json', orElse('[]'))
    .addColumn('allergensReviewed', 'boolean', orElse(false))
    .addColumn('available', 'boolean', orElse(true))
    .addColumn('modifiers', 'json', orElse('[]'))
    .addColumn('photoId', 'text', mayPointTo('photos'))
    .addColumn('position', 'integer', required)
    .addColumn('archived', 'boolean', orElse(false))
    .execute();
  await index(db, 'menuItems', 'outletId').execute();
}
