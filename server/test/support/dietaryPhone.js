import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { editOf, stampAfter, withNewer } from '@concierge/rules/dietarySync';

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
  let loseNextReply = false;
  const receive = (other) => (record = withNewer(record, other));

  const call = (method) => async (path, body) => {
    const data = await send(method, path, body);
    if (!loseNextReply) return { data };
    [online, loseNextReply] = [false, false];
    throw Object.assign(new Error('The reply was lost'), { status: 0 });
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
    entries,
    listen,
    reconnect,
    close: outbox.close,
    disconnect: () => (online = false),
    loseReply: () => (loseNextReply = true),
    keepReplies: () => (loseNextReply = false),
    async edit(values, id) {
      await outbox.add('dietary', { guestId: record.id, edit: editOf(view(), values, now()) }, id);
      await drain();
    },
    /** Sends the oldest lost edit again. `onResend` hears its old and new ids. */
    async sendAgain(onResend) {
      const { id, payload } = entries().find(({ state }) => state === 'unsettled') ?? {};
      if (!id) return;
      const edit = { ...payload.edit, dietaryUpdatedAt: stampAfter(record, now()) };
      onResend(id, await outbox.resend(id, { ...payload, edit }));
      await drain();
    },
  };
}
