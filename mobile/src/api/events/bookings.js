import { refetch, updateCached, upsert } from '../queryClient';

export function onBookingChanged(booking) {
  updateCached(['bookings'], (bookings) => upsert(bookings, booking));
  refetch(['slots']);
  return refetch(['calendar']);
}

export const bookingsEvents = {
  'booking.update': onBookingChanged,
  // Which times are offered depends on the day of check-out.
  'stay.update': () => refetch(['slots']),
};
