import { isOpenAt } from '@concierge/rules/menu/hours';
import { isPausedAt } from '@concierge/rules/menu/pace';
import { laterFault, laterTimes } from '@concierge/rules/orders/later';
import { useResort } from '../../../api/resort';
import { useFormat } from '../../../hooks/useFormat';
import { now } from '../../../services/clock';
import { useCart, useGuest } from '../../../stores/guest';
import { useResortTime } from '../useResortTime';

/** When hours are checked, in milliseconds: at the cart's time while that is ahead, or else now. */
export function useOrderMoment() {
  // Draws again as each minute turns.
  useResortTime();
  return Math.max(now(), Date.parse(useCart((cart) => cart.deliverAt)) || 0);
}

/** `useOrderMoment`, as "HH:mm" on the resort's clock. */
export const useOrderTime = () => useFormat().time(useOrderMoment());

function useLaterLimits() {
  const { stay } = useGuest();
  const { utcOffset } = useResort();
  return stay && { stay, utcOffset, now: now() };
}

/** The code of what is wrong with the cart's time, if anything is. */
export function useTimeFault() {
  const limits = useLaterLimits();
  const deliverAt = useCart((cart) => cart.deliverAt);
  return deliverAt && limits ? laterFault(Date.parse(deliverAt), limits) : null;
}

/** The times, in milliseconds, at which this guest could be served by all of these outlets. */
export function useLaterTimes(outlets) {
  const format = useFormat();
  const limits = useLaterLimits();
  const isServed = (time) =>
    outlets.every((outlet) => isOpenAt(outlet, format.time(time)) && !isPausedAt(outlet, time));
  return limits ? laterTimes(limits).filter(isServed) : [];
}
