import { z } from 'zod';

import { id } from './fields.js';
import { bodyText, NOTHING_SAID, saysSomething } from './messages.js';

export const requestSchema = z
  .object({
    clientId: id,
    kind: z.enum(['minibar', 'special']),
    body: bodyText.nullish(),
    photoId: id.nullish(),
  })
  .refine((request) => request.kind === 'minibar' || saysSomething(request), NOTHING_SAID);
