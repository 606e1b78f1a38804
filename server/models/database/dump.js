import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { promisify } from 'node:util';

import pg from 'pg';

import { writeWhole } from './wholeFile.js';

const SIGN_IN = /(?<=^\w+:\/\/)[^/]*@|(?<=[?&])password=[^&]*&?/g;
const DRIVER_ONLY = /(?<=[?&])uselibpqcompat=[^&]*&?/;

/** The server's address as PostgreSQL's programs take it. Anyone on the machine can read `dbname`. */
export function connectionOf(url) {
  const { user, password } = new pg.Client(url);
  const dbname = url
    .replace(SIGN_IN, '')
    .replace(DRIVER_ONLY, '')
    .replace('sslmode=no-verify', 'sslmode=require');
  return { dbname, env: { PGUSER: user, ...(password && { PGPASSWORD: password }) } };
}

const run = (program, args, env) =>
  promisify(execFile)(program, args, { env: { ...process.env, ...env } }).catch((cause) => {
    if (cause.code !== 'ENOENT') throw new Error(cause.stderr?.trim() || cause.message);
    throw new Error(`${program} is not installed. Install PostgreSQL’s client programs.`);
  });

/** Reads all of a dump, as a restore would. */
export const checkDump = (file) => run('pg_restore', [`--file=${devNull}`, '--', file]);

/** Dumps a PostgreSQL database as it is at this moment, and checks the dump. */
export function makeDump(url, file) {
  const { dbname, env } = connectionOf(url);
  const options = ['--format=custom', '--no-password', `--dbname=${dbname}`];
  return writeWhole(file, async (partial) => {
    await run('pg_dump', [...options, `--file=${partial}`], env);
    await checkDump(partial);
  });
}
