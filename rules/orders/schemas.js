import { z } from 'zod';

import { fault } from '../faults.js';
import { byId, id, instant, optionalText, text } from '../fields.js';
import { MOST_OPTIONS } from '../menu/pricing.js';
import { ORDER_STATUSES } from './status.js';

export const MOST_LINES = 50;
export const MOST_QTY = 20;
export const LONGEST_LINE_NOTE = 500;
export const VOID_CODES = ['soldOut', 'guestAsked', 'allergy'];
const LONGEST_WAIT_MIN = 240;
const LONGEST_VOID_REASON = 200;
const LONGEST_NEED = 100;
const MOST_ACCEPTED_CONFLICTS = 5000;

const hasNoRepeats = (list) => new Set(list).size === list.length;

const quantity = z.int().min(1).max(MOST_QTY);

const lineSchema = z.object({
  itemId: id,
  qty: quantity,
  modifiers: z
    .array(id)
    .max(MOST_OPTIONS)
    .refine(hasNoRepeats, fault('option_repeated'))
    .nullish()
    .transform((optionIds) => optionIds ?? []),
  note: optionalText(LONGEST_LINE_NOTE),
  forGuestId: id.nullish(),
});

const acceptedConflicts = z
  .array(
    z.object({
      itemId: id,
      guestId: id,
      need: text(LONGEST_NEED),
      traceOnly: z.boolean().nullish(),
    }),
  )
  .max(MOST_ACCEPTED_CONFLICTS);

const destination = { destinationType: z.enum(['villa', 'spot']), spotId: id.nullish() };
const namesItsSpot = [
  ({ destinationType, spotId }) => destinationType === 'villa' || Boolean(spotId),
  fault('spot_missing', { field: 'spotId' }),
];

export const orderSchema = z
  .object({
    clientId: id,
    ...destination,
    deliverAt: instant.nullish(),
    // Of any year: a phone's wrong clock must not cost the guest their order.
    firstTriedAt: z.iso.datetime().nullish(),
    lines: z.array(lineSchema).min(1).max(MOST_LINES),
    expectedTotalIdr: z.int().min(0).nullish(),
    acceptedConflicts: acceptedConflicts.nullish(),
  })
  .refine(...namesItsSpot);

export const dinerSchema = z.object({ guestId: z.string() });

export const staffOrderSchema = orderSchema.safeExtend({ guestId: id });

export const ordersQuerySchema = z.object({ before: id.optional(), clientId: id.optional() });

export const cancelSchema = byId.extend({ clientId: id.optional() });

export const moveSchema = cancelSchema.extend(destination).refine(...namesItsSpot);

export const acceptConflictsSchema = byId.extend({ acceptedConflicts });

export const advanceSchema = byId.extend({ status: z.enum(ORDER_STATUSES) });

export const acknowledgeSchema = byId.extend({ version: text(100) });

export const voidReasonSchema = z.object({ reason: text(LONGEST_VOID_REASON) });

/** Without `lineId`, the whole ticket. `seenQty` is the line's quantity on the caller's screen. */
export const voidSchema = byId
  .extend({
    reason: voidReasonSchema.shape.reason.optional(),
    reasonCode: z.enum(VOID_CODES).optional(),
    lineId: id.optional(),
    qty: quantity.optional(),
    seenQty: quantity.optional(),
    clientId: id.optional(),
  })
  .refine(({ qty, lineId }) => !qty || lineId, fault('required', { field: 'lineId' }))
  .refine(({ reason, reasonCode }) => reason || reasonCode, fault('required', { field: 'reason' }));

export const paceSchema = byId.extend({
  clientId: id.optional(),
  waitMin: z.int().min(1).max(LONGEST_WAIT_MIN).nullish(),
  pauseMin: z.int().min(0).max(LONGEST_WAIT_MIN).optional(),
});

export const tagSchema = z.object({ tagCode: z.string() });
