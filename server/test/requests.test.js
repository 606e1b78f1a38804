import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY } from '@concierge/rules/resortTime';

import { findRow, insertRows } from '../models/rows.js';
import { uploadSample } from './support/pictures.js';
import { day, ids, sampleResort } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const ask = (guest, kind, fields) =>
  guest.post('/requests', { clientId: randomUUID(), kind, ...fields });
const move = (member, { id }, status) => member.patch(`/staff/requests/${id}`, { status });
const setRoom = (guest, roomStatus) => guest.patch('/villa/status', { roomStatus });
const markDone = (member, { id, roomStatusAt }) =>
  member.post(`/staff/rooms/${id}/done`, { roomStatusAt });
const requestsOf = async (client, path = '/requests') =>
  (await client.get(path).expect(200)).body.requests;

async function villaTwelve(t, file) {
  const resort = await resortFor(t, file);
  const [anna, jonas, front, housekeeping] = await Promise.all(
    ['anna', 'jonas', 'front', 'housekeeping'].map(resort.as),
  );
  const board = async () => (await housekeeping.get('/staff/rooms').expect(200)).body;
  const room = async () => (await board()).villas.find(({ id }) => id === ids.villa12);
  return { resort, anna, jonas, front, housekeeping, board, room };
}

/** The Müllers leave villa 12 today, and Chidi is waiting to move in. */
function changeoverDay() {
  const file = sampleResort();
  file.reservations[0].checkOut = day(0);
  file.reservations.push({
    id: ids.nextStay,
    lastName: 'Okafor',
    villaId: ids.villa12,
    checkIn: day(0),
    checkOut: day(4),
    status: 'booked',
    guests: [{ id: ids.chidi, name: 'Chidi Okafor' }],
  });
  return file;
}

test('twenty restock taps together, from anyone in the villa, make one request', async (t) => {
  const { anna, jonas, board } = await villaTwelve(t);

  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, n) => ask(n % 2 ? anna : jonas, 'minibar')),
  );

  assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(19).fill(200), 201]);
  const { requests } = await board();
  assert.equal(requests.length, 1);
  for (const { body } of replies) assert.deepEqual(body, requests[0]);
  assert.deepEqual([await requestsOf(anna), await requestsOf(jonas)], [requests, requests]);
});

test('the database itself refuses a villa’s second unfinished restock', async (t) => {
  const { resort, anna } = await villaTwelve(t);
  const first = await findRow(resort.db, 'requests', (await ask(anna, 'minibar')).body.id);
  const second = { ...first, id: randomUUID(), status: 'in_progress' };

  await assert.rejects(
    resort.ctx.database.write((db) => insertRows(db, 'requests', [second])),
    /unique/i,
  );
});

test('a request moves a step at a time, the party sees it, and done frees the villa', async (t) => {
  const { anna, jonas, front, housekeeping } = await villaTwelve(t);
  const phone = await jonas.socket();
  const { body: request } = await ask(anna, 'minibar', { body: 'More water' }).expect(201);

  await move(front, request, 'in_progress').expect(403);
  await move(housekeeping, request, 'done').expect(409);
  await move(housekeeping, request, 'in_progress').expect(200);
  await move(housekeeping, request, 'in_progress').expect(200);
  await ask(jonas, 'minibar').expect(200);
  await move(housekeeping, request, 'done').expect(200);
  await move(housekeeping, request, 'open').expect(409);

  for (const status of ['open', 'in_progress', 'done'])
    assert.equal((await phone.next('request.update')).data.status, status);
  assert.deepEqual(await requestsOf(housekeeping, '/staff/requests'), []);
  await ask(anna, 'minibar', { clientId: request.clientId }).expect(200);
  await ask(anna, 'minibar').expect(201);
});

test('a special request goes to front of house and into that thread, once', async (t) => {
  const { anna, jonas, front } = await villaTwelve(t);
  const fields = { clientId: randomUUID(), body: 'A cake', photoId: await uploadSample(anna) };

  const { body: request } = await ask(anna, 'special', fields).expect(201);
  await ask(anna, 'special', fields).expect(200, request);

  assert.deepEqual(await requestsOf(front, '/staff/requests'), [request]);
  assert.deepEqual([await requestsOf(anna), await requestsOf(jonas)], [[request], []]);
  const { messages } = (await front.get(`/threads/${request.threadId}/messages`)).body;
  assert.deepEqual(
    messages.map(({ body, requestId, photoUrl }) => [body, requestId, photoUrl]),
    [['A cake', request.id, request.photoUrl]],
  );
  await front.get(request.photoUrl).expect(200);
  assert.equal((await ask(anna, 'special', { body: ' ' }).expect(400)).body.field, 'body');
});

