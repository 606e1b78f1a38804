import { isOpen, nextStatus, unvoided } from '@concierge/rules/orders/status';

import { findParty } from '../../models/guests/parties.js';
import { findTicket } from '../../models/orders/tickets.js';
import { updateRow } from '../../models/rows.js';
import { conflict, forbidden, found, invalid, wrongStatus } from '../../refusal.js';
import { currentMenu } from '../menu.js';
import { recordAction } from '../staffActions.js';
import { once } from '../transaction.js';
import { describeTicket, toCard } from './board.js';
import { requireNoAlert, seenAtAcknowledgement } from './dietaryCard.js';
import { reviseOrder } from './revise.js';

async function loadOwnTicket(tx, id) {
  const row = found(await findTicket(tx.db, id));
  if (row.department !== tx.actor.department) throw forbidden();
  return describeTicket(row, await currentMenu(tx), await findParty(tx.db, row));
}

const showOwnTicket = async (tx, id) => toCard(await loadOwnTicket(tx, id));

/**
 * A change to a ticket by its outlet's department, answered with its card. `decide` returns the
 * order's change, or null when it is already as asked, so that a second tap is harmless.
 */
const changeTicket = (decide) =>
  once('ticket.change', {
    async work(tx, input) {
      const loaded = await loadOwnTicket(tx, input.id);
      const change = await decide(loaded, input, tx);
      if (!change) return toCard(loaded);
      await reviseOrder(tx, loaded.order, change);
      return showOwnTicket(tx, input.id);
    },
    reload: showOwnTicket,
  });

const notAtThatStep = ({ status }) => wrongStatus(`ticket_${status}`);

export const advanceTicket = changeTicket(({ ticket, party, dishes, dietarySeen }, { status }) => {
  if (status === ticket.status) return null;
  if (status !== nextStatus(ticket)) throw notAtThatStep(ticket);
  requireNoAlert(party, dishes, dietarySeen);
  return { kind: 'step', ticketId: ticket.id, status };
});

export const acknowledgeAlert = changeTicket(async (loaded, { version }, tx) => {
  if (!toCard(loaded).dietaryAlert) return null;
  const { id, party, dishes, dietarySeen } = loaded;
  await updateRow(tx.db, 'tickets', id, {
    dietarySeen: seenAtAcknowledgement(party, dishes, dietarySeen, version),
  });
  await recordAction(tx, 'ticket.acknowledge', [id]);
  return { kind: 'dietary' };
});

function requireQuantity(line, { qty = line.qty, seenQty = line.qty }) {
  if (seenQty !== line.qty) throw conflict('line_changed', { qty: line.qty });
  if (qty > line.qty) throw invalid('qty', 'line_changed', { qty: line.qty });
}

export const voidTicket = changeTicket(({ ticket, lines }, input) => {
  const { lineId, qty, reason, reasonCode } = input;
  const voiding = unvoided(lineId ? [found(lines.find(({ id }) => id === lineId))] : lines);
  if (voiding.length === 0) return null;
  if (!isOpen(ticket)) throw notAtThatStep(ticket);
  if (lineId) requireQuantity(voiding[0], input);
  return {
    kind: 'void',
    qty,
    lineIds: voiding.map(({ id }) => id),
    reason: reasonCode ? { code: reasonCode } : { text: reason },
  };
});
