import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useResort } from '../api/resort';
import { createFormat } from '../utils/format';

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { utcOffset } = useResort();
  return useMemo(() => createFormat({ utcOffset, language, t }), [utcOffset, language, t]);
}
