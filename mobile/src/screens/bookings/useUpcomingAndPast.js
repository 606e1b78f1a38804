import { isUpcoming } from '@concierge/rules/bookings';
import { compareAsc } from 'date-fns/compareAsc';
import { useBookings } from '../../api/bookings';
import { useNow } from '../../hooks/useNow';

/** The guest's bookings, each list starting with the one nearest to now. */
export function useUpcomingAndPast() {
  const query = useBookings();
  const now = useNow();
  const inOrder = [...(query.data ?? [])].sort((a, b) => compareAsc(a.start, b.start));
  return {
    query,
    upcoming: inOrder.filter((booking) => isUpcoming(booking, now)),
    past: inOrder.filter((booking) => !isUpcoming(booking, now)).reverse(),
  };
}
