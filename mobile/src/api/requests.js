import { nextRequestStatus } from '@concierge/rules/requests';
import { useMutation } from '@tanstack/react-query';
import { toastError } from '../stores/feedback';
import { usePerson } from '../stores/session';
import { api } from './client';
import { refetch, updateCached, upsert } from './queryClient';
import { useRead } from './reading';

export const REQUESTS = ['requests'];

/** A guest's own requests and their villa's restocks, or a department's unfinished ones. */
export function useRequests() {
  const path = usePerson()?.role === 'staff' ? '/staff/requests' : '/requests';
  return useRead(REQUESTS, path, { field: 'requests' });
}

export const receiveRequest = (request) =>
  updateCached(REQUESTS, (requests) => {
    // A slow reply can arrive after the event of a later change.
    const known = requests.find(({ id }) => id === request.id);
    return known?.updatedAt > request.updatedAt ? requests : upsert(requests, request);
  });

export const finishRestock = async (id, { clientId, charge }) =>
  receiveRequest(
    (await api.patch(`/staff/requests/${id}`, { status: 'done', clientId, charge })).data,
  );

export const useAdvanceRequest = ({ id, status }) =>
  useMutation({
    mutationFn: async () =>
      (await api.patch(`/staff/requests/${id}`, { status: nextRequestStatus(status) })).data,
    onSuccess: receiveRequest,
    onError(error) {
      toastError(error);
      refetch(REQUESTS);
    },
  });
