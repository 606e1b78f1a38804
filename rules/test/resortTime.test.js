import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resortDate, resortMoment, resortTimeOfDay, shiftDate } from '../resortTime.js';

test('late evening in UTC is the next morning east of it', () => {
  const time = Date.parse('2027-03-09T23:30:00Z');
  assert.equal(resortDate(time, '+08:00'), '2027-03-10');
  assert.equal(resortTimeOfDay(time, '+08:00'), '07:30');
  assert.equal(resortMoment('2027-03-10', '07:30', '+08:00'), time);
});

test('offsets may be negative and hold minutes', () => {
  const time = Date.parse('2027-03-10T02:00:00Z');
  assert.equal(resortDate(time, '-09:30'), '2027-03-09');
  assert.equal(resortTimeOfDay(time, '-09:30'), '16:30');
});

test('dates shift across months and leap days', () => {
  assert.equal(shiftDate('2028-02-28', 2), '2028-03-01');
  assert.equal(shiftDate('2027-01-01', -1), '2026-12-31');
});
