import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const crashesIn = (resort) => resort.logLines.filter((line) => line.includes('the app crashed'));

test('a crash keeps its place in the code, and nothing about the guest', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const stack = [
    `TypeError: Anna Müller <anna@example.com> ${ids.anna} ${anna.token}`,
    '    at Cart (http://192.168.1.20:3000/app/_expo/static/js/web/cart-9f2c.js:3:1480)',
    '    at render (address at /data/user/0/index.android.bundle:1:90210)',
  ].join('\n');
  const report = { name: 'TypeError', stack, platform: 'web', appVersion: '1.0.0' };
  await anna.post('/diagnostics', { ...report, guestId: ids.anna }).expect(202);

  const { level, time, msg, ...kept } = JSON.parse(crashesIn(resort)[0]);
  assert.deepEqual(kept, {
    crash: {
      name: 'TypeError',
      frames: ['cart-9f2c.js:3:1480', 'index.android.bundle:1:90210'],
      platform: 'web',
      appVersion: '1.0.0',
    },
  });
});

test('reports are bounded in size and in rate', async (t) => {
  const resort = await resortFor(t);
  await resort.nobody.post('/diagnostics', { stack: 'x'.repeat(8001) }).expect(400);

  const flood = Array.from({ length: 70 }, () => resort.nobody.post('/diagnostics', {}));
  const statuses = (await Promise.all(flood)).map(({ status }) => status);
  assert.deepEqual(new Set(statuses), new Set([202, 429]));
  assert.ok(crashesIn(resort).length <= 60);
});
