import { placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { holdUpToCamera, withFakeCamera } from './support/fakeCamera.js';
import { buttonWith, expect, look, shown, test } from './support/index.js';
import { fillCart, ordersOf, placeCart } from './support/orders.js';
import { NOT_RECOGNISED, enterCode, openScanner } from './support/scanner.js';

test.use(withFakeCamera);

test('with the camera denied, a retired tag is refused and the villa offered', async ({
  startResort,
}) => {
  const anna = await openScanner(await startResort(), []);
  await expect(shown(anna, 'allow the camera in your browser’s settings')).toBeVisible();

  await enterCode(anna, 'TAG9DEAD');
  await expect(shown(anna, NOT_RECOGNISED)).toBeVisible();
  await look(anna, 'scan-no-camera');
  await buttonWith(anna, 'Deliver to my villa').click();
  await expect(anna.getByRole('radio', { name: 'My villa' })).toBeChecked();
});

test('the next order starts at the villa, with the last spot a tap away', async ({
  startResort,
}) => {
  const anna = await openScanner(await startResort(), []);
  await enterCode(anna, 'TAG14XQ7');
  await placeCart(anna);
  await buttonWith(anna, 'I’ve moved').click();
  await expect(buttonWith(anna, /Sun bed 14|my villa/)).toHaveText([/Deliver to my villa/]);
  await buttonWith(anna, 'Back').click();
  await buttonWith(anna, 'Back').click();

  await fillCart(anna, 'Mango lassi');
  await expect(anna.getByRole('radio', { name: 'My villa' })).toBeChecked();
  await anna.getByRole('radio', { name: 'A spot' }).click();
  await buttonWith(anna, 'Sun bed 14').click();
  await expect(anna.getByRole('radio', { name: 'A spot' })).toBeChecked();
  await look(anna, 'cart-spot');
});

test('“I’ve moved” sends an order after the guest, reading the tag again if it fails', async ({
  startResort,
}) => {
  const resort = await startResort();
  const order = await placeOrder(await resort.as('anna'));
  await holdUpToCamera('tag3hm92');
  const anna = await resort.open('anna', { path: `/orders/${order.id}`, permissions: ['camera'] });

  await anna.route('**/destination', (route) => route.abort());
  await buttonWith(anna, 'I’ve moved').click();
  await expect(shown(anna, 'We can’t reach the resort')).toBeVisible();
  await expect(buttonWith(anna, 'Deliver to my villa')).toBeHidden();
  await look(anna, 'scan-move');
  await anna.unroute('**/destination');
  await expect(shown(anna, /^Sun bed 3 · Pool/)).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([{ spotId: ids.sunBed3 }]);
});

test('a tag’s link chooses the spot, also across signing in', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/spot/TAG14XQ7' });
  await fillCart(anna, 'Young coconut');
  await expect(shown(anna, /^Sun bed 14/)).toBeVisible();

  const ren = await resort.open(null, { path: '/spot/TAG3HM92' });
  await expect(ren.getByLabel('Reservation code')).toBeVisible();
  await ren.reload();
  await ren.getByLabel('Reservation code').fill('R4TN9WC6');
  await ren.getByLabel('Last name').fill('Tanaka');
  await buttonWith(ren, /^Sign in/).click();
  await buttonWith(ren, 'Ordering to Sun bed 3').click();
  await fillCart(ren, 'Young coconut');
  await expect(shown(ren, /^Sun bed 3/)).toBeVisible();
});
