import { fork } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';

import { Kysely, SqliteDialect } from 'kysely';

import { connectSqlite } from './sqliteDriver.js';
import { writeWhole } from './wholeFile.js';

const HEADER = { bytes: 100, pageSizeAt: 16, pageCountAt: 28 };

const WORKER = new URL('snapshotWorker.js', import.meta.url);

/** SQLite blocks while it reads a whole file or waits on a hung disk, so another process does that. */
async function runWorker(...files) {
  const worker = fork(WORKER, files, { execArgv: [] });
  let fault = { message: 'the copy or its check was interrupted' };
  worker.on('message', (answer) => (fault = answer));
  const [exitCode] = await once(worker, 'close');
  if (exitCode !== 0) throw Object.assign(new Error(fault.message), { code: fault.code });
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

/** Copies an SQLite file as it is at this moment, while others write, and checks the copy. */
export const copySnapshot = (from, to) => writeWhole(to, (partial) => runWorker(from, partial));

/** Rejects unless the file is whole and passes SQLite's integrity check. */
export async function checkSnapshot(file) {
  await runWorker(file);
  if (!(await isWholeFile(file))) throw new Error('it is cut short');
}

/** Runs `read(db)` on a file that has passed its check, without changing it. */
export async function readSnapshot(file, read) {
  await checkSnapshot(file);
  const database = connectSqlite(file, { readonly: true });
  try {
    return await read(new Kysely({ dialect: new SqliteDialect({ database }) }));
  } finally {
    database.close();
  }
}
