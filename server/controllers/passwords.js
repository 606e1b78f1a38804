import bcrypt from 'bcrypt';

export const hashPassword = (ctx, password) => bcrypt.hash(password, ctx.settings.passwordCost);
