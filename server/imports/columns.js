import { tidyCell, wordKey } from './cells/text.js';
import { MOST_COLUMNS } from './limits.js';

/** How far down a title and a report's details may push the headings. */
export const ROWS_SEARCHED = 30;

// "Price (IDR)" and "Arrival (dd/mm/yyyy)" are still the price and the arrival; "Price (USD)" is not.
const ASIDE = /\((in |dalam )?(idr|rp\.?|rupiah|optional|required|[dmy/.-]+)\)|[\s_](idr|rp)$/i;

const columnLetter = (index) =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** The field that a heading names. The earlier in a field's list, the surer: that is its `rank`. */
function recognise(heading, fields) {
  const text = String(heading).slice(0, 200);
  const key = wordKey(text.replace(ASIDE, ''));
  for (const [field, { headings = [], isList }] of Object.entries(fields)) {
    const rank = headings.indexOf(isList ? key.replace(/\d+$/, '') : key);
    if (rank >= 0) return { field, rank: isList ? 0 : rank };
  }
  const field = Object.keys(fields).find((each) => fields[each].fitsHeading?.(text));
  return field && { field, rank: 0 };
}

/** The row that names most fields or, failing that, the first of the fullest; and the `titles` above it. */
function findHeader(rows, fields) {
  let best = { number: 1, cells: [], score: 0 };
  rows.slice(0, ROWS_SEARCHED).forEach((written, index) => {
    const cells = written.slice(0, MOST_COLUMNS + 1).map(tidyCell);
    const filled = cells.filter(Boolean);
    const named = new Set(filled.flatMap((cell) => recognise(cell, fields)?.field ?? []));
    const score = (named.size > 1 ? named.size : 0) + filled.length / (filled.length + 1);
    if (score > best.score) best = { number: index + 1, cells, score };
  });
  const titles = rows.slice(0, best.number - 1).map((cells) => tidyCell(cells.join(' ')));
  return { ...best, titles };
}

/** Of several tables' `rows`, the `table` whose `header` fits the fields best. */
export const likeliest = (tables, fields) =>
  tables
    .map((table) => ({ table, header: findHeader(table.rows, fields) }))
    .reduce((best, each) => (each.header.score > best.header.score ? each : best));

/** Each column and the field that it is read as, if any. `chosen` is the admin's say, by position. */
export function assignColumns(headings, fields, chosen) {
  const matches = headings.map((heading) => recognise(heading, fields));
  const surest = (match) =>
    match && !matches.some((other) => other?.field === match.field && other.rank < match.rank);
  const known = (field) => (Object.hasOwn(fields, field) ? field : null);

  return headings.map((heading, index) => ({
    letter: columnLetter(index),
    heading: String(heading),
    sample: '',
    field: chosen ? known(chosen[index]) : surest(matches[index]) ? matches[index].field : null,
  }));
}
