import { useQuery } from '@tanstack/react-query';
import { api } from '../client';

export const CHARGES = ['charges'];

/** `{ charges, totalIdr }`. */
export const useCharges = () =>
  useQuery({
    queryKey: CHARGES,
    queryFn: async () => (await api.get('/charges')).data,
  });
