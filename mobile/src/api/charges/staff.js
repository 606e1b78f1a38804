import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { saveFile } from '../../services/download';
import { api } from '../client';
import { useFreshOnScreen } from '../onScreen';
import { refetch } from '../queryClient';

export const useUnpostedStays = () =>
  useQuery({
    ...useFreshOnScreen(),
    queryKey: ['roomCharges', 'unposted'],
    queryFn: async () => (await api.get('/staff/charges')).data.stays,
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

/** Refetches after a failure too: the posting may have been made and only its reply lost. */
export const postCharges = ({ clientId, reservationId }) =>
  api
    .post('/staff/postings', { clientId, reservationId })
    .then((reply) => reply.data)
    .finally(() => void refetch(['roomCharges']));

export async function downloadPosting({ id, number }) {
  const { data } = await api.get(`/staff/postings/${id}/csv`, { responseType: 'text' });
  // Decoding the reply drops the byte-order mark, without which Excel garbles accented names.
  const text = data.replace(/^\uFEFF?/, '\uFEFF');
  await saveFile({ name: `room-charges-${number}.csv`, mimeType: 'text/csv', text });
}
