import { MINUTE } from '@concierge/rules/resortTime';

import { watchOverdueWork } from '../server/controllers/inbox/waiting.js';
import { withResort } from '../server/controllers/resort.js';
import { button, buttonWith, expect, look, test } from './support/index.js';
import { bubbles, composer, post, type, write } from './support/messages.js';

test('the spa is unattended, and the guest still gets an answer from the desk', async ({
  startResort,
}) => {
  const resort = await startResort();
  await write(resort, 'anna', 'Water is coming through the ceiling', 'spa');
  await post(resort, 'ren', '/requests', { kind: 'minibar', body: 'Oat milk' });
  const desk = await resort.open('front', { path: '/staff/charges', untilLive: true });
  await expect(buttonWith(desk, 'waiting')).toBeHidden();

  resort.clock.advance(11 * MINUTE);
  await watchOverdueWork(await withResort(resort.ctx));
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
