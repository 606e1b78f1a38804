import assert from 'node:assert/strict';
import { test } from 'node:test';

import { doubtAbout, lineKey, repricedLines, withLine } from '../../orders/cart.js';

const rice = { itemId: 'rice', optionIds: [], qty: 1, seenPriceIdr: 145_000 };
const dearer = { ...rice, seenPriceIdr: 195_000 };

test('adding or counting a dish again keeps the price at which it was first seen', () => {
  assert.deepEqual(withLine([rice], dearer).lines, [{ ...rice, qty: 2 }]);
  assert.deepEqual(withLine([rice], dearer, lineKey(rice)).lines, [rice]);
});

test('only a line that can be ordered at another price than was seen is asked about', () => {
  const changed = { ...rice, unitPriceIdr: 195_000 };
  const others = [
    { ...rice, unitPriceIdr: 145_000 },
    { ...changed, problem: { reason: 'sold_out' } },
    { ...changed, seenPriceIdr: undefined },
  ];
  assert.deepEqual(repricedLines([changed, ...others]), [changed]);
});

test('a dish voided for an allergy, or for a typed reason, is in doubt', () => {
  assert.equal(doubtAbout({ voidReason: 'Not safe', voidCode: 'allergy' }).reason, 'unsafe');
  assert.equal(doubtAbout({ voidReason: 'Has cashews', voidCode: null }).said, 'Has cashews');
  assert.equal(doubtAbout({ voidReason: 'Sold out', voidCode: 'soldOut' }), null);
  assert.equal(doubtAbout({ voidReason: null, voidCode: null }), null);
});
