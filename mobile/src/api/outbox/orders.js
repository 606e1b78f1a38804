import { toCartLine } from '@concierge/rules/orders/cart';
import { ownCart } from '../../stores/cart';
import { outbox } from '../../stores/outbox';
import { api } from '../client';
import { meKey } from '../guests';
import { MENU } from '../menu';
import { fetchOrders, receiveOrder } from '../orders/orders';
import { checkedSpot, destinationFields } from '../orders/spots';
import { refetch } from '../queryClient';

const requestLine = ({ itemId, qty, modifiers, note, forGuestId }) => ({
  itemId,
  qty,
  modifiers: modifiers.map(({ id }) => id),
  note,
  forGuestId,
});

async function send({ id, payload }, { remember }) {
  const spot = await checkedSpot(payload.spot);
  if (spot !== payload.spot) await remember({ spot });
  try {
    const reply = await api.post('/orders', {
      clientId: id,
      ...destinationFields(spot),
      lines: payload.lines.map(requestLine),
      expectedTotalIdr: payload.totalIdr,
      acceptedConflicts: payload.acceptedConflicts,
    });
    return reply.data;
  } catch (error) {
    // A refusal means that the order was made from a menu or a party that has since changed.
    if ([400, 409, 422].includes(error.status)) [MENU, meKey].forEach((key) => refetch(key));
    throw error;
  }
}

/** An order's payload is `{ lines, spot, totalIdr, acceptedConflicts }`, with lines shaped as a placed order's. */
export const ordersKinds = {
  order: {
    lane: 'orders',
    send,
    onSent: receiveOrder,
    staleAfterMinutes: 15,
    find: async ({ id }) => (await fetchOrders({ clientId: id })).orders[0] ?? null,
  },
};

/** Takes an order out of the outbox and puts its dishes back. False if the server may have it. */
export async function withdrawToCart({ id, payload, error }) {
  if (!(await outbox.withdraw(id))) return false;
  if (ownCart.store.getState().lines.length === 0 && error?.error !== 'tag_not_recognised') {
    ownCart.deliverTo(payload.spot);
  }
  ownCart.refill(payload.lines.map(toCartLine));
  return true;
}
