import { adminEvents } from './admin';
import { bookingsEvents } from './bookings';
import { dietaryEvents } from './dietary';
import { identityEvents } from './identity';
import { kitchenEvents } from './kitchen';
import { menuEvents } from './menu';
import { messagingEvents } from './messaging';
import { noticesEvents } from './notices';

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
