import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadPosting, postCharges } from '../../api/charges/staff';
import { describeError } from '../../api/describeError';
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
      toast(t('charges.staff.exported', { number }));
    },
  });

  async function askThenExport() {
    const question = {
      title: t('charges.staff.exportQuestion', { count }),
      message: t('charges.staff.exportEffect'),
      confirmLabel: t('charges.staff.exportConfirm'),
    };
    if (await confirm(question)) exporting.mutate();
  }

  if (exporting.isError && exporting.error.error !== 'nothing_to_post') {
    return (
      <Notice
        role="alert"
        tone="danger"
        title={describeError(exporting.error)}
        message={t('charges.staff.safeToRetry')}
        action={{ label: t('common.retry'), onPress: () => exporting.mutate() }}
      />
    );
  }
  if (count === 0) return null;
  return (
    <Button
      label={t('charges.staff.export', { count })}
      detail={format.money(amountIdr)}
      loading={exporting.isPending}
      onPress={askThenExport}
    />
  );
}
