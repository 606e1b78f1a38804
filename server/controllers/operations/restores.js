import { canSignIn } from '@concierge/rules/guests/stay';
import { resortDate, toInstant } from '@concierge/rules/resortTime';

import { holdUnpostedCharges } from '../../models/charges/postings.js';
import {
  forgetSignInsAndEvents,
  guestsStayingOn,
  newestEventTime,
} from '../../models/operations/restores.js';
import { findResort } from '../../models/resort.js';
import { updateRow } from '../../models/rows.js';
import { recheckSockets, to } from '../audiences.js';
import { LONG_AGO } from '../clock.js';
import { notifyGuests } from '../notices/notices.js';
import { transaction } from '../transaction.js';

/** The numbers given out since the backup are unknown, but no counter keeps up with the clock. */
async function skipUsedNumbers({ db, database, resort, now }) {
  const milliseconds = now() - LONG_AGO;
  const seconds = Math.ceil(milliseconds / 1000);
  await database.skipNumbers(db, { table: 'events', key: 'id', to: milliseconds });
  await database.skipNumbers(db, { table: 'postings', key: 'number', to: seconds });
  await updateRow(db, 'resort', 1, { menuVersion: Math.max(seconds, resort.menuVersion + 1) });
}

/** Also for a database that went back in time with its whole machine, which nothing in it can show. */
export const recoverFromRestore = transaction(async (tx) => {
  const { db, resort } = tx;
  const missingSince = (await newestEventTime(db)) ?? resort.clockTrustedAt ?? toInstant(tx.now());

  await forgetSignInsAndEvents(db);
  await skipUsedNumbers(tx);
  await holdUnpostedCharges(db);
  await updateRow(db, 'resort', 1, {
    restoredAt: toInstant(tx.now()),
    missingSince: resort.missingSince ?? missingSince,
  });

  recheckSockets(tx, [to.everyone]);
  const guests = await guestsStayingOn(db, resortDate(tx.now(), resort.utcOffset));
  const readerIds = guests.filter(canSignIn).map(({ id }) => id);
  await notifyGuests(tx, readerIds, { kind: 'records_restored', details: { missingSince } });
  tx.log.warn({ missingSince }, 'the database was restored, so everyone is signed out');
});

/** Records which copy of the database this is. Unless it is the first, it came from a backup. */
export const takeUpCopy = transaction(async (tx, copyId) => {
  const resort = await findResort(tx.db);
  if (resort.copyId === copyId) return;
  // The embedded database has no id until it is copied; PostgreSQL has one from the start.
  if (resort.copyId || !tx.settings.databaseUrl) await recoverFromRestore({ ...tx, resort });
  await updateRow(tx.db, 'resort', 1, { copyId });
});
