import { open, rename, rm } from 'node:fs/promises';

import { Kysely, SqliteDialect } from 'kysely';

import { connectSqlite } from './sqliteDriver.js';

const HEADER = { bytes: 100, pageSizeAt: 16, pageCountAt: 28 };

function finishCopy(file) {
  const copy = connectSqlite(file);
  try {
    // Leaves one plain file, which can be read without its folder being writable.
    copy.pragma('journal_mode = delete');
    // So that a server knows it for a backup, even if it is put in place by hand.
    copy.pragma(`user_version = ${copy.pragma('user_version', { simple: true }) + 1}`);
  } finally {
    copy.close();
  }
}

/** Whether a file is as long as its header says. SQLite reads zeros for a missing end, and finds no fault. */
export async function isWholeFile(file) {
  const handle = await open(file);
  try {
    const { buffer } = await handle.read(Buffer.alloc(HEADER.bytes));
    const bytes = buffer.readUInt16BE(HEADER.pageSizeAt) * buffer.readUInt32BE(HEADER.pageCountAt);
    return bytes > 0 && (await handle.stat()).size >= bytes;
  } finally {
    await handle.close();
  }
}

/** Copies an SQLite file as it is at this moment, while others write. The copy appears whole or not at all. */
export async function copySnapshot(from, to) {
  const source = connectSqlite(from, { readonly: true });
  const partial = `${to}.partial`;
  try {
    // An open read pins the moment; without it the copy would start over at every write.
    source.exec('begin; select count(*) from sqlite_schema');
    await rm(partial, { force: true });
    await source.backup(partial);
    finishCopy(partial);
    const copy = await open(partial, 'r+');
    await copy.sync().finally(() => copy.close());
    await rename(partial, to);
  } finally {
    source.close();
    await rm(partial, { force: true });
  }
}

/** Runs `read(db)` on a file that has passed SQLite's integrity check, without changing it. */
export async function readSnapshot(file, read) {
  const database = connectSqlite(file, { readonly: true });
  try {
    if (database.pragma('integrity_check', { simple: true }) !== 'ok')
      throw new Error('it is damaged');
    if (!(await isWholeFile(file))) throw new Error('it is cut short');
    return await read(new Kysely({ dialect: new SqliteDialect({ database }) }));
  } finally {
    database.close();
  }
}
