import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { checkAccess, expect, look, test } from './support/index.js';

test('Home and Profile work by keyboard alone', async ({ startResort }) => {
  const anna = await (await startResort()).open('anna');
  await expect(anna.getByText('Villa 12 · Check-out Sat 13 Mar')).toBeVisible();
  await look(anna, 'home');

  const profile = anna.getByRole('tab', { name: 'Profile' });
  await anna.getByRole('tab', { name: 'Bookings' }).focus();
  await anna.keyboard.press('Tab');
  await expect(profile).toHaveCSS('outline-width', '2px');
  await anna.keyboard.press('Space');
  await expect(anna.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await look(anna, 'profile');

  // Focus must never land on the tab that was left.
  await anna.getByText('Room charges').waitFor();
  for (let press = 0; press < 30; press += 1) {
    await anna.keyboard.press('Tab');
    expect(await anna.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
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
  await checkAccess(sari);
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
  await anna.getByRole('button', { name: 'Try again' }).click();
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

  release = 2;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await Promise.all([page.waitForEvent('load'), update.click()]);
  await expect(page.getByLabel('Reservation code')).toBeVisible();
  const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  expect(await page.evaluate(isWaiting)).toBe(false);
  proxy.close().closeAllConnections();
});
