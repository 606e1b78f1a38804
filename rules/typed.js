// Numbers and times as people write them, in a form or a spreadsheet.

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

const tidy = (text) => text.trim().slice(0, 40).normalize('NFKC').toLowerCase();

/** Whole rupiah from "95.000,00", "Rp 95,000" or "350k"; NaN if it could be read two ways or none. */
export function priceOf(text) {
  const [, digits = '', multiple] = tidy(text).match(PRICE) ?? [];
  const exact = toNumber(digits) * (MULTIPLES[multiple] ?? 1);
  const price = Math.round(exact);
  const isMillionsOrThousands = MULTIPLES[multiple] === 1e6 && GROUPED.test(digits);
  return Math.abs(exact - price) < 1e-6 && !isMillionsOrThousands ? price : NaN;
}

/** A count from digits alone, or else NaN: "1.5" is never 15. */
export const wholeNumberOf = (text) => (/^\d{1,15}$/.test(tidy(text)) ? Number(tidy(text)) : NaN);

/** 5.5 from that, "5,5" or "5.5%"; otherwise NaN. */
export function percentOf(text) {
  const [, digits] = tidy(text).match(/^(\d{1,3}(?:[.,]\d{1,2})?) ?%?$/) ?? [];
  return Number(digits?.replace(',', '.'));
}

const TIME = /^(\d{1,2})(?:[:.]?(\d\d))? ?(?:([ap])\.?(?:m\.?)?)?$/;

/** "22:00" from that, "2200", "22.00" or "10 pm"; undefined if it is no time of day. */
export function timeOfDayOf(text) {
  const [, hours, typedMinutes, half] = tidy(text).match(TIME) ?? [];
  const minutes = typedMinutes ?? '00';
  // A bare "10" may be half typed, or mean the evening.
  if (!(typedMinutes || half) || minutes > 59) return undefined;
  if (half ? hours < 1 || hours > 12 : Number(hours + minutes) > 2400) return undefined;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
