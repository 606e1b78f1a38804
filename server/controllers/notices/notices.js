import { randomUUID } from 'node:crypto';

import { canSignIn } from '@concierge/rules/guests/stay';
import { toInstant } from '@concierge/rules/resortTime';

import { findGuests } from '../../models/guests/guests.js';
import { findUnseenNotices } from '../../models/notices.js';
import { findRow, insertRows, updateRow } from '../../models/rows.js';
import { notFound } from '../../refusal.js';
import { to } from '../audiences.js';
import { transaction } from '../transaction.js';

const announceNotices = (tx, guestIds) => tx.announce('notice.update', {}, guestIds.map(to.guest));

const authorOf = ({ actor }) =>
  actor?.type === 'guest' ? { byName: actor.name } : { byDepartment: actor?.department };

/**
 * Tells these guests of a change until each has seen it, leaving out whoever made it.
 * `details` holds codes and values, which the app words in the reader's language.
 */
export async function notifyGuests(tx, guestIds, { kind, details, topic }) {
  const others = guestIds.filter((id) => id !== tx.actor?.id);
  if (others.length === 0) return;
  const notice = { kind, details: { ...authorOf(tx), ...details }, createdAt: toInstant(tx.now()) };
  const notices = others.map((guestId) => ({ id: randomUUID(), guestId, topic, ...notice }));
  await insertRows(tx.db, 'notices', notices);
  announceNotices(tx, others);
}

/** `notifyGuests`, for everyone on a stay who can sign in. */
export async function notifyParty(tx, reservationId, notice) {
  const party = await findGuests(tx.db, { reservationId });
  const readerIds = party.filter(canSignIn).map(({ id }) => id);
  await notifyGuests(tx, readerIds, notice);
}

async function markSeen(tx, guestId, id) {
  await updateRow(tx.db, 'notices', id, { seenAt: toInstant(tx.now()) });
  announceNotices(tx, [guestId]);
}

/** Keeps one unseen notice on a topic, such as a thread. News after its mail is news again. */
export async function notifyOnTopic(tx, guestId, topic, notice) {
  const unseen = await findRow(tx.db, 'notices', { guestId, topic, seenAt: null });
  if (unseen && !unseen.mailedAt) return;
  if (unseen) await markSeen(tx, guestId, unseen.id);
  await notifyGuests(tx, [guestId], { ...notice, topic });
}

/** The guest has seen the thing itself, so its notice has done its work. */
export async function markTopicSeen(tx, guestId, topic) {
  const unseen = await findRow(tx.db, 'notices', { guestId, topic, seenAt: null });
  if (unseen) await markSeen(tx, guestId, unseen.id);
}

export const listNotices = async ({ db, actor }) => ({
  notices: await findUnseenNotices(db, actor.id),
});

export const markNoticeSeen = transaction(async (tx, { id }) => {
  const notice = await findRow(tx.db, 'notices', id);
  if (notice?.guestId !== tx.actor.id) throw notFound();
  if (!notice.seenAt) await markSeen(tx, notice.guestId, id);
  return listNotices(tx);
});

/** The app clears the token when its notification switch is off, which stops the mail too. */
export const savePushToken = transaction(async (tx, { pushToken }) => {
  await updateRow(tx.db, 'guests', tx.actor.id, { pushToken, mailMuted: pushToken === null });
});
