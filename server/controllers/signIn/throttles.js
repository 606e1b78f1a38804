// Counted in the resort's own database, inside the write that judges an attempt. So every server
// and command shares the counts, and attempts that arrive together can't slip past a limit.

import { EMAIL_CODE, tidyCode } from '@concierge/rules/codes';
import { toInstant } from '@concierge/rules/resortTime';
import { THROTTLE_WINDOW } from '@concierge/rules/signIn';

import { deleteRows, findRow, insertRow } from '../../models/rows.js';
import { deleteAttemptsStarting, findLimitingAttempt } from '../../models/signIn/attempts.js';
import { forbidden, tooManyAttempts } from '../../refusal.js';
import { transaction } from '../transaction.js';
import { digest } from './passwords.js';

const PER_IDENTITY = 10;
// The whole resort shares one Wi-Fi address.
const PER_NETWORK = 300;
const NETWORK = 'network';

const counter = (kind, limit) => (value) => ({ key: `${kind}:${digest(value ?? '')}`, limit });

export const per = {
  code: counter('code', PER_IDENTITY),
  email: counter('email', PER_IDENTITY),
  username: counter('username', PER_IDENTITY),
  passwordChange: counter('password', PER_IDENTITY),
  mailTo: counter('mail', EMAIL_CODE.sends),
  guestNetwork: counter(`${NETWORK}.guests`, PER_NETWORK),
  staffNetwork: counter(`${NETWORK}.staff`, PER_NETWORK),
  mailNetwork: counter(`${NETWORK}.mail`, PER_NETWORK),
};

/** Milliseconds until all of these counters allow another attempt; 0 if they do now. */
export async function timeToWait(ctx, counters) {
  const now = ctx.now();
  let wait = 0;
  for (const each of counters) {
    const limiting = await findLimitingAttempt(ctx.db, each, toInstant(now));
    if (limiting) wait = Math.max(wait, Date.parse(limiting.expiresAt) - now);
  }
  return wait;
}

export async function countAttempt(tx, counters) {
  const expiresAt = toInstant(tx.now() + THROTTLE_WINDOW);
  for (const { key } of counters) await insertRow(tx.db, 'attempts', { key, expiresAt });
}

export async function requireAttemptsLeft(ctx, counters) {
  const wait = await timeToWait(ctx, counters);
  if (wait > 0) throw tooManyAttempts(wait);
}

// One person's success says nothing of the others on their network.
const isOfOneName = ({ key }) => !key.startsWith(NETWORK);

const judge = transaction(async (tx, { counters, attempt }) => {
  await requireAttemptsLeft(tx, counters);
  const result = await attempt(tx);
  if (result) await clearCounters(tx, counters.filter(isOfOneName));
  else await countAttempt(tx, counters);
  return result;
});

/**
 * Runs `attempt(tx)`, which returns nothing when it fails. The `refusal` is thrown only once the
 * failure is committed, since throwing inside the write would undo the count.
 */
export async function throttled(ctx, { counters, attempt, refusal }) {
  const result = await judge(ctx, { counters, attempt });
  if (!result) throw refusal;
  return result;
}

export const clearCounters = (tx, counters) =>
  deleteRows(tx.db, 'attempts', { key: counters.map(({ key }) => key) });

/** Lifts the limits on the networks, and on `who`: a code, an email address or a username. */
export const unlockSignIn = transaction(async (tx, { who }) => {
  await deleteAttemptsStarting(tx.db, NETWORK);
  if (!who) return;

  const name = who.trim().toLowerCase();
  const account = await findRow(tx.db, 'staff', { username: name });
  // Otherwise anyone at the desk could guess at an admin's password without end.
  if (tx.actor && !tx.actor.isAdmin && account?.isAdmin) throw forbidden();
  await clearCounters(tx, [
    per.code(tidyCode(who)),
    per.email(name),
    per.mailTo(name),
    per.username(name),
  ]);
});
