import { LIVE_STATUSES } from '@concierge/rules/guests/stay';

import { selectOpenTickets } from './orders/orders.js';

export async function nextPosition(db, table) {
  const { last } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.max('position').as('last'))
    .executeTakeFirst();
  return (last ?? -1) + 1;
}

export const staysToComeIn = (db, villaId, today) =>
  db
    .selectFrom('reservations')
    .select(['lastName', 'checkIn', 'checkOut'])
    .where('villaId', '=', villaId)
    .where('status', 'in', LIVE_STATUSES)
    .where('checkOut', '>=', today)
    .orderBy('checkIn')
    .execute();

async function count(query) {
  const row = await query.select((eb) => eb.fn.countAll().as('rows')).executeTakeFirst();
  return Number(row.rows);
}

export const countOpenTickets = (db, outletId) =>
  count(selectOpenTickets(db).where('outletId', '=', outletId));

export const slotsStartingIn = (db, from, before) =>
  db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', from)
    .where('start', '<', before)
    .orderBy('start')
    .execute();

export const slotsToCome = (db, now, where = {}) =>
  db
    .selectFrom('slots')
    .select(['id', 'resourceId', 'start', 'end', 'staffId', 'archived'])
    .where('start', '>', now)
    .where((eb) => eb.and(where))
    .execute();

export const archiveSlotsOfHost = (db, now, { staffId, type }) =>
  db
    .updateTable('slots')
    .set({ archived: true })
    .where('staffId', '=', staffId)
    .where('end', '>', now)
    .where('resourceId', 'in', db.selectFrom('resources').select('id').where('type', '=', type))
    .execute();

/** Of the slots that match `where` and have not ended: all booked places, and the most in one. */
export async function bookedToCome(db, now, where) {
  const { places, fullest } = await db
    .selectFrom('slots')
    .select((eb) => [eb.fn.sum('booked').as('places'), eb.fn.max('booked').as('fullest')])
    .where('end', '>', now)
    .where((eb) => eb.and(where))
    .executeTakeFirst();
  return { places: Number(places), fullest: Number(fullest) };
}

/** Slots that had the resource's usual capacity follow it; one given its own keeps that. */
export const resizeSlotsToCome = (db, now, resource, usualCapacity) =>
  db
    .updateTable('slots')
    .set({ capacity: resource.capacity })
    .where('resourceId', '=', resource.id)
    .where('end', '>', now)
    .where('capacity', '=', usualCapacity)
    .$if(resource.type === 'treatment', (query) => query.where('staffId', 'is', null))
    .execute();

export async function countSetUp(db, now) {
  const inUse = (table) => db.selectFrom(table).where('archived', '=', false);
  const active = (table) => db.selectFrom(table).where('active', '=', true);
  return {
    villas: await count(inUse('villas')),
    outlets: await count(inUse('outlets')),
    staff: await count(active('staff')),
    menuItems: await count(inUse('menuItems')),
    unreviewed: await count(inUse('menuItems').where('allergensReviewed', '=', false)),
    reservations: await count(db.selectFrom('reservations')),
    spots: await count(active('spots')),
    resources: await count(inUse('resources')),
    slots: await count(inUse('slots').where('start', '>', now)),
  };
}
