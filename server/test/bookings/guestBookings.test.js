import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE } from '@concierge/rules/resortTime';

import { at, day, ids } from '../support/sampleResort.js';
import { book, offered, placesTaken, spaResort } from '../support/spaResort.js';
import { resortFor } from '../support/startResort.js';

const editStay = async (resort, changes) =>
  (await resort.as('front')).patch(`/staff/reservations/${ids.mullerStay}`, changes).expect(200);

test('a booking is confirmed at once, and only the guest and the department hear of it', async (t) => {
  const resort = await resortFor(t, spaResort());
  const [anna, spa] = await Promise.all([resort.as('anna'), resort.as('spa')]);
  const [annaHears, spaHears] = await Promise.all([anna.socket(), spa.socket()]);

  const { body } = await book(anna, 'massageTomorrow', { note: 'Gently', guestId: ids.ren }).expect(
    201,
  );

  assert.deepEqual(
    [body.guestId, body.status, body.start, body.resourceName, body.unitPriceIdr, body.note],
    [ids.anna, 'confirmed', at(1, '14:00'), 'Balinese massage', 850_000, 'Gently'],
  );
  assert.deepEqual((await annaHears.next('booking.update')).data, body);
  assert.deepEqual((await spaHears.next('booking.update')).data, body);
  await anna.get('/bookings').expect(200, { bookings: [body] });
  await (await resort.as('jonas')).get('/bookings').expect(200, { bookings: [] });
});

test('experiences and treatments are listed apart', async (t) => {
  const anna = await (await resortFor(t, spaResort())).as('anna');
  const names = async (list) => (await anna.get(`/${list}`)).body[list].map(({ name }) => name);
  assert.deepEqual(await names('experiences'), ['Reef snorkelling', 'Discovery dive']);
  assert.deepEqual(await names('treatments'), ['Balinese massage', 'Facial']);
});

test('fifty guests confirm one place together, and one wins', async (t) => {
  const file = spaResort();
  const crowd = Array.from({ length: 50 }, (_, n) => ({ id: randomUUID(), name: `Guest ${n}` }));
  file.reservations[0].guests.push(...crowd.slice(0, 25));
  file.reservations[1].guests.push(...crowd.slice(25));
  const resort = await resortFor(t, file);
  const phones = await Promise.all(crowd.map(({ id }) => resort.as(id)));

  const replies = await Promise.all(phones.map((phone) => book(phone, 'massageTomorrow')));

  const losers = replies.filter(({ status }) => status !== 201);
  assert.deepEqual(
    losers.map(({ status, body }) => [status, body]),
    Array(49).fill([
      409,
      { error: 'slot_taken', code: 'slot_taken', message: 'That time was just taken' },
    ]),
  );
  assert.equal(await placesTaken(resort, 'massageTomorrow'), 1);
});

test('a repeated clientId books once', async (t) => {
  const resort = await resortFor(t, spaResort());
  const anna = await resort.as('anna');
  const again = { clientId: randomUUID(), partySize: 2 };

  const replies = await Promise.all([1, 2, 3].map(() => book(anna, 'snorkelTomorrow', again)));

  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
  assert.equal(await placesTaken(resort, 'snorkelTomorrow'), 2);
});

test('a therapist is never in two overlapping bookings, and such times are not offered', async (t) => {
  const resort = await resortFor(t, spaResort());
  const [anna, ren] = await Promise.all([resort.as('anna'), resort.as('ren')]);
  const massage = await book(anna, 'massageTomorrow').expect(201);

  assert.deepEqual(await offered(ren, 'facial'), [
    ids.facial1500Gede,
    ids.facial1530,
    ids.facial1600,
  ]);
  assert.equal((await book(ren, 'facial1500').expect(409)).body.error, 'slot_taken');
  await book(ren, 'facial1600').expect(201);

  await anna.post(`/bookings/${massage.body.id}/cancel`).expect(200);
  await book(ren, 'facial1500').expect(201);
});

test('a treatment may start as the last one ends', async (t) => {
  const anna = await (await resortFor(t, spaResort())).as('anna');
  await book(anna, 'massageTomorrow').expect(201);
  await book(anna, 'facial1530').expect(201);
});

test('six places are taken, a party of two cancels twice, and four are taken', async (t) => {
  const resort = await resortFor(t, spaResort());
  const [anna, ren] = await Promise.all([resort.as('anna'), resort.as('ren')]);
  await book(ren, 'snorkelTomorrow', { partySize: 4 }).expect(201);
  const { body } = await book(anna, 'snorkelTomorrow', { partySize: 2 }).expect(201);
  await book(anna, 'snorkelTomorrow', { partySize: 3 }).expect(409);

  await ren.post(`/bookings/${body.id}/cancel`).expect(404);
  const cancel = () =>
    anna.post(`/bookings/${body.id}/cancel`).expect(200, { ...body, status: 'cancelled' });
  await Promise.all([cancel(), cancel()]);

  assert.equal(await placesTaken(resort, 'snorkelTomorrow'), 4);
});

