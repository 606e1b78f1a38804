import { dueAt, waitsForLater } from '@concierge/rules/orders/later';
import { isOpen, linesOf, unvoided } from '@concierge/rules/orders/status';
import { MINUTE, resortDate, resortMoment, toInstant } from '@concierge/rules/resortTime';

import { findParties } from '../../models/guests/parties.js';
import { findOrder } from '../../models/orders/orders.js';
import { openTickets, ticketsFinishedSince } from '../../models/orders/tickets.js';
import { forbidden, found } from '../../refusal.js';
import { currentMenu } from '../menu.js';
import { lineFlags } from './acceptance.js';
import { villaDestination } from './destination.js';
import { dietaryAlert } from './dietaryCard.js';
import { withDishes } from './priceLines.js';
import { toPlaceReply, toReply } from './reply.js';
import { departmentsFollowing } from './revise.js';

// A board that fetches within this time can say why a ticket has left it.
const JUST_FINISHED = MINUTE;

/** A ticket's row, with the party and the dishes as they are now. */
export function describeTicket(row, menu, party) {
  const ticket = row.order.tickets.find(({ id }) => id === row.id);
  const lines = linesOf(row.order, ticket);
  const dishes = isOpen(ticket) ? withDishes(menu, unvoided(lines)) : [];
  return { ticket, lines, dishes, party, outlet: menu.outlets.get(ticket.outletId), ...row };
}

export function toCard(row) {
  const { ticket, dishes, party, dietarySeen } = row;
  const order = toReply(row.order);
  const flags = new Map(dishes.map((dish) => [dish.id, lineFlags(party, dish, dietarySeen)]));
  return {
    orderId: order.id,
    orderNumber: order.number,
    orderVersion: order.version,
    department: row.department,
    createdAt: order.createdAt,
    deliverAt: order.deliverAt,
    dueAt: dueAt(order, row.outlet),
    takenBy: order.takenBy,
    takenOutBy: row.takenOutBy,
    finishedAt: row.finishedAt,
    cancelCode: order.cancelCode,
    otherTickets: row.order.tickets.filter(({ id }) => id !== ticket.id),
    // The desk may have moved the stay to another villa since.
    destination: order.spotId ? order.destination : toPlaceReply(villaDestination(row.villaNumber)),
    movedAt: order.movedAt,
    movedFrom: order.movedFrom,
    formerDestination: order.formerDestination,
    guest: {
      id: order.guestId,
      name: row.guestName,
      language: row.guestLanguage,
      villaNumber: row.villaNumber,
    },
    party,
    dietaryAlert: isOpen(ticket) ? dietaryAlert(party, dishes, dietarySeen) : null,
    lines: linesOf(order, ticket).map((line) => ({ flags: flags.get(line.id) ?? [], ...line })),
    ...ticket,
  };
}

const shownTo = ({ department }, rows) =>
  rows.filter((row) => department === 'front' || row.department === department);

/** Newest first, and without the party, whose needs no longer concern the outlet. */
async function finishedCards(ctx, since) {
  const rows = shownTo(ctx.actor, await ticketsFinishedSince(ctx.db, toInstant(since)));
  const menu = await currentMenu(ctx);
  return rows
    .map((row) => toCard(describeTicket(row, menu, [])))
    .sort((a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt));
}

export async function listDoneToday(ctx) {
  const { utcOffset } = ctx.resort;
  const midnight = resortMoment(resortDate(ctx.now(), utcOffset), '00:00', utcOffset);
  return { tickets: await finishedCards(ctx, midnight) };
}

export async function listTickets(ctx) {
  const rows = shownTo(ctx.actor, await openTickets(ctx.db));
  const parties = await findParties(
    ctx.db,
    rows.map((row) => row.reservationId),
  );
  // Read after the tickets, so that it has the dish of even the newest.
  const menu = await currentMenu(ctx);
  const now = ctx.now();
  const cards = rows
    .map((row) => toCard(describeTicket(row, menu, parties.get(row.reservationId))))
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
  return {
    tickets: cards.filter((card) => !waitsForLater(card, now)),
    later: cards.filter((card) => waitsForLater(card, now)),
    finished: await finishedCards(ctx, now - JUST_FINISHED),
  };
}

export async function showOrderToStaff(ctx, { id }) {
  const order = found(await findOrder(ctx.db, id));
  const departments = departmentsFollowing(await currentMenu(ctx), order);
  if (!departments.includes(ctx.actor.department)) throw forbidden();
  return toReply(order);
}
