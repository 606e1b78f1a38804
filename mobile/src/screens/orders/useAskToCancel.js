import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../api/orders/orders';
import { confirm, toast, toastError } from '../../components';

/** The props of a button that cancels an order, once the guest is sure. */
export function useAskToCancel(order) {
  const { t } = useTranslation();
  const cancel = useCancelOrder(order.id);

  async function onPress() {
    const isSure = await confirm({
      title: t('orders.order.cancelTitle'),
      message: t('orders.order.cancelMessage'),
      confirmLabel: t('orders.order.cancelYes'),
      cancelLabel: t('orders.order.cancelNo'),
      destructive: true,
    });
    if (!isSure) return;
    cancel.mutate(undefined, {
      onError: (error) =>
        error.error === 'wrong_status'
          ? toast(t('orders.order.tooLate'), 'info')
          : toastError(error),
    });
  }

  return { onPress, loading: cancel.isPending };
}
