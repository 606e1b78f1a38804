import { advanceTo, line, placeOrder, voidTicket } from '../server/test/support/orders.js';
import { day, ids, sampleResort } from '../server/test/support/sampleResort.js';
import { checkAccess, expect, test } from './support/index.js';
import {
  button,
  changeDish,
  fillCart,
  heading,
  ordersOf,
  placeCart,
  shown,
} from './support/ordering.js';

test('Acceptance 3: Villa order', async ({ startResort }) => {
  const resort = await startResort();
  const board = await resort.open('kitchen', { path: '/staff/board', size: 'tablet' });
  const anna = await resort.open('anna', { path: '/order' });
  const card = (outlet) => board.getByRole('group', { name: `1 · ${outlet}` });

  await fillCart(anna, 'Nasi goreng', 'Nasi goreng', 'Young coconut');
  await anna.getByRole('radio', { name: 'My villa' }).click();
  await expect(button(anna, 'Place order')).toContainText('210,000 IDR');
  await checkAccess(anna);
  await placeCart(anna);
  await expect(shown(anna, '210,000 IDR')).toBeVisible();
  await checkAccess(anna);

  const placed = board.getByRole('region', { name: 'Placed' });
  await expect(placed.getByRole('group', { name: '1 · Kitchen' })).toContainText('Villa 12');
  await expect(placed.getByRole('group', { name: '1 · Juice Bar' })).toContainText('Young coconut');
  expect(await ordersOf(resort, 'anna')).toMatchObject([{ status: 'placed', totalIdr: 210_000 }]);

  for (const [tap, step, headline] of [
    ['Accept', 'Accepted', 'Order accepted'],
    ['Start preparing', 'Preparing', 'Being prepared'],
    ['On the way', 'On the way', 'On its way to you'],
    ['Delivered', 'Delivered', 'Enjoy!'],
  ]) {
    await button(card('Juice Bar'), tap).click();
    await expect(anna.getByRole('group', { name: 'Juice Bar' })).toContainText(step);
    await expect(anna.getByRole('group', { name: 'Kitchen' })).not.toContainText(step);
    await button(card('Kitchen'), tap).click();
    await expect(heading(anna, headline)).toBeVisible();
    await expect(anna.getByRole('listitem').filter({ hasText: step })).toContainText(/12:0\d/);
  }
});

test('from Home, two different dishes reach the villa in five taps', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/home' });

  for (const tap of [
    /Order$/,
    'Add Nasi goreng',
    'Add Young coconut',
    'View cart',
    'Place order',
  ]) {
    await button(anna, tap).click();
  }

  await expect(heading(anna, 'Order placed')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([
    { destinationType: 'villa', lines: [{ name: 'Nasi goreng' }, { name: 'Young coconut' }] },
  ]);
  await button(anna, 'Back').click();
  await expect(button(anna, 'View cart')).toBeHidden();
  await anna.getByRole('tab', { name: 'Home' }).click();
  await expect(button(anna, 'Your order is placed')).toContainText('2 items to Villa 12');
});

test('an allergy is confirmed before ordering, unless the dish is for someone else', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/order' });
  const dialog = anna.getByRole('dialog');
  async function addSatay(diner) {
    await button(anna, 'Add Chicken satay').click();
    await dialog.getByRole('radio', { name: 'Peanut sauce' }).click();
    await button(dialog, diner).click();
    await button(dialog, 'Add ·').click();
    await fillCart(anna);
  }

  await addSatay('To share');
  await expect(shown(anna, 'Peanuts · Mia')).toBeVisible();
  await expect(button(anna, 'The kitchen will see')).toContainText('Mia: peanut allergy');
  await button(anna, 'Place order').click();
  await expect(dialog).toContainText('Mia');
  await dialog.getByRole('button').last().click();
  expect(await ordersOf(resort, 'anna')).toEqual([]);
  await button(anna, 'Place order').click();
  await dialog.getByRole('button').first().click();
  await expect(heading(anna, 'Order placed')).toBeVisible();

  await button(anna, 'Back').click();
  await addSatay('Jonas');
  await placeCart(anna);
  expect((await ordersOf(resort, 'anna'))[0].lines).toMatchObject([{ forGuestId: ids.jonas }]);
});

