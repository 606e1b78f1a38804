import { useMutation } from '@tanstack/react-query';
import { newId } from '../../services/ids';
import { api } from '../client';
import { MENU } from '../menu';
import { updateCached } from '../queryClient';

const showPace = (pace) =>
  updateCached(MENU, (menu) => ({
    ...menu,
    outlets: menu.outlets.map((outlet) =>
      outlet.id === pace.id ? { ...outlet, ...pace } : outlet,
    ),
  }));

/** Takes `{ waitMin }` or `{ pauseMin }`. */
export const useSetPace = (outletId) =>
  useMutation({
    mutationFn: async (change) =>
      (await api.patch(`/staff/outlets/${outletId}/pace`, { clientId: newId(), ...change })).data,
    onSuccess: showPace,
  });
