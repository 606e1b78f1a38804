import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { api } from '../client';
import { MENU } from '../menu';
import { refetch } from '../queryClient';
import { useRead } from '../reading';

export const STAFF_DIETARY = ['staffDietary'];

export const useNeedsByVilla = () =>
  useRead([...STAFF_DIETARY, 'villas'], '/staff/dietary', { field: 'stays' });

const joinPages = ({ pages }) => ({
  guest: pages[0].guest,
  changes: pages.flatMap((page) => page.changes),
});

/** `{ guest, changes }` */
export const useGuestNeeds = (guestId) =>
  useInfiniteQuery({
    queryKey: [...STAFF_DIETARY, 'guest', guestId],
    queryFn: async ({ pageParam: before }) =>
      (await api.get(`/staff/guests/${guestId}/dietary`, { params: { before } })).data,
    initialPageParam: null,
    getNextPageParam: ({ changes, hasOlder }) => (hasOlder ? changes.at(-1).id : undefined),
    select: joinPages,
  });

const useWrite = (queryKey, write) =>
  useMutation({
    mutationFn: async (body) => (await write(body)).data,
    onSettled: () => refetch(queryKey),
  });

export const useRecordNeeds = (guestId) =>
  useWrite(STAFF_DIETARY, (edit) => api.patch(`/staff/guests/${guestId}/dietary`, edit));

export const useSettleReports = (guestId) =>
  useWrite(STAFF_DIETARY, (answer) => api.post(`/staff/guests/${guestId}/dietary/settle`, answer));

export const useReviewDish = (itemId) =>
  useWrite(MENU, (review) => api.patch(`/staff/menu-items/${itemId}`, review));
