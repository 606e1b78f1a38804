import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hoursAt } from '../../menu/hours.js';

const outlet = (open, close, ...breaks) => ({
  open,
  close,
  breaks: breaks.map(([from, to]) => ({ from, to })),
});
const openUntil = (changesAt) => ({ isOpen: true, changesAt });
const opensAt = (changesAt) => ({ isOpen: false, changesAt });

const CASES = {
  'a day’s hours': [
    outlet('07:00', '18:00'),
    { '06:59': opensAt('07:00'), '07:00': openUntil('18:00'), '18:00': opensAt('07:00') },
  ],
  'hours across midnight': [
    outlet('18:00', '02:00'),
    {
      '17:59': opensAt('18:00'),
      '23:59': openUntil('02:00'),
      '01:30': openUntil('02:00'),
      '02:00': opensAt('18:00'),
    },
  ],
  'a break': [
    outlet('07:00', '22:00', ['15:00', '17:00']),
    { '12:00': openUntil('15:00'), '15:00': opensAt('17:00'), '17:00': openUntil('22:00') },
  ],
  'always open': [outlet('09:00', '09:00'), { '08:59': openUntil(null), '09:00': openUntil(null) }],
  'always open but for a break across midnight': [
    outlet('00:00', '00:00', ['23:30', '00:30']),
    { '12:00': openUntil('23:30'), '23:45': opensAt('00:30'), '00:00': opensAt('00:30') },
  ],
  'breaks that overlap each other and closing time': [
    outlet('07:00', '22:00', ['14:00', '16:00'], ['15:00', '17:00'], ['21:00', '23:00']),
    { '14:30': opensAt('17:00'), '20:00': openUntil('21:00'), '21:30': opensAt('07:00') },
  ],
  'a break that fills the day': [
    outlet('07:00', '18:00', ['06:00', '19:00']),
    { '12:00': opensAt(null) },
  ],
};

for (const [name, [hours, expected]] of Object.entries(CASES)) {
  test(`hours: ${name}`, () => {
    for (const [time, state] of Object.entries(expected))
      assert.deepEqual(hoursAt(hours, time), state, time);
  });
}
