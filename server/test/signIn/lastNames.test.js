import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchesLastName } from '../../controllers/signIn/lastNames.js';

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
