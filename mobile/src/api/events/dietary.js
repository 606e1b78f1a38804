import { cacheNeeds } from '../dietary';
import { refetch } from '../queryClient';
import { STAFF_DIETARY } from '../staffDietary';

export const dietaryEvents = {
  'guest.dietary'(record) {
    cacheNeeds(record);
    refetch(STAFF_DIETARY);
  },
  'stay.update': () => refetch(STAFF_DIETARY),
};
