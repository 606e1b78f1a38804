import { useStore } from 'zustand';
import { sendStaffOrder, useDiner } from '../../../api/orders/staffOrders';
import { toast } from '../../../components';
import { i18n } from '../../../locales';
import { router, useParams } from '../../../navigation';
import { cartFor } from '../../../stores/cart';
import { GuestContext } from '../../../stores/guest';
import { CartScreen } from '../cart/CartScreen';
import { MenuScreen } from '../menu/MenuScreen';
import { SpotListScreen } from './SpotListScreen';
import { UnansweredOrder } from './UnansweredOrder';

const NOBODY = [];

const mayHaveArrived = ({ status }) => status === 0 || status >= 500;
const TOO_MANY_CALLS = 429;

async function sendFor({ id: guestId, name }, order, clientId) {
  const { store } = cartFor(guestId);
  try {
    const { number } = await sendStaffOrder(order, { guestId, clientId });
    store.setState({ unanswered: null });
    toast(i18n.t('orders.take.placed', { number, name }));
  } catch (error) {
    // Being told to wait says nothing of an earlier try.
    if (error.status !== TOO_MANY_CALLS)
      store.setState({ unanswered: mayHaveArrived(error) ? { order, clientId } : null });
    throw error;
  }
}

/** Gives one of the guest's own screens the guest whom its address names. */
function ForPickedGuest({ children }) {
  const { guestId: id, stay: stayId } = useParams();
  const query = useDiner(id);
  const cart = cartFor(id);
  const unanswered = useStore(cart.store, (state) => state.unanswered);
  const path = `/staff/order/${id}`;
  const params = stayId && { stay: stayId };

  const guest = {
    id,
    name: query.data?.guest.name,
    party: query.data?.party ?? NOBODY,
    stay: query.data?.stay,
    isSelf: false,
    query,
    cart,
    sendOrder: (order, clientId) => sendFor(query.data.guest, order, clientId),
    showMenu: () => router.dismissTo(path, params),
    showCart: () => router.navigate(`${path}/cart`, params),
    chooseSpot: () => router.navigate(`${path}/spot`),
    onOrdered: () => router.dismissTo(stayId ? `/staff/desk/${stayId}` : '/staff/board'),
  };

  return (
    <GuestContext key={id} value={guest}>
      {unanswered ? <UnansweredOrder {...unanswered} /> : children}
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
