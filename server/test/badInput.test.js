// Takes each route's good input from the access table, and spoils it in seeded ways.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { routes } from '../routes/index.js';
import { clientFor } from './support/callers.js';
import { dumpTables } from './support/dumpTables.js';
import { onFreshResort, overHttp, overSocket, rows } from './support/routeCalls.js';
import { ids } from './support/sampleResort.js';

const SEED = Number(process.env.SEED ?? 1);
const TRIES_PER_ROUTE = Number(process.env.TRIES ?? 25);
const SERVER_FAULTS = ['server_error', 'unavailable', 'storage_full'];
// A refused sign-in is counted, and a session notes its use.
const BOOKKEEPING = ['attempts', 'sessions', 'write_counts'];

const AWKWARD = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', '\0', '%', "'; --", '__proto__', 'constructor', '🏝️'.repeat(900), 'x'.repeat(5000)],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '1970-01-01', '9999-12-31T23:59:59-14:00', '24:00'],
  ...[ids.nothing, ids.anna, ids.ren, ids.villa7, ids.kitchen, ids.coconut, ids.massage],
];

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...pathsIn(value[key]).map((path) => [key, ...path]),
  ]);
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, replacement),
  });
}

function spoiledInputs(good, { route, fields }) {
  const paths = [...pathsIn(good), ...fields.map((field) => [field])];
  if (paths.length === 0) return [];
  const bad = fc.oneof(
    { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
    fc.jsonValue({ maxDepth: 2 }),
  );
  const samples = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...paths), bad)), {
    seed: SEED + route.length,
    numRuns: TRIES_PER_ROUTE,
  });
  return samples.map(([path, value]) => replaced(good, path, value));
}

/** The names that a route's schema knows, so that optional ones are spoiled too. */
const fieldsOf = (row) =>
  Object.keys(routes.find(({ route }) => route === row.route).input?.shape ?? {});

/** An address or a form can carry only text. */
function asSent(row, input) {
  const isText = (name) =>
    row.attach || row.route.startsWith('GET') || row.route.includes(`:${name}`);
  const toText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
  return Object.fromEntries(
    Object.entries(input).map(([name, value]) => [name, isText(name) ? toText(value) : value]),
  );
}

for (const row of rows) {
  test(`bad input to ${row.route} is refused and changes nothing`, () =>
    onFreshResort(row, async (resort) => {
      const [caller] = row.allowed;
      const client = await clientFor(resort, caller);
      const good =
        typeof row.input === 'function' ? await row.input(resort, { caller, client }) : row.input;
      const send = row.route.startsWith('WS') ? overSocket : overHttp;

      let before = await dumpTables(resort.db, BOOKKEEPING);
      for (const input of spoiledInputs(good ?? {}, { route: row.route, fields: fieldsOf(row) })) {
        const { outcome, text } = await send(client, row, asSent(row, input));
        const story = `${JSON.stringify(input).slice(0, 400)} gave ${text.slice(0, 200)}`;
        assert.ok(outcome && !SERVER_FAULTS.includes(outcome), story);

        const after = await dumpTables(resort.db, BOOKKEEPING);
        if (outcome !== 'allowed') assert.deepEqual(after, before, story);
        before = after;
      }
      await resort.nobody.get('/health').expect(200);
    }));
}
