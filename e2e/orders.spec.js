import { advanceTo, line, placeOrder, toSpot, voidTicket } from '../server/test/support/orders.js';
import { day, ids, sampleResort } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, heading, look, shown, test } from './support/index.js';
import { changeDish, fillCart, ordersOf, placeCart } from './support/orders.js';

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
    await buttonWith(anna, tap).click();
  }

  await expect(heading(anna, 'Order placed')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([
    { destinationType: 'villa', lines: [{ name: 'Nasi goreng' }, { name: 'Young coconut' }] },
  ]);
  await buttonWith(anna, 'Back').click();
  await expect(buttonWith(anna, 'View cart')).toBeHidden();
  await anna.getByRole('tab', { name: 'Home' }).click();
  await expect(buttonWith(anna, 'Your order is placed')).toContainText('2 items to Villa 12');

  await (
    await resort.as('front')
  )
    .patch(`/staff/reservations/${ids.mullerStay}`, { villaId: ids.villa3 })
    .expect(200);
  await expect(buttonWith(anna, 'Your order is placed')).toContainText('2 items to Villa 3');
});

test('an allergy is confirmed before ordering, unless the dish is for someone else', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/order' });
  const dialog = anna.getByRole('dialog');
  async function addSatay(diner) {
    await buttonWith(anna, 'Add Chicken satay').click();
    await dialog.getByRole('radio', { name: 'Peanut sauce' }).click();
    await buttonWith(dialog, diner).click();
    await buttonWith(dialog, 'Add ·').click();
    await fillCart(anna);
  }

  await addSatay('To share');
  await expect(shown(anna, 'Peanuts · Mia')).toBeVisible();
  await expect(buttonWith(anna, 'The kitchen will see')).toContainText('Mia: peanut allergy');
  await buttonWith(anna, 'Place order').click();
  await expect(dialog).toContainText('Mia');
  await dialog.getByRole('button').last().click();
  expect(await ordersOf(resort, 'anna')).toEqual([]);
  await buttonWith(anna, 'Place order').click();
  await dialog.getByRole('button').first().click();
  await expect(heading(anna, 'Order placed')).toBeVisible();

  await buttonWith(anna, 'Back').click();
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

  await buttonWith(anna, 'Cancel order').click();
  await buttonWith(anna, 'Yes, cancel it').click();
  await expect(heading(anna, 'Order cancelled')).toBeVisible();

  await anna.goto(`${resort.url}/app/charges`);
  await expect(buttonWith(anna, 'Order 1 cancelled')).toContainText('−210,000 IDR');
  await expect(shown(anna, '195,000 IDR')).toBeVisible();
  await expect(shown(anna, 'Jonas Weber')).toBeVisible();
  await look(anna, 'charges');

  await buttonWith(anna, 'Order 2').click();
  await buttonWith(anna, 'Cancel order').click();
  await advanceTo(await resort.as('kitchen'), second.tickets[0], 'accepted');
  await expect(shown(anna, 'Order accepted')).toBeVisible();
  await buttonWith(anna, 'Yes, cancel it').click();
  await expect(shown(anna, 'The kitchen has just accepted this order')).toBeVisible();
  await expect(buttonWith(anna, 'Cancel order')).toBeHidden();
});

test('a voided order stays on Home, with the kitchen’s reason', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/charges' });
  await expect(shown(anna, 'No charges yet')).toBeVisible();
  await look(anna, 'charges-empty');
  await anna.goto(`${resort.url}/app/orders`);
  await expect(shown(anna, 'No orders yet')).toBeVisible();
  await look(anna, 'orders-empty');
  const order = await placeOrder(await resort.as('anna'), [line('lassi')]);
  await anna.goto(`${resort.url}/app/home`);
  await expect(buttonWith(anna, 'Your order is placed')).toBeVisible();

  await voidTicket(await resort.as('kitchen'), order.tickets[0], { reason: 'No ripe mangoes' });
  await buttonWith(anna, 'Take a look').click();
  await expect(heading(anna, 'Order cancelled')).toBeVisible();
  await expect(shown(anna, 'Not charged: No ripe mangoes')).toBeVisible();
  await look(anna, 'order-voided');
});

