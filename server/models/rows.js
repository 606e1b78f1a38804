import { batchesOf, executeAmong } from './batches.js';

export const findRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

export async function insertRows(db, table, rows) {
  for await (const batch of batchesOf(rows)) await db.insertInto(table).values(batch).execute();
}

/** Sets the fields that are not undefined, and returns the row as it then is. */
export const updateRow = (db, table, id, changes) =>
  Object.values(changes).every((value) => value === undefined)
    ? findRow(db, table, id)
    : db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();

/** Applies `[id, changes]` pairs, with one statement for all the rows that change alike. */
export async function updateMany(db, table, updates) {
  const alike = new Map();
  for (const [id, changes] of updates) {
    const key = JSON.stringify(changes);
    if (!alike.has(key)) alike.set(key, { changes, ids: [] });
    alike.get(key).ids.push(id);
  }
  for (const { changes, ids } of alike.values())
    await executeAmong(db.updateTable(table).set(changes), 'id', ids);
}
