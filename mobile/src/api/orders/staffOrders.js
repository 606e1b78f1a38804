import { useRead } from '../reading';
import { postOrder } from './placing';

export const DINERS = ['diners'];

/** `{ guest, party, stay, spots }`. Not every department hears of new needs, so it is read afresh. */
export const useDiner = (guestId) =>
  useRead([...DINERS, guestId], `/staff/diners/${encodeURIComponent(guestId)}`, {
    staleTime: 0,
    meta: { persist: false },
  });

export const sendStaffOrder = (order, fields) =>
  postOrder('/staff/orders', order, { ...fields, partyKey: DINERS });
