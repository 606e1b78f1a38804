import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { useMoveOrder } from '../../api/orders';
import { readTag } from '../../api/spots';
import { Button, goBack, Input, Row, RowGroup, Screen, toast } from '../../components';
import { haptics } from '../../services/haptics';
import { cart, useCart } from '../../stores/cart';
import { destinationLabel } from '../menu/wording';
import { TagCamera } from './TagCamera';

/** Chooses where the cart is delivered or, with `?order=`, moves an order that is under way. */
export function ScanScreen() {
  const { t } = useTranslation();
  const { order: orderId } = useLocalSearchParams();
  const lastSpot = useCart((state) => state.lastSpot);
  const move = useMoveOrder(orderId);
  const [typed, setTyped] = useState('');

  const choice = useMutation({
    /** `tag` is what was scanned or typed, or null for the villa. */
    async mutationFn(tag) {
      const spot = tag === null ? null : await readTag(tag);
      if (!orderId) return cart.deliverTo(spot);
      const order = await move.mutateAsync(spot);
      return toast(t('menu.scan.moved', { place: destinationLabel(order) }));
    },
  });

  function choose(tag) {
    if (choice.isPending || choice.isSuccess) return;
    choice.mutate(tag, {
      onSuccess() {
        haptics.tap();
        goBack(orderId ? `/orders/${orderId}` : '/cart');
      },
    });
  }
  const submit = () => typed.trim() && choose(typed);

  return (
    <Screen
      title={t(orderId ? 'menu.scan.moveTitle' : 'menu.scan.title')}
      footer={
        <>
          <Input
            label={t('menu.scan.code')}
            error={choice.error && describeError(choice.error)}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            maxLength={200}
          />
          <Button
            label={t('menu.scan.use')}
            disabled={!typed.trim()}
            loading={choice.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <TagCamera onScan={choose} />
      <RowGroup>
        {lastSpot && (
          <Row
            icon="umbrella-beach-outline"
            title={lastSpot.label}
            subtitle={t('menu.scan.lastSpot', { area: lastSpot.area })}
            onPress={() => choose(lastSpot.tagCode)}
          />
        )}
        <Row
          icon="home-variant-outline"
          title={t('menu.scan.villa')}
          onPress={() => choose(null)}
        />
      </RowGroup>
    </Screen>
  );
}
