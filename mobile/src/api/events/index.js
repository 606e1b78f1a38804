import { bookingsEvents } from './bookings';
import { catalogueEvents } from './catalogue';
import { chargesEvents } from './charges';
import { dietaryEvents } from './dietary';
import { inboxEvents } from './inbox';
import { menuEvents } from './menu';
import { messagesEvents } from './messages';
import { noticesEvents } from './notices';
import { operationsEvents } from './operations';
import { ordersEvents } from './orders';
import { requestsEvents } from './requests';
import { resortEvents } from './resort';
import { staysEvents } from './stays';
import { translationsEvents } from './translations';
import { villasEvents } from './villas';

/** Each table maps an event to the cached queries that it updates. */
export const eventTables = [
  resortEvents,
  translationsEvents,
  noticesEvents,
  menuEvents,
  dietaryEvents,
  chargesEvents,
  messagesEvents,
  requestsEvents,
  villasEvents,
  ordersEvents,
  bookingsEvents,
  catalogueEvents,
  staysEvents,
  operationsEvents,
  inboxEvents,
];
