/** A guest's changes, newest first, each with the name of who made it. */
export function listDietaryChanges(db, { guestId, before, limit }) {
  const positionOf = (id) =>
    db.selectFrom('dietaryChanges').select('position').where('id', '=', id);
  return db
    .selectFrom('dietaryChanges as change')
    .leftJoin('staff', 'staff.id', 'change.byId')
    .leftJoin('guests', 'guests.id', 'change.byId')
    .select((eb) => [
      'change.id',
      'outcome',
      'added',
      'change.removed',
      'noteBefore',
      'noteAfter',
      'byType',
      eb.fn.coalesce('staff.name', 'guests.name').as('byName'),
      'staff.department as byDepartment',
      'change.createdAt',
    ])
    .where('change.guestId', '=', guestId)
    .$if(Boolean(before), (query) => query.where('change.position', '<', positionOf(before)))
    .orderBy('change.position', 'desc')
    .limit(limit)
    .execute();
}

/** Stays that are checked in, or due and able to order already. */
export const listStaysOnIsland = (db, today) =>
  db
    .selectFrom('reservations')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select(['reservations.id', 'villas.number as villaNumber', 'checkIn', 'checkOut', 'status'])
    .where((eb) =>
      eb.or([
        eb('status', '=', 'in_house'),
        eb.and([
          eb('status', '=', 'booked'),
          eb('checkIn', '<=', today),
          eb('checkOut', '>=', today),
        ]),
      ]),
    )
    .execute();
