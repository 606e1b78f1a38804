import { useThreads } from '../../api/threads';

export function useUnreadCount() {
  const { data: threads = [] } = useThreads();
  return threads.reduce((sum, thread) => sum + thread.unreadGuest, 0);
}
