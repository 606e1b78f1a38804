import { z } from 'zod';

import { id, optionalText } from './fields.js';

export const newBookingSchema = z.object({
  clientId: id,
  slotId: id,
  partySize: z.int().min(1).max(1000),
  note: optionalText(500),
});
