import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { downloadPosting, postCharges } from '../../api/roomCharges';
import { Button, confirm, Notice, toast } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { newId } from '../../services/ids';

/** Posts the unposted charges, of one stay or of all, and saves their file. */
export function ExportButton({ reservationId, count, amountIdr }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Kept until the file is saved, so that trying again fetches the same export.
  const [clientId, setClientId] = useState(newId);
  const exporting = useMutation({
    async mutationFn() {
      const posting = await postCharges({ clientId, reservationId });
      await downloadPosting(posting);
      return posting;
    },
    onSuccess({ number }) {
      setClientId(newId());
      toast(t('admin.charges.exported', { number }));
    },
  });

  async function askThenExport() {
    const question = {
      title: t('admin.charges.exportQuestion', { count }),
      message: t('admin.charges.exportEffect'),
      confirmLabel: t('admin.charges.exportConfirm'),
    };
    if (await confirm(question)) exporting.mutate();
  }

  if (exporting.isError && exporting.error.error !== 'nothing_to_post') {
    return (
      <Notice
        role="alert"
        tone="danger"
        title={describeError(exporting.error)}
        message={t('admin.charges.safeToRetry')}
        action={{ label: t('common.retry'), onPress: () => exporting.mutate() }}
      />
    );
  }
  if (count === 0) return null;
  return (
    <Button
      label={t('admin.charges.export', { count })}
      detail={format.money(amountIdr)}
      loading={exporting.isPending}
      onPress={askThenExport}
    />
  );
}
