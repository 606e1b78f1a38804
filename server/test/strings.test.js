import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chooseLanguage } from '@concierge/rules/languages';

import { entriesOf, faultsIn } from '../../scripts/strings/faults.js';
import { guestKeyTest } from '../../scripts/strings/guestKeys.js';

const english = entriesOf({
  menu: { add: 'Add {{name}}', left_one: 'One left', left_other: '{{count}} left' },
});
const faultsOf = (language, menu) =>
  faultsIn(language, entriesOf({ menu }), english, () => true).map(({ key }) => key);

test('a missing key, blank or plural form is a fault, and so is a key that English lacks', () => {
  assert.deepEqual(faultsOf('ja', { add: '{{name}}を追加', left_other: '残り{{count}}' }), []);
  assert.deepEqual(faultsOf('ja', { add: '追加', old: '古' }), [
    'menu.add',
    'menu.left_other',
    'menu.old',
  ]);
  assert.deepEqual(
    faultsOf('ru', {
      add: '{{name}}',
      left_one: 'Один',
      left_few: '{{count}}',
      left_other: '{{count}}',
    }),
    ['menu.left_many', 'menu.left_one'],
  );
});

test('what a guest can meet is needed in every language, and the staff’s strings are not', () => {
  const isForGuests = guestKeyTest();
  const needs = (key, area = key.split('.')[0]) => isForGuests({ key, area });
  for (const key of [
    'menu.search',
    'dietary.foods.milk',
    'stays.card.welcome',
    'mail.code.subject',
  ])
    assert.ok(needs(key), key);
  for (const key of ['imports.choose', 'catalogue.archive', 'stays.stay.card.print'])
    assert.ok(!needs(key), key);
  assert.ok(needs('errors.stay_ended', 'common'));
  assert.ok(!needs('errors.import_no_rows', 'imports'));
});

test('the first language of the phone that is on offer is chosen, and staff have only two', () => {
  assert.equal(chooseLanguage([null, 'tlh', 'in_ID', 'en-GB']), 'id');
  assert.equal(chooseLanguage(['tlh']), 'en');
  assert.equal(chooseLanguage(['ja-JP', 'id-ID'], 'staff'), 'id');
});
