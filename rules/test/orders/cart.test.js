import assert from 'node:assert/strict';
import { test } from 'node:test';

import { totalOf } from '../../menu/pricing.js';
import { matcherFor, searchTextOf } from '../../menu/search.js';
import { lineKey, priceLines, withLine } from '../../orders/cart.js';
import { tagCodeIn } from '../../orders/spotTag.js';

const line = (more) => ({ itemId: 'rice', name: 'Rice', optionIds: [], qty: 1, ...more });
const cartOf = (...lines) => lines.reduce((held, next) => withLine(held, next).lines, []);

const option = (id, priceIdr) => ({ id, name: id, priceIdr, available: true });
const menuWith = (group) => ({
  outlets: [{ id: 'grill', open: '18:00', close: '02:00', breaks: [] }],
  items: [
    {
      id: 'rice',
      outletId: 'grill',
      name: 'Nasi goreng',
      priceIdr: 85_000,
      available: true,
      modifiers: [
        { min: 0, max: 2, options: [option('egg', 15_000), option('tofu', 0)], ...group },
      ],
    },
  ],
});

test('the same choices in any order are one line', () => {
  const cart = cartOf(
    line({ optionIds: ['egg', 'tofu'], note: '' }),
    line({ optionIds: ['tofu', 'egg'], note: null, forGuestId: null, qty: 2 }),
  );
  assert.deepEqual(
    cart.map(({ qty }) => qty),
    [3],
  );
});

test('another option, note or diner is another line', () => {
  const variants = [{}, { optionIds: ['egg'] }, { note: 'Hot' }, { forGuestId: 'mia' }];
  assert.equal(cartOf(...variants.map(line)).length, 4);
});

test('an edited line keeps its place, and joins one that it comes to match', () => {
  const cart = cartOf(line({ note: 'a' }), line({ note: 'b' }), line({ note: 'c' }));
  const edited = (changes) =>
    withLine(cart, line(changes), lineKey(cart[1])).lines.map(({ note, qty }) => note + qty);

  assert.deepEqual(edited({ note: 'b', qty: 5 }), ['a1', 'b5', 'c1']);
  assert.deepEqual(edited({ note: 'z' }), ['a1', 'z1', 'c1']);
  assert.deepEqual(edited({ note: 'c', qty: 2 }), ['a1', 'c3']);
});

test('a cart holds 20 of a dish and 50 lines', () => {
  assert.equal(withLine([line({ qty: 19 })], line()).lines[0].qty, 20);
  assert.deepEqual(withLine([line({ qty: 20 })], line()), { limit: 'qty' });

  const full = Array.from({ length: 50 }, (_, index) => line({ note: `#${index}` }));
  assert.deepEqual(withLine(full, line()), { limit: 'lines' });
  assert.equal(withLine(full, full[7]).lines[7].qty, 2);
  assert.equal(withLine(full, line(), lineKey(full[0])).lines.length, 50);
});

test('a cart is priced from the menu, options included', () => {
  const lines = priceLines([line({ optionIds: ['egg'], qty: 2 })], menuWith(), '01:30');
  assert.equal(totalOf(lines), 200_000);
  assert.equal(lines[0].problem, null);
});

test('a line says why it cannot be ordered, and keeps its name once the dish is gone', () => {
  const priced = (changes, menu, time = '19:00') => priceLines([line(changes)], menu, time)[0];

  assert.equal(priced({}, menuWith(), '02:00').problem.reason, 'outlet_closed');
  assert.equal(priced({}, menuWith({ min: 1 })).problem.reason, 'choices_changed');
  assert.equal(priced({ optionIds: ['ham'] }, menuWith()).problem.reason, 'option_removed');
  const { name, problem } = priced({ itemId: 'gone' }, menuWith());
  assert.deepEqual([name, problem.reason], ['Rice', 'removed']);
});

test('search ignores case, accents, apostrophes and the order of words', () => {
  const finds = (typed, name) => matcherFor(typed)(searchTextOf({ name, section: null }));

  assert.ok(finds('BRULEE creme', 'Crème brûlée'));
  assert.ok(finds('piña', 'Pina colada'));
  assert.ok(finds("chef's", 'Chef’s rijsttafel'));
  assert.ok(finds('gado gado', 'Gado-gado'));
  assert.ok(finds('smorrebrod', 'Smørrebrød'));
  assert.ok(finds('  ', 'Anything'));
  assert.ok(!finds('nasi ayam', 'Nasi goreng'));
  assert.ok(!finds('null', 'Nasi goreng'));
  assert.ok(!finds('.*', 'Nasi goreng'));
});

test('a tag is a link that ends in its code, or the code alone', () => {
  for (const text of [
    'https://concierge.example.com/app/spot/TAG14XQ7',
    'https://concierge.example.com/app/spot/tag14xq7/?from=print#top',
    'concierge://spot/TAG14XQ7',
    ' tag1 4xq7\n',
  ]) {
    assert.equal(tagCodeIn(text), 'TAG14XQ7', text);
  }
  for (const text of ['', '..', 'https://example.com', 'WIFI:S:Resort;;', 'A'.repeat(41)]) {
    assert.equal(tagCodeIn(text), null, text);
  }
});