test('a slot needs an hour’s notice, and must end by noon on the day of check-out', async (t) => {
  const resort = await resortFor(t, spaResort());
  const anna = await resort.as('anna');
  const refusal = async (slot) => {
    const { body } = await book(anna, slot).expect(422);
    return [body.error, body.reason];
  };

  resort.clock.set(Date.parse(at(1, '09:00')) - 61 * MINUTE);
  assert.deepEqual(await offered(anna, 'snorkelling'), [ids.snorkelTomorrow, ids.snorkelToNoon]);
  resort.clock.advance(2 * MINUTE);
  assert.deepEqual(await offered(anna, 'snorkelling'), [ids.snorkelToNoon]);

  assert.deepEqual(await refusal('snorkelTomorrow'), ['slot_not_bookable', 'too_soon']);
  assert.deepEqual(await refusal('snorkelPastNoon'), ['slot_not_bookable', 'outside_stay']);
  await book(anna, 'snorkelToNoon').expect(201);
  await book(anna, 'noSuchSlot').expect(404);
});

test('an archived slot, or one whose therapist has left, is neither offered nor booked', async (t) => {
  const resort = await resortFor(t, spaResort());
  const anna = await resort.as('anna');
  await resort.ctx.database.write(async (db) => {
    await db.updateTable('staff').set({ active: false }).where('id', '=', ids.spa).execute();
    await db
      .updateTable('slots')
      .set({ archived: true })
      .where('id', '=', ids.facial1500Gede)
      .execute();
  });

  assert.deepEqual(await offered(anna, 'facial'), []);
  await book(anna, 'facial1500').expect(422);
  await book(anna, 'facial1500Gede').expect(422);
});

test('after the cutoff the guest is asked to message the desk', async (t) => {
  const resort = await resortFor(t, spaResort());
  const anna = await resort.as('anna');
  const early = await book(anna, 'snorkelTomorrow').expect(201);
  const late = await book(anna, 'snorkelTomorrow').expect(201);

  resort.clock.set(Date.parse(late.body.start) - 4 * HOUR - MINUTE);
  await anna.post(`/bookings/${early.body.id}/cancel`).expect(200);
  resort.clock.advance(2 * MINUTE);
  await anna.post(`/bookings/${late.body.id}/cancel`).expect(409, {
    error: 'cutoff_passed',
    code: 'cutoff_passed',
    message: 'Please message the desk',
  });
  await anna.post(`/bookings/${early.body.id}/cancel`).expect(200);
});

for (const [change, stay, statuses] of [
  ['extended', { checkOut: day(4) }, ['confirmed', 'confirmed']],
  ['shortened', { checkOut: day(2) }, ['confirmed', 'cancelled']],
  ['checked out early', { status: 'checked_out' }, ['cancelled', 'cancelled']],
  ['cancelled', { status: 'cancelled' }, ['cancelled', 'cancelled']],
]) {
  test(`a stay that is ${change} keeps only the bookings that it covers`, async (t) => {
    const resort = await resortFor(t, spaResort());
    const anna = await resort.as('anna');
    await book(anna, 'snorkelTomorrow').expect(201);
    await book(anna, 'snorkelToNoon').expect(201);

    await editStay(resort, stay);

    const kept = await resort.db
      .selectFrom('bookings')
      .innerJoin('slots', 'slots.id', 'slotId')
      .select(['status', 'booked'])
      .orderBy('start')
      .execute();
    assert.deepEqual(
      kept,
      statuses.map((status) => ({ status, booked: status === 'confirmed' ? 1 : 0 })),
    );
  });
}

test('a guest who has checked out keeps that morning’s booking, and can make no other', async (t) => {
  const resort = await resortFor(t, spaResort());
  const anna = await resort.as('anna');
  await book(anna, 'snorkelTomorrow').expect(201);
  resort.clock.set(at(1, '06:00'));
  await editStay(resort, { status: 'checked_out' });
  assert.equal(await placesTaken(resort, 'snorkelTomorrow'), 1);

  for (const [days, slot] of [
    [1, 'snorkelTomorrow'],
    [2, 'snorkelToNoon'],
  ]) {
    resort.clock.set(at(days, '06:00'));
    assert.deepEqual(await offered(anna, 'snorkelling'), []);
    assert.equal((await book(anna, slot).expect(422)).body.reason, 'checked_out');
  }
});

test('a guest removed from a stay gives their places back, and the others keep theirs', async (t) => {
  const resort = await resortFor(t, spaResort());
  await book(await resort.as('anna'), 'snorkelTomorrow').expect(201);
  await book(await resort.as('jonas'), 'snorkelTomorrow').expect(201);
  const front = await resort.as('front');
  await front.delete(`/staff/reservations/${ids.mullerStay}/guests/${ids.jonas}`).expect(200);

  const rows = await resort.db
    .selectFrom('bookings')
    .select(['guestId', 'status'])
    .orderBy('status')
    .execute();
  assert.deepEqual(rows, [
    { guestId: ids.jonas, status: 'cancelled' },
    { guestId: ids.anna, status: 'confirmed' },
  ]);
});
