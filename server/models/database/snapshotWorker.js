// The process that snapshot.js starts, as `FILE [COPY]`. It checks the file, or makes a copy and
// checks that. It answers only if that fails, with `{message, code}`.

import { connectSqlite } from './sqliteDriver.js';

async function withFile(file, options, work) {
  const database = connectSqlite(file, options);
  try {
    await work(database);
  } finally {
    database.close();
  }
}

async function copy(from, to) {
  await withFile(from, { readonly: true }, (source) => {
    // An open read pins the moment; without it the copy would start over at every write.
    source.exec('begin; select count(*) from sqlite_schema');
    return source.backup(to);
  });
  await withFile(to, {}, (made) => {
    // Leaves one plain file, which can be read without its folder being writable.
    made.pragma('journal_mode = delete');
    // So that a server knows it for a backup, even if it is put in place by hand.
    made.pragma(`user_version = ${made.pragma('user_version', { simple: true }) + 1}`);
  });
}

const check = (file) =>
  withFile(file, { readonly: true }, (database) => {
    const fault = database.pragma('integrity_check(1)', { simple: true });
    if (fault !== 'ok') throw new Error(`the database is damaged (${fault})`);
  });

const [file, copyFile] = process.argv.slice(2);
try {
  if (copyFile) await copy(file, copyFile);
  await check(copyFile ?? file);
} catch ({ message, code }) {
  process.exitCode = 1;
  if (process.connected) process.send({ message, code });
}
