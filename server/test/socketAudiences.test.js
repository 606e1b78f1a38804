// Makes every write in the access matrix while every kind of caller listens, then has each of them
// fetch whatever they heard.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resortDate } from '@concierge/rules/resortTime';

import { clientFor, GUESTS, STAFF } from './support/callers.js';
import { onFreshResort, overHttp, overSocket, rows } from './support/routeCalls.js';
import { UTC_OFFSET } from './support/sampleResort.js';

const thread = ({ threadId }) => [[`/threads/${threadId}/messages`]];
const nothingPrivate = (data) => (Object.keys(data).length === 0 ? [['/resort']] : []);

/** For each event, where its data can be fetched: [path, what the reply must mention]. Any one will do. */
const SOURCES = {
  'order.status': ({ id }) => [[`/orders/${id}`], [`/staff/orders/${id}`]],
  'charge.new': ({ id, reservationId }) => [
    ['/charges', id],
    [`/staff/reservations/${reservationId}/charges`, id],
  ],
  'charge.settled': (data) => nothingPrivate(data).map(() => ['/staff/held-charges']),
  'message.new': thread,
  'message.status': thread,
  'thread.settled': thread,
  'thread.passed': thread,
  'overdue.update': (data) => nothingPrivate(data).map(() => ['/staff/threads', '"overdue"']),
  'savedReply.update': (data) => nothingPrivate(data).map(() => ['/staff/saved-replies']),
  'announcement.update': nothingPrivate,
  typing: thread,
  'request.update': ({ id }) => [
    ['/requests', id],
    ['/staff/requests', id],
  ],
  'room.status': ({ id, number, roomStatus }) => [
    ['/me', new RegExp(`"villaNumber":"${number}".*"roomStatus":"${roomStatus}"`)],
    ['/staff/rooms', id],
  ],
  'guest.dietary': ({ id }) => [
    ['/me', id],
    [`/staff/guests/${id}/dietary`],
    ['/staff/tickets', id],
  ],
  'booking.update': ({ id, start }) => [
    ['/bookings', id],
    [`/staff/calendar?date=${resortDate(Date.parse(start), UTC_OFFSET)}`, id],
  ],
  'stay.update': (data) => (data.id ? [['/me', data.id]] : nothingPrivate(data)),
  'menu.update': () => [['/menu']],
  'itinerary.update': nothingPrivate,
  'calendar.update': nothingPrivate,
  'translations.update': nothingPrivate,
  'notice.update': () => [['/notices']],
  'device.update': nothingPrivate,
  'stay.erased': nothingPrivate,
  'resort.update': nothingPrivate,
};

async function canFetch(client, { type, data }) {
  assert.ok(SOURCES[type], `${type} is not in SOURCES`);
  for (const [path, mention = ''] of SOURCES[type](data)) {
    const { ok, text } = await client.get(path);
    if (ok && text.match(mention)) return true;
  }
  return false;
}

async function listenAs(resort, caller) {
  const client = await clientFor(resort, caller);
  return { caller, client, socket: await client.socket() };
}

/** Every frame that was on its way to this socket, but for the connection's own. */
async function drain(socket) {
  const answered = new Promise((resolve) => socket.raw.once('pong', resolve).ping());
  await Promise.race([answered, socket.closed]);
  return socket.frames.filter(({ type }) => type !== 'hello');
}

async function write(resort, row, caller) {
  const client = await clientFor(resort, caller);
  const input =
    typeof row.input === 'function' ? await row.input(resort, { caller, client }) : row.input;
  await (row.route.startsWith('WS') ? overSocket : overHttp)(client, row, input);
  // Joining waits for every earlier event to be sent.
  await listenAs(resort, 'admin');
}

/** Each write once as a guest and once as staff, where they may make it. */
const writes = rows
  .filter(({ route }) => !route.startsWith('GET'))
  .flatMap((row) =>
    [GUESTS, STAFF].map((kind) => [row, row.allowed.find((caller) => kind.includes(caller))]),
  )
  .filter(([, writer]) => writer);

test('no socket hears an event that it could not fetch', async (t) => {
  const typesHeard = new Set();

  for (const [row, writer] of writes) {
    await t.test(`${row.route} as ${writer}`, () =>
      onFreshResort(row, async (resort) => {
        const listeners = await Promise.all(
          [...GUESTS, ...STAFF].map((caller) => listenAs(resort, caller)),
        );
        await write(resort, row, writer);

        for (const { caller, client, socket } of listeners) {
          for (const frame of await drain(socket)) {
            typesHeard.add(frame.type);
            assert.ok(await canFetch(client, frame), `${caller} heard ${JSON.stringify(frame)}`);
          }
        }
      }),
    );
  }
  assert.deepEqual([...typesHeard].sort(), Object.keys(SOURCES).sort());
});
