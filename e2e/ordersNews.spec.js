// What the guest is told when something changes under a cart or an order.
import { advanceTo, line, placeOrder, toSpot, voidTicket } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, heading, look, press, shown, test } from './support/index.js';
import { changeDish, fillCart, ordersOf, placeCart } from './support/orders.js';

test('a new price is named in the cart, and accepted before ordering', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/order', untilLive: true });
  await fillCart(anna, 'Nasi goreng');
  await changeDish(resort, ids.nasiGoreng, { priceIdr: 195_000 });

  await expect(shown(anna, 'Nasi goreng was 85,000 IDR, and is now 195,000 IDR')).toBeVisible();
  await press(anna, 'More: Nasi goreng');
  await expect(buttonWith(anna, 'Place order')).toContainText('390,000');
  await look(anna, 'cart-new-price');
  await expect(buttonWith(anna, 'Place order')).toBeDisabled();
  await press(anna, 'Accept the new price');
  await placeCart(anna);
});

test('a tag’s link offers to move an order that is under way', async ({ startResort }) => {
  const resort = await startResort();
  await placeOrder(await resort.as('anna'), [line('coconut')], toSpot('sunBed3'));
  const anna = await resort.open('anna', { path: '/spot/TAG14XQ7' });

  await expect(shown(anna, 'Order 1 is going to Sun bed 3')).toBeVisible();
  await look(anna, 'menu-move-offer');
  await press(anna, 'Bring it to Sun bed 14');
  await expect(shown(anna, 'Order 1 is going to')).toBeHidden();
  expect(await ordersOf(resort, 'anna')).toMatchObject([{ spotId: ids.sunBed14 }]);
});

test('a voided dish is told on the menu and Home, and not ordered again', async ({
  startResort,
}) => {
  const resort = await startResort();
  const kitchen = await resort.as('kitchen');
  const [food, drink] = (await placeOrder(await resort.as('anna'))).tickets;
  const anna = await resort.open('anna', { path: '/order', untilLive: true });
  await advanceTo(kitchen, drink, 'delivered');
  await voidTicket(kitchen, food, { reasonCode: 'allergy' }).expect(200);

  const notice = shown(anna, /We can’t bring 2.×.Nasi goreng/);
  await expect(notice).toBeVisible();
  await expect(shown(anna, 'Enjoy')).toBeHidden();
  await look(anna, 'menu-voided');
  await anna.goto(`${resort.url}/app/home`);
  await expect(notice).toBeVisible();
  await press(anna, 'Take a look');
  await expect(heading(anna, 'Partly delivered')).toBeVisible();

  await anna.goto(`${resort.url}/app/orders`);
  await expect(shown(anna, /Not brought: 2.×.Nasi goreng/)).toBeVisible();
  await press(anna, 'Order again');
  await expect(shown(anna, 'Nasi goreng · Not safe for an allergy last time')).toBeVisible();
  await expect(buttonWith(anna, 'Place order')).toContainText('40,000 IDR');
});

test('a queued order that is refused shows on the menu', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/order' });
  await fillCart(anna, 'Nasi goreng');
  await anna.context().setOffline(true);
  await expect(shown(anna, 'You’re offline')).toBeVisible();
  await buttonWith(anna, 'Place order').click();
  await expect(heading(anna, 'Not sent yet')).toBeVisible();
  await press(anna, 'Back');
  await changeDish(resort, ids.nasiGoreng, { priceIdr: 95_000 });
  await anna.context().setOffline(false);

  await buttonWith(anna, 'Not placed').click();
  await expect(shown(anna, 'Nasi goreng was 85,000 IDR, and is now 95,000 IDR')).toBeVisible();
});

test('a banner tells of a voided dish, and leaves Back free', async ({ startResort }) => {
  const resort = await startResort();
  const [food] = (await placeOrder(await resort.as('anna'))).tickets;
  const anna = await resort.open('anna', { path: '/charges', size: 'small', untilLive: true });
  await expect(button(anna, 'Back')).toBeVisible();
  await voidTicket(await resort.as('kitchen'), food).expect(200);

  const banner = anna.getByRole('alert').filter({ hasText: 'we can’t bring: Nasi goreng' });
  const back = await button(anna, 'Back').boundingBox();
  expect((await banner.boundingBox()).y).toBeGreaterThanOrEqual(back.y + back.height);
});
