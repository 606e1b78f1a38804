import { WAITING_WORK } from '../inbox';
import { MESSAGES, messagesKey, THREADS } from '../messages';
import { refetch } from '../queryClient';
import { REQUESTS } from '../requests';

const refetchWaiting = () => refetch(WAITING_WORK);

export const inboxEvents = {
  'thread.passed': ({ threadId }) => [THREADS, messagesKey(threadId), REQUESTS].forEach(refetch),
  'overdue.update': () => [THREADS, MESSAGES, WAITING_WORK].forEach(refetch),
  'booking.update': refetchWaiting,
  'calendar.update': refetchWaiting,
};
