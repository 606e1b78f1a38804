import { at, ids } from '../server/test/support/sampleResort.js';
import { book, spaResort } from '../server/test/support/spaResort.js';
import { confirmButton } from './support/bookings.js';
import { buttonWith, expect, look, press, test } from './support/index.js';

const lane = (page, name) => page.getByRole('group', { name, exact: true });

test('the spa books a walk-in from a free time, and records a no-show', async ({ startResort }) => {
  const resort = await startResort(spaResort());
  resort.clock.set(at(1, '15:05'));
  const spa = await resort.open('spa', { path: '/staff/calendar', size: 'tablet' });

  await buttonWith(lane(spa, 'Gede Surya'), '+ 15:00').click();
  await buttonWith(spa, 'Anna Müller').click();
  await expect(spa.getByText('With Gede Surya')).toBeVisible();
  await press(spa, 'Jonas');
  await look(spa, 'calendar-walk-in');
  await confirmButton(spa).click();

  await expect(buttonWith(spa, 'Jonas · Villa 12')).toContainText('With Anna');
  await look(spa, 'calendar');
  await buttonWith(spa, 'Jonas · Villa 12').click();
  await press(spa, 'No-show');
  await press(spa, 'They didn’t come');
  await expect(buttonWith(spa, 'Complete')).toBeHidden();
  await expect(lane(spa, 'Cancelled')).toContainText(/No-show.*Jonas Weber/);
});

test('a sick therapist’s guest is moved, against her wish only after asking, and is told', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  await book(await resort.as('anna'), 'facial1600', { therapistGender: 'female' }).expect(201);
  const spa = await resort.open('spa', { path: '/staff/calendar', size: 'tablet' });
  await buttonWith(spa, 'Next day').click();

  await press(spa, 'Time off');
  await buttonWith(spa, /^Who/).click();
  await spa.getByRole('radio', { name: 'Ayu Kartika' }).click();
  await look(spa, 'calendar-time-off');
  await press(spa, 'Close these times');
  await expect(buttonWith(spa, 'Move or cancel')).toContainText('Anna');
  await expect(buttonWith(spa, '+ 14:00')).toBeHidden();
  await look(spa, 'calendar-off');

  await buttonWith(spa, 'Move or cancel').click();
  await press(spa, 'Move');
  await buttonWith(spa, '15:00 · Gede Surya').click();
  await spa.getByLabel('Reason').fill('Ayu is unwell');
  await look(spa, 'calendar-move');
  await buttonWith(spa, 'Move to Thu').click();
  await expect(spa.getByText('The guest asked for another therapist')).toBeVisible();
  await press(spa, 'Go ahead');
  await expect(spa.getByText('15:00–16:00')).toBeVisible();

  const anna = await resort.open('anna', { path: '/home' });
  await expect(anna.getByText('Now with Gede Surya (male) · Ayu is unwell')).toBeVisible();
  await look(anna, 'home-booking-moved');

  await spa.reload();
  await buttonWith(spa, 'Next day').click();
  await press(spa, 'Reopen');
  await press(spa.getByRole('dialog'), 'Reopen');
  await expect(buttonWith(spa, '+ 14:00')).toBeVisible();
});

test('a departure lists its guests, is cancelled for weather, and is reopened', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  const family = { partySize: 3, attendeeIds: [ids.anna, ids.mia], note: 'Mia needs a vest' };
  await book(await resort.as('anna'), 'snorkelTomorrow', family).expect(201);
  const anna = await resort.open('anna', { path: '/home' });
  const desk = await resort.open('activities', { path: '/staff/calendar' });
  await buttonWith(desk, 'Next day').click();
  await expect(buttonWith(desk, '09:00 · 3 guests · 5 left')).toBeVisible();
  await look(desk, 'calendar-activities');

  await buttonWith(desk, '09:00 · 3 guests').click();
  await expect(desk.getByText('“Mia needs a vest”')).toBeVisible();
  await look(desk, 'calendar-departure');
  await press(desk, 'Cancel this departure');
  await desk.getByLabel('Reason').fill('High swell');
  await look(desk, 'calendar-closing');
  await press(desk, 'Cancel and take off sale');
  await expect(anna.getByText('Anna, Mia · High swell')).toBeVisible();

  await press(desk, 'Reopen');
  await expect(buttonWith(desk, 'Add a guest')).toBeVisible();
});

test('the activities desk confirms a request from any day’s page, then completes it', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  await book(await resort.as('anna'), 'diveInTwoDays', { partySize: 2 }).expect(201);
  const anna = await resort.open('anna', { path: '/bookings' });
  const desk = await resort.open('activities', { path: '/staff/calendar' });
  await expect(anna.getByText('Awaiting confirmation')).toBeVisible();

  await press(desk, 'Confirm');
  await expect(anna.getByText('Confirmed', { exact: true })).toBeVisible();

  resort.clock.set(at(2, '10:00'));
  await desk.reload();
  await buttonWith(desk, '08:00 · 2 guests').click();
  await buttonWith(desk, /^Complete, [\d,]+\sIDR$/).click();
  await expect(anna.getByText('Completed')).toBeVisible();
});

test('two therapists of one name each have their own lane', async ({ startResort }) => {
  const file = spaResort();
  file.staff.find(({ id }) => id === ids.therapist).name = 'Ayu Kartika';
  const resort = await startResort(file);
  const spa = await resort.open('spa', { path: '/staff/calendar', size: 'tablet' });
  await buttonWith(spa, 'Next day').click();
  await expect(lane(spa, 'Ayu Kartika')).toHaveCount(2);
});
