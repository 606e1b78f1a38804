import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpotLookup } from '../../../api/orders/spots';
import { Button, Notice, Row, RowGroup, SectionHeading, Segmented } from '../../../components';
import { useCart, useGuest } from '../../../stores/guest';
import { spotLabel } from '../wording';

function ChosenSpot({ spot }) {
  const { t } = useTranslation();
  const { cart, chooseSpot } = useGuest();
  const { data: found, error } = useSpotLookup(spot);
  const isUnchecked = !spot.id;

  useEffect(() => {
    if (isUnchecked && found) cart.deliverTo(found);
  }, [cart, isUnchecked, found]);

  if (isUnchecked && error?.error === 'tag_not_recognised') {
    return (
      <Notice
        role="alert"
        tone="danger"
        icon="alert-outline"
        message={t('errors.tag_not_recognised')}
        action={{ label: t('orders.scan.again'), onPress: chooseSpot }}
      />
    );
  }
  return (
    <RowGroup>
      <Row
        icon="umbrella-beach-outline"
        title={spotLabel(t, spot)}
        subtitle={isUnchecked ? t('orders.scan.unchecked') : spot.area}
        trailing={
          <Button variant="link" label={t('orders.cart.change')} onPress={chooseSpot} flush />
        }
      />
    </RowGroup>
  );
}

export function Destination({ needsSpot }) {
  const { t } = useTranslation();
  const { cart, chooseSpot } = useGuest();
  const spot = useCart((state) => state.spot);

  return (
    <>
      <SectionHeading title={t('orders.cart.deliverTo')} />
      <Segmented
        label={t('orders.cart.deliverTo')}
        options={[
          { value: 'villa', label: t('orders.myVilla'), icon: 'home-variant-outline' },
          { value: 'spot', label: t('orders.cart.aSpot'), icon: 'qrcode-scan' },
        ]}
        value={spot ? 'spot' : 'villa'}
        onChange={(type) => (type === 'spot' ? chooseSpot() : cart.deliverTo(null))}
      />
      {spot && <ChosenSpot spot={spot} />}
      {needsSpot && (
        <Notice
          tone="warning"
          icon="home-variant-outline"
          message={t('orders.cart.villaNotHeld')}
        />
      )}
    </>
  );
}
