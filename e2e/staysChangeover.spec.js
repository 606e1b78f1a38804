import { randomUUID } from 'node:crypto';

import { line, placeOrder } from '../server/test/support/orders.js';
import { at, day, ids, sampleResort } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, field, look, press, shown, test } from './support/index.js';
import { keptOn } from './support/pages.js';

const MULLERS = `/staff/reservations/${ids.mullerStay}`;
const post = (client, path, body) =>
  client.post(path, { clientId: randomUUID(), ...body }).expect(201);

/** Lets the next write to `path` reach the server, and loses its reply. */
const loseReply = (page, path) =>
  page.route(
    (url) => url.pathname === path,
    async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      await route.fetch();
      await route.abort();
      await page.unrouteAll();
    },
  );

test('the desk swaps villas and shortens a stay, seeing first what is lost', async ({
  startResort,
}) => {
  const resort = await startResort();
  await post(await resort.as('anna'), '/bookings', { slotId: ids.massageTomorrow, partySize: 1 });
  const anna = await resort.open('anna');
  const page = await resort.open('front', { path: `/staff/desk/${ids.mullerStay}` });
  const dialog = page.getByRole('dialog');

  await buttonWith(page, /Extend or move villa/).click();
  await field(page, 'Check-out').fill(day(1));
  await buttonWith(page, /^Villa: /).click();
  await page.getByRole('radio', { name: /Villa 7/ }).click();
  await press(page, 'Save');
  await expect(dialog).toContainText('Tanaka moves to Villa 12');
  await press(dialog, 'Swap villas');
  await expect(dialog).toContainText('Balinese massage, Thu 11 Mar, 14:00 (Anna Müller)');
  await look(page, 'desk-consequences');
  await press(dialog, 'Go ahead');
  await expect(anna.getByText('Your stay has moved to Villa 7')).toBeVisible();

  await press(page, 'Lost phone');
  await press(dialog, 'Shut it out');
  await expect(field(anna, 'Reservation code')).toBeVisible();
  await expect(shown(page, /Email sign-in is off/)).toBeVisible();
  await look(page, 'desk-lost-phone');
});

test('a form corrected after a lost reply saves the corrected values, once', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: '/staff/desk/new' });
  await field(page, 'Full name').fill('Chidi Okafr');
  await field(page, 'Last name').fill('Okafr');
  await buttonWith(page, /^Villa: /).click();
  await page.getByRole('radio', { name: /Villa 9/ }).click();
  await loseReply(page, '/staff/reservations');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'Full name').fill('Chidi Okafor');
  await field(page, 'Last name').fill('Okafor');
  await press(page, 'Save');
  await expect(buttonWith(page, /^Chidi Okafor/)).toBeVisible();

  await page.goto(`${resort.url}/app/staff/admin/outlets/new`);
  await field(page, 'Name').fill('Sunset Bar');
  await field(page, 'Opens').fill('4 pm');
  await field(page, 'Closes').fill('9:00 pm');
  await loseReply(page, '/staff/outlets');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'Closes').fill('10:00 pm');
  await press(page, 'Save');
  await expect(shown(page, /Sunset Bar.* added/)).toBeVisible();
  const { outlets } = (await (await resort.as('admin')).get('/staff/outlets')).body;
  expect(outlets.filter(({ name }) => name === 'Sunset Bar')).toMatchObject([
    { open: '16:00', close: '22:00' },
  ]);
});

test('an outlet with an open order says why it cannot be archived', async ({ startResort }) => {
  const resort = await startResort();
  await placeOrder(await resort.as('anna'), [line('coconut')]);
  const page = await resort.open('admin', { path: `/staff/admin/outlets/${ids.juiceBar}` });
  await press(page, 'Archive');
  await press(page.getByRole('dialog'), 'Archive');
  await expect(shown(page, 'Finish this outlet’s open orders first (1)')).toBeVisible();
});

