import { date as isoDate } from '@concierge/rules/fields';
import { resortDate, shiftDate } from '@concierge/rules/resortTime';

import { BadCell } from '../findings.js';
import { glossary, readText } from './text.js';

const MONTHS = glossary(
  [
    'jan, january, januari',
    'feb, february, februari, peb, pebruari',
    'mar, march, maret, mrt',
    'apr, april',
    'may, mei',
    'jun, june, juni',
    'jul, july, juli',
    'aug, august, agu, agt, ags, agustus',
    'sep, sept, september',
    'oct, october, okt, oktober',
    'nov, november, nop, nopember',
    'dec, december, des, desember',
  ].map((names, index) => [index + 1, names]),
);

const EXCEL_DAY_ZERO = '1899-12-30';
const EXCEL_SERIAL = /^[3-7]\d{4}([.,]\d+)?$/;
const INSTANT = /^\d{4}-\d\d-\d\d[t ](?!00:00)\d\d:\d\d[\d:.]*(z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /(?:,? |t)\d{1,2}(:\d\d.*|\.\d\d(\.\d\d)?( ?[a-z]+)?)$/;
const WEEKDAY =
  /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|senin|selasa|rabu|kamis|jum'?at|sabtu|minggu)\b/;

const lowerText = (cell) => readText(cell).slice(0, 60).normalize('NFKC').toLowerCase();

const partsOf = (text) =>
  text
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|\p{L}+/gu) ?? [];

/** The two numbers of a date such as 02/03/2027, which only the file's order can tell apart. */
function dayAndMonth(cell) {
  const parts = partsOf(lowerText(cell));
  const isUnordered = parts.length === 3 && parts.slice(0, 2).every((part) => /^\d\d?$/.test(part));
  return isUnordered ? parts.slice(0, 2).map(Number) : undefined;
}

const orderShownBy = ([first, second]) => {
  if (first > 12 && second <= 12) return 'dmy';
  return second > 12 && first <= 12 ? 'mdy' : undefined;
};

/**
 * Whether days or months come first in these `{row, field, cell}`s: as `asked`, or as a date such
 * as 14/01/2027 shows. Never a guess: if nothing shows it and it matters, that is a problem.
 */
export function settleDateOrder(cells, asked, findings) {
  const unordered = cells.flatMap(({ cell, ...place }) => {
    const pair = dayAndMonth(cell);
    return pair ? [{ pair, place: { ...place, value: cell } }] : [];
  });
  const shown = unordered.map(({ pair }) => orderShownBy(pair)).find(Boolean);
  const doubtful = unordered.find(({ pair }) => pair[0] !== pair[1] && Math.max(...pair) <= 12);
  if (doubtful && !asked && !shown) findings.problem('ambiguous_dates', doubtful.place);

  // Opening a file of the other order, Excel converts the dates that it can, wrongly, and leaves the rest.
  const converted = cells.filter(({ cell }) => cell instanceof Date);
  if (shown && converted.length > 0 && converted.every(({ cell }) => cell.getUTCDate() <= 12))
    findings.note('dates_maybe_swapped');

  return asked ?? shown;
}

function yearMonthDay([first, second, third], order) {
  if (first.length === 4 && !MONTHS.has(first)) return [first, MONTHS.get(second) ?? second, third];
  if (MONTHS.has(first)) return [third, MONTHS.get(first), second];
  if (MONTHS.has(second)) return [third, MONTHS.get(second), first];

  const shown = orderShownBy([first, second].map(Number));
  if (shown && shown !== order) throw new BadCell('mixed_dates');
  return order === 'mdy' ? [third, first, second] : [third, second, first];
}

function toIsoDate(text, { dates, utcOffset }) {
  if (EXCEL_SERIAL.test(text)) return shiftDate(EXCEL_DAY_ZERO, parseInt(text));
  if (INSTANT.test(text) && Date.parse(text)) return resortDate(Date.parse(text), utcOffset);

  const parts = partsOf(text);
  if (parts.length !== 3) return undefined;
  const [year, ...monthAndDay] = yearMonthDay(parts, dates);
  const twoDigits = (number) => String(number).padStart(2, '0');
  return [year.length === 2 ? `20${year}` : year, ...monthAndDay.map(twoDigits)].join('-');
}

export function readDate(cell, options) {
  const { success, data } = isoDate.safeParse(toIsoDate(lowerText(cell), options));
  if (!success) throw new BadCell('bad_date');
  return data;
}