test('each room status replaces the other, live, and done resets it', async (t) => {
  const { anna, jonas, housekeeping, board, room } = await villaTwelve(t);
  const [wall, phone] = [await housekeeping.socket(), await jonas.socket()];

  await setRoom(anna, 'dnd').expect(200);
  const { body: set } = await setRoom(anna, 'clean_requested').expect(200);
  await setRoom(jonas, 'clean_requested').expect(200, set);
  const today = { isOccupied: true, isLeaving: false, isArriving: false };
  assert.deepEqual(await room(), { ...set, ...today, reservationId: ids.mullerStay });
  await markDone(housekeeping, set).expect(200);

  for (const roomStatus of ['dnd', 'clean_requested', 'none'])
    for (const socket of [wall, phone])
      assert.equal((await socket.next('room.status')).data.roomStatus, roomStatus);
  assert.deepEqual(
    (await board()).villas.map(({ number }) => number),
    ['3', '7', '9', '12'],
  );
});

test('marking done never wipes a Do Not Disturb set since the board showed it', async (t) => {
  const { resort, anna, housekeeping, room } = await villaTwelve(t);
  await setRoom(anna, 'clean_requested');
  const shown = await room();
  resort.clock.advance(-1000);
  await setRoom(anna, 'dnd');

  assert.equal((await markDone(housekeeping, shown).expect(409)).body.error, 'wrong_status');
  assert.equal((await room()).roomStatus, 'dnd');

  await markDone(housekeeping, await room()).expect(200);
  assert.equal((await room()).roomStatus, 'none');
});

test('clearing a Do Not Disturb never wipes a Clean my room set since', async (t) => {
  const { anna, housekeeping, room } = await villaTwelve(t);
  const { body: shown } = await setRoom(anna, 'dnd');
  await setRoom(anna, 'clean_requested');

  await markDone(housekeeping, shown).expect(409);
  assert.equal((await room()).roomStatus, 'clean_requested');
});

test('a stay that does not hold the villa can neither set nor see what is the villa’s', async (t) => {
  const { resort, anna, front } = await villaTwelve(t, changeoverDay());
  const chidi = await resort.as('chidi');
  const phone = await chidi.socket();
  await setRoom(anna, 'dnd').expect(200);
  await ask(anna, 'minibar').expect(201);

  for (const refused of [await setRoom(chidi, 'none'), await ask(chidi, 'minibar')])
    assert.deepEqual([refused.status, refused.body.error], [409, 'villa_not_held']);
  assert.deepEqual(await requestsOf(chidi), []);

  const { body: special } = await ask(chidi, 'special', { body: 'We have landed' }).expect(201);
  await move(front, special, 'in_progress').expect(200);
  assert.equal((await phone.next('request.update')).data.id, special.id);
  assert.ok(!phone.frames.some(({ type }) => type === 'room.status'));
});

test('when a villa changes stay, its status resets and its restock closes', async (t) => {
  const { resort, anna, front, board, room } = await villaTwelve(t, changeoverDay());
  await setRoom(anna, 'dnd');
  await ask(anna, 'minibar', { body: 'Private note' });

  await front.patch(`/staff/reservations/${ids.mullerStay}`, { status: 'checked_out' }).expect(200);

  assert.deepEqual([(await room()).roomStatus, (await board()).requests], ['none', []]);
  const chidi = await resort.as('chidi');
  assert.deepEqual([await requestsOf(anna), await requestsOf(chidi)], [[], []]);
  await ask(chidi, 'minibar').expect(201);
});

test('a villa that was left early shows as left on that day, and not again', async (t) => {
  const file = sampleResort();
  file.reservations[0].checkOut = day(1);
  const { resort, front, room } = await villaTwelve(t, file);

  await front.patch(`/staff/reservations/${ids.mullerStay}`, { status: 'checked_out' }).expect(200);
  const { isOccupied, isLeaving } = await room();
  assert.deepEqual([isOccupied, isLeaving], [false, true]);

  resort.clock.advance(DAY);
  assert.equal((await room()).isLeaving, false);
});

test('the room board says who leaves and who arrives today', async (t) => {
  const file = sampleResort();
  const [muller, tanaka] = file.reservations;
  muller.checkOut = day(0);
  Object.assign(tanaka, { villaId: muller.villaId, checkIn: day(0), status: 'booked' });
  const resort = await resortFor(t, file);
  const { villas } = (await (await resort.as('housekeeping')).get('/staff/rooms')).body;

  const today = (number) => {
    const { isOccupied, isLeaving, isArriving } = villas.find((villa) => villa.number === number);
    return [isOccupied, isLeaving, isArriving];
  };
  assert.deepEqual(
    [today('12'), today('7')],
    [
      [true, true, true],
      [false, false, false],
    ],
  );
});
