import { allergyConflicts } from '@concierge/rules/dietary/verdict';
import { totalOf } from '@concierge/rules/menu/pricing';
import { priceLines, repricedLines } from '@concierge/rules/orders/cart';
import { useMutation } from '@tanstack/react-query';
import { toastError } from '../../../components';
import { confirmConflicts } from '../../../components/dietary';
import { haptics } from '../../../services/haptics';
import { useCart, useGuest } from '../../../stores/guest';
import { useOrderMoment, useOrderTime, useTimeFault } from '../later/useOrderTime';

const NO_MENU = { outlets: [], items: [] };

// A line for someone who has since left the stay is checked against everyone instead.
const queuedLine = ({ itemId, name, qty, modifiers, note, forGuestId, ...line }, party) => ({
  itemId,
  name,
  qty,
  modifiers,
  note,
  unitPriceIdr: line.unitPriceIdr,
  outletName: line.outlet.name,
  forGuestId: party.find(({ id }) => id === forGuestId)?.id,
});

/** Takes `{ order, clientId }`, and leaves the cart empty once that is sent or queued. */
export function useSendCart() {
  const { cart, sendOrder, onOrdered } = useGuest();
  return useMutation({
    async mutationFn({ order, clientId }) {
      await sendOrder(order, clientId);
      haptics.success();
      onOrdered(clientId);
      cart.startAfresh();
    },
    onError: toastError,
  });
}

/** The cart priced from today's menu. */
export function useCheckout(menu) {
  const { lines: saved, spot } = useCart();
  const { stay } = useGuest();
  const lines = priceLines(saved, menu ?? NO_MENU, useOrderTime(), useOrderMoment());
  const totalIdr = totalOf(lines);
  const needsSpot = stay?.villaHeld === false && !spot;
  const timeFault = useTimeFault();

  const areLinesReady = !lines.some((line) => line.problem) && repricedLines(lines).length === 0;
  return {
    lines,
    totalIdr,
    needsSpot,
    timeFault,
    canPlace: lines.length > 0 && areLinesReady && !needsSpot && !timeFault,
  };
}

/** The one way to turn the priced cart into an order. */
export function usePlaceOrder({ lines, totalIdr }) {
  const { clientId, spot, deliverAt } = useCart();
  const { party } = useGuest();
  const placing = useSendCart();

  // The order is fixed before the allergy question, so that what is sent is what the guest saw.
  async function place() {
    const acceptedConflicts = allergyConflicts(party, lines);
    const queued = lines.map((line) => queuedLine(line, party));
    const order = { lines: queued, spot, deliverAt, totalIdr, acceptedConflicts };
    if (await confirmConflicts(acceptedConflicts, { party, lines }))
      placing.mutate({ order, clientId });
  }

  return { place, isPlacing: placing.isPending };
}
