import { resourceSchema } from '@concierge/rules/catalogue/records';
import { MINUTE, toInstant } from '@concierge/rules/resortTime';

import { bookedToCome, resizeSlotsToCome, slotsToCome } from '../../models/catalogue.js';
import { updateMany } from '../../models/rows.js';
import { announceCalendarChange } from '../bookings/bookingChanges.js';
import { checkPhoto, inTheWay, isBeingArchived, recordSaver } from './saveRecords.js';
import { requireRoomFor } from './slots.js';

async function checkBookings({ db, now }, resource, before) {
  const { places, fullest } = await bookedToCome(db, toInstant(now()), { resourceId: resource.id });
  const isAltered = resource.type !== before.type || resource.durationMin !== before.durationMin;
  if (places > 0 && (isBeingArchived(resource, before) || isAltered)) {
    throw inTheWay('resource_booked', { count: places });
  }
  if (resource.capacity < before.capacity) requireRoomFor(fullest, resource.capacity);
}

const endAfter = ({ start }, { durationMin }) =>
  toInstant(Date.parse(start) + durationMin * MINUTE);

/** Slots that had the resource's usual length follow it; one given its own keeps that. */
async function retimeSlotsToCome({ db, now }, resource, before) {
  const slots = await slotsToCome(db, toInstant(now()), { resourceId: resource.id });
  const updates = slots
    .filter((slot) => slot.end === endAfter(slot, before))
    .map((slot) => [slot.id, { end: endAfter(slot, resource) }]);
  await updateMany(db, 'slots', updates);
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
    if (resource.durationMin !== before.durationMin) await retimeSlotsToCome(tx, resource, before);
    return resource;
  },
});
