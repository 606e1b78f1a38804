import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR } from '@concierge/rules/resortTime';
import { sql } from 'kysely';

import { ids, PASSWORD } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

test('a full disk is a clear error that saves nothing, and the same write succeeds once there is room', async (t) => {
  const resort = await resortFor(t, undefined, { embedded: true, expectFaults: true });
  const anna = await resort.as('anna');
  // SQLite reports its page limit exactly as it reports a full disk.
  const limitPages = (pages) =>
    resort.ctx.database.write((db) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(db));
  const lines = Array(50).fill({ itemId: ids.coconut, qty: 1, note: 'No straw. '.repeat(40) });
  const order = { clientId: randomUUID(), destinationType: 'villa', lines };

  await limitPages(1);
  const { body } = await anna.post('/orders', order).expect(507);
  assert.equal(body.error, 'storage_full');
  assert.match(body.message, /out of space/);
  assert.equal((await anna.get('/charges')).body.totalIdr, 0);

  await limitPages(1_000_000);
  await anna.post('/orders', order).expect(201);
  assert.equal((await anna.get('/charges')).body.totalIdr, 2_000_000);
});

test('the log is JSON, and holds no token, code, password, message or dietary data', async (t) => {
  const resort = await resortFor(t);
  const { nobody } = resort;
  const { token } = (await nobody.post('/auth/session', { code: 'K7MP4XQ2', lastName: 'Müller' }))
    .body;
  const anna = resort.withToken(token);
  await nobody.get('/app/sign-in?code=K7MP4XQ2');
  await nobody.post('/auth/session', { code: 'K7MP4XQ2', lastName: 'Wrong' });
  await nobody.post('/auth/session', { username: 'nobody', password: PASSWORD });
  await anna.socket();
  await anna.get('/spots/TAG9DEAD');
  await anna.post('/messages', { clientId: randomUUID(), department: 'front', body: 'my secret' });
  await anna.post('/messages').type('json').send('{"body": my secret');
  await anna.patch('/guest/dietary', { dietary: ['allergy_lupin'], dietaryUpdatedAt: 'never' });

  assert.ok(resort.logLines.length > 0);
  for (const line of resort.logLines) {
    assert.ok(JSON.parse(line).level);
    assert.doesNotMatch(
      line,
      new RegExp([token, 'K7MP4XQ2', 'TAG9DEAD', PASSWORD, 'secret', 'lupin'].join('|')),
    );
  }
});

test('staff read their board while a write is stuck, even when their session’s use is due to be noted', async (t) => {
  const resort = await resortFor(t);
  const kitchen = await resort.as('kitchen');
  let release;
  await new Promise((started) =>
    resort.ctx.database.write(() => new Promise((resolve) => started((release = resolve)))),
  );
  resort.clock.advance(HOUR);

  try {
    await kitchen.get('/staff/tickets').timeout(10_000).expect(200);
    await kitchen.socket();
  } finally {
    release();
  }
});
