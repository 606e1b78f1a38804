import { EventEmitter } from 'node:events';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { Kysely, sql, SqliteDialect } from 'kysely';

import { Refusal } from '../../refusal.js';
import { connectSqlite } from './sqliteDriver.js';
import { toColumnValue } from './values.js';

const MOST_CACHED_STATEMENTS = 500;
const OTHER_PROCESS_CHECK_MS = 250;

// SQLite has neither type, so values are restored by the column's declared one.
const DECODERS = { boolean: Boolean, json: JSON.parse };

const bind = (values) =>
  values.map((value) => (typeof value === 'boolean' ? Number(value) : toColumnValue(value)));

function prepareStatement(connection, text) {
  const statement = connection.prepare(text);
  if (!statement.reader) return { reader: false, run: (values) => statement.run(bind(values)) };

  const columns = statement
    .columns()
    .map(({ name, type }) => ({ name, decode: DECODERS[type?.toLowerCase()] }));
  function toRow(cells) {
    const row = {};
    columns.forEach(({ name, decode }, at) => {
      row[name] = decode && cells[at] !== null ? decode(cells[at]) : cells[at];
    });
    return row;
  }
  // The driver takes twice as long over a row when it names the cells itself.
  statement.raw();
  return { reader: true, all: (values) => statement.all(bind(values)).map(toRow) };
}

function kyselyOver(connection) {
  const statements = new Map();
  function prepare(text) {
    if (statements.size > MOST_CACHED_STATEMENTS) statements.clear();
    if (!statements.has(text)) statements.set(text, prepareStatement(connection, text));
    return statements.get(text);
  }
  return new Kysely({ dialect: new SqliteDialect({ database: { prepare } }) });
}

export const sqliteFile = (dataDir) => join(dataDir, 'resort.db');

async function skipNumbers(db, { table, to }) {
  const { rows } =
    await sql`delete from sqlite_sequence where name = ${table} returning seq`.execute(db);
  const last = Math.max(to, rows[0]?.seq ?? 0);
  await sql`insert into sqlite_sequence values (${table}, cast(${last} as integer))`.execute(db);
}

/** An open file can be written after it is moved or deleted, and whatever is written is then lost. */
function guardAgainstMoves(file, log) {
  const identify = () => statSync(file, { bigint: true, throwIfNoEntry: false })?.ino;
  const opened = identify();
  let hasMoved = false;

  return {
    look() {
      const hadMoved = hasMoved;
      hasMoved = identify() !== opened;
      if (hasMoved && !hadMoved)
        log?.error({ file }, 'the database was moved or replaced: restart the server');
    },
    requireInPlace() {
      if (hasMoved) throw new Refusal(503, 'unavailable');
    },
  };
}

function connectWriter(file) {
  const writing = connectSqlite(file);
  if (writing.pragma('page_count', { simple: true }) === 0) writing.pragma('auto_vacuum = FULL');
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // Otherwise what an admin erases would linger in the file's free pages.
  writing.pragma('secure_delete = ON');
  // Otherwise each write's savepoint spills into a temporary file.
  writing.pragma('temp_store = MEMORY');
  return writing;
}

/** Whether it could. It never waits for a reader, such as a backup, since every call would wait too. */
function emptyWriteAheadLog(writing) {
  if (writing.inTransaction) return false;
  const patience = writing.pragma('busy_timeout', { simple: true });
  try {
    writing.pragma('busy_timeout = 0');
    return !writing.pragma('wal_checkpoint(TRUNCATE)')[0].busy;
  } catch {
    return false;
  } finally {
    writing.pragma(`busy_timeout = ${patience}`);
  }
}

export function openSqlite(dataDir, log) {
  const file = sqliteFile(dataDir);
  const writing = connectWriter(file);
  // Readers have their own connection, so they never see a write that might still be undone.
  const reading = connectSqlite(file, { readonly: true });
  const writer = kyselyOver(writing);
  const signals = new EventEmitter();
  const place = guardAgainstMoves(file, log);
  // `copySnapshot` counts each copy here.
  const timesCopied = writing.pragma('user_version', { simple: true });

  let mustScrub = false;
  const scrubIfDue = () => (mustScrub &&= !emptyWriteAheadLog(writing));

  // A command such as an import writes from another process, and SQLite has no way to tell us.
  const readVersion = () => writing.pragma('data_version', { simple: true });
  let version = readVersion();
  const watch = setInterval(() => {
    const before = version;
    version = readVersion();
    if (version !== before) signals.emit('commit');
    place.look();
    scrubIfDue();
  }, OTHER_PROCESS_CHECK_MS).unref();

  return {
    reader: kyselyOver(reading),
    signals,
    broadcast: async (message) => void signals.emit('broadcast', message),
    isBeingRestored: () => false,
    skipNumbers,

    copyId() {
      place.requireInPlace();
      return timesCopied ? String(timesCopied) : null;
    },

    scrub() {
      mustScrub = true;
      scrubIfDue();
    },

    makeShrinkable() {
      if (writing.pragma('auto_vacuum', { simple: true })) return;
      // A connection of its own, whose temporary copy of everything goes to disk and not memory.
      const compacting = connectSqlite(file);
      try {
        compacting.exec('pragma auto_vacuum = FULL; vacuum');
      } finally {
        compacting.close();
      }
      emptyWriteAheadLog(writing);
    },

    async inTransaction(work) {
      writing.exec('begin immediate');
      try {
        await work(writer);
        place.look();
        place.requireInPlace();
        writing.exec('commit');
      } finally {
        if (writing.inTransaction) writing.exec('rollback');
      }
      scrubIfDue();
      signals.emit('commit');
    },

    close() {
      clearInterval(watch);
      reading.close();
      writing.close();
    },
  };
}
