import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '../services/ids';
import { toastError } from '../stores/feedback';
import { api } from './client';
import { THREADS } from './messages';
import { refetch } from './queryClient';
import { useRead } from './reading';

export const WAITING_WORK = ['waitingWork'];

/** `{ bookingRequests, overdue }`: the department's own, and for the desk other departments'. */
export const useWaitingWork = () => useRead(WAITING_WORK, '/staff/waiting');

/** Fetched each time that it is shown, since not every change to it is announced to the reader. */
export const useThreadGuest = (threadId) =>
  useRead(['threadGuest', threadId], `/staff/threads/${threadId}/guest`, {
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
