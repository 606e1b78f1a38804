// Work that no screen of the caller's would otherwise bring to their attention.

import { BOOKING_DEPARTMENTS } from '@concierge/rules/bookings';
import { DEPARTMENTS } from '@concierge/rules/departments';
import { dueAt } from '@concierge/rules/orders/later';
import { toInstant } from '@concierge/rules/resortTime';
import { coversForOthers, isOverdue, OVERDUE_AFTER } from '@concierge/rules/waiting';

import { bookingsAwaitingApproval } from '../../models/bookings/bookings.js';
import { ticketsToAccept } from '../../models/orders/tickets.js';
import { unfinishedRequests } from '../../models/requests.js';
import { threadsToCover } from '../messages/threads.js';
import { announceOverdue } from '../messages/waiting.js';
import { captioned } from '../photos/photos.js';
import { transaction } from '../transaction.js';

const workOf = ({ id, department, guestId, guestName, villaNumber }, particulars) => ({
  ...{ id, department, guestId, guestName, villaNumber },
  ...particulars,
});

async function bookingRequests({ db, now }) {
  const types = Object.keys(BOOKING_DEPARTMENTS);
  const bookings = await bookingsAwaitingApproval(db, { types, now: toInstant(now()) });
  return bookings.map((booking) =>
    workOf(booking, {
      kind: 'booking',
      department: BOOKING_DEPARTMENTS[booking.type],
      since: booking.createdAt,
      name: booking.resourceName,
      start: booking.start,
    }),
  );
}

async function openRequests({ db }) {
  const requests = await unfinishedRequests(db, ...DEPARTMENTS);
  return requests
    .filter(({ status }) => status === 'open')
    .map(({ kind, createdAt, threadId, body, ...request }) =>
      workOf(request, { kind, since: createdAt, threadId, ...captioned(body) }),
    );
}

const unacceptedTickets = async ({ db, now }) =>
  (await ticketsToAccept(db, toInstant(now() - OVERDUE_AFTER))).map(
    ({ outletName, number, ...ticket }) =>
      workOf(ticket, { kind: 'ticket', since: dueAt(ticket, ticket), name: outletName, number }),
  );

async function overdueWork(ctx) {
  const lists = [bookingRequests, openRequests, unacceptedTickets].map((list) => list(ctx));
  return (await Promise.all(lists)).flat().filter(({ since }) => isOverdue(since, ctx.now()));
}

export async function listWaitingWork(ctx) {
  const isOwn = ({ department }) => department === ctx.actor.department;
  const overdue = coversForOthers(ctx.actor) ? await overdueWork(ctx) : [];
  return {
    bookingRequests: (await bookingRequests(ctx)).filter(isOwn),
    overdue: overdue.filter((work) => !isOwn(work)),
  };
}

const lastOverdue = new WeakMap();

/** Work turns overdue by the clock alone, so a chore tells the desk when the list has changed. */
export async function watchOverdueWork(ctx) {
  const overdue = [...(await threadsToCover(ctx)), ...(await overdueWork(ctx))];
  const ids = String(overdue.map(({ id }) => id).sort());
  if (ids !== (lastOverdue.get(ctx.database) ?? '')) await transaction(announceOverdue)(ctx);
  lastOverdue.set(ctx.database, ids);
}
