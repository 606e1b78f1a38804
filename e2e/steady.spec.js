import { setTimeout as delay } from 'node:timers/promises';

import {
  advanceTo,
  fetchBoard,
  fetchOrder,
  line,
  placeOrder,
} from '../server/test/support/orders.js';
import { day, ids, sampleResort } from '../server/test/support/sampleResort.js';
import { book, spaResort } from '../server/test/support/spaResort.js';
import { button, buttonWith, expect, shown, test } from './support/index.js';
import { fillCart, kitchenCard as firstCard, openBoard } from './support/orders.js';

const SLOW_LINK_MS = 600;
const TABLET = { viewport: { width: 1180, height: 820 } };

const card = (board, { number }) =>
  board.getByRole('group', { name: `${number} · Kitchen`, exact: true });

/** Looks at a control now, and returns a tap on that place, whatever is there by then. */
async function aimAt(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return () => control.page().mouse.click(x + width / 2, y + height / 2);
}

async function doubleTap(control) {
  const tap = await aimAt(control);
  await tap();
  await delay(200);
  await tap();
}

async function openSlowBoard(resort) {
  const board = await openBoard(resort, 'kitchen', TABLET);
  await board.route('**/staff/tickets{,/*}', async (route) => {
    await delay(SLOW_LINK_MS);
    await route.fallback();
  });
  return board;
}

async function placeOrders(resort, count, status = 'placed') {
  const [ren, cook] = await Promise.all(['ren', 'kitchen'].map(resort.as));
  const orders = [];
  while (orders.length < count) {
    orders.push(await placeOrder(ren, [line('nasiGoreng')]));
    await advanceTo(cook, orders.at(-1).tickets[0], status);
  }
  const statuses = () =>
    Promise.all(orders.map(async (order) => (await fetchOrder(ren, order)).status));
  return { ren, cook, orders, statuses };
}

test('on a slow link, a second tap delivers the ticket that it was aimed at', async ({
  startResort,
}) => {
  const resort = await startResort();
  const { orders, statuses } = await placeOrders(resort, 3, 'on_the_way');
  const board = await openSlowBoard(resort);
  const first = await aimAt(button(card(board, orders[0]), 'Delivered'));
  const second = await aimAt(button(card(board, orders[1]), 'Delivered'));

  await first();
  await delay(750);
  await second();

  await expect(card(board, orders[1])).toBeHidden();
  expect(await statuses()).toEqual(['delivered', 'delivered', 'on_the_way']);
});

test('two tablets that tap one ticket deliver only that one', async ({ startResort }) => {
  const resort = await startResort();
  const { statuses } = await placeOrders(resort, 2, 'on_the_way');
  const boards = [await openBoard(resort), await openBoard(resort)];
  const taps = await Promise.all(
    boards.map((board) => aimAt(button(firstCard(board), 'Delivered'))),
  );

  await taps[0]();
  await delay(250);
  await taps[1]();

  await expect(boards[1].getByText('1 · Villa 7')).toBeHidden();
  await expect(firstCard(boards[1])).toBeHidden();
  expect(await statuses()).toEqual(['delivered', 'on_the_way']);
});

test('a cancelled ticket says so where it stood, and its neighbour takes no tap', async ({
  startResort,
}) => {
  const resort = await startResort();
  const { ren, orders, statuses } = await placeOrders(resort, 2);
  const board = await openBoard(resort);
  const tap = await aimAt(button(firstCard(board), 'Accept'));

  await ren.post(`/orders/${orders[0].id}/cancel`).expect(200);
  await expect(board.getByText('Cancelled by the guest')).toBeVisible();
  await tap();

  await expect(board.getByText('Cancelled by the guest')).toBeHidden();
  expect(await statuses()).toEqual(['cancelled', 'placed']);
});

