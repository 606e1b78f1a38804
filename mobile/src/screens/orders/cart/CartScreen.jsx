import { otherAllergiesIn } from '@concierge/rules/dietary/verdict';
import { useTranslation } from 'react-i18next';
import { useMenuForParty } from '../../../api/dietary/guest';
import { Button, EmptyState, QueryState, Screen, Stack, Text } from '../../../components';
import { KitchenWillSee } from '../../../components/dietary';
import { OtherAllergyNotice } from '../../../components/dietary/OtherAllergyNotice';
import { useFormat } from '../../../hooks/useFormat';
import { useGuest } from '../../../stores/guest';
import { useDishSheet } from '../menu/useDishSheet';
import { CartLines } from './CartLines';
import { CartNotices } from './CartNotices';
import { Destination } from './Destination';
import { useCheckout } from './useCheckout';

export function CartScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const menu = useMenuForParty();
  const { party, stay, showMenu } = useGuest();
  const villa = stay?.villaNumber;
  const { lines, totalIdr, needsSpot, canPlace, isPlacing, place } = useCheckout(menu.data);
  const { sheet, openDish } = useDishSheet(menu.data);
  const isEmpty = lines.length === 0;

  const footer = menu.data && (
    <>
      {!isEmpty && (
        <Stack gap="none">
          <Text variant="strong">{t('orders.total')}</Text>
          <Text variant="small">
            {t(villa ? 'orders.cart.chargedToVilla' : 'orders.taxIncluded', { villa })}
          </Text>
        </Stack>
      )}
      <Button
        label={t('orders.cart.place')}
        detail={isEmpty ? undefined : format.money(totalIdr)}
        disabled={!canPlace}
        loading={isPlacing}
        onPress={place}
      />
    </>
  );

  return (
    <Screen title={t('orders.cart.title')} footer={footer}>
      <QueryState query={menu}>
        {() => (
          <>
            <CartNotices lines={lines} />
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
                <KitchenWillSee />
              </>
            )}
          </>
        )}
      </QueryState>
      {sheet}
    </Screen>
  );
}
