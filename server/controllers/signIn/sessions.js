import { randomBytes, randomUUID } from 'node:crypto';

import { hasAccessEnded } from '@concierge/rules/guests/stay';
import { DAY, MINUTE, resortDate, toInstant } from '@concierge/rules/resortTime';

import { insertRow, updateRow } from '../../models/rows.js';
import { deleteExpiredCodesAndAttempts } from '../../models/signIn/attempts.js';
import {
  deleteOldSessions,
  deleteSessions,
  findGuestSession,
  findStaffSession,
} from '../../models/signIn/sessions.js';
import { Refusal } from '../../refusal.js';
import { recheckSockets, to } from '../audiences.js';
import { believedNow, isClockFarAhead } from '../clock.js';
import { transaction } from '../transaction.js';
import { describeDevice } from './deviceNames.js';
import { digest } from './passwords.js';

const STAFF_IDLE_LIMIT = 14 * DAY;
const NOTE_USE_EVERY = 5 * MINUTE;
// For this long a departed guest's phone is told that the stay has ended, and keeps its screens.
const KEEP_AFTER_STAY = 90 * DAY;

/** Starts a session for `{guestId}` or `{staffId}`, and returns its token. */
export const openSession = transaction(async (tx, owner) => {
  const token = randomBytes(32).toString('base64url');
  const createdAt = toInstant(tx.now());
  await insertRow(tx.db, 'sessions', {
    id: randomUUID(),
    tokenHash: digest(token),
    ...owner,
    device: describeDevice(tx.client?.userAgent),
    createdAt,
    lastUsedAt: createdAt,
  });
  return token;
});

/** Tells these guests and the desk to fetch the list of devices again. */
export const announceDevices = (tx, guestIds) =>
  tx.announce('device.update', {}, [...guestIds.map(to.guest), to.department('front'), to.admins]);

/**
 * Ends sessions and closes their sockets: one by `{id}`, or all of `{guestId}` or `{staffId}` but
 * for the one whose id is `except`. Returns how many there were. A guest's push token goes too,
 * since it may be that device's; any other sends its own again when it next starts.
 */
export const endSessions = transaction(async (tx, which) => {
  const ended = await deleteSessions(tx.db, which);
  if (ended.length > 0) {
    const [{ guestId, staffId }] = ended;
    if (guestId) await updateRow(tx.db, 'guests', guestId, { pushToken: null });
    recheckSockets(tx, [guestId ? to.guest(guestId) : to.staffMember(staffId)]);
    if (guestId) announceDevices(tx, [guestId]);
  }
  return ended.length;
});

export async function signOut(ctx) {
  await endSessions(ctx, { id: ctx.actor.sessionId });
}

const saveUse = transaction((tx, sessionId) =>
  updateRow(tx.db, 'sessions', sessionId, { lastUsedAt: toInstant(believedNow(tx)) }),
);

const unsavedUses = new Map();

/** Not waited for: neither a full disk nor a stuck write may stop staff from reading their boards. */
function noteUse(ctx, sessionId) {
  if (unsavedUses.has(sessionId)) return;
  unsavedUses.set(sessionId, believedNow(ctx));
  saveUse(ctx, sessionId)
    .catch((err) => ctx.log.warn({ err }, 'could not note that a session is in use'))
    .finally(() => unsavedUses.delete(sessionId));
}

/** If only a clock far ahead says that the stay is over, the phone waits and keeps its writes. */
function requireAccess(ctx, stay) {
  const hasEndedBy = (time) => hasAccessEnded(stay, time, ctx.resort.utcOffset);
  if (!hasEndedBy(ctx.now())) return;
  throw isClockFarAhead(ctx) && !hasEndedBy(believedNow(ctx))
    ? new Refusal(503, 'unavailable', 'clock_wrong')
    : new Refusal(403, 'stay_ended');
}

/** Who holds this token. Read afresh on every call, so that a revocation holds at once. */
export async function authenticate(ctx, token, { evenAfterStay = false } = {}) {
  const tokenHash = digest(token ?? '');

  const guest = await findGuestSession(ctx.db, { tokenHash });
  if (guest) {
    const { sessionId, id, name, reservationId, ...stay } = guest;
    if (!evenAfterStay) requireAccess(ctx, stay);
    return { type: 'guest', sessionId, id, name, stay: { id: reservationId, ...stay } };
  }

  const { lastUsedAt, ...staff } = (await findStaffSession(ctx.db, { tokenHash })) ?? {};
  const usedAt = unsavedUses.get(staff.sessionId) ?? Date.parse(lastUsedAt);
  const idle = lastUsedAt ? believedNow(ctx) - usedAt : Infinity;
  if (idle >= STAFF_IDLE_LIMIT) throw new Refusal(401, 'signed_out');

  if (idle >= NOTE_USE_EVERY) noteUse(ctx, staff.sessionId);
  return { type: 'staff', ...staff };
}

/** Deletes the sessions, emailed codes and counted attempts that no longer have any effect. */
export async function pruneSignIns({ db, now, resort }) {
  await deleteOldSessions(db, {
    staffUnusedSince: toInstant(now() - STAFF_IDLE_LIMIT),
    checkedOutBefore: resortDate(now() - KEEP_AFTER_STAY, resort.utcOffset),
  });
  await deleteExpiredCodesAndAttempts(db, toInstant(now()));
}
