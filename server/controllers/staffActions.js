import { toInstant } from '@concierge/rules/resortTime';

import { insertRows } from '../models/rows.js';

/**
 * Records who did this to these records, if it was a member of staff. The rows outlast a guest's
 * erasure, so `details` holds only ids and codes.
 */
export async function recordAction({ db, actor, now }, action, recordIds, details = {}) {
  if (actor?.type !== 'staff') return;
  const done = { staffId: actor.id, action, details, createdAt: toInstant(now()) };
  const rows = recordIds.map((recordId) => ({ ...done, recordId }));
  await insertRows(db, 'staffActions', rows);
}
