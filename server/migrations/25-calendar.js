import { index, orElse, pointsTo, recordTable, required } from './columns.js';

export async function up(db) {
  for (const column of [
    ['cancelCutoffHours', 'integer', orElse(0)],
    ['attendeeIds', 'json'],
    ['therapistGender', 'text'],
    ['groupId', 'text'],
    ['cancelReason', 'text'],
    ['isNoShow', 'boolean', orElse(false)],
  ]) {
    await db.schema
      .alterTable('bookings')
      .addColumn(...column)
      .execute();
  }
  await db
    .updateTable('bookings')
    .set((eb) => ({
      cancelCutoffHours: eb
        .selectFrom('slots')
        .innerJoin('resources', 'resources.id', 'slots.resourceId')
        .select('resources.cancelCutoffHours')
        .whereRef('slots.id', '=', 'bookings.slotId'),
    }))
    .execute();

  await db.schema.alterTable('slots').addColumn('closedReason', 'text').execute();

  await recordTable(db, 'timeOff')
    .addColumn('staffId', 'text', pointsTo('staff'))
    .addColumn('from', 'text', required)
    .addColumn('until', 'text', required)
    .addColumn('note', 'text')
    .addColumn('isReopened', 'boolean', orElse(false))
    .execute();
  await index(db, 'timeOff', 'staffId', 'until').execute();
}
