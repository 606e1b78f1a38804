import { resortText } from '../../stores/glossary';
import { givenName } from '../../utils/givenName';

const notice = (words, details, { t, format }, ...lines) => ({
  tone: 'warning',
  title: t(`bookings.notices.${words}`, {
    name: resortText(details.resourceName),
    when: format.dateTime(details.start),
  }),
  message: [details.names.map(givenName).join(', '), ...lines, details.reason]
    .filter(Boolean)
    .join(' · '),
  path: '/bookings',
});

export const bookingNotices = {
  booking_cancelled: (details, words) =>
    notice(
      'cancelled',
      details,
      words,
      details.cause && words.t(`bookings.notices.${details.cause}`),
    ),

  booking_missed: (details, words) => notice('missed', details, words),

  booking_moved(details, words) {
    const { t, format } = words;
    const { from, start, staffName: name, staffGender } = details;
    const host = staffGender
      ? `bookings.notices.withGender.${staffGender}`
      : 'bookings.notices.with';
    return notice(
      from === start ? 'newHost' : 'moved',
      details,
      words,
      from !== start && t('bookings.notices.movedFrom', { when: format.dateTime(from) }),
      name && t(host, { name }),
    );
  },
};
