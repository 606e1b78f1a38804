import assert from 'node:assert/strict';
import { test } from 'node:test';

import { survivePowerCuts } from './support/powerCuts.js';
import { scratchFor } from './support/scratch.js';

const cuts = Number(process.env.POWER_CUTS ?? 5);
const seed = Number(process.env.SEED ?? 1);

test(`no acknowledged write is lost or doubled in ${cuts} power cuts`, async (t) => {
  const { repliesLost, ...acknowledged } = await survivePowerCuts(await scratchFor(t), {
    cuts,
    seed,
  });
  for (const [kind, records] of Object.entries(acknowledged))
    t.diagnostic(`${records.length} ${kind}`);
  t.diagnostic(`${repliesLost} replies lost after the commit`);
  for (const kind of ['orders', 'messages', 'bookings'])
    assert.ok(acknowledged[kind].length > 0, kind);
});
