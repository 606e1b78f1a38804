import { refetch } from '../queryClient';

export const adminEvents = {
  'resort.update': () => refetch(['resort']),
  'stay.erased': () => refetch([]),
  'menu.update': () => refetch(['catalogue']),
  'calendar.update': () => refetch(['catalogue']),
  'order.status': () => refetch(['roomCharges']),
};
