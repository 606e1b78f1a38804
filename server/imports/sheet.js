import { readText, tidyCell } from './cells/text.js';
import { assignColumns } from './columns.js';
import { openDelimited } from './delimited.js';
import { LONGEST_CELL, MOST_COLUMNS, MOST_ROWS, refuseFile } from './limits.js';
import { makeRoomFor } from './makeRoom.js';
import { isWorkbook, openWorkbook } from './workbook.js';

const LONGEST_SAMPLE = 80;
const SAYS_NOTHING = /^([-–—?]+|n\/a)$/i;

const TOTAL = /^((grand |sub[ -]?)?totals?|jumlah)( \p{L}+)?[ :]*[\d.,]*$/iu;
const AMOUNT = /^(rp\.?|idr)? ?[\d.,]+(,-|k| idr)?$/i;

/** A report's last line: a word such as "Total", and nothing else but numbers. */
function isTotals(cells) {
  const [label, ...others] = cells.filter((cell) => cell && !AMOUNT.test(cell));
  return others.length === 0 && TOTAL.test(label);
}

function checkedAndTidied(cells) {
  if (cells.length > MOST_COLUMNS) throw refuseFile('too_many_columns');
  if (cells.some((cell) => cell?.length > LONGEST_CELL)) throw refuseFile('long_cell');
  return cells.map(tidyCell);
}

/** A list may be spread over several columns. */
function byField(cells, columns) {
  const record = {};
  columns.forEach(({ field }, index) => {
    if (!field) return;
    const cell = SAYS_NOTHING.test(cells[index]) ? '' : (cells[index] ?? '');
    record[field] = record[field] ? `${record[field]}\n${cell}` : cell;
  });
  return record;
}

/**
 * A file's `columns`, each with a sample, and the `rows` that say something in a column which is
 * read, as `{row, hasExtraCells, cells: {field: cell}}`, numbered as a spreadsheet shows them.
 */
export async function readSheet(bytes, { fields, dateFields }, chosenFields) {
  makeRoomFor(bytes);
  const open = isWorkbook(bytes) ? openWorkbook : openDelimited;
  const { header, eachRow, ...about } = await open(bytes, fields);
  if (header.cells.length > MOST_COLUMNS) throw refuseFile('too_many_columns');
  const columns = assignColumns(header.cells, fields, chosenFields);
  const sheet = {
    ...about,
    headerRow: header.number,
    columns,
    rows: [],
    totalsRows: [],
    filledRows: 0,
  };
  // Printed reports repeat their headings on each page.
  const isHeader = (cells) => header.cells.every((heading, index) => cells[index] === heading);
  // A date such as 20.04.2027 passes for an amount, but no total has one.
  const isDated = (cells) =>
    columns.some(({ field }, index) => dateFields.includes(field) && cells[index]);

  eachRow((written, row, hasBadQuote) => {
    if (hasBadQuote) sheet.badQuoteRow ??= row;
    if (sheet.badQuoteRow || row <= header.number) return;
    const cells = checkedAndTidied(written);
    if (!cells.some(Boolean) || isHeader(cells)) return;
    if (++sheet.filledRows > MOST_ROWS) throw refuseFile('too_many_rows');

    if (isTotals(cells) && !isDated(cells)) {
      sheet.totalsRows.push(row);
      return;
    }

    columns.forEach((column, index) => {
      column.sample ||= readText(cells[index] ?? '').slice(0, LONGEST_SAMPLE);
    });
    if (!columns.some(({ field }, index) => field && cells[index])) return;
    const hasExtraCells = cells.slice(columns.length).some(Boolean);
    sheet.rows.push({ row, hasExtraCells, cells: byField(cells, columns) });
  });
  return sheet;
}
