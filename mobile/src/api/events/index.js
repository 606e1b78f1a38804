import { bookingsEvents } from './bookings';
import { adminEvents } from './catalogue';
import { dietaryEvents } from './dietary';
import { menuEvents } from './menu';
import { messagingEvents } from './messages';
import { noticesEvents } from './notices';
import { kitchenEvents } from './orders';
import { identityEvents } from './stays';

/** Each table maps an event to the cached queries that it updates. */
export const eventTables = [
  adminEvents,
  bookingsEvents,
  dietaryEvents,
  identityEvents,
  kitchenEvents,
  menuEvents,
  messagingEvents,
  noticesEvents,
];
