import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchSpotTags } from '../../api/catalogue';
import { useResort } from '../../api/resort';
import { Button, toastError } from '../../components';
import { printHtml } from '../../services/print';
import { tagSheetHtml } from './tagSheet';

/** Prints one spot's tag, or a sheet of those in the chosen area, or of all. */
export function PrintTagsButton({ record, group, style }) {
  const { t } = useTranslation();
  const resort = useResort();
  const print = useMutation({
    async mutationFn() {
      const tags = await fetchSpotTags({ id: record?.id, area: group });
      await printHtml(tagSheetHtml(tags, { resort, caption: t('catalogue.tags.caption') }));
    },
    onError: toastError,
  });

  return (
    <Button
      compact
      variant="secondary"
      icon="printer-outline"
      label={t(record ? 'catalogue.tags.printOne' : 'catalogue.tags.print')}
      loading={print.isPending}
      style={style}
      onPress={() => print.mutate()}
    />
  );
}
