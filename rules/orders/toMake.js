import { unvoided } from './status.js';

const NOT_YET_MADE = ['placed', 'accepted', 'preparing'];

/** `{itemId, name, qty}` for each dish that these tickets still wait for, the most wanted first. */
export function stillToMake(tickets) {
  const dishes = new Map();
  for (const ticket of tickets.filter(({ status }) => NOT_YET_MADE.includes(status))) {
    for (const { itemId, name, qty } of unvoided(ticket.lines))
      dishes.set(itemId, { itemId, name, qty: qty + (dishes.get(itemId)?.qty ?? 0) });
  }
  return [...dishes.values()].sort((a, b) => b.qty - a.qty);
}
