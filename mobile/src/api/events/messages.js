import { receiveMessage, receiveTicks, SAVED_REPLIES, THREADS } from '../messages';
import { refetch } from '../queryClient';

export const messagesEvents = {
  'message.new': receiveMessage,
  'message.status': receiveTicks,
  'thread.settled': () => refetch(THREADS),
  'savedReply.update': () => refetch(SAVED_REPLIES),
  // A move changes the villa beside a name.
  'stay.update': () => refetch(THREADS),
};
