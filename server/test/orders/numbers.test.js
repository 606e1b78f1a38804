import assert from 'node:assert/strict';
import { test } from 'node:test';

import { updateRow } from '../../models/rows.js';
import { placeOrder } from '../support/orders.js';
import { resortFor } from '../support/startResort.js';

test('numbers start again after 999, and never give out that of an open order', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const place = () => placeOrder(anna);
  const cancel = ({ id }) => anna.post(`/orders/${id}/cancel`).expect(200);
  const [first, second, third, latest] = [
    await place(),
    await place(),
    await place(),
    await place(),
  ];
  assert.deepEqual([first.number, second.number, third.number], [1, 2, 3]);
  await resort.ctx.database.write((db) => updateRow(db, 'orders', latest.id, { number: 999 }));

  assert.equal((await place()).number, 1000);
  await cancel(first);
  assert.equal((await place()).number, 1);
  assert.equal((await place()).number, 4);
});
