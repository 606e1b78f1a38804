import { ORDER_CONFLICTS, receiveOrder } from '../orders/orders';
import { DINERS } from '../orders/staffOrders';
import { refreshTickets } from '../orders/tickets';
import { refetch } from '../queryClient';

// Tickets and conflicts join an order to its party's needs, their villa and its dishes' allergens.
function refreshJoined() {
  refetch(ORDER_CONFLICTS);
  refetch(DINERS);
  refreshTickets();
}

export const ordersEvents = {
  'order.status'(order, person) {
    refreshTickets();
    if (order.guestId === person.id) receiveOrder(order);
  },
  'guest.dietary': refreshJoined,
  'stay.update': refreshJoined,
  'menu.update': refreshJoined,
};
