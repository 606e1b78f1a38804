import { byText } from '@concierge/rules/sorting';

/** A stay's status as the desk thinks of it today. */
export function standingOf({ status, checkIn, checkOut }, today) {
  // Guests can sign in and stay without anyone having checked them in.
  if (status === 'booked' && checkIn < today && checkOut === today) return 'leaving';
  if (status === 'booked' && checkIn <= today && today <= checkOut) return 'arriving';
  if (status === 'in_house' && checkOut === today) return 'leaving';
  if (status === 'in_house' && checkOut < today) return 'overdue';
  return status;
}

export const VIEWS = {
  all: () => true,
  arriving: (stay, today) => standingOf(stay, today) === 'arriving',
  inHouse: (stay) => stay.status === 'in_house',
  leaving: (stay, today) => ['leaving', 'overdue'].includes(standingOf(stay, today)),
  past: () => true,
};

const byVilla = byText('villaNumber');

/** Forgotten check-outs first, as each keeps guests out of a villa; then today's stays by villa. */
export function inDeskOrder(stays, today) {
  const dayOf = (stay) => {
    if (standingOf(stay, today) === 'overdue') return 0;
    return Math.max(Date.parse(stay.checkIn), Date.parse(today));
  };
  return [...stays].sort((a, b) => dayOf(a) - dayOf(b) || byVilla(a, b));
}

export const datesOf = (stay, format) =>
  `${format.day(stay.checkIn)} – ${format.day(stay.checkOut)}`;
