import { canCancel } from '@concierge/rules/orderStatus';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useParty } from '../../api/dietary';
import { useAcceptConflicts, useUnansweredConflicts } from '../../api/orders';
import { Notice, Text, toastError } from '../../components';
import { Answers, confirmConflicts } from '../../components/dietary';
import { describeConflicts } from '../../components/dietary/confirmConflicts';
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
    ? { label: t('menu.allergy.cancel'), ...cancel }
    : { label: t('menu.allergy.askKitchen'), onPress: () => router.navigate('/thread/kitchen') };

  return (
    <Notice role="alert" tone="danger" icon="alert-outline" title={t('menu.allergy.checkOrder')}>
      <Text variant="strong">{describeConflicts(t, conflicts, about)}</Text>
      <Text variant="small" color="red">
        {t('menu.allergy.notConfirmed')}
      </Text>
      <Answers
        yes={{ label: t('menu.allergy.keep'), loading: accept.isPending, onPress: keep }}
        no={decline}
      />
    </Notice>
  );
}
