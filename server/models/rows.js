// Both databases cap the values in one statement.
const ROWS_PER_INSERT = 500;

export const findRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

export async function insertRows(db, table, rows) {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await db
      .insertInto(table)
      .values(rows.slice(from, from + ROWS_PER_INSERT))
      .execute();
  }
}

/** Sets the fields that are not undefined, and returns the row as it then is. */
export const updateRow = (db, table, id, changes) =>
  Object.values(changes).every((value) => value === undefined)
    ? findRow(db, table, id)
    : db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();
