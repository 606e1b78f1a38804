import { inLanguage } from '@concierge/rules/translations';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from './client';
import { useReadingLanguage } from './translations';

/** The guide's sections, in a guest's language. Its key has it fetched again with the resort. */
export function useGuide() {
  const language = useReadingLanguage();
  return useQuery({
    queryKey: ['resort', 'guide'],
    queryFn: async () => (await api.get('/guide')).data.sections,
    select: useCallback(
      (sections) => sections.map((section) => inLanguage('guideSections', section, language)),
      [language],
    ),
  });
}
