import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { at, day, ids, sampleResort } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

/** The Müllers leave villa 12 today, and Chidi Okafor arrives in it. */
async function turnover(t, leavingStatus = 'in_house') {
  const file = sampleResort();
  Object.assign(file.reservations[0], { checkOut: day(0), status: leavingStatus });
  file.reservations.push({
    id: ids.okaforStay,
    lastName: 'Okafor',
    villaId: ids.villa12,
    checkIn: day(0),
    checkOut: day(4),
    status: 'booked',
    guests: [{ id: ids.chidi, name: 'Chidi Okafor' }],
  });
  const resort = await resortFor(t, file, { start: Date.parse(at(0, '09:00')) });
  const [anna, chidi, front] = await Promise.all(['anna', 'chidi', 'front'].map(resort.as));
  const setStatus = (stay, status) =>
    front.patch(`/staff/reservations/${ids[stay]}`, { status }).expect(200);
  return { resort, anna, chidi, front, setStatus };
}

const stayOf = async (guest) => (await guest.get('/me')).body.stay;
const holding = (...guests) =>
  Promise.all(guests.map(async (guest) => (await stayOf(guest)).villaHeld));
const restock = (guest) => guest.post('/requests', { clientId: randomUUID(), kind: 'minibar' });
const doNotDisturb = (guest) => guest.patch('/villa/status', { roomStatus: 'dnd' });
const order = (guest, destination) =>
  guest.post('/orders', {
    clientId: randomUUID(),
    lines: [{ itemId: ids.coconut, qty: 1 }],
    ...destination,
  });

async function assertShutOut(guest, words) {
  for (const call of [
    doNotDisturb(guest),
    restock(guest),
    order(guest, { destinationType: 'villa' }),
  ]) {
    const { body } = await call.expect(409);
    assert.equal(body.error, 'villa_not_held');
    assert.match(body.message, words);
  }
  assert.equal((await stayOf(guest)).roomStatus, null);
  await order(guest, { destinationType: 'spot', spotId: ids.sunBed14 }).expect(201);
}

test('on a turnover day the villa passes on at check-out, clean', async (t) => {
  const { anna, chidi, front, setStatus } = await turnover(t);
  await doNotDisturb(anna).expect(200);
  await restock(anna).expect(201);
  await assertShutOut(chidi, /isn’t quite ready/);
  assert.equal(
    (await front.get(`/staff/reservations/${ids.okaforStay}`)).body.stillInVilla.id,
    ids.mullerStay,
  );

  const arriving = await chidi.socket();
  assert.ok((await setStatus('mullerStay', 'checked_out')).body.checkedOutAt);
  await arriving.next('stay.update');

  assert.equal((await stayOf(chidi)).roomStatus, 'none');
  await restock(chidi).expect(201);
  await assertShutOut(anna, /checked out/);
  assert.deepEqual((await anna.get('/requests')).body.requests, []);
});

test('neither stay hears of the other’s time in the villa', async (t) => {
  const { anna, chidi, setStatus } = await turnover(t);
  const annas = (await restock(anna)).body;
  await setStatus('mullerStay', 'checked_out');
  const chidis = (await restock(chidi)).body;
  await doNotDisturb(chidi).expect(200);

  async function heardBy(guest) {
    const socket = await guest.socket(0);
    socket.send('ping');
    await socket.next('pong');
    return socket.frames
      .filter(({ type }) => ['request.update', 'room.status'].includes(type))
      .map(({ data }) => data.id);
  }
  assert.deepEqual(await heardBy(anna), [annas.id]);
  assert.deepEqual(await heardBy(chidi), [chidis.id, ids.villa12]);
});

for (const status of ['booked', 'in_house']) {
  test(`a stay that is still in house keeps out the next, ${status}, until it is checked out`, async (t) => {
    const { resort, anna, chidi, front, setStatus } = await turnover(t);
    await setStatus('okaforStay', status);
    await doNotDisturb(anna).expect(200);
    resort.clock.set(at(1, '11:59'));
    assert.deepEqual(await holding(anna, chidi), [true, false]);

    resort.clock.set(at(3, '12:00'));
    await assertShutOut(chidi, /isn’t quite ready/);
    const { overdue } = (await front.get('/staff/reservations')).body;
    const { stillInVilla } = (await front.get(`/staff/reservations/${ids.okaforStay}`)).body;
    assert.deepEqual(
      [overdue.map(({ id }) => id), stillInVilla.id],
      [[ids.mullerStay], ids.mullerStay],
    );

    await setStatus('mullerStay', 'checked_out');
    assert.equal((await stayOf(chidi)).roomStatus, 'none');
  });
}

test('a stay may move into a villa on the day it falls free, and waits for the check-out', async (t) => {
  const { resort, anna, front, setStatus } = await turnover(t);
  await setStatus('okaforStay', 'cancelled');
  await front.patch(`/staff/reservations/${ids.tanakaStay}`, { villaId: ids.villa12 }).expect(200);
  const ren = await resort.as('ren');
  assert.deepEqual(await holding(anna, ren), [true, false]);
  await setStatus('mullerStay', 'checked_out');
  assert.deepEqual(await holding(anna, ren), [false, true]);
});

test('where the desk checks nobody in, the villa passes on at noon', async (t) => {
  const { resort, anna, chidi } = await turnover(t, 'booked');
  assert.deepEqual(await holding(anna, chidi), [true, false]);
  resort.clock.set(at(0, '12:00'));
  assert.deepEqual(await holding(anna, chidi), [false, true]);
});

test('a move resets the villa that is left, and other edits reset nothing', async (t) => {
  const resort = await resortFor(t);
  const [anna, front, housekeeping] = await Promise.all(
    ['anna', 'front', 'housekeeping'].map(resort.as),
  );
  const edit = (changes) =>
    front.patch(`/staff/reservations/${ids.mullerStay}`, changes).expect(200);
  const statusOf12 = async () =>
    (await housekeeping.get('/staff/rooms')).body.villas.find(({ id }) => id === ids.villa12)
      .roomStatus;

  await doNotDisturb(anna).expect(200);
  await edit({ checkOut: day(6) });
  assert.equal(await statusOf12(), 'dnd');
  await edit({ villaId: ids.villa9 });
  assert.equal(await statusOf12(), 'none');
  assert.equal((await stayOf(anna)).villaNumber, '9');
});
