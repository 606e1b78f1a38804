import { useQuery } from '@tanstack/react-query';
import { api } from './client';

export const MENU = ['menu'];

export const menuQuery = { queryKey: MENU, queryFn: async () => (await api.get('/menu')).data };

/** `{ outlets, items }` */
export const useMenu = () => useQuery(menuQuery);
