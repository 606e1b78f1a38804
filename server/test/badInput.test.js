// Takes each route's good input from the access table, and spoils it one field at a time: first with
// values that are surely wrong, then with seeded ones that may or may not be.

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

const TOO_LONG = 'x'.repeat(10_000);
const AWKWARD = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', '\0', '%', "'; --", '__proto__', 'constructor', '🏝️'.repeat(900), TOO_LONG],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '1970-01-01', '9999-12-31T23:59:59-14:00', '24:00'],
  ...[ids.nothing, ids.anna, ids.ren, ids.villa7, ids.kitchen, ids.coconut, ids.massage],
];

/** By the type of the good value, which an optional field may lack. */
const SURELY_WRONG = {
  string: [[[]], TOO_LONG],
  number: [[[]], 'many', -1, 0.5, 1e308],
  boolean: [[[]], 'perhaps'],
  object: [7, 'all'],
  undefined: [[[]], TOO_LONG],
};

const schemaOf = (row) => routes.find(({ route }) => route === row.route).input;

/** An address or a form can carry only text. */
const isText = (row, name) =>
  row.attach || row.route.startsWith('GET') || row.route.includes(`:${name}`);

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

/** The fields that the route's schema knows, optional ones included. Others are ignored. */
function pathsFor(row, good) {
  const known = Object.keys(schemaOf(row).shape ?? good);
  // An `id` comes from the path and a `file` from the upload, so no other is read.
  const optional = known.filter((field) => !(field in good) && !['id', 'file'].includes(field));
  return [
    ...pathsIn(good).filter(([field]) => known.includes(field)),
    ...optional.map((field) => [field]),
  ];
}

function wrongInputs(row, good) {
  return pathsFor(row, good).flatMap((path) => {
    const type = typeof path.reduce((value, key) => value[key], good);
    // Sent as text, a list is just another word.
    const values = SURELY_WRONG[type].filter(
      (value) => !(isText(row, path[0]) && Array.isArray(value)),
    );
    const isCredit = (value) => value === -1 && row.mayBeNegative === path[0];
    return values.filter((value) => !isCredit(value)).map((value) => replaced(good, path, value));
  });
}

function awkwardInputs(row, good) {
  const paths = pathsFor(row, good);
  const bad = fc.oneof(
    { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
    fc.jsonValue({ maxDepth: 2 }),
  );
  const samples = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...paths), bad)), {
    seed: SEED + row.route.length,
    numRuns: TRIES_PER_ROUTE,
  });
  return samples.map(([path, value]) => replaced(good, path, value));
}

function asSent(row, input) {
  const toText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
  return Object.fromEntries(
    Object.entries(input).map(([name, value]) => [name, isText(row, name) ? toText(value) : value]),
  );
}

/** Sends inputs as the row's first caller. None may fault the server, and a refusal changes nothing. */
async function prepare(resort, row) {
  const [caller] = row.allowed;
  const client = await clientFor(resort, caller);
  const given =
    typeof row.input === 'function' ? await row.input(resort, { caller, client }) : row.input;
  const call = row.route.startsWith('WS') ? overSocket : overHttp;
  let before = await dumpTables(resort.db, BOOKKEEPING);

  async function send(input) {
    const { outcome, text } = await call(client, row, asSent(row, input));
    const shown = JSON.stringify(input).replaceAll(TOO_LONG, 'x…').slice(0, 400);
    const story = `${shown} gave ${text.slice(0, 200)}`;
    assert.ok(outcome && !SERVER_FAULTS.includes(outcome), story);

    const after = await dumpTables(resort.db, BOOKKEEPING);
    if (outcome !== 'allowed') assert.deepEqual(after, before, story);
    before = after;
    return { outcome, story };
  }
  return { good: given ?? {}, send };
}

// A route without a schema is given no input, and photos.test.js tries bad files.
const takesFields = (row) => schemaOf(row) && (row.input || !row.attach);

for (const row of rows.filter(takesFields)) {
  test(`${row.route} refuses wrong input, and changes nothing`, () =>
    onFreshResort(row, async (resort) => {
      const { good, send } = await prepare(resort, row);

      const wrong = wrongInputs(row, good);
      assert.notEqual(wrong.length, 0);
      const accepted = [];
      for (const input of wrong) {
        const { outcome, story } = await send(input);
        if (outcome === 'allowed') accepted.push(story);
      }
      assert.deepEqual(accepted, []);
      // Or they might all have been refused for some other reason.
      const { outcome, story } = await send(good);
      assert.equal(outcome, 'allowed', story);
    }));

  test(`${row.route} meets awkward input without a fault or a half-made change`, () =>
    onFreshResort(row, async (resort) => {
      const { good, send } = await prepare(resort, row);
      for (const input of awkwardInputs(row, good)) await send(input);
    }));
}
