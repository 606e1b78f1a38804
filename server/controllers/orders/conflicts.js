// Allergy conflicts that arise once an order is placed: a recipe changes, or an allergy is added.

import { findParty } from '../../models/guests/parties.js';
import { openTicketsOfOrder } from '../../models/orders/tickets.js';
import { updateRow } from '../../models/rows.js';
import { currentMenu } from '../menu.js';
import { transaction } from '../transaction.js';
import { requireAccepted, seenAtAcceptance, unansweredConflicts } from './acceptance.js';
import { describeTicket } from './board.js';
import { findOwnOrder } from './guestOrders.js';
import { toReply } from './reply.js';
import { reviseOrder } from './revise.js';

async function loadOpenTickets(ctx, order) {
  const rows = await openTicketsOfOrder(ctx.db, order.id);
  if (rows.length === 0) return [];
  const party = await findParty(ctx.db, rows[0]);
  const menu = await currentMenu(ctx);
  return rows.map((row) => describeTicket(row, menu, party));
}

export async function listConflicts(ctx, input) {
  const order = await findOwnOrder(ctx, input);
  return { conflicts: unansweredConflicts(await loadOpenTickets(ctx, order)) };
}

export const acceptConflicts = transaction(async (tx, input) => {
  const order = await findOwnOrder(tx, input);
  const tickets = await loadOpenTickets(tx, order);
  const conflicts = unansweredConflicts(tickets);
  if (conflicts.length === 0) return toReply(order);

  requireAccepted(conflicts, input.acceptedConflicts);
  for (const { id, party, dishes, dietarySeen } of tickets) {
    await updateRow(tx.db, 'tickets', id, {
      dietarySeen: seenAtAcceptance(party, dishes, dietarySeen),
    });
  }
  return reviseOrder(tx, order, { kind: 'dietary' });
});
