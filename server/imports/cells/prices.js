import { priceOf } from '@concierge/rules/typed';

import { BadCell } from '../findings.js';
import { readText } from './text.js';

// The smallest coin in everyday use. Anything less is a menu's "85" for 85,000, or a lost "000".
const LOWEST_PRICE = 500;

export function readPrice(cell) {
  const price = priceOf(readText(cell));
  if (Number.isNaN(price)) throw new BadCell('bad_price');
  if (price > 0 && price < LOWEST_PRICE) throw new BadCell('low_price');
  return price;
}
