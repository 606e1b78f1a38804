import { attendeeIdsOf } from '@concierge/rules/bookings';
import { givenName } from '../../utils/givenName';
import { guestLabel } from '../../utils/guestLabel';

// A booking saved by an earlier release has no `attendees`.
const attendeesOf = (booking) => booking.attendees ?? [];

/** "Anna, Jonas +2", or "4 guests" when nobody is named. */
export function whoIsGoing(t, booking, { inFull } = {}) {
  const names = attendeesOf(booking).map((person) =>
    inFull || person.isErased ? guestLabel(t, person) : givenName(person.name),
  );
  if (names.length === 0) return t('bookings.guests', { count: booking.partySize });
  const others = booking.partySize - names.length;
  return names.join(', ') + (others > 0 ? ` +${others}` : '');
}

/** For a guest's own eyes: nothing when it is only them. */
export const companyOf = (t, booking, guestId) =>
  (booking.partySize > 1 || attendeeIdsOf(booking)[0] !== guestId) && whoIsGoing(t, booking);

/** For staff, who also need to know whose booking it is when nobody is named. */
export function guestsOf(t, booking, options) {
  const booker = { name: booking.guestName, isErased: booking.isGuestErased };
  const attendees = attendeesOf(booking).length > 0 ? booking.attendees : [booker];
  const villa = t('common.villa', { number: booking.villaNumber });
  return `${whoIsGoing(t, { ...booking, attendees }, options)} · ${villa}`;
}

export const preferenceOf = (t, { therapistGender }) =>
  therapistGender && t(`bookings.askedFor.${therapistGender}`);

export const joined = (...parts) => parts.filter(Boolean).join(' · ');