test('“Order again” refills the cart and names what is no longer on offer', async ({
  startResort,
}) => {
  const resort = await startResort();
  const guest = await resort.as('anna');
  const order = await placeOrder(guest, [line('nasiGoreng', 2, ['friedEgg']), line('coconut')]);
  await guest.post(`/orders/${order.id}/cancel`, {}).expect(200);
  const cook = await resort.as('kitchen');
  for (let count = 0; count < 20; count++) {
    const { tickets } = await placeOrder(guest, [line('lassi')]);
    if (count < 19) await advanceTo(cook, tickets[0], 'delivered');
  }
  await changeDish(resort, ids.coconut, { available: false });
  const anna = await resort.open('anna', { path: '/orders' });

  await expect(buttonWith(anna, 'Your order is placed')).toContainText('1 × Mango lassi');
  await look(anna, 'orders');
  await expect(buttonWith(anna, 'Order again')).toHaveCount(20);
  await buttonWith(anna, 'Order again').last().click();
  await expect(shown(anna, 'Young coconut · Sold out')).toBeVisible();
  await look(anna, 'cart-refilled');
  await expect(buttonWith(anna, 'Place order')).toContainText('200,000 IDR');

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
  await look(ren, 'cart-no-villa');
  await expect(buttonWith(ren, 'Place order')).toBeDisabled();
  await ren.getByRole('radio', { name: 'A spot' }).click();
  await ren.getByLabel('enter the code').fill('TAG3HM92');
  await buttonWith(ren, 'Deliver here').click();
  await placeCart(ren);
});

test('an order with long names reads in Indonesian, from the menu to the board', async ({
  startResort,
}) => {
  const file = sampleResort();
  file.outlets.find(({ id }) => id === ids.mainKitchen).name = 'Dapur Utama Pantai Matahari';
  Object.assign(
    file.menuItems.find(({ id }) => id === ids.nasiGoreng),
    { name: 'Nasi goreng istimewa dengan lobster panggang Jimbaran', priceIdr: 1_285_000 },
  );
  const resort = await startResort(file);
  const anna = await resort.open('anna', { path: '/order', language: 'id' });

  await buttonWith(anna, 'Tambah Young coconut').click();
  await look(anna, 'menu-id');
  await buttonWith(anna, /^Nasi goreng/).click();
  await look(anna, 'menu-dish-id');
  await button(anna, 'Tambah · Rp1.285.000').click();
  await buttonWith(anna, 'Keranjang · 2').click();
  await expect(buttonWith(anna, 'Pesan sekarang')).toContainText('Rp1.325.000');
  await look(anna, 'cart-id');
  await buttonWith(anna, 'Pesan sekarang').click();
  await expect(heading(anna, 'Pesanan masuk')).toBeVisible();
  await expect(shown(anna, /^Vila 12$/)).toBeVisible();
  await look(anna, 'order-id');

  const [order] = await ordersOf(resort, 'anna');
  const guest = await resort.as('anna');
  await guest.patch(`/orders/${order.id}/destination`, toSpot('sunBed14')).expect(200);
  const board = await resort.open('kitchen', { path: '/staff/board', language: 'id' });
  await expect(shown(board, 'Sebelumnya Vila 12')).toHaveCount(2);
  await look(board, 'board-id');
  await button(board, 'Batalkan dari pesanan 1 · Juice Bar').click();
  await button(board.getByRole('dialog'), 'Habis').click();
  await buttonWith(board.getByRole('dialog'), /^Batalkan/).click();
  await expect(shown(anna, 'Tidak ditagih: Habis')).toBeVisible();

  const inEnglish = await resort.open('anna', { path: `/orders/${order.id}` });
  await expect(shown(inEnglish, 'Not charged: Sold out')).toBeVisible();
});

test('the timeline pulses, unless the device asks for less motion', async ({ startResort }) => {
  const resort = await startResort();
  const path = `/orders/${(await placeOrder(await resort.as('anna'))).id}`;
  for (const reducedMotion of ['no-preference', 'reduce']) {
    const anna = await resort.open('anna', { path, reducedMotion });
    await expect(heading(anna, 'Order placed')).toBeVisible();
    const moves = await anna.evaluate(() => document.getAnimations().length > 0);
    expect(moves).toBe(reducedMotion !== 'reduce');
  }
});
