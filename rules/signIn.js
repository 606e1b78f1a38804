import { z } from 'zod';

import { tidyCode } from './codes.js';
import { email, optionalText } from './fields.js';
import { LANGUAGE_CODES } from './languages.js';
import { MINUTE } from './resortTime.js';

export const THROTTLE_WINDOW = 15 * MINUTE;

// Loose on purpose: a code or an address of the wrong form gets the same answer as an unknown one.
const typed = z.string().max(254);
const anyCase = typed.trim().toLowerCase();
const guestId = typed.nullish();

export const signInSchema = z.union(
  [
    z.object({ code: typed.transform(tidyCode), lastName: typed, guestId }),
    z.object({ email: anyCase, otp: typed.transform(tidyCode), guestId }),
    z.object({ username: anyCase, password: typed }),
  ],
  'Send a code and lastName, an email and otp, or a username and password',
);

export const emailCodeRequestSchema = z.object({
  email: anyCase,
  language: z.enum(LANGUAGE_CODES).optional(),
});

export const cardSchema = z.object({ code: typed.transform(tidyCode) });

export const chosenGuestSchema = z.object({ guestId: typed });

export const unlockSchema = z.object({ who: optionalText(254) });

export const contactSchema = z.object({
  email: optionalText(254).pipe(email.nullish()),
  phone: optionalText(40),
});

/** The language is the guest's own to set, so the desk's forms have none. */
export const ownDetailsSchema = contactSchema.extend({
  language: z.enum(LANGUAGE_CODES).optional(),
});

// bcrypt reads only the first 72 bytes.
export const newPassword = z.string().min(10).max(72);

export const passwordChangeSchema = z.object({ currentPassword: typed.min(1), newPassword });
