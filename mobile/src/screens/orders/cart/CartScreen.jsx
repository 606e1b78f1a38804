import { otherAllergiesIn } from '@concierge/rules/dietary/verdict';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuForParty } from '../../../api/dietary/guest';
import { Button, EmptyState, QueryState, Screen, Text } from '../../../components';
import { KitchenWillSee } from '../../../components/dietary';
import { OtherAllergyNotice } from '../../../components/dietary/OtherAllergyNotice';
import { useFormat } from '../../../hooks/useFormat';
import { useGuest } from '../../../stores/guest';
import { TimeSheet } from '../later/TimeSheet';
import { When } from '../later/When';
import { useDishSheet } from '../menu/useDishSheet';
import { useForWhom } from '../staff/useForWhom';
import { CartWait } from '../Waits';
import { CartLines } from './CartLines';
import { CartNotices } from './CartNotices';
import { Destination } from './Destination';
import { useCheckout, usePlaceOrder } from './useCheckout';

/** Apart from the screen, so that a tap draws only the button before the order leaves. */
function PlaceButton({ lines, totalIdr, canPlace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { place, isPlacing } = usePlaceOrder({ lines, totalIdr });
  return (
    <Button
      label={t('orders.cart.place')}
      detail={lines.length > 0 ? format.money(totalIdr) : undefined}
      disabled={!canPlace}
      loading={isPlacing}
      onPress={place}
    />
  );
}

export function CartScreen() {
  const { t } = useTranslation();
  const menu = useMenuForParty();
  const { party, stay, isSelf, showMenu } = useGuest();
  const villa = stay?.villaNumber;
  const { lines, totalIdr, needsSpot, timeFault, canPlace } = useCheckout(menu.data);
  const { sheet, openDish } = useDishSheet(menu.data);
  const [isChoosingTime, setChoosingTime] = useState(false);
  const chooseTime = () => setChoosingTime(true);
  const isEmpty = lines.length === 0;

  const footer = menu.data && (
    <>
      {!isEmpty && (
        <Text variant="small" center>
          {t(villa ? 'orders.cart.chargedToVilla' : 'orders.taxIncluded', { villa })}
        </Text>
      )}
      <PlaceButton {...{ lines, totalIdr, canPlace }} />
    </>
  );

  return (
    <Screen
      title={t(isSelf ? 'orders.cart.title' : 'orders.take.cart')}
      subtitle={useForWhom()}
      footer={footer}
    >
      <QueryState query={menu}>
        {() => (
          <>
            <CartNotices lines={lines} onChooseTime={chooseTime} />
            {isEmpty ? (
              <EmptyState
                icon="cart-outline"
                title={t('orders.cart.empty')}
                message={t('orders.cart.emptyHint')}
                action={{ label: t('orders.browse'), onPress: showMenu }}
              />
            ) : (
              <>
                <CartLines lines={lines} onEdit={openDish} />
                <OtherAllergyNotice needs={otherAllergiesIn(party)} />
                <Destination needsSpot={needsSpot} />
                <When fault={timeFault} onChooseTime={chooseTime} />
                <CartWait lines={lines} />
                <KitchenWillSee />
              </>
            )}
          </>
        )}
      </QueryState>
      {sheet}
      {isChoosingTime && <TimeSheet lines={lines} onClose={() => setChoosingTime(false)} />}
    </Screen>
  );
}
