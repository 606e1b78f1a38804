// A tag or a welcome card scanned with the phone's own camera opens a second tab.
import { sampleResort } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, field, heading, press, shown, test } from './support/index.js';
import { bubbles, composer, storedBodies, type } from './support/messages.js';
import { fillCart, ordersOf, placeCart } from './support/orders.js';
import { signIn } from './support/signIn.js';

/** Anna's two tabs, without the locks that a browser withholds over plain HTTP. */
async function openTabs(resort, faults, [firstPath, secondPath], { deaf } = {}) {
  const first = await resort.open('anna');
  const context = first.context();
  await context.addInitScript(() => delete Navigator.prototype.locks);
  // As when the browser has put the other tab to sleep.
  if (deaf) await context.addInitScript(() => (BroadcastChannel.prototype.postMessage = () => {}));

  const second = await context.newPage();
  second.on('pageerror', (error) => faults.push(String(error)));
  await first.goto(`${resort.url}/app${firstPath}`);
  await second.goto(`${resort.url}/app${secondPath}`);
  for (const page of [first, second])
    await page.getByRole('heading').filter({ hasNotText: 'Welcome' }).first().waitFor();
  return [first, second];
}

async function disconnect(tabs) {
  await tabs[0].context().setOffline(true);
  for (const page of tabs) await expect(shown(page, 'You’re offline').first()).toBeVisible();
}

const THREADS = ['/thread/front', '/thread/front'];

test('what two tabs wrote offline all arrives, once and in order', async ({
  startResort,
  faults,
}) => {
  const resort = await startResort();
  const [first, second] = await openTabs(resort, faults, THREADS, { deaf: true });
  await disconnect([first, second]);
  await type(first, 'One');
  await type(second, 'Two');
  await type(first, 'Three');
  const context = first.context();
  await Promise.all([first.close(), second.close()]);

  await context.setOffline(false);
  const reopened = await Promise.all([context.newPage(), context.newPage()]);
  await Promise.all(reopened.map((page) => page.goto(`${resort.url}/app/thread/front`)));
  await type(reopened[1], 'Four');
  await expect.poll(() => storedBodies(resort)).toEqual(['One', 'Two', 'Three', 'Four']);
});

test('an order withdrawn in one tab is not sent by the other', async ({ startResort, faults }) => {
  const resort = await startResort();
  const [first, second] = await openTabs(resort, faults, ['/order', '/home'], { deaf: true });
  await fillCart(first, 'Nasi goreng');
  await first.route('**/health', (route) => route.abort());
  await second.route('**/health', (route) => route.abort());
  await disconnect([first, second]);
  await buttonWith(first, 'Place order').click();
  await expect(heading(first, 'Not sent yet')).toBeVisible();

  await second.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await buttonWith(second, 'Not sent yet').click();
  await buttonWith(second, 'Withdraw').click();
  await expect(heading(second, 'Your cart')).toBeVisible();

  await first.unroute('**/health');
  await first.context().setOffline(false);
  await expect(heading(first, 'Not sent yet')).toBeHidden();
  expect(await ordersOf(resort, 'anna')).toEqual([]);
});

test('a tab sends what another left behind when it closed', async ({ startResort, faults }) => {
  const resort = await startResort();
  const [first, second] = await openTabs(resort, faults, THREADS);
  await second.route('**/messages', (route) => route.abort());
  await type(second, 'Two more towels');
  await expect(bubbles(first).getByText('Two more towels')).toBeVisible();
  await second.close();
  await expect.poll(() => storedBodies(resort)).toEqual(['Two more towels']);
});

test('a draft sent from one tab is gone from the other', async ({ startResort, faults }) => {
  const [first, second] = await openTabs(await startResort(), faults, THREADS);
  await composer(first).fill('Two more towels');
  await expect(composer(second)).toHaveValue('Two more towels');
  await press(first, 'Send');
  await expect(composer(second)).toHaveValue('');
});

test('the tabs fill one cart, and order it once', async ({ startResort, faults }) => {
  const resort = await startResort();
  const [first, second] = await openTabs(resort, faults, ['/order', '/order']);
  await buttonWith(first, 'Add Nasi goreng').click();
  await expect(buttonWith(second, 'View cart')).toContainText('85,000');
  await fillCart(second, 'Young coconut');
  await expect(buttonWith(first, 'View cart')).toContainText('125,000');

  await placeCart(second);
  await expect(buttonWith(first, 'View cart')).toBeHidden();
  expect(await ordersOf(resort, 'anna')).toMatchObject([{ totalIdr: 125_000 }]);
});

test('a sleeping tab’s save leaves the other’s cart alone', async ({ startResort, faults }) => {
  // With no allergy on record Home asks for one, and its answer is something to save.
  const file = sampleResort();
  for (const guest of file.reservations[0].guests) guest.dietary = [];
  const resort = await startResort(file);
  const [first, second] = await openTabs(resort, faults, ['/order', '/home'], { deaf: true });
  await fillCart(first, 'Nasi goreng');
  await press(second, 'Not now');
  await expect(buttonWith(second, 'Not now')).toBeHidden();

  await second.goto(`${resort.url}/app/order`);
  await expect(buttonWith(second, 'View cart')).toContainText('85,000');
});

test('the tabs sign out and in together', async ({ startResort, faults }) => {
  const resort = await startResort();
  const [first, second] = await openTabs(resort, faults, ['/order', '/profile']);
  await fillCart(first, 'Nasi goreng');
  // Offline, so that only the other tab can have told the first.
  await disconnect([first, second]);
  await press(second, 'Sign out');
  await expect(field(first, 'Reservation code')).toBeVisible();

  await first.context().setOffline(false);
  await signIn(second, 'K7MP4XQ2', 'Weber');
  await expect(first.getByRole('heading', { name: /Jonas/ })).toBeVisible();
  await first.goto(`${resort.url}/app/order`);
  await expect(buttonWith(first, 'Add Nasi goreng')).toBeVisible();
  await expect(buttonWith(first, 'View cart')).toBeHidden();
});
