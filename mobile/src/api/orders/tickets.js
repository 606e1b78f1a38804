import { isOpen } from '@concierge/rules/orders/status';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client';
import { MENU } from '../menu';
import { refetch, updateCached } from '../queryClient';

const TICKETS = ['tickets'];
const RETRY_MS = 3000;

export const useTickets = () =>
  useQuery({
    queryKey: TICKETS,
    queryFn: async () => (await api.get('/staff/tickets')).data.tickets,
    refetchOnMount: 'always',
    // The event that asked for a failed fetch won't come again.
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });

let refreshing = false;
let outOfDate = false;

/** One fetch at a time: in a rush, restarting it for each event would never let one finish. */
export async function refreshTickets() {
  outOfDate = true;
  if (refreshing) return;
  refreshing = true;
  while (outOfDate) {
    outOfDate = false;
    await refetch(TICKETS);
  }
  refreshing = false;
}

const showTicket = (ticket) =>
  updateCached(TICKETS, (tickets) =>
    tickets
      .map((held) =>
        held.id === ticket.id && held.orderVersion < ticket.orderVersion ? ticket : held,
      )
      .filter(isOpen),
  );

const useTicketChange = (send) =>
  useMutation({
    mutationFn: async (input) => (await send(input)).data,
    onSuccess: showTicket,
    // A refusal means that this board is behind.
    onError: () => void refreshTickets(),
  });

export const useAdvanceTicket = (id) =>
  useTicketChange((status) => api.patch(`/staff/tickets/${id}`, { status }));

export const useAcknowledgeAlert = (id) =>
  useTicketChange((version) => api.post(`/staff/tickets/${id}/acknowledge`, { version }));

/** Takes `{ reason, lineId? }`, or `reasonCode` in place of `reason`. */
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
