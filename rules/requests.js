import { z } from 'zod';

import { id } from './fields.js';
import { bodyText, NOTHING_SAID, saysSomething } from './messages.js';

export const REQUEST_STATUSES = ['open', 'in_progress', 'done'];
export const ROOM_STATUSES = ['none', 'dnd', 'clean_requested'];

/** A request is `closed`, which staff can't set, when its guests leave before it is done. */
export const isUnfinished = ({ status }) => status === 'open' || status === 'in_progress';

export const nextRequestStatus = (status) => ({ open: 'in_progress', in_progress: 'done' })[status];

export const requestSchema = z
  .object({
    clientId: id,
    kind: z.enum(['minibar', 'special']),
    body: bodyText.nullish(),
    photoId: id.nullish(),
  })
  .refine((request) => request.kind === 'minibar' || saysSomething(request), NOTHING_SAID);
