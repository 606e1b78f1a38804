import { inLanguage } from '@concierge/rules/translations';
import { useCallback } from 'react';
import { useRead } from './reading';
import { useReadingLanguage } from './translations';

/** The guide's sections, in a guest's language. Its key has it fetched again with the resort. */
export function useGuide() {
  const language = useReadingLanguage();
  return useRead(['resort', 'guide'], '/guide', {
    field: 'sections',
    select: useCallback(
      (sections) => sections.map((section) => inLanguage('guideSections', section, language)),
      [language],
    ),
  });
}
