import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { at, day, ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const SNORKEL = `/staff/slots/${ids.snorkelTomorrow}`;

async function withBooking(t, slotId, partySize) {
  const resort = await resortFor(t);
  await (
    await resort.as('anna')
  )
    .post('/bookings', { clientId: randomUUID(), slotId, partySize })
    .expect(201);
  return resort.as('admin');
}

const slotsOn = async (admin, days) =>
  (await admin.get(`/staff/slots?date=${day(days)}`).expect(200)).body.slots;

const refusal = async (request) => (await request.expect(409)).body;

test('a booked slot keeps its time, its guide and room for those booked', async (t) => {
  const admin = await withBooking(t, ids.snorkelTomorrow, 3);

  const { reason, count, field } = await refusal(admin.patch(SNORKEL, { capacity: 2 }));
  assert.deepEqual([reason, count, field], ['belowBooked', 3, 'capacity']);
  for (const change of [{ archived: true }, { start: at(1, '08:00') }, { staffId: ids.activities }])
    assert.equal((await refusal(admin.patch(SNORKEL, change))).reason, 'slotBooked');

  const { body } = await admin.patch(SNORKEL, { capacity: 3 }).expect(200);
  assert.deepEqual([body.capacity, body.booked], [3, 3]);
});

test('what a booking relies on cannot be taken from under it', async (t) => {
  const admin = await withBooking(t, ids.massageTomorrow, 1);
  const attempts = {
    resourceBooked: [`/staff/resources/${ids.massage}`, { archived: true }],
    therapistBooked: [`/staff/members/${ids.spa}`, { active: false }],
    bookingsWouldShift: ['/staff/resort', { utcOffset: '+07:00' }],
    oneGuestPerTherapist: [`/staff/slots/${ids.massageTomorrow}`, { capacity: 2 }],
  };
  for (const [reason, [path, change]] of Object.entries(attempts))
    assert.equal((await refusal(admin.patch(path, change))).reason, reason);
});

test('slots to come follow their experience’s capacity, down to what is booked', async (t) => {
  const admin = await withBooking(t, ids.snorkelTomorrow, 3);
  const path = `/staff/resources/${ids.snorkelling}`;

  assert.equal((await refusal(admin.patch(path, { capacity: 2 }))).reason, 'belowBooked');
  await admin.patch(path, { capacity: 5 }).expect(200);

  assert.equal((await slotsOn(admin, 1))[0].capacity, 5);
});

test('a slot must end after it starts, and belong to something', async (t) => {
  const admin = await (await resortFor(t)).as('admin');
  const slot = {
    resourceId: ids.snorkelling,
    start: at(2, '09:00'),
    end: at(2, '11:00'),
    capacity: 4,
  };

  for (const fault of [
    { end: slot.start },
    { resourceId: ids.nothing },
    { staffId: ids.nothing },
  ]) {
    const { body } = await admin.post('/staff/slots', { ...slot, ...fault }).expect(400);
    assert.equal(body.field, Object.keys(fault)[0]);
  }
  await admin.patch(SNORKEL, { start: at(1, '23:00') }).expect(400);
  await admin.post('/staff/slots', slot).expect(201);
});

test('a weekly pattern fills its days in resort time, once', async (t) => {
  const admin = await (await resortFor(t)).as('admin');
  // Day 0 is a Wednesday, and it is noon.
  const pattern = {
    resourceId: ids.massage,
    from: day(0),
    until: day(7),
    weekdays: ['wed', 'thu'],
    times: ['07:00', '14:00'],
    staffIds: [ids.spa, ids.therapist],
  };
  const apply = async () => (await admin.post('/staff/slots/weekly', pattern).expect(200)).body;

  assert.deepEqual(await apply(), { changed: 9, skipped: 3 });
  assert.deepEqual(await apply(), { changed: 0, skipped: 12 });

  const [first] = await slotsOn(admin, 7);
  assert.deepEqual([first.start, first.end, first.capacity], [at(7, '07:00'), at(7, '08:30'), 1]);
  assert.deepEqual(await slotsOn(admin, 2), []);
  for (const until of [day(-1), day(400)])
    await admin.post('/staff/slots/weekly', { ...pattern, until }).expect(400);
});

test('archiving by a pattern leaves the booked slots', async (t) => {
  const admin = await withBooking(t, ids.massageTomorrow, 1);
  const pattern = {
    resourceId: ids.massage,
    from: day(1),
    until: day(8),
    weekdays: ['thu'],
    times: ['14:00'],
  };
  await admin.post('/staff/slots/weekly', { ...pattern, staffIds: [ids.spa] }).expect(200);

  const { body } = await admin
    .post('/staff/slots/weekly', { ...pattern, action: 'archive' })
    .expect(200);

  assert.deepEqual(body, { changed: 1, skipped: 1 });
  assert.equal((await slotsOn(admin, 8))[0].archived, true);
});
