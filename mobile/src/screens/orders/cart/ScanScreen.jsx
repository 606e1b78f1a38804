import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { useOrders } from '../../../api/orders/orders';
import { Button, Input, Row, RowGroup, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useCart } from '../../../stores/guest';
import { TagCamera } from './TagCamera';
import { useDestinationChoice } from './useDestinationChoice';

/** The places that need no tag, less the one that the order is already going to. */
function KnownPlaces({ orderId, onChoose }) {
  const { t } = useTranslation();
  const lastSpot = useCart((state) => state.lastSpot);
  const order = useOrders().data?.orders.find(({ id }) => id === orderId);
  const offersSpot = Boolean(lastSpot) && lastSpot.id !== order?.spotId;
  const offersVilla = order?.destination.type !== 'villa';
  if (!offersSpot && !offersVilla) return null;

  return (
    <RowGroup>
      {offersSpot && (
        <Row
          icon="umbrella-beach-outline"
          title={lastSpot.label}
          subtitle={t('orders.scan.lastSpot', { area: lastSpot.area })}
          onPress={() => onChoose(lastSpot.tagCode)}
        />
      )}
      {offersVilla && (
        <Row
          icon="home-variant-outline"
          title={t('orders.scan.villa')}
          onPress={() => onChoose(null)}
        />
      )}
    </RowGroup>
  );
}

/** Chooses where the cart is delivered or, with `?order=`, moves an order that is under way. */
export function ScanScreen() {
  const { t } = useTranslation();
  const { order: orderId } = useParams();
  const { choose, isChoosing, error, clearError, isKnownBad } = useDestinationChoice(orderId);
  const [typed, setTyped] = useState('');
  const submit = () => typed.trim() && choose(typed);

  function edit(text) {
    setTyped(text);
    clearError();
  }

  return (
    <Screen
      title={t(orderId ? 'orders.scan.moveTitle' : 'orders.scan.title')}
      footer={
        <>
          <Input
            label={t('orders.scan.code')}
            error={error && describeError(error)}
            value={typed}
            onChangeText={edit}
            onSubmitEditing={submit}
            blurOnSubmit={false}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            maxLength={200}
          />
          <Button
            label={t('orders.scan.use')}
            disabled={!typed.trim()}
            loading={isChoosing}
            onPress={submit}
          />
        </>
      }
    >
      <TagCamera onScan={(tag) => isKnownBad(tag) || choose(tag)} />
      <KnownPlaces orderId={orderId} onChoose={choose} />
    </Screen>
  );
}
