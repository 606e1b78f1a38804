import { useQuery } from '@tanstack/react-query';
import { api } from './client';

export const useMe = () =>
  useQuery({ queryKey: ['me'], queryFn: async () => (await api.get('/me')).data });
