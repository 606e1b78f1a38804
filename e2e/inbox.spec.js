import { MINUTE } from '@concierge/rules/resortTime';

import { doChores } from '../server/test/support/chores.js';
import { line, placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { book, spaResort } from '../server/test/support/spaResort.js';
import { button, buttonWith, expect, heading, look, press, test } from './support/index.js';
import { bubbles, composer, post, type, write } from './support/messages.js';
import { openBoard } from './support/orders.js';

test('the spa is unattended, and the guest still gets an answer from the desk', async ({
  startResort,
}) => {
  const resort = await startResort();
  await write(resort, 'anna', 'Water is coming through the ceiling', 'spa');
  await post(resort, 'ren', '/requests', { kind: 'minibar', body: 'Oat milk' });
  const desk = await resort.open('front', { path: '/staff/charges', untilLive: true });
  await expect(buttonWith(desk, 'waiting')).toBeHidden();

  resort.clock.advance(11 * MINUTE);
  await doChores(resort);
  const anna = await resort.open('anna', { path: '/thread/spa', untilLive: true });
  await expect(buttonWith(anna, 'Call the front desk')).toBeVisible();
  await look(anna, 'thread-kept-waiting');

  await button(desk, 'Inbox, 2 waiting').click();
  await expect(desk.getByText('Mini bar restock: Oat milk')).toBeVisible();
  await look(desk, 'inbox-overdue');
  await buttonWith(desk, 'Water is coming').click();
  await button(desk, 'About this guest').click();
  await expect(desk.getByText('Mia Müller (child)')).toBeVisible();
  await look(desk, 'thread-about');
  await button(desk, 'Close').click();
  await type(desk, 'An engineer is on the way');

  await expect(bubbles(anna).getByText('An engineer is on the way')).toBeVisible();
  await expect(buttonWith(anna, 'Call the front desk')).toBeHidden();
});

test('the spa passes a leak to housekeeping, who hear it, and the guest sees who has it', async ({
  startResort,
}) => {
  const resort = await startResort();
  const { threadId } = await write(resort, 'anna', 'The shower leaks', 'spa');
  const anna = await resort.open('anna', { path: '/thread/spa', untilLive: true });
  const spa = await resort.open('spa', { path: `/staff/thread/${threadId}` });
  const rooms = await resort.open('housekeeping', { path: '/staff/account', untilLive: true });
  await rooms.evaluate(() => void (navigator.vibrate = () => (window.hasVibrated = true)));

  await button(spa, 'Pass to…').click();
  await buttonWith(spa, 'Housekeeping').click();
  await expect(bubbles(anna).getByText('Passed to Housekeeping')).toBeVisible();

  await button(rooms, 'Room board, 1 waiting').click();
  expect(await rooms.evaluate(() => window.hasVibrated)).toBe(true);
  await expect(rooms.getByText('The shower leaks')).toBeVisible();
  await expect(rooms.getByRole('group', { name: 'Villa 12' })).toContainText('Occupied');
  await look(rooms, 'rooms-passed');

  await anna.goto(`${resort.url}/app/thread/housekeeping`);
  await expect(bubbles(anna).getByText('The shower leaks')).toBeVisible();
});

test('the desk speaks first, with a saved reply and a notice to all, and Home keeps both', async ({
  startResort,
}) => {
  const resort = await startResort();
  const desk = await resort.open('admin', { path: '/staff' });
  await button(desk, 'Saved replies').click();
  await button(desk, 'Add a reply').click();
  await desk.getByRole('textbox', { name: 'Reply' }).fill('Your boat leaves at ten');
  await button(desk, 'Save').click();
  await expect(buttonWith(desk, 'Your boat leaves')).toBeVisible();
  await button(desk, 'Back').click();

  await button(desk, 'Notice to all guests').click();
  await desk.getByRole('textbox', { name: 'Notice' }).fill('The jetty is closed until 16:00');
  await desk.getByRole('textbox', { name: 'Shown until' }).fill('1600');
  await button(desk, 'Show to all guests').click();
  await expect(button(desk, 'Take it down')).toBeVisible();
  await look(desk, 'announcement');
  await button(desk, 'Back').click();

  await button(desk, 'Inbox').click();
  await button(desk, 'Message guest').click();
  await buttonWith(desk, 'Anna Müller').click();
  await look(desk, 'thread-first');
  await button(desk, 'Your boat leaves at ten').click();
  await expect(composer(desk)).toHaveValue('Your boat leaves at ten');
  await button(desk, 'Send').click();
  await expect(bubbles(desk).getByText('Sent', { exact: true })).toBeVisible();

  const anna = await resort.open('anna', { path: '/home' });
  await expect(anna.getByText('The jetty is closed')).toBeVisible();
  await look(anna, 'home-told');
  await button(anna, 'Dismiss this notice').click();
  await expect(anna.getByText('The jetty is closed')).toBeHidden();
  await button(anna, 'Take a look').click();
  await expect(bubbles(desk).getByText('Read', { exact: true })).toBeVisible();
  await button(anna, 'Back').click();
  await expect(anna.getByText('You have a new message')).toBeHidden();
});

test('an overdue booking request calls the desk again and again, until it is confirmed', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  await book(await resort.as('anna'), 'diveInTwoDays').expect(201);
  resort.clock.advance(6 * MINUTE);
  const desk = await resort.open('front', { path: '/staff/inbox' });
  await desk.clock.install();
  await desk.addInitScript(() => {
    window.calls = 0;
    navigator.vibrate = () => (window.calls += 1);
  });
  await desk.reload();
  const calls = () => desk.evaluate(() => window.calls);
  await expect(desk.getByText('Discovery dive')).toBeVisible();
  await look(desk, 'inbox-booking-overdue');

  const first = await calls();
  await desk.clock.runFor(31_000);
  expect(await calls()).toBeGreaterThan(first);

  await press(desk, 'Bookings calendar');
  await expect(button(desk, 'Experiences')).toHaveAttribute('aria-pressed', 'true');
  await press(desk, 'Confirm');
  await press(desk, 'Back');
  await expect(heading(desk, 'Inbox')).toBeVisible();
  await expect(desk.getByText('Discovery dive')).toHaveCount(0);
  const last = await calls();
  await desk.clock.runFor(31_000);
  expect(await calls()).toBe(last);
});

