import { useQuery } from '@tanstack/react-query';
import { api, createOrCorrect } from './client';
import { refetch } from './queryClient';
import { useFreshOnScreen, useFreshRead } from './reading';

const PATHS = {
  guideSections: '/staff/guide-sections',
  menuItems: '/staff/menu-items',
  outlets: '/staff/outlets',
  resources: '/staff/resources',
  slots: '/staff/slots',
  spots: '/staff/spots',
  villas: '/staff/villas',
  staff: '/staff/members',
};

/** The named lists, as `{ outlets: […], menuItems: […] }`. Slots are those of `date`. */
export const useCatalogue = (lists, date) =>
  useQuery({
    ...useFreshOnScreen(),
    queryKey: ['catalogue', lists, date],
    async queryFn() {
      const replies = await Promise.all(
        lists.map((list) => api.get(PATHS[list], { params: { date } })),
      );
      return Object.assign({}, ...replies.map((reply) => reply.data));
    },
  });

export const useSetUp = () => useFreshRead(['catalogue', 'setUp'], '/staff/set-up');

async function change(request, queryKey = ['catalogue']) {
  const { data } = await request;
  await refetch(queryKey);
  return data;
}

export async function createRecord(list, fields) {
  const record = await createOrCorrect(PATHS[list], fields, (first) =>
    editRecord(list, first.id, { ...fields, sameRecipe: true }),
  );
  await refetch(['catalogue']);
  return record;
}

export const editRecord = (list, id, changes) => change(api.patch(`${PATHS[list]}/${id}`, changes));

export const addVillaRange = (range) => change(api.post('/staff/villas/range', range));

export const applyWeeklyPattern = (pattern) => change(api.post('/staff/slots/weekly', pattern));

export const editResort = (changes) => change(api.patch('/staff/resort', changes), ['resort']);

export const fetchSpotTags = async (params) =>
  (await api.get('/staff/spot-tags', { params })).data.tags;

export const eraseGuests = (stayId) => change(api.post(`/staff/reservations/${stayId}/erase`), []);
