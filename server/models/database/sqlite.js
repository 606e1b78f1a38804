import { EventEmitter } from 'node:events';
import { join } from 'node:path';

import { Kysely, SqliteDialect } from 'kysely';

import { connectSqlite } from './sqliteDriver.js';
import { toColumnValue } from './values.js';

const MOST_CACHED_STATEMENTS = 500;
const OTHER_PROCESS_CHECK_MS = 250;

// SQLite has neither type, so values are restored by the column's declared one.
const DECODERS = { boolean: Boolean, json: JSON.parse };

const bind = (values) =>
  values.map((value) => (typeof value === 'boolean' ? Number(value) : toColumnValue(value)));

function prepareStatement(connection, sql) {
  const statement = connection.prepare(sql);
  if (!statement.reader) return { reader: false, run: (values) => statement.run(bind(values)) };

  const encoded = statement
    .columns()
    .map(({ name, type }) => ({ name, decode: DECODERS[type?.toLowerCase()] }))
    .filter(({ decode }) => decode);
  return {
    reader: true,
    all(values) {
      const rows = statement.all(bind(values));
      for (const row of rows) {
        for (const { name, decode } of encoded)
          if (row[name] !== null) row[name] = decode(row[name]);
      }
      return rows;
    },
  };
}

function kyselyOver(connection) {
  const statements = new Map();
  function prepare(sql) {
    if (statements.size > MOST_CACHED_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, prepareStatement(connection, sql));
    return statements.get(sql);
  }
  return new Kysely({ dialect: new SqliteDialect({ database: { prepare } }) });
}

export const sqliteFile = (dataDir) => join(dataDir, 'resort.db');

export function openSqlite(dataDir) {
  const writing = connectSqlite(sqliteFile(dataDir));
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // Otherwise what an admin erases would linger in the file's free pages.
  writing.pragma('secure_delete = ON');
  // Otherwise each write's savepoint spills into a temporary file.
  writing.pragma('temp_store = MEMORY');
  // Readers have their own connection, so they never see a write that might still be undone.
  const reading = connectSqlite(sqliteFile(dataDir), { readonly: true });
  const writer = kyselyOver(writing);
  const signals = new EventEmitter();

  // A command such as an import writes from another process, and SQLite has no way to tell us.
  const readVersion = () => writing.pragma('data_version', { simple: true });
  let version = readVersion();
  const watch = setInterval(() => {
    const before = version;
    version = readVersion();
    if (version !== before) signals.emit('commit');
  }, OTHER_PROCESS_CHECK_MS).unref();

  return {
    reader: kyselyOver(reading),
    signals,
    broadcast: async (message) => void signals.emit('broadcast', message),

    async inTransaction(work) {
      writing.exec('begin immediate');
      try {
        await work(writer);
        writing.exec('commit');
      } finally {
        if (writing.inTransaction) writing.exec('rollback');
      }
      signals.emit('commit');
    },

    close() {
      clearInterval(watch);
      reading.close();
      writing.close();
    },
  };
}
