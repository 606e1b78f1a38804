import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshPerson } from '../stores/session';
import { api } from './client';
import { refetch, updateCached } from './queryClient';
import { useRead } from './reading';

export const meKey = ['me'];
export const devicesKey = ['devices'];

async function fetchMe() {
  const me = (await api.get('/me')).data;
  // The desk may have corrected the guest's name.
  refreshPerson(me);
  return me;
}

export const useMe = () => useQuery({ queryKey: meKey, queryFn: fetchMe });

export async function saveContact(contact) {
  const guest = (await api.patch('/guest/contact', contact)).data;
  updateCached(meKey, (me) => ({ ...me, guest }));
}

export const useDevices = () =>
  useRead(devicesKey, '/guest/devices', { field: 'devices', staleTime: 0 });

export const useSignOutDevice = () =>
  useMutation({
    mutationFn: (id) => api.delete(`/guest/devices/${id}`),
    onSettled: () => refetch(devicesKey),
  });
