import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { openDatabase } from '../../models/database/index.js';
import { initFrom, spawnServer } from './commands.js';
import { generateOrder, generateResort, signInGuest } from './generatedResort.js';
import { seededRandom } from './seededRandom.js';

const GUESTS = 16;
const RETRY_MS = 40;
const MOST_RETRIES = 1500;
const LONGEST_UPTIME_MS = 400;

/** As the app does: the same body again, until the server gives a definite answer. */
async function postUntilAnswered(guest, path, body, tally) {
  for (let tries = 0; tries < MOST_RETRIES; tries += 1) {
    const response = await guest
      .post(path, body)
      .timeout(15_000)
      .catch(() => undefined);
    if (response && response.status !== 429 && response.status < 500) {
      if (response.status === 200 && !path.endsWith('cancel')) tally.repliesLost += 1;
      return response;
    }
    await sleep(RETRY_MS);
  }
  throw new Error(`${path} was never answered`);
}

async function keepBusy({ guest, stay, file, random, tally, isOver }) {
  const post = (path, body) => postUntilAnswered(guest, path, body, tally);
  const created = (list, response) => {
    assert.ok(response.ok, response.text);
    list.push(response.body);
    return response.body;
  };
  const actions = [
    async () => {
      const order = created(
        tally.orders,
        await post('/orders', generateOrder(random, file, stay, randomUUID())),
      );
      if (random.below(4) === 0)
        created(tally.cancelled, await post(`/orders/${order.id}/cancel`, {}));
    },
    async () =>
      created(
        tally.messages,
        await post('/messages', {
          clientId: randomUUID(),
          department: 'front',
          body: 'Towels, please',
        }),
      ),
    async () => {
      const response = await post('/bookings', {
        clientId: randomUUID(),
        slotId: random.pick(file.slots).id,
        partySize: 1 + random.below(2),
      });
      if (response.body.error !== 'slot_taken') created(tally.bookings, response);
    },
  ];
  while (!isOver()) await random.pick(actions)();
}

const idsOf = (records) => records.map(({ id }) => id).sort();
const sum = (records, field) => records.reduce((total, record) => total + record[field], 0);

async function checkWhatIsStored(place, tally) {
  const database = await openDatabase({
    dataDir: place.dataDir,
    url: place.databaseUrl,
    log: console,
  });
  const rowsOf = (table) => database.reader.selectFrom(table).selectAll().execute();
  const [orders, messages, bookings, charges, slots] = await Promise.all(
    ['orders', 'messages', 'bookings', 'charges', 'slots'].map(rowsOf),
  );
  await database.close();

  assert.deepEqual(idsOf(orders), idsOf(tally.orders));
  assert.deepEqual(idsOf(messages), idsOf(tally.messages));
  assert.deepEqual(idsOf(bookings), idsOf(tally.bookings));

  const cancelled = new Set(idsOf(tally.cancelled));
  for (const { id, totalIdr } of tally.orders) {
    const amounts = charges
      .filter(({ orderId }) => orderId === id)
      .map(({ amountIdr }) => amountIdr);
    assert.deepEqual(
      amounts.sort((a, b) => b - a),
      cancelled.has(id) ? [totalIdr, -totalIdr] : [totalIdr],
    );
  }
  for (const slot of slots) {
    assert.equal(
      slot.booked,
      sum(
        bookings.filter(({ slotId }) => slotId === slot.id),
        'partySize',
      ),
    );
    assert.ok(slot.booked <= slot.capacity);
  }
}

/**
 * Kills the server at random moments while guests order, message and book, then checks that what is
 * stored is exactly what was acknowledged. Returns what was.
 */
export async function survivePowerCuts(place, { cuts, seed }) {
  const random = seededRandom(seed);
  const file = generateResort({
    villas: GUESTS,
    dishes: 20,
    slots: cuts * 4,
    placesPerSlot: 5,
    seed,
  });
  await initFrom(place, file);
  let server = await spawnServer(place);
  const { port } = new URL(server.url);

  const tally = { orders: [], cancelled: [], messages: [], bookings: [], repliesLost: 0 };
  let cutsMade = 0;
  const isOver = () => cutsMade === cuts;

  async function cutPower() {
    for (; !isOver(); cutsMade += 1) {
      await sleep(random.below(LONGEST_UPTIME_MS));
      await server.stop('SIGKILL');
      server = await spawnServer(place, { port });
    }
  }

  try {
    const guests = await Promise.all(
      file.reservations.map((stay) => signInGuest(server.url, stay)),
    );
    const busy = guests.map((guest, index) =>
      keepBusy({
        guest,
        stay: file.reservations[index],
        file,
        random: seededRandom(seed + index + 1),
        tally,
        isOver,
      }),
    );
    const failure = (await Promise.allSettled([cutPower(), ...busy])).find(({ reason }) => reason);
    if (failure) throw failure.reason;
  } finally {
    await server.stop('SIGKILL');
  }
  await checkWhatIsStored(place, tally);
  return tally;
}
