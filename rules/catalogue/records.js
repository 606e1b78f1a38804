import { z } from 'zod';

import { tidyCode } from '../codes.js';
import { DEPARTMENTS } from '../departments.js';
import { DISH_TAGS, findContradiction, NEEDS } from '../dietary/needs.js';
import { otherAllergies } from '../dietary/schemas.js';
import { fault, matching } from '../faults.js';
import { date, email, id, instant, optionalText, rupiah, text, timeOfDay } from '../fields.js';
import { STAY_STATUSES } from '../guests/stay.js';
import { LANGUAGE_CODES } from '../languages.js';
import { MOST_GROUPS, MOST_IN_GROUP } from '../menu/pricing.js';
import { newPassword } from '../signIn.js';
import { longestTranslation } from '../translations.js';

export const MOST_GUESTS = 30;

function refuseContradiction(tags, context) {
  const found = findContradiction(tags);
  if (found) context.addIssue({ code: 'custom', ...fault('contradicting_tags', found) });
}

const translationsOf = (...fields) =>
  z
    .partialRecord(
      z.enum(LANGUAGE_CODES),
      z.object(
        Object.fromEntries(fields.map((field) => [field, optionalText(longestTranslation(field))])),
      ),
    )
    .nullish();

const name = text(120);
const tags = z
  .array(z.enum(DISH_TAGS))
  .max(DISH_TAGS.length)
  .superRefine(refuseContradiction)
  .default([]);
const archived = z.boolean().default(false);
const capacity = z.int().min(1).max(1000);

const percent = z.number().min(0).max(100).nullish();

export const resortSchema = z.object({
  name,
  utcOffset: z.string().check(matching(/^[+-](0\d|1[0-4]):[0-5]\d$/, 'utc_offset_format')),
  frontDeskPhone: optionalText(40),
  logoPhotoId: id.nullish(),
  coverPhotoId: id.nullish(),
  servicePercent: percent,
  taxPercent: percent,
  chargeBookings: z.boolean().default(true),
});

export const GUIDE_TOPICS = ['wifi', 'boats', 'emergency', 'other'];

export const guideSectionSchema = z.object({
  id: id.optional(),
  topic: z.enum(GUIDE_TOPICS).default('other'),
  title: name,
  text: text(2000),
  translations: translationsOf('title', 'text'),
  archived,
});

export const staffSchema = z.object({
  id: id.optional(),
  username: text(60).toLowerCase(),
  password: newPassword,
  name,
  department: z.enum(DEPARTMENTS),
  isAdmin: z.boolean().default(false),
  gender: z.enum(['female', 'male']).nullish(),
  active: z.boolean().default(true),
});

export const villaSchema = z.object({ id: id.optional(), number: text(20), archived });

const doorNumber = z.int().min(1).max(9999);

export const villaRangeSchema = z
  .object({ first: doorNumber, last: doorNumber })
  .refine(({ first, last }) => first <= last, fault('last_before_first', { field: 'last' }))
  .refine(({ first, last }) => last - first < 200, fault('too_many_villas', { field: 'last' }));

export const spotSchema = z.object({
  id: id.optional(),
  tagCode: text(40)
    .check(matching(/^[\w-]+$/, 'tag_code_format'))
    .optional(),
  label: name,
  area: name,
  translations: translationsOf('label', 'area'),
  active: z.boolean().default(true),
});

export const outletSchema = z.object({
  id: id.optional(),
  name,
  translations: translationsOf('name'),
  open: timeOfDay,
  close: timeOfDay,
  breaks: z
    .array(z.object({ from: timeOfDay, to: timeOfDay }))
    .max(6)
    .default([]),
  department: z.enum(DEPARTMENTS).default('kitchen'),
  leadMin: z.int().min(0).max(720).default(30),
  photoId: id.nullish(),
  archived,
});

export const optionSchema = z.object({
  id: id.optional(),
  name,
  translations: translationsOf('name'),
  priceIdr: rupiah.default(0),
  tags,
  available: z.boolean().default(true),
  isDefault: z.boolean().default(false),
});

const countDefaults = (group) => group.options.filter((option) => option.isDefault).length;

export const modifierSchema = z
  .object({
    id: id.optional(),
    name,
    translations: translationsOf('name'),
    min: z.int().min(0).max(MOST_IN_GROUP),
    max: z.int().min(1).max(MOST_IN_GROUP),
    options: z.array(optionSchema).min(1).max(MOST_IN_GROUP),
  })
  .refine(({ min, max }) => min <= max, fault('most_below_least', { field: 'max' }))
  .refine(({ min, options }) => min <= options.length, fault('too_few_options', { field: 'min' }))
  .refine(
    (group) => countDefaults(group) <= group.max,
    fault('too_many_defaults', { field: 'max' }),
  );

function hasDistinctIds(groups) {
  const ids = groups.flatMap((group) => [group, ...group.options]).flatMap((each) => each.id ?? []);
  return new Set(ids).size === ids.length;
}

export const menuItemSchema = z.object({
  id: id.optional(),
  outletId: id,
  name,
  translations: translationsOf('name', 'section', 'description'),
  priceIdr: rupiah,
  section: optionalText(120),
  description: optionalText(1000),
  tags,
  otherIngredients: otherAllergies.default([]),
  allergensReviewed: z.boolean().default(false),
  available: z.boolean().default(true),
  modifiers: z
    .array(modifierSchema)
    .max(MOST_GROUPS)
    .refine(hasDistinctIds, fault('id_used_twice'))
    .default([]),
  photoId: id.nullish(),
  archived,
});

export const guestSchema = z.object({
  id: id.optional(),
  name,
  lastName: name.optional(),
  email: email.nullish(),
  phone: optionalText(40),
  isChild: z.boolean().default(false),
  dietary: z.array(z.enum(NEEDS)).max(NEEDS.length).default([]),
  otherAllergies: otherAllergies.default([]),
  dietaryNote: optionalText(2000),
});

export const reservationSchema = z.object({
  id: id.optional(),
  code: z
    .string()
    .transform(tidyCode)
    .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'A code has 8 letters or digits'))
    .optional(),
  lastName: name,
  villaId: id,
  checkIn: date,
  checkOut: date,
  status: z.enum(STAY_STATUSES),
  reference: optionalText(60),
  guests: z.array(guestSchema).min(1).max(MOST_GUESTS),
});

export const resourceSchema = z.object({
  id: id.optional(),
  type: z.enum(['experience', 'treatment']),
  name,
  translations: translationsOf('name', 'description'),
  durationMin: z.int().min(1).max(1440),
  priceIdr: rupiah,
  capacity,
  cancelCutoffHours: z.int().min(0).max(720),
  description: optionalText(1000),
  needsApproval: z.boolean().default(false),
  photoId: id.nullish(),
  archived,
});

export const slotSchema = z
  .object({
    id: id.optional(),
    resourceId: id,
    start: instant,
    end: instant,
    capacity,
    staffId: id.nullish(),
    archived,
  })
  .refine(({ start, end }) => start < end, fault('ends_before_start', { field: 'end' }));

/** A change to a record: any of its fields, with no default filled in for those left out. */
export const changeOf = (schema) =>
  z.object(
    Object.fromEntries(
      Object.entries(schema.shape).map(([key, field]) => [
        key,
        (field instanceof z.ZodDefault ? field.unwrap() : field).optional(),
      ]),
    ),
  );
