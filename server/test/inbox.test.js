import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MINUTE } from '@concierge/rules/resortTime';

import { doChores } from './support/chores.js';
import { line, placeOrder } from './support/orders.js';
import { uploadSample } from './support/pictures.js';
import { ids } from './support/sampleResort.js';
import { book, openSpa } from './support/spaResort.js';
import { resortFor } from './support/startResort.js';

async function scene(t) {
  const resort = await resortFor(t);
  const names = ['anna', 'front', 'spa', 'kitchen', 'housekeeping'];
  const clients = await Promise.all(names.map(async (name) => [name, await resort.as(name)]));
  return { resort, ...Object.fromEntries(clients) };
}

const post = (client, path, fields) => client.post(path, { clientId: randomUUID(), ...fields });
const send = async (client, fields) => (await post(client, '/messages', fields).expect(201)).body;
const get = async (client, path) => (await client.get(path).expect(200)).body;
const bodiesIn = async (client, threadId) =>
  (await get(client, `/threads/${threadId}/messages`)).messages.map(({ body }) => body).reverse();

test('the desk answers an overdue thread, and keeps it until its own department replies', async (t) => {
  const { resort, anna, front, spa } = await scene(t);
  const photoId = await uploadSample(anna);
  const { threadId } = await send(anna, { department: 'spa', body: 'A leak', photoId });
  resort.clock.advance(4 * MINUTE);
  assert.deepEqual((await get(front, '/staff/threads')).overdue, []);
  await post(front, '/messages', { threadId, body: 'Too soon' }).expect(403);

  resort.clock.advance(2 * MINUTE);
  assert.equal((await get(front, '/staff/threads')).overdue[0].id, threadId);
  await front.get(`/photos/${photoId}`).expect(200);
  await send(front, { threadId, body: 'Coming' });
  await send(front, { threadId, body: 'In five minutes' });
  const { overdue, covered } = await get(front, '/staff/threads');
  assert.deepEqual([overdue, covered.map(({ id }) => id)], [[], [threadId]]);

  await send(spa, { threadId, body: 'Sorry' });
  await front.get(`/threads/${threadId}/messages`).expect(403);
  await front.get(`/photos/${photoId}`).expect(403);
});

test('only the desk is told, once, of requests and tickets that turn overdue', async (t) => {
  const { resort, anna, front, spa } = await scene(t);
  const [deskSocket, spaSocket] = [await front.socket(), await spa.socket()];
  await post(anna, '/requests', { kind: 'minibar' }).expect(201);
  const order = await placeOrder(anna, [line('coconut')]);
  assert.deepEqual((await get(front, '/staff/waiting')).overdue, []);

  resort.clock.advance(6 * MINUTE);
  await doChores(resort);
  await doChores(resort);
  await send(anna, { department: 'spa', body: 'Last' });
  await Promise.all([deskSocket.next('overdue.update'), spaSocket.next('message.new')]);

  const logged = await resort.db.selectFrom('events').select('type').execute();
  assert.equal(logged.filter(({ type }) => type === 'overdue.update').length, 1);
  assert.ok(!spaSocket.frames.some(({ type }) => type === 'overdue.update'));
  const { overdue } = await get(front, '/staff/waiting');
  assert.deepEqual(
    overdue.map(({ kind, department }) => `${department} ${kind}`),
    ['housekeeping minibar', 'kitchen ticket'],
  );
  assert.deepEqual(overdue[1], {
    ...{ id: order.tickets[0].id, kind: 'ticket', department: 'kitchen', number: order.number },
    ...{ guestId: order.guestId, guestName: 'Anna Müller', villaNumber: '12' },
    ...{ name: order.tickets[0].outletName, since: order.createdAt },
  });
  assert.deepEqual((await get(spa, '/staff/waiting')).overdue, []);
});

