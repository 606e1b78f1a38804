import { useWaitingWork } from '../../../api/inbox';
import { useMenu } from '../../../api/menu';
import { useBoard } from '../../../api/orders/tickets';
import { useRooms } from '../../../api/villas';
import { useChosenOutlets } from '../../../stores/boardFilter';
import { usePerson } from '../../../stores/session';
import { useInbox } from '../../inbox/useInbox';

// A call is `{ id, place, since }`: one piece of waiting work, and the tool in which it is done.
// Its id changes when there is more to it, such as a second message.

function useTicketCalls(department) {
  const all = useMenu().data?.outlets ?? [];
  const own = all.filter((outlet) => outlet.department === department);
  const chosen = useChosenOutlets(department === 'front' ? all : own);
  const board = useBoard({ enabled: own.length > 0 });

  const isHeard = (ticket) =>
    ticket.department === department &&
    (chosen.length === 0 || chosen.some(({ id }) => id === ticket.outletId));
  const calls = (board.data?.tickets ?? [])
    .filter((ticket) => isHeard(ticket) && (ticket.status === 'placed' || ticket.dietaryAlert))
    .map(({ id, dueAt }) => ({ id, place: 'board', since: dueAt, isUrgent: true }));
  return { calls, isBehind: board.isRefetchError };
}

function useInboxCalls(department) {
  const { overdue = [], waiting = [] } = useInbox().data ?? {};
  return [...overdue, ...waiting].map(({ key, since, thread, request }) => ({
    id: `${key} ${thread?.messageCount ?? request?.updatedAt}`,
    place: request && department === 'housekeeping' ? 'rooms' : 'inbox',
    since,
  }));
}

function useCleaningCalls(department) {
  const { data: villas = [] } = useRooms({ enabled: department === 'housekeeping' });
  return villas
    .filter(({ roomStatus }) => roomStatus === 'clean_requested')
    .map(({ id, roomStatusAt }) => ({ id, place: 'rooms', since: roomStatusAt, canWait: true }));
}

function useBookingCalls() {
  const requests = useWaitingWork().data?.bookingRequests ?? [];
  return requests.map(({ id, since }) => ({ id, place: 'calendar', since }));
}

/** All that waits for this member of staff, longest first, and whether some could not be fetched. */
export function useCalls() {
  const { department } = usePerson();
  const { calls, isBehind } = useTicketCalls(department);
  const all = [
    ...calls,
    ...useInboxCalls(department),
    ...useCleaningCalls(department),
    ...useBookingCalls(),
  ];
  return { calls: all.sort((a, b) => Date.parse(a.since) - Date.parse(b.since)), isBehind };
}
