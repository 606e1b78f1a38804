import { randomUUID } from 'node:crypto';

import { expectedAt } from '@concierge/rules/menu/pace';
import { totalOf } from '@concierge/rules/menu/pricing';
import { laterFault } from '@concierge/rules/orders/later';
import { linesOf } from '@concierge/rules/orders/status';
import { resortTimeOfDay, toInstant } from '@concierge/rules/resortTime';

import { findParty } from '../../models/guests/parties.js';
import {
  findLastNumber,
  findOpenNumber,
  findOrder,
  insertOrder,
} from '../../models/orders/orders.js';
import { insertTicket } from '../../models/orders/tickets.js';
import { conflict, invalid } from '../../refusal.js';
import { forGuest, staffIdOf } from '../guests/forGuest.js';
import { currentMenu } from '../menu.js';
import { Created, once } from '../transaction.js';
import { requireConflictsAccepted, seenAtPlacement } from './acceptance.js';
import { resolveDestination } from './destination.js';
import { priceLines, withDishes } from './priceLines.js';
import { toReply } from './reply.js';
import { announceOrder, chargeOrder } from './revise.js';

export const PLACING = 'order.place';

// Numbers run on past midnight, and start again here to stay easy to call out.
const HIGHEST_NUMBER = 999;

/** Never that of an open order. While number 1 is open, they run on past the highest. */
async function nextNumber(db) {
  const isTaken = (number) => findOpenNumber(db, { number });
  let number = ((await findLastNumber(db))?.number ?? 0) + 1;
  if (number > HIGHEST_NUMBER && !(await isTaken(1))) return 1;
  while (await isTaken(number)) number += 1;
  return number;
}

function requireExpectedTotal({ totalIdr, lines }, expectedTotalIdr) {
  if (totalIdr === (expectedTotalIdr ?? totalIdr)) return;
  const unitPricesIdr = lines.map(({ unitPriceIdr }) => unitPriceIdr);
  throw conflict('price_changed', { totalIdr, unitPricesIdr });
}

function requireLaterTime({ guest, now, resort }, deliverAt) {
  const time = Date.parse(deliverAt);
  const fault = laterFault(time, { stay: guest.stay, now: now(), utcOffset: resort.utcOffset });
  if (fault) throw invalid('deliverAt', fault);
  return time;
}

async function draftOrder(tx, menu, input) {
  const id = randomUUID();
  const now = tx.now();
  const wantedAt = input.deliverAt ? requireLaterTime(tx, input.deliverAt) : now;
  const timeOfDay = resortTimeOfDay(wantedAt, tx.resort.utcOffset);
  const lines = priceLines(menu, { orderId: id, lines: input.lines, timeOfDay, at: wantedAt });
  const outletIds = [...new Set(lines.map(({ outletId }) => outletId))];
  return {
    id,
    number: await nextNumber(tx.db),
    version: 1,
    clientId: input.clientId,
    guestId: tx.guest.id,
    reservationId: tx.guest.stay.id,
    status: 'placed',
    totalIdr: totalOf(lines),
    deliverAt: input.deliverAt ?? null,
    expectedAt: input.deliverAt
      ? null
      : expectedAt(
          outletIds.map((outletId) => menu.outlets.get(outletId)),
          now,
        ),
    times: { placed: toInstant(now) },
    placedBy: staffIdOf(tx),
    takenBy: staffIdOf(tx) && tx.actor.name,
    cancelledBy: null,
    cancelReason: null,
    ...(await resolveDestination(tx, input)),
    movedAt: null,
    movedFrom: null,
    tickets: outletIds.map((outletId) => ({
      id: randomUUID(),
      outletId,
      outletName: menu.outlets.get(outletId).name,
      status: 'placed',
    })),
    lines,
  };
}

export const reloadOrder = async ({ db }, id) => toReply(await findOrder(db, id));

export const placeOrder = once(PLACING, {
  work: forGuest(async (tx, input) => {
    const menu = await currentMenu(tx);
    const order = await draftOrder(tx, menu, input);
    const party = await findParty(tx.db, order);
    requireExpectedTotal(order, input.expectedTotalIdr);
    requireConflictsAccepted(party, withDishes(menu, order.lines), input.acceptedConflicts ?? []);

    await insertOrder(tx.db, order);
    for (const [position, ticket] of order.tickets.entries()) {
      await insertTicket(tx.db, {
        orderId: order.id,
        position,
        isOpen: true,
        placedAt: order.times.placed,
        placedBy: order.placedBy,
        dietarySeen: seenAtPlacement(party, withDishes(menu, linesOf(order, ticket))),
        ...ticket,
      });
    }
    await chargeOrder(tx, order, input.firstTriedAt);
    return new Created(announceOrder(tx, menu, order));
  }),
  reload: reloadOrder,
});
