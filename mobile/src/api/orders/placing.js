import { toInstant } from '@concierge/rules/resortTime';
import { api } from '../client';
import { MENU } from '../menu';
import { refetch } from '../queryClient';
import { destinationFields } from './spots';

const requestLine = ({ itemId, qty, modifiers, note, forGuestId }) => ({
  itemId,
  qty,
  modifiers: modifiers.map(({ id }) => id),
  note,
  forGuestId,
});

/**
 * Sends `{ lines, spot, deliverAt, totalIdr, acceptedConflicts }`, whose lines are shaped as a placed
 * order's. `partyKey` is the query that its allergy check read. A later try says when it was `firstTriedAt`.
 */
export async function postOrder(path, order, { partyKey, firstTriedAt, ...fields }) {
  try {
    const reply = await api.post(path, {
      ...fields,
      firstTriedAt: firstTriedAt && toInstant(firstTriedAt),
      ...destinationFields(order.spot),
      deliverAt: order.deliverAt,
      lines: order.lines.map(requestLine),
      expectedTotalIdr: order.totalIdr,
      acceptedConflicts: order.acceptedConflicts,
    });
    return reply.data;
  } catch (error) {
    // A refusal means that the order was made from a menu or a party that has since changed.
    if ([400, 409, 422].includes(error.status)) [MENU, partyKey].forEach((key) => refetch(key));
    throw error;
  }
}
