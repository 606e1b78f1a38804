import { cacheNeeds } from '../dietary/guest';
import { STAFF_DIETARY } from '../dietary/staff';
import { refetch } from '../queryClient';

export const dietaryEvents = {
  'guest.dietary'(record) {
    cacheNeeds(record);
    refetch(STAFF_DIETARY);
  },
  'stay.update': () => refetch(STAFF_DIETARY),
};
