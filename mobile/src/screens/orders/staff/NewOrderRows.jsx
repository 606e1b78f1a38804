import { canSignIn, isLive } from '@concierge/rules/guests/stay';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { router } from '../../../navigation';
import { givenName } from '../../../utils/givenName';

/** Starts an order for someone on this stay who will see it, and comes back to the stay afterwards. */
export function NewOrderRows({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const guests = stay.guests.filter(canSignIn);
  if (!isLive(stay) || stay.checkIn > format.today() || guests.length === 0) return null;

  return (
    <RowGroup>
      {guests.map(({ id, name }) => (
        <Row
          key={id}
          icon="silverware-fork-knife"
          title={t('orders.take.title')}
          subtitle={t('orders.forGuest', { name: givenName(name) })}
          onPress={() => router.push(`/staff/order/${id}`, { stay: stay.id })}
        />
      ))}
    </RowGroup>
  );
}
