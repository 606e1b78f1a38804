import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { setGlossary } from '../stores/glossary';
import { usePerson } from '../stores/session';
import { api } from './client';
import { useRead } from './reading';

export const TRANSLATIONS = ['translations'];

/** The language of the resort's texts. Staff have none: they work from the resort's own wording. */
export function useReadingLanguage() {
  const { language } = useTranslation().i18n;
  return usePerson()?.role === 'guest' ? language : undefined;
}

export const fetchGlossary = async (language) =>
  (await api.get('/translations', { params: { language } })).data.texts;

/** Keeps `stores/glossary` filled. The shell calls it once for all screens. */
export function useGlossaryRefresh() {
  const language = useReadingLanguage();
  const { data } = useRead([...TRANSLATIONS, 'glossary', language], '/translations', {
    field: 'texts',
    params: { language },
    enabled: Boolean(language),
  });
  useEffect(() => {
    setGlossary(data);
    return () => setGlossary();
  }, [data]);
}

/** For admins: `{ language, translated, outdated, missing }` for each language. */
export const useTranslationProgress = () =>
  useRead([...TRANSLATIONS, 'progress'], '/staff/translations', {
    field: 'languages',
    staleTime: 0,
  });
