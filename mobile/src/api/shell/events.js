import { BOOKING_OFFERS, onBookingChanged } from '../bookings';
import { CHARGES } from '../charges/guest';
import { cacheNeeds } from '../dietary/guest';
import { STAFF_DIETARY } from '../dietary/staff';
import { devicesKey, meKey } from '../guests';
import { WAITING_WORK } from '../inbox';
import { MENU } from '../menu';
import {
  MESSAGES,
  messagesKey,
  receiveMessage,
  receiveTicks,
  SAVED_REPLIES,
  THREADS,
} from '../messages';
import { announcementKey, noticesKey } from '../notices';
import { healthKey } from '../operations/health';
import { ORDER_CONFLICTS, receiveOrder } from '../orders/orders';
import { DINERS } from '../orders/staffOrders';
import { refreshTickets } from '../orders/tickets';
import { refetch, refetchEach } from '../queryClient';
import { receiveRequest, REQUESTS } from '../requests';
import { staysKey } from '../stays';
import { TRANSLATIONS } from '../translations';
import { receiveRoom, ROOMS } from '../villas';

// A statement names the orders and bookings that are still open.
const STATEMENTS = ['roomCharges', 'statement'];

// Tickets and conflicts join an order to its party's needs, their villa and its dishes' allergens.
function refreshJoinedOrders() {
  refetchEach(ORDER_CONFLICTS, DINERS);
  refreshTickets();
}

/** What each event does to the cached queries. A handler takes its data, and who is signed in. */
export const eventHandlers = {
  'resort.update': () => refetch(['resort']),
  'translations.update': () => refetchEach(TRANSLATIONS, ['experiences'], ['treatments']),
  'notice.update': () => refetch(noticesKey),
  'announcement.update': () => refetch(announcementKey),
  'health.update': () => refetch(healthKey),

  'menu.update'() {
    refetchEach(MENU, ['catalogue']);
    refreshJoinedOrders();
  },
  'guest.dietary'(record) {
    cacheNeeds(record);
    refetchEach(STAFF_DIETARY, staysKey);
    refreshJoinedOrders();
  },
  'order.status'(order, person) {
    refetch(STATEMENTS);
    refreshTickets();
    if (order.guestId === person.id) receiveOrder(order);
  },
  'charge.new': () => refetchEach(CHARGES, ['roomCharges']),
  'charge.settled': () => refetch(['roomCharges']),

  'message.new': receiveMessage,
  'message.status': receiveTicks,
  'thread.settled': () => refetch(THREADS),
  'thread.passed': ({ threadId }) => refetchEach(THREADS, messagesKey(threadId), REQUESTS),
  'overdue.update': () => refetchEach(THREADS, MESSAGES, WAITING_WORK),
  'savedReply.update': () => refetch(SAVED_REPLIES),
  'request.update': receiveRequest,
  'room.status': receiveRoom,

  'booking.update'(booking) {
    onBookingChanged(booking);
    refetchEach(STATEMENTS, WAITING_WORK);
  },
  'itinerary.update': () => refetchEach(['bookings'], ['slots']),
  'calendar.update': () => refetchEach(...BOOKING_OFFERS, ['catalogue'], WAITING_WORK),

  'stay.update'(_, person) {
    refetch(person.role === 'guest' ? meKey : staysKey);
    // A move or a check-out changes the villa beside a name, and whose restocks a guest sees.
    refetchEach(STAFF_DIETARY, THREADS, REQUESTS, ROOMS);
    // The times offered depend on the day of check-out, and the calendar names guests and villas.
    refetchEach(['slots'], ['calendar'], ['bookings']);
    refreshJoinedOrders();
  },
  'device.update': (_, person) =>
    refetch(person.role === 'guest' ? devicesKey : [...staysKey, 'one']),
  'stay.erased': () => refetch([]),
};
