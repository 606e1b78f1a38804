import { z } from 'zod';

import { guestSchema, MOST_GUESTS, reservationSchema } from '../catalogue/records.js';
import { fault } from '../faults.js';
import { id, optionalText } from '../fields.js';
import { contactSchema } from '../signIn.js';

const waysIn = { otherSpelling: optionalText(120), mayUseEmail: z.boolean().optional() };

/** The ids of what the desk has seen that a change will cancel or close. */
export const acceptedConsequences = z.array(id).max(1000).optional();

/** What the desk may change about a guest. Needs have their own rules of sync, and are not here. */
export const guestChangesSchema = guestSchema
  .pick({ name: true, lastName: true })
  .extend({ ...contactSchema.shape, ...waysIn, isChild: z.boolean(), maySignIn: z.boolean() })
  .partial();

export const newGuestSchema = guestSchema.extend({
  ...contactSchema.shape,
  ...waysIn,
  maySignIn: z.boolean().default(true),
});

const partyOf = (member) => z.array(member).min(1).max(MOST_GUESTS);

export const newStaySchema = reservationSchema.extend({
  clientId: id.optional(),
  status: reservationSchema.shape.status.default('booked'),
  guests: partyOf(newGuestSchema),
});

const { dietary, otherAllergies, dietaryNote } = guestSchema.shape;

export const stayChangesSchema = reservationSchema
  .extend({
    guests: partyOf(
      guestChangesSchema.extend({ id: id.optional(), dietary, otherAllergies, dietaryNote }),
    ),
  })
  .partial()
  .extend({ id: z.string(), acceptedConsequences, swapWith: id.optional() });

// The desk's forms.

export const stayEditForm = reservationSchema
  .pick({ lastName: true, villaId: true, checkIn: true, checkOut: true, reference: true })
  .refine(
    (stay) => stay.checkIn <= stay.checkOut,
    fault('check_out_before_check_in', { field: 'checkOut' }),
  );

export const newStayForm = stayEditForm.safeExtend({
  name: guestSchema.shape.name,
  ...contactSchema.shape,
});

export const guestForm = guestChangesSchema.extend({
  name: guestSchema.shape.name,
  lastName: optionalText(120),
});
