import { toCartLine } from '@concierge/rules/orders/cart';
import { ownCart } from '../../stores/cart';
import { outbox } from '../../stores/outbox';
import { meKey } from '../guests';
import { fetchOrders, receiveOrder } from '../orders/orders';
import { postOrder } from '../orders/placing';
import { checkedSpot } from '../orders/spots';

async function send({ id, payload }, { remember, firstTriedAt }) {
  const spot = await checkedSpot(payload.spot);
  if (spot !== payload.spot) await remember({ spot });
  return postOrder(
    '/orders',
    { ...payload, spot },
    { clientId: id, firstTriedAt, partyKey: meKey },
  );
}

/** An order's payload is what `postOrder` takes. */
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
  if (ownCart.store.getState().lines.length === 0) {
    if (error?.error !== 'tag_not_recognised') ownCart.deliverTo(payload.spot);
    ownCart.deliverAt(payload.deliverAt ?? null);
  }
  ownCart.refill(payload.lines.map(toCartLine));
  return true;
}
