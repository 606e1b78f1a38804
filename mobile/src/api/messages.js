import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { toastError } from '../stores/feedback';
import { usePerson } from '../stores/session';
import { api } from './client';
import { queryClient, refetch, updateCached, upsert } from './queryClient';
import { useRead } from './reading';

export const THREADS = ['threads'];
export const MESSAGES = ['messages'];
export const messagesKey = (threadId) => [...MESSAGES, threadId];

const messagesQuery = (threadId) =>
  infiniteQueryOptions({
    queryKey: messagesKey(threadId),
    queryFn: async ({ pageParam: before }) =>
      (await api.get(`/threads/${threadId}/messages`, { params: { before } })).data.messages,
    initialPageParam: null,
    getNextPageParam: (page) => (page.at(-1)?.position > 1 ? page.at(-1).id : null),
  });

const fetchGuestThreads = async () => (await api.get('/threads')).data.threads;

async function fetchStaffThreads() {
  const { threads, overdue = [], covered = [] } = (await api.get('/staff/threads')).data;
  return [...threads, ...overdue.map((thread) => ({ ...thread, isOverdue: true })), ...covered];
}

/** A guest's own threads, or a department's. The desk also gets those that it may step into. */
export function useThreads() {
  const isStaff = usePerson()?.role === 'staff';
  return useQuery({ queryKey: THREADS, queryFn: isStaff ? fetchStaffThreads : fetchGuestThreads });
}

/** Takes the thread as it was listed, so that a message that has come since keeps it waiting. */
export const useSettleThread = () =>
  useMutation({
    mutationFn: ({ id, messageCount }) => api.post(`/staff/threads/${id}/settle`, { messageCount }),
    onError: toastError,
    onSettled: () => void refetch(THREADS),
  });

export const SAVED_REPLIES = ['savedReplies'];

/** The department's own, or for an admin every department's. */
export const useSavedReplies = () =>
  useRead(SAVED_REPLIES, '/staff/saved-replies', { field: 'replies' });

const useSavedReplyChange = (mutationFn) =>
  useMutation({ mutationFn, onSuccess: () => refetch(SAVED_REPLIES) });

/** Takes `{ id, text }`, or `{ clientId, department, text }` for a new one. */
export const useSaveReply = () =>
  useSavedReplyChange(({ id, ...reply }) =>
    id ? api.patch(`/staff/saved-replies/${id}`, reply) : api.post('/staff/saved-replies', reply),
  );

export const useRemoveReply = () =>
  useSavedReplyChange((id) => api.delete(`/staff/saved-replies/${id}`));

const joinPages = ({ pages }) => pages.flat();

/** Newest first. A thread that nobody has started has no id. */
export const useMessages = (threadId) =>
  useInfiniteQuery({ ...messagesQuery(threadId), select: joinPages, enabled: Boolean(threadId) });

const updatePages = (threadId, update) =>
  updateCached(messagesKey(threadId), (data) => ({ ...data, pages: update(data.pages) }));

// A message can come twice, by reply and by event, and the later copy may have the older ticks.
function withMessage(pages, message) {
  if (pages.flat().some(({ id }) => id === message.id)) return pages;
  const [newest, ...older] = pages;
  return [[message, ...newest].sort((a, b) => b.position - a.position), ...older];
}

/** Lets a guest's open screen find the thread that their first message started. */
function startThread({ threadId, department, sentAt, ...lastMessage }) {
  const thread = { id: threadId, department, lastMessageAt: sentAt, unreadGuest: 0, lastMessage };
  queryClient.setQueryData(
    messagesKey(threadId),
    (data) => data ?? { pages: [[]], pageParams: [null] },
  );
  updateCached(THREADS, (threads) => upsert(threads, thread));
}

export function receiveMessage(message, person) {
  if (person.role === 'guest' && message.position === 1) startThread(message);
  updatePages(message.threadId, (pages) => withMessage(pages, message));
  refetch(THREADS);
}

export function receiveTicks({ threadId, messageIds, status, at }) {
  const stamp = (message) =>
    messageIds.includes(message.id)
      ? { ...message, deliveredAt: message.deliveredAt ?? at, [`${status}At`]: at }
      : message;
  updatePages(threadId, (pages) => pages.map((page) => page.map(stamp)));
  if (status === 'read') refetch(THREADS);
}
