import { refetch } from '../queryClient';
import { receiveRequest, REQUESTS } from '../requests';

export const requestsEvents = {
  'request.update': receiveRequest,
  // A move or a check-out changes whose restocks a guest sees.
  'stay.update': () => refetch(REQUESTS),
};
