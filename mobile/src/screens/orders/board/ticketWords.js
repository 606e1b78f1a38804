import { placeLabel } from '../wording';

export const titleOf = (ticket) => `${ticket.orderNumber} · ${ticket.outletName}`;

export const placeAndNumber = (t, ticket) =>
  `${ticket.orderNumber} · ${placeLabel(t, ticket.destination)}`;

export const choicesOf = (line) => line.modifiers.map(({ name }) => name).join(', ');

/** Where a ticket has got to, and if it was cancelled, how. */
export function outcomeLabel(t, { status, lines, cancelCode }) {
  if (status !== 'cancelled') return t(`orders.board.status.${status}`);
  if (lines.every((line) => line.voidReason)) return t('orders.board.outcome.voided');
  return t(
    cancelCode === 'guestAsked' ? 'orders.board.outcome.byGuest' : 'orders.status.cancelled',
  );
}

export const takenOutLabel = (t, { takenOutBy }) =>
  takenOutBy && t('orders.board.takenOutBy', { name: takenOutBy });
