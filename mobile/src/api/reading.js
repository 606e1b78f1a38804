import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** A query for what `path` answers to `params`, or for just one `field` of that. */
export const readQuery = (queryKey, path, { field, params, ...options } = {}) => ({
  queryKey,
  async queryFn() {
    const { data } = await api.get(path, { params });
    return field ? data[field] : data;
  },
  ...options,
});

export const useRead = (queryKey, path, options) => useQuery(readQuery(queryKey, path, options));

/** Query options for back-office data: fetched each time its screen shows, and never saved. */
export const useFreshOnScreen = () => ({
  subscribed: useIsFocused(),
  staleTime: 0,
  meta: { persist: false },
});

export const useFreshRead = (queryKey, path, options) =>
  useRead(queryKey, path, { ...useFreshOnScreen(), ...options });
