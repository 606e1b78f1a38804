import { toInstant } from '@concierge/rules/resortTime';

import { insertEvent } from '../models/events.js';
import { findReceipt, insertReceipt } from '../models/receipts.js';

/**
 * Makes `work(tx, input)` a controller whose changes and events commit together or not at all.
 * Writes run one at a time, so keep slow work such as hashing or mail outside. Called from another
 * transaction, it joins that one.
 */
export const transaction = (work) => (ctx, input) => {
  if (ctx.announce) return work(ctx, input);

  return ctx.database.write(async (db) => {
    const events = [];
    const announce = (type, data, audience) => {
      events.push({
        type,
        data: JSON.stringify(data),
        audience: audience.join(' '),
        createdAt: toInstant(ctx.now()),
      });
    };
    const result = await work({ ...ctx, db, announce }, input);
    for (const event of events) await insertEvent(db, event);
    return result;
  });
};

/** Marks a reply as a new record, which HTTP answers with 201. */
export class Created {
  constructor(record) {
    this.record = record;
  }
}

/**
 * A transaction that happens once per `clientId`. A repeat changes nothing and answers
 * `reload(tx, id, input)`, where `id` is that of the record which `work` returned, or what
 * `recordIdOf` picks from it.
 */
export const once = (kind, { work, reload, recordIdOf = (record) => record?.id }) =>
  transaction(async (tx, input) => {
    if (!input.clientId) return work(tx, input);

    const key = { actorId: tx.actor.id, clientId: input.clientId, kind };
    const receipt = await findReceipt(tx.db, key);
    if (receipt) return reload(tx, receipt.recordId, input);

    const result = await work(tx, input);
    const record = result instanceof Created ? result.record : result;
    await insertReceipt(tx.db, { ...key, recordId: recordIdOf(record) ?? null });
    return result;
  });
