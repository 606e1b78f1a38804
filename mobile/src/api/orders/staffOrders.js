import { useQuery } from '@tanstack/react-query';
import { api } from '../client';
import { postOrder } from './placing';

export const DINERS = ['diners'];

/** `{ guest, party, stay, spots }`. Not every department hears of new needs, so it is read afresh. */
export const useDiner = (guestId) =>
  useQuery({
    queryKey: [...DINERS, guestId],
    queryFn: async () => (await api.get(`/staff/diners/${encodeURIComponent(guestId)}`)).data,
    staleTime: 0,
    meta: { persist: false },
  });

export const sendStaffOrder = (order, { guestId, clientId }) =>
  postOrder('/staff/orders', order, { guestId, clientId, partyKey: DINERS });
