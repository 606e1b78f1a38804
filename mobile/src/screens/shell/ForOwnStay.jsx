import { fetchOwnSlots, sendOwnBooking } from '../../api/bookings';
import { useParty } from '../../api/dietary/guest';
import { useMe } from '../../api/guests';
import { router } from '../../navigation';
import { ownCart } from '../../stores/cart';
import { GuestContext } from '../../stores/guest';
import { outbox } from '../../stores/outbox';

const SELF = {
  isSelf: true,
  cart: ownCart,
  sendOrder: (order, clientId) => outbox.add('order', order, clientId),
  fetchSlots: fetchOwnSlots,
  sendBooking: sendOwnBooking,
  showMenu: () => router.dismissTo('/order'),
  showCart: () => router.navigate('/cart'),
  chooseSpot: () => router.navigate('/scan'),
  onOrdered: (clientId) => router.replace(`/orders/${clientId}`),
  onBooked: () => router.dismissTo('/bookings'),
};

/** A signed-in guest orders and books for themselves. */
export function ForOwnStay({ id, children }) {
  const query = useMe();
  const guest = { ...SELF, id, query, stay: query.data?.stay, party: useParty() };
  return <GuestContext value={guest}>{children}</GuestContext>;
}
