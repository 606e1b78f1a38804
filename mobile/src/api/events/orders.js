import { refreshTickets } from '../orders/tickets';

// A card joins an order to its party's needs, their villa and its dishes' allergens.
export const kitchenEvents = {
  'order.status': refreshTickets,
  'guest.dietary': refreshTickets,
  'stay.update': refreshTickets,
  'menu.update': refreshTickets,
};
