// The app's forms only catch what is plainly unfinished; the server judges the rest. These are not
// schemas, so that the web app can offer sign-in before it has downloaded zod.
import { EMAIL_CODE } from './codes.js';

const FILLED_IN = { pattern: /\S/, code: 'required' };
const FIELDS = {
  email: { pattern: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, code: 'email_format' },
  otp: { pattern: new RegExp(`^\\d{${EMAIL_CODE.digits}}$`), code: 'six_digits' },
  password: { pattern: /./, code: 'required' },
};

/** The fault of one field of a sign-in form, if it has one. */
export function signInFault(field, text) {
  const { pattern, code } = FIELDS[field] ?? FILLED_IN;
  return pattern.test(text) ? undefined : { code };
}
