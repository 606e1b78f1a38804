import sharp from 'sharp';

import { findRow } from '../server/models/rows.js';
import { button, buttonWith, expect, look, press, tab, test } from './support/index.js';
import { reach } from './support/keyboard.js';
import {
  attach,
  bubbles,
  composer,
  reply,
  shownSize,
  sidewaysPhoto,
  storedBodies,
  type,
  write,
} from './support/messages.js';
import { savedOn, signIn } from './support/signIn.js';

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
  await expect(bubbles(anna).getByText('Later')).toHaveCount(50);
  await bubbles(anna).press('Home');
  await expect(bubbles(anna).getByText('The very first')).toBeVisible();

  const { id } = await reply(resort, first, 'One more thing');
  await expect(button(anna, 'New message')).toBeVisible();
  const stored = () => findRow(resort.db, 'messages', id);
  await expect.poll(stored).toHaveProperty('deliveredAt', expect.any(String));
  expect(await stored()).toHaveProperty('readAt', null);
  await button(anna, 'New message').click();
  await expect.poll(stored).toHaveProperty('readAt', expect.any(String));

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
  await button(anna, 'Add a photo').click();
  await look(anna, 'photo-picker');
  await anna.keyboard.press('Escape');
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
  expect(await storedBodies(resort)).toEqual(['']);
  await button(desk, 'View the photo').click();
  await look(desk, 'photo');
});

test('a refused message says why and can be sent again, and an overlong one is stopped', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/thread/front' });
  const refusal = { status: 400, json: { error: 'invalid_request', message: 'Please check it' } };
  await anna.route(`${resort.url}/messages`, (route) => route.fulfill(refusal), { times: 1 });
  await type(anna, 'Refused at first');
  await type(anna, 'Not held up');
  await expect(anna.getByText('Please check it')).toBeVisible();

  await composer(anna).fill('word '.repeat(400) + 'too');
  await expect(anna.getByText('3 characters too long')).toBeVisible();
  await expect(button(anna, 'Send')).toBeDisabled();
  await look(anna, 'thread-refused');

  await button(anna, 'Try again').click();
  await expect.poll(() => storedBodies(resort)).toEqual(['Not held up', 'Refused at first']);
});

test('at a keyboard Enter sends, and Shift+Enter starts a new line', async ({ startResort }) => {
  const resort = await startResort();
  const { threadId } = await write(resort, 'anna', 'When is the boat?');
  const desk = await resort.open('front', { path: `/staff/thread/${threadId}`, size: 'tablet' });

  for (const key of ['Enter', '9', 'Shift+Enter', '5', 'Enter']) await composer(desk).press(key);

  await expect.poll(() => storedBodies(resort)).toEqual(['When is the boat?', '9\n5']);
  await expect(composer(desk)).toBeFocused();
  await expect(composer(desk)).toHaveValue('');
});

test('a draft waits in its own thread through a restart, until it is sent or signed out of', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/messages' });
  async function open(thread) {
    await buttonWith(anna, thread).click();
    return composer(anna);
  }

  await (await open('Front of house')).fill('When is the boat?');
  await press(anna, 'Back');
  await expect(await open('Kitchen')).toHaveValue('');
  await composer(anna).fill('A surprise cake');
  await expect.poll(() => savedOn(anna)).toContain('A surprise cake');

  await anna.goto(`${resort.url}/app/messages`);
  await expect(await open('Front of house')).toHaveValue('When is the boat?');
  await press(anna, 'Send');
  await expect.poll(() => storedBodies(resort)).toEqual(['When is the boat?']);
  await anna.goto(`${resort.url}/app/messages`);
  await expect(await open('Front of house')).toHaveValue('');

  await press(anna, 'Back');
  await tab(anna, 'Profile');
  await press(anna, 'Sign out');
  await signIn(anna, 'K7MP4XQ2', 'Weber');
  await tab(anna, 'Messages');
  await expect(await open('Kitchen')).toHaveValue('');
  expect(await savedOn(anna)).not.toContain('A surprise cake');
});

test('keys scroll a thread the way they point', async ({ startResort }) => {
  const resort = await startResort();
  const first = await write(resort, 'anna', 'The very first');
  await Promise.all(Array.from({ length: 30 }, () => reply(resort, first, 'Later')));
  await reply(resort, first, 'The very last');
  const anna = await resort.open('anna', { path: '/thread/front' });
  const last = bubbles(anna).getByText('The very last');
  await reach(bubbles(anna));

  for (const [up, down, presses] of [
    ['ArrowUp', 'ArrowDown', 6],
    ['PageUp', 'PageDown', 1],
    ['Shift+Space', 'Space', 1],
    ['Home', 'End', 1],
  ]) {
    for (let count = 0; count < presses; count += 1) await anna.keyboard.press(up);
    await expect(last, up).not.toBeInViewport();
    if (up === 'Home') await expect(bubbles(anna).getByText('The very first')).toBeInViewport();
    for (let count = 0; count < presses; count += 1) await anna.keyboard.press(down);
    await expect(last, down).toBeInViewport();
  }
});

test('a photo that won’t upload holds up nothing, and can be deleted', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/thread/front' });
  await anna.route(`${resort.url}/photos`, (route) => route.fulfill({ status: 408, json: {} }));
  await attach(anna, await sidewaysPhoto());
  await type(anna, 'The view');
  await type(anna, 'Towels, please');

  await expect.poll(() => storedBodies(resort)).toEqual(['Towels, please']);
  await button(anna, 'Delete').click();
  await expect(bubbles(anna).getByText('The view')).toBeHidden();
});

test('words wait for the photo being prepared, and a transparent one arrives on white', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/thread/front' });
  await anna.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const released = new Promise((resolve) => (window.release = resolve));
    HTMLCanvasElement.prototype.toBlob = function held(...values) {
      released.then(() => toBlob.apply(this, values));
    };
  });
  const clear = { width: 40, height: 30, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } };
  await attach(anna, await sharp({ create: clear }).png().toBuffer());
  await composer(anna).fill('My ticket');
  await button(anna, 'Send').click();
  await anna.evaluate(() => window.release());

  await expect.poll(() => storedBodies(resort)).toEqual(['My ticket']);
  const { photoId } = await resort.db.selectFrom('messages').select('photoId').executeTakeFirst();
  const { bytes } = await findRow(resort.db, 'photos', photoId);
  expect((await sharp(bytes).stats()).channels[0].min).toBeGreaterThan(250);
});
