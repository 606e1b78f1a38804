import { randomUUID } from 'node:crypto';

import { ORDER_STEPS } from '@concierge/rules/orders/status';

import { ids } from './sampleResort.js';

/** `line('nasiGoreng', 2, ['friedEgg'])`, by the keys of `ids`. */
export const line = (dish, qty = 1, options = [], more = {}) => ({
  itemId: ids[dish],
  qty,
  modifiers: options.map((option) => ids[option]),
  ...more,
});

export const toSpot = (spot) => ({ destinationType: 'spot', spotId: ids[spot] });

/** Two nasi goreng from the kitchen and a coconut from the juice bar: 210,000. */
export const twoOutlets = () => [line('nasiGoreng', 2), line('coconut')];

export const orderBody = (lines = twoOutlets(), more = {}) => ({
  clientId: randomUUID(),
  destinationType: 'villa',
  lines,
  ...more,
});

export const placeOrder = async (guest, lines, more) =>
  (await guest.post('/orders', orderBody(lines, more)).expect(201)).body;

export const fetchOrder = async (guest, { id }) =>
  (await guest.get(`/orders/${id}`).expect(200)).body;

export const fetchCharges = async (guest) => (await guest.get('/charges').expect(200)).body;

export const fetchBoard = async (member) =>
  (await member.get('/staff/tickets').expect(200)).body.tickets;

export const setStatus = (member, ticket, status) =>
  member.patch(`/staff/tickets/${ticket.id}`, { status });

export const voidTicket = (member, ticket, body) =>
  member.post(`/staff/tickets/${ticket.id}/void`, { reason: 'Ran out', ...body });

/** Takes a new ticket through every step up to `status`. */
export async function advanceTo(member, ticket, status) {
  for (const step of ORDER_STEPS.slice(1, ORDER_STEPS.indexOf(status) + 1)) {
    await setStatus(member, ticket, step).expect(200);
  }
}
