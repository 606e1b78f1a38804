import { BOOKING_DEPARTMENTS } from '@concierge/rules/bookings';

const inForce = (db) => db.selectFrom('timeOff').where('timeOff.isReopened', '=', false);

/** Whether the therapist or guide of the outer query's slot is off for any part of it. */
export const hostIsOff = (eb) =>
  eb.exists(
    inForce(eb)
      .select('timeOff.id')
      .whereRef('timeOff.staffId', '=', 'slots.staffId')
      .whereRef('timeOff.until', '>', 'slots.start')
      .whereRef('timeOff.from', '<', 'slots.end'),
  );

export const timeOffBetween = (db, { from, until }) =>
  inForce(db)
    .select(['id', 'staffId', 'from', 'until', 'note'])
    .where('until', '>', from)
    .where('from', '<', until)
    .orderBy('from')
    .execute();

/** The staff of these types' departments, and anyone else who has a slot of them to come. */
export function hostsOf(db, { types, now }) {
  const departments = types.map((type) => BOOKING_DEPARTMENTS[type]);
  const withSlots = db
    .selectFrom('slots')
    .innerJoin('resources', 'resources.id', 'slots.resourceId')
    .select('slots.staffId')
    .where('resources.type', 'in', types)
    .where('slots.archived', '=', false)
    .where('slots.start', '>', now);
  return db
    .selectFrom('staff')
    .select(['id', 'name', 'department'])
    .where('active', '=', true)
    .where((eb) => eb('department', 'in', departments).or('id', 'in', withSlots))
    .orderBy('name')
    .execute();
}
