import { refetch } from '../queryClient';

export const catalogueEvents = {
  'menu.update': () => refetch(['catalogue']),
  'calendar.update': () => refetch(['catalogue']),
};
