import { z } from 'zod';

import { DEPARTMENTS } from './departments.js';
import { fault } from './faults.js';
import { id, text } from './fields.js';
import { phraseSchema } from './phrases.js';

export const LONGEST_BODY = 2000;

/** In characters as people count them, so that an emoji is not two. */
export const bodyLength = (body) => Array.from(body).length;

/** Kept exactly as typed. */
export const bodyText = z
  .string()
  .refine(
    (body) => body.length <= 2 * LONGEST_BODY && bodyLength(body) <= LONGEST_BODY,
    fault('message_too_long'),
  );

export const saysSomething = ({ body, photoId }) => Boolean(body?.trim() || photoId);
export const NOTHING_SAID = fault('nothing_said', { field: 'body' });

export const messageSchema = z
  .object({
    clientId: id,
    department: z.enum(DEPARTMENTS).optional(),
    threadId: id.optional(),
    guestId: id.optional(),
    body: bodyText.nullish(),
    photoId: id.nullish(),
    phrase: phraseSchema.nullish(),
  })
  .refine(saysSomething, NOTHING_SAID);

/** `upTo` is the `position` of the last message seen; without it, all of them. */
export const receiptSchema = z.object({ threadId: id, upTo: z.int32().min(1).optional() });

export const savedReplySchema = z.object({
  clientId: id.optional(),
  department: z.enum(DEPARTMENTS),
  text: text(500),
});
