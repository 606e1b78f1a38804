import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components';
import { useGuest } from '../../../stores/guest';
import { spotLabel } from '../wording';
import { useCartSpot } from './useCartSpot';

/** On Home, where a guest who scanned a tag lands after signing in. */
export function ChosenSpotCard() {
  const { t } = useTranslation();
  const { showMenu } = useGuest();
  const { spot, isUnknown } = useCartSpot();
  if (!spot || isUnknown) return null;

  return (
    <RowGroup>
      <Row
        icon="umbrella-beach-outline"
        title={t('orders.spot.orderingTo', { place: spotLabel(t, spot) })}
        subtitle={t('orders.browse')}
        onPress={showMenu}
      />
    </RowGroup>
  );
}
