// Plain reads and writes of one table. `which` is a row's id, or the fields that rows must have.
import { groupBy } from '@concierge/rules/groupBy';
import { sql } from 'kysely';

import { batchesOf, executeAmong } from './batches.js';

/** A field that is given a list may have any of its values. */
function operatorFor(value) {
  if (Array.isArray(value)) return 'in';
  return value === null ? 'is' : '=';
}

const narrow = (query, which) =>
  Object.entries(typeof which === 'object' && which ? which : { id: which }).reduce(
    (rows, [column, value]) => rows.where(column, operatorFor(value), value),
    query,
  );

const selectAll = (db, table) => db.selectFrom(table).selectAll();

export const allRows = (db, table) => selectAll(db, table).execute();

export const findRows = (db, table, which, orderBy) =>
  narrow(selectAll(db, table), which).orderBy(orderBy).execute();

export const findRow = (db, table, which) => narrow(selectAll(db, table), which).executeTakeFirst();

/** The rows whose `column` holds one of these values, however many those are. */
export const findRowsAmong = (db, table, column, values) =>
  executeAmong(selectAll(db, table), column, values);

export const insertRow = (db, table, row) => db.insertInto(table).values(row).execute();

export async function insertRows(db, table, rows) {
  for await (const batch of batchesOf(rows)) await insertRow(db, table, batch);
}

/** Inserts each row, or overwrites the one with its `key`. Returns the rows as stored, in any order. */
export async function putRows(db, table, rows, key = ['id']) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const incoming = columns.map((column) => [column, sql.ref(`excluded.${column}`)]);
  const stored = [];
  for await (const batch of batchesOf(rows)) {
    const query = db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(Object.fromEntries(incoming)))
      .returningAll();
    stored.push(...(await query.execute()));
  }
  return stored;
}

export const updateRows = (db, table, which, changes) =>
  narrow(db.updateTable(table).set(changes), which).execute();

export const deleteRows = (db, table, which) => narrow(db.deleteFrom(table), which).execute();

/** Sets the fields that are not undefined, and returns the row as it then is. */
export const updateRow = (db, table, id, changes) =>
  Object.values(changes).every((value) => value === undefined)
    ? findRow(db, table, id)
    : db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();

/** Applies `[id, changes]` pairs, with one statement for all the rows that change alike. */
export async function updateMany(db, table, updates) {
  for (const alike of groupBy(updates, ([, changes]) => JSON.stringify(changes)).values()) {
    const ids = alike.map(([id]) => id);
    await executeAmong(db.updateTable(table).set(alike[0][1]), 'id', ids);
  }
}
