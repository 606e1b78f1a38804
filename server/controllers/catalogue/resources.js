import { resourceSchema } from '@concierge/rules/catalogue/records';
import { toInstant } from '@concierge/rules/resortTime';

import { bookedToCome, resizeSlotsToCome } from '../../models/catalogue.js';
import { announceCalendarChange } from '../bookings/bookingChanges.js';
import { checkPhoto, inTheWay, isBeingArchived, recordSaver } from './saveRecords.js';
import { requireRoomFor } from './slots.js';

async function checkBookings({ db, now }, resource, before) {
  const { places, fullest } = await bookedToCome(db, toInstant(now()), { resourceId: resource.id });
  if (places > 0 && (isBeingArchived(resource, before) || resource.type !== before.type)) {
    throw inTheWay('resource_booked', { count: places });
  }
  if (resource.capacity < before.capacity) requireRoomFor(fullest, resource.capacity);
}

export const saveResources = recordSaver({
  table: 'resources',
  schema: resourceSchema,
  isOrdered: true,
  afterwards: announceCalendarChange,
  prepare: (tx) => async (resource, before) => {
    await checkPhoto(tx.db, resource, before);
    if (!before) return resource;

    await checkBookings(tx, resource, before);
    if (resource.capacity !== before.capacity)
      await resizeSlotsToCome(tx.db, toInstant(tx.now()), resource, before.capacity);
    return resource;
  },
});
