import { findRow, updateRow } from '../../models/rows.js';
import { invalid, Refusal } from '../../refusal.js';
import { transaction } from '../transaction.js';
import { hashPassword, isPasswordOf } from './passwords.js';
import { endSessions, openSession } from './sessions.js';
import { clearCounters, per, requireAttemptsLeft, throttled } from './throttles.js';

export const presentStaff = ({ id, username, name, department, isAdmin }) => ({
  id,
  username,
  name,
  department,
  isAdmin,
});

/** Runs `work(tx)` if this is the account's password. The slow comparison stays outside the write. */
async function withPassword(ctx, { account, password, counters, refusal }, work) {
  await requireAttemptsLeft(ctx, counters);
  const isRight = await isPasswordOf(ctx, account, password);

  async function attempt(tx) {
    const latest = isRight && (await findRow(tx.db, 'staff', account.id));
    return latest?.active && latest.passwordHash === account.passwordHash && work(tx);
  }
  return throttled(ctx, { counters, attempt, refusal });
}

export async function signInStaff(ctx, { username, password }) {
  const account = await findRow(ctx.db, 'staff', { username });
  const check = {
    account,
    password,
    counters: [per.username(username), per.staffNetwork(ctx.client.address)],
    refusal: new Refusal(401, 'bad_credentials'),
  };
  return withPassword(ctx, check, async (tx) => ({
    token: await openSession(tx, { staffId: account.id }),
    staff: presentStaff(account),
  }));
}

const replacePassword = transaction(async (tx, { account, passwordHash }) => {
  await updateRow(tx.db, 'staff', account.id, { passwordHash });
  await endSessions(tx, { staffId: account.id, except: tx.actor?.sessionId });
  await clearCounters(tx, [per.username(account.username)]);
  return account;
});

/** Signs the member out of every other device. */
export async function changeOwnPassword(ctx, { currentPassword, newPassword }) {
  const account = await findRow(ctx.db, 'staff', ctx.actor.id);
  const check = {
    account,
    password: currentPassword,
    counters: [per.passwordChange(account.id)],
    refusal: invalid('currentPassword', 'wrong_password'),
  };
  const passwordHash = await hashPassword(ctx, newPassword);
  await withPassword(ctx, check, (tx) => replacePassword(tx, { account, passwordHash }));
}

/** For the command line, whose user owns the data and so needs no old password. */
export async function resetPassword(ctx, { username, askPassword }) {
  const account = await findRow(ctx.db, 'staff', { username: username.trim().toLowerCase() });
  if (!account) throw new Error(`There is no staff member with the username “${username}”.`);
  if (!account.active)
    throw new Error(`${account.name} is deactivated. An admin can restore them.`);
  await replacePassword(ctx, {
    account,
    passwordHash: await hashPassword(ctx, await askPassword()),
  });
}
