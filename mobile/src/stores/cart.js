import { lineKey, withLine } from '@concierge/rules/orders/cart';
import { MOST_LINES, MOST_QTY } from '@concierge/rules/orders/schemas';
import { DAY } from '@concierge/rules/resortTime';
import { i18n } from '../locales';
import { now } from '../services/clock';
import { haptics } from '../services/haptics';
import { newId } from '../services/ids';
import { toast } from './feedback';
import { createPersonalStore } from './personalStore';
import { takeKeptTag } from './scannedTag';
import { onSessionChange } from './session';

const LIMITS = { qty: MOST_QTY, lines: MOST_LINES };

/**
 * `spot` is null for the villa, and has only a `tagCode` until the server has been asked about it.
 * `deliverAt` is null for now. `leftOut` names the dishes that a refill could not bring back.
 */
const emptyCart = () => ({
  lines: [],
  clientId: null,
  spot: null,
  lastSpot: null,
  deliverAt: null,
  leftOut: [],
});

function createCart(store) {
  // The id is kept with the lines, so placing them twice, even across a crash, makes one order.
  const setLines = (lines, more) =>
    store.setState({ lines, clientId: newId(), leftOut: [], ...more });

  return {
    store,
    /** Adds a line, or puts it in the place of the one whose key is `replacing`. False if it won't fit. */
    put(line, replacing) {
      const { lines, limit } = withLine(store.getState().lines, line, replacing);
      if (limit) {
        toast(i18n.t(`orders.cart.limit.${limit}`, { most: LIMITS[limit] }), 'info');
        return false;
      }
      setLines(lines);
      haptics.tap();
      return true;
    },

    remove(keys) {
      const lines = store.getState().lines.filter((line) => !keys.includes(lineKey(line)));
      // An empty cart shows no time, so it could not be put back to now.
      setLines(lines, lines.length === 0 && { deliverAt: null });
    },

    refill(added, notOnOffer = []) {
      const leftOut = [...notOnOffer];
      let { lines } = store.getState();
      for (const line of added) {
        const result = withLine(lines, line);
        if (result.limit) leftOut.push({ name: line.name, reason: 'no_room' });
        else lines = result.lines;
      }
      setLines(lines, { leftOut });
    },

    /** Takes the priced lines that the guest was shown. */
    acceptPrices(shown) {
      const prices = new Map(shown.map(({ key, unitPriceIdr }) => [key, unitPriceIdr]));
      const lines = store.getState().lines.map((line) => ({
        ...line,
        seenPriceIdr: prices.get(lineKey(line)) ?? line.seenPriceIdr,
      }));
      store.setState({ lines });
    },

    deliverTo: (spot) => store.setState({ spot }),

    deliverAt: (deliverAt) => store.setState({ deliverAt }),

    /** The next order starts from the villa again: a guest seldom stays on one sun bed for long. */
    startAfresh() {
      const { spot, lastSpot } = store.getState();
      setLines([], { spot: null, deliverAt: null, lastSpot: spot?.id ? spot : lastSpot });
    },
  };
}

export const ownCart = createCart(createPersonalStore('cart', emptyCart));

const staffCarts = createPersonalStore('staffCarts', () => ({}));
const UNTOUCHED = emptyCart();
const cartsByGuest = new Map();

// A kitchen's tablet is never signed out, so what it keeps must not only grow.
const recent = (carts) =>
  Object.fromEntries(Object.entries(carts).filter(([, cart]) => now() - cart.changedAt < DAY));

/** One guest's part of `staffCarts`, as a store of its own. */
function storeFor(guestId) {
  const getState = () => staffCarts.getState()[guestId] ?? UNTOUCHED;
  function setState(changes) {
    const cart = { ...getState(), ...changes, changedAt: now() };
    staffCarts.setState((carts) => ({ ...recent(carts), [guestId]: cart }), true);
  }
  return { getState, setState, getInitialState: () => UNTOUCHED, subscribe: staffCarts.subscribe };
}

/** The cart that staff fill for this guest. */
export function cartFor(guestId) {
  if (!cartsByGuest.has(guestId)) cartsByGuest.set(guestId, createCart(storeFor(guestId)));
  return cartsByGuest.get(guestId);
}

onSessionChange({
  async open({ role }) {
    const tagCode = await takeKeptTag();
    if (!tagCode || role !== 'guest') return;
    await ownCart.store.persist.rehydrate();
    ownCart.deliverTo({ tagCode });
  },
  close: () => cartsByGuest.clear(),
});
