import { receiveMessage, receiveTicks, THREADS } from '../messages';
import { refetch } from '../queryClient';
import { receiveRequest, REQUESTS } from '../requests';
import { receiveRoom } from '../villas';

export const messagingEvents = {
  'message.new': receiveMessage,
  'message.status': receiveTicks,
  'thread.settled': () => refetch(THREADS),
  'request.update': receiveRequest,
  'room.status': receiveRoom,
  // A move or a check-out changes whose restocks a guest sees, and the villa beside a name.
  'stay.update': () => [REQUESTS, THREADS].forEach(refetch),
};