test('an overdue thread stays closed to every other department', async (t) => {
  const { resort, anna, kitchen, housekeeping } = await scene(t);
  const photoId = await uploadSample(anna);
  const { threadId } = await send(anna, { department: 'spa', body: 'A rash', photoId });
  resort.clock.advance(6 * MINUTE);

  const thread = `/staff/threads/${threadId}`;
  for (const other of [kitchen, housekeeping]) {
    assert.deepEqual(await get(other, '/staff/threads'), { threads: [] });
    for (const path of [`/threads/${threadId}/messages`, `${thread}/guest`, `/photos/${photoId}`])
      await other.get(path).expect(403);
    await post(other, '/messages', { threadId, body: 'Hello' }).expect(403);
    await post(other, `${thread}/pass`, { department: 'kitchen' }).expect(403);
    await post(other, `${thread}/settle`, { messageCount: 1 }).expect(403);
  }
});

test('a booking request calls its department, and the desk too while it is overdue', async (t) => {
  const { resort, anna, activities, spa, front } = await openSpa(t);
  const { id } = (await book(anna, 'diveInTwoDays').expect(201)).body;
  const calls = async (client) => {
    const { bookingRequests, overdue } = await get(client, '/staff/waiting');
    return [...bookingRequests, ...overdue].map((work) => work.id);
  };
  const everyonesCalls = () => Promise.all([activities, spa, front].map(calls));

  assert.deepEqual(await everyonesCalls(), [[id], [], []]);
  resort.clock.advance(6 * MINUTE);
  assert.deepEqual(await everyonesCalls(), [[id], [], [id]]);
  await front.patch(`/staff/bookings/${id}`, { status: 'confirmed' }).expect(200);
  assert.deepEqual(await everyonesCalls(), [[], [], []]);
});

test('passing hands on only what is unanswered, once, and the wait keeps counting', async (t) => {
  const { resort, anna, front, spa } = await scene(t);
  const { threadId } = await send(anna, { department: 'spa', body: 'Private' });
  await send(spa, { threadId, body: 'Noted' });
  const leak = await send(anna, { department: 'spa', body: 'A leak' });
  resort.clock.advance(2 * MINUTE);
  await send(anna, { department: 'front', body: 'Anyone?' });

  const path = `/staff/threads/${threadId}/pass`;
  await post(spa, path, { department: 'spa' }).expect(400);
  await post(spa, path, { department: 'front', messageCount: 2 }).expect(409);
  const pass = { clientId: randomUUID(), department: 'front', messageCount: 3 };
  await spa.post(path, pass).expect(200);
  await spa.post(path, pass).expect(200);
  await post(spa, path, { department: 'kitchen' }).expect(409);

  const [desks] = (await get(front, '/staff/threads')).threads;
  assert.equal(desks.waitingSince, leak.sentAt);
  assert.deepEqual(await bodiesIn(front, desks.id), ['Anyone?', 'A leak']);
  const left = (await get(anna, '/threads')).threads.find(({ id }) => id === threadId);
  assert.deepEqual([left.waitingSince, left.lastMessage.passedTo], [null, 'front']);
});

test('passing to housekeeping makes one request, and starting it ends the wait', async (t) => {
  const { anna, spa, housekeeping } = await scene(t);
  await post(anna, '/messages', { department: 'housekeeping', body: 'Hi' }).expect(400);
  const { threadId, sentAt } = await send(anna, { department: 'spa', body: 'A leak' });
  const photoId = await uploadSample(anna);
  await send(anna, { department: 'spa', body: 'Under the sink', photoId });
  await post(spa, `/staff/threads/${threadId}/pass`, { department: 'housekeeping' }).expect(200);

  const [request, ...others] = (await get(housekeeping, '/staff/rooms')).requests;
  assert.deepEqual(
    [request.body, request.createdAt, others],
    ['A leak\nUnder the sink', sentAt, []],
  );
  await housekeeping.get(`/photos/${photoId}`).expect(200);
  await housekeeping.patch(`/staff/requests/${request.id}`, { status: 'in_progress' }).expect(200);
  assert.equal((await get(housekeeping, '/staff/threads')).threads[0].waitingSince, null);
  await send(anna, { department: 'housekeeping', body: 'Thank you' });
});

