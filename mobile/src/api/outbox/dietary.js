import { i18n } from '../../locales';
import { createDietaryKinds } from '../../services/dietaryOutbox';
import { haptics } from '../../services/haptics';
import { toast } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import { api } from '../client';
import { cacheNeeds } from '../dietary/guest';
import { meKey } from '../guests';
import { refetch } from '../queryClient';

const isLastEdit = (entry) =>
  outbox.entries().every(({ id, kind }) => id === entry.id || kind !== entry.kind);

export const dietaryKinds = createDietaryKinds({
  api,
  onRecord(record, entry) {
    cacheNeeds(record);
    // Reports change without moving the stamp, so a slow reply can't be told from a fresh one.
    refetch(meKey);
    if (record.applied && isLastEdit(entry)) {
      toast(i18n.t('common.saved'));
      haptics.success();
    }
  },
});
