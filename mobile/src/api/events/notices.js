import { announcementKey, noticesKey } from '../notices';
import { refetch } from '../queryClient';

export const noticesEvents = {
  'notice.update': () => refetch(noticesKey),
  'announcement.update': () => refetch(announcementKey),
};
