import { bookings } from './bookings.js';
import { catalogue } from './catalogue.js';
import { charges } from './charges.js';
import { common } from './common.js';
import { dietary } from './dietary.js';
import { imports } from './imports.js';
import { messages } from './messages.js';
import { operations } from './operations.js';
import { orders } from './orders.js';
import { requests } from './requests.js';
import { signIn } from './signIn.js';
import { stays } from './stays.js';
import { villas } from './villas.js';

/** Each fault's English, by its code, for the server's `message` and the app alike. */
export const ENGLISH = {
  ...bookings,
  ...catalogue,
  ...charges,
  ...common,
  ...dietary,
  ...imports,
  ...messages,
  ...operations,
  ...orders,
  ...requests,
  ...signIn,
  ...stays,
  ...villas,
};

/** The app's strings, `{language: {area: strings}}`, with these among the English. */
export const withRefusals = (strings) => ({
  ...strings,
  en: { refusals: { errors: ENGLISH }, ...strings.en },
});
