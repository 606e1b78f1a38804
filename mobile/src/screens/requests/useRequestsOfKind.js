import { useRequests } from '../../api/requests';
import { useOutboxEntries } from '../../stores/outbox';

/** A guest's requests of one kind, newest first: those the server has, and those still to send. */
export function useRequestsOfKind(kind) {
  const query = useRequests();
  const requests = query.data?.filter((request) => request.kind === kind) ?? [];
  const unsent = useOutboxEntries('request')
    .filter(({ payload }) => payload.kind === kind)
    .filter((entry) => !requests.some(({ clientId }) => clientId === entry.id))
    .reverse();
  return { query, requests, unsent };
}
