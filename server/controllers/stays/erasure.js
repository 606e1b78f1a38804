import { hasDeparted } from '@concierge/rules/guests/person';

import { eraseChargeDetails } from '../../models/charges/ledger.js';
import { openOrdersOfStay } from '../../models/orders/orders.js';
import { findRow, findRows } from '../../models/rows.js';
import { blankParty, deleteEventsAbout, deleteWordsAndPhotos } from '../../models/stays/erasure.js';
import { indexStays } from '../../models/stays/search.js';
import { found } from '../../refusal.js';
import { ALL_STAFF } from '../audiences.js';
import { inTheWay } from '../catalogue/saveRecords.js';
import { giveUpWaits } from '../messages/waits.js';
import { eraseOrderDetails } from '../orders/erase.js';
import { endSessions } from '../signIn/sessions.js';
import { recordAction } from '../staffActions.js';
import { transaction } from '../transaction.js';

/**
 * Erases the personal data of everyone on a stay, and keeps its orders and charges. It takes the
 * whole party, because each one's orders and messages speak of the others.
 */
export const eraseGuests = transaction(async (tx, { id }) => {
  const stay = found(await findRow(tx.db, 'reservations', id));
  if (!hasDeparted(stay, tx.now(), tx.resort.utcOffset)) throw inTheWay('not_departed');
  const { length: count } = await openOrdersOfStay(tx.db, id);
  if (count > 0)
    throw inTheWay('stay_has_orders', {
      count,
    });

  const party = await findRows(tx.db, 'guests', { reservationId: id }, 'position');
  const guestIds = party.map((guest) => guest.id);
  for (const guestId of guestIds) await endSessions(tx, { guestId });
  await eraseOrderDetails(tx, { guestIds });
  await giveUpWaits(tx, guestIds);
  await deleteWordsAndPhotos(tx.db, guestIds);
  await blankParty(tx.db, id);
  await eraseChargeDetails(tx.db, await findRow(tx.db, 'reservations', id));
  await indexStays(tx.db, [id]);
  await deleteEventsAbout(tx.db, [id, ...guestIds]);
  await recordAction(tx, 'stay.erase', [id]);
  tx.database.scrub();

  // Staff phones hold copies of threads and stays, which this makes them fetch afresh.
  tx.announce('stay.erased', {}, ALL_STAFF);
});
