import { randomUUID } from 'node:crypto';

import { totalOf } from '@concierge/rules/menu/pricing';
import { toInstant } from '@concierge/rules/resortTime';

import { chargesOfStay, insertCharge } from '../../models/charges/ledger.js';

/** Charges the room for `lines` when `kind` is "order", and otherwise reverses them. */
export async function enterInLedger(tx, { kind, order, reservationId, lines }) {
  const amountIdr = totalOf(lines);
  if (amountIdr === 0) return;
  await insertCharge(tx.db, {
    id: randomUUID(),
    reservationId,
    orderId: order.id,
    orderNumber: order.number,
    guestId: order.guestId,
    kind,
    description: lines.map(({ qty, name }) => `${qty} × ${name}`).join(', '),
    amountIdr: kind === 'order' ? amountIdr : -amountIdr,
    createdAt: toInstant(tx.now()),
  });
}

/** The whole stay shares the bill, but what was in an order is for its own guest to see. */
export async function listCharges({ db, actor }) {
  const charges = await chargesOfStay(db, { reservationId: actor.stay.id });
  return {
    charges: charges.map((charge) =>
      charge.guestId === actor.id ? charge : { ...charge, description: null },
    ),
    totalIdr: charges.reduce((total, { amountIdr }) => total + amountIdr, 0),
  };
}
