import assert from 'node:assert/strict';
import { test } from 'node:test';

import { prepared } from '../models/database/prepared.js';
import { ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

test('a prepared query takes new values each time, and throws if one is missing', async (t) => {
  const { db } = await resortFor(t);
  const find = prepared((db, { id }) => db.selectFrom('guests').select('id').where('id', '=', id));

  for (const id of [ids.anna, ids.mia]) assert.deepEqual(await find(db, { id }), [{ id }]);
  assert.deepEqual(await find(db, { id: null }), []);
  await assert.rejects(find(db, { guestId: ids.anna }), /not given “id”/);
});
