import { createPersonalStore } from './personalStore';

// Saved, unlike a draft: after a reload, staff would otherwise enter the order a second time.
const useOrders = createPersonalStore('unansweredOrders', () => ({}));

/** The `{ order, clientId, sentAt }` that staff sent for this guest and have had no answer to. */
export const useUnansweredOrder = (guestId) => useOrders((orders) => orders[guestId]);

/** A second try keeps the time of the first. */
export const keepUnanswered = (guestId, sent) =>
  useOrders.setState((orders) => ({ [guestId]: orders[guestId] ?? sent }));

export const forgetUnanswered = (guestId) => useOrders.setState({ [guestId]: undefined });

export const unansweredSince = (guestId) => useOrders.getState()[guestId]?.sentAt;
