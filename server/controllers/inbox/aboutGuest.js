import { BOOKING_DEPARTMENTS } from '@concierge/rules/bookings';
import { NEEDS_KEEPERS } from '@concierge/rules/dietary/needs';
import { isOpen, linesOf, unvoided } from '@concierge/rules/orders/status';
import { toInstant } from '@concierge/rules/resortTime';
import { byText } from '@concierge/rules/sorting';
import { coversForOthers } from '@concierge/rules/waiting';

import { bookingsToComeOfStay } from '../../models/bookings/bookings.js';
import { findParty } from '../../models/guests/parties.js';
import { openOrdersOfStay } from '../../models/orders/orders.js';
import { findRow } from '../../models/rows.js';
import { currentMenu } from '../menu.js';
import { requireThread } from '../messages/threads.js';

async function ticketsOf(ctx, stayId) {
  const orders = await openOrdersOfStay(ctx.db, stayId);
  const { outlets } = await currentMenu(ctx);
  const isShown = ({ outletId }) =>
    ['front', outlets.get(outletId).department].includes(ctx.actor.department);
  return orders.flatMap((order) =>
    order.tickets
      .filter((ticket) => isOpen(ticket) && isShown(ticket))
      .map((ticket) => ({
        ...ticket,
        orderNumber: order.number,
        dishes: unvoided(linesOf(order, ticket)).map(({ name, qty }) => ({ name, qty })),
      })),
  );
}

async function bookingsOf({ db, actor, now }, stayId) {
  const bookings = await bookingsToComeOfStay(db, { stayId, now: toInstant(now()) });
  return bookings
    .filter(({ type }) => coversForOthers(actor) || BOOKING_DEPARTMENTS[type] === actor.department)
    .map(({ id, resourceName, start, status }) => ({ id, resourceName, start, status }))
    .sort(byText('start'));
}

/** Whom a thread is with, and as much of their stay as the caller's department may see elsewhere. */
export async function describeThreadGuest(ctx, { id }) {
  const { db, actor } = ctx;
  const { guestId } = await requireThread(ctx, id);
  const { reservationId } = await findRow(db, 'guests', guestId);
  const { villaId, checkIn, checkOut } = await findRow(db, 'reservations', reservationId);
  const party = await findParty(db, { reservationId });
  return {
    villaNumber: (await findRow(db, 'villas', villaId)).number,
    checkIn,
    checkOut,
    party: NEEDS_KEEPERS.includes(actor.department)
      ? party
      : party.map((person) => ({ id: person.id, name: person.name, isChild: person.isChild })),
    tickets: await ticketsOf(ctx, reservationId),
    bookings: await bookingsOf(ctx, reservationId),
  };
}
