import { MENU } from '../menu';
import { keepOrder, ORDER_CONFLICTS } from '../orders/orders';
import { refetch } from '../queryClient';

export const menuEvents = {
  'menu.update': () => [MENU, ORDER_CONFLICTS].forEach((key) => refetch(key)),
  'guest.dietary': () => refetch(ORDER_CONFLICTS),
  'stay.update': () => refetch(ORDER_CONFLICTS),
  'order.status': (order, person) => order.guestId === person.id && keepOrder(order),
};
