import { priceLines, toCartLine } from '@concierge/rules/orders/cart';
import { useMenu } from '../../api/menu';
import { useResortTime } from './useResortTime';

/** An unsent order as the guest should see it: at the new prices, if it was refused for its total. */
export function useUnsentPayload({ payload, error }) {
  const menu = useMenu().data;
  const time = useResortTime();
  if (error?.error !== 'price_changed') return payload;

  const priced = menu ? priceLines(payload.lines.map(toCartLine), menu, time) : [];
  const lines = payload.lines.map((line, index) =>
    priced[index]?.item ? { ...line, unitPriceIdr: priced[index].unitPriceIdr } : line,
  );
  return { ...payload, lines, totalIdr: error.totalIdr };
}
