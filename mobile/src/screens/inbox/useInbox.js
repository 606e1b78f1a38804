import { useWaitingWork } from '../../api/inbox';
import { useThreads } from '../../api/messages';
import { useRequests } from '../../api/requests';
import { usePerson } from '../../stores/session';

const oldestFirst = (rows) => rows.sort((a, b) => Date.parse(a.since) - Date.parse(b.since));

/** Such a thread would only repeat the request's card, or outlast it. */
const endsInRequest = ({ lastMessage, askedAt }) => lastMessage.requestId && !askedAt;

const threadRow = (thread) => ({ key: thread.id, since: thread.waitingSince, thread });

function sortInbox(department, threads, requests, overdueWork) {
  const isOwn = (thread) => thread.department === department;
  const late = threads.filter(({ isOverdue }) => isOverdue);
  const threadRows = threads
    .filter((thread) => (isOwn(thread) ? !endsInRequest(thread) : !thread.isOverdue))
    .map(threadRow);
  const requestRows = (status) =>
    requests
      .filter((request) => request.status === status)
      .map((request) => ({ key: request.id, since: request.createdAt, request }));
  const workRows = overdueWork
    .filter(({ threadId }) => !late.some(({ id }) => id === threadId))
    .map((work) => ({ key: work.id, since: work.since, work }));

  return {
    overdue: oldestFirst([...late.map(threadRow), ...workRows]),
    waiting: oldestFirst([...requestRows('open'), ...threadRows.filter(({ since }) => since)]),
    inProgress: oldestFirst(requestRows('in_progress')),
    answered: threadRows.filter(({ since }) => !since),
  };
}

/** The department's threads and requests, and what others have left overdue, as rows by section. */
export function useInbox() {
  const { department } = usePerson();
  const threads = useThreads();
  const requests = useRequests();
  const overdueWork = useWaitingWork().data?.overdue ?? [];
  const missing = [threads, requests].find(({ data }) => !data);
  return missing ?? { data: sortInbox(department, threads.data, requests.data, overdueWork) };
}
