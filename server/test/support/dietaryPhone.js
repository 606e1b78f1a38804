import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { editAgain, isEmptyEdit } from '@concierge/rules/dietary/edits';
import { withNewer } from '@concierge/rules/dietary/sync';

import { createDietaryKinds, withUnsent } from '../../../mobile/src/services/dietaryOutbox.js';
import { createOutbox } from '../../../mobile/src/services/outbox.js';
import { memoryStorage } from '../../../mobile/test/support/memoryStorage.js';

/**
 * A phone that keeps one person's needs with the app's own outbox, and hears of changes only
 * through replies and the socket. `send(method, path, body)` resolves with the server's reply.
 */
export async function startPhone({ client, record, now, send }) {
  let socket;
  let lastId;
  let online = false;
  let nextLoss = null;
  const receive = (other) => (record = withNewer(record, other));

  const call = (method) => async (path, body) => {
    const data = nextLoss !== 'request' && (await send(method, path, body));
    if (!nextLoss) return { data };
    [online, nextLoss] = [false, null];
    throw Object.assign(new Error('No reply came'), { status: 0 });
  };
  const outbox = createOutbox({
    kinds: createDietaryKinds({
      api: { patch: call('patch'), post: call('post') },
      onRecord: receive,
    }),
    storage: memoryStorage(),
    newId: randomUUID,
    isOnline: () => online,
    now,
  });
  const entries = () => outbox.store.getState().entries;
  const view = () => withUnsent(record, entries());

  async function drain() {
    while (online && entries().some(({ state }) => state === 'waiting')) await setImmediate();
  }

  /** Reconnects, which replays what was missed, and takes in the events. */
  async function listen() {
    if (!online) return;
    socket = await client.socket(lastId);
    if (socket.hello.lastId > lastId) await replayed();
    for (const { type, data } of socket.frames) if (type === 'guest.dietary') receive(data);
    lastId = socket.hello.lastId;
    socket.close();
  }

  const replayed = async () => {
    while (socket.frames.at(-1).id !== socket.hello.lastId) await socket.next('guest.dietary');
  };

  async function reconnect() {
    online = true;
    outbox.wake();
    await drain();
    await listen();
  }

  await outbox.open();
  await reconnect();
  return {
    view,
    heard: () => record,
    entries,
    listen,
    reconnect,
    close: outbox.close,
    disconnect: () => (online = false),
    loseRequest: () => (nextLoss = 'request'),
    loseReply: () => (nextLoss = 'reply'),
    loseNothing: () => (nextLoss = null),
    async save(edit) {
      if (isEmptyEdit(edit)) return;
      await outbox.add('dietary', { guestId: record.id, edit });
      await drain();
    },
    /** Sends the oldest lost edit again. */
    async sendAgain() {
      const { id, payload } = entries().find(({ state }) => state === 'unsettled') ?? {};
      if (!id) return;
      await outbox.resend(id, { ...payload, edit: editAgain(record, payload.edit, now()) });
      await drain();
    },
  };
}
