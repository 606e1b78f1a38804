import assert from 'node:assert/strict';
import { test } from 'node:test';

import { newerOrder, nextStatus, ORDER_STATUSES } from '@concierge/rules/orders/status';
import fc from 'fast-check';

import {
  fetchBoard,
  fetchCharges,
  line,
  orderBody,
  setStatus,
  toSpot,
  voidTicket,
} from '../support/orders.js';
import { ids } from '../support/sampleResort.js';
import { startResort } from '../support/startResort.js';

const DISHES = [
  ['nasiGoreng', ['friedEgg']],
  ['satay', ['sambal']],
  ['coconut'],
  ['lassi'],
  ['mojito'],
];
const pick = (list, choice) => list[choice % list.length];
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

const anyLine = fc
  .tuple(fc.constantFrom(...DISHES), fc.integer({ min: 1, max: 20 }))
  .map(([[dish, options], qty]) => line(dish, qty, options));
const anyOrder = fc.array(anyLine, { minLength: 1, maxLength: 4 });

// Each acts on a copy of the order that others in the same burst may already have overtaken.
const ACTIONS = {
  advance: ({ cook, ticket }) => setStatus(cook, ticket, nextStatus(ticket) ?? 'delivered'),
  cancel: ({ anna, order }) => anna.post(`/orders/${order.id}/cancel`),
  move: ({ anna, order }) => anna.patch(`/orders/${order.id}/destination`, toSpot('sunBed3')),
  voidTicket: ({ cook, ticket }) => voidTicket(cook, ticket),
  voidLine: ({ cook, ticket, order }, choice) => {
    const own = order.lines.filter(({ outletId }) => outletId === ticket.outletId);
    return voidTicket(cook, ticket, { lineId: pick(own, choice).id });
  },
  reprice: ({ admin }, choice) =>
    admin.patch(`/staff/menu-items/${ids.coconut}`, { priceIdr: (choice % 3) * 20_000 }),
  place: ({ anna }, choice, lines) => anna.post('/orders', orderBody(lines)),
};
const anyAction = fc.record({
  name: fc.oneof(fc.constant('advance'), fc.constantFrom(...Object.keys(ACTIONS))),
  choices: fc.tuple(fc.nat(99), fc.nat(99), fc.nat(99)),
  lines: anyOrder,
});
const anyBursts = fc.array(fc.array(anyAction, { minLength: 1, maxLength: 3 }), {
  minLength: 6,
  maxLength: 10,
});

const ordersOf = async (guest) => (await guest.get('/orders').expect(200)).body.orders;

/** Plays bursts of simultaneous actions, and after each runs the check that `watch` returned. */
function checkHistories(watch) {
  const property = fc.asyncProperty(anyOrder, anyBursts, async (firstLines, bursts) => {
    const resort = await startResort();
    try {
      const [anna, cook, admin] = await Promise.all(['anna', 'kitchen', 'admin'].map(resort.as));
      await anna.post('/orders', orderBody(firstLines)).expect(201);
      const afterBurst = await watch({ anna, cook });
      for (const burst of bursts) {
        const orders = await ordersOf(anna);
        const act = async ({ name, choices: [first, second, third], lines }) => {
          const order = pick(orders, first);
          const scene = { anna, cook, admin, order, ticket: pick(order.tickets, second) };
          assert.ok([200, 201, 409].includes((await ACTIONS[name](scene, third, lines)).status));
        };
        await Promise.all(burst.map(act));
        await afterBurst(orders);
      }
    } finally {
      await resort.stop();
    }
  });
  return fc.assert(property, { seed: 20270310, numRuns: 12 });
}

test('the ledger only grows and always equals the live lines, and no status goes back', () =>
  checkHistories(({ anna, cook }) => {
    let entered = [];
    return async (earlier) => {
      const orders = await ordersOf(anna);
      const { charges } = await fetchCharges(anna);
      for (const order of orders) {
        const live = order.lines.filter(
          ({ voidReason, outletId }) =>
            !voidReason &&
            order.tickets.some(
              (ticket) => ticket.outletId === outletId && ticket.status !== 'cancelled',
            ),
        );
        assert.equal(
          sum(
            charges.filter(({ orderId }) => orderId === order.id).map(({ amountIdr }) => amountIdr),
          ),
          sum(live.map(({ qty, unitPriceIdr }) => qty * unitPriceIdr)),
        );
        const before = earlier.find(({ id }) => id === order.id);
        assert.ok(ORDER_STATUSES.indexOf(order.status) >= ORDER_STATUSES.indexOf(before?.status));
      }
      assert.deepEqual(charges.slice(charges.length - entered.length), entered);
      entered = charges;

      const open = orders.flatMap(({ tickets }) => tickets).filter(nextStatus);
      const summary = (tickets) => tickets.map(({ id, status }) => `${id} ${status}`).sort();
      assert.deepEqual(summary(await fetchBoard(cook)), summary(open));
    };
  }));

test('cached orders plus the events missed while away equal a fresh fetch', () =>
  checkHistories(async ({ anna }) => {
    const first = await anna.socket();
    first.close();
    let since = first.hello.lastId;
    const cached = new Map((await ordersOf(anna)).map((order) => [order.id, order]));
    const keep = (order) => cached.set(order.id, newerOrder(cached.get(order.id), order));

    return async (lateReply) => {
      const socket = await anna.socket(since);
      const fresh = await ordersOf(anna);
      for (const { id, version } of fresh.filter(
        (order) => order.version !== cached.get(order.id)?.version,
      )) {
        await socket.next('order.status', (order) => order.id === id && order.version === version);
      }
      socket.close();
      since = socket.hello.lastId;
      for (const { type, data } of socket.frames) if (type === 'order.status') keep(data);
      lateReply.forEach(keep);

      assert.deepEqual([...cached.values()].reverse(), fresh);
    };
  }));
