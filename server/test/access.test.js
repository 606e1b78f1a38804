// Calls every route as every kind of caller. Each file in access/ exports `rows`:
//
//   route     As in the route table.
//   allowed   The callers (support/callers.js) who succeed, each on a fresh resort.
//   hidden    Those who get 404, because the record is someone else's. All others get 401 or 403.
//   input     The path's parameters and the body or query, in one object; or an async function
//             `(resort, {caller, client})` that sets the scene and returns it.
//   attach    `[field, bytes, fileName]` for an upload.
//   resort    A function that changes the sample resort file before it is loaded.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventsAfter, newestEventId } from '../models/events.js';
import { routes } from '../routes/index.js';
import { clientFor, EVERYONE, PARTY } from './support/callers.js';
import { onFreshResort, overHttp, overSocket, rows } from './support/routeCalls.js';
import { ids } from './support/sampleResort.js';

async function call(resort, row, caller, input) {
  const client = await clientFor(resort, caller);
  const given = typeof input === 'function' ? await input(resort, { caller, client }) : input;
  const after = await newestEventId(resort.db);
  const poses = PARTY.includes(caller) && !row.route.includes('/auth/');
  const send = row.route.startsWith('WS') ? overSocket : overHttp;
  const reply = await send(client, row, { ...(poses && { guestId: ids.ren }), ...given });
  return { ...reply, poses, events: await eventsAfter(resort.db, { after }) };
}

function refusalFor(row, caller) {
  if (row.hidden?.includes(caller)) return 'not_found';
  return { nobody: 'signed_out', endedStay: 'stay_ended' }[caller] ?? 'forbidden';
}

async function checkRefused(resort, row, callers) {
  // The scene is set once: no refusal may change it.
  let scene;
  const input = (...given) =>
    (scene ??= typeof row.input === 'function' ? row.input(...given) : row.input);

  for (const caller of callers) {
    const { outcome, events, text } = await call(resort, row, caller, input);
    assert.equal(outcome, refusalFor(row, caller), `as ${caller}: ${text}`);
    assert.deepEqual(events, [], `as ${caller}, a refused call announced something`);
  }
}

async function checkAllowed(resort, row, caller) {
  const { outcome, text, poses, events } = await call(resort, row, caller, row.input);
  assert.equal(outcome, 'allowed', `as ${caller}: ${text}`);
  if (poses) {
    const trace = text + JSON.stringify(events);
    assert.ok(!trace.includes(ids.ren), `as ${caller}, a guestId in the body changed who acted`);
  }
}

test('every route has a row, and every row a route', () => {
  const namesIn = (list) => new Set(list.map(({ route }) => route));
  const [served, listed] = [namesIn(routes), namesIn(rows)];
  assert.deepEqual(
    [...served].filter((route) => !listed.has(route)),
    [],
  );
  assert.deepEqual(
    [...listed].filter((route) => !served.has(route)),
    [],
  );
});

for (const row of rows) {
  test(row.route, async () => {
    const refused = EVERYONE.filter((caller) => !row.allowed.includes(caller));
    await onFreshResort(row, (resort) => checkRefused(resort, row, refused));
    for (const caller of row.allowed) {
      await onFreshResort(row, (resort) => checkAllowed(resort, row, caller));
    }
  });
}
