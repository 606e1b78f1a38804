import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOverdue, newerOrder, statusFromTickets } from '../../orders/status.js';
import { MINUTE } from '../../resortTime.js';

test('an order’s status follows its live tickets', () => {
  for (const [before, statuses, expected] of [
    ['placed', ['placed', 'placed'], 'placed'],
    ['placed', ['placed', 'cancelled'], 'placed'],
    ['placed', ['placed', 'accepted'], 'accepted'],
    ['accepted', ['placed', 'delivered'], 'accepted'],
    ['accepted', ['placed', 'cancelled'], 'accepted'],
    ['accepted', ['preparing', 'on_the_way'], 'preparing'],
    ['preparing', ['cancelled', 'delivered'], 'delivered'],
    ['preparing', ['cancelled', 'cancelled'], 'cancelled'],
  ]) {
    const tickets = statuses.map((status) => ({ status }));
    assert.equal(
      statusFromTickets({ status: before, tickets }),
      expected,
      `${before}: ${statuses}`,
    );
  }
});

test('a ticket is overdue once it has gone five minutes unaccepted', () => {
  const createdAt = new Date(0).toISOString();
  assert.equal(isOverdue({ status: 'placed', createdAt }, 5 * MINUTE), false);
  assert.equal(isOverdue({ status: 'placed', createdAt }, 5 * MINUTE + 1), true);
  assert.equal(isOverdue({ status: 'accepted', createdAt }, 50 * MINUTE), false);
});

test('a late reply does not replace a newer copy of the order', () => {
  const [older, newer] = [{ version: 1 }, { version: 2 }];
  assert.equal(newerOrder(newer, older), newer);
  assert.equal(newerOrder(older, newer), newer);
  assert.equal(newerOrder(undefined, older), older);
});
