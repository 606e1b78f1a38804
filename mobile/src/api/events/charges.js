import { CHARGES } from '../charges/guest';
import { refetch } from '../queryClient';

export const chargesEvents = {
  'charge.new'() {
    refetch(CHARGES);
    refetch(['roomCharges']);
  },
  // A statement names the orders that are still open.
  'order.status': () => refetch(['roomCharges', 'statement']),
};
