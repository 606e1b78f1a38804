import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client';
import { useFreshOnScreen } from '../onScreen';
import { refetch } from '../queryClient';

export const healthKey = ['health'];

export const useHealth = () =>
  useQuery({
    ...useFreshOnScreen(),
    queryKey: healthKey,
    queryFn: async () => (await api.get('/staff/health')).data.problems,
  });

/** Sends the problem back as it was shown, so that a newer one is not answered unseen. */
export const useAnswerProblem = (path, problem) =>
  useMutation({
    mutationFn: () => api.post(`/staff/health/${path}`, problem),
    onSettled: () => void refetch(healthKey),
  });
