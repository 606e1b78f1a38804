import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '../services/ids';
import { toastError } from '../stores/feedback';
import { api } from './client';
import { THREADS } from './messages';
import { refetch } from './queryClient';

export const WAITING_WORK = ['waitingWork'];

/** `{ bookingRequests, overdue }`: the department's own, and for the desk other departments'. */
export const useWaitingWork = () =>
  useQuery({ queryKey: WAITING_WORK, queryFn: async () => (await api.get('/staff/waiting')).data });

/** Fetched each time that it is shown, since not every change to it is announced to the reader. */
export const useThreadGuest = (threadId) =>
  useQuery({
    queryKey: ['threadGuest', threadId],
    queryFn: async () => (await api.get(`/staff/threads/${threadId}/guest`)).data,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

/** Takes the thread as it was shown, so that no message goes unread. */
export function usePassThread({ id, messageCount }) {
  const [clientId] = useState(newId);
  return useMutation({
    mutationFn: (department) =>
      api.post(`/staff/threads/${id}/pass`, { clientId, department, messageCount }),
    onError: toastError,
    onSettled: () => void refetch(THREADS),
  });
}