test('staff message a guest from a stay, a ticket, a booking and a villa', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  const ren = await resort.as('ren');
  await placeOrder(ren, [line('coconut')]);
  await book(ren, 'facial1600').expect(201);
  await ren.patch('/villa/status', { roomStatus: 'clean_requested' }).expect(200);

  async function message(page, within = page) {
    await press(within, 'Message guest');
    await expect(heading(page, 'Ren Tanaka')).toBeVisible();
    await type(page, 'Good morning');
    await expect(bubbles(page).getByText('Sent', { exact: true })).toBeVisible();
    await press(page, 'Back');
  }

  await message(await resort.open('front', { path: `/staff/desk/${ids.tanakaStay}` }));
  const rooms = await resort.open('housekeeping', { path: '/staff/rooms' });
  await message(rooms, rooms.getByRole('group', { name: 'Villa 7' }));
  const board = await openBoard(resort);
  await message(board);
  await expect(button(board, 'Accept')).toBeVisible();
  const spa = await resort.open('spa', { path: '/staff/calendar', size: 'tablet' });
  await buttonWith(spa, 'Next day').click();
  await buttonWith(spa, 'Ren · Villa 7').click();
  await message(spa);

  const { threads } = (await ren.get('/threads')).body;
  const departments = threads.map(({ department }) => department);
  expect(departments.sort()).toEqual(['front', 'housekeeping', 'kitchen', 'spa']);
});