test('a stay that nobody checked in leaves on its last day, and frees the villa', async ({
  startResort,
}) => {
  const file = sampleResort();
  Object.assign(file.reservations[0], { checkOut: day(0), status: 'booked' });
  Object.assign(file.reservations[1], { villaId: ids.villa12, checkIn: day(0), status: 'booked' });
  const resort = await startResort(file, { start: Date.parse(at(0, '10:00')) });
  const ren = await resort.open('ren');
  await expect(shown(ren, /Villa 12 is being readied/)).toBeVisible();
  await look(ren, 'home-before-villa');

  const page = await resort.open('front', { path: '/staff/desk' });
  await buttonWith(page, /Due out.*Anna/).click();
  await press(page, 'Check out');
  await expect(ren.getByRole('radio', { name: 'Do Not Disturb' })).toBeVisible();
});

test('after the stay the phone holds a bill that was never opened, and an extension unlocks it', async ({
  startResort,
}) => {
  const resort = await startResort();
  const front = await resort.as('front');
  const anna = await resort.open('anna', { untilLive: true });
  await placeOrder(await resort.as('jonas'), [line('coconut', 2)]);
  const saved = async () => JSON.stringify(await anna.context().storageState({ indexedDB: true }));
  await expect.poll(saved).toMatch(/totalIdr\W+80000/);
  await expect.poll(saved).toMatch(/"data\W+\d{13}/);
  await front.patch(MULLERS, { checkIn: day(-5), checkOut: day(-2) }).expect(200);
  await expect(shown(anna, 'Your stay has ended')).toBeVisible();
  await look(anna, 'home-after-stay');

  await anna.getByRole('tab', { name: 'Profile' }).click();
  await buttonWith(anna, /Room charges/).click();
  await expect(shown(anna, '80,000 IDR').first()).toBeVisible();
  await expect(shown(anna, /Saved as of Wed 10.Mar, 12:0/)).toBeVisible();
  await expect(buttonWith(anna, 'Call the front desk')).toBeVisible();
  await look(anna, 'charges-after-stay');

  await front.patch(MULLERS, { checkOut: day(2) }).expect(200);
  await expect(shown(anna, 'Your stay has ended')).toHaveCount(0, { timeout: 15_000 });
});

test('staff are warned that a guest who has left can’t read a reply', async ({ startResort }) => {
  const resort = await startResort();
  const request = { kind: 'special', body: 'I left my hat' };
  const { threadId } = (await post(await resort.as('anna'), '/requests', request)).body;
  resort.clock.set(at(4, '12:00'));
  const desk = await resort.open('front', { path: `/staff/thread/${threadId}` });
  await expect(shown(desk, /can no longer open the app/)).toBeVisible();
  await look(desk, 'thread-after-stay');
  await desk.goto(`${resort.url}/app/staff/inbox`);
  await expect(shown(desk, /Stay ended Sat 13/)).toBeVisible();
  await look(desk, 'inbox-after-stay');
});

test('a reopened phone shows no message before the server has answered', async ({
  startResort,
}) => {
  const resort = await startResort();
  await post(await resort.as('anna'), '/messages', {
    department: 'front',
    body: 'The safe is 4471',
  });
  const anna = await resort.open('anna', { path: '/thread/front' });
  await expect(shown(anna, 'The safe is 4471')).toBeVisible();
  await expect.poll(() => keptOn(anna, `person.${ids.anna}.queries`)).toContain('The safe is 4471');

  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await anna.route('**/auth/session', (route) => answered.then(() => route.continue()));
  await anna.reload();
  await expect(anna.getByText('The safe is 4471')).toBeAttached();
  await expect(anna.getByText('The safe is 4471')).toBeHidden();
  answer();
  await expect(shown(anna, 'The safe is 4471')).toBeVisible();

  await anna.goto(`${resort.url}/app/sign-in#R4TN9WC6`);
  await expect(anna.getByRole('dialog')).toContainText('This card isn’t for your stay');
});
