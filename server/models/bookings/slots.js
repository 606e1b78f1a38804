import { sql } from 'kysely';

import { hostIsOff } from './timeOff.js';

export const resourcesOfType = (db, { type }) =>
  db
    .selectFrom('resources')
    .select([
      'id',
      'type',
      'name',
      'description',
      'durationMin',
      'priceIdr',
      'capacity',
      'cancelCutoffHours',
      'needsApproval',
      'photoId',
    ])
    .where('type', '=', type)
    .where('archived', '=', false)
    .orderBy('position')
    .execute();

/** The live bookings that a therapist or guide has, in other slots, during the outer query's slot. */
const overlapping = (db) =>
  db
    .selectFrom('slots as other')
    .innerJoin('bookings', 'bookings.slotId', 'other.id')
    .select('bookings.id')
    .where('other.booked', '>', sql.lit(0))
    .whereRef('other.staffId', '=', 'slots.staffId')
    .whereRef('other.id', '!=', 'slots.id')
    .whereRef('other.end', '>', 'slots.start')
    .whereRef('other.start', '<', 'slots.end')
    .where(sql`bookings.status <> 'cancelled'`);

// A booking that is being moved is no obstacle to itself.
const staffIsFree = (exceptBookingId) => (eb) =>
  eb.not(eb.exists(overlapping(eb).where('bookings.id', '!=', exceptBookingId)));

const isOnSale = (eb) => eb.and([eb('slots.closedReason', 'is', null), eb.not(hostIsOff(eb))]);

const slotsInUse = (db) =>
  db
    .selectFrom('slots')
    .innerJoin('resources', 'resources.id', 'slots.resourceId')
    .leftJoin('staff', 'staff.id', 'slots.staffId')
    .select(['slots.id', 'resourceId', 'slots.start', 'slots.end', 'slots.capacity'])
    .select(['slots.booked', 'slots.staffId', 'staff.gender as therapistGender'])
    .where('slots.archived', '=', false)
    .where('resources.archived', '=', false)
    .where((eb) => eb('slots.staffId', 'is', null).or('staff.active', '=', true));

const slotsOnOffer = (db) => slotsInUse(db).where(isOnSale);

const NAMES = ['resources.type', 'resources.name as resourceName', 'staff.name as staffName'];

export const findSlotOnOffer = (db, { id }) =>
  slotsOnOffer(db)
    .select(['type', 'priceIdr', 'needsApproval', 'cancelCutoffHours'])
    .where('slots.id', '=', id)
    .executeTakeFirst();

const freeSlots = (db, { from, until, exceptBookingId = '' }) =>
  slotsOnOffer(db)
    .where('slots.start', '>=', from)
    .where('slots.start', '<', until)
    .whereRef('slots.booked', '<', 'slots.capacity')
    .where(staffIsFree(exceptBookingId))
    .orderBy('slots.start')
    .orderBy('slots.id');

export const freeSlotsOfResource = (db, { resourceId, from, until }) =>
  freeSlots(db, { from, until }).where('resourceId', '=', resourceId).execute();

/** Free slots as staff see them, by `types` of resource or for one `resourceId`. */
export const freeSlotsForStaff = (db, { types, resourceId, ...range }) =>
  freeSlots(db, range)
    .select(NAMES)
    .where((eb) => (resourceId ? eb('resourceId', '=', resourceId) : eb('type', 'in', types)))
    .execute();

export const closedSlotsBetween = (db, { types, from, until }) =>
  slotsInUse(db)
    .select([...NAMES, 'closedReason'])
    .where('closedReason', 'is not', null)
    .where('type', 'in', types)
    .where('slots.start', '>=', from)
    .where('slots.start', '<', until)
    .execute();

export const slotsWithType = (db, ids) =>
  db
    .selectFrom('slots')
    .innerJoin('resources', 'resources.id', 'slots.resourceId')
    .selectAll('slots')
    .select('resources.type')
    .where('slots.id', 'in', ids)
    .execute();

/** The one conditional write that prevents double booking. Gives nothing if there is no room. */
export const takePlaces = (db, { slotId, partySize, bookingId }) =>
  db
    .updateTable('slots')
    .set({ booked: sql`booked + ${partySize}` })
    .where('id', '=', slotId)
    .where(sql`booked + ${partySize} <= capacity`)
    .where(staffIsFree(bookingId))
    .where(isOnSale)
    .returning('id')
    .executeTakeFirst();

export const givePlacesBack = (db, { slotId, partySize }) =>
  db
    .updateTable('slots')
    .set({ booked: sql`booked - ${partySize}` })
    .where('id', '=', slotId)
    .execute();
