import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { refetch, updateCached } from './queryClient';
import { useRead } from './reading';

export const noticesKey = ['notices'];

/** What the guest has yet to see, newest first. */
export const useNotices = () => useRead(noticesKey, '/notices', { field: 'notices' });

export const useMarkNoticeSeen = (id) =>
  useMutation({
    mutationFn: () => api.post(`/notices/${id}/seen`),
    onSuccess: () =>
      updateCached(noticesKey, (notices) => notices.filter((each) => each.id !== id)),
  });

export const announcementKey = ['announcement'];

/** The notice for all guests, or null. */
export const useAnnouncement = () =>
  useRead(announcementKey, '/announcement', { field: 'announcement' });

const useAnnouncementChange = (mutationFn) =>
  useMutation({ mutationFn, onSuccess: () => refetch(announcementKey) });

export const usePostAnnouncement = () =>
  useAnnouncementChange((announcement) => api.post('/staff/announcements', announcement));

export const useEndAnnouncement = () =>
  useAnnouncementChange((id) => api.delete(`/staff/announcements/${id}`));

export const useDismissAnnouncement = () =>
  useAnnouncementChange((id) => api.post(`/announcements/${id}/dismiss`));
