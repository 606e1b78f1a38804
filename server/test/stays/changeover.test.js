import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { withResort } from '../../controllers/resort.js';
import { previewStays } from '../../controllers/stays/saveStays.js';
import { at, day, ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const STAYS = '/staff/reservations';
const MULLERS = `${STAYS}/${ids.mullerStay}`;
const TANAKAS = `${STAYS}/${ids.tanakaStay}`;

async function island(t) {
  const resort = await resortFor(t);
  const [front, housekeeping, anna, ren] = await Promise.all(
    ['front', 'housekeeping', 'anna', 'ren'].map(resort.as),
  );
  return { resort, front, housekeeping, anna, ren };
}

const create = async (guest, path, fields) =>
  (await guest.post(path, { clientId: randomUUID(), ...fields }).expect(201)).body;
const restock = (guest) => create(guest, '/requests', { kind: 'minibar' });
const bookMassage = (guest) =>
  create(guest, '/bookings', { slotId: ids.massageTomorrow, partySize: 1 });
const okafor = (front, fields) =>
  create(front, STAYS, { lastName: 'Okafor', guests: [{ name: 'Chidi Okafor' }], ...fields });

test('a party on its last day cannot take a villa from the one that is in it', async (t) => {
  const { resort, front } = await island(t);
  resort.clock.set(at(3, '11:00'));
  await front.patch(MULLERS, { status: 'checked_out' }).expect(200);
  await okafor(front, {
    villaId: ids.villa12,
    checkIn: day(3),
    checkOut: day(6),
    status: 'in_house',
  });

  const undone = await front.patch(MULLERS, { status: 'in_house' }).expect(409);
  assert.equal(undone.body.inTheWay.lastName, 'Okafor');
  await front.patch(TANAKAS, { checkOut: day(3) }).expect(200);
  const moved = await front.patch(TANAKAS, { villaId: ids.villa12 }).expect(409);
  assert.equal(moved.body.inTheWay.lastName, 'Okafor');
});

test('two parties swap in one step, once, with their room status and restocks, and are told', async (t) => {
  const { front, housekeeping, anna, ren } = await island(t);
  await anna.patch('/villa/status', { roomStatus: 'dnd' }).expect(200);
  const [annas, rens] = [await restock(anna), await restock(ren)];
  const swap = { villaId: ids.villa7, swapWith: ids.tanakaStay, acceptedConsequences: [] };
  await front.patch(MULLERS, swap).expect(200);
  await front.patch(MULLERS, swap).expect(200);

  for (const [guest, number, roomStatus, request] of [
    [anna, '7', 'dnd', annas],
    [ren, '12', 'none', rens],
  ]) {
    const { stay } = (await guest.get('/me')).body;
    assert.deepEqual([stay.villaNumber, stay.roomStatus], [number, roomStatus]);
    const { requests } = (await housekeeping.get('/staff/rooms')).body;
    const { villaNumber, status } = requests.find(({ id }) => id === request.id);
    assert.deepEqual([villaNumber, status], [number, 'open']);
    const { notices } = (await guest.get('/notices')).body;
    assert.deepEqual(
      notices.map(({ kind, details }) => [kind, details.villaNumber]),
      [['villa_moved', number]],
    );
  }
});

test('a party that waits for its new villa has its status and restock once it is free', async (t) => {
  const { resort, front, housekeeping, ren } = await island(t);
  await front.patch(TANAKAS, { checkOut: day(6) }).expect(200);
  resort.clock.set(at(3, '09:00'));
  await ren.patch('/villa/status', { roomStatus: 'dnd' }).expect(200);
  const { id } = await restock(ren);
  async function board() {
    const { villas, requests } = (await housekeeping.get('/staff/rooms')).body;
    const quiet = villas.filter(({ roomStatus }) => roomStatus === 'dnd');
    return [quiet.map(({ number }) => number), requests.map((each) => [each.id, each.villaNumber])];
  }

  await front.patch(TANAKAS, { villaId: ids.villa12, acceptedConsequences: [] }).expect(200);
  assert.deepEqual(await board(), [[], []]);
  await front.patch(MULLERS, { status: 'checked_out' }).expect(200);
  assert.deepEqual(await board(), [['12'], [[id, '12']]]);
  await front.patch(TANAKAS, { status: 'checked_out' }).expect(200);
  await front.patch(TANAKAS, { status: 'in_house' }).expect(200);
  assert.deepEqual(await board(), [[], []]);
});

test('a change lists what it would cancel, and cancels only what was seen', async (t) => {
  const { resort, front, anna } = await island(t);
  const massage = await bookMassage(anna);
  const shorten = (acceptedConsequences) =>
    front.patch(MULLERS, { checkOut: day(1), acceptedConsequences });
  const statusNow = async () => (await anna.get('/bookings')).body.bookings[0].status;

  const { consequences } = (await shorten([]).expect(409)).body;
  const lost = {
    kind: 'booking',
    id: massage.id,
    stayId: ids.mullerStay,
    guestName: 'Anna Müller',
  };
  assert.deepEqual(consequences, [{ ...lost, name: 'Balinese massage', at: at(1, '14:00') }]);
  const inputs = [{ id: ids.mullerStay, checkOut: day(1) }];
  assert.deepEqual(await previewStays(await withResort(resort.ctx), inputs), consequences);
  await shorten([randomUUID()]).expect(409);
  await front
    .delete(`${MULLERS}/guests/${ids.anna}`)
    .send({ acceptedConsequences: [] })
    .expect(409);
  assert.equal(await statusNow(), 'confirmed');

  await shorten([massage.id]).expect(200);
  assert.equal(await statusNow(), 'cancelled');
});

test('a check-out lists open requests, then closes them without calling them done', async (t) => {
  const { front, housekeeping, anna } = await island(t);
  const special = await create(anna, '/requests', { kind: 'special', body: 'A cake' });
  const minibar = await restock(anna);
  const checkOut = (acceptedConsequences) =>
    front.patch(MULLERS, { status: 'checked_out', acceptedConsequences });

  const listed = (await checkOut([]).expect(409)).body.consequences.map(({ id }) => id);
  assert.deepEqual(listed.toSorted(), [special.id, minibar.id].sort());
  await checkOut(listed).expect(200);

  assert.equal((await anna.get('/requests')).body.requests[0].status, 'closed');
  for (const staff of [front, housekeeping])
    assert.deepEqual((await staff.get('/staff/requests')).body.requests, []);
  await housekeeping.patch(`/staff/requests/${minibar.id}`, { status: 'in_progress' }).expect(409);
});

test('a stay in house never starts in the future', async (t) => {
  const { front } = await island(t);
  assert.equal((await front.patch(MULLERS, { checkIn: day(2) }).expect(400)).body.field, 'checkIn');
  const { id } = await okafor(front, { villaId: ids.villa9, checkIn: day(1), checkOut: day(3) });
  const early = await front.patch(`${STAYS}/${id}`, { status: 'in_house' }).expect(200);
  assert.equal(early.body.checkIn, day(0));
});

test('the desk cannot add a twin, and a repeated addition names the same guest', async (t) => {
  const { front } = await island(t);
  const twin = await front.post(`${MULLERS}/guests`, { name: 'mia muller' }).expect(400);
  assert.deepEqual([twin.body.code, twin.body.guestId], ['already_on_stay', ids.mia]);
  await front.patch(`${MULLERS}/guests/${ids.jonas}`, { name: 'Mia' }).expect(400);

  const lena = { clientId: randomUUID(), name: 'Lena Müller' };
  const { guests } = (await front.post(`${MULLERS}/guests`, lena).expect(201)).body;
  const again = await front.post(`${MULLERS}/guests`, lena).expect(200);
  assert.equal(again.body.addedGuestId, guests.at(-1).id);
});

test('past stays are found by any name, villa, code or reference, as they are now', async (t) => {
  const { front } = await island(t);
  const rossis = `${STAYS}/${ids.endedStay}`;
  await front.post(`${rossis}/guests`, { name: 'Zoë', lastName: 'O’Neil-Park' }).expect(201);
  await front.post(`${rossis}/guests`, { name: '王小明' }).expect(201);
  await front.patch(rossis, { reference: 'BK-2291' }).expect(200);
  const count = async (search) =>
    (await front.get(STAYS).query({ past: true, search }).expect(200)).body.reservations.length;

  for (const search of ['ros', 'oneil', 'park ZOE', '小明', 'Villa 3', 'e3dd 7h', 'bk2291'])
    assert.equal(await count(search), 1, search);
  for (const search of ['e3', 'giulia müller', '%', '7'])
    assert.equal(await count(search), 0, search);
  await front.patch(`${rossis}/guests/${ids.giulia}`, { name: 'Julia Rossi' }).expect(200);
  assert.deepEqual([await count('giulia'), await count('julia')], [0, 1]);
});

test('staff are told when a guest can no longer read a reply', async (t) => {
  const { resort, front, anna } = await island(t);
  await create(anna, '/messages', { department: 'front', body: 'I left my hat' });
  const canRead = async () => (await front.get('/staff/threads')).body.threads[0].canGuestRead;
  assert.equal(await canRead(), true);
  resort.clock.set(at(4, '12:00'));
  assert.equal(await canRead(), false);
});

test('the desk hears of each sign-in and sign-out, by any spelling that it recorded', async (t) => {
  const { resort, front } = await island(t);
  await front.patch(`${MULLERS}/guests/${ids.jonas}`, { otherSpelling: 'Вебер-Ли' }).expect(200);
  const socket = await front.socket();
  const details = { code: 'K7MP4XQ2', lastName: 'Ли' };
  const { token, guest } = (await resort.nobody.post('/auth/session', details).expect(200)).body;
  assert.equal(guest.id, ids.jonas);
  await socket.next('device.update');

  const jonas = resort.withToken(token);
  await jonas.post('/auth/card', { code: 'k7mp 4xq2' }).expect(200, { isOwn: true });
  await jonas.post('/auth/card', { code: 'R4TN9WC6' }).expect(200, { isOwn: false });
  await jonas.delete('/auth/session').expect(204);
  await socket.next('device.update');
});
