import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client';
import { downloadCsv } from '../downloadCsv';
import { refetch } from '../queryClient';
import { useFreshOnScreen, useFreshRead } from '../reading';

export const useUnpostedStays = () =>
  useFreshRead(['roomCharges', 'unposted'], '/staff/charges', { field: 'stays' });

export const useHeldStays = () =>
  useFreshRead(['roomCharges', 'held'], '/staff/held-charges', { field: 'stays' });

export const useSettleHeldCharges = (stayId) =>
  useMutation({
    mutationFn: (answer) => api.post(`/staff/held-charges/${stayId}`, answer),
    onSettled: () => void refetch(['roomCharges']),
  });

export const fetchStatement = async (stayId) =>
  (await api.get(`/staff/reservations/${stayId}/charges`)).data;

export const useStatement = (stayId) =>
  useQuery({
    ...useFreshOnScreen(),
    queryKey: ['roomCharges', 'statement', stayId],
    queryFn: () => fetchStatement(stayId),
  });

export const usePostings = () =>
  useInfiniteQuery({
    ...useFreshOnScreen(),
    queryKey: ['roomCharges', 'postings'],
    queryFn: async ({ pageParam }) =>
      (await api.get('/staff/postings', { params: { before: pageParam } })).data,
    initialPageParam: null,
    getNextPageParam: ({ postings, hasMore }) => (hasMore ? postings.at(-1).number : null),
    select: ({ pages }) => pages.flatMap((page) => page.postings),
  });

/** Refetches after a failure too: the change may have been made and only its reply lost. */
const change = (path, body) =>
  api
    .post(path, body)
    .then((reply) => reply.data)
    .finally(() => void refetch(['roomCharges']));

export const postCharges = (posting) => change('/staff/postings', posting);

export const addCharge = (stayId, charge) =>
  change(`/staff/reservations/${stayId}/charges`, charge);

export const downloadPosting = ({ id, number }) =>
  downloadCsv(`/staff/postings/${id}/csv`, `room-charges-${number}.csv`);
