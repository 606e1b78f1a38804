import { line, placeOrder } from '../server/test/support/orders.js';
import { at, day, ids, sampleResort } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, look, press, shown, test } from './support/index.js';
import { kitchenCard, openBoard, ordersOf, placeCart } from './support/orders.js';

const orderBreakfast = async (resort) =>
  placeOrder(await resort.as('anna'), [line('nasiGoreng')], { deliverAt: at(1, '08:00') });

test('tomorrow’s breakfast is chosen from a closed outlet tonight', async ({ startResort }) => {
  const resort = await startResort(sampleResort(), { start: Date.parse(at(0, '21:00')) });
  const anna = await resort.open('anna', { path: '/order' });
  await press(anna, 'Juice Bar');
  await shown(anna, 'Young coconut').click();
  await look(anna, 'later-dish');
  await buttonWith(anna, 'Add for later').click();
  await buttonWith(anna, 'View cart').click();
  await expect(buttonWith(anna, 'Place order')).toBeDisabled();

  await press(anna, 'Choose a time');
  await expect(button(anna, 'Tomorrow')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(anna, '06:45')).toBeHidden();
  await look(anna, 'later-times');
  await press(anna, '08:00');
  await expect(anna.getByRole('radio', { name: 'Later' })).toBeChecked();
  await look(anna, 'later-cart');
  await placeCart(anna);

  await expect(shown(anna, 'Tomorrow 08:00')).toBeVisible();
  await expect(button(anna, 'Cancel order')).toBeVisible();
  await look(anna, 'later-order');
  expect(await ordersOf(resort, 'anna')).toMatchObject([{ deliverAt: at(1, '08:00') }]);
});

test('a ticket waits under Later, then joins the board by itself', async ({ startResort }) => {
  const resort = await startResort();
  await orderBreakfast(resort);
  resort.clock.set(at(1, '07:00'));
  const board = await openBoard(resort);
  await expect(buttonWith(board, /^Later/)).toContainText('1');
  await expect(kitchenCard(board)).toBeHidden();
  await buttonWith(board, /^Later/).click();
  await expect(shown(board, 'On the board at 07:30')).toBeVisible();
  await look(board, 'later-list');

  // Leaves the page a few seconds in which to load.
  resort.clock.set(Date.parse(at(1, '07:30')) - 5000);
  await board.reload();
  await expect(kitchenCard(board)).toContainText('08:00', { timeout: 15_000 });
  await expect(kitchenCard(board)).not.toContainText('Waiting');
});

test('it follows a villa move, and is refunded if the stay ends first', async ({ startResort }) => {
  const resort = await startResort();
  await orderBreakfast(resort);
  const anna = await resort.open('anna', { path: '/home', untilLive: true });
  const front = await resort.as('front');
  const changeStay = (changes) =>
    front.patch(`/staff/reservations/${ids.mullerStay}`, changes).expect(200);

  await changeStay({ villaId: ids.villa9 });
  await expect(buttonWith(anna, 'Your order is placed')).toContainText('Villa 9 · Tomorrow 08:00');
  await changeStay({ checkOut: day(0) });
  await expect(shown(anna, /Your order for .* 08:00 is cancelled/)).toBeVisible();
  await press(anna, 'Take a look');
  await expect(shown(anna, /^Not charged$/)).toBeVisible();
});
