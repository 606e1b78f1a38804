import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, day, ids } from '../support/sampleResort.js';
import { book, placesTaken, spaResort } from '../support/spaResort.js';
import { resortFor } from '../support/startResort.js';

const idsOf = (records) => records.map(({ id }) => id);

async function openCalendar(t, department) {
  const resort = await resortFor(t, spaResort());
  const [anna, staff] = await Promise.all([resort.as('anna'), resort.as(department)]);
  return {
    resort,
    anna,
    staff,
    booked: async (slot, more) => (await book(anna, slot, more).expect(201)).body,
    move: ({ id }, slot) => staff.post(`/staff/bookings/${id}/move`, { slotId: ids[slot] }),
    mark: ({ id }, status) => staff.patch(`/staff/bookings/${id}`, { status }),
  };
}

test('each department sees and changes only its own day', async (t) => {
  const { staff, booked, mark, move } = await openCalendar(t, 'spa');
  const massage = await booked('massageTomorrow');
  const snorkel = await booked('snorkelTomorrow');

  const { body } = await staff.get(`/staff/calendar?date=${day(1)}`).expect(200);
  assert.deepEqual(body.bookings, [massage]);
  assert.deepEqual(idsOf(body.freeSlots), [ids.facial1500Gede, ids.facial1530, ids.facial1600]);
  const { body: next } = await staff.get(`/staff/calendar?date=${day(2)}`).expect(200);
  assert.deepEqual([next.bookings, next.freeSlots, next.requests], [[], [], []]);
  await mark(snorkel, 'cancelled').expect(403);
  await move(snorkel, 'snorkelToNoon').expect(403);
});

test('a request holds its places, and waits on every day’s page until it is confirmed', async (t) => {
  const { anna, staff, booked, mark } = await openCalendar(t, 'activities');
  const dive = await booked('diveInTwoDays', { partySize: 2 });
  const requests = async () => (await staff.get(`/staff/calendar?date=${day(0)}`)).body.requests;

  assert.equal(dive.status, 'requested');
  await book(anna, 'diveInTwoDays').expect(409);
  assert.deepEqual(await requests(), [dive]);

  const socket = await anna.socket();
  await mark(dive, 'confirmed').expect(200);
  assert.equal((await socket.next('booking.update')).data.status, 'confirmed');
  assert.deepEqual(await requests(), []);
});

test('a failed move leaves the booking where it was', async (t) => {
  const { resort, anna, booked, move } = await openCalendar(t, 'spa');
  await booked('massageTomorrow');
  const facial = await booked('facial1600');

  assert.equal((await move(facial, 'facial1500').expect(409)).body.error, 'slot_taken');
  await move(facial, 'massageTomorrow').expect(400);

  const { bookings } = (await anna.get('/bookings')).body;
  assert.deepEqual(
    bookings.find(({ id }) => id === facial.id),
    facial,
  );
  assert.equal(await placesTaken(resort, 'facial1600'), 1);
  assert.equal(await placesTaken(resort, 'facial1500'), 0);
});

test('a booking may move to a time that overlaps only itself', async (t) => {
  const { resort, staff, booked, move } = await openCalendar(t, 'spa');
  await booked('massageTomorrow');
  const facial = await booked('facial1600');

  const { body } = await staff.get(`/staff/bookings/${facial.id}/slots`).expect(200);
  assert.deepEqual(idsOf(body.slots), [ids.facial1500Gede, ids.facial1530]);
  assert.equal((await move(facial, 'facial1530').expect(200)).body.start, at(1, '15:30'));
  assert.equal(await placesTaken(resort, 'facial1600'), 0);
  assert.equal(await placesTaken(resort, 'facial1530'), 1);
});

test('a booking can’t move beyond the stay, or into the past', async (t) => {
  const { resort, booked, move } = await openCalendar(t, 'activities');
  const snorkel = await booked('snorkelToNoon');
  await move(snorkel, 'snorkelPastNoon').expect(422);
  resort.clock.set(at(1, '09:01'));
  await move(snorkel, 'snorkelTomorrow').expect(422);
});

test('staff cancel after the cutoff, and complete only what has started', async (t) => {
  const { resort, booked, mark, move } = await openCalendar(t, 'activities');
  const [kept, dropped] = [await booked('snorkelTomorrow'), await booked('snorkelTomorrow')];

  resort.clock.set(at(1, '08:30'));
  await mark(kept, 'completed').expect(409);
  await mark(dropped, 'cancelled').expect(200);
  await mark(dropped, 'cancelled').expect(200);
  await mark(dropped, 'confirmed').expect(409);

  resort.clock.set(at(1, '11:00'));
  await mark(kept, 'completed').expect(200);
  await mark(kept, 'cancelled').expect(409);
  await move(kept, 'snorkelToNoon').expect(409);
  assert.equal(await placesTaken(resort, 'snorkelTomorrow'), 1);
});

test('staff and guests hear of each change to what is offered', async (t) => {
  const { resort, anna, staff } = await openCalendar(t, 'spa');
  const admin = await resort.as('admin');
  const sockets = await Promise.all([anna.socket(), staff.socket()]);

  for (const [path, changes] of [
    [`/staff/slots/${ids.facial1600}`, { archived: true }],
    [`/staff/resources/${ids.facial}`, { priceIdr: 650_000 }],
  ]) {
    await admin.patch(path, changes).expect(200);
    for (const socket of sockets) assert.deepEqual((await socket.next('calendar.update')).data, {});
  }
});
