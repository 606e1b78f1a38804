import { isOpen, nextStatus, unvoided } from '@concierge/rules/orders/status';

import { findParty } from '../../models/guests/parties.js';
import { findTicket } from '../../models/orders/tickets.js';
import { updateRow } from '../../models/rows.js';
import { forbidden, found, wrongStatus } from '../../refusal.js';
import { currentMenu } from '../menu.js';
import { transaction } from '../transaction.js';
import { describeTicket, toCard } from './board.js';
import { requireNoAlert, seenAtAcknowledgement } from './dietaryCard.js';
import { reviseOrder } from './revise.js';

async function loadOwnTicket(tx, id) {
  const row = found(await findTicket(tx.db, id));
  if (row.department !== tx.actor.department) throw forbidden();
  return describeTicket(row, await currentMenu(tx), await findParty(tx.db, row));
}

/**
 * A change to a ticket by its outlet's department, answered with its card. `decide` returns the
 * order's changes, or null when it is already as asked, so that a second tap is harmless.
 */
const changeTicket = (decide) =>
  transaction(async (tx, input) => {
    const loaded = await loadOwnTicket(tx, input.id);
    const changes = await decide(loaded, input, tx);
    if (!changes) return toCard(loaded);
    await reviseOrder(tx, loaded, changes);
    return toCard(await loadOwnTicket(tx, input.id));
  });

const notAtThatStep = ({ status }) =>
  wrongStatus(`This ticket is ${status.replaceAll('_', ' ')} now`);

export const advanceTicket = changeTicket(
  ({ ticket, order, party, dishes, dietarySeen }, { status }) => {
    if (status === ticket.status) return null;
    if (status !== nextStatus(ticket)) throw notAtThatStep(ticket);
    requireNoAlert(party, dishes, dietarySeen);
    return { tickets: order.tickets.map((each) => (each === ticket ? { ...each, status } : each)) };
  },
);

export const acknowledgeAlert = changeTicket(async (loaded, { version }, tx) => {
  if (!toCard(loaded).dietaryAlert) return null;
  const { id, party, dishes, dietarySeen } = loaded;
  await updateRow(tx.db, 'tickets', id, {
    dietarySeen: seenAtAcknowledgement(party, dishes, dietarySeen, version),
  });
  // Nothing in the order changes, but its new version clears the alert on the other boards.
  return {};
});

export const voidTicket = changeTicket(({ ticket, order, lines }, { lineId, reason }) => {
  const voiding = unvoided(lineId ? [found(lines.find(({ id }) => id === lineId))] : lines);
  if (voiding.length === 0) return null;
  if (!isOpen(ticket)) throw notAtThatStep(ticket);
  return {
    lines: order.lines.map((line) =>
      voiding.includes(line) ? { ...line, voidReason: reason } : line,
    ),
  };
});
