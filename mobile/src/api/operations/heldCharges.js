import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client';
import { useFreshOnScreen } from '../onScreen';
import { refetch } from '../queryClient';

export const useHeldCharges = () =>
  useQuery({
    ...useFreshOnScreen(),
    queryKey: ['roomCharges', 'held'],
    queryFn: async () => (await api.get('/staff/held-charges')).data.stays,
  });

export const useSettleHeldCharges = (stayId) =>
  useMutation({
    mutationFn: (isPosted) => api.post(`/staff/held-charges/${stayId}`, { isPosted }),
    onSettled: () => void refetch(['roomCharges']),
  });
