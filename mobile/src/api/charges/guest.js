import { useQuery } from '@tanstack/react-query';
import { api } from '../client';

export const CHARGES = ['charges'];

/** `{ charges, totalIdr }`. Fetched on every visit: no event tells of a companion's orders. */
export const useCharges = () =>
  useQuery({
    queryKey: CHARGES,
    queryFn: async () => (await api.get('/charges')).data,
    staleTime: 0,
  });
