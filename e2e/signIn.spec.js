import { DAY } from '@concierge/rules/resortTime';

import { startMailServer } from '../server/test/support/mailServer.js';
import { day, ids, PASSWORD, sampleResort } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, field, look, press, test } from './support/index.js';
import { keptOn } from './support/pages.js';
import { greeting, NO_STAY, signIn } from './support/signIn.js';

function withTwoMullers() {
  const file = sampleResort();
  Object.assign(file.reservations[0].guests[1], {
    name: 'Jonas Müller',
    lastName: 'Müller',
    email: 'anna@example.com',
  });
  return file;
}

test('the welcome card’s link fills in the code, and keeps it from the server', async ({
  startResort,
}) => {
  const resort = await startResort();
  const card = await (await resort.as('front')).get(`/staff/reservations/${ids.mullerStay}/card`);
  const page = await resort.open(null, { path: card.body.link.replace(`${resort.url}/app`, '') });

  await expect(field(page, 'Reservation code')).toHaveValue('K7MP 4XQ2');
  await expect(field(page, 'Last name')).toBeFocused();
  await page.keyboard.type('Weber');
  await page.keyboard.press('Enter');
  await expect(greeting(page, 'Jonas')).toBeVisible();
  expect(page.url()).not.toContain('K7MP');
});

test('adults who share a name are asked which of them it is', async ({ startResort }) => {
  const page = await (await startResort(withTwoMullers())).open(null);
  await signIn(page, 'K7MP4XQ2', 'Müller');
  await expect(page.getByRole('heading', { name: 'Which of you is this?' })).toBeVisible();
  await expect(page.getByText('Mia')).toHaveCount(0);
  await look(page, 'sign-in-chooser');

  await page.getByRole('button', { name: 'Jonas Müller' }).click();
  await expect(greeting(page, 'Jonas')).toBeVisible();
});

test('an emailed code signs in when pasted, through the chooser', async ({ startResort }) => {
  const mail = await startMailServer();
  const page = await (await startResort(withTwoMullers(), { smtpUrl: mail.url })).open(null);
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await look(page, 'sign-in');
  await press(page, 'Email me a code');
  await field(page, 'Email').fill(' Anna@Example.com');
  await look(page, 'sign-in-email');
  await press(page, 'Send the code');
  const { code } = await mail.next().finally(mail.stop);

  const box = field(page, 'Six-digit code');
  await expect(box).toHaveAttribute('autocomplete', 'one-time-code');
  await box.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(NO_STAY);
  await expect(page.getByText('or ask for a new one')).toBeVisible();
  await look(page, 'sign-in-email-code');

  await box.fill(`Your sign-in code is ${code}`);
  await page.getByRole('button', { name: 'Jonas Müller' }).click();
  await expect(greeting(page, 'Jonas')).toBeVisible();
});

test('a throttled guest is told how long to wait, in their language', async ({ startResort }) => {
  const resort = await startResort();
  for (let tries = 0; tries < 10; tries += 1) {
    await resort.nobody.post('/auth/session', { code: 'K7MP4XQ2', lastName: 'Guess' });
  }
  const page = await resort.open(null);
  await signIn(page, 'K7MP4XQ2', 'Müller');
  await expect(page.getByRole('alert')).toContainText('try again in 15 minutes');

  await press(page, 'English');
  await page.getByRole('radio', { name: 'Indonesia' }).click();
  await press(page, 'Masuk');
  await expect(page.getByRole('alert')).toContainText('Coba lagi dalam 15 menit');
  await look(page, 'sign-in-throttled-id');
});

test('an ended stay keeps its screens, read-only, and leads to the next sign-in', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open(null);
  await signIn(page, 'K7MP4XQ2', 'Müller');
  await expect(page.getByText('Villa 12')).toBeVisible();
  const savedReads = () => keptOn(page, `person.${ids.anna}.queries`);
  await expect.poll(savedReads).toContain('villaNumber');
  await expect.poll(savedReads).toContain('anna@example.com');

  resort.clock.advance(4 * DAY);
  await page.reload();
  await expect(page.getByText('Your stay has ended')).toBeVisible();
  await expect(page.getByText('Villa 12')).toBeVisible();
  await look(page, 'stay-ended');

  await page.goto(`${resort.url}/app/contact`);
  await expect(field(page, 'Email')).toHaveValue('anna@example.com');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await press(page, 'Back');
  await press(page, 'Sign in to a new stay');
  await expect(field(page, 'Reservation code')).toBeVisible();
});

