import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { at, ids } from '../support/sampleResort.js';
import { book, bookFor, openSpa } from '../support/spaResort.js';

const SLOTS = ['snorkelTomorrow', 'massageTomorrow', 'facial1500', 'facial1500Gede', 'facial1600'];
const ayuOff = { staffId: ids.spa, from: at(1, '15:45'), until: at(1, '20:00') };
const sizeFor = (slot) => ({ partySize: slot === 'snorkelTomorrow' ? 3 : 1 });

const CALLS = [
  ...SLOTS.flatMap((slot) => [
    ({ anna }) => book(anna, slot, sizeFor(slot)),
    ({ ren }) => book(ren, slot, sizeFor(slot)),
    ({ front }) => bookFor(front, 'jonas', slot, sizeFor(slot)),
  ]),
  ({ jonas }) => book(jonas, 'facial1500', { alongside: [{ slotId: ids.facial1500Gede }] }),
  ({ activities }) =>
    activities.post('/staff/slots/close', { slotIds: [ids.snorkelTomorrow], reason: 'Swell' }),
  ({ spa }) => spa.post('/staff/time-off', ayuOff),
];

const orders = fc.sample(fc.shuffledSubarray(CALLS, { minLength: CALLS.length }), {
  seed: 20,
  numRuns: 8,
});

const overlap = (one, other) => one.start < other.end && other.start < one.end;

for (const [round, calls] of orders.entries()) {
  test(`guests, the desk, a closure and time off race, round ${round + 1}`, async (t) => {
    const callers = await openSpa(t);
    const replies = await Promise.all(calls.map((call) => call(callers)));
    for (const { status, text } of replies) assert.ok([200, 201, 409, 422].includes(status), text);

    const { db } = callers.resort;
    const slots = await db.selectFrom('slots').selectAll().execute();
    const live = await db
      .selectFrom('bookings')
      .innerJoin('slots', 'slots.id', 'slotId')
      .select(['bookings.id', 'slotId', 'partySize', 'staffId', 'start', 'end', 'closedReason'])
      .where('status', '!=', 'cancelled')
      .execute();
    assert.ok(live.length > 0);

    for (const { id, booked, capacity } of slots) {
      const places = live.reduce((sum, each) => sum + (each.slotId === id ? each.partySize : 0), 0);
      assert.ok(places === booked && booked <= capacity, 'places are miscounted');
    }
    const listed = replies.find(({ body }) => body.until).body.bookings.map(({ id }) => id);
    for (const one of live) {
      assert.equal(one.closedReason, null, 'a closed departure has a live booking');
      const beside = live.filter((other) => other.staffId === one.staffId && overlap(one, other));
      assert.equal(beside.length, 1, 'a therapist is in two places');
      if (one.staffId === ids.spa && overlap(one, { start: ayuOff.from, end: ayuOff.until }))
        assert.ok(listed.includes(one.id), 'a time was sold during time off');
    }
  });
}
