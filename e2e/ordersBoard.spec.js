import { MINUTE, toInstant } from '@concierge/rules/resortTime';

import {
  advanceTo,
  fetchCharges,
  fetchOrder,
  line,
  placeOrder,
  toSpot,
} from '../server/test/support/orders.js';
import { ids, sampleResort } from '../server/test/support/sampleResort.js';
import { button, expect, look, test } from './support/index.js';
import { openBoard } from './support/orders.js';
import { keptOn } from './support/pages.js';

const card = (within, name) => within.getByRole('group', { name, exact: true });
const column = (page, name) => page.getByRole('region', { name, exact: true });

/** Something in every column: a late ticket, a guest who moved, and a dietary alert. */
async function fillBoard(resort) {
  const [anna, ren, cook] = await Promise.all(['anna', 'ren', 'kitchen'].map(resort.as));
  const dietaryUpdatedAt = toInstant(resort.clock.now());
  // A changed recipe is an alert only for a party with needs.
  await ren.patch('/guest/dietary', { dietary: ['vegetarian'], dietaryUpdatedAt }).expect(200);
  const late = await placeOrder(ren, [line('nasiGoreng', 1, [], { note: 'No chilli' })]);
  resort.clock.advance(6 * MINUTE);
  await anna.patch('/guest/dietary', { dietary: ['gluten_free'], dietaryUpdatedAt }).expect(200);
  const lunch = await placeOrder(
    anna,
    [line('satay', 2, ['sambal'], { forGuestId: ids.mia }), line('papayaSalad'), line('coconut')],
    toSpot('sunBed3'),
  );
  await advanceTo(cook, lunch.tickets[0], 'preparing');
  await advanceTo(cook, lunch.tickets[1], 'on_the_way');
  await anna.patch(`/orders/${lunch.id}/destination`, toSpot('sunBed14')).expect(200);
  const drink = await placeOrder(ren, [line('lassi')]);
  await advanceTo(cook, drink.tickets[0], 'accepted');
  await cook
    .patch(`/staff/menu-items/${ids.lassi}`, {
      tags: ['contains_milk', 'contains_sesame', 'vegetarian'],
    })
    .expect(200);
  await placeOrder(ren, [line('mojito', 2)], toSpot('sunBed3'));
  return { anna, ren, late, lunch };
}

test('a new order arrives live, and each tap moves its ticket one step', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  const board = await openBoard(resort);
  await expect(board.getByText('No new orders')).toBeVisible();
  await look(board, 'board-empty');

  const order = await placeOrder(anna, [
    line('nasiGoreng', 2, ['friedEgg'], { note: '<b>Hot</b>' }),
  ]);

  await expect(card(column(board, 'Placed'), '1 · Kitchen')).toContainText(
    /Villa 12.*Anna Müller.*Mia: peanut allergy.*2 × Nasi goreng.*Fried egg.*<b>Hot<\/\u200b?b>/,
  );
  await button(board, 'Accept').click();
  await column(board, 'Accepted').getByText('Villa 12').click();
  await button(column(board, 'Preparing'), 'On the way').click();
  await button(column(board, 'On the way'), 'Delivered').click();
  await expect(card(board, '1 · Kitchen')).toBeHidden();
  expect((await fetchOrder(anna, order)).status).toBe('delivered');
});

test('the board calls out what is late, moved or changed, and front of house only watches', async ({
  startResort,
}) => {
  const resort = await startResort();
  await fillBoard(resort);
  const board = await openBoard(resort);
  const front = await openBoard(resort, 'front');

  for (const page of [board, front]) {
    await expect(column(page, 'Placed').getByRole('group')).toHaveText([
      /^Villa 7.1 · Waiting 6 min.*Kitchen/u,
      /^Sun bed 34 · .*Beach Club Bar/,
    ]);
    await expect(card(page, '2 · Kitchen')).toContainText(
      /Sun bed 14.*Beach Club.*Moved 12:06.*Was Sun bed 3/,
    );
    await expect(card(page, '3 · Juice Bar')).toContainText('Mango lassi: contains sesame');
  }
  await look(board, 'board');
  await look(front, 'board-front');
  await expect(front.getByRole('region').getByRole('button')).toHaveCount(0);

  await button(board, 'Seen the change').click();
  await expect(button(card(board, '3 · Juice Bar'), 'Start preparing')).toBeVisible();
  await expect(card(front, '3 · Juice Bar')).not.toContainText('contains sesame');
});

test('a phone has a tab for each status, and a double tap takes only one ticket', async ({
  startResort,
}) => {
  const resort = await startResort();
  await fillBoard(resort);
  const board = await openBoard(resort, 'kitchen', { size: 'phone' });
  await expect(board.getByRole('tab', { name: '2 Placed, needs attention' })).toBeVisible();
  await look(board, 'board-phone');

  await card(board, '1 · Kitchen').getByText('Villa 7').dblclick();

  await expect(board.getByRole('tab', { name: '2 Accepted, needs attention' })).toBeVisible();
  await expect(card(board, '4 · Beach Club Bar')).toBeVisible();
  await board.getByRole('tab', { name: '1 Preparing' }).click();
  await expect(card(board, '2 · Kitchen')).toContainText('For Mia Müller');
  await look(board, 'board-phone-preparing');
});

test('any department that runs an outlet is offered its board and allergen review', async ({
  startResort,
}) => {
  const file = sampleResort();
  file.outlets.find(({ name }) => name === 'Juice Bar').department = 'spa';
  const spa = await (await startResort(file)).open('spa', { path: '/staff' });
  await expect(button(spa, 'Order board')).toBeVisible();
  await button(spa, 'Allergen review').click();
  await expect(spa.getByText('All dishes · 2')).toBeVisible();
});

