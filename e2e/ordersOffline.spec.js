import { MINUTE, toInstant } from '@concierge/rules/resortTime';
import { fetchCharges, line, placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, heading, look, shown, test } from './support/index.js';
import { changeDish, fillCart, ordersOf } from './support/orders.js';
import { keptOn } from './support/pages.js';

const reconnect = (page) => page.context().setOffline(false);

async function disconnect(page) {
  await page.context().setOffline(true);
  await expect(shown(page, 'You’re offline')).toBeVisible();
}

/** Anna's page, with a nasi goreng and a coconut in the cart. */
async function openCart(resort) {
  const anna = await resort.open('anna', { path: '/order' });
  await fillCart(anna, 'Nasi goreng', 'Young coconut');
  return anna;
}

async function orderOffline(resort) {
  const anna = await openCart(resort);
  await disconnect(anna);
  await buttonWith(anna, 'Place order').click();
  await expect(heading(anna, 'Not sent yet')).toBeVisible();
  return anna;
}

/** The server takes the order, but neither its reply nor its event reaches the phone. */
async function orderWithReplyLost(resort) {
  const anna = await openCart(resort);
  await anna.routeWebSocket(/\/ws/, () => {});
  await expect.poll(() => keptOn(anna, `person.${ids.anna}.stores`)).toContain(ids.coconut);
  await anna.reload();
  await anna.route(/\/orders(\?|$)/, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await buttonWith(anna, 'Place order').click();
  await expect.poll(() => ordersOf(resort, 'anna')).toHaveLength(1);
  await expect(heading(anna, 'Checking')).toBeVisible();
  return anna;
}

async function expectOneOrder(resort, anna, totalIdr = 125_000) {
  await expect(heading(anna, 'Order placed')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toHaveLength(1);
  expect(await fetchCharges(await resort.as('anna'))).toMatchObject({ charges: [{}], totalIdr });
}

async function wait(resort, page, milliseconds) {
  resort.clock.advance(milliseconds);
  await page.clock.setSystemTime(Date.now() + milliseconds);
}

test('an order made offline goes out by itself on reconnecting', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await orderOffline(resort);
  await look(anna, 'order-not-sent');
  await reconnect(anna);
  await expectOneOrder(resort, anna);
});

test('an order that never left can be withdrawn to the cart', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await orderOffline(resort);
  await buttonWith(anna, 'Withdraw order').click();
  await expect(buttonWith(anna, 'Place order')).toContainText('125,000 IDR');

  await reconnect(anna);
  await buttonWith(anna, 'Fewer: Nasi goreng').click();
  await buttonWith(anna, 'Place order').click();
  await expectOneOrder(resort, anna, 40_000);
});

test('reopened on Wi-Fi with no server behind it, an order can still be withdrawn', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await orderOffline(resort);
  await anna.routeWebSocket(/\/ws/, (socket) => socket.close());
  await anna.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await reconnect(anna);
  await anna.reload();

  await expect(shown(anna, 'You’re offline')).toBeVisible();
  await expect(heading(anna, 'Not sent yet')).toBeVisible();
  await buttonWith(anna, 'Withdraw order').click();
  await expect(heading(anna, 'Your cart')).toBeVisible();
});

test('a tag entered offline is checked when the order is sent', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await openCart(resort);
  await disconnect(anna);
  await anna.getByRole('radio', { name: 'A spot' }).click();
  await anna.getByLabel('enter the code').fill('tag14xq7');
  await buttonWith(anna, 'Deliver here').click();
  await buttonWith(anna, 'Place order').click();
  await expect(shown(anna, 'Tag TAG14XQ7')).toBeVisible();

  await reconnect(anna);
  await expect(shown(anna, 'Sun bed 14 · Beach Club')).toBeVisible();
});

