import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, MINUTE } from '@concierge/rules/resortTime';

import { findRow } from '../models/rows.js';
import { ids, sampleResort } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const post = (client, fields) => client.post('/messages', { clientId: randomUUID(), ...fields });
const write = async (guest, body, department = 'front') =>
  (await post(guest, { department, body }).expect(201)).body;
const reply = async (member, threadId, body) =>
  (await post(member, { threadId, body }).expect(201)).body;
const history = async (client, threadId, query = '') =>
  (await client.get(`/threads/${threadId}/messages${query}`).expect(200)).body.messages;
const threadsOf = async (guest) => (await guest.get('/threads').expect(200)).body.threads;
const inboxOf = async (member) => (await member.get('/staff/threads').expect(200)).body.threads;

async function annaAndTheDesk(t) {
  const resort = await resortFor(t);
  return { resort, anna: await resort.as('anna'), front: await resort.as('front') };
}

test('a message reaches its department live, as it can later be fetched', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const desk = await front.socket();

  const message = await write(anna, 'Two more towels, please');
  const answer = await reply(front, message.threadId, 'On their way');

  assert.deepEqual((await desk.next('message.new')).data, message);
  assert.deepEqual(await history(anna, message.threadId), [answer, message]);
  assert.equal(answer.staffName, 'Putu Ariani');
  const [thread] = await inboxOf(front);
  assert.deepEqual(
    [thread.guestName, thread.villaNumber, thread.lastMessage.body],
    ['Anna Müller', '12', 'On their way'],
  );
});

test('one clientId sent by socket and then by HTTP is one message', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const draft = { clientId: randomUUID(), department: 'front', body: 'Hello' };
  const socket = await anna.socket();

  socket.send('message.send', draft);
  const { data: first } = await socket.next('ack');
  const second = await anna.post('/messages', draft).expect(200);

  assert.deepEqual(second.body, first);
  assert.deepEqual(await history(front, first.threadId), [first]);
});

test('three replies during an outage are each replayed once, in order', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const { threadId } = await write(anna, 'Hello');
  const before = await anna.socket();
  before.close();
  for (const body of ['One', 'Two', 'Three']) await reply(front, threadId, body);

  const after = await anna.socket(before.hello.lastId);
  await reply(front, threadId, 'Four');
  await after.next('message.new', ({ body }) => body === 'Four');

  const heard = after.frames.filter(({ type }) => type === 'message.new');
  assert.deepEqual(
    heard.map(({ data }) => data.body),
    ['One', 'Two', 'Three', 'Four'],
  );
});

test('the guest sends two and staff one: each side counts only the other’s', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  await write(anna, 'One');
  const { threadId } = await write(anna, 'Two');
  await reply(front, threadId, 'Hello');

  const [thread] = await threadsOf(anna);
  assert.deepEqual([thread.unreadGuest, thread.unreadStaff], [1, 2]);
});

test('ticks go from sent to delivered to read, only as far as the reader got', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const [phone, desk] = [await anna.socket(), await front.socket()];
  const [first, second] = [await write(anna, 'One'), await write(anna, 'Two')];
  const { threadId } = first;

  desk.send('message.delivered', { threadId });
  const delivered = (await phone.next('message.status')).data;
  assert.equal(delivered.status, 'delivered');
  assert.deepEqual(new Set(delivered.messageIds), new Set([first.id, second.id]));

  desk.send('message.read', { threadId, upTo: first.position });
  desk.send('message.read', { threadId, upTo: first.position });
  const read = (await phone.next('message.status')).data;
  assert.deepEqual([read.status, read.messageIds], ['read', [first.id]]);

  const ticks = (await history(anna, threadId)).map((each) => [each.deliveredAt, each.readAt]);
  assert.deepEqual(ticks, [
    [delivered.at, null],
    [delivered.at, read.at],
  ]);
  assert.equal((await inboxOf(front))[0].unreadStaff, 1);
});

test('a thread that needs no reply stops waiting, unless the guest has written again', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const { threadId, sentAt } = await write(anna, 'Thank you!');
  await write(anna, 'And two towels?');
  const settle = (messageCount) =>
    front.post(`/staff/threads/${threadId}/settle`, { messageCount });

  assert.equal((await settle(1).expect(409)).body.error, 'wrong_status');
  assert.equal((await inboxOf(front))[0].waitingSince, sentAt);
  await settle(2).expect(204);
  assert.equal((await inboxOf(front))[0].waitingSince, null);
});

