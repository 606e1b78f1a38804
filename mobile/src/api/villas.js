import { useMutation } from '@tanstack/react-query';
import { toastError } from '../stores/feedback';
import { api } from './client';
import { meKey } from './guests';
import { refetch, updateCached } from './queryClient';
import { useRead } from './reading';

export const ROOMS = ['rooms'];

export const useRooms = (options) =>
  useRead(ROOMS, '/staff/rooms', { field: 'villas', ...options });

export function receiveRoom(room) {
  const isNewer = (villa) => villa.id === room.id && !(villa.roomStatusAt > room.roomStatusAt);
  updateCached(ROOMS, (villas) =>
    villas.map((villa) => (isNewer(villa) ? { ...villa, ...room } : villa)),
  );
  updateCached(meKey, (me) =>
    me.stay.villaNumber === room.number
      ? { ...me, stay: { ...me.stay, roomStatus: room.roomStatus } }
      : me,
  );
}

export const useSetRoomStatus = () =>
  useMutation({
    // Quick taps reach the server in the order they were made.
    scope: { id: 'roomStatus' },
    mutationFn: async (roomStatus) => (await api.patch('/villa/status', { roomStatus })).data,
    onSuccess: receiveRoom,
  });

/** Takes the villa as the board showed it, so that a newer status is left alone. */
export const useMarkRoomDone = () =>
  useMutation({
    mutationFn: async ({ id, roomStatusAt }) =>
      (await api.post(`/staff/rooms/${id}/done`, { roomStatusAt })).data,
    onSuccess: receiveRoom,
    onError(error) {
      toastError(error);
      refetch(ROOMS);
    },
  });
