import { canCancel } from '@concierge/rules/orders/status';
import { useTranslation } from 'react-i18next';
import { useParty } from '../../api/dietary/guest';
import { useAcceptConflicts, useUnansweredConflicts } from '../../api/orders/orders';
import { Notice, Text, toastError } from '../../components';
import { Answers, confirmConflicts } from '../../components/dietary';
import { describeConflicts } from '../../components/dietary/confirmConflicts';
import { router } from '../../navigation';
import { useAskToCancel } from './useAskToCancel';

/** Asks about the allergy conflicts that have arisen since an order was placed. */
export function AllergyQuestion({ order }) {
  const { t } = useTranslation();
  const about = { party: useParty(), lines: order.lines };
  const conflicts = useUnansweredConflicts(order);
  const accept = useAcceptConflicts(order.id);
  const cancel = useAskToCancel(order);
  if (conflicts.length === 0) return null;

  async function keep() {
    if (await confirmConflicts(conflicts, about)) accept.mutate(conflicts, { onError: toastError });
  }

  const decline = canCancel(order)
    ? { label: t('orders.allergy.cancel'), ...cancel }
    : { label: t('orders.allergy.askKitchen'), onPress: () => router.navigate('/thread/kitchen') };

  return (
    <Notice role="alert" tone="danger" icon="alert-outline" title={t('orders.allergy.checkOrder')}>
      <Text variant="strong">{describeConflicts(t, conflicts, about)}</Text>
      <Text variant="small" color="red">
        {t('orders.allergy.notConfirmed')}
      </Text>
      <Answers
        yes={{ label: t('orders.allergy.keep'), loading: accept.isPending, onPress: keep }}
        no={decline}
      />
    </Notice>
  );
}
