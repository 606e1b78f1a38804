import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { POSTINGS_PER_PAGE } from '../../models/charges/postings.js';
import { placeOrder } from '../support/orders.js';
import { resortFor } from '../support/startResort.js';

test('the list of exports offers another page only when there is one', async (t) => {
  const resort = await resortFor(t);
  const [anna, front] = [await resort.as('anna'), await resort.as('front')];
  async function exportACharge() {
    await placeOrder(anna);
    await front.post('/staff/postings', { clientId: randomUUID() }).expect(201);
  }
  async function page(query = '') {
    const { postings, hasMore } = (await front.get(`/staff/postings${query}`).expect(200)).body;
    return [postings.length, hasMore];
  }

  for (let made = 0; made < POSTINGS_PER_PAGE; made += 1) await exportACharge();
  assert.deepEqual(await page(), [POSTINGS_PER_PAGE, false]);

  await exportACharge();
  assert.deepEqual(await page(), [POSTINGS_PER_PAGE, true]);
  assert.deepEqual(await page('?before=2'), [1, false]);
});