test('a special request goes with its message, and starting it leaves a later question waiting', async (t) => {
  const { resort, anna, front, kitchen } = await scene(t);
  const cake = (await post(anna, '/requests', { kind: 'special', body: 'A cake' })).body;
  resort.clock.advance(MINUTE);
  const question = await send(anna, { department: 'front', body: 'With candles?' });
  await post(front, `/staff/threads/${cake.threadId}/pass`, { department: 'kitchen' }).expect(200);

  assert.deepEqual((await get(front, '/staff/requests')).requests, []);
  await kitchen.patch(`/staff/requests/${cake.id}`, { status: 'in_progress' }).expect(200);
  assert.equal((await get(kitchen, '/staff/threads')).threads[0].waitingSince, question.sentAt);
});

test('staff start one thread with a guest who can read it', async (t) => {
  const { anna, front } = await scene(t);
  const first = await send(front, { guestId: ids.anna, body: 'Your boat leaves at ten' });
  const second = await send(front, { guestId: ids.anna, body: 'From the jetty' });
  assert.deepEqual([second.threadId, second.position], [first.threadId, 2]);
  const [thread] = (await get(anna, '/threads')).threads;
  assert.deepEqual(
    [thread.department, thread.unreadGuest, thread.waitingSince],
    ['front', 2, null],
  );

  for (const guestId of [ids.mia, ids.giulia])
    await post(front, '/messages', { guestId, body: 'Hello' }).expect(409);
});

test('a thread shows each department only what it may see of the guest', async (t) => {
  const { anna, spa, kitchen } = await scene(t);
  await placeOrder(anna, [line('coconut')]);
  const about = async (client, department) => {
    const { threadId } = await send(anna, { department, body: 'Hello' });
    return get(client, `/staff/threads/${threadId}/guest`);
  };

  const [forSpa, forKitchen] = [await about(spa, 'spa'), await about(kitchen, 'kitchen')];
  assert.deepEqual([forSpa.villaNumber, forSpa.tickets], ['12', []]);
  assert.deepEqual(Object.keys(forSpa.party[0]), ['id', 'name', 'isChild']);
  assert.equal(forKitchen.tickets[0].dishes[0].qty, 1);
  assert.ok(forKitchen.party.some(({ dietary }) => dietary.length > 0));
});

test('a saved reply is its department’s, and is marked only when sent unchanged', async (t) => {
  const { resort, spa, kitchen } = await scene(t);
  const text = 'We will be right with you';
  const admin = await resort.as('admin');
  await post(admin, '/staff/saved-replies', { department: 'spa', text }).expect(201);

  assert.equal((await get(spa, '/staff/saved-replies')).replies[0].text, text);
  assert.deepEqual((await get(kitchen, '/staff/saved-replies')).replies, []);
  const isMarked = async (body) => (await send(spa, { guestId: ids.anna, body })).isSavedReply;
  assert.deepEqual([await isMarked(text), await isMarked(`${text}, Anna`)], [true, false]);
});

test('a second adult’s note joins the open restock, once', async (t) => {
  const { resort, anna, housekeeping } = await scene(t);
  const jonas = await resort.as('jonas');
  await post(anna, '/requests', { kind: 'minibar', body: 'Water' }).expect(201);
  const note = { kind: 'minibar', body: 'Oat milk, no dairy' };
  await post(jonas, '/requests', note).expect(200);
  await post(jonas, '/requests', note).expect(200);
  const { requests } = await get(housekeeping, '/staff/requests');
  assert.deepEqual(
    requests.map(({ body }) => body),
    ['Water\nOat milk, no dairy'],
  );
});
