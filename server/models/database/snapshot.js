import { open, rename, rm } from 'node:fs/promises';

import { Kysely, SqliteDialect } from 'kysely';

import { connectSqlite } from './sqliteDriver.js';

/** Copies an SQLite file as it is at this moment, while others write. The copy appears whole or not at all. */
export async function copySnapshot(from, to) {
  const source = connectSqlite(from, { readonly: true });
  const partial = `${to}.partial`;
  try {
    // An open read pins the moment; without it the copy would start over at every write.
    source.exec('begin; select count(*) from sqlite_schema');
    await rm(partial, { force: true });
    await source.backup(partial);
    // Leaves one plain file, which can be read without its folder being writable.
    connectSqlite(partial).exec('pragma journal_mode = delete').close();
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
    return await read(new Kysely({ dialect: new SqliteDialect({ database }) }));
  } finally {
    database.close();
  }
}
