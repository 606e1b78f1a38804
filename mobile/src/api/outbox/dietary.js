import { createDietaryKinds } from '../../services/dietaryOutbox';
import { api } from '../client';
import { cacheNeeds } from '../dietary';
import { meKey } from '../me';
import { refetch } from '../queryClient';

export const dietaryKinds = createDietaryKinds({
  api,
  onRecord(record) {
    cacheNeeds(record);
    // Reports change without moving the stamp, so a slow reply can't be told from a fresh one.
    refetch(meKey);
  },
});
