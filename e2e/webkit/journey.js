import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PASSWORD } from '../../server/test/support/sampleResort.js';
import { resortFor } from '../../server/test/support/startResort.js';
import { openWebKit } from './browser.js';

test('in WebKit, a guest signs in, orders to the board, writes, and reloads', async (t) => {
  const resort = await resortFor(t);

  const cook = await openWebKit(t, `${resort.url}/app/staff-sign-in`);
  await cook.type(/^Username$/, 'kitchen');
  await cook.type(/^Password$/, PASSWORD);
  await cook.press(/^Sign in$/);
  await cook.sees('Live');

  const anna = await openWebKit(t, `${resort.url}/app/sign-in#K7MP4XQ2`);
  await anna.type(/^Last name$/, 'Mueller');
  await anna.press(/^Sign in$/);
  await anna.press(/^Order$/);
  await anna.press(/^Add Chicken satay/);
  await anna.type(/^Note for the kitchen/, 'Extra lime');
  await anna.back();
  await anna.press(/^Add Young coconut/);
  await anna.press(/View cart/);
  await anna.press(/Place order/);
  await anna.sees('Order placed');

  await cook.sees('Young coconut');
  await cook.press(/^Accept/);
  await anna.sees('Order accepted');

  await anna.go(`${resort.url}/app/thread/front`);
  await anna.type(/^Message$/, 'Two more towels, please');
  await anna.press(/^Send$/);
  await anna.sees('Sent');
  await anna.reload();
  await anna.sees('Two more towels, please');
  const stored = await resort.db.selectFrom('messages').select('body').execute();
  assert.deepEqual(
    stored.map(({ body }) => body),
    ['Two more towels, please'],
  );
});
