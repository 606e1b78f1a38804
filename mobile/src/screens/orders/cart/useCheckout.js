import { allergyConflicts } from '@concierge/rules/dietary/verdict';
import { totalOf } from '@concierge/rules/menu/pricing';
import { priceLines } from '@concierge/rules/orders/cart';
import { useMutation } from '@tanstack/react-query';
import { toastError } from '../../../components';
import { confirmConflicts } from '../../../components/dietary';
import { haptics } from '../../../services/haptics';
import { useCart, useGuest } from '../../../stores/guest';
import { useResortTime } from '../useResortTime';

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

/** The cart priced from today's menu, and the one way to turn it into an order. */
export function useCheckout(menu) {
  const { lines: saved, clientId, spot } = useCart();
  const { party, stay, cart, sendOrder, onOrdered } = useGuest();
  const lines = priceLines(saved, menu ?? NO_MENU, useResortTime());
  const totalIdr = totalOf(lines);
  const needsSpot = stay?.villaHeld === false && !spot;

  const placing = useMutation({
    async mutationFn({ order, id }) {
      await sendOrder(order, id);
      haptics.success();
      onOrdered(id);
      cart.startAfresh();
    },
    onError: toastError,
  });

  // The order is fixed before the allergy question, so that what is sent is what the guest saw.
  async function place() {
    const acceptedConflicts = allergyConflicts(party, lines);
    const queued = lines.map((line) => queuedLine(line, party));
    const order = { lines: queued, spot, totalIdr, acceptedConflicts };
    if (await confirmConflicts(acceptedConflicts, { party, lines }))
      placing.mutate({ order, id: clientId });
  }

  return {
    lines,
    totalIdr,
    needsSpot,
    canPlace: lines.length > 0 && !needsSpot && !lines.some((line) => line.problem),
    isPlacing: placing.isPending,
    place,
  };
}
