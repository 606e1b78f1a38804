import { z } from 'zod';

import * as records from './records.js';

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
};

function checkLinks(file, context) {
  const complain = (path, message) => context.addIssue({ code: 'custom', path, message });

  for (const [list, field, target] of REFERENCES) {
    const known = new Set(file[target].map((record) => record.id));
    file[list].forEach((record, index) => {
      if (record[field] && !known.has(record[field])) {
        complain([list, index, field], `Nothing in ${target} has this id`);
      }
    });
  }

  for (const [list, fields] of Object.entries(UNIQUE_FIELDS)) {
    for (const field of fields) {
      const seen = new Set();
      file[list].forEach((record, index) => {
        const value = record[field]?.toUpperCase();
        if (value && seen.has(value)) complain([list, index, field], 'This is used twice');
        seen.add(value);
      });
    }
  }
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
  })
  .superRefine(checkLinks);
