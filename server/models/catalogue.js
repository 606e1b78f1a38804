import { sql } from 'kysely';

const ROWS_PER_STATEMENT = 500;

function* batchesOf(list) {
  for (let from = 0; from < list.length; from += ROWS_PER_STATEMENT)
    yield list.slice(from, from + ROWS_PER_STATEMENT);
}

export const allRows = (db, table) => db.selectFrom(table).selectAll().execute();

export async function rowsWithIds(db, table, ids) {
  const rows = [];
  for (const batch of batchesOf(ids))
    rows.push(...(await db.selectFrom(table).selectAll().where('id', 'in', batch).execute()));
  return rows;
}

/** Inserts each row, or overwrites the one with its id. Returns the rows as stored, in any order. */
export async function putRows(db, table, rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const incoming = columns.map((column) => [column, sql.ref(`excluded.${column}`)]);
  const stored = [];
  for (const batch of batchesOf(rows)) {
    const query = db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(incoming)))
      .returningAll();
    stored.push(...(await query.execute()));
  }
  return stored;
}

export async function nextPosition(db, table) {
  const { last } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.max('position').as('last'))
    .executeTakeFirst();
  return (last ?? -1) + 1;
}

export const raiseMenuVersion = (db) =>
  db
    .updateTable('resort')
    .set((eb) => ({ menuVersion: eb('menuVersion', '+', 1) }))
    .returning('menuVersion')
    .executeTakeFirst();

export const findPublicPhoto = (db, id) =>
  db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', id)
    .where('isPublic', '=', true)
    .executeTakeFirst();

export const staysToComeIn = (db, villaId, today) =>
  db
    .selectFrom('reservations')
    .select(['lastName', 'checkIn', 'checkOut'])
    .where('villaId', '=', villaId)
    .where('status', 'in', ['booked', 'in_house'])
    .where('checkOut', '>=', today)
    .orderBy('checkIn')
    .execute();
