import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, ids } from '../support/sampleResort.js';
import { book, bookFor, noticesOf, openSpa, placesTaken } from '../support/spaResort.js';

const itinerary = async (guest) => (await guest.get('/bookings?party=true')).body.bookings;

const sideBySide = {
  attendeeIds: [ids.anna],
  alongside: [{ slotId: ids.facial1500Gede, attendeeIds: [ids.jonas] }],
};

test('the villa shares its itinerary but not its notes, and whoever is going may cancel', async (t) => {
  const { anna, jonas, ren } = await openSpa(t);
  const trip = { partySize: 3, attendeeIds: [ids.jonas, ids.mia], note: 'A surprise' };
  const { body } = await book(anna, 'snorkelTomorrow', trip).expect(201);

  assert.deepEqual(
    body.attendees.map(({ id }) => id),
    trip.attendeeIds,
  );
  assert.deepEqual(await itinerary(anna), [body]);
  assert.deepEqual(await itinerary(jonas), [{ ...body, note: null }]);
  assert.deepEqual(await itinerary(ren), []);

  assert.equal((await jonas.post(`/bookings/${body.id}/cancel`).expect(200)).body.note, null);
  assert.deepEqual(await noticesOf(anna), [['booking_cancelled', undefined]]);
});

test('only the party can be named, and no more of them than there are places', async (t) => {
  const { anna } = await openSpa(t);
  await book(anna, 'snorkelTomorrow', { attendeeIds: [ids.ren] }).expect(400);
  await book(anna, 'snorkelTomorrow', { attendeeIds: [ids.anna, ids.mia] }).expect(400);
});

test('side by side is both or neither', async (t) => {
  const { resort, anna, ren } = await openSpa(t);
  const { body: inTheWay } = await book(ren, 'facial1500Gede').expect(201);
  await book(anna, 'facial1500', sideBySide).expect(409);
  assert.deepEqual([await itinerary(anna), await placesTaken(resort, 'facial1500')], [[], 0]);

  await ren.post(`/bookings/${inTheWay.id}/cancel`).expect(200);
  await book(anna, 'facial1600', sideBySide).expect(400);
  const { body } = await book(anna, 'facial1500', {
    ...sideBySide,
    expectedTotalIdr: 1_200_000,
  }).expect(201);
  assert.deepEqual(
    (await itinerary(anna)).map(({ groupId }) => groupId),
    [body.id, body.id],
  );
});

test('a place for someone who leaves the stay is given back', async (t) => {
  const { resort, anna, front } = await openSpa(t);
  await book(anna, 'facial1500', sideBySide).expect(201);
  await front.delete(`/staff/reservations/${ids.mullerStay}/guests/${ids.jonas}`).expect(200);
  assert.equal(await placesTaken(resort, 'facial1500'), 1);
  assert.equal(await placesTaken(resort, 'facial1500Gede'), 0);
});

test('two places at once, or one slot twice, asks first', async (t) => {
  const { anna, jonas, spa } = await openSpa(t);
  const asking = { acceptedClashes: [] };
  const clashesOf = async (request) => (await request.expect(409)).body.clashes.map(({ id }) => id);
  const { body: trip } = await book(anna, 'snorkelTomorrow', { partySize: 4 }).expect(201);
  const { body: massage } = await book(anna, 'massageTomorrow', asking).expect(201);

  assert.deepEqual(await clashesOf(book(jonas, 'snorkelTomorrow', asking)), [trip.id]);
  await book(jonas, 'snorkelTomorrow', { acceptedClashes: [trip.id] }).expect(201);
  assert.deepEqual(await clashesOf(bookFor(spa, 'anna', 'facial1500Gede', asking)), [massage.id]);

  const { body: facial } = await book(anna, 'facial1600', asking).expect(201);
  const move = spa.post(`/staff/bookings/${facial.id}/move`, {
    slotId: ids.facial1500Gede,
    ...asking,
  });
  assert.deepEqual(await clashesOf(move), [massage.id]);
  await book(jonas, 'facial1500Gede', asking).expect(201);
});

test('the price and cutoff are those that the guest saw', async (t) => {
  const { anna, admin } = await openSpa(t);
  const { body: booked } = await book(anna, 'facial1500').expect(201);
  await admin
    .patch(`/staff/resources/${ids.facial}`, { priceIdr: 700_000, cancelCutoffHours: 48 })
    .expect(200);

  const { body: dearer } = await book(anna, 'facial1600', { expectedTotalIdr: 600_000 }).expect(
    409,
  );
  assert.deepEqual([dearer.error, dearer.totalIdr], ['price_changed', 700_000]);
  const { body: stricter } = await book(anna, 'facial1600', { expectedCutoffHours: 4 }).expect(409);
  assert.deepEqual([stricter.error, stricter.cancelCutoffHours], ['cutoff_changed', 48]);
  await anna.post(`/bookings/${booked.id}/cancel`).expect(200, { ...booked, status: 'cancelled' });
});

test('a request can be withdrawn inside the cutoff', async (t) => {
  const { resort, anna } = await openSpa(t);
  const { body } = await book(anna, 'diveInTwoDays').expect(201);
  resort.clock.set(at(2, '07:00'));
  await anna.post(`/bookings/${body.id}/cancel`).expect(200);
});
