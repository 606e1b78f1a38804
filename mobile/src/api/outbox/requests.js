import { i18n } from '../../locales';
import { toast } from '../../stores/feedback';
import { MESSAGES, THREADS } from '../messages';
import { refetch } from '../queryClient';
import { receiveRequest } from '../requests';
import { postedTo } from './messages';

export const requestsKinds = {
  request: {
    ...postedTo('/requests'),
    onSent(request, entry) {
      receiveRequest(request);
      if (request.threadId) [THREADS, MESSAGES].forEach(refetch);
      if (request.clientId !== entry.id)
        toast(i18n.t(`requests.restock.${entry.payload.body ? 'noteAdded' : 'already'}`), 'info');
    },
  },
};
