import { randomUUID } from 'node:crypto';

import { totalOf } from '@concierge/rules/menu/pricing';
import { linesOf } from '@concierge/rules/orders/status';
import { resortTimeOfDay, toInstant } from '@concierge/rules/resortTime';

import { findParty } from '../../models/guests/parties.js';
import { findLastSequence, findOrder, insertOrder } from '../../models/orders/orders.js';
import { insertTicket } from '../../models/orders/tickets.js';
import { Refusal } from '../../refusal.js';
import { enterInLedger } from '../charges/ledger.js';
import { currentMenu } from '../menu.js';
import { Created, once } from '../transaction.js';
import { requireConflictsAccepted, seenAtPlacement } from './acceptance.js';
import { resolveDestination } from './destination.js';
import { priceLines, withDishes } from './priceLines.js';
import { announceOrder } from './revise.js';

export const PLACING = 'order.place';

// Numbers run on past midnight, so that two open orders don't share one, and stay easy to call out.
const HIGHEST_NUMBER = 999;

async function nextNumber(db) {
  const { sequence } = await findLastSequence(db);
  return ((sequence ?? 0) % HIGHEST_NUMBER) + 1;
}

function requireExpectedTotal(totalIdr, expectedTotalIdr) {
  if (totalIdr === (expectedTotalIdr ?? totalIdr)) return;
  const message = 'Prices have changed. Please check the new total';
  throw new Refusal(409, 'price_changed', message, { totalIdr });
}

async function draftOrder(tx, menu, input) {
  const id = randomUUID();
  const now = tx.now();
  const createdAt = toInstant(now);
  const timeOfDay = resortTimeOfDay(now, tx.resort.utcOffset);
  const lines = priceLines(menu, { orderId: id, lines: input.lines, timeOfDay });
  const outletIds = [...new Set(lines.map(({ outletId }) => outletId))];
  return {
    id,
    number: await nextNumber(tx.db),
    version: 1,
    clientId: input.clientId,
    guestId: tx.actor.id,
    status: 'placed',
    totalIdr: totalOf(lines),
    createdAt,
    times: { placed: createdAt },
    ...(await resolveDestination(tx, input)),
    movedAt: null,
    movedFrom: null,
    outletIds,
    tickets: outletIds.map((outletId) => ({
      id: randomUUID(),
      outletId,
      outletName: menu.outlets.get(outletId).name,
      status: 'placed',
    })),
    lines,
  };
}

export const placeOrder = once(PLACING, {
  async work(tx, input) {
    const reservationId = tx.actor.stay.id;
    const menu = await currentMenu(tx);
    const order = await draftOrder(tx, menu, input);
    const party = await findParty(tx.db, { reservationId });
    requireExpectedTotal(order.totalIdr, input.expectedTotalIdr);
    requireConflictsAccepted(party, withDishes(menu, order.lines), input.acceptedConflicts ?? []);

    await insertOrder(tx.db, {
      id: order.id,
      guestId: order.guestId,
      reservationId,
      record: order,
    });
    for (const ticket of order.tickets) {
      await insertTicket(tx.db, {
        ...ticket,
        orderId: order.id,
        isOpen: true,
        dietarySeen: seenAtPlacement(party, withDishes(menu, linesOf(order, ticket))),
      });
    }
    await enterInLedger(tx, { kind: 'order', order, reservationId, lines: order.lines });
    announceOrder(tx, menu, order);
    return new Created(order);
  },
  reload: (tx, id) => findOrder(tx.db, id),
});
