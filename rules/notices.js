import { z } from 'zod';

import { id, instant, text } from './fields.js';

export const announcementSchema = z.object({
  clientId: id.optional(),
  text: text(200),
  endsAt: instant,
});
