import { z } from 'zod';

import { fault } from './faults.js';
import { toInstant } from './resortTime.js';

// Four-digit years keep stored dates and instants sortable as text, whatever is added to them.
const inLivingMemory = [(value) => value >= '1970' && value < '3000', fault('unlikely_year')];

export const id = z.guid();
export const text = (most) => z.string().trim().min(1).max(most);
/** Absent leaves a value as it is; blank or null clears it. */
export const optionalText = (most) =>
  z
    .string()
    .trim()
    .max(most)
    .nullable()
    .transform((value) => value || null)
    .optional();
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const date = z.iso.date().refine(...inLivingMemory);
export const timeOfDay = z.iso.time({ precision: -1 });
export const instant = z.iso
  .datetime({ offset: true })
  .refine(...inLivingMemory)
  .transform((value) => toInstant(Date.parse(value)));
export const MOST_RUPIAH = 1_000_000_000;
export const rupiah = z.int().min(0).max(MOST_RUPIAH);

export const byId = z.object({ id: z.string() });
