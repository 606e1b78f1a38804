import { sql } from 'kysely';

import { index, mayPointTo, numberedTable, orElse, pointsTo, required } from './columns.js';

const LINES_AT_ONCE = 500;

const NEW_COLUMNS = [
  ['resort', 'servicePercent', 'double precision'],
  ['resort', 'taxPercent', 'double precision'],
  // An upgraded resort bills bookings in its own system, and must not start charging twice.
  ['resort', 'chargeBookings', 'boolean', orElse(false)],
  ['charges', 'reversesId', 'text', mayPointTo('charges')],
  ['postings', 'hasSplitColumns', 'boolean', orElse(false)],
];

async function createTables(db) {
  await db.schema
    .createTable('postingLines')
    .addColumn('chargeId', 'text', pointsTo('charges'))
    .addColumn('position', 'integer', required)
    .addColumn('date', 'text', required)
    .addColumn('time', 'text', required)
    .addColumn('villaNumber', 'text', required)
    .addColumn('lastName', 'text', required)
    .addColumn('reference', 'text')
    .addColumn('description', 'text', required)
    .addColumn('amountIdr', 'bigint', required)
    .addColumn('note', 'text', required)
    .addColumn('outlet', 'text')
    .addColumn('rates', 'json')
    .addColumn('netIdr', 'bigint')
    .addColumn('serviceIdr', 'bigint')
    .addColumn('taxIdr', 'bigint')
    .addPrimaryKeyConstraint('postingLines_key', ['chargeId', 'position'])
    .execute();

  await numberedTable(db, 'waits')
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('department', 'text', required)
    .addColumn('startedAt', 'text', required)
    .addColumn('endedAt', 'text', required)
    .addColumn('isAnswered', 'boolean', required)
    .execute();
}

function toLine({ sequence, createdAt, status, checkOut, checkedOutAt, ...line }, utcOffset) {
  const ahead = -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  const onClock = new Date(Date.parse(createdAt) + ahead).toISOString();
  const left = Date.parse(checkedOutAt ?? `${checkOut}T12:00:00${utcOffset}`);
  return {
    ...line,
    position: 0,
    date: onClock.slice(0, 10),
    time: onClock.slice(11, 16),
    note: status === 'checked_out' && Date.parse(createdAt) > left ? 'After check-out' : '',
  };
}

/** Exports were written afresh at each download. They are kept as they read now. */
async function keepExports(db) {
  const resort = await db.selectFrom('resort').select('utcOffset').executeTakeFirst();
  for (let after = 0; ;) {
    const charges = await db
      .selectFrom('charges')
      .innerJoin('reservations', 'reservations.id', 'reservationId')
      .innerJoin('villas', 'villas.id', 'villaId')
      .select(['sequence', 'charges.id as chargeId', 'description', 'amountIdr'])
      .select(['charges.createdAt', 'villas.number as villaNumber', 'lastName', 'reference'])
      .select(['status', 'checkOut', 'checkedOutAt'])
      .where('postingId', 'is not', null)
      .where('sequence', '>', after)
      .orderBy('sequence')
      .limit(LINES_AT_ONCE)
      .execute();
    if (charges.length === 0) return;
    const lines = charges.map((charge) => toLine(charge, resort.utcOffset));
    await db.insertInto('postingLines').values(lines).execute();
    after = charges.at(-1).sequence;
  }
}

const linkReversals = (db) =>
  sql`update charges set "reversesId" = (
    select sold.id from charges as sold where sold."reservationId" = charges."reservationId"
      and sold."orderId" = charges."orderId" and sold.kind = 'order'
  ) where "amountIdr" < 0`.execute(db);

/** A turn is the guest's messages up to and including the reply to them. */
const recordPastWaits = (db) =>
  sql`insert into waits ("guestId", department, "startedAt", "endedAt", "isAnswered")
    select "guestId", department, asked, answered, true from (
      select "threadId",
        min(case when "senderType" = 'guest' then "sentAt" end) as asked,
        min(case when "senderType" = 'staff' then "sentAt" end) as answered
      from (
        select "threadId", "senderType", "sentAt",
          count(case when "senderType" = 'staff' then 1 end)
            over (partition by "threadId" order by position desc) as turn
        from messages
      ) as numbered group by "threadId", turn
    ) as turns join threads on threads.id = "threadId"
    where asked is not null and answered is not null`.execute(db);

export async function up(db) {
  for (const [table, ...column] of NEW_COLUMNS)
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await createTables(db);
  await keepExports(db);
  await linkReversals(db);
  await recordPastWaits(db);

  // The day's report reads only its own days, however long the history.
  await index(db, 'charges', 'createdAt').execute();
  await index(db, 'orders', 'placedAt').execute();
  await index(db, 'waits', 'startedAt').execute();
  await index(db, 'threads', 'waitingSince').where('waitingSince', 'is not', null).execute();
}
