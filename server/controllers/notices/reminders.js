import { canSignIn, hasAccessEnded } from '@concierge/rules/guests/stay';
import { DAY, MINUTE, toInstant } from '@concierge/rules/resortTime';

import { logMailFailure } from '../../mail.js';
import { mailWords } from '../../mailWords.js';
import { guestsToRemind, markMailed } from '../../models/notices.js';
import { updateRows } from '../../models/rows.js';
import { transaction } from '../transaction.js';

const MAILED_AFTER = 10 * MINUTE;
const NEWS_FOR = DAY;

const addressOf = (guest) => guest.email ?? guest.signInEmail;

const canBeMailed = (guest, { now, resort }) =>
  addressOf(guest) && canSignIn(guest) && !hasAccessEnded(guest, now(), resort.utcOffset);

// A mailbox may be shared, so it never says what the news is.
function reminderMail({ resort, settings }, language) {
  const say = mailWords(language);
  const link = settings.publicUrl && `${settings.publicUrl}/app`;
  return {
    fromName: resort.name,
    subject: say('mail.reminder.subject', { resort: resort.name }),
    text: [say('mail.reminder.news'), link, say('mail.reminder.stop')].filter(Boolean).join('\n\n'),
  };
}

// Marked before it is sent, so that two servers send one mail between them.
const claim = transaction((tx, guestId) => markMailed(tx.db, guestId, toInstant(tx.now())));
const giveBack = transaction((tx, noticeIds) =>
  updateRows(tx.db, 'notices', { id: noticeIds }, { mailedAt: null }),
);

/** Sends each guest one mail for all that they have left unseen. */
export async function mailUnseenNotices(ctx) {
  if (!ctx.sendMail) return;
  const guests = await guestsToRemind(ctx.db, {
    from: toInstant(ctx.now() - NEWS_FOR),
    until: toInstant(ctx.now() - MAILED_AFTER),
  });

  for (const guest of guests.filter((each) => canBeMailed(each, ctx))) {
    const noticeIds = await claim(ctx, guest.id);
    if (noticeIds.length === 0) continue;
    try {
      await ctx.sendMail({ to: addressOf(guest), ...reminderMail(ctx, guest.language) });
    } catch (error) {
      logMailFailure(ctx.log, error, 'a reminder');
      // An address that is refused would be refused again, and must not hold up the others.
      if (error.command === 'RCPT TO') continue;
      return giveBack(ctx, noticeIds);
    }
  }
}
