import { z } from 'zod';

import { dishEditSchema } from '@concierge/rules/catalogue/dishEdits';
import * as records from '@concierge/rules/catalogue/records';
import { weeklyPatternSchema } from '@concierge/rules/catalogue/weeklySlots';
import { byId, date, id } from '@concierge/rules/fields';

import { saveGuideSections } from '../controllers/catalogue/guideSections.js';
import { editMenuItem, saveMenuItems } from '../controllers/catalogue/menuItems.js';
import { createIn, editIn, listOf } from '../controllers/catalogue/oneRecord.js';
import { saveOutlets } from '../controllers/catalogue/outlets.js';
import { describeSetUp, editResort } from '../controllers/catalogue/resortDetails.js';
import { saveResources } from '../controllers/catalogue/resources.js';
import { applyWeeklyPattern, listSlots, saveSlots } from '../controllers/catalogue/slots.js';
import { listSpotTags, saveSpots } from '../controllers/catalogue/spots.js';
import * as members from '../controllers/catalogue/staffMembers.js';
import { addVillaRange, saveVillas } from '../controllers/catalogue/villas.js';
import { admins, allowing, staff } from './roles.js';

/** List, create and edit, for admins. `own` holds what differs for this kind of record. */
const recordRoutes = (path, schema, { table, save, ...own }) => [
  { route: `GET ${path}`, allow: admins, run: listOf(table), ...own.list },
  {
    route: `POST ${path}`,
    allow: admins,
    input: schema.safeExtend({ clientId: id.optional() }),
    run: createIn(table, save),
    ...own.create,
  },
  {
    route: `PATCH ${path}/:id`,
    allow: admins,
    input: records.changeOf(schema).extend(byId.shape),
    run: editIn(table, save),
    ...own.edit,
  },
];

export const routes = [
  ...recordRoutes('/staff/villas', records.villaSchema, { table: 'villas', save: saveVillas }),
  ...recordRoutes('/staff/spots', records.spotSchema, { table: 'spots', save: saveSpots }),
  ...recordRoutes('/staff/outlets', records.outletSchema, { table: 'outlets', save: saveOutlets }),
  ...recordRoutes('/staff/menu-items', records.menuItemSchema, {
    table: 'menuItems',
    save: saveMenuItems,
    edit: { allow: staff, input: dishEditSchema, run: editMenuItem },
  }),
  ...recordRoutes('/staff/resources', records.resourceSchema, {
    table: 'resources',
    save: saveResources,
  }),
  ...recordRoutes('/staff/slots', records.slotSchema, {
    table: 'slots',
    save: saveSlots,
    list: { input: z.object({ date }), run: listSlots },
  }),
  ...recordRoutes('/staff/guide-sections', records.guideSectionSchema, {
    table: 'guideSections',
    save: saveGuideSections,
  }),
  ...recordRoutes('/staff/members', records.staffSchema, {
    list: { run: members.listStaff },
    create: { run: members.createStaffMember },
    edit: { run: members.editStaffMember },
  }),
  ...allowing(admins, [
    { route: 'POST /staff/villas/range', input: records.villaRangeSchema, run: addVillaRange },
    { route: 'POST /staff/slots/weekly', input: weeklyPatternSchema, run: applyWeeklyPattern },
    {
      route: 'GET /staff/spot-tags',
      input: z.object({ area: z.string().max(120).optional(), id: id.optional() }),
      run: listSpotTags,
    },
    {
      route: 'PATCH /staff/resort',
      input: records.changeOf(records.resortSchema),
      run: editResort,
    },
    { route: 'GET /staff/set-up', run: describeSetUp },
  ]),
];
