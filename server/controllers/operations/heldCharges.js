// A charge that a backup shows as unposted may have been exported after it was made. An export takes
// all of a stay's charges, so the desk answers for each stay.
import { randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';

import { releaseHeldCharges, staysWithHeldCharges } from '../../models/operations/restores.js';
import { insertRows } from '../../models/rows.js';
import { wrongStatus } from '../../refusal.js';
import { recordAction } from '../staffActions.js';
import { to } from '../audiences.js';
import { transaction } from '../transaction.js';

export const listHeldCharges = async ({ db }) => ({ stays: await staysWithHeldCharges(db) });

async function fileAsPosted({ db, actor, now }, { chargeCount, totalIdr }) {
  const id = randomUUID();
  const createdAt = toInstant(now());
  await insertRows(db, 'postings', [{ id, staffId: actor.id, chargeCount, totalIdr, createdAt }]);
  return id;
}

export const settleHeldCharges = transaction(async (tx, { id, isPosted }) => {
  const [held] = await staysWithHeldCharges(tx.db, id);
  if (!held) throw wrongStatus('charges_not_held');

  await releaseHeldCharges(tx.db, id, isPosted ? await fileAsPosted(tx, held) : null);
  await recordAction(tx, 'charges.settle', [id], { isPosted });
  tx.announce('charge.settled', {}, [to.department('front'), to.admins]);
});
