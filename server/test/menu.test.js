import assert from 'node:assert/strict';
import { test } from 'node:test';

import { orderSchema } from '@concierge/rules/orders/schemas';

import { placeOrder } from '../controllers/orders/place.js';
import { admit } from '../middleware/admit.js';
import { guests } from '../routes/roles.js';
import { line, orderBody } from './support/orders.js';
import { ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

test('guests and staff get the same menu, however it is compressed', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const plain = await anna.get('/menu').set('Accept-Encoding', 'identity').expect(200);

  assert.equal(plain.headers['content-encoding'], undefined);
  assert.deepEqual(
    plain.body.outlets.map(({ name }) => name),
    ['Kitchen', 'Juice Bar', 'Beach Club Bar', 'Restaurant'],
  );
  assert.equal(plain.body.items[0].modifiers[0].options[0].priceIdr, 15_000);
  for (const [accepted, used] of [
    ['gzip, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
  ]) {
    await cook
      .get('/menu')
      .set('Accept-Encoding', accepted)
      .expect('Content-Encoding', used)
      .expect(200, plain.body);
  }
});

test('the ETag holds until the menu changes, and nothing archived is sent', async (t) => {
  const resort = await resortFor(t);
  const [anna, admin] = [await resort.as('anna'), await resort.as('admin')];
  const { etag } = (await anna.get('/menu')).headers;
  const revalidate = () =>
    anna.get('/menu').set({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' });
  await revalidate().expect(304);

  await admin.patch(`/staff/menu-items/${ids.lassi}`, { archived: true }).expect(200);
  await admin.patch(`/staff/menu-items/${ids.coconut}`, { available: false }).expect(200);

  const { items } = (await revalidate().expect(200)).body;
  assert.equal(
    items.find(({ id }) => id === ids.lassi),
    undefined,
  );
  assert.equal(items.find(({ id }) => id === ids.coconut).available, false);
});

test('a dish that sells out while an order waits its turn still blocks that order', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  await anna.get('/menu').expect(200);
  const admitted = await admit(resort.ctx, { method: 'GET', allow: guests }, anna.token);

  await cook.patch(`/staff/menu-items/${ids.coconut}`, { available: false }).expect(200);

  await assert.rejects(placeOrder(admitted, orderSchema.parse(orderBody([line('coconut')]))), {
    error: 'item_unavailable',
  });
});
