import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { MOST_QTY } from '@concierge/rules/orders/schemas';
import { sampleResort } from '../server/test/support/sampleResort.js';
import {
  button,
  buttonWith,
  expect,
  heading,
  look,
  press,
  shown,
  tab,
  test,
} from './support/index.js';
import { signIn } from './support/signIn.js';

test('Home and Profile hold up, connected or not', async ({ startResort }) => {
  const anna = await (await startResort()).open('anna');
  await expect(anna.getByText('Villa 12 · Check-out Sat 13 Mar')).toBeVisible();
  await look(anna, 'home');
  await anna.context().setOffline(true);
  await expect(shown(anna, 'You’re offline')).toBeVisible();
  await look(anna, 'home-offline');
  await tab(anna, 'Profile');
  await expect(heading(anna, 'Profile')).toBeVisible();
  await look(anna, 'profile');
});

test('Home offers another try when the stay cannot be loaded', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open(null);
  await page.route('**/me', (route) => route.abort());
  await signIn(page, 'K7MP4XQ2', 'Weber');
  await expect(shown(page, 'We couldn’t load your stay')).toBeVisible();
  await look(page, 'home-failed');
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByText('Villa 12')).toBeVisible();
});

test('long names fit in Indonesian', async ({ startResort }) => {
  const file = sampleResort();
  file.reservations[0].guests[0].name = 'Dr. Maximiliane-Charlotte von Hohenzollern-Sigmaringen';
  file.staff[0].name = 'Anak Agung Istri Mas Puspaningrum Wulandari';
  const resort = await startResort(file);

  const guest = await resort.open('anna', { language: 'id' });
  await expect(heading(guest, 'Selamat siang, Maximiliane-Charlotte')).toBeVisible();
  await expect(guest.getByText('Vila 12')).toBeVisible();
  await look(guest, 'home-id');
  await tab(guest, 'Profil');
  await expect(heading(guest, 'Profil')).toBeVisible();
  await look(guest, 'profile-id');

  const admin = await resort.open('admin', { language: 'id' });
  await expect(button(admin, 'Katalog')).toBeVisible();
  await look(admin, 'staff-home-id');
});

test('an address that leads nowhere offers the way back', async ({ startResort }) => {
  const anna = await (await startResort()).open('anna', { path: '/no/such/page' });
  await expect(heading(anna, 'Page not found')).toBeVisible();
  await look(anna, 'not-found');
  await press(anna, 'Go to the start');
  await expect(anna.getByText('Villa 12')).toBeVisible();
});

test('icons that fail to download raise no error, and come later', async ({ startResort }) => {
  const anna = await (await startResort()).open('anna');
  const icons = () =>
    anna.evaluate(() => [...document.fonts].find(({ family }) => family === 'Icons')?.status);
  await anna.route(/MaterialCommunityIcons/, (route) => route.abort());
  await anna.reload();
  await expect.poll(icons).toBe('error');
  await anna.unrouteAll();
  await expect.poll(icons).toBe('loaded');
});

test('an address that is someone else’s leads back to one’s own', async ({ startResort }) => {
  const resort = await startResort();
  await expect(await resort.open('anna', { path: '/staff/board' })).toHaveURL(/\/app\/home$/);
  await expect(await resort.open('kitchen', { path: '/cart' })).toHaveURL(/\/staff\/board$/);
  await expect(await resort.open(null, { path: '/orders' })).toHaveURL(/\/app\/sign-in$/);
});

test('staff are offered their own tools', async ({ startResort }) => {
  const sari = await (await startResort()).open('housekeeping');
  await sari.getByRole('button', { name: 'Back' }).click();
  await expect(sari.getByRole('button', { name: 'Room board' })).toBeVisible();
  await expect(sari.getByRole('button', { name: 'Catalogue' })).toHaveCount(0);
  await look(sari, 'staff-home');
});

/** Watched from inside the page, since a toast is soon gone. */
const toastEndsAbove = (page, selector, mostGap = Infinity) =>
  page.waitForFunction(
    ([selector, mostGap]) => {
      const toast = document.querySelector('body > [role=status] > *')?.getBoundingClientRect();
      const gap = document.querySelector(selector)?.getBoundingClientRect().top - toast?.bottom;
      return gap > 0 && gap < mostGap;
    },
    [selector, mostGap],
  );

test('a toast shows just above the tab bar, and keeps off an open sheet', async ({
  startResort,
}) => {
  const file = sampleResort();
  const resort = await startResort(file);
  const anna = await resort.open('anna', { path: `/spot/${file.spots[0].tagCode}` });
  await toastEndsAbove(anna, '[role=tablist]', 40);

  await press(anna, 'Add Young coconut');
  await shown(anna, 'Young coconut').click();
  await button(anna, 'More: Young coconut').click({ clickCount: MOST_QTY });
  await buttonWith(anna, 'Add ·').click();
  await toastEndsAbove(anna, '[data-rise]');
});

test('a footer with nothing to offer takes no room', async ({ startResort }) => {
  const desk = await (await startResort()).open('front', { path: '/staff/charges' });
  const content = desk.locator('[tabindex="0"]', { hasText: 'Everything is posted' });
  const gapBelow = (element) => innerHeight - element.getBoundingClientRect().bottom;
  await expect.poll(() => content.evaluate(gapBelow)).toBe(0);
});

test('a crash is reported without the token, and can be retried', async ({
  startResort,
  faults,
}) => {
  const anna = await (await startResort()).open('anna');
  await expect(anna.getByText('Villa 12')).toBeVisible();
  await anna.route('**/signedInPart-*', (route) => route.abort(), { times: 1 });
  const reported = anna.waitForRequest('**/diagnostics');
  await anna.reload();

  expect(await (await reported).headerValue('authorization')).toBeNull();
  await look(anna, 'crash');
  await press(anna, 'Try again');
  await expect(anna.getByText('Villa 12')).toBeVisible();
  expect(faults.splice(0).join()).toContain('could not be downloaded');
});

test('a new release is offered, and takes over when asked', async ({ startResort, page }) => {
  const resort = await startResort();
  let release = 1;
  // Stands in for a deployment by changing the service worker's bytes.
  const proxy = createServer((req, res) => {
    const forwarded = request(resort.url + req.url, (reply) => {
      const { 'content-length': length, ...headers } = reply.headers;
      res.writeHead(reply.statusCode, headers);
      if (req.url === '/app/sw.js') res.write(`// Release ${release}\n`);
      reply.pipe(res);
    });
    forwarded.on('error', () => res.destroy()).end();
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  await page.goto(`http://127.0.0.1:${proxy.address().port}/app/`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const update = page.getByRole('button', { name: 'Update to the new version' });
  await expect(update).toHaveCount(0);

  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  const updateOtherTab = otherTab.getByRole('button', { name: 'Update to the new version' });

  release = 2;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(updateOtherTab).toBeVisible();
  await Promise.all([page.waitForEvent('load'), update.click()]);
  await expect(page.getByLabel('Reservation code')).toBeVisible();
  const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  expect(await page.evaluate(isWaiting)).toBe(false);

  await updateOtherTab.click();
  await expect(updateOtherTab).toHaveCount(0);
  proxy.close().closeAllConnections();
});
