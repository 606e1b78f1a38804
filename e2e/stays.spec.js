import { generateResort } from '../server/test/support/generatedResort.js';
import { day, ids, PASSWORD, sampleResort } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, field, look, paperOf, shown, test } from './support/index.js';
import { reachAndPress, reachAndType } from './support/keyboard.js';
import { LONG_NAME, withLongNames } from './support/longNames.js';
import { write } from './support/messages.js';

const MULLERS = { path: `/staff/desk/${ids.mullerStay}` };

async function chooseVilla(page, name) {
  await buttonWith(page, /^Villa: /).click();
  await page.getByRole('radio', { name }).click();
}

test('the desk finds a stay by name, villa or code', async ({ startResort }) => {
  const page = await (await startResort()).open('front', { path: '/staff/desk' });
  const stays = buttonWith(page, /guests?$/);
  await expect(stays).toHaveCount(2);
  await look(page, 'desk');

  for (const [typed, found] of [
    ['muller', 'Anna Müller'],
    ['villa 7', 'Ren Tanaka'],
    ['weber', 'Anna Müller'],
    ['r4tn 9', 'Ren Tanaka'],
  ]) {
    await field(page, 'Name, villa or code').fill(typed);
    await expect(stays).toHaveText([new RegExp(found)]);
  }
  await field(page, 'Name, villa or code').fill('rossi');
  await expect(shown(page, 'No stays here')).toBeVisible();
  await look(page, 'desk-empty');
  await buttonWith(page, 'Search past stays').click();
  await expect(stays).toHaveText([/Giulia Rossi/]);
});

test('the desk creates a stay, checks it in, adds a guest and prints a card that works', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('front', { path: '/staff/desk' });
  await buttonWith(page, 'New stay').click();
  await field(page, 'Full name').fill('Chidi Okafor');
  await field(page, 'Last name').fill('Okafor');
  await chooseVilla(page, /Villa 12/);
  await buttonWith(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Taken by Müller, Tue 9 Mar – Sat 13 Mar');
  await look(page, 'desk-new');
  await chooseVilla(page, /Villa 9/);
  await buttonWith(page, 'Save').click();

  await buttonWith(page, 'Check in').click();
  await expect(buttonWith(page, 'Check out')).toBeVisible();
  await buttonWith(page, 'Add a guest').click();
  await field(page, 'Full name').fill('Ada Eze');
  await field(page, 'Last name').fill('Eze');
  await look(page, 'desk-guest');
  await buttonWith(page, 'Save').click();
  await expect(buttonWith(page, /^Ada Eze/)).toBeVisible();

  await buttonWith(page, 'Print card').click();
  const card = paperOf(page);
  const code = await card.locator('.code').textContent();
  await expect(card.locator('svg')).toHaveCount(1);
  await expect(card.locator('main')).not.toContainText('Okafor');
  await resort.nobody.post('/auth/session', { code, lastName: 'Eze' }).expect(200);

  await page.emulateMedia({ media: 'print' });
  await expect(card.locator('main')).toBeVisible();
  await expect(page.locator('#root')).toBeHidden();

  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 440, height: 620 });
  await paper.setContent(await card.evaluate(({ shadowRoot }) => shadowRoot.innerHTML));
  await look(paper, 'welcome-card');
});

test('extending and moving a stay reaches the guest’s Home, and a new code signs them out', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna');
  const page = await resort.open('front', MULLERS);
  await expect(anna.getByText('Villa 12')).toBeVisible();
  await expect(shown(page, 'K7MP 4XQ2')).toBeVisible();
  await look(page, 'desk-stay');

  await buttonWith(page, /Extend or move villa/).click();
  await field(page, 'Check-out').fill(day(6));
  await chooseVilla(page, /Villa 9/);
  await look(page, 'desk-edit');
  await buttonWith(page, 'Save').click();
  await expect(anna.getByText('Villa 9 · Check-out Tue 16 Mar')).toBeVisible();

  await buttonWith(page, 'New code').click();
  await buttonWith(page, 'Issue new code').click();
  await expect(field(anna, 'Reservation code')).toBeVisible();
  await expect(shown(page, 'No device is signed in.')).toBeVisible();
  await expect(shown(page, 'K7MP 4XQ2')).toHaveCount(0);
});

