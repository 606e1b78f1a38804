import { DAY, resortDate, resortMoment } from './resortTime.js';

export const STAY_STATUSES = ['booked', 'in_house', 'checked_out', 'cancelled'];

/** The statuses in which a stay takes up its villa and its guests can sign in. */
export const LIVE_STATUSES = ['booked', 'in_house'];

export const isLive = (stay) => LIVE_STATUSES.includes(stay.status);

export const checkOutTime = (stay, utcOffset) => resortMoment(stay.checkOut, '12:00', utcOffset);

export const hasAccessEnded = (stay, now, utcOffset) => now >= checkOutTime(stay, utcOffset) + DAY;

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

/**
 * Which of one villa's stays holds it now. A stay in house comes before one that is only booked.
 * Among equals the first to arrive keeps the villa until it is due out, so that a check-out which
 * the desk forgot does not shut out the next guest.
 */
export function villaHolder(stays, now, utcOffset) {
  const today = resortDate(now, utcOffset);
  const begun = stays
    .filter((stay) => isLive(stay) && stay.checkIn <= today)
    .filter((stay) => !hasAccessEnded(stay, now, utcOffset))
    .sort((a, b) => Date.parse(a.checkIn) - Date.parse(b.checkIn) || (a.id < b.id ? -1 : 1));

  const inHouse = begun.filter((stay) => stay.status === 'in_house');
  return inHouse.length > 0
    ? (inHouse.find((stay) => today <= stay.checkOut) ?? inHouse.at(-1))
    : (begun.find((stay) => now < checkOutTime(stay, utcOffset)) ?? begun.at(-1));
}
