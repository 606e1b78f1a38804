import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, RowGroup, SectionHeading, Segmented } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useCart, useGuest } from '../../../stores/guest';

/** Now or Later. `fault` is what keeps the chosen time from being used. */
export function When({ fault, onChooseTime }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart } = useGuest();
  const deliverAt = useCart((state) => state.deliverAt);

  return (
    <>
      <SectionHeading title={t('orders.later.when')} />
      <Segmented
        label={t('orders.later.when')}
        options={[
          { value: 'now', label: t('orders.later.now'), icon: 'room-service-outline' },
          { value: 'later', label: t('orders.later.later'), icon: 'clock-outline' },
        ]}
        value={deliverAt ? 'later' : 'now'}
        onChange={(when) => (when === 'later' ? onChooseTime() : cart.deliverAt(null))}
      />
      {deliverAt && (
        <RowGroup>
          <Row
            icon="clock-outline"
            title={format.relativeTime(deliverAt)}
            subtitle={t('orders.later.mayCancel')}
            trailing={
              <Button
                variant="link"
                label={t('orders.cart.change')}
                aria-label={t('orders.later.change')}
                onPress={onChooseTime}
                flush
              />
            }
          />
        </RowGroup>
      )}
      {fault && (
        <Notice role="alert" tone="danger" icon="alert-outline" message={t(`errors.${fault}`)} />
      )}
    </>
  );
}
