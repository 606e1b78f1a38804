import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { updateCached } from './queryClient';

export const noticesKey = ['notices'];

/** What the guest has yet to see, newest first. */
export const useNotices = () =>
  useQuery({ queryKey: noticesKey, queryFn: async () => (await api.get('/notices')).data.notices });

export const useMarkNoticeSeen = (id) =>
  useMutation({
    mutationFn: () => api.post(`/notices/${id}/seen`),
    onSuccess: () =>
      updateCached(noticesKey, (notices) => notices.filter((each) => each.id !== id)),
  });
