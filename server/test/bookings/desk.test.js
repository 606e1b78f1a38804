import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { at, day, ids } from '../support/sampleResort.js';
import { book, bookFor, noticesOf, offered, openSpa, placesTaken } from '../support/spaResort.js';

const refusalOf = async (request, status = 409) => (await request.expect(status)).body;

test('staff book a walk-in with no notice, until the time is over', async (t) => {
  const { resort, anna, spa, front } = await openSpa(t);
  resort.clock.set(at(1, '15:05'));
  const { body } = await spa.get(`/slots?resourceId=${ids.facial}&guestId=${ids.anna}`).expect(200);
  assert.equal(body.slots.length, 4);

  await book(anna, 'facial1530').expect(422);
  await bookFor(spa, 'anna', 'facial1500Gede').expect(201);
  await bookFor(front, 'ren', 'facial1530').expect(201);
  assert.equal((await refusalOf(bookFor(spa, 'jonas', 'facial1600'))).error, 'slot_taken');
  await bookFor(front, 'ren', 'snorkelTomorrow').expect(422);
});

test('only those who approve requests book one as confirmed', async (t) => {
  const { activities, front } = await openSpa(t);
  assert.equal((await bookFor(activities, 'anna', 'diveInTwoDays')).body.status, 'confirmed');
  assert.equal((await bookFor(front, 'jonas', 'diveInTwoDays')).body.status, 'requested');
});

test('a cancelled departure tells everyone on it why, and is off sale until reopened', async (t) => {
  const { resort, anna, jonas, ren, activities } = await openSpa(t);
  const couple = { partySize: 2, attendeeIds: [ids.anna, ids.jonas] };
  const { body: booking } = await book(anna, 'snorkelTomorrow', couple).expect(201);
  const closure = { clientId: randomUUID(), slotIds: [ids.snorkelTomorrow], reason: 'High swell' };
  const close = (more) => activities.post('/staff/slots/close', { ...closure, ...more });

  assert.equal((await refusalOf(close({ seenBookingIds: [] }))).error, 'departure_changed');
  assert.ok((await offered(ren, 'snorkelling')).includes(ids.snorkelTomorrow));
  await close({ seenBookingIds: [booking.id] }).expect(200);

  const [cancelled] = (await anna.get('/bookings')).body.bookings;
  assert.deepEqual([cancelled.status, cancelled.cancelReason], ['cancelled', 'High swell']);
  for (const guest of [anna, jonas])
    assert.deepEqual(await noticesOf(guest), [['booking_cancelled', 'High swell']]);
  assert.ok(!(await offered(ren, 'snorkelling')).includes(ids.snorkelTomorrow));
  await book(ren, 'snorkelTomorrow').expect(422);
  await bookFor(activities, 'ren', 'snorkelTomorrow').expect(422);

  await activities.post('/staff/slots/reopen', { slotIds: closure.slotIds }).expect(200);
  await book(ren, 'snorkelTomorrow').expect(201);
  await close().expect(200);
  assert.equal(await placesTaken(resort, 'snorkelTomorrow'), 1);
});

test('time off closes every treatment of one person, and lists the bookings to move', async (t) => {
  const { anna, ren, spa } = await openSpa(t);
  const { body: facial } = await book(anna, 'facial1600').expect(201);
  const toMove = async () => (await spa.get(`/staff/calendar?date=${day(0)}`)).body.toMove;
  const span = { staffId: ids.spa, from: at(1, '15:15'), until: at(2, '00:00') };

  const { body } = await spa.post('/staff/time-off', span).expect(201);
  assert.deepEqual([body.bookings, await toMove()], [[facial], [facial]]);
  assert.deepEqual(await offered(ren, 'massage'), []);
  assert.deepEqual(await offered(ren, 'facial'), [ids.facial1500Gede]);
  await book(ren, 'massageTomorrow').expect(422);

  await spa.delete(`/staff/time-off/${body.id}`).expect(204);
  assert.deepEqual(await toMove(), []);
  await book(ren, 'massageTomorrow').expect(201);
  await spa.post('/staff/time-off', { ...span, until: span.from }).expect(400);
});

test('a no-show is a cancelled booking that had started', async (t) => {
  const { resort, anna, spa } = await openSpa(t);
  const { body: booking } = await book(anna, 'facial1600').expect(201);
  const miss = () =>
    spa.patch(`/staff/bookings/${booking.id}`, { status: 'cancelled', isNoShow: true });

  await miss().expect(409);
  resort.clock.set(at(1, '16:15'));
  const { body } = await miss().expect(200);
  assert.deepEqual([body.status, body.isNoShow], ['cancelled', true]);
  assert.deepEqual(await noticesOf(anna), [['booking_missed', undefined]]);
});

test('a move against the therapist asked for asks first, and the guest is told', async (t) => {
  const { anna, spa } = await openSpa(t);
  const { body } = await book(anna, 'facial1500', { therapistGender: 'female' }).expect(201);
  const move = (more) =>
    spa.post(`/staff/bookings/${body.id}/move`, { slotId: ids.facial1500Gede, ...more });

  assert.equal((await refusalOf(move())).error, 'against_preference');
  assert.deepEqual(await noticesOf(anna), []);
  await move({ acceptsTherapist: true, reason: 'Ayu is unwell' }).expect(200);
  const [{ details }] = (await anna.get('/notices')).body.notices;
  assert.deepEqual([details.staffName, details.reason], ['Gede Surya', 'Ayu is unwell']);
});

test('free slots follow a new length, which bookings forbid', async (t) => {
  const { anna, ren, admin } = await openSpa(t);
  const lengthen = (durationMin) => admin.patch(`/staff/resources/${ids.facial}`, { durationMin });

  await lengthen(90).expect(200);
  assert.equal((await book(anna, 'facial1500').expect(201)).body.end, at(1, '16:30'));
  assert.deepEqual(await offered(ren, 'facial'), [ids.facial1500Gede]);
  assert.equal((await refusalOf(lengthen(120))).code, 'resource_booked');
});

test('a therapist leaves the spa only without bookings, and is then off sale', async (t) => {
  const { anna, admin } = await openSpa(t);
  const transfer = (who) =>
    admin.patch(`/staff/members/${ids[who]}`, { department: 'housekeeping' });
  await book(anna, 'massageTomorrow').expect(201);

  assert.equal((await refusalOf(transfer('spa'))).code, 'therapist_booked');
  await transfer('therapist').expect(200);
  assert.deepEqual(await offered(anna, 'facial'), [ids.facial1530, ids.facial1600]);
});

test('a slot is refused if it is there already, or has passed', async (t) => {
  const { admin } = await openSpa(t);
  for (const [days, code] of [
    [1, 'slot_exists'],
    [-365, 'slot_passed'],
  ]) {
    const slot = {
      resourceId: ids.snorkelling,
      start: at(days, '09:00'),
      end: at(days, '11:00'),
      capacity: 8,
    };
    assert.equal((await refusalOf(admin.post('/staff/slots', slot), 400)).code, code);
  }
});
