import { useTranslation } from 'react-i18next';
import { router } from '../../navigation';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

/** Opens the department's thread with a guest, or with someone on a stay. */
export function MessageGuestButton({ guestId, reservationId, iconOnly, ...props }) {
  const { t } = useTranslation();
  const button = {
    icon: 'message-outline',
    label: t('inbox.messageGuest'),
    onPress: () =>
      guestId
        ? router.push(`/staff/message/${guestId}`)
        : router.push('/staff/message', { reservationId }),
    ...props,
  };
  return iconOnly ? <IconButton {...button} /> : <Button compact variant="secondary" {...button} />;
}
