import { randomUUID } from 'node:crypto';

import { MINUTE } from '@concierge/rules/resortTime';

import { findRow } from '../server/models/rows.js';
import { picture } from '../server/test/support/pictures.js';
import { ids } from '../server/test/support/sampleResort.js';
import { checkAccess, expect, screenshot, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const bubbles = (page) => page.getByRole('log');
const composer = (page) => page.getByRole('textbox', { name: 'Message' });

async function type(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
  await expect(bubbles(page).getByText(text, { exact: true })).toBeVisible();
}

async function post(resort, who, path, fields) {
  const client = await resort.as(who);
  return (await client.post(path, { clientId: randomUUID(), ...fields }).expect(201)).body;
}

const write = (resort, who, body, department = 'front') =>
  post(resort, who, '/messages', { department, body });
const reply = (resort, { threadId }, body) =>
  post(resort, 'front', '/messages', { threadId, body });

async function storedBodies(resort) {
  const rows = await resort.db.selectFrom('messages').select('body').orderBy('position').execute();
  return rows.map(({ body }) => body);
}

async function attach(page, buffer) {
  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from your photos').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

const sidewaysPhoto = () => picture(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer();

const shownSize = (page) =>
  page
    .getByRole('img', { name: 'Photo' })
    .first()
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);

async function look(page, name) {
  await checkAccess(page);
  await screenshot(page, name);
}

test('Acceptance 7: Room status toggle', async ({ startResort }) => {
  const resort = await startResort();
  await (await resort.as('anna')).patch('/villa/status', { roomStatus: 'dnd' }).expect(200);
  const anna = await resort.open('anna', { path: '/home' });
  const board = await resort.open('housekeeping', { path: '/staff/rooms', size: 'tablet' });
  const villa = board.getByRole('group', { name: 'Villa 12' });
  await expect(villa).toContainText('Do Not Disturb');
  await expect(anna.getByRole('radio', { name: 'Do Not Disturb' })).toBeChecked();

  await anna.getByRole('radio', { name: 'Clean my room' }).click();

  await expect(villa).toContainText('Clean my room', { timeout: 5000 });
  await expect(villa).not.toContainText('Do Not Disturb');
  await expect(anna.getByRole('radio', { name: 'Do Not Disturb' })).not.toBeChecked();
  await look(anna, 'room-status');

  await button(villa, 'Mark done').click();
  await expect(anna.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('Acceptance 8: Single restock', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/home' });
  await button(anna, 'Mini bar restock').click();
  await anna.getByRole('textbox', { name: 'Note (optional)' }).fill('Extra sparkling water');
  await look(anna, 'restock');
  await button(anna, 'Restock my mini bar').click();
  await expect(anna.getByText('Housekeeping has your request')).toBeVisible();

  await button(anna, 'Back').click();
  await button(anna, 'Mini bar restock').click();

  await expect(anna.getByText('Extra sparkling water')).toBeVisible();
  await expect(button(anna, 'Restock my mini bar')).toHaveCount(0);
  expect(await resort.db.selectFrom('requests').select('id').execute()).toHaveLength(1);
  await look(anna, 'restock-open');
});

test('Acceptance 9: Offline message', async ({ startResort }) => {
  const resort = await startResort();
  const desk = await resort.open('front', { path: '/staff/inbox' });
  const anna = await resort.open('anna', { path: '/thread/front' });
  await expect(anna.getByText('Say hello to the team')).toBeVisible();
  await expect(desk.getByText('Nobody is waiting')).toBeVisible();
  await look(anna, 'thread-empty');
  await look(desk, 'inbox-empty');

  await anna.context().setOffline(true);
  await type(anna, 'Two more towels, please');
  await expect(anna.getByText('Not sent yet')).toBeVisible();
  await look(anna, 'thread-offline');
  expect(await storedBodies(resort)).toEqual([]);
  await anna.context().setOffline(false);

  await desk.getByRole('button', { name: /Anna Müller/ }).click();
  await expect(anna.getByText('Read', { exact: true })).toBeVisible();
  for (const page of [desk, anna])
    await expect(bubbles(page).getByText('Two more towels, please')).toHaveCount(1);
  expect(await storedBodies(resort)).toEqual(['Two more towels, please']);
});

test('A, B and C are queued and A’s reply is lost: staff see each once, in order', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/thread/front' });
  await expect(anna.getByText('Say hello to the team')).toBeVisible();
  await anna.context().setOffline(true);
  for (const body of ['A', 'B', 'C']) await type(anna, body);

  const failures = [(route) => route.abort(), (route) => route.fetch().then(() => route.abort())];
  await anna.route(`${resort.url}/messages`, (route) =>
    failures.length ? failures.shift()(route) : route.continue(),
  );
  await anna.context().setOffline(false);

  await expect(anna.getByText('Sent', { exact: true })).toHaveCount(3, { timeout: 20_000 });
  expect(failures).toEqual([]);
  expect(await storedBodies(resort)).toEqual(['A', 'B', 'C']);
});

test('three replies during an outage each appear once on reconnecting', async ({ startResort }) => {
  const resort = await startResort();
  const hello = await write(resort, 'anna', 'Hello');
  const anna = await resort.open('anna', { path: '/home' });
  const line = { up: true, sockets: [] };
  await anna.routeWebSocket(/\/ws/, (socket) =>
    line.up ? line.sockets.push(socket, socket.connectToServer()) : socket.close(),
  );
  await anna.goto(`${resort.url}/app/thread/front`);
  await reply(resort, hello, 'Welcome');
  await expect
    .poll(async () => (await (await resort.as('anna')).get('/threads')).body.threads[0].unreadGuest)
    .toBe(0);

  line.up = false;
  await Promise.all(line.sockets.map((socket) => socket.close()));
  for (const body of ['One', 'Two', 'Three']) await reply(resort, hello, body);
  await expect(bubbles(anna).getByText('Three')).toHaveCount(0);
  line.up = true;

  for (const body of ['Three', 'Two', 'One'])
    await expect(bubbles(anna).getByText(body)).toHaveCount(1, { timeout: 20_000 });
});

test('a conversation has ticks, typing and unread counts, and text stays text', async ({
  startResort,
}) => {
  const resort = await startResort();
  const bodies = ['<script>alert("hi")</script>', 'مرحبا، هل يمكن تأخير المغادرة؟ 🌴'];
  const anna = await resort.open('anna', { path: '/home' });
  await button(anna, 'Messages').click();
  await expect(anna.getByText('Say hello to the team')).toBeVisible();
  await look(anna, 'messages-empty');
  await anna.getByRole('button', { name: /Front of house/ }).click();
  for (const body of bodies) await type(anna, body);
  await expect(anna.getByText('Sent', { exact: true })).toHaveCount(2);

  const desk = await resort.open('front', { path: '/staff/inbox' });
  await expect(anna.getByText('Delivered')).toHaveCount(2);
  await desk.getByRole('button', { name: /2 unread/ }).click();
  for (const body of bodies) await expect(bubbles(desk).getByText(body)).toBeVisible();
  await expect(anna.getByText('Read', { exact: true })).toHaveCount(2);
  await composer(desk).fill('Of course');
  await expect(anna.getByText('Typing…')).toBeVisible();

  await button(anna, 'Back').click();
  await type(
    desk,
    'Of course, Mrs Müller. Your villa is yours until four, and the boat leaves at five.',
  );
  await expect(anna.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await look(anna, 'messages');
  await look(desk, 'staff-thread');

  await anna.getByRole('button', { name: /1 unread/ }).click();
  await expect(desk.getByText('Read', { exact: true })).toBeVisible();
  await composer(anna).fill(
    'Thank you so much! Could someone also collect our bags a little before that?',
  );
  await look(anna, 'thread');
});

test('history is paged, and an unopened thread reads offline', async ({ startResort }) => {
  const resort = await startResort();
  const first = await write(resort, 'anna', 'The very first');
  await Promise.all(Array.from({ length: 50 }, () => reply(resort, first, 'Later')));
  await write(resort, 'anna', 'A massage, please', 'spa');
  const anna = await resort.open('anna', { path: '/messages' });

  await anna.getByRole('button', { name: /Front of house/ }).click();
  await expect(async () => {
    await bubbles(anna).evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bubbles(anna).getByText('The very first')).toBeVisible({ timeout: 500 });
  }).toPass();

  await button(anna, 'Back').click();
  await anna.context().setOffline(true);
  await anna.getByRole('button', { name: /You: A massage/ }).click();
  await expect(bubbles(anna).getByText('A massage, please')).toBeVisible();
});

test('a queued photo survives a restart, and arrives upright with a caption', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/thread/front' });
  await attach(anna, Buffer.from('a shopping list'));
  await expect(anna.getByText('We couldn’t open that as a photo')).toBeVisible();

  await anna.route(`${resort.url}/photos`, (route) => route.abort());
  await attach(anna, await sidewaysPhoto());
  const tried = anna.waitForRequest(`${resort.url}/photos`);
  await button(anna, 'Send').click();
  await tried;
  await anna.reload();
  await expect.poll(() => shownSize(anna)).toEqual([1200, 1600]);
  await anna.unroute(`${resort.url}/photos`);

  const desk = await resort.open('front', { path: '/staff/inbox' });
  await desk.getByRole('button', { name: /Anna Müller/ }).click({ timeout: 20_000 });
  await expect.poll(() => shownSize(desk)).toEqual([1200, 1600]);
  expect(await storedBodies(resort)).toEqual(['Photo']);
  await button(desk, 'View the photo').click();
  await look(desk, 'photo');
});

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
  await board.setViewportSize({ width: 390, height: 844 });
  await look(board, 'room-board');

  await button(board, 'Start').click();
  await expect(jonas.getByText('Your restock is on its way')).toBeVisible();
  await button(board, 'Finish').click();
  await expect(button(jonas, 'Restock my mini bar')).toBeVisible();

  const villa = board.getByRole('group', { name: 'Villa 12' });
  await button(villa, 'Mark done').click();
  await button(board, 'Clear it').click();
  await expect(villa).toContainText('No request');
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

test('a reply raises a notification that opens its thread, unless they are off', async ({
  startResort,
}) => {
  const resort = await startResort();
  const hello = await write(resort, 'anna', 'Hello');
  const savedToken = async () => (await findRow(resort.db, 'guests', ids.anna)).pushToken;
  const anna = await resort.open('anna', { path: '/profile' });
  await expect.poll(savedToken).toMatch(/^local:/);
  await expect(async () => {
    await reply(resort, hello, 'Your boat is here');
    await expect(anna.getByRole('alert')).toContainText('Your boat is here', { timeout: 1000 });
  }).toPass();
  await look(anna, 'notification');

  await anna.getByRole('button', { name: /Your boat is here/ }).click();
  await expect(bubbles(anna)).toContainText('Your boat is here');
  await button(anna, 'Back').click();
  await expect(anna.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();

  await anna.getByRole('switch', { name: /Notifications/ }).click();
  await expect.poll(savedToken).toBeNull();
  await reply(resort, hello, 'The captain is waiting');
  await expect(anna.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expect(anna.getByText('The captain is waiting')).toHaveCount(0);
});
