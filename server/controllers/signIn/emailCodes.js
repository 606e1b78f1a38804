import { randomInt } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { EMAIL_CODE } from '@concierge/rules/codes';
import { canSignIn, isOpenForSignIn } from '@concierge/rules/guests/stay';
import { MINUTE, toInstant } from '@concierge/rules/resortTime';

import { logMailFailure } from '../../mail.js';
import { mailWords } from '../../mailWords.js';
import { findGuestsByEmail } from '../../models/guests/guests.js';
import { deleteRows, findRow, putRows } from '../../models/rows.js';
import { transaction } from '../transaction.js';
import { digest } from './passwords.js';
import { countAttempt, per, timeToWait } from './throttles.js';

const hashCode = (email, code) => digest(`${email} ${code}`);

/** An address has one code at a time: saving replaces the last. */
const saveEmailCode = (db, code) => putRows(db, 'emailCodes', [code], ['addressHash']);

/** Who may sign in with this address. One that several current stays share is nobody's. */
export async function adultsWithEmail(ctx, email) {
  const current = (await findGuestsByEmail(ctx.db, email)).filter((guest) =>
    isOpenForSignIn(guest, ctx.now(), ctx.resort.utcOffset),
  );
  const stays = new Set(current.map((guest) => guest.reservationId));
  return stays.size === 1 ? current.filter((guest) => canSignIn(guest) && guest.mayUseEmail) : [];
}

// A code is made for an unknown address too, so that the reply takes just as long.
const issueCode = transaction(async (tx, email) => {
  const counters = [per.mailTo(email), per.mailNetwork(tx.client.address)];
  const waitMs = await timeToWait(tx, counters);
  if (waitMs > 0) return { waitMs };
  await countAttempt(tx, counters);

  const code = String(randomInt(10 ** EMAIL_CODE.digits)).padStart(EMAIL_CODE.digits, '0');
  await saveEmailCode(tx.db, {
    addressHash: digest(email),
    codeHash: hashCode(email, code),
    triesLeft: EMAIL_CODE.tries,
    expiresAt: toInstant(tx.now() + EMAIL_CODE.validMinutes * MINUTE),
  });
  return (await adultsWithEmail(tx, email)).length > 0 ? { code } : {};
});

function codeMail(resort, code, language) {
  const say = (key) => mailWords(language)(key, { resort, code, minutes: EMAIL_CODE.validMinutes });
  return {
    fromName: resort,
    subject: say('mail.code.subject'),
    text: `${say('mail.code.yours')}\n\n${say('mail.code.terms')}`,
  };
}

async function mailAfterReply(ctx, { email, language }, code) {
  await nextTurn();
  try {
    const known = language ?? (await adultsWithEmail(ctx, email))[0]?.language;
    await ctx.sendMail({ to: email, ...codeMail(ctx.resort.name, code, known) });
  } catch (error) {
    logMailFailure(ctx.log, error, 'a sign-in code');
  }
}

/**
 * Answers the same whatever the address, and never waits for the mail server. `waitMs` says that
 * no code was sent, and how soon one can be.
 */
export async function requestEmailCode(ctx, { email, language }) {
  const { code, waitMs } = ctx.sendMail ? await issueCode(ctx, email) : {};
  if (code) mailAfterReply(ctx, { email, language }, code);
  return { waitMs };
}

export const voidEmailCode = (tx, email) =>
  deleteRows(tx.db, 'emailCodes', { addressHash: digest(email) });

/** Whether this is the address's code. A wrong one costs a try, and the right one all that are left. */
export async function spendEmailCode(tx, email, typed) {
  const issued = await findRow(tx.db, 'emailCodes', { addressHash: digest(email) });
  if (!issued?.triesLeft || issued.expiresAt <= toInstant(tx.now())) return false;

  const isRight = issued.codeHash === hashCode(email, typed);
  await saveEmailCode(tx.db, { ...issued, triesLeft: isRight ? 0 : issued.triesLeft - 1 });
  return isRight;
}
