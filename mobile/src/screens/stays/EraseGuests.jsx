import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasDeparted } from '@concierge/rules/guests/person';
import { describeError } from '../../api/describeError';
import { eraseGuests } from '../../api/catalogue';
import { useResort } from '../../api/resort';
import { Notice, toast } from '../../components';
import { useNow } from '../../hooks/useNow';
import { usePerson } from '../../stores/session';
import { DangerButton } from '../catalogue/DangerButton';

/** For an admin, on a stay whose guests have left. */
export function EraseGuests({ stay }) {
  const { t } = useTranslation();
  const { isAdmin } = usePerson();
  const { utcOffset } = useResort();
  const now = useNow();
  const erase = useMutation({
    mutationFn: () => eraseGuests(stay.id),
    onSuccess: () => toast(t('stays.erase.done')),
  });
  if (!isAdmin || !hasDeparted(stay, now, utcOffset)) return null;

  return (
    <>
      {erase.error && <Notice role="alert" tone="danger" message={describeError(erase.error)} />}
      <DangerButton
        icon="account-remove-outline"
        label={t('stays.erase.label')}
        loading={erase.isPending}
        question={{
          title: t('stays.erase.question', { name: stay.lastName }),
          message: t('stays.erase.effect'),
          confirmLabel: t('stays.erase.confirm'),
        }}
        onConfirm={() => erase.mutate()}
      />
    </>
  );
}
