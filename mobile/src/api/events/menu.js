import { MENU } from '../menu';
import { keepOrder } from '../orders';
import { refetch } from '../queryClient';

export const menuEvents = {
  'menu.update': () => refetch(MENU),
  'order.status': (order, person) => order.guestId === person.id && keepOrder(order),
};