test('a rush of 40 from two tablets on a slow link, with guests cancelling, moves no wrong ticket', async ({
  startResort,
}) => {
  const resort = await startResort();
  const leaving = await placeOrders(resort, 20, 'on_the_way');
  const { ren, cook, orders, statuses } = await placeOrders(resort, 20);
  const jobs = leaving.orders.flatMap((order, index) => [
    { order, label: 'Delivered', status: 'delivered' },
    { order: orders[index], label: 'Accept', status: 'accepted' },
  ]);
  const untouched = jobs.filter((_, index) => index % 10 >= 8);
  const cancelling = new Set(orders.filter((_, index) => index % 5 === 2));
  const wanted = jobs.filter((job) => !untouched.includes(job));

  /** Each cook has every other job, and both go for every fifth. */
  async function work(board, turn) {
    const aimed = [];
    const sent = [];
    board.on('request', (request) => {
      if (request.method() === 'PATCH')
        sent.push({
          aimed: aimed.at(-1),
          moved: `${request.url().split('/').at(-1)} ${request.postDataJSON().status}`,
        });
    });

    for (const [index, { order, label, status }] of wanted.entries()) {
      if (index % 2 !== turn && index % 5 !== 0) continue;
      const place = await button(card(board, order), label).evaluateAll(([control]) => {
        control?.scrollIntoView({ block: 'nearest' });
        return control?.getBoundingClientRect().toJSON();
      });
      if (!place) continue;
      if (cancelling.delete(order)) await ren.post(`/orders/${order.id}/cancel`);
      await delay(250);
      aimed.push(`${order.tickets[0].id} ${status}`);
      await board.mouse.click(place.x + place.width / 2, place.y + place.height / 2);
      await delay(350);
    }
    return sent;
  }

  const boards = [await openSlowBoard(resort), await openSlowBoard(resort)];
  for (const board of boards) await expect(button(card(board, orders[0]), 'Accept')).toBeEnabled();
  const sent = (await Promise.all(boards.map(work))).flat();

  expect(sent.filter(({ aimed, moved }) => aimed !== moved)).toEqual([]);
  // A board that refused every tap would move no wrong ticket either.
  expect(sent.length).toBeGreaterThanOrEqual(wanted.length * 0.75);
  expect(await statuses()).toContain('cancelled');
  const open = await fetchBoard(cook);
  for (const { order, label } of untouched) {
    const { status } = open.find(({ orderId }) => orderId === order.id);
    expect(status).toBe(label === 'Accept' ? 'placed' : 'on_the_way');
  }
  const counted = async (board) =>
    (await board.getByText(/^[\w ]+ · \d+$/).allTextContents()).reduce(
      (sum, heading) => sum + Number(heading.split(' · ')[1]),
      0,
    );
  for (const board of boards)
    await expect.poll(async () => (await counted(board)) - (await fetchBoard(cook)).length).toBe(0);
});

test('a double tap on the cart’s minus takes out one dish', async ({ startResort }) => {
  const ren = await (await startResort()).open('ren', { path: '/order' });
  await fillCart(ren, 'Young coconut', 'Green papaya salad');
  const minus = buttonWith(ren, /^Fewer/);

  await doubleTap(minus.first());

  await expect(minus).toBeEnabled();
  await expect(minus).toHaveCount(1);
});

test('a double tap on the calendar’s Confirm confirms one guest', async ({ startResort }) => {
  const resort = await startResort(spaResort());
  const guests = await Promise.all(['anna', 'ren'].map(resort.as));
  for (const guest of guests) await book(guest, 'diveInTwoDays').expect(201);
  const desk = await resort.open('activities', { path: '/staff/calendar' });
  const confirm = buttonWith(desk, /^Confirm/);
  await expect(confirm).toHaveCount(2);

  await doubleTap(confirm.first());

  await expect(confirm).toHaveCount(1);
  await expect(confirm).toBeEnabled();
  const bookings = await Promise.all(
    guests.map(async (guest) => (await guest.get('/bookings')).body.bookings),
  );
  expect(bookings.flat().filter(({ status }) => status === 'confirmed')).toHaveLength(1);
});

test('a double tap on Check out does not undo it', async ({ startResort }) => {
  const file = sampleResort();
  file.reservations[0].checkOut = day(0);
  const desk = await (
    await startResort(file)
  ).open('front', { path: `/staff/desk/${ids.mullerStay}` });

  await doubleTap(buttonWith(desk, 'Check out'));

  await expect(buttonWith(desk, 'Undo check-out')).toBeEnabled();
  await expect(shown(desk, /^Checked out$/)).toBeVisible();
  await expect(desk.getByRole('dialog')).toBeHidden();
});
