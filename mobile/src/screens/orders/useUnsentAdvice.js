import { repricedLines } from '@concierge/rules/orders/cart';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { useDietaryEntries, useParty } from '../../api/dietary/guest';
import { withdrawToCart } from '../../api/outbox/orders';
import { confirmConflicts } from '../../components/dietary';
import { describeConflicts } from '../../components/dietary/confirmConflicts';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { outbox } from '../../stores/outbox';
import { unsentState } from './unsentState';
import { priceChangeList, problemList } from './wording';

/** What to tell the guest of an order in the outbox: `{ message, actions }`, the main action first. */
export function useUnsentAdvice(entry, payload) {
  const { t } = useTranslation();
  const format = useFormat();
  const about = { party: useParty(), lines: payload.lines };
  const editAwaitsGuest = useDietaryEntries().some(({ state }) => state !== 'waiting');
  const { id, error } = entry;

  const action = (key, onPress, more) => ({ label: t(`orders.unsent.${key}`), onPress, ...more });
  const resend = (changes) => outbox.resend(id, { ...payload, ...changes });
  const toCart = async () => (await withdrawToCart(entry)) && router.replace('/cart');
  const withdraw = action('withdraw', toCart, { variant: 'secondary' });
  const backToCart = action('backToCart', toCart);

  const advice = {
    notSent: () => ({
      message: t(editAwaitsGuest ? 'orders.unsent.heldByDietary' : 'orders.unsent.notSent.message'),
      actions: [withdraw],
    }),

    checking: () => ({
      message: t('orders.unsent.checking.message'),
      actions: [action('checkNow', outbox.wake, { variant: 'secondary' })],
    }),

    stale: () => ({
      message: t('orders.unsent.stale.message', { time: format.time(entry.queuedAt) }),
      actions: [action('sendNow', () => resend()), withdraw],
    }),

    price_changed: () => ({
      message: [
        priceChangeList(repricedLines(payload.lines), { t, format }),
        t('orders.unsent.priceChanged', {
          was: format.money(entry.payload.totalIdr),
          now: format.money(error.totalIdr),
        }),
      ]
        .filter(Boolean)
        .join('\n'),
      actions: [
        action('acceptTotal', () => resend(), {
          detail: format.money(error.totalIdr),
        }),
        withdraw,
      ],
    }),

    dietary_conflict: () => ({
      message: `${t('errors.dietary_conflict')}\n\n${describeConflicts(t, error.conflicts, about)}`,
      actions: [
        action('reviewAllergy', async () => {
          const isAccepted = await confirmConflicts(error.conflicts, about);
          if (isAccepted) resend({ acceptedConflicts: error.conflicts });
        }),
        withdraw,
      ],
    }),

    item_unavailable: () => ({ message: problemList(t, error.items), actions: [backToCart] }),

    refused: () => ({
      message: describeError(error),
      // Only a fault of the server's can go better unchanged.
      actions:
        error.status >= 500
          ? [{ label: t('common.retry'), onPress: () => resend() }, withdraw]
          : [backToCart],
    }),
  };

  return (advice[error?.error] ?? advice[unsentState(entry).name])();
}
