import { lineKey, withLine } from '@concierge/rules/orders/cart';
import { MOST_LINES, MOST_QTY } from '@concierge/rules/orders/schemas';
import { createStore } from 'zustand';
import { i18n } from '../locales';
import { haptics } from '../services/haptics';
import { newId } from '../services/ids';
import { toast } from './feedback';
import { createPersonalStore } from './personalStore';
import { onSessionChange } from './session';

const LIMITS = { qty: MOST_QTY, lines: MOST_LINES };

/**
 * `spot` is null for the villa, and has only a `tagCode` until the server has been asked about it.
 * `leftOut` names the dishes that a refill could not bring back.
 */
const emptyCart = () => ({ lines: [], clientId: null, spot: null, lastSpot: null, leftOut: [] });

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

    remove: (keys) =>
      setLines(store.getState().lines.filter((line) => !keys.includes(lineKey(line)))),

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

    deliverTo: (spot) => store.setState({ spot }),

    /** The next order starts from the villa again: a guest seldom stays on one sun bed for long. */
    startAfresh() {
      const { spot, lastSpot } = store.getState();
      setLines([], { spot: null, lastSpot: spot?.id ? spot : lastSpot });
    },
  };
}

export const ownCart = createCart(createPersonalStore('cart', emptyCart));

const cartsByGuest = new Map();

/** The cart that staff fill for this guest. It is never saved, and ends with their session. */
export function cartFor(guestId) {
  if (!cartsByGuest.has(guestId)) cartsByGuest.set(guestId, createCart(createStore(emptyCart)));
  return cartsByGuest.get(guestId);
}

let tagAwaitingSignIn = null;

/** For a tag scanned with the phone's own camera while signed out. */
export function deliverAfterSignIn(tagCode) {
  tagAwaitingSignIn = tagCode;
}

onSessionChange({
  async open() {
    const tagCode = tagAwaitingSignIn;
    tagAwaitingSignIn = null;
    if (!tagCode) return;
    await ownCart.store.persist.rehydrate();
    ownCart.deliverTo({ tagCode });
  },
  close: () => cartsByGuest.clear(),
});
