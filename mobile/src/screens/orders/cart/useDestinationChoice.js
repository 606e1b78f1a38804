import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveOrder } from '../../../api/orders/orders';
import { readTag } from '../../../api/orders/spots';
import { goBack, toast } from '../../../components';
import { haptics } from '../../../services/haptics';
import { ownCart } from '../../../stores/cart';
import { useDestinationName } from '../useDestinationName';

/**
 * `choose(tag)` sends the cart, or the order with `orderId`, to what was scanned or typed, or to
 * the villa for null. Then it leaves the screen.
 */
export function useDestinationChoice(orderId) {
  const { t } = useTranslation();
  const move = useMoveOrder(orderId);
  const nameOf = useDestinationName();
  // Kept through the next try, so that the message doesn't flicker as the camera reads again.
  const [failure, setFailure] = useState(null);
  const leave = () => goBack(orderId ? `/orders/${orderId}` : '/cart');

  const choice = useMutation({
    async mutationFn(tag) {
      const spot = tag === null ? null : await readTag(tag);
      if (!orderId) return ownCart.deliverTo(spot);
      const order = await move.mutateAsync(spot);
      return toast(t('orders.scan.moved', { place: nameOf(order) }));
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
        toast(t('orders.scan.tooLate'), 'info');
        return leave();
      },
    });
  }

  return {
    choose,
    isChoosing: choice.isPending,
    error: failure?.error,
    clearError: () => setFailure(null),
    isKnownBad: (tag) => failure?.tag === tag && failure.error.error === 'tag_not_recognised',
  };
}
