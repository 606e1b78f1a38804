import { placesLeft } from '@concierge/rules/bookings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { guestsOf, joined, preferenceOf, whoIsGoing } from '../words';

/** Gives a block's `{look, lines}`, the lines in falling order of importance. */
export function useBlockWords(day) {
  const { t } = useTranslation();
  const format = useFormat();

  function stateOf(bookings) {
    if (bookings.some(({ id }) => day.toMove.some((each) => each.id === id)))
      return { look: 'danger', says: t('bookings.calendar.moveOrCancel') };
    if (bookings.some(({ status }) => status === 'requested'))
      return { look: 'warning', says: t('bookings.calendar.toConfirm') };
    if (bookings.length === 0) return { look: 'free' };
    if (bookings.every(({ status }) => status === 'completed'))
      return { look: 'over', says: t('bookings.status.completed') };
    return { look: 'booked' };
  }

  function companyOf({ id, groupId, start }) {
    const names = day.bookings
      .filter((other) => groupId && other.groupId === groupId && other.id !== id)
      .filter((other) => other.start === start && other.status !== 'cancelled')
      .map((other) => whoIsGoing(t, other));
    return names.length > 0 && t('bookings.with', { name: names.join(', ') });
  }

  const describers = {
    opening: ({ start }) => ({ look: 'free', lines: [`+ ${format.time(start)}`] }),

    appointment(booking) {
      const { look, says } = stateOf([booking]);
      const extras = joined(companyOf(booking), preferenceOf(t, booking));
      return { look, lines: [guestsOf(t, booking), joined(says, booking.resourceName), extras] };
    },

    departure(slot) {
      const time = format.time(slot.start);
      if (slot.closedReason)
        return {
          look: 'over',
          lines: [joined(time, t('bookings.status.cancelled')), slot.closedReason],
        };

      const { look, says } = stateOf(slot.bookings);
      const count = slot.bookings.reduce((sum, { partySize }) => sum + partySize, 0);
      const places = joined(
        count > 0 && t('bookings.guests', { count }),
        slot.hasRoom && t('bookings.left', { left: placesLeft(slot) }),
      );
      const names = slot.bookings.map((booking) => whoIsGoing(t, booking)).join(', ');
      return { look, lines: [joined(time, places), joined(says, slot.staffName), names] };
    },
  };

  return function describe(block) {
    const { look, lines } = describers[block.kind](block);
    return { look, lines: lines.filter(Boolean) };
  };
}