test('the outlet filter is remembered', async ({ startResort }) => {
  const resort = await startResort();
  await fillBoard(resort);
  const board = await openBoard(resort);

  await button(board, 'All outlets').click();
  await board.getByRole('checkbox', { name: 'Juice Bar' }).click();
  await look(board, 'board-filter');
  await button(board, 'Done').click();
  await expect.poll(() => keptOn(board, 'boardFilter')).toContain(ids.juiceBar);
  await board.reload();

  await expect(board.getByRole('group')).toHaveText([
    /^Villa 73 · .*Juice Bar/,
    /^Sun bed 142 · .*Juice Bar/,
  ]);
});

test('staff void a line with a reason, and mark a dish and an option sold out', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  const order = await placeOrder(anna, [line('nasiGoreng', 2), line('papayaSalad')]);
  const board = await openBoard(resort, 'kitchen', { size: 'phone' });
  const sheet = board.getByRole('dialog');

  await button(board, 'Void from order 1 · Kitchen').click();
  await sheet.getByRole('radio', { name: 'Green papaya salad' }).click();
  await sheet.getByRole('button', { name: 'Void' }).click();
  await expect(sheet.getByText('Please fill this in')).toBeVisible();
  await button(sheet, 'Sold out').click();
  await look(board, 'board-void');
  await sheet.getByRole('button', { name: 'Void' }).click();
  await expect(card(board, '1 · Kitchen')).toContainText('Voided: Sold out');
  expect((await fetchOrder(anna, order)).status).toBe('placed');
  expect((await fetchCharges(anna)).totalIdr).toBe(170_000);

  await button(board, 'Sold out').click();
  await sheet.getByRole('switch', { name: 'Green papaya salad' }).click();
  await button(sheet, 'Options · 2, Nasi goreng').click();
  await sheet.getByRole('switch', { name: 'Prawns' }).click();
  await expect(sheet.getByRole('switch', { name: 'Sold out', checked: false })).toHaveCount(2);
  await look(board, 'board-sold-out');
  await sheet.getByLabel('Find a dish or option').fill('SAMBÁL');
  await expect(sheet.getByRole('switch')).toHaveText([/^Chicken satay/]);

  const { items } = (await anna.get('/menu')).body;
  expect(items.filter(({ available }) => !available).map(({ id }) => id)).toEqual([
    ids.papayaSalad,
  ]);
  expect(items[0].modifiers[0].options.map(({ available }) => available)).toEqual([true, false]);
});

test('the board says when it is not live, and catches up by itself', async ({ startResort }) => {
  const resort = await startResort();
  const board = await openBoard(resort);
  await expect(board.getByText('No new orders')).toBeVisible();

  await board.context().setOffline(true);
  await expect(board.getByText('This screen is not live')).toBeVisible();
  await placeOrder(await resort.as('ren'), [line('coconut')]);
  await look(board, 'board-not-live');

  await board.context().setOffline(false);
  await expect(card(board, '1 · Juice Bar')).toBeVisible();
  await expect(board.getByText('This screen is not live')).toBeHidden();
});

test('a board that hears of an order but can’t fetch it says so, and tries again', async ({
  startResort,
}) => {
  const resort = await startResort();
  const board = await openBoard(resort);
  await expect(board.getByText('No new orders')).toBeVisible();

  await board.route('**/staff/tickets', (route) => route.fulfill({ status: 503, json: {} }));
  await placeOrder(await resort.as('ren'), [line('coconut')]);
  await expect(board.getByText('This screen is not live')).toBeVisible();

  await board.unroute('**/staff/tickets');
  await expect(card(board, '1 · Juice Bar')).toBeVisible();
});

test('the board stays awake, says when sound is blocked, and chimes until a ticket is accepted', async ({
  startResort,
}) => {
  const resort = await startResort();
  const board = await openBoard(resort);
  await board.clock.install();
  await board.addInitScript(() => {
    window.heard = { chimes: 0, wakeLocks: 0 };
    const count = (target, method, name) => {
      const original = target[method];
      target[method] = function counted(...values) {
        window.heard[name] += 1;
        return original.apply(this, values);
      };
    };
    count(AudioBufferSourceNode.prototype, 'start', 'chimes');
    count(navigator.wakeLock, 'request', 'wakeLocks');
    // Playwright's own calls count as a touch, so start suspended as an untouched page would.
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        this.suspend();
      }
    };
  });
  await board.reload();
  const heard = (name) => board.evaluate((key) => window.heard[key], name);
  await placeOrder(await resort.as('ren'), [line('coconut')]);

  await expect(board.getByText('Sound is off')).toBeVisible();
  await look(board, 'board-sound-off');
  expect([await heard('chimes'), await heard('wakeLocks')]).toEqual([0, 1]);
  await board.getByText('Sound is off').click();
  await expect(board.getByText('Sound is off')).toBeHidden();
  await expect.poll(() => heard('chimes')).toBeGreaterThan(0);
  await board.clock.runFor(7000);
  await expect.poll(() => heard('chimes')).toBeGreaterThan(1);

  await button(board, 'Accept').click();
  await expect(button(board, 'Start preparing')).toBeVisible();
  const chimes = await heard('chimes');
  await board.clock.runFor(13_000);
  expect(await heard('chimes')).toBe(chimes);
});
