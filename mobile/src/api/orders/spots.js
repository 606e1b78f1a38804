import { tagCodeIn } from '@concierge/rules/orders/spotTag';
import { useQuery } from '@tanstack/react-query';
import { isOnline } from '../../stores/connection';
import { api } from '../client';

const fetchSpot = async (tagCode) => (await api.get(`/spots/${encodeURIComponent(tagCode)}`)).data;

/** The spot for a scanned or typed tag. With no signal it has only its `tagCode`, to check later. */
export async function readTag(text) {
  const tagCode = tagCodeIn(text);
  if (!tagCode) throw Object.assign(new Error(), { error: 'tag_not_recognised' });
  if (!isOnline()) return { tagCode };
  try {
    return await fetchSpot(tagCode);
  } catch (error) {
    if (error.status === 0) return { tagCode };
    throw error;
  }
}

export const checkedSpot = async (spot) => (spot && !spot.id ? fetchSpot(spot.tagCode) : spot);

/** Looks up a tag that was read with no signal, as soon as there is one. */
export const useSpotLookup = (spot) =>
  useQuery({
    queryKey: ['spots', spot?.tagCode],
    queryFn: () => fetchSpot(spot.tagCode),
    enabled: Boolean(spot) && !spot.id,
    meta: { persist: false },
  });

export const destinationFields = (spot) =>
  spot ? { destinationType: 'spot', spotId: spot.id } : { destinationType: 'villa' };
