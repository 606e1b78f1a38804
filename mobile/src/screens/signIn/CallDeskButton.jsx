import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useResort } from '../../api/resort';
import { Button, toastError } from '../../components';

export function CallDeskButton(props) {
  const { t } = useTranslation();
  const { frontDeskPhone } = useResort();
  if (!frontDeskPhone) return null;
  const call = () =>
    Linking.openURL(`tel:${frontDeskPhone.replace(/[^\d+]/g, '')}`).catch(toastError);
  return (
    <Button
      variant="link"
      icon="phone-outline"
      label={t('signIn.guest.callDesk')}
      onPress={call}
      {...props}
    />
  );
}
