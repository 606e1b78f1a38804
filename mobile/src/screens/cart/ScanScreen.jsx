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
import { useDestinationName } from '../orders/useDestinationName';
import { TagCamera } from './TagCamera';

/** Chooses where the cart is delivered or, with `?order=`, moves an order that is under way. */
export function ScanScreen() {
  const { t } = useTranslation();
  const { order: orderId } = useLocalSearchParams();
  const lastSpot = useCart((state) => state.lastSpot);
  const move = useMoveOrder(orderId);
  const nameOf = useDestinationName();
  const [typed, setTyped] = useState('');
  // Kept through the next try, so that the message doesn't flicker as the camera reads again.
  const [failure, setFailure] = useState(null);
  const leave = () => goBack(orderId ? `/orders/${orderId}` : '/cart');

  const choice = useMutation({
    /** `tag` is what was scanned or typed, or null for the villa. */
    async mutationFn(tag) {
      const spot = tag === null ? null : await readTag(tag);
      if (!orderId) return cart.deliverTo(spot);
      const order = await move.mutateAsync(spot);
      return toast(t('menu.scan.moved', { place: nameOf(order) }));
    },
  });

  function choose(tag) {
    if (choice.isPending || choice.isSuccess) return;
    choice.mutate(tag, {
      onSuccess() {
        haptics.tap();
        leave();
      },
      onError(error) {
        if (error.error !== 'wrong_status') return setFailure({ tag, error });
        toast(t('menu.scan.tooLate'), 'info');
        return leave();
      },
    });
  }
  const isKnownBad = (tag) => failure?.tag === tag && failure.error.error === 'tag_not_recognised';
  const submit = () => typed.trim() && choose(typed);

  return (
    <Screen
      title={t(orderId ? 'menu.scan.moveTitle' : 'menu.scan.title')}
      footer={
        <>
          <Input
            label={t('menu.scan.code')}
            error={failure && describeError(failure.error)}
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
      <TagCamera onScan={(tag) => isKnownBad(tag) || choose(tag)} />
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
