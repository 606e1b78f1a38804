import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useResort, useResortRefresh } from '../../api/resort';
import { useFormat } from '../../hooks/useFormat';
import { useParams } from '../../navigation';
import { KINDS } from './kinds';

/** The kind of record that the address names, its lists, and the context for its description. */
export function useKind() {
  const { kind: name, id, group, date: chosenDate } = useParams();
  const { t } = useTranslation();
  const format = useFormat();
  const resort = useResort();
  const kind = Object.keys(KINDS).includes(name) ? KINDS[name] : undefined;
  const date = kind?.byDay ? (chosenDate ?? format.today()) : undefined;
  const lists = [kind?.list, ...(kind?.needs ?? [])].filter(Boolean);
  const catalogue = useCatalogue(lists, date);
  // The resort's own form has no list. It must not start from a device's old or missing copy.
  const fetchedResort = useResortRefresh();

  return {
    kind,
    name,
    id,
    query: lists.length > 0 ? catalogue : fetchedResort,
    words: (key) => t(`catalogue.kinds.${name}.${key}`),
    context: { t, format, resort, group, date, ...catalogue.data },
  };
}
