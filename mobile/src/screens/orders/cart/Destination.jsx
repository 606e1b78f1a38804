import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, RowGroup, SectionHeading, Segmented } from '../../../components';
import { useResortText } from '../../../stores/glossary';
import { useGuest } from '../../../stores/guest';
import { spotLabel } from '../wording';
import { useCartSpot } from './useCartSpot';

function ChosenSpot({ spot, isUnchecked, isUnknown }) {
  const { t } = useTranslation();
  const { chooseSpot } = useGuest();
  const resortText = useResortText();

  if (isUnknown) {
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
        subtitle={isUnchecked ? t('orders.scan.unchecked') : resortText(spot.area)}
        trailing={
          <Button variant="link" label={t('orders.cart.change')} onPress={chooseSpot} flush />
        }
      />
    </RowGroup>
  );
}

export function Destination({ needsSpot }) {
  const { t } = useTranslation();
  const { cart, stay, isSelf, chooseSpot } = useGuest();
  const { spot, ...lookUp } = useCartSpot();
  const villa = isSelf ? t('orders.myVilla') : t('common.villa', { number: stay.villaNumber });
  const spotIcon = isSelf ? 'qrcode-scan' : 'umbrella-beach-outline';

  return (
    <>
      <SectionHeading title={t('orders.cart.deliverTo')} />
      <Segmented
        label={t('orders.cart.deliverTo')}
        options={[
          { value: 'villa', label: villa, icon: 'home-variant-outline' },
          { value: 'spot', label: t('orders.cart.aSpot'), icon: spotIcon },
        ]}
        value={spot ? 'spot' : 'villa'}
        onChange={(type) => (type === 'spot' ? chooseSpot() : cart.deliverTo(null))}
      />
      {spot && <ChosenSpot spot={spot} {...lookUp} />}
      {needsSpot && (
        <Notice
          tone="warning"
          icon="home-variant-outline"
          message={t(isSelf ? 'orders.cart.villaNotHeld' : 'orders.take.villaNotHeld')}
        />
      )}
    </>
  );
}
