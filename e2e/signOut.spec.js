import { ids } from '../server/test/support/sampleResort.js';
import { expect, field, press, test } from './support/index.js';
import { composer, storedBodies, type } from './support/messages.js';
import { greeting, savedOn, signIn } from './support/signIn.js';

test('the next person on a phone finds nothing of the last', async ({ startResort }) => {
  const page = await (await startResort()).open(null);
  await signIn(page, 'K7MP4XQ2', 'Müller');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect.poll(() => savedOn(page)).toContain('anna@example.com');
  await press(page, 'Sign out');
  await expect(field(page, 'Reservation code')).toHaveValue('');

  await signIn(page, 'R4TN9WC6', 'Tanaka');
  await expect(page.getByText('Villa 7')).toBeVisible();
  await expect(page.getByText(/Anna|Müller|Villa 12/)).toHaveCount(0);
  expect(await savedOn(page)).not.toMatch(/anna|Müller/i);
});

test('a phone that signs out offline leaves the device list when it is back', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('anna', { path: '/profile', untilLive: true });
  const sessions = () => resort.db.selectFrom('sessions').select('guestId').execute();
  const isSignOut = (call) => call.method() === 'DELETE';
  // The app tells the server again whenever it finds the network, so every try must be lost.
  await page.route('**/auth/session', (route) =>
    isSignOut(route.request()) ? route.abort() : route.fallback(),
  );
  const failure = page.waitForEvent('requestfailed', isSignOut);
  await press(page, 'Sign out');
  await failure;
  await signIn(page, 'R4TN9WC6', 'Tanaka');
  await expect(greeting(page, 'Ren')).toBeVisible();
  expect(await sessions()).toHaveLength(2);

  await page.unroute('**/auth/session');
  await page.reload();
  await expect.poll(sessions).toEqual([{ guestId: ids.ren }]);
  await expect.poll(() => savedOn(page)).not.toContain('concierge.signedOut');
});

/** Leaves a message on the page's device that can't reach the server. Returns how to let it. */
async function leaveUnsent(resort, page) {
  await page.route(`${resort.url}/messages`, (route) => route.abort());
  await page.goto(`${resort.url}/app/thread/front`);
  await expect(composer(page)).toBeVisible();
  await page.context().setOffline(true);
  await type(page, 'Two more towels');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await page.context().setOffline(false);
  return () => page.unroute(`${resort.url}/messages`);
}

test('signing out warns of what is unsent, and then it is gone', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open('anna');
  await leaveUnsent(resort, page);
  await page.goto(`${resort.url}/app/profile`);
  await press(page, 'Sign out');
  await expect(page.getByText('1 item hasn’t been sent')).toBeVisible();
  expect(await savedOn(page)).toContain('Two more towels');
  await press(page, 'Sign out anyway');

  await expect.poll(() => savedOn(page)).not.toContain('Two more towels');
  expect(await storedBodies(resort)).toEqual([]);
});

test('a revoked session’s unsent message waits for that guest, and nobody else', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('anna');
  const letThrough = await leaveUnsent(resort, page);
  const { code } = (
    await (await resort.as('front')).post(`/staff/reservations/${ids.mullerStay}/code`)
  ).body;
  await expect(field(page, 'Reservation code')).toBeVisible();
  await letThrough();

  await signIn(page, code, 'Weber');
  await expect(greeting(page, 'Jonas')).toBeVisible();
  await page.goto(`${resort.url}/app/thread/front`);
  await type(page, 'From Jonas');
  await expect.poll(() => storedBodies(resort)).toEqual(['From Jonas']);
  await expect(page.getByText('Two more towels')).toHaveCount(0);
  await page.goto(`${resort.url}/app/profile`);
  await press(page, 'Sign out');

  await signIn(page, code, 'Müller');
  await expect.poll(() => storedBodies(resort)).toEqual(['From Jonas', 'Two more towels']);
});
