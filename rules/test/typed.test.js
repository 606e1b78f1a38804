import assert from 'node:assert/strict';
import { test } from 'node:test';

import { priceOf, timeOfDayOf, wholeNumberOf } from '../typed.js';

test('a number is read as it was meant, or not at all', () => {
  assert.deepEqual(['95.000,00', '350k', 'Rp 95,000', '1.5', 'free'].map(priceOf), [
    95_000,
    350_000,
    95_000,
    NaN,
    NaN,
  ]);
  assert.deepEqual([' 12', '1.5', '1,5', '-2', '2h'].map(wholeNumberOf), [12, NaN, NaN, NaN, NaN]);
});

test('a time of day is read on either clock, or not at all', () => {
  const times = {
    '10:00 pm': '22:00',
    '12 am': '00:00',
    '12.30 P.M.': '12:30',
    930: '09:30',
    '24:00': '00:00',
  };
  for (const [typed, time] of Object.entries(times)) assert.equal(timeOfDayOf(typed), time, typed);
  for (const typed of ['10', '13:0', '25:00', '10:60', '13 pm', '10:00 sharp'])
    assert.equal(timeOfDayOf(typed), undefined, typed);
});
