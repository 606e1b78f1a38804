import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchesLastName, namesGuest } from '../../controllers/signIn/lastNames.js';

/** [what is typed, the name on the reservation] */
const MATCHES = [
  ['o’brien nunez', "O'Brien-Núñez"],
  ['obriennunez', "O'Brien-Núñez"],
  ['O Brien', "O'Brien-Núñez"],
  ['O´Brien', "O'Brien"],
  ['Muller', 'Müller'],
  ['Mueller', 'Müller'],
  ['Müller', 'Mueller'],
  ['Müller', 'Muller'],
  ['MUELLER', 'Mu\u0308ller'],
  ['Soerensen', 'Sørensen'],
  ['Mammadov', 'Məmmədov'],
  ['Strauss', 'Strauß'],
  ['Yildiz', 'YILDIZ'],
  ['Yildiz', 'Yıldız'],
  ['inan', 'İNAN'],
  ['Nunez', 'Núñez García'],
  ['Garcia', 'Núñez García'],
  ['Berg', 'van der Berg'],
  ['Vanderberg', 'van der Berg'],
  ['de la Cruz', 'García de la Cruz'],
  ['Le', 'Lê'],
  ['Van', 'Văn'],
  ['ng', 'Ng'],
  ['O', 'O'],
  [' suharto ', 'Suharto'],
  ['ＴＡＮＡＫＡ', 'Tanaka'],
  ['王', '王'],
  ['Wang', '王'],
  ['王', 'Wang'],
  ['이', '이'],
  ['Park', '박'],
  ['Kim', '김'],
  ['김', 'Kim'],
  ['Lee', '이'],
  ['иванова', 'Иванова'],
  ['Ivanova', 'Иванова'],
  ['ΠΑΠΑΣ', 'Παπάς'],
  ['محمد', 'محمد'],
  ['शर्मा', 'शर्मा'],
];

const MISMATCHES = [
  ['Mull', 'Müller'],
  ['Müllers', 'Müller'],
  ['Miller', 'Müller'],
  ['Muller', 'Mueller'],
  ['van', 'van der Berg'],
  ['de', 'van der Berg'],
  ['der', 'van der Berg'],
  ['van der', 'van der Berg'],
  ['O', 'O Brien'],
  ['Brien', "O'Brien"],
  ['y', 'Ortega y Gasset'],
  ['Smith Jones Müller', 'Müller'],
  ['王', '李'],
  ['王', '汪'],
  ['전', '천'],
  ['Kim', '박'],
  ['', 'Müller'],
  ['---', '---'],
  ['\u0301', '\u0301'],
  ['😀', '😀'],
  ['grinning', '😀'],
];

for (const [typed, lastName] of MATCHES) {
  test(`“${typed}” matches ${lastName}`, () => assert.ok(matchesLastName(typed, lastName)));
}

for (const [typed, lastName] of MISMATCHES) {
  test(`“${typed}” does not match ${lastName}`, () => assert.ok(!matchesLastName(typed, lastName)));
}

test('a title or the full name signs in, and a first name or someone else’s does not', () => {
  const siobhan = { name: 'Siobhán Mary O’Brien', lastName: 'O’Brien' };
  for (const typed of ["Mrs O'Brien", 'Dr. Siobhan Mary OBrien', "O'Brien, Siobhan"])
    assert.ok(namesGuest(typed, siobhan), typed);
  for (const typed of ['Siobhan', 'Mrs', 'Mrs Siobhan', "Liam O'Brien", 'Siobhan Mary', ''])
    assert.ok(!namesGuest(typed, siobhan), typed);
  assert.ok(namesGuest('Frau Müller', { name: 'Anna Müller', lastName: 'Müller' }));
  assert.ok(namesGuest('Herr', { name: 'Uwe Herr', lastName: 'Herr' }));
  assert.ok(namesGuest('박지성', { name: '박지성', lastName: '박' }));
  assert.ok(!namesGuest('Lena', { name: 'Lena', lastName: 'Müller' }));
});
