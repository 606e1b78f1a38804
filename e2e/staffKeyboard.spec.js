import { fetchOrder, line, placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { book, spaResort } from '../server/test/support/spaResort.js';
import { button, buttonWith, expect, field, shown, test } from './support/index.js';
import { reach, reachAndPress, reachAndType } from './support/keyboard.js';
import { composer, post, storedBodies } from './support/messages.js';
import { openBoard } from './support/orders.js';

const card = (page, name) => page.getByRole('group', { name });

/** The focus is on something around `target`, and not lost to the page: one Tab reaches it. */
async function expectNextStop(target) {
  await expect(target.page().locator(':focus').filter({ has: target })).toBeVisible();
  await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
}

test('the order board is worked by keyboard, and keeps the focus as tickets move', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  const lunch = await placeOrder(anna, [line('nasiGoreng')]);
  const drink = await placeOrder(anna, [line('coconut')]);
  await placeOrder(anna, [line('lassi')]);
  const board = await openBoard(resort);
  const sheet = board.getByRole('dialog');

  await reachAndPress(button(card(board, '1 · Kitchen'), 'Accept'));
  await expect(button(board, 'Start preparing')).toBeVisible();
  await expectNextStop(button(card(board, '2 · Juice Bar'), 'Accept'));

  await reachAndPress(button(board, 'Void from order 2 · Juice Bar'));
  await reachAndPress(button(sheet, 'Sold out'), 'Space');
  await reachAndPress(buttonWith(sheet, /^Void/));
  await expect(card(board, '2 · Juice Bar')).toBeHidden();
  await expectNextStop(button(card(board, '3 · Juice Bar'), 'Accept'));

  for (const step of ['Start preparing', 'On the way', 'Delivered'])
    await reachAndPress(button(board, step));
  await expect(card(board, '1 · Kitchen')).toBeHidden();
  expect((await fetchOrder(anna, lunch)).status).toBe('delivered');
  expect((await fetchOrder(anna, drink)).status).toBe('cancelled');

  await reachAndPress(button(board, 'Sold out'));
  await reachAndType(field(board, 'Find a dish or option'), 'coconut');
  await reachAndPress(sheet.getByRole('switch'), 'Space');
  await expect(sheet.getByRole('switch', { checked: false, disabled: false })).toBeFocused();
  await board.keyboard.press('Escape');
  await expect(button(board, 'Sold out · 1')).toBeFocused();
});

test('a request is started, answered and finished by keyboard', async ({ startResort }) => {
  const resort = await startResort();
  await post(resort, 'anna', '/requests', { kind: 'special', body: 'A table on the beach' });
  const desk = await resort.open('front', { path: '/staff', size: 'tablet' });

  await reachAndPress(buttonWith(desk, 'Inbox'));
  await reachAndPress(button(desk, 'Start'));
  await expect(button(desk, 'Finish')).toBeVisible();
  await expectNextStop(button(desk, 'Reply'));
  await desk.keyboard.press('Enter');
  await reachAndType(composer(desk), 'With pleasure\n');
  await expect.poll(() => storedBodies(resort)).toEqual(['A table on the beach', 'With pleasure']);

  await reachAndPress(button(desk, 'Back'));
  await reachAndPress(button(desk, 'Finish'));
  await expect(shown(desk, 'Nobody is waiting')).toBeVisible();
  await expectNextStop(buttonWith(desk, 'Anna Müller'));
});

test('the room board is worked by keyboard', async ({ startResort }) => {
  const resort = await startResort();
  await (await resort.as('ren')).patch('/villa/status', { roomStatus: 'clean_requested' });
  await (await resort.as('anna')).patch('/villa/status', { roomStatus: 'dnd' });
  await post(resort, 'ren', '/requests', { kind: 'minibar' });
  const board = await resort.open('housekeeping', { path: '/staff/rooms' });

  await reachAndPress(button(card(board, 'Villa 7'), 'Mark done'));
  await expect(shown(board, 'To clean')).toBeHidden();
  await expectNextStop(button(board, 'Message guest').first());
  await reachAndPress(button(board, 'Start'));
  await expect(button(board, 'Finish')).toBeFocused();
  await board.keyboard.press('Enter');
  await expect(shown(board, 'Restocks')).toBeHidden();

  await expectNextStop(button(card(board, 'Villa 12'), 'Message guest'));
  await reachAndPress(button(board, 'Mark done'));
  await reachAndPress(button(board, 'Clear it'));
  await expect(shown(board, 'No request · 2')).toBeVisible();
});

test('the focus never goes back to a button that it has left', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  await anna.patch('/villa/status', { roomStatus: 'dnd' });
  await post(resort, 'ren', '/requests', { kind: 'minibar' });
  const board = await resort.open('housekeeping', { path: '/staff/rooms' });
  await reachAndPress(button(board, 'Start'));
  await expect(button(board, 'Finish')).toBeFocused();
  await reach(button(board, 'Mark done'));

  await anna.patch('/villa/status', { roomStatus: 'none' });

  await expect(shown(board, 'No request · 2')).toBeVisible();
  await expect(button(board, 'Finish')).not.toBeFocused();
});

test('a booking is confirmed, moved and cancelled by keyboard', async ({ startResort }) => {
  const resort = await startResort(spaResort());
  await book(await resort.as('ren'), 'diveInTwoDays').expect(201);
  await book(await resort.as('anna'), 'facial1600').expect(201);
  const desk = await resort.open('admin', { path: '/staff/calendar' });
  const [dive, facial] = [card(desk, 'Ren Tanaka'), card(desk, 'Anna Müller')];

  await reachAndPress(button(dive, 'Confirm'));
  await expect(dive).toBeHidden();

  await reachAndPress(buttonWith(desk, 'Next day'));
  await reachAndPress(button(facial, 'Move'));
  await reachAndPress(buttonWith(desk, '15:30 · Ayu Kartika'));
  await reachAndPress(buttonWith(desk, 'Move to Thu'));
  await expect(facial).toContainText('15:30–16:30');
  await expect(button(facial, 'Move')).toBeFocused();
  await reachAndPress(button(facial, 'Cancel'));
  await reachAndPress(button(desk, 'Yes, cancel it'));
  await expect(facial).toContainText('Cancelled');
});

test('the desk reissues a code and edits a guest by keyboard', async ({ startResort }) => {
  const resort = await startResort();
  const desk = await resort.open('front', {
    path: `/staff/desk/${ids.mullerStay}`,
    size: 'tablet',
  });

  await reachAndPress(button(desk, 'New code'));
  await reachAndPress(button(desk, 'Issue new code'));
  await expect(shown(desk, 'K7MP 4XQ2')).toBeHidden();
  await expect(button(desk, 'New code')).toBeFocused();

  await reachAndPress(buttonWith(desk, /^Jonas Weber/));
  await reachAndPress(desk.getByRole('switch', { name: 'May sign in' }), 'Space');
  await reachAndPress(button(desk, 'Save'));
  await reach(buttonWith(desk, /^Jonas Weber.+sign in/));
});
