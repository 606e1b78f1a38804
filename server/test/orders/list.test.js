import assert from 'node:assert/strict';
import { test } from 'node:test';

import { withOrder } from '@concierge/rules/orders/list';
import { nextStatus } from '@concierge/rules/orders/status';
import fc from 'fast-check';

import { line, placeOrder, setStatus, toSpot, voidTicket } from '../support/orders.js';
import { resortFor } from '../support/startResort.js';

const CHANGES = {
  place: ({ anna }) => placeOrder(anna),
  cancel: ({ anna }, { id }) => anna.post(`/orders/${id}/cancel`),
  move: ({ anna }, { id }) => anna.patch(`/orders/${id}/destination`, toSpot('sunBed3')),
  advance: ({ cook }, { tickets }) => setStatus(cook, tickets[0], nextStatus(tickets[0])),
  void: ({ cook }, { tickets }) => voidTicket(cook, tickets.at(-1)),
};
const anyChanges = fc.array(fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat()), {
  minLength: 1,
  maxLength: 8,
});

const fetchPage = async (guest, query = '') =>
  (await guest.get(`/orders${query}`).expect(200)).body;

async function everyOrder(guest, pages) {
  const { orders, hasMore } = pages.at(-1);
  if (!hasMore) return pages.flatMap((page) => page.orders);
  return everyOrder(guest, [...pages, await fetchPage(guest, `?before=${orders.at(-1).id}`)]);
}

const freshFetch = async (guest) => everyOrder(guest, [await fetchPage(guest)]);

test('cached pages plus replayed events, late replies and the other pages equal a fresh fetch', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = await Promise.all(['anna', 'kitchen'].map(resort.as));
  for (let count = 0; count < 30; count++) await placeOrder(anna, [line('lassi')]);

  const property = fc.asyncProperty(anyChanges, fc.boolean(), async (changes, hasTwoPages) => {
    const guest = await resort.as('anna');
    const before = await guest.socket();
    before.close();
    const cached = [await fetchPage(guest)];
    const older = `?before=${cached[0].orders.at(-1).id}`;
    if (hasTwoPages) cached.push(await fetchPage(guest, older));

    const lateReplies = [];
    for (const [name, choice] of changes) {
      const orders = await freshFetch(guest);
      lateReplies.push(orders[choice % orders.length]);
      await CHANGES[name]({ anna: guest, cook }, lateReplies.at(-1));
    }
    const last = await placeOrder(guest);

    const socket = await guest.socket(before.hello.lastId);
    await socket.next('order.status', ({ id }) => id === last.id);
    socket.close();
    const events = socket.frames.filter(({ type }) => type === 'order.status');
    const caughtUp = [...events.map(({ data }) => data), ...lateReplies].reduce(withOrder, cached);

    assert.deepEqual(await everyOrder(guest, caughtUp), await freshFetch(guest));
  });
  await fc.assert(property, { seed: 20270310, numRuns: 15 });
});
