import { isOpen } from '@concierge/rules/orders/status';
import { HOUR } from '@concierge/rules/resortTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotices } from '../../../api/notices';
import { useMoveOrder, useOrders, useUnsentOrders } from '../../../api/orders/orders';
import { Notice, Stack, toast, toastError } from '../../../components';
import { Answers } from '../../../components/dietary';
import { useNow } from '../../../hooks/useNow';
import { useCart } from '../../../stores/guest';
import { useStayEnded } from '../../../stores/session';
import { spacing } from '../../../theme';
import { UnseenNotice } from '../../notices/UnseenNotices';
import { UnsentOrderCard } from '../OrderCards';
import { useDestinationName } from '../useDestinationName';
import { spotLabel } from '../wording';

const ORDER_NOTICES = ['dishes_voided', 'order_cancelled'];

function MoveOffer({ order, spot, onDecline }) {
  const { t } = useTranslation();
  const nameOf = useDestinationName();
  const move = useMoveOrder(order.id);
  const place = spotLabel(t, spot);
  const bring = () =>
    move.mutateAsync(spot).then(() => toast(t('orders.scan.moved', { place })), toastError);

  return (
    <Notice
      role="alert"
      icon="map-marker-outline"
      title={t('orders.spot.elsewhere', { number: order.number, place: nameOf(order) })}
    >
      <Answers
        yes={{ label: t('orders.spot.move', { place }), loading: move.isPending, onPress: bring }}
        no={{ label: t('orders.spot.leave'), onPress: onDecline }}
      />
    </Notice>
  );
}

/** An offer to bring an order under way to the spot that the guest has since chosen. */
function useMoveOffer() {
  const now = useNow();
  const spot = useCart((cart) => cart.spot);
  const orders = useOrders().data?.orders ?? [];
  const [declined, setDeclined] = useState([]);
  if (!spot?.id) return null;

  const keyOf = ({ id }) => `${id} ${spot.id}`;
  // Tomorrow's breakfast is not wanted at today's sun bed.
  const isSoon = ({ deliverAt }) => !deliverAt || Date.parse(deliverAt) - now < HOUR;
  const order = orders
    .filter((each) => isOpen(each) && isSoon(each) && each.spotId !== spot.id)
    .findLast((each) => !declined.includes(keyOf(each)));
  const decline = () => setDeclined([...declined, keyOf(order)]);
  return order && <MoveOffer key={order.id} order={order} spot={spot} onDecline={decline} />;
}

/** What has become of earlier orders: one question at a time, so that the menu keeps its room. */
export function MenuNews() {
  const held = useUnsentOrders().find(({ state }) => state !== 'waiting');
  const notice = useNotices().data?.find(({ kind }) => ORDER_NOTICES.includes(kind));
  const offer = useMoveOffer();
  if (useStayEnded() || !(held || notice || offer)) return null;

  return (
    <Stack gap="sm" style={styles.news}>
      {held && <UnsentOrderCard entry={held} />}
      {notice ? <UnseenNotice key={notice.id} notice={notice} /> : offer}
    </Stack>
  );
}

const styles = StyleSheet.create({
  news: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
