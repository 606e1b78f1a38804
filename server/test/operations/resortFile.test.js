import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resortFileSchema } from '@concierge/rules/operations/resortFile';

import { parse } from '../../refusal.js';
import { day, ids, sampleResort } from '../support/sampleResort.js';

function assertRefused(spoil, message) {
  const file = sampleResort();
  spoil(file);
  assert.throws(() => parse(resortFileSchema, file), { message });
}

test('a resort file can’t give a therapist two guests at once', () => {
  assertRefused(
    ({ slots }) => (slots[1].capacity = 2),
    'slots.1.capacity: A therapist’s time has one place',
  );
});

test('a resort file may give a guide a group', () => {
  const file = sampleResort();
  file.slots[0].staffId = ids.activities;
  assert.equal(parse(resortFileSchema, file).slots[0].capacity, 8);
});

test('a resort file’s backwards stay and repeated guest are named', () => {
  assertRefused(
    ({ reservations }) => (reservations[1].checkOut = day(-3)),
    'reservations.1.checkOut: Check-out can’t be before check-in',
  );
  assertRefused(
    ({ reservations }) => (reservations[1].guests[0].id = ids.jonas),
    'reservations.1.guests.0.id: This is used twice',
  );
});
