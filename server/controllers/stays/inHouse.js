import { keyBy } from '@concierge/rules/groupBy';
import { canSignIn, hasAccessEnded, isLive } from '@concierge/rules/guests/stay';
import { resortDate } from '@concierge/rules/resortTime';
import { byText } from '@concierge/rules/sorting';

import { listStaysOnIsland } from '../../models/dietary.js';
import { findGuestsOfStays } from '../../models/guests/guests.js';

/** The guests whom staff can act for, by villa: those who can sign in, and so will see it. */
export async function listInHouseGuests(ctx) {
  const [now, { utcOffset }] = [ctx.now(), ctx.resort];
  const stays = await listStaysOnIsland(ctx.db, resortDate(now, utcOffset));
  const present = stays.filter((stay) => isLive(stay) && !hasAccessEnded(stay, now, utcOffset));
  const staysById = keyBy(present);
  const guests = await findGuestsOfStays(ctx.db, [...staysById.keys()]);
  return {
    guests: guests
      .filter(canSignIn)
      .map(({ id, name, lastName, language, reservationId }) => {
        const { villaNumber, checkIn, checkOut } = staysById.get(reservationId);
        return { id, name, lastName, language, reservationId, villaNumber, checkIn, checkOut };
      })
      .sort(byText('villaNumber')),
  };
}
