import { CHARGES } from '../charges/guest';
import { refetch } from '../queryClient';

export const chargesEvents = {
  'charge.new'() {
    refetch(CHARGES);
    refetch(['roomCharges']);
  },
  'charge.settled': () => refetch(['roomCharges']),
  // A statement names the orders and bookings that are still open.
  'order.status': () => refetch(['roomCharges', 'statement']),
  'booking.update': () => refetch(['roomCharges', 'statement']),
};
