import { useMutation } from '@tanstack/react-query';
import { api } from '../client';
import { refetch } from '../queryClient';
import { useFreshRead } from '../reading';

export const healthKey = ['health'];

export const useHealth = () => useFreshRead(healthKey, '/staff/health', { field: 'problems' });

/** Sends the problem back as it was shown, so that a newer one is not answered unseen. */
export const useAnswerProblem = (path, problem) =>
  useMutation({
    mutationFn: () => api.post(`/staff/health/${path}`, problem),
    onSettled: () => void refetch(healthKey),
  });