test('a returning guest’s new card signs in to the new stay, on a phone that holds the last', async ({
  startResort,
}) => {
  const file = sampleResort();
  Object.assign(file.reservations[1], { checkIn: day(30), checkOut: day(33), status: 'booked' });
  const resort = await startResort(file);
  const page = await resort.open('anna', { path: '/sign-in#K7MP4XQ2' });
  const scanNewCard = () => page.goto(`${resort.url}/app/sign-in#R4TN9WC6`);
  await expect(page.getByText('Villa 12')).toBeVisible();

  // With no saved reads, as when the app was closed the moment that it first showed Home.
  await page.goto(`${resort.url}/app/icon-192.png`);
  await page.evaluate(() => indexedDB.deleteDatabase('keyval-store'));
  resort.clock.advance(30 * DAY);
  await scanNewCard();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await look(page, 'welcome-back');
  await press(page, 'Not now');
  await expect(page.getByText('Your stay has ended')).toBeVisible();
  await look(page, 'stay-ended-with-nothing-saved');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await scanNewCard();
  await press(page, 'Use my new card');
  await expect(field(page, 'Reservation code')).toHaveValue('R4TN 9WC6');
  await field(page, 'Last name').fill('Tanaka');
  await press(page, 'Sign in');
  await expect(page.getByText('Villa 7')).toBeVisible();
  await expect(page.getByText('Your stay has ended')).toHaveCount(0);
});

test('a fourth request for a code says that none was sent', async ({ startResort }) => {
  const mail = await startMailServer();
  const resort = await startResort(sampleResort(), { smtpUrl: mail.url });
  const page = await resort.open(null);
  await press(page, 'Email me a code');
  await field(page, 'Email').fill('anna@example.com');
  for (let sent = 0; sent < 3; sent++) {
    await resort.nobody.post('/auth/otp', { email: 'anna@example.com' });
    await mail.next();
  }
  await mail.stop();
  await press(page, 'Send the code');
  await expect(page.getByRole('alert')).toContainText(/minutes/);
  await look(page, 'sign-in-email-not-sent');
});

test('a guest edits their contact details and signs another device out', async ({
  startResort,
}) => {
  const resort = await startResort();
  const lost = await resort.open(null);
  await signIn(lost, 'K7MP4XQ2', 'Müller');
  await expect(lost.getByText('Villa 12')).toBeVisible();

  const page = await resort.open('anna', { path: '/profile' });
  await page.getByRole('button', { name: /Contact details/ }).click();
  await field(page, 'Email').fill('not an address');
  await press(page, 'Save');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await field(page, 'Email').fill('anna@holiday.example');
  await look(page, 'contact');
  await press(page, 'Save');
  await expect(page.getByText('anna@holiday.example')).toBeVisible();

  await page.getByRole('button', { name: /Your party/ }).click();
  await expect(page.getByText('Can sign in with the same code')).toBeVisible();
  await look(page, 'party');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /Your devices/ }).click();
  await expect(page.getByText('This device')).toBeVisible();
  await look(page, 'devices');
  await page.getByRole('button', { name: /Sign out: .*Chrome/ }).click();
  await expect(field(lost, 'Reservation code')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sign out: / })).toHaveCount(1);
  await page.keyboard.press('Escape');

  await buttonWith(page, 'Language').click();
  await page.getByRole('radio', { name: 'Indonesia' }).click();
  await expect(page.getByText('Detail kontak')).toBeVisible();
  await look(page, 'profile-id');
});

test('staff land on their department’s screen and change their password', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open(null);
  await press(page, 'Staff sign in');
  await press(page, 'I’m a guest');
  await press(page, 'Staff sign in');
  await field(page, 'Username').fill('Kitchen');
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await look(page, 'sign-in-staff');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(page).toHaveURL(/\/staff\/board$/);

  await page.goto(`${resort.url}/app/staff/account`);
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('too short');
  await press(page, 'Change password');
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();
  await look(page, 'account');
  await field(page, 'New password').fill('long enough this time');
  await press(page, 'Change password');
  await expect(page.getByText('Your password is changed')).toBeVisible();
  await resort.nobody
    .post('/auth/session', { username: 'kitchen', password: 'long enough this time' })
    .expect(200);
});
