import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { setGlossary } from '../stores/glossary';
import { usePerson } from '../stores/session';
import { api } from './client';

export const TRANSLATIONS = ['translations'];

/** The language of the resort's texts. Staff have none: they work from the resort's own wording. */
export function useReadingLanguage() {
  const { language } = useTranslation().i18n;
  return usePerson()?.role === 'guest' ? language : undefined;
}

/** Keeps `stores/glossary` filled. The shell calls it once for all screens. */
export function useGlossaryRefresh() {
  const language = useReadingLanguage();
  const { data } = useQuery({
    queryKey: [...TRANSLATIONS, 'glossary', language],
    queryFn: async () => (await api.get('/translations', { params: { language } })).data.texts,
    enabled: Boolean(language),
  });
  useEffect(() => {
    setGlossary(data);
    return () => setGlossary();
  }, [data]);
}

/** For admins: `{ language, translated, outdated, missing }` for each language. */
export const useTranslationProgress = () =>
  useQuery({
    queryKey: [...TRANSLATIONS, 'progress'],
    queryFn: async () => (await api.get('/staff/translations')).data.languages,
    staleTime: 0,
  });
