import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useResort } from '../../api/resort';
import { useFormat } from '../../hooks/useFormat';
import { KINDS } from './kinds';

/** The kind of record that the address names, its lists, and the context for its description. */
export function useKind() {
  const { kind: name, id, group, date: chosenDate } = useLocalSearchParams();
  const { t } = useTranslation();
  const format = useFormat();
  const resort = useResort();
  const kind = Object.keys(KINDS).includes(name) ? KINDS[name] : undefined;
  const date = kind?.byDay ? (chosenDate ?? format.today()) : undefined;
  const query = useCatalogue([kind?.list, ...(kind?.needs ?? [])].filter(Boolean), date);

  return {
    kind,
    name,
    id,
    query,
    words: (key, values) => t(`admin.kinds.${name}.${key}`, values),
    context: { t, format, resort, group, date, ...query.data },
  };
}
