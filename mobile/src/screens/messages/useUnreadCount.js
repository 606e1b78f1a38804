import { useThreads } from '../../api/messages';

export function useUnreadCount() {
  const { data: threads = [] } = useThreads();
  return threads.reduce((sum, thread) => sum + thread.unreadGuest, 0);
}
