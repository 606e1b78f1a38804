import { routes as bookings } from './bookings.js';
import { routes as catalogue } from './catalogue.js';
import { routes as charges } from './charges.js';
import { routes as dietary } from './dietary.js';
import { routes as guide } from './guide.js';
import { routes as imports } from './imports.js';
import { routes as inbox } from './inbox.js';
import { routes as menu } from './menu.js';
import { routes as messages } from './messages.js';
import { routes as notices } from './notices.js';
import { routes as operations } from './operations.js';
import { routes as orders } from './orders.js';
import { routes as photos } from './photos.js';
import { routes as reports } from './reports.js';
import { routes as requests } from './requests.js';
import { routes as resort } from './resort.js';
import { routes as signIn } from './signIn.js';
import { routes as stays } from './stays.js';
import { routes as translations } from './translations.js';
import { routes as villas } from './villas.js';

/** Every HTTP route and socket event. docs/develop/adding-a-feature.md describes an entry. */
export const routes = [
  ...resort,
  ...translations,
  ...photos,
  ...notices,
  ...signIn,
  ...menu,
  ...dietary,
  ...charges,
  ...messages,
  ...requests,
  ...villas,
  ...orders,
  ...bookings,
  ...guide,
  ...catalogue,
  ...stays,
  ...inbox,
  ...imports,
  ...reports,
  ...operations,
].map((entry) => {
  const [method, path] = entry.route.split(' ');
  return { ...entry, method, path };
});
