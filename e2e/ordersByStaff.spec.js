import { fetchCharges } from '../server/test/support/orders.js';
import { at, ids } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, field, heading, look, press, shown, test } from './support/index.js';
import { kitchenCard, openBoard, ordersOf } from './support/orders.js';
import { keptOn } from './support/pages.js';

test('one dish reaches a villa in five taps from the board', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/home', untilLive: true });
  const board = await openBoard(resort);

  for (const tap of ['New order', 'Anna Müller', 'Add Nasi goreng', 'View cart', 'Place order'])
    await buttonWith(board, tap).click();

  await expect(shown(board, 'Order 1 is placed for Anna Müller')).toBeVisible();
  await expect(kitchenCard(board)).toContainText('Villa 12');
  await expect(buttonWith(anna, 'Your order is placed')).toContainText('Taken by Made');
});

test('staff meet the party’s flags, pick a spot, and keep drafts apart and through a reload', async ({
  startResort,
}) => {
  const resort = await startResort();
  const desk = await resort.open('front', { path: '/staff/order' });
  await expect(buttonWith(desk, 'Ren Tanaka')).toBeVisible();
  await look(desk, 'take-who');
  await buttonWith(desk, 'Ren Tanaka').click();
  await press(desk, 'Add Nasi goreng');
  await press(desk, 'Back');

  await field(desk, 'Villa or name').fill('12');
  await buttonWith(desk, 'Anna Müller').click();
  await expect(shown(desk, 'For Anna Müller · Villa 12')).toBeVisible();
  await expect(buttonWith(desk, 'View cart')).toBeHidden();
  await press(desk, 'Add Chicken satay');
  await desk.getByRole('radio', { name: 'Peanut sauce' }).click();
  await buttonWith(desk, 'Add · 95,000').click();
  await buttonWith(desk, 'View cart').click();
  await expect(desk.getByRole('radio', { name: 'Villa 12' })).toBeChecked();
  await desk.getByRole('radio', { name: 'A spot' }).click();
  await buttonWith(desk, 'Sun bed 3').click();
  await expect(heading(desk, 'Guest’s cart')).toBeVisible();
  await expect.poll(() => keptOn(desk, `person.${ids.front}.stores`)).toContain('Sun bed 3');
  await desk.reload();
  await expect(heading(desk, 'Guest’s cart')).toBeVisible();
  await look(desk, 'take-cart');

  await buttonWith(desk, 'Place order').click();
  await expect(desk.getByRole('dialog')).toContainText(/Chicken satay.*Mia/);
  await expect(desk.getByRole('dialog')).toContainText('Ask the guest first');
  await desk.getByRole('dialog').getByRole('button').first().click();
  await expect(shown(desk, 'Order 1 is placed')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([
    { spotId: ids.sunBed3, lines: [{ name: 'Chicken satay' }] },
  ]);
  expect(await ordersOf(resort, 'ren')).toEqual([]);
});

test('an order whose reply is lost can’t be changed, and counts once', async ({ startResort }) => {
  const resort = await startResort();
  const path = `/staff/desk/${ids.tanakaStay}`;
  const desk = await resort.open('front', { path });
  await buttonWith(desk, 'New order').click();
  await press(desk, 'Add Nasi goreng');
  await buttonWith(desk, 'View cart').click();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await desk.route('**/staff/orders', loseReply, { times: 1 });
  await buttonWith(desk, 'Place order').click();

  await expect(shown(desk, 'This order may have gone through')).toBeVisible();
  await press(desk, 'Back');
  await expect(buttonWith(desk, 'Add Nasi goreng')).toBeHidden();
  await desk.reload();
  await expect(shown(desk, 'For Ren Tanaka')).toBeVisible();
  await look(desk, 'take-unanswered');
  await press(desk, 'Send again');
  await expect(desk).toHaveURL(`${resort.url}/app${path}`);
  expect(await fetchCharges(await resort.as('ren'))).toMatchObject({
    charges: [{ amountIdr: 85_000 }],
  });
});

test('an unanswered order can be given up, and the next is for later', async ({ startResort }) => {
  const resort = await startResort();
  const board = await openBoard(resort);
  await board.route('**/staff/orders', (route) => route.abort(), { times: 1 });
  for (const tap of ['New order', 'Ren Tanaka', 'Add Nasi goreng', 'View cart', 'Place order'])
    await buttonWith(board, tap).click();
  await press(board, 'Stop trying');
  await press(board.getByRole('dialog'), 'Stop trying');

  await press(board, 'Back');
  await press(board, 'Add Nasi goreng');
  await buttonWith(board, 'View cart').click();
  await board.getByRole('radio', { name: 'Later' }).click();
  await press(board, 'Tomorrow');
  await press(board, '08:00');
  await buttonWith(board, 'Place order').click();

  await expect(buttonWith(board, /^Later/)).toContainText('1');
  await expect(kitchenCard(board)).toBeHidden();
  expect(await ordersOf(resort, 'ren')).toMatchObject([
    { deliverAt: at(1, '08:00'), lines: [{ qty: 1 }] },
  ]);
});
