// The app's own outbox, HTTP client and socket client, against the real server, over bad Wi-Fi.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { createHttp } from '../../mobile/src/services/http.js';
import { createOutbox } from '../../mobile/src/services/outbox.js';
import { createRealtime } from '../../mobile/src/services/realtime.js';
import { memoryStorage } from '../../mobile/test/support/memoryStorage.js';
import { startBadProxy } from './support/badProxy.js';
import { ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const EACH = 30;
const PATIENCE_MS = 400;
const retry = { firstMs: 5, longestMs: 40 };
const timings = {
  helloWithinMs: PATIENCE_MS,
  pingAfterQuietMs: 50,
  pongWithinMs: PATIENCE_MS,
  retry,
};

async function until(t, isDone) {
  while (!isDone()) await sleep(20, null, { signal: t.signal });
}

async function launchOutbox(t, { url, token, disk }) {
  const http = createHttp({ baseURL: url, getToken: () => token, timeout: PATIENCE_MS });
  const kind = (lane, path) => ({
    lane,
    send: async ({ id, payload }) => (await http.post(path, { ...payload, clientId: id })).data,
  });
  const outbox = createOutbox({
    kinds: { message: kind('messages', '/messages'), order: kind('orders', '/orders') },
    storage: memoryStorage(disk),
    key: 'anna',
    now: Date.now,
    newId: randomUUID,
    isOnline: () => true,
    retry,
  });
  t.after(outbox.close);
  await outbox.open();
  return outbox;
}

async function listen(t, { url, token }) {
  const heard = { 'message.new': [], 'order.status': [], resyncs: 0 };
  const realtime = createRealtime({
    openSocket: (since) =>
      new WebSocket(`${url}/ws?token=${token}${since === null ? '' : `&since=${since}`}`),
    onEvent: (type, data) => heard[type]?.push(data),
    onResync: () => (heard.resyncs += 1),
    onHello() {},
    onLiveChange() {},
    onRefused() {},
    onSessionEnd: assert.fail,
    timings,
  });
  t.after(realtime.stop);
  realtime.wake();
  await until(t, () => heard.resyncs === 1);
  return heard;
}

for (const seed of [1, 2, 3]) {
  test(`everything arrives once and in order (seed ${seed})`, { timeout: 120_000 }, async (t) => {
    const resort = await resortFor(t);
    const proxy = await startBadProxy(resort.url, { seed });
    t.after(proxy.stop);
    const anna = await resort.as('anna');
    const phone = { url: proxy.url, token: anna.token, disk: new Map() };
    const heard = await listen(t, phone);

    const numbers = Array.from({ length: EACH }, (_, index) => `No. ${index + 1}`);
    let outbox = await launchOutbox(t, phone);
    for (const [index, text] of numbers.entries()) {
      const lines = [{ itemId: ids.coconut, qty: 1, note: text }];
      await outbox.add('message', { department: 'kitchen', body: text });
      await outbox.add('order', { destinationType: 'villa', lines });
      await sleep(15);
      // The app is killed now and then, with calls still in the air.
      if (index % 10 === 5) outbox = await outbox.close().then(() => launchOutbox(t, phone));
    }
    await until(t, () => outbox.store.getState().entries.length === 0);
    await until(t, () => heard['message.new'].length + heard['order.status'].length >= 2 * EACH);

    const bodies = heard['message.new'].map(({ body }) => body);
    const notes = heard['order.status'].map(({ lines }) => lines[0].note);
    assert.deepEqual({ bodies, notes }, { bodies: numbers, notes: numbers });
    assert.equal(heard.resyncs, 1);
    assert.equal((await resort.db.selectFrom('messages').select('id').execute()).length, EACH);
    assert.equal((await anna.get('/charges')).body.totalIdr, EACH * 40_000);
    assert.ok(Object.values(proxy.faults).every((count) => count > 0));
    t.diagnostic(JSON.stringify(proxy.faults));
  });
}
