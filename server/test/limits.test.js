import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { to } from '../controllers/audiences.js';
import { transaction } from '../controllers/transaction.js';
import { times } from './support/generatedResort.js';
import { ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const note = (more) => ({ clientId: randomUUID(), department: 'front', body: 'Hello', ...more });

test('a body that is too large, too deep or not JSON is refused', async (t) => {
  const anna = await (await resortFor(t)).as('anna');
  const refusal = async (body) => {
    const response = await anna.post('/messages').type('json').send(body);
    return [response.status, response.body.error];
  };

  assert.deepEqual(await refusal(note({ extra: 'x'.repeat(1024 * 1024) })), [413, 'too_large']);
  assert.deepEqual(await refusal(`{"extra":${'['.repeat(200_000)}${']'.repeat(200_000)}}`), [
    400,
    'invalid_request',
  ]);
  for (const body of ['{"body":', '[]', '"text"', note({ body: 'a\0b' })]) {
    assert.deepEqual(await refusal(body), [400, 'invalid_request']);
  }
  await anna.post('/messages', note({ extra: 'x'.repeat(900_000) })).expect(201);
});

test('a session may write 300 times a minute, by HTTP and socket together, and can still read', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const socket = await anna.socket();
  socket.send('message.send', note());
  await socket.next('ack');
  for (let sent = 1; sent < 300; sent += 23) {
    await Promise.all(times(23, () => anna.post('/messages', note()).expect(201)));
  }

  const { body, headers } = await anna.post('/messages', note()).expect(429);
  assert.equal(body.error, 'too_many_attempts');
  assert.ok(headers['retry-after'] >= 1 && headers['retry-after'] <= 60);
  await anna.get('/threads').expect(200);
  await (await resort.as('ren')).post('/messages', note()).expect(201);
});

test('a frame over 64 kB closes its socket', async (t) => {
  const socket = await (await (await resortFor(t)).as('anna')).socket();
  socket.send('message.send', note({ body: 'x'.repeat(70_000) }));
  assert.equal(await socket.closed, 1009);
});

test('an eleventh socket on one session closes the oldest', async (t) => {
  const anna = await (await resortFor(t)).as('anna');
  const sockets = [];
  for (let count = 0; count < 11; count += 1) sockets.push(await anna.socket());
  assert.equal(await sockets[0].closed, 4429);
  sockets[1].send('ping');
  await sockets[1].next('pong');
});

test('a client too slow to read is dropped, and others carry on', async (t) => {
  const resort = await resortFor(t);
  const slow = await (await resort.as('anna')).socket();
  const quick = await (await resort.as('jonas')).socket();
  const announceMegabyte = transaction((tx) =>
    tx.announce('bulk', 'x'.repeat(2 ** 20), [to.stay(ids.mullerStay)]),
  );

  slow.raw.pause();
  for (let count = 0; count < 24; count += 1) {
    await announceMegabyte(resort.ctx);
    await quick.next('bulk');
  }
  slow.raw.resume();
  assert.equal(await slow.closed, 1006);
  assert.ok(slow.frames.length < 24);
});

test('a forwarded address counts only with TRUST_PROXY', async (t) => {
  async function statusAfterFloodFromElsewhere(settings) {
    const { nobody } = await resortFor(t, undefined, settings);
    const signIn = (address, code) =>
      nobody.post('/auth/session', { code, lastName: 'Tanaka' }).set('X-Forwarded-For', address);
    for (let round = 0; round < 10; round += 1) {
      await Promise.all(times(30, (index) => signIn('192.0.2.1', `WRONG${round}${index + 10}`)));
    }
    return (await signIn('192.0.2.2', 'R4TN9WC6')).status;
  }
  assert.equal(await statusAfterFloodFromElsewhere({}), 429);
  assert.equal(await statusAfterFloodFromElsewhere({ trustProxy: '1' }), 200);
});

test('pages and replies carry their security headers', async (t) => {
  const { nobody } = await resortFor(t);
  const page = (await nobody.get('/app/sign-in')).headers;
  assert.match(
    page['content-security-policy'],
    /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/,
  );
  assert.match(page['content-security-policy'], /connect-src [^;]* wss:\/\/127\.0\.0\.1:\d+;/);
  assert.equal(page['referrer-policy'], 'no-referrer');
  const reply = (await nobody.get('/resort')).headers;
  assert.equal(reply['cache-control'], 'no-store');
  assert.equal(reply['x-content-type-options'], 'nosniff');

  for (const path of [
    '/app/..%2fpackage.json',
    '/app/%E0%A4%A.js',
    '/app/a%00.js',
    '/app/gone.js',
    '/nowhere',
  ]) {
    const { status, body } = await nobody.get(path);
    assert.ok([400, 404].includes(status) && body.error, `${path} gave ${status}`);
  }
});
