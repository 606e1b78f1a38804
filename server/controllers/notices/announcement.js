// The one notice for all guests. A new one replaces the last.

import { randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';

import { findAnnouncement } from '../../models/notices.js';
import { deleteRows, findRow, insertRow, updateRow } from '../../models/rows.js';
import { invalid } from '../../refusal.js';
import { to } from '../audiences.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';

const announceChange = (tx, audience) => tx.announce('announcement.update', {}, [audience]);

export async function showAnnouncement({ db, actor, now }) {
  const announcement = await findAnnouncement(db, toInstant(now()));
  const guest = actor.type === 'guest' && (await findRow(db, 'guests', actor.id));
  const isShown = announcement && announcement.id !== guest.dismissedAnnouncement;
  return { announcement: isShown ? announcement : null };
}

export const postAnnouncement = once('announcement', {
  async work(tx, { text, endsAt }) {
    if (Date.parse(endsAt) <= tx.now()) throw invalid('endsAt', 'end_has_passed');
    const announcement = { id: randomUUID(), text, endsAt: toInstant(endsAt) };
    await deleteRows(tx.db, 'announcements', {});
    await insertRow(tx.db, 'announcements', announcement);
    await recordAction(tx, 'announcement.post', [announcement.id]);
    announceChange(tx, to.everyone);
    return new Created(announcement);
  },
  reload: (tx, id, { text, endsAt }) => ({ id, text, endsAt: toInstant(endsAt) }),
});

/** By its id, so that an old screen can't take down a colleague's newer one. */
export const endAnnouncement = transaction(async (tx, { id }) => {
  if (!(await findRow(tx.db, 'announcements', id))) return;
  await deleteRows(tx.db, 'announcements', {});
  await recordAction(tx, 'announcement.end', [id]);
  announceChange(tx, to.everyone);
});

export const dismissAnnouncement = transaction(async (tx, { id }) => {
  if (!(await findRow(tx.db, 'announcements', id))) return;
  await updateRow(tx.db, 'guests', tx.actor.id, { dismissedAnnouncement: id });
  announceChange(tx, to.guest(tx.actor.id));
});
