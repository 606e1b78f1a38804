import { shouldOfferCall } from '@concierge/rules/waiting';
import { useTranslation } from 'react-i18next';
import { useResort } from '../../api/resort';
import { Notice } from '../../components';
import { useNow } from '../../hooks/useNow';
import { CallDeskButton } from '../signIn/CallDeskButton';

export function CallOffer({ thread }) {
  const { t } = useTranslation();
  const { frontDeskPhone } = useResort();
  const now = useNow();
  if (!frontDeskPhone || !shouldOfferCall(thread?.waitingSince, now)) return null;
  return (
    <Notice message={t('inbox.keptWaiting')}>
      <CallDeskButton compact variant="secondary" />
    </Notice>
  );
}