test('the desk unlocks a stay, revokes a device, removes a guest and cancels', async ({
  startResort,
}) => {
  const resort = await startResort();
  for (let tries = 0; tries < 10; tries += 1) {
    await resort.nobody.post('/auth/session', { code: 'K7MP4XQ2', lastName: 'Guess' });
  }
  const [anna, jonas] = [await resort.as('anna'), await resort.as('jonas')];
  const page = await resort.open('front', { ...MULLERS, viewport: { width: 820, height: 1500 } });
  await expect(shown(page, /Sign-in is paused/)).toBeVisible();
  await look(page, 'desk-stay-locked');
  await buttonWith(page, 'Unlock').click();
  await expect(shown(page, /Sign-in is paused/)).toHaveCount(0);

  await buttonWith(page, /Sign out: Anna/).click();
  await expect(buttonWith(page, /Sign out: Anna/)).toHaveCount(0);
  await anna.get('/me').expect(401);

  await buttonWith(page, /^Jonas Weber/).click();
  await buttonWith(page, 'Remove from this stay').click();
  await buttonWith(page, /^Remove$/).click();
  await expect(buttonWith(page, 'Add a guest')).toBeVisible();
  await jonas.get('/me').expect(401);

  await buttonWith(page, 'Cancel this stay').click();
  await buttonWith(page, 'Cancel stay').click();
  await expect(buttonWith(page, 'Restore this stay')).toBeVisible();
});

test('an arrival is led to the stay that has not checked out', async ({ startResort }) => {
  const file = sampleResort();
  Object.assign(file.reservations[0], { checkIn: day(-6), checkOut: day(-2) });
  Object.assign(file.reservations[1], { villaId: ids.villa12, checkIn: day(0), status: 'booked' });
  const page = await (await startResort(file)).open('front', { path: '/staff/desk' });
  await expect(buttonWith(page, /guests?$/)).toHaveText([/Not checked out.*Anna/, /Due in.*Ren/]);
  await buttonWith(page, 'Ren Tanaka').click();
  await expect(shown(page, /Müller has not checked out/)).toBeVisible();
  await look(page, 'desk-turnover');

  await buttonWith(page, 'Open Müller’s stay').click();
  await buttonWith(page, 'Check out').click();
  await expect(shown(page, /^Checked out$/)).toBeVisible();
  await expect(buttonWith(page, 'Undo check-out')).toHaveCount(0);
  await buttonWith(page, 'Back').click();
  await expect(buttonWith(page, 'Check in')).toBeVisible();
  await expect(shown(page, /has not checked out/)).toHaveCount(0);
});

test('an early check-in moves that date to today, and an early check-out can be undone', async ({
  startResort,
}) => {
  const file = sampleResort();
  Object.assign(file.reservations[0], { checkIn: day(1), status: 'booked' });
  const page = await (await startResort(file)).open('front', MULLERS);
  const confirm = (name) => buttonWith(page.getByRole('dialog'), name).click();

  await buttonWith(page, 'Check in').click();
  await confirm('Check in');
  await expect(shown(page, 'Wed 10 Mar – Sat 13 Mar')).toBeVisible();
  await buttonWith(page, 'Check out').click();
  await look(page, 'desk-early');
  await confirm('Check out');
  await expect(shown(page, 'Left early, on Wed 10 Mar')).toBeVisible();
  await look(page, 'desk-left-early');

  await buttonWith(page, 'Undo check-out').click();
  await expect(page.getByRole('dialog')).toContainText('runs until Sat 13 Mar again');
  await confirm('Undo check-out');
  await expect(shown(page, /^In house$/)).toBeVisible();
  await expect(shown(page, 'Wed 10 Mar – Sat 13 Mar')).toBeVisible();
  await expect(shown(page, 'Left early')).toHaveCount(0);
});

