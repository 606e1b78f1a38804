import { useThreads } from '../../api/messages';
import { useRequests } from '../../api/requests';

const oldestFirst = (rows) => rows.sort((a, b) => Date.parse(a.since) - Date.parse(b.since));

/** A thread in which nothing waits but an open request would only repeat that request's card. */
const standsFor = ({ id, status }, { lastMessage, lastMessageAt, waitingSince }) =>
  status === 'open' && id === lastMessage.requestId && waitingSince === lastMessageAt;

function sortInbox(threads, requests) {
  const threadRows = threads
    .filter((thread) => !requests.some((request) => standsFor(request, thread)))
    .map((thread) => ({ key: thread.id, since: thread.waitingSince, thread }));
  const requestRows = (status) =>
    requests
      .filter((request) => request.status === status)
      .map((request) => ({ key: request.id, since: request.createdAt, request }));

  return {
    waiting: oldestFirst([...requestRows('open'), ...threadRows.filter(({ since }) => since)]),
    inProgress: oldestFirst(requestRows('in_progress')),
    answered: threadRows.filter(({ since }) => !since),
  };
}

/** The department's threads and requests as one query, whose data is rows by section. */
export function useInbox() {
  const threads = useThreads();
  const requests = useRequests();
  const missing = [threads, requests].find(({ data }) => !data);
  return missing ?? { data: sortInbox(threads.data, requests.data) };
}
