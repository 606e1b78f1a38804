import { z } from 'zod';

import { fault } from '../faults.js';
import { id, instant, text } from '../fields.js';
import { ALLERGIES, isOtherAllergy, NEEDS, otherEntryOf } from './needs.js';
import { toOtherAllergy } from './otherAllergies.js';

const LONGEST_NOTE = 2000;

/** Two notes that were both kept can be longer than anyone may type. */
export const LONGEST_MERGED_NOTE = 10_000;

export const MOST_REPORTED_NOTES = 20;

const needs = z.array(z.enum(NEEDS)).max(100);

export const LONGEST_OTHER_ALLERGY = 80;

export const MOST_OTHER_ALLERGIES = 50;

const MOST_NEEDS = NEEDS.length + MOST_OTHER_ALLERGIES;

const toEntries = (typed) => [...new Set(typed.map((each) => toOtherAllergy(each)))];

export const otherAllergies = z
  .array(text(LONGEST_OTHER_ALLERGY))
  .max(MOST_OTHER_ALLERGIES)
  .overwrite(toEntries);

const isListable = (need) =>
  isOtherAllergy(need) && otherEntryOf(need).length <= LONGEST_OTHER_ALLERGY;

const tickedOrOther = (ticked) =>
  z.string().refine((need) => ticked.includes(need) || isListable(need), fault('unknown_need'));

export const allergyNeed = tickedOrOther(ALLERGIES);

const typedAllergies = z
  .string()
  .transform((typed) => typed.split(/[,;，、；]/).filter((each) => each.trim()))
  .refine((typed) => otherAllergies.safeParse(typed).success, fault('only_foods'));

// Not trimmed: the kitchen gets it word for word.
const note = z
  .string()
  .max(LONGEST_MERGED_NOTE)
  .nullable()
  .transform((value) => (value?.trim() ? value : null));

const fitsNote = (written, seen) => written === seen || (written ?? '').length <= LONGEST_NOTE;

export const dietaryEditSchema = z
  .object({
    id: z.string().optional(),
    clientId: id.optional(),
    dietary: needs,
    otherAllergies: otherAllergies.optional(),
    dietaryNote: note.optional(),
    dietaryUpdatedAt: instant,
    seen: z
      .object({
        dietary: needs,
        otherAllergies: otherAllergies.optional(),
        dietaryNote: note.default(null),
      })
      .optional(),
    undoes: z
      .array(z.object({ need: tickedOrOther(NEEDS), clientId: id }))
      .max(MOST_NEEDS)
      .optional(),
  })
  .refine(
    (edit) => fitsNote(edit.dietaryNote, edit.seen?.dietaryNote),
    fault('note_too_long', { field: 'dietaryNote', most: LONGEST_NOTE }),
  );

/** The form for someone's needs, opened on a record with `seenNote`. */
export const needsFormSchema = (seenNote) =>
  z
    .object({
      dietary: needs,
      otherAllergies,
      typedAllergies,
      dietaryNote: note.refine(
        (written) => fitsNote(written, seenNote),
        fault('note_too_long', { most: LONGEST_NOTE }),
      ),
    })
    .transform(({ typedAllergies: typed, ...values }) => ({
      ...values,
      otherAllergies: toEntries([...values.otherAllergies, ...typed]),
    }));

export const settlementSchema = z.object({
  id: z.string(),
  clientId: id.optional(),
  allergies: z.array(allergyNeed).max(MOST_NEEDS).default([]),
  notes: z.array(z.string().max(LONGEST_MERGED_NOTE)).max(MOST_REPORTED_NOTES).default([]),
  keep: z.boolean(),
});

export const companionSchema = z.object({ name: text(120), isChild: z.boolean().default(false) });

export const companionChangesSchema = companionSchema.extend({
  id: z.string(),
  isChild: z.boolean().optional(),
});
