import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { bookSlot } from '../controllers/bookings/newBooking.js';
import { withResort } from '../controllers/resort.js';
import { day, ids, sampleResort } from './support/sampleResort.js';
import { book, spaResort } from './support/spaResort.js';
import { actionsOn } from './support/staffActions.js';
import { resortFor } from './support/startResort.js';

async function spaDesk(t) {
  const resort = await resortFor(t, spaResort());
  const actor = { type: 'staff', id: ids.spa, department: 'spa' };
  const ctx = { ...(await withResort(resort.ctx)), actor };
  const booking = { clientId: randomUUID(), slotId: ids.massageTomorrow, partySize: 1, note: null };
  return { resort, bookFor: (guestId) => bookSlot(ctx, { ...booking, guestId }) };
}

test('what staff book for a guest is the guest’s, names the staff member and counts once', async (t) => {
  const { resort, bookFor } = await spaDesk(t);
  const { record } = await bookFor(ids.anna);
  assert.deepEqual(await bookFor(ids.anna), record);

  const anna = await resort.as('anna');
  assert.deepEqual((await anna.get('/bookings')).body.bookings, [record]);
  assert.deepEqual(await actionsOn(resort, record.id), [[ids.spa, 'booking.create', {}]]);

  resort.clock.set(day(60));
  assert.equal((await bookFor(ids.anna)).id, record.id);
});

test('staff must name a guest who is still on a stay', async (t) => {
  const { resort, bookFor } = await spaDesk(t);
  const desk = await resort.as('front');
  const { reservationId } = (await (await resort.as('jonas')).get('/me')).body.guest;
  await desk.delete(`/staff/reservations/${reservationId}/guests/${ids.jonas}`).expect(200);

  await assert.rejects(bookFor(), { status: 400, error: 'invalid_request' });
  await assert.rejects(bookFor(randomUUID()), { status: 404 });
  await assert.rejects(bookFor(ids.jonas), { status: 404 });
  await assert.rejects(bookFor(ids.giulia), { status: 409, error: 'stay_closed' });
});

test('each change by staff names who made it, once, and a guest’s names nobody', async (t) => {
  const resort = await resortFor(t, spaResort());
  const [anna, spa, cleaner, cook, desk, admin] = await Promise.all(
    ['anna', 'spa', 'housekeeping', 'kitchen', 'front', 'admin'].map(resort.as),
  );
  const { stay } = (await anna.get('/me')).body;
  const { body: booking } = await book(anna, 'massageTomorrow').expect(201);
  const { body: room } = await anna.patch('/villa/status', { roomStatus: 'dnd' }).expect(200);
  const restock = { clientId: randomUUID(), kind: 'minibar' };
  const { body: request } = await anna.post('/requests', restock).expect(201);

  for (let tries = 0; tries < 2; tries++) {
    await spa.patch(`/staff/bookings/${booking.id}`, { status: 'cancelled' }).expect(200);
    await cleaner.patch(`/staff/requests/${request.id}`, { status: 'in_progress' }).expect(200);
    await cleaner.post(`/staff/rooms/${room.id}/done`, room).expect(200);
    await desk.patch(`/staff/reservations/${stay.id}`, { lastName: 'Meier' }).expect(200);
    await admin.patch(`/staff/spots/${ids.sunBed3}`, { label: 'Day bed' }).expect(200);
    await admin.patch('/staff/resort', { name: 'Gili Baru' }).expect(200);
    await admin.patch(`/staff/members/${ids.kitchen}`, { name: 'Wayan Adi' }).expect(200);
    await cook.patch(`/staff/menu-items/${ids.coconut}`, { available: false }).expect(200);
  }

  const expected = {
    [booking.id]: [ids.spa, 'booking.change', { status: 'cancelled' }],
    [request.id]: [ids.housekeeping, 'request.change', { status: 'in_progress' }],
    [room.id]: [ids.housekeeping, 'room.done', { was: 'dnd' }],
    [stay.id]: [ids.front, 'stay.change', { fields: ['lastName', 'guests'] }],
    [ids.sunBed3]: [ids.admin, 'spots.save', {}],
    resort: [ids.admin, 'resort.change', { fields: ['name'] }],
    [ids.kitchen]: [ids.admin, 'staff.change', { fields: ['name'] }],
    [ids.coconut]: [ids.kitchen, 'menuItems.save', {}],
  };
  for (const [id, action] of Object.entries(expected))
    assert.deepEqual(await actionsOn(resort, id), [action]);
});

test('staff find who is in house, with no code, contact details or needs', async (t) => {
  const file = sampleResort();
  file.outlets[0].department = 'housekeeping';
  const resort = await resortFor(t, file);
  const { guest, stay } = (await (await resort.as('anna')).get('/me')).body;
  const { guests } = (await (await resort.as('housekeeping')).get('/staff/guests').expect(200))
    .body;

  const listed = (key) => guests.find(({ id }) => id === ids[key]);
  assert.deepEqual(listed('anna'), {
    id: guest.id,
    name: guest.name,
    lastName: guest.lastName,
    language: null,
    reservationId: stay.id,
    villaNumber: '12',
    checkIn: stay.checkIn,
    checkOut: stay.checkOut,
  });
  assert.deepEqual(['jonas', 'ren', 'mia', 'giulia'].filter(listed), ['jonas', 'ren']);
});