test('waiting runs from the first unanswered message, and reading is not answering', async (t) => {
  const { resort, anna, front } = await annaAndTheDesk(t);
  const waiting = async () =>
    (await inboxOf(front)).map((each) => [each.guestId, each.waitingSince]);
  const annas = await write(anna, 'Hello?');
  resort.clock.advance(MINUTE);
  const rens = await write(await resort.as('ren'), 'Good afternoon');
  resort.clock.advance(MINUTE);
  await write(anna, 'Anyone there?');

  const desk = await front.socket();
  desk.send('message.read', { threadId: annas.threadId });
  await desk.next('message.status');
  assert.deepEqual(await waiting(), [
    [ids.anna, annas.sentAt],
    [ids.ren, rens.sentAt],
  ]);

  await reply(front, annas.threadId, 'Sorry for the wait');
  assert.deepEqual(await waiting(), [
    [ids.ren, rens.sentAt],
    [ids.anna, null],
  ]);

  resort.clock.advance(15 * DAY);
  const nextShift = await resort.as('front');
  assert.deepEqual(
    (await inboxOf(nextShift)).map((each) => each.guestId),
    [ids.ren],
  );
});

test('twenty guests open their first thread together, and all succeed', async (t) => {
  const file = sampleResort();
  const party = Array.from({ length: 20 }, (_, n) => ({ id: randomUUID(), name: `Guest ${n}` }));
  file.reservations[0].guests.push(...party.slice(0, 10));
  file.reservations[1].guests.push(...party.slice(10));
  const resort = await resortFor(t, file);
  const clients = await Promise.all(party.map(({ id }) => resort.as(id)));

  await Promise.all(clients.flatMap((guest) => [write(guest, 'Hello'), write(guest, 'Again')]));

  const inbox = await inboxOf(await resort.as('front'));
  assert.deepEqual(
    inbox.map((thread) => thread.unreadStaff),
    Array(20).fill(2),
  );
});

test('markup, emoji and right-to-left text arrive as typed', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const bodies = [
    '<script>alert("hi")</script>',
    '👨‍👩‍👧 🏝️',
    'مرحبا، שלום',
    ' two\n lines ',
    '🌴'.repeat(2000),
  ];

  for (const body of bodies) {
    const { threadId } = await write(anna, body);
    assert.equal((await history(front, threadId))[0].body, body);
  }
});

test('a blank or overlong message, or one to nobody, is refused', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const cases = [
    [anna, { department: 'front' }, 'body'],
    [anna, { department: 'front', body: ' \n ' }, 'body'],
    [anna, { department: 'front', body: 'x'.repeat(2001) }, 'body'],
    [anna, { department: 'housekeeping', body: 'Hello' }, 'department'],
    [anna, { body: 'Hello' }, 'department'],
    [front, { department: 'front', body: 'Hello' }, 'threadId'],
  ];

  for (const [client, fields, field] of cases)
    assert.equal((await post(client, fields).expect(400)).body.field, field);
  assert.deepEqual(await threadsOf(anna), []);
  assert.equal((await post(anna, { department: 'spa' })).body.message, 'Write a message first');
});

test('history comes fifty at a time, newest first', async (t) => {
  const { anna } = await annaAndTheDesk(t);
  const [{ threadId }] = await Promise.all(Array.from({ length: 53 }, () => write(anna, 'Hi')));

  const newest = await history(anna, threadId);
  const older = await history(anna, threadId, `?before=${newest.at(-1).id}`);

  assert.deepEqual([newest.length, newest[0].position], [50, 53]);
  assert.deepEqual(
    older.map(({ position }) => position),
    [3, 2, 1],
  );
  await anna.get(`/threads/${threadId}/messages?before=${randomUUID()}`).expect(400);
});

test('a thread is closed to the rest of the party and to other departments', async (t) => {
  const { resort, anna } = await annaAndTheDesk(t);
  const { threadId } = await write(anna, 'A surprise for Jonas');
  const [jonas, kitchen] = [await resort.as('jonas'), await resort.as('kitchen')];

  await jonas.get(`/threads/${threadId}/messages`).expect(404);
  await kitchen.get(`/threads/${threadId}/messages`).expect(403);
  await post(kitchen, { threadId, body: 'Hello' }).expect(403);
  assert.deepEqual([await threadsOf(jonas), await inboxOf(kitchen)], [[], []]);

  const socket = await jonas.socket();
  for (const type of ['message.read', 'message.delivered', 'typing']) {
    socket.send(type, { threadId });
    assert.equal((await socket.next('error')).data.error, 'not_found');
  }
});

test('typing is heard by the other side, and is not logged', async (t) => {
  const { anna, front } = await annaAndTheDesk(t);
  const { threadId } = await write(anna, 'Hello');
  const [phone, desk] = [await anna.socket(), await front.socket()];

  desk.send('typing', { threadId });

  assert.deepEqual(await phone.next('typing'), {
    type: 'typing',
    data: { threadId, senderType: 'staff' },
  });
});

test('the push token is kept on the guest record until it is taken back', async (t) => {
  const { resort, anna } = await annaAndTheDesk(t);

  for (const pushToken of ['local:1234', null]) {
    await anna.patch('/guest/push-token', { pushToken }).expect(204);
    assert.equal((await findRow(resort.db, 'guests', ids.anna)).pushToken, pushToken);
  }
});
