import { useQuery } from '@tanstack/react-query';
import { api } from './client';

export const MENU = ['menu'];

/** `{ outlets, items }` */
export const useMenu = () =>
  useQuery({ queryKey: MENU, queryFn: async () => (await api.get('/menu')).data });