test('menu, cart and orders open after a cold start offline', async ({ startResort }) => {
  const resort = await startResort();
  const order = await placeOrder(await resort.as('anna'), [line('lassi')]);
  const first = await resort.open('anna', { path: '/home', serviceWorkers: 'allow' });
  await buttonWith(first, /Order$/).click();
  await fillCart(first, 'Nasi goreng');
  // A worker takes control once it holds the whole app. Reads are saved a moment after they come.
  await first.waitForFunction(() => navigator.serviceWorker.controller);
  const savedReads = () => keptOn(first, `person.${ids.anna}.queries`);
  for (const id of [order.id, ids.snapper, ids.mia]) await expect.poll(savedReads).toContain(id);
  await expect.poll(() => keptOn(first, `person.${ids.anna}.stores`)).toContain(ids.nasiGoreng);
  await disconnect(first);

  const anna = await first.context().newPage();
  await first.close();
  await anna.goto(`${resort.url}/app/home`);
  await expect(buttonWith(anna, 'Your order is placed')).toBeVisible();
  await buttonWith(anna, /Order$/).click();
  await fillCart(anna, 'Young coconut');
  await buttonWith(anna, 'Place order').click();
  await expect(heading(anna, 'Not sent yet')).toBeVisible();

  await anna.goto(`${resort.url}/app/home`);
  await expect(buttonWith(anna, 'Not sent yet')).toContainText('2 items to your villa');
  await reconnect(anna);
  await expect(buttonWith(anna, 'Your order is placed')).toHaveCount(2);
});

test('a double tap makes one order', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await openCart(resort);
  await buttonWith(anna, 'Place order').evaluate((place) => [place.click(), place.click()]);
  await expectOneOrder(resort, anna);
});

test('a lost reply and a killed app make one order', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await orderWithReplyLost(resort);
  await expect(buttonWith(anna, 'Withdraw order')).toBeHidden();
  await look(anna, 'order-checking');

  await anna.goto(`${resort.url}/app/home`);
  await buttonWith(anna, 'Checking').click();
  await anna.unrouteAll({ behavior: 'wait' });
  await expectOneOrder(resort, anna);
});

test('after 15 minutes an order waits for the guest’s word', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await orderOffline(resort);
  await wait(resort, anna, 16 * MINUTE);
  await reconnect(anna);

  await expect(heading(anna, 'Still want it?')).toBeVisible();
  await look(anna, 'order-stale');
  expect(await ordersOf(resort, 'anna')).toEqual([]);
  await buttonWith(anna, 'Send it now').click();
  await expectOneOrder(resort, anna);
});

test('after 15 minutes an order that had arrived is found, not asked about', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await orderWithReplyLost(resort);
  await wait(resort, anna, 16 * MINUTE);
  const lookUp = anna.waitForResponse(/\/orders\?clientId=/);
  await anna.unrouteAll({ behavior: 'wait' });
  await lookUp;
  await expectOneOrder(resort, anna);
});

test('a new total is charged only once the guest accepts it', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await orderOffline(resort);
  await changeDish(resort, ids.coconut, { priceIdr: 45_000 });
  await reconnect(anna);

  await expect(shown(anna, 'changed from 125,000 IDR to 130,000 IDR')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toEqual([]);
  await expect(anna.getByRole('group', { name: 'Juice Bar' })).toContainText('45,000 IDR');
  await look(anna, 'order-new-total');
  await buttonWith(anna, 'Accept').click();
  await expectOneOrder(resort, anna, 130_000);
});

test('a dish that sold out meanwhile is named, and marked in the cart', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await orderOffline(resort);
  await changeDish(resort, ids.coconut, { available: false });
  await reconnect(anna);

  await expect(shown(anna, 'Young coconut · Sold out')).toBeVisible();
  await look(anna, 'order-refused');
  await buttonWith(anna, 'Back to cart').click();
  await buttonWith(anna, 'Remove it').click();
  await buttonWith(anna, 'Place order').click();
  await expectOneOrder(resort, anna, 85_000);
});

test('an allergy recorded meanwhile must be confirmed', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await orderOffline(resort);
  const edit = { dietary: ['allergy_soy'], dietaryUpdatedAt: toInstant(resort.clock.now()) };
  await (await resort.as('front')).patch(`/staff/guests/${ids.jonas}/dietary`, edit).expect(200);
  await reconnect(anna);

  await buttonWith(anna, 'Review the allergy').click();
  await expect(anna.getByRole('dialog')).toContainText(/Nasi goreng.*Jonas/);
  await anna.getByRole('dialog').getByRole('button').first().click();
  await expectOneOrder(resort, anna);
});
