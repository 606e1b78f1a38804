import { refetch, updateCached, upsert } from '../queryClient';

const refetchEach = (names) => names.forEach((name) => refetch([name]));

export function onBookingChanged(booking) {
  updateCached(['bookings'], (bookings) => upsert(bookings, booking));
  refetch(['slots']);
  return refetch(['calendar']);
}

export const onOfferChanged = () =>
  refetchEach(['calendar', 'slots', 'experiences', 'treatments', 'bookings']);

export const bookingsEvents = {
  'booking.update': onBookingChanged,
  'itinerary.update': () => refetchEach(['bookings', 'slots']),
  'calendar.update': onOfferChanged,
  // The times offered depend on the day of check-out, and the calendar names guests and villas.
  'stay.update': () => refetchEach(['slots', 'calendar', 'bookings']),
};
