import { sql } from 'kysely';

import { preparedOne } from '../database/prepared.js';

const selectActiveSpots = (db) =>
  db
    .selectFrom('spots')
    .select(['id', 'tagCode', 'label', 'area', 'active'])
    .where('active', '=', true);

export const activeSpots = (db) => selectActiveSpots(db).execute();

export const findActiveSpot = preparedOne((db, { id }) =>
  selectActiveSpots(db).where('id', '=', id),
);

export const findActiveSpotByTag = (db, { upperCaseCode }) =>
  selectActiveSpots(db)
    .where(sql`upper("tagCode")`, '=', upperCaseCode)
    .executeTakeFirst();

export const findVillaOfStay = preparedOne((db, { reservationId }) =>
  db
    .selectFrom('reservations')
    .innerJoin('villas', 'villas.id', 'villaId')
    .select('number')
    .where('reservations.id', '=', reservationId),
);