test('a stay is created, checked in and checked out by keyboard alone', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open('front', { path: '/staff/desk', size: 'tablet' });
  await reachAndPress(buttonWith(page, 'New stay'));
  await reachAndType(field(page, 'Full name'), 'Chidi Okafor');
  await reachAndType(field(page, 'Last name'), 'Okafor');
  await reachAndPress(buttonWith(page, /^Villa: /));
  await reachAndPress(page.getByRole('radio', { name: /Villa 9/ }), 'Space');
  await reachAndPress(buttonWith(page, 'Save'));
  await reachAndPress(buttonWith(page, 'Check in'));
  await reachAndPress(buttonWith(page, 'Back'));

  await reachAndType(field(page, 'Name, villa or code'), 'okafor');
  await reachAndPress(buttonWith(page, /Villa 9.*In house.*Chidi Okafor/));
  await reachAndPress(buttonWith(page, 'Check out'));
  await reachAndPress(buttonWith(page.getByRole('dialog'), 'Check out'));
  await expect(shown(page, /^Checked out$/)).toBeVisible();
});

test('the list of stays tells the desk that a guest is waiting', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open('front', { path: '/staff/desk' });
  await write(resort, 'anna', 'When is the boat?');
  await expect(buttonWith(page, 'Inbox, 1 waiting')).toBeVisible();
  await look(page, 'desk-inbox');
});

test('the desk unlocks a colleague', async ({ startResort }) => {
  const resort = await startResort();
  const signIn = (password) => resort.nobody.post('/auth/session', { username: 'spa', password });
  for (let tries = 0; tries < 10; tries += 1) await signIn('guess');
  await signIn(PASSWORD).expect(429);

  const page = await resort.open('front', { path: '/staff/desk' });
  await buttonWith(page, 'Unlock sign-in').click();
  await field(page, 'Code, email or username').fill('spa');
  await look(page, 'desk-unlock');
  await buttonWith(page, /^Unlock$/).click();
  await expect(shown(page, 'Sign-in is unlocked')).toBeVisible();
  await signIn(PASSWORD).expect(200);
});

test('the desk’s screens hold long names in Indonesian, and say when they are offline', async ({
  startResort,
}) => {
  const resort = await startResort(withLongNames());
  const page = await resort.open('front', { path: '/staff/desk', language: 'id' });
  await expect(buttonWith(page, LONG_NAME)).toBeVisible();
  await look(page, 'desk-id');
  await buttonWith(page, LONG_NAME).click();
  await expect(shown(page, 'K7MP 4XQ2')).toBeVisible();
  await look(page, 'desk-stay-id');
  await buttonWith(page, 'Cetak kartu').click();
  await expect(paperOf(page).locator('main')).toContainText(/Sat 13\sMar.*Scan/s);
  await buttonWith(page, LONG_NAME).click();
  await expect(field(page, 'Nama lengkap')).toHaveValue(LONG_NAME);

  await page.context().setOffline(true);
  await field(page, 'Telepon').fill('+62 811 000 111');
  await buttonWith(page, 'Simpan').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(field(page, 'Telepon')).toHaveValue('+62 811 000 111');
  await look(page, 'desk-guest-offline-id');
});

test('Tab follows a long list of stays in order', async ({ startResort }) => {
  const resort = await startResort(generateResort({ villas: 40, dishes: 0 }), {
    start: Date.now(),
  });
  const page = await resort.open('front', { path: '/staff/desk' });
  const stayIn = (villa) => buttonWith(page, new RegExp(`^Villa ${villa} `));

  await stayIn(1).focus();
  for (let villa = 2; villa <= 40; villa++) {
    await expect(stayIn(villa)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(stayIn(villa)).toBeFocused();
  }
});
