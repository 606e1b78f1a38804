import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { promisify } from 'node:util';

import { writeWhole } from './wholeFile.js';

const PASSWORD = /(?<=^[a-z]+:\/\/[^:/@]*):([^/]*)(?=@)/;

const run = (program, args, env) =>
  promisify(execFile)(program, args, { env: { ...process.env, ...env } }).catch((cause) => {
    if (cause.code !== 'ENOENT') throw new Error(cause.stderr?.trim() || cause.message);
    throw new Error(`${program} is not installed. Install PostgreSQL’s client programs.`);
  });

/** Reads all of a dump, as a restore would. */
export const checkDump = (file) => run('pg_restore', [`--file=${devNull}`, '--', file]);

/** Dumps a PostgreSQL database as it is at this moment, and checks the dump. */
export function makeDump(url, file) {
  // Every user of the machine can read a program's arguments.
  const password = url.match(PASSWORD)?.[1];
  const env = password && { PGPASSWORD: decodeURIComponent(password) };
  const options = ['--format=custom', '--no-password', `--dbname=${url.replace(PASSWORD, '')}`];
  return writeWhole(file, async (partial) => {
    await run('pg_dump', [...options, `--file=${partial}`], env);
    await checkDump(partial);
  });
}
