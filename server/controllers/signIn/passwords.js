import { hash } from 'node:crypto';

import bcrypt from 'bcrypt';

/** What is stored in place of a token, a code or something that a stranger typed. */
export const digest = (text) => hash('sha256', text);

export const hashPassword = (ctx, password) => bcrypt.hash(password, ctx.settings.passwordCost);

/** Takes as long with no account as with one, so that timing doesn't tell which usernames exist. */
export async function isPasswordOf(ctx, account, password) {
  if (account) return bcrypt.compare(password, account.passwordHash);
  await hashPassword(ctx, password);
  return false;
}
