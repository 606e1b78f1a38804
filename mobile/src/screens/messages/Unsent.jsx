import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { Button, Inline, Notice } from '../../components';
import { useOnline } from '../../stores/connection';
import { outbox } from '../../stores/outbox';

/** How an outbox entry stands, as `{ label, icon, tone }`. */
export function useUnsentStatus({ state }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (state === 'refused')
    return { label: t('messages.unsent.refused'), icon: 'alert-circle-outline', tone: 'danger' };
  const label = t(online ? 'messages.unsent.sending' : 'messages.unsent.waiting');
  return { label, icon: 'clock-outline', tone: 'warning' };
}

/** Why an entry was refused, and what can still be done with it. */
export function UnsentActions({ entry }) {
  const { t } = useTranslation();
  const online = useOnline();
  const remove = { label: t('messages.unsent.remove'), onPress: () => outbox.withdraw(entry.id) };

  const isUploading = entry.payload.hasPhoto && !entry.payload.photoId;
  if (entry.state !== 'refused')
    return isUploading || !(online || entry.attempted) ? (
      <Button variant="link" {...remove} />
    ) : null;
  return (
    <Notice tone="danger" role="alert" message={describeError(entry.error)}>
      <Inline wrap>
        <Button
          compact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => outbox.resend(entry.id)}
        />
        <Button compact variant="secondary" {...remove} />
      </Inline>
    </Notice>
  );
}