test('cancelling takes the charge off the room, and ends once accepted', async ({
  startResort,
}) => {
  const resort = await startResort();
  const first = await placeOrder(await resort.as('anna'));
  const second = await placeOrder(await resort.as('anna'), [line('lassi')]);
  await placeOrder(await resort.as('jonas'), [line('mojito')]);
  const anna = await resort.open('anna', { path: `/orders/${first.id}` });

  await button(anna, 'Cancel order').click();
  await button(anna, 'Yes, cancel it').click();
  await expect(heading(anna, 'Order cancelled')).toBeVisible();

  await anna.goto(`${resort.url}/app/charges`);
  await expect(button(anna, 'Order 1 cancelled')).toContainText('−210,000 IDR');
  await expect(shown(anna, '195,000 IDR')).toBeVisible();
  await expect(shown(anna, 'Jonas Weber')).toBeVisible();
  await checkAccess(anna);

  await button(anna, 'Order 2').click();
  await button(anna, 'Cancel order').click();
  await advanceTo(await resort.as('kitchen'), second.tickets[0], 'accepted');
  await expect(shown(anna, 'Order accepted')).toBeVisible();
  await button(anna, 'Yes, cancel it').click();
  await expect(shown(anna, 'The kitchen has just accepted this order')).toBeVisible();
  await expect(button(anna, 'Cancel order')).toBeHidden();
});

test('a voided order stays on Home, with the kitchen’s reason', async ({ startResort }) => {
  const resort = await startResort();
  const order = await placeOrder(await resort.as('anna'), [line('lassi')]);
  const anna = await resort.open('anna', { path: '/home' });
  await expect(button(anna, 'Your order is placed')).toBeVisible();

  await voidTicket(await resort.as('kitchen'), order.tickets[0], { reason: 'No ripe mangoes' });
  await button(anna, 'Your order was cancelled').click();
  await expect(shown(anna, 'Not charged: No ripe mangoes')).toBeVisible();
});

test('“Order again” refills the cart and names what is no longer on offer', async ({
  startResort,
}) => {
  const resort = await startResort();
  const guest = await resort.as('anna');
  const order = await placeOrder(guest, [line('nasiGoreng', 2, ['friedEgg']), line('coconut')]);
  await guest.post(`/orders/${order.id}/cancel`, {}).expect(200);
  for (let count = 0; count < 20; count++) await placeOrder(guest, [line('lassi')]);
  await changeDish(resort, ids.coconut, { available: false });
  const anna = await resort.open('anna', { path: '/orders' });

  await button(anna, 'Show earlier orders').click();
  await expect(button(anna, 'Order again')).toBeEnabled();
  await checkAccess(anna);
  await button(anna, 'Order again').click();
  await expect(shown(anna, 'Young coconut · Sold out')).toBeVisible();
  await expect(button(anna, 'Place order')).toContainText('200,000 IDR');

  await anna.goto(`${resort.url}/app/orders/${order.id}`);
  await expect(heading(anna, 'Order cancelled')).toBeVisible();
});

test('a guest whose villa is not ready is steered to a spot', async ({ startResort }) => {
  const file = sampleResort();
  const [leaving, arriving] = file.reservations;
  leaving.checkOut = day(0);
  Object.assign(arriving, { villaId: leaving.villaId, checkIn: day(0), status: 'booked' });
  const ren = await (await startResort(file)).open('ren', { path: '/order' });

  await fillCart(ren, 'Young coconut');
  await expect(shown(ren, 'We can’t deliver to your villa just now')).toBeVisible();
  await expect(button(ren, 'Place order')).toBeDisabled();
  await ren.getByRole('radio', { name: 'A spot' }).click();
  await ren.getByLabel('enter the code').fill('TAG3HM92');
  await button(ren, 'Deliver here').click();
  await placeCart(ren);
});
