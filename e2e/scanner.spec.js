import { placeOrder, toSpot } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { holdUpToCamera, withFakeCamera } from './support/fakeCamera.js';
import { checkAccess, expect, test } from './support/index.js';
import { button, fillCart, ordersOf, placeCart, shown } from './support/ordering.js';

test.use(withFakeCamera);

const NOT_RECOGNISED = 'Tag not recognised – enter code or deliver to villa';

async function openScanner(resort, permissions = ['camera']) {
  const anna = await resort.open('anna', { path: '/order', permissions });
  await fillCart(anna, 'Young coconut');
  await anna.getByRole('radio', { name: 'A spot' }).click();
  return anna;
}

async function enterCode(page, code) {
  await page.getByLabel('Or enter the code on the tag').fill(code);
  await button(page, 'Deliver here').click();
}

test('Acceptance 4: Tag scan', async ({ startResort }) => {
  const resort = await startResort();
  await holdUpToCamera(`${resort.url}/app/spot/TAG14XQ7`);
  const anna = await openScanner(resort);

  await expect(shown(anna, 'Sun bed 14')).toBeVisible();
  await expect(anna.getByRole('radio', { name: 'A spot' })).toBeChecked();
  await placeCart(anna);
  await expect(shown(anna, 'Sun bed 14 · Beach Club')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([toSpot('sunBed14')]);
});

test('Acceptance 5: Unknown tag', async ({ startResort }) => {
  const resort = await startResort();
  await holdUpToCamera(`${resort.url}/app/spot/NOSUCHTAG`);
  const anna = await openScanner(resort);

  await expect(shown(anna, NOT_RECOGNISED)).toBeVisible();
  await checkAccess(anna);
  await enterCode(anna, ' tag3hm92 ');
  await expect(shown(anna, 'Sun bed 3')).toBeVisible();
});

test('with the camera denied, a retired tag is refused and the villa offered', async ({
  startResort,
}) => {
  const anna = await openScanner(await startResort(), []);
  await expect(shown(anna, 'allow the camera in your browser’s settings')).toBeVisible();

  await enterCode(anna, 'TAG9DEAD');
  await expect(shown(anna, NOT_RECOGNISED)).toBeVisible();
  await button(anna, 'Deliver to my villa').click();
  await expect(anna.getByRole('radio', { name: 'My villa' })).toBeChecked();
});

test('the next order starts at the villa, with the last spot a tap away', async ({
  startResort,
}) => {
  const anna = await openScanner(await startResort(), []);
  await enterCode(anna, 'TAG14XQ7');
  await placeCart(anna);
  await button(anna, 'Back').click();

  await fillCart(anna, 'Mango lassi');
  await expect(anna.getByRole('radio', { name: 'My villa' })).toBeChecked();
  await anna.getByRole('radio', { name: 'A spot' }).click();
  await button(anna, 'Sun bed 14').click();
  await expect(anna.getByRole('radio', { name: 'A spot' })).toBeChecked();
});

test('“I’ve moved” sends an order after the guest', async ({ startResort }) => {
  const resort = await startResort();
  const order = await placeOrder(await resort.as('anna'));
  await holdUpToCamera('tag3hm92');
  const anna = await resort.open('anna', { path: `/orders/${order.id}`, permissions: ['camera'] });

  await button(anna, 'I’ve moved').click();
  await expect(shown(anna, /^Sun bed 3 · Pool/)).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([{ spotId: ids.sunBed3 }]);
});

test('a tag’s link chooses the spot, also across signing in', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/spot/TAG14XQ7' });
  await fillCart(anna, 'Young coconut');
  await expect(shown(anna, /^Sun bed 14/)).toBeVisible();

  const ren = await resort.open(null, { path: '/spot/TAG3HM92' });
  await ren.getByLabel('Reservation code').fill('R4TN9WC6');
  await ren.getByLabel('Last name').fill('Tanaka');
  await button(ren, /^Sign in/).click();
  await ren.getByRole('tab', { name: 'Order' }).click();
  await fillCart(ren, 'Young coconut');
  await expect(shown(ren, /^Sun bed 3/)).toBeVisible();
});
