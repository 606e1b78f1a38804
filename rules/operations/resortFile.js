import { z } from 'zod';

import { hasTherapist } from '../bookings.js';
import * as records from '../catalogue/records.js';
import { fault } from '../faults.js';

const listOf = (schema) => z.array(schema).default([]);

/** [list, field, the list that the field points into] */
const REFERENCES = [
  ['menuItems', 'outletId', 'outlets'],
  ['reservations', 'villaId', 'villas'],
  ['slots', 'resourceId', 'resources'],
  ['slots', 'staffId', 'staff'],
];

const UNIQUE_FIELDS = {
  staff: ['id', 'username'],
  villas: ['id', 'number'],
  spots: ['id', 'tagCode'],
  outlets: ['id'],
  menuItems: ['id'],
  reservations: ['id', 'code', 'reference'],
  resources: ['id'],
  slots: ['id'],
  guideSections: ['id'],
};

// Each of these yields `[path, code, details]` for whatever is wrong between the file's records.

function* brokenLinks(file) {
  for (const [list, field, target] of REFERENCES) {
    const known = new Set(file[target].map((record) => record.id));
    for (const [index, record] of file[list].entries()) {
      if (record[field] && !known.has(record[field]))
        yield [[list, index, field], 'broken_link', { target }];
    }
  }
}

function* repeatsIn(list, path, field, seen = new Set()) {
  for (const [index, record] of list.entries()) {
    const value = record[field]?.toUpperCase();
    if (value && seen.has(value)) yield [[...path, index, field], 'used_twice'];
    seen.add(value);
  }
}

function* repeats(file) {
  for (const [list, fields] of Object.entries(UNIQUE_FIELDS))
    for (const field of fields) yield* repeatsIn(file[list], [list], field);

  const guestIds = new Set();
  for (const [index, { guests }] of file.reservations.entries())
    yield* repeatsIn(guests, ['reservations', index, 'guests'], 'id', guestIds);
}

function* backwardsStays({ reservations }) {
  for (const [index, { checkIn, checkOut }] of reservations.entries()) {
    if (checkOut < checkIn)
      yield [['reservations', index, 'checkOut'], 'check_out_before_check_in'];
  }
}

function* sharedTherapists({ slots, resources }) {
  for (const [index, slot] of slots.entries()) {
    const resource = resources.find(({ id }) => id === slot.resourceId);
    if (resource && hasTherapist(slot, resource) && slot.capacity > 1)
      yield [['slots', index, 'capacity'], 'one_guest_per_therapist'];
  }
}

function checkRecords(file, context) {
  for (const findFaults of [brokenLinks, repeats, backwardsStays, sharedTherapists])
    for (const [path, code, details] of findFaults(file))
      context.addIssue({ code: 'custom', ...fault(code, details), path });
}

export const resortFileSchema = z
  .object({
    resort: records.resortSchema,
    staff: listOf(records.staffSchema),
    villas: listOf(records.villaSchema),
    spots: listOf(records.spotSchema),
    outlets: listOf(records.outletSchema),
    menuItems: listOf(records.menuItemSchema),
    reservations: listOf(records.reservationSchema),
    resources: listOf(records.resourceSchema),
    slots: listOf(records.slotSchema),
    guideSections: listOf(records.guideSectionSchema),
  })
  .superRefine(checkRecords);
