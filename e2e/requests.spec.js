import { MINUTE } from '@concierge/rules/resortTime';

import { ids } from '../server/test/support/sampleResort.js';
import { button, expect, look, test } from './support/index.js';
import { attach, bubbles, post, reply, sidewaysPhoto, write } from './support/messages.js';

test('a special request reaches the inbox and the thread, and the guest follows it', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/home' });
  const desk = await resort.open('front', { path: '/staff/inbox' });
  await button(anna, 'Special request').click();
  await anna
    .getByRole('textbox', { name: 'What can we do for you?' })
    .fill('A birthday cake like this one');
  await attach(anna, await sidewaysPhoto());
  await expect(anna.getByText('Photo attached')).toBeVisible();
  await look(anna, 'special-request');
  await button(anna, 'Send request').click();

  await button(desk, 'Start').click();
  await expect(anna.getByText('In progress')).toBeVisible();
  await look(anna, 'special-request-sent');
  await anna.getByRole('button', { name: /A birthday cake/ }).click();
  await button(desk, 'Finish').click();
  await expect(bubbles(anna).getByText('Done')).toBeVisible();
  await look(anna, 'thread-request');
});

test('the inbox puts the longest wait first, and highlights it after five minutes', async ({
  startResort,
}) => {
  const resort = await startResort();
  await reply(resort, await write(resort, 'jonas', 'What time is sunset?'), 'At 18:25 today');
  await write(resort, 'ren', 'Could the boat collect us an hour later tomorrow?');
  resort.clock.advance(4 * MINUTE);
  await post(resort, 'anna', '/requests', { kind: 'special', body: 'A table on the beach' });
  resort.clock.advance(2 * MINUTE);

  const desk = await resort.open('front', { path: '/staff/inbox' });
  const threads = desk.getByRole('button', { name: /^Villa/ });
  await expect(threads).toHaveText([/Ren Tanaka.*Waiting 6 min/, /Jonas Weber/]);
  await expect(desk.getByRole('main')).toContainText(/Ren Tanaka.*Special request2 min.*Jonas/);
  await look(desk, 'inbox');

  await threads.first().click();
  await expect(bubbles(desk)).toContainText('Could the boat');
  await button(desk, 'Back').click();
  await expect(threads.first()).toHaveText(/Ren Tanaka.*Waiting 6 min/);
});

test('a guest’s thanks is cleared from every desk’s inbox without a reply', async ({
  startResort,
}) => {
  const resort = await startResort();
  const { threadId } = await write(resort, 'anna', 'Thank you!');
  const colleague = await resort.open('admin', { path: '/staff/inbox' });
  const desk = await resort.open('front', { path: `/staff/thread/${threadId}` });
  await expect(colleague.getByText('Waiting · 1')).toBeVisible();
  await expect(colleague.getByText('1 unread')).toBeHidden();

  await button(desk, 'No reply needed').click();

  await expect(button(desk, 'No reply needed')).toBeHidden();
  await expect(colleague.getByText('Nobody is waiting')).toBeVisible();
});

test('the room board shows restocks, and asks before clearing a Do Not Disturb', async ({
  startResort,
}) => {
  const resort = await startResort();
  await (await resort.as('anna')).patch('/villa/status', { roomStatus: 'dnd' });
  await (await resort.as('ren')).patch('/villa/status', { roomStatus: 'clean_requested' });
  await post(resort, 'anna', '/requests', { kind: 'minibar', body: 'Extra sparkling water' });
  const jonas = await resort.open('jonas', { path: '/restock' });
  const board = await resort.open('housekeeping', { path: '/staff/rooms', size: 'tablet' });
  await expect(board.getByText('Extra sparkling water')).toBeVisible();
  await look(board, 'room-board');
  await expect(board.getByRole('main')).toContainText(/To clean · 1Villa 7.*disturbed · 1Villa 12/);

  await button(board, 'Start').click();
  await expect(jonas.getByText('Your restock is on its way')).toBeVisible();
  await button(board, 'Finish').click();
  await expect(button(jonas, 'Restock my mini bar')).toBeVisible();

  const villa = board.getByRole('group', { name: 'Villa 12' });
  await button(villa, 'Mark done').click();
  await look(board, 'room-board-question');
  await button(board, 'Clear it').click();
  await expect(board.getByRole('main')).toContainText(/No request · 1Villa 12/);
});

test('rooms to clean come first, longest waiting at the top, and a double tap finishes only one', async ({
  startResort,
}) => {
  const resort = await startResort();
  for (const guest of ['anna', 'ren']) {
    await (await resort.as(guest)).patch('/villa/status', { roomStatus: 'clean_requested' });
    resort.clock.advance(MINUTE);
  }
  const board = await resort.open('housekeeping', { path: '/staff/rooms' });
  const villas = board.getByRole('group');
  await expect(villas).toHaveText([/^Villa 12/, /^Villa 7/]);

  await button(villas.first(), 'Mark done').dblclick({ delay: 60 });

  await expect(villas).toHaveText([/^Villa 7.*Clean my room/, /^Villa 12/]);
  await button(board, 'Mark done').click({ trial: true });
});

test('offline, a room status fails visibly and a restock waits, then joins the villa’s', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/home' });
  await button(anna, 'Mini bar restock').click();
  await button(anna, 'Back').click();
  await expect(anna.getByRole('radio', { name: 'None' })).toBeChecked();
  await anna.context().setOffline(true);

  await anna.getByRole('radio', { name: 'Do Not Disturb' }).click();
  await expect(anna.getByText('Your room status wasn’t changed')).toBeVisible();
  await expect(anna.getByRole('radio', { name: 'None' })).toBeChecked();

  await button(anna, 'Mini bar restock').click();
  await button(anna, 'Restock my mini bar').click();
  await expect(anna.getByText('Not sent yet')).toBeVisible();
  await look(anna, 'restock-offline');
  await post(resort, 'jonas', '/requests', { kind: 'minibar', body: 'From Jonas' });
  await anna.context().setOffline(false);

  await expect(anna.getByText('no second request was made')).toBeVisible();
  await expect(anna.getByText('From Jonas')).toBeVisible();
  await expect(anna.getByText('Not sent yet')).toHaveCount(0);
});

test('a guest who has checked out is sent to the desk for a restock or a booking', async ({
  startResort,
}) => {
  const resort = await startResort();
  const front = await resort.as('front');
  await front.patch(`/staff/reservations/${ids.mullerStay}`, { status: 'checked_out' }).expect(200);

  const anna = await resort.open('anna', { path: '/restock' });
  await expect(button(anna, 'Message the front desk')).toBeVisible();
  await look(anna, 'restock-unavailable');

  await anna.goto(`${resort.url}/app/book/${ids.massage}?type=treatment`);
  await expect(button(anna, 'Message the spa')).toBeVisible();
});
