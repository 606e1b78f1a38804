import { hasAccessEnded } from '@concierge/rules/guests/stay';

import { findGuestWithStay } from '../../models/guests/guests.js';
import { findPerson } from '../../models/guests/parties.js';
import { conflict, found, invalid, notFound } from '../../refusal.js';

/** `{id, name, stay}`, as they are now. */
export async function loadGuest(db, guestId) {
  const { id, name, reservationId, ...stay } = found(await findGuestWithStay(db, { guestId }));
  return { id, name, stay: { id: reservationId, ...stay } };
}

async function requireGuest({ db, actor, now, resort }, guestId) {
  if (actor.type === 'guest') return loadGuest(db, actor.id);
  if (!guestId) throw invalid('guestId', 'guest_missing');

  const guest = await loadGuest(db, guestId);
  if (guest.stay.status === 'cancelled' || hasAccessEnded(guest.stay, now(), resort.utcOffset))
    throw conflict('stay_closed');
  return guest;
}

/**
 * Gives a use case `ctx.guest`, whom it is for: a guest themselves, or the one whom staff name in
 * `guestId`. Which staff may do so, the route says. Put it inside `once` or `transaction`, so that
 * the stay can't change under the write and a repeat is answered even after the stay.
 */
export const forGuest = (useCase) => async (ctx, input) =>
  useCase({ ...ctx, guest: await requireGuest(ctx, input?.guestId) }, input);

/** Who to record on a change: null when a guest made it, or nobody did. */
export const staffIdOf = ({ actor }) => (actor?.type === 'staff' ? actor.id : null);

/** Someone whose record the actor may keep: anyone for staff, their own party for a guest. */
export async function requirePerson({ db, actor }, id) {
  const person = found(await findPerson(db, { id }));
  if (actor.type === 'guest' && person.reservationId !== actor.stay.id) throw notFound();
  return person;
}
