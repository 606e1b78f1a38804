import { DAY, resortDate, resortMoment } from '../resortTime.js';

export const STAY_STATUSES = ['booked', 'in_house', 'checked_out', 'cancelled'];

/** The statuses in which a stay takes up its villa and its guests can sign in. */
export const LIVE_STATUSES = ['booked', 'in_house'];

export const isLive = (stay) => LIVE_STATUSES.includes(stay.status);

export const checkOutTime = (stay, utcOffset) => resortMoment(stay.checkOut, '12:00', utcOffset);

/** The day of check-out: the one on the reservation, unless the stay was checked out sooner. */
export function lastDay({ checkOut, checkedOutAt }, utcOffset) {
  const left = checkedOutAt && resortDate(Date.parse(checkedOutAt), utcOffset);
  return left && left < checkOut ? left : checkOut;
}

export const hasAccessEnded = (stay, now, utcOffset) =>
  now >= checkOutTime({ checkOut: lastDay(stay, utcOffset) }, utcOffset) + DAY;

/** The earliest check-out date of a stay whose access has not ended. */
export const earliestOpenCheckOut = (now, utcOffset) => resortDate(now - DAY / 2, utcOffset);

export function isOpenForSignIn(stay, now, utcOffset) {
  const today = resortDate(now, utcOffset);
  return isLive(stay) && stay.checkIn <= today && today <= stay.checkOut;
}

export const canSignIn = (guest) => guest.maySignIn && !guest.isChild && !guest.removed;

/** One stay may arrive on the day that another leaves. */
export const shareANight = (one, other) =>
  one.checkIn < other.checkOut && other.checkIn < one.checkOut;

/** The nights that a stay needs from `today` on. One that moves villa leaves its past behind. */
export const nightsAhead = ({ checkIn, checkOut }, today) => ({
  checkIn: checkIn > today ? checkIn : today,
  checkOut,
});

const turnOf = ({ checkOut, checkIn, id }) => `${checkOut} ${checkIn} ${id}`;

/**
 * Which of one villa's stays is in it now. A stay in house remains until the desk checks it out,
 * however late that is. Where nobody is checked in, the villa passes on at check-out time.
 */
export function villaOccupant(stays, now, utcOffset) {
  const today = resortDate(now, utcOffset);
  const begun = stays
    .filter((stay) => isLive(stay) && stay.checkIn <= today)
    .sort((a, b) => (turnOf(a) < turnOf(b) ? -1 : 1));

  return (
    begun.find((stay) => stay.status === 'in_house') ??
    begun.find((stay) => now < checkOutTime(stay, utcOffset)) ??
    begun.at(-1)
  );
}

/** The occupant, for as long as its access lasts. After that nobody holds the villa. */
export function villaHolder(stays, now, utcOffset) {
  const occupant = villaOccupant(stays, now, utcOffset);
  return occupant && !hasAccessEnded(occupant, now, utcOffset) ? occupant : undefined;
}

/** A guest may rename or remove someone whom they added, until the desk lets that person sign in. */
export const keepsCompanion = (guest, person) => person.addedBy === guest.id && !canSignIn(person);
