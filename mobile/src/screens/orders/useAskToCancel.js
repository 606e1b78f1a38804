import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../api/orders';
import { confirm, toast, toastError } from '../../components';

/** The props of a button that cancels an order, once the guest is sure. */
export function useAskToCancel(order) {
  const { t } = useTranslation();
  const cancel = useCancelOrder(order.id);

  async function onPress() {
    const isSure = await confirm({
      title: t('menu.order.cancelTitle'),
      message: t('menu.order.cancelMessage'),
      confirmLabel: t('menu.order.cancelYes'),
      cancelLabel: t('menu.order.cancelNo'),
      destructive: true,
    });
    if (!isSure) return;
    cancel.mutate(undefined, {
      onError: (error) =>
        error.error === 'wrong_status' ? toast(t('menu.order.tooLate'), 'info') : toastError(error),
    });
  }

  return { onPress, loading: cancel.isPending };
}
