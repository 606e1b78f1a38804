import { MINUTE } from '@concierge/rules/resortTime';

import { at, ids } from '../server/test/support/sampleResort.js';
import { book, placesTaken, spaResort } from '../server/test/support/spaResort.js';
import { chooseTime, confirmButton } from './support/bookings.js';
import { buttonWith, expect, look, press, test } from './support/index.js';

async function loseOneReply(resort, page) {
  let hasLostReply = false;
  await page.route(`${resort.url}/bookings`, async (route) => {
    if (hasLostReply || route.request().method() !== 'POST') return route.fallback();
    hasLostReply = true;
    await route.fetch();
    await route.abort();
  });
}

test('a guest books an experience in resort time, sees it on Home, and cancels it', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  const anna = await resort.open('anna', { path: '/bookings', timezoneId: 'America/Los_Angeles' });
  await expect(anna.getByText('Nothing planned yet')).toBeVisible();
  await look(anna, 'bookings-empty');

  await buttonWith(anna, 'Book an experience').click();
  await expect(buttonWith(anna, 'Discovery dive')).toContainText('Up to 2');
  await look(anna, 'experiences');
  await buttonWith(anna, 'Reef snorkelling').click();
  await press(anna, 'Jonas');
  await buttonWith(anna, '09:00').click();
  await expect(confirmButton(anna)).toContainText('900,000 IDR');
  await anna.getByLabel('Anything we should know?').fill('One of us is a beginner');
  await look(anna, 'book-experience');
  await confirmButton(anna).click();

  await expect(anna.getByText('Tomorrow · 09:00–11:00')).toBeVisible();
  await expect(anna.getByText('“One of us is a beginner”')).toBeVisible();
  await anna.getByRole('tab', { name: 'Home' }).click();
  await anna.getByText('Tomorrow 09:00 · Anna, Jonas').click();
  await buttonWith(anna, 'Cancel booking').click();
  await buttonWith(anna, 'Yes, cancel it').click();
  await expect(anna.getByText('Nothing planned yet')).toBeVisible();
  expect(await placesTaken(resort, 'snorkelTomorrow')).toBe(0);
});

test('the spa shows each time once, heeds a preference, and warns inside the cutoff', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  resort.clock.set(Date.parse(at(1, '15:00')) - 120 * MINUTE);
  const anna = await chooseTime(resort, 'anna', '/spa', 'Facial', '15:00');

  await anna.getByRole('button', { name: 'Male', exact: true }).click();
  await expect(buttonWith(anna, '15:30')).toBeHidden();
  await expect(anna.getByText('you won’t be able to cancel it')).toBeVisible();
  await look(anna, 'book-treatment');
  await confirmButton(anna).click();
  await expect(anna.getByText('With Gede Surya')).toBeVisible();
});

test('a time is still booked if one of two free therapists was just taken', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  const anna = await chooseTime(resort, 'anna', '/spa', 'Facial', '15:00');
  const firstOffered = ids.facial1500 < ids.facial1500Gede ? 'facial1500' : 'facial1500Gede';
  await book(await resort.as('ren'), firstOffered).expect(201);

  await confirmButton(anna).click();
  await expect(anna.getByText('Tomorrow · 15:00–16:00')).toBeVisible();
});

test('offline a booking fails at once, and a retry after a lost reply books once', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna');
  // With no socket, only the retry can tell the app that the booking was made.
  await anna.routeWebSocket(/\/ws/, () => {});
  await anna.goto(`${resort.url}/app/experiences`);
  await buttonWith(anna, 'Reef snorkelling').click();
  await buttonWith(anna, '09:00').click();

  await anna.context().setOffline(true);
  await confirmButton(anna).click();
  await expect(anna.getByText('Booking needs a connection')).toBeVisible();
  await look(anna, 'book-offline');
  await anna.context().setOffline(false);
  await expect(anna.getByText('You’re offline')).toHaveCount(0);
  await expect(anna.getByText('Booking needs a connection')).toBeHidden();
  expect(await placesTaken(resort, 'snorkelTomorrow')).toBe(0);

  await loseOneReply(resort, anna);
  await confirmButton(anna).click();
  await expect.poll(() => placesTaken(resort, 'snorkelTomorrow')).toBe(1);
  await confirmButton(anna).click();
  await expect(anna.getByText('Tomorrow · 09:00–11:00')).toBeVisible();
  expect(await placesTaken(resort, 'snorkelTomorrow')).toBe(1);
});

test('a guest who took the last place but lost the reply is told that it is theirs', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await chooseTime(resort, 'anna', '/spa', 'Balinese massage', '14:00');
  await loseOneReply(resort, anna);

  await confirmButton(anna).click();

  await expect(anna.getByText('Booked for Thu 11 Mar, 14:00')).toBeVisible();
  await expect(anna.getByText('Tomorrow · 14:00–15:30')).toBeVisible();
});

