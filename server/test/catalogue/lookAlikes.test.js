import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

test('a villa, spot or section is not made twice by another way of writing it', async (t) => {
  const admin = await (await resortFor(t)).as('admin');
  await admin.post('/staff/villas', { number: '07' }).expect(400);
  await admin.post('/staff/villas', { number: 'Villa 07' }).expect(400);
  await admin.post('/staff/villas', { number: '70' }).expect(201);

  await admin.post('/staff/spots', { label: 'sunbed 3', area: 'pool' }).expect(400);
  await admin.post('/staff/spots', { label: 'Sun bed 3', area: 'Beach Club' }).expect(201);
  await admin.post('/staff/spots', { label: 'Old jetty', area: 'Harbour' }).expect(201);
  await admin.patch(`/staff/spots/${ids.retiredSpot}`, { active: true }).expect(400);

  const dish = { outletId: ids.mainKitchen, name: 'Rendang', priceIdr: 120_000, section: 'mains' };
  assert.equal((await admin.post('/staff/menu-items', dish).expect(201)).body.section, 'Mains');
  const alone = await admin.patch(`/staff/menu-items/${ids.papayaSalad}`, { section: 'SALADS' });
  assert.equal(alone.body.section, 'SALADS');
});
