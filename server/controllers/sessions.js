import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';
import { hasAccessEnded } from '@concierge/rules/stay';

import { insertRows } from '../models/rows.js';
import { findGuestSession, findStaffSession } from '../models/sessions.js';
import { Refusal } from '../refusal.js';
import { transaction } from './transaction.js';

const hashToken = (token) => createHash('sha256').update(token).digest('hex');

/** Starts a session for `{guestId}` or `{staffId}`, and returns its token. */
export const openSession = transaction(async (tx, owner) => {
  const token = randomBytes(32).toString('base64url');
  const createdAt = toInstant(tx.now());
  await insertRows(tx.db, 'sessions', [
    { id: randomUUID(), tokenHash: hashToken(token), ...owner, createdAt, lastUsedAt: createdAt },
  ]);
  return token;
});

/** Who holds this token. Read afresh on every call, so that a revocation holds at once. */
export async function authenticate(ctx, token, { evenAfterStay = false } = {}) {
  const tokenHash = hashToken(token ?? '');

  const guest = await findGuestSession(ctx.db, { tokenHash });
  if (guest) {
    const { sessionId, id, name, reservationId, ...stay } = guest;
    if (!evenAfterStay && hasAccessEnded(stay, ctx.now(), ctx.resort.utcOffset)) {
      throw new Refusal(403, 'stay_ended', 'Your stay has ended');
    }
    return { type: 'guest', sessionId, id, name, stay: { id: reservationId, ...stay } };
  }

  const staff = await findStaffSession(ctx.db, { tokenHash });
  if (staff) return { type: 'staff', ...staff };

  throw new Refusal(401, 'signed_out', 'Please sign in again');
}
