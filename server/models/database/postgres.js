import { EventEmitter } from 'node:events';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { toColumnValue } from './values.js';

const RECONNECT_MS = 500;
const CONNECT_TIMEOUT_MS = 5000;
const STALLED_WRITER_MS = 30_000;

// Held for the whole of each write, by every server. Writes then run one at a time, as in SQLite:
// a check made in a transaction stays true, and events commit in the order of their ids.
const BEGIN = sql`begin; select pg_advisory_xact_lock(1)`;
const COMMIT = sql`notify resort_commit; commit`;

// A restore makes the tables afresh, so they have new ids, in this cluster or another.
const COPY_ID = sql`
  select concat_ws(':', system_identifier, current_database(), 'resort'::regclass::oid) as id
  from pg_control_system()`;
// Foreign keys come last in a dump, after every row and counter.
const IS_BEING_RESTORED = sql`
  select from pg_stat_activity where datname = current_database() and application_name = 'pg_restore'
  union all
  select where not exists
    (select from pg_constraint where conrelid = 'sessions'::regclass and contype = 'f')`;

const skipNumbers = (db, { table, key, to }) =>
  sql`select setval(counter, greatest(nextval(counter), ${to}))
    from pg_get_serial_sequence(quote_ident(${table}), ${key}) as counter`.execute(db);

// Sums and counts come as text by default; ours all fit a JavaScript number.
const NUMBER_TYPES = [pg.types.builtins.INT8, pg.types.builtins.NUMERIC];
const types = {
  getTypeParser: (oid, format) =>
    NUMBER_TYPES.includes(oid) ? Number : pg.types.getTypeParser(oid, format),
};

class Client extends pg.Client {
  query(text, values, ...rest) {
    return super.query(text, values?.map(toColumnValue), ...rest);
  }
}

/** Relays notifications to `signals`, reconnecting for as long as it takes. Returns how to stop. */
async function listen(options, signals, log) {
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    client = new pg.Client(options);
    client.on('error', (err) => log.warn({ err }, 'lost the connection to PostgreSQL'));
    client.on('notification', ({ channel, payload }) =>
      channel === 'resort_commit'
        ? signals.emit('commit')
        : signals.emit('broadcast', JSON.parse(payload)),
    );
    client.once('end', () => {
      if (!stopped)
        retry = setTimeout(() => connect().catch(() => client.end()), RECONNECT_MS).unref();
    });
    await client.connect();
    await client.query('listen resort_commit; listen resort_broadcast');
    // Another server may have written while nobody here was listening.
    signals.emit('commit');
  }

  function stop() {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  }

  await connect().catch(async (cause) => {
    await stop();
    throw new Error(`Could not reach the PostgreSQL database in DATABASE_URL: ${cause.message}`, {
      cause,
    });
  });
  return stop;
}

export async function openPostgres(connectionString, log) {
  const options = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STALLED_WRITER_MS,
    keepAlive: true,
  };
  const signals = new EventEmitter();
  const stopListening = await listen(options, signals, log);

  const pool = new pg.Pool({ ...options, types, Client });
  // A dropped connection also fails its query, which is where it gets reported.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const reader = new Kysely({ dialect: new PostgresDialect({ pool }) });

  return {
    reader,
    pool,
    signals,
    broadcast: (message) => sql`select pg_notify('resort_broadcast', ${message})`.execute(reader),
    copyId: async () => (await COPY_ID.execute(reader)).rows[0].id,
    isBeingRestored: async () => (await IS_BEING_RESTORED.execute(reader)).rows.length > 0,
    skipNumbers,
    // PostgreSQL's own vacuum and checkpoints see to these.
    scrub() {},
    makeShrinkable() {},

    inTransaction: (work) =>
      reader.connection().execute(async (db) => {
        try {
          await BEGIN.execute(db);
          await work(db);
          await COMMIT.execute(db);
        } catch (error) {
          await sql`rollback`.execute(db).catch(() => {});
          throw error;
        }
      }),

    close: () => Promise.all([stopListening(), pool.end()]),
  };
}
