import { receiveMessage, receiveTicks, THREADS } from '../messages';
import { refetch } from '../queryClient';

export const messagesEvents = {
  'message.new': receiveMessage,
  'message.status': receiveTicks,
  'thread.settled': () => refetch(THREADS),
  // A move changes the villa beside a name.
  'stay.update': () => refetch(THREADS),
};
