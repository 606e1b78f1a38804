import { inLanguage } from '@concierge/rules/translations';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from './client';
import { useReadingLanguage } from './translations';

export const MENU = ['menu'];

export const menuQuery = { queryKey: MENU, queryFn: async () => (await api.get('/menu')).data };

const menuIn = (language, menu) => ({
  ...menu,
  outlets: menu.outlets.map((outlet) => inLanguage('outlets', outlet, language)),
  items: menu.items.map((item) => inLanguage('menuItems', item, language)),
});

/** `{ outlets, items }`, in a guest's language. */
export function useMenu() {
  const language = useReadingLanguage();
  const select = useCallback((menu) => (language ? menuIn(language, menu) : menu), [language]);
  return useQuery({ ...menuQuery, select });
}
