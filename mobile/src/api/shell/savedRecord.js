// After the stay the server answers nothing, so the phone must by then hold the guest's whole record.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { now } from '../../services/clock';
import { useLive } from '../../stores/connection';
import { useStayEnded } from '../../stores/session';
import { useBookings } from '../bookings';
import { useCharges } from '../charges/guest';
import { api } from '../client';
import { useMe } from '../guests';
import { wakeSocket } from '../live';
import { useMessages, useThreads } from '../messages';
import { useOrders } from '../orders/orders';
import { queryClient } from '../queryClient';
import { useRequests } from '../requests';

const AS_OF = ['savedAsOf'];
const ASK_IF_EXTENDED_MS = 10_000;

/** When the whole record was last known to be current, if it ever was. */
export const useSavedAsOf = () => useQuery({ queryKey: AS_OF, queryFn: now, enabled: false }).data;

function useEveryPage(query) {
  const { hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt } = query;
  const wantsMore = useLive() && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [wantsMore, dataUpdatedAt, fetchNextPage]);
  return query;
}

export const useKeptThread = (id) => void useEveryPage(useMessages(id));

/** Watches the record as an open screen would, so that events keep it current. Returns its threads. */
export function useKeptRecord() {
  const threads = useThreads();
  const parts = [
    threads,
    useMe(),
    useCharges(),
    useEveryPage(useOrders()),
    useBookings(),
    useRequests(),
  ];
  const isCurrent =
    useLive() &&
    parts.every((part) => part.isFetchedAfterMount && part.isSuccess && !part.isFetching);
  const lastChange = Math.max(...parts.map((part) => part.dataUpdatedAt));

  useEffect(() => {
    if (isCurrent) queryClient.setQueryData(AS_OF, now());
  }, [isCurrent, lastChange]);
  return threads.data ?? [];
}

async function resumeIfExtended() {
  await api.get('/auth/session');
  wakeSocket();
  return true;
}

/** An ended stay has no socket to hear of an extension, so it asks while the app is in front. */
export const useResumeIfExtended = () =>
  void useQuery({
    queryKey: ['isExtended'],
    queryFn: resumeIfExtended,
    enabled: useStayEnded(),
    refetchInterval: ASK_IF_EXTENDED_MS,
    gcTime: 0,
    meta: { persist: false },
  });
