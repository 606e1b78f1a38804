import { BadCell } from '../findings.js';
import { readText } from './text.js';

// The smallest coin in everyday use. Anything less is a menu's "85" for 85,000, or a lost "000".
const LOWEST_PRICE = 500;
const MULTIPLES = { k: 1e3, rb: 1e3, ribu: 1e3, jt: 1e6, juta: 1e6 };

const PRICE =
  /^(?:rp|idr)?\.? ?(\d[\d., ]*?(?:e\+?\d+)?)(?:[.,]-+)? ?(k|rb|ribu|jt|juta)? ?(?:rp|idr|rupiah)?$/;
// Rupiah have no three-digit fractions, so three digits after a mark are always thousands.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
// A long fraction is a formula's result, a hair off a whole number.
const UNGROUPED = /^\d+([.,](\d{1,2}|\d{7,}))?$|^\d([.,]\d+)?e\+?\d+$/;

function toNumber(digits) {
  const [, whole, , fraction = 0] = digits.match(GROUPED) ?? [];
  if (whole) return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  return UNGROUPED.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

export function readPrice(cell) {
  const text = readText(cell).slice(0, 40).normalize('NFKC').toLowerCase();
  const [, digits = '', multiple] = text.match(PRICE) ?? [];
  const exact = toNumber(digits) * (MULTIPLES[multiple] ?? 1);
  const price = Math.round(exact);

  const isMillionsOrThousands = MULTIPLES[multiple] === 1e6 && GROUPED.test(digits);
  if (!(Math.abs(exact - price) < 1e-6) || isMillionsOrThousands) throw new BadCell('bad_price');
  if (price > 0 && price < LOWEST_PRICE) throw new BadCell('low_price');
  return price;
}