test('My bookings reads offline, though only Home was opened, and can’t cancel there', async ({
  startResort,
}) => {
  const resort = await startResort();
  await book(await resort.as('anna'), 'massageTomorrow').expect(201);
  const anna = await resort.open('anna', { path: '/home' });
  await expect(anna.getByText('Tomorrow 14:00')).toBeVisible();
  const saved = async () => JSON.stringify(await anna.context().storageState({ indexedDB: true }));
  await expect.poll(saved).toContain('Balinese massage');

  // The app itself still loads, as it would from the service worker.
  await anna.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await anna.routeWebSocket(/\/ws/, (socket) => socket.close());
  await anna.goto(`${resort.url}/app/bookings`);
  await expect(anna.getByText('Tomorrow · 14:00–15:30')).toBeVisible();
  await expect(anna.getByText('You’re offline')).toBeVisible();
  await look(anna, 'bookings-offline');

  await press(anna, 'Cancel booking');
  await look(anna, 'bookings-cancel');
  await press(anna, 'Yes, cancel it');
  await expect(anna.getByText('We can’t reach the resort')).toBeVisible();
  await expect(anna.getByText('Confirmed')).toBeVisible();
});

test('an admin’s edits reach an open calendar and an open time picker', async ({ startResort }) => {
  const resort = await startResort(spaResort());
  const spa = await resort.open('spa', { path: '/staff/calendar' });
  await expect(spa.getByText('Nothing on this day')).toBeVisible();
  await look(spa, 'calendar-empty');
  await buttonWith(spa, 'Next day').click();
  await expect(buttonWith(spa, '+ 14:00')).toBeVisible();
  const anna = await chooseTime(resort, 'anna', '/spa', 'Balinese massage', '14:00');
  const admin = await resort.as('admin');

  await admin.patch(`/staff/resources/${ids.massage}`, { priceIdr: 900_000 }).expect(200);
  await expect(confirmButton(anna)).toContainText('900,000 IDR');
  await confirmButton(anna).click();
  await expect(anna.getByText('It was 850,000 IDR, and is now 900,000 IDR.')).toBeVisible();
  await press(anna, 'Go back');

  await admin.patch(`/staff/slots/${ids.massageTomorrow}`, { archived: true }).expect(200);
  await expect(buttonWith(spa, '+ 14:00')).toBeHidden();
  await expect(anna.getByText('No free times during your stay')).toBeVisible();
  await look(anna, 'book-no-times');
});

test('a couple book side by side, and the other is asked before booking it again', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  const jonas = await chooseTime(resort, 'jonas', '/spa', 'Facial', '15:30');
  const anna = await chooseTime(resort, 'anna', '/spa', 'Facial', '15:00');
  await press(anna, 'Jonas');
  await expect(confirmButton(anna)).toContainText(/Thu 11\sMar, 15:00.*1,200,000\sIDR/);
  await look(anna, 'book-couple');
  await confirmButton(anna).click();
  await expect(anna.getByText('Tomorrow · 15:00–16:00')).toHaveCount(2);

  await expect(buttonWith(jonas, '15:30')).toBeHidden();
  await book(await resort.as('anna'), 'snorkelTomorrow', { partySize: 4 }).expect(201);
  await jonas.goto(`${resort.url}/app/book/${ids.snorkelling}`);
  await buttonWith(jonas, '09:00').click();
  await confirmButton(jonas).click();
  await expect(jonas.getByText(/Reef snorkelling · .+ · Anna \+3/)).toBeVisible();
  await press(jonas, 'Go ahead');
  await expect(jonas.getByText('Tomorrow · 09:00–11:00')).toHaveCount(2);
});

test('a day that no longer fits the party is not swapped for another', async ({ startResort }) => {
  const resort = await startResort(spaResort());
  await book(await resort.as('ren'), 'snorkelTomorrow', { partySize: 7 }).expect(201);
  const anna = await chooseTime(resort, 'anna', '/experiences', 'Reef snorkelling', '09:00');

  await buttonWith(anna, 'More: Other guests').click();

  await expect(anna.getByText(/No free times on Thu 11\sMar/)).toBeVisible();
  await expect(buttonWith(anna, '10:00')).toBeHidden();
  await expect(buttonWith(anna, 'Choose a time')).toBeDisabled();
});

test('with nothing to book, the guest is offered the desk', async ({ startResort }) => {
  const resort = await startResort({ ...spaResort(), resources: [], slots: [] });
  const anna = await resort.open('anna', { path: '/spa' });
  await expect(anna.getByText('Nothing to book just now')).toBeVisible();
  await look(anna, 'spa-empty');
  await press(anna, 'Message the spa');
  await expect(anna).toHaveURL(/\/thread\/spa$/);
});
