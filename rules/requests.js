import { z } from 'zod';

import { id } from './fields.js';
import { bodyText, NOTHING_SAID, saysSomething } from './messages.js';

export const REQUEST_STATUSES = ['open', 'in_progress', 'done'];
export const ROOM_STATUSES = ['none', 'dnd', 'clean_requested'];

export const nextRequestStatus = (status) => REQUEST_STATUSES[REQUEST_STATUSES.indexOf(status) + 1];

export const requestSchema = z
  .object({
    clientId: id,
    kind: z.enum(['minibar', 'special']),
    body: bodyText.nullish(),
    photoId: id.nullish(),
  })
  .refine((request) => request.kind === 'minibar' || saysSomething(request), NOTHING_SAID);
