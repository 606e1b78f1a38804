import { create } from 'zustand';
import { sendStaffOrder, useDiner } from '../../../api/orders/staffOrders';
import { toast } from '../../../components';
import { i18n } from '../../../locales';
import { router, useParams } from '../../../navigation';
import { now } from '../../../services/clock';
import { cartFor } from '../../../stores/cart';
import { GuestContext } from '../../../stores/guest';
import {
  forgetUnanswered,
  keepUnanswered,
  unansweredSince,
  useUnansweredOrder,
} from '../../../stores/unansweredOrders';
import { CartScreen } from '../cart/CartScreen';
import { MenuScreen } from '../menu/MenuScreen';
import { SpotListScreen } from './SpotListScreen';
import { UnansweredOrder } from './UnansweredOrder';

const NOBODY = [];

const mayHaveArrived = ({ status }) => status === 0 || status >= 500;
// Being told to sign in or to wait says nothing of an earlier try.
const UNREAD = [401, 429];

// By guest. Not saved, since a reload ends the try.
const useFirstTries = create(() => ({}));

async function sendFor({ id: guestId, name }, order, clientId) {
  const firstTriedAt = unansweredSince(guestId);
  const isFirstTry = !firstTriedAt;
  useFirstTries.setState({ [guestId]: isFirstTry });
  keepUnanswered(guestId, { order, clientId, sentAt: now() });
  try {
    const { number } = await sendStaffOrder(order, { guestId, clientId, firstTriedAt });
    forgetUnanswered(guestId);
    toast(i18n.t('orders.take.placed', { number, name }));
  } catch (error) {
    const isInDoubt = mayHaveArrived(error) || (!isFirstTry && UNREAD.includes(error.status));
    if (!isInDoubt) forgetUnanswered(guestId);
    throw error;
  } finally {
    useFirstTries.setState({ [guestId]: false });
  }
}

/** Gives one of the guest's own screens the guest whom its address names. */
function ForPickedGuest({ children }) {
  const { guestId: id, stay: stayId } = useParams();
  const query = useDiner(id);
  const name = query.data?.guest.name;
  const cart = cartFor(id);
  const unanswered = useUnansweredOrder(id);
  const isOnFirstTry = useFirstTries((tries) => tries[id]);
  const path = `/staff/order/${id}`;
  const params = stayId && { stay: stayId };

  const guest = {
    id,
    name,
    party: query.data?.party ?? NOBODY,
    stay: query.data?.stay,
    isSelf: false,
    query,
    cart,
    sendOrder: (order, clientId) => sendFor({ id, name }, order, clientId),
    showMenu: () => router.dismissTo(path, params),
    showCart: () => router.navigate(`${path}/cart`, params),
    chooseSpot: () => router.navigate(`${path}/spot`),
    onOrdered: () => router.dismissTo(stayId ? `/staff/desk/${stayId}` : '/staff/board'),
  };

  return (
    <GuestContext key={id} value={guest}>
      {unanswered && !isOnFirstTry ? <UnansweredOrder {...unanswered} /> : children}
    </GuestContext>
  );
}

const forPickedGuest = (Screen) =>
  function ScreenForGuest() {
    return (
      <ForPickedGuest>
        <Screen />
      </ForPickedGuest>
    );
  };

export const StaffMenuScreen = forPickedGuest(MenuScreen);
export const StaffCartScreen = forPickedGuest(CartScreen);
export const StaffSpotScreen = forPickedGuest(SpotListScreen);
