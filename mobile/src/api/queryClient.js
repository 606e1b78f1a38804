import { QueryClient } from '@tanstack/react-query';

const mayPass = ({ status }) => status === 0 || status >= 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Events keep the cache current; this only covers a screen opened while the socket is down.
      staleTime: 30_000,
      // What was fetched stays readable offline until the session ends.
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && error.error !== 'timeout' && mayPass(error),
    },
    // Writes that can wait use the outbox. The rest fail at once, where the guest can see.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Cancels first, because a fetch already under way may have been answered before the change. */
export async function refetch(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export const refetchEach = (...keys) => keys.forEach((key) => refetch(key));

/** Changes what one query holds, if it holds anything. */
export function updateCached(queryKey, update) {
  queryClient.setQueryData(queryKey, (data) => (data === undefined ? undefined : update(data)));
  if (queryClient.isFetching({ queryKey, exact: true })) refetch(queryKey);
}

/** Replaces the record with the same id, or adds it first. */
export const upsert = (list, record) =>
  list.some(({ id }) => id === record.id)
    ? list.map((other) => (other.id === record.id ? record : other))
    : [record, ...list];
