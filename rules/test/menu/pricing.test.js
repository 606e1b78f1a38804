import assert from 'node:assert/strict';
import { test } from 'node:test';

import { whyUnavailable } from '../../menu/availability.js';
import { defaultOptionIds, groupsOutOfLimits, totalOf, unitPriceOf } from '../../menu/pricing.js';

const option = (id, more) => ({ id, name: id, priceIdr: 0, available: true, ...more });
const spice = {
  id: 'spice',
  min: 1,
  max: 1,
  options: [option('mild'), option('hot', { isDefault: true })],
};
const extras = {
  id: 'extras',
  min: 0,
  max: 1,
  options: [
    option('egg', { priceIdr: 15_000 }),
    option('prawns', { available: false, isDefault: true }),
  ],
};
const item = { priceIdr: 85_000, available: true, modifiers: [spice, extras] };
const outlet = { open: '07:00', close: '22:00', breaks: [] };

test('2 × (85,000 + 15,000) is 200,000', () => {
  assert.equal(totalOf([{ qty: 2, unitPriceIdr: unitPriceOf(item, ['mild', 'egg']) }]), 200_000);
});

test('each group is held to its own least and most', () => {
  assert.deepEqual(groupsOutOfLimits(item, ['hot', 'egg']), []);
  assert.deepEqual(groupsOutOfLimits(item, ['egg']), [spice]);
  assert.deepEqual(groupsOutOfLimits(item, ['mild', 'hot', 'egg', 'prawns']), [spice, extras]);
});

test('a sold-out option is never a default', () => {
  assert.deepEqual(defaultOptionIds(item), ['hot']);
});

test('a dish says why it can’t be ordered', () => {
  const reason = (changes, time = '12:00') =>
    whyUnavailable({ item, outlet, ...changes }, time)?.reason;
  const noSpice = { ...spice, options: [option('mild', { available: false })] };

  assert.equal(reason({ optionIds: ['hot', 'egg'] }), undefined);
  assert.equal(reason({}, '22:00'), 'outlet_closed');
  assert.equal(reason({ item: undefined }), 'removed');
  assert.equal(reason({ outlet: { ...outlet, archived: true } }), 'removed');
  assert.equal(reason({ item: { ...item, available: false } }), 'sold_out');
  assert.equal(reason({ item: { ...item, modifiers: [noSpice] } }), 'sold_out');
  assert.equal(reason({ optionIds: ['hot', 'prawns'] }), 'option_sold_out');
  assert.equal(reason({ optionIds: ['cheese'] }), 'option_removed');
});
