import { PostgresAdapter, sql } from 'kysely';

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const required = (column) => column.notNull();

export const unique = (column) => column.notNull().unique();

export const orElse = (value) => (column) => column.notNull().defaultTo(value);

export const pointsTo = (table) => (column) => column.notNull().references(`${table}.id`);

export const mayPointTo = (table) => (column) => column.references(`${table}.id`);

export const bytesType = (db) => (isPostgres(db) ? 'bytea' : 'blob');

/** Text that sorts by its bytes, so that a range of an index holds all that starts alike. */
export const byteOrderedText = (db) => (isPostgres(db) ? sql`text collate "C"` : 'text');

export const oneOf = (column, values) =>
  sql`${sql.ref(column)} in (${sql.join(values.map(sql.lit))})`;

/** A table whose rows have a UUID `id`. */
export const recordTable = (db, name) =>
  db.schema.createTable(name).addColumn('id', 'text', (column) => column.primaryKey().notNull());

/** A table whose key rises with each row and is never reused. */
export const numberedTable = (db, name, key = 'id') =>
  isPostgres(db)
    ? db.schema.createTable(name).addColumn(key, 'bigserial', (column) => column.primaryKey())
    : db.schema
        .createTable(name)
        .addColumn(key, 'integer', (column) => column.primaryKey().autoIncrement());

export const index = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);

/** Call it after inserting rows with their own keys, which PostgreSQL's counter does not notice. */
export async function continueNumbering(db, table, key) {
  if (!isPostgres(db)) return;
  await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${key}),
    max(${sql.ref(key)})) from ${sql.table(table)}`.execute(db);
}
