import { isOpen } from '@concierge/rules/orders/status';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { now } from '../../services/clock';
import { api } from '../client';
import { MENU } from '../menu';
import { queryClient, refetch } from '../queryClient';
import { useRead } from '../reading';

const BOARD = ['board'];
const DONE_TODAY = ['doneToday'];
const RETRY_MS = 3000;

// One long timer would miss a correction of the clock, or the time that a device spent asleep.
const CHECK_EVERY_MS = 2000;

/** No event says that a ticket for later has fallen due, so `refresh` is called while one has. */
function useRefreshWhenDue(later, refresh) {
  const due = Math.min(...(later ?? []).map(({ dueAt }) => Date.parse(dueAt)));

  useEffect(() => {
    if (due === Infinity) return undefined;
    const timer = setInterval(() => now() >= due && refresh(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [due, refresh]);
}

/** `board`, with any of `cards` that is newer than its own copy. */
function withNewer(board, cards) {
  const byId = new Map(cards.map((card) => [card.id, card]));
  const newest = (held) =>
    byId.get(held.id)?.orderVersion > held.orderVersion ? byId.get(held.id) : held;
  const [tickets, later] = [board.tickets.map(newest), board.later.map(newest)];
  return {
    tickets: tickets.filter(isOpen),
    later: later.filter(isOpen),
    finished: [...board.finished, ...[...tickets, ...later].filter((card) => !isOpen(card))],
  };
}

// On a slow link a tap may be answered while this is on its way, and must not be undone by it.
async function fetchBoard() {
  const { data } = await api.get('/staff/tickets');
  return withNewer(data, Object.values(queryClient.getQueryData(BOARD) ?? {}).flat());
}

const boardQuery = {
  queryKey: BOARD,
  queryFn: fetchBoard,
  refetchOnMount: 'always',
  // The event that asked for a failed fetch won't come again.
  refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
};

/** `{tickets, later, finished}`: the last are those that have only just left. */
export function useBoard(options) {
  const query = useQuery({ ...boardQuery, ...options });
  useRefreshWhenDue(query.data?.later, refreshTickets);
  return query;
}

export const prefetchBoard = () => queryClient.prefetchQuery(boardQuery);

export const useDoneToday = () =>
  useRead(DONE_TODAY, '/staff/tickets/done', { field: 'tickets', gcTime: 0 });

let refreshing = false;
let outOfDate = false;

/** One fetch at a time: in a rush, restarting it for each event would never let one finish. */
export async function refreshTickets() {
  outOfDate = true;
  if (refreshing) return;
  refreshing = true;
  while (outOfDate) {
    outOfDate = false;
    await Promise.all([refetch(BOARD), refetch(DONE_TODAY)]);
  }
  refreshing = false;
}

const useTicketChange = (send) =>
  useMutation({
    mutationFn: async (input) => (await send(input)).data,
    onSuccess: (card) =>
      queryClient.setQueryData(BOARD, (board) => board && withNewer(board, [card])),
    // A refusal means that this board is behind.
    onError: () => void refreshTickets(),
  });

export const useAdvanceTicket = (id) =>
  useTicketChange((status) => api.patch(`/staff/tickets/${id}`, { status }));

export const useAcknowledgeAlert = (id) =>
  useTicketChange((version) => api.post(`/staff/tickets/${id}/acknowledge`, { version }));

/** Takes `{ clientId, reason, lineId?, qty?, seenQty? }`, or `reasonCode` in place of `reason`. */
export const useVoidTicket = (id) =>
  useTicketChange((body) => api.post(`/staff/tickets/${id}/void`, body));

/** Takes `{ available, optionId? }`: the dish itself, or one of its options. */
export const useSetAvailable = (itemId) =>
  useMutation({
    mutationFn: ({ available, optionId }) =>
      api.patch(
        `/staff/menu-items/${itemId}`,
        optionId ? { options: [{ id: optionId, available }] } : { available },
      ),
    onSuccess: () => refetch(MENU),
  });
