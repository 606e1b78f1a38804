export const useUnreadCount = () => 0;
