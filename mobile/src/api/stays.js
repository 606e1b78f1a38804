import { useQuery } from '@tanstack/react-query';
import { api, createOrCorrect } from './client';
import { queryClient, refetch } from './queryClient';
import { readQuery } from './reading';

const STAYS = '/staff/reservations';

export const staysKey = ['stays'];
const stayKey = (id) => [...staysKey, 'one', id];

// Stays hold sign-in codes, so they are never saved on the device.
const deskQuery = (queryKey, path, options) =>
  readQuery(queryKey, path, { meta: { persist: false }, ...options });

const listOf = ({ overdue = [], reservations }) => [...overdue, ...reservations];

const staysQuery = (params = {}) =>
  deskQuery([...staysKey, 'list', params], STAYS, { params, select: listOf });

export const useStays = (params) => useQuery(staysQuery(params));

export const prefetchStays = () => queryClient.prefetchQuery(staysQuery());

// No event announces a throttle, so a stay is read afresh each time it is opened.
export const useStay = (id) => useQuery(deskQuery(stayKey(id), `${STAYS}/${id}`, { staleTime: 0 }));

export const useVillaChoices = () =>
  useQuery(
    deskQuery([...staysKey, 'villas'], '/staff/desk/villas', { field: 'villas', staleTime: 0 }),
  );

/** Every change answers with the stay as it then is. */
function keep(stay) {
  queryClient.setQueryData(stayKey(stay.id), stay);
  refetch(staysKey);
  return stay;
}

const change = async (method, path, data) =>
  keep((await api.request({ method, url: STAYS + path, data })).data);

export const updateStay = (id, changes) => change('patch', `/${id}`, changes);
export const reissueCode = (id) => change('post', `/${id}/code`);
export const reportLostPhone = (id) => change('post', `/${id}/lost-phone`);
export const unlockStay = (id) => change('post', `/${id}/unlock`);
export const updateGuest = (id, guestId, changes) =>
  change('patch', `/${id}/guests/${guestId}`, changes);
export const removeGuest = (id, guestId, accepted) =>
  change('delete', `/${id}/guests/${guestId}`, accepted);

export const createStay = (stay, lead) =>
  createOrCorrect(STAYS, { ...stay, guests: [lead] }, async ({ id, guests }) => {
    await updateStay(id, stay);
    return updateGuest(id, guests[0].id, lead);
  }).then(keep);

export const addGuest = (id, guest) =>
  createOrCorrect(`${STAYS}/${id}/guests`, guest, ({ addedGuestId }) =>
    updateGuest(id, addedGuestId, guest),
  ).then(keep);

export const revokeDevice = (id, deviceId) => change('delete', `/${id}/devices/${deviceId}`);

export const fetchWelcomeCard = async (id) => (await api.get(`${STAYS}/${id}/card`)).data;
export const unlockSignIn = (who) => api.post('/staff/desk/unlock', { who });

export const useInHouseGuests = () =>
  useQuery(deskQuery([...staysKey, 'inHouse'], '/staff/guests', { field: 'guests', staleTime: 0 }));
