import { randomUUID } from 'node:crypto';

import { findRow } from '../../models/rows.js';
import { at, ids, sampleResort } from './sampleResort.js';
import { resortFor } from './startResort.js';

const slot = (key, resource, days, from, until, capacity, therapist) => ({
  id: ids[key],
  resourceId: ids[resource],
  start: at(days, from),
  end: at(days, until),
  capacity,
  staffId: therapist && ids[therapist],
});

/** The sample resort with a fuller calendar. Anna checks out on day 3. */
export function spaResort() {
  const file = sampleResort();
  const [snorkelling, massage] = file.resources;
  file.resources.push(
    { ...snorkelling, id: ids.dive, name: 'Discovery dive', capacity: 2, needsApproval: true },
    { ...massage, id: ids.facial, name: 'Facial', durationMin: 60, priceIdr: 600_000 },
  );
  file.slots.push(
    slot('snorkelToNoon', 'snorkelling', 3, '10:00', '12:00', 8),
    slot('snorkelPastNoon', 'snorkelling', 3, '10:30', '12:30', 8),
    slot('diveInTwoDays', 'dive', 2, '08:00', '10:00', 2),
    slot('facial1500', 'facial', 1, '15:00', '16:00', 1, 'spa'),
    slot('facial1500Gede', 'facial', 1, '15:00', '16:00', 1, 'therapist'),
    slot('facial1530', 'facial', 1, '15:30', '16:30', 1, 'spa'),
    slot('facial1600', 'facial', 1, '16:00', '17:00', 1, 'spa'),
  );
  return file;
}

export const book = (guest, slotKey, more) =>
  guest.post('/bookings', { clientId: randomUUID(), slotId: ids[slotKey], partySize: 1, ...more });

export async function offered(guest, resourceKey) {
  const { body } = await guest.get(`/slots?resourceId=${ids[resourceKey]}`).expect(200);
  return body.slots.map(({ id }) => id);
}

export const placesTaken = async (resort, slotKey) =>
  (await findRow(resort.db, 'slots', ids[slotKey])).booked;

export const bookFor = (staff, guestKey, slotKey, more) =>
  staff.post('/staff/bookings', {
    clientId: randomUUID(),
    guestId: ids[guestKey],
    slotId: ids[slotKey],
    partySize: 1,
    ...more,
  });

export const noticesOf = async (guest) =>
  (await guest.get('/notices')).body.notices.map(({ kind, details }) => [kind, details.reason]);

/** The spa resort, with everyone who books signed in. */
export async function openSpa(t) {
  const resort = await resortFor(t, spaResort());
  const callers = { resort };
  for (const key of ['anna', 'jonas', 'ren', 'spa', 'activities', 'front', 'admin'])
    callers[key] = await resort.as(key);
  return callers;
}
