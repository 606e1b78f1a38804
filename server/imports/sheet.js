import { readParagraphs, readText, tidyCell, withoutFiller } from './cells/text.js';
import { assignColumns } from './columns.js';
import { openDelimited } from './delimited.js';
import { LONGEST_CELL, MOST_COLUMNS, MOST_ROWS, refuseFile } from './limits.js';
import { isWorkbook, openWorkbook } from './workbook.js';

const LONGEST_SAMPLE = 80;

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

/** A list may be spread over several columns. A field that `keepsCells` gets each as it is. */
function byField(cells, columns, fields) {
  const record = {};
  columns.forEach(({ field }, index) => {
    if (!field) return;
    const cell = withoutFiller(cells[index]);
    if (fields[field].keepsCells) (record[field] ??= []).push(readParagraphs(cells[index] ?? ''));
    else record[field] = record[field] ? `${record[field]}\n${cell}` : cell;
  });
  return record;
}

/**
 * A file's `columns`, each with a sample, and the `rows` that say something in a column which is
 * read, as `{row, hasExtraCells, cells: {field: cell}}`, numbered as a spreadsheet shows them.
 */
export async function readSheet(bytes, { fields, dateFields = [], judgeColumns }, chosenFields) {
  const open = isWorkbook(bytes) ? openWorkbook : openDelimited;
  const { header, eachRow, ...about } = await open(bytes, fields);
  if (header.cells.length > MOST_COLUMNS) throw refuseFile('too_many_columns');
  const columns = assignColumns(header.cells, fields, chosenFields);
  const sheet = {
    ...about,
    titles: header.titles,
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

  if (judgeColumns && !chosenFields) {
    const judge = judgeColumns(columns);
    eachRow((written, row) => {
      const cells = row > header.number && checkedAndTidied(written);
      if (cells && !isHeader(cells) && !isTotals(cells)) judge.see(cells);
    });
    judge.settle();
  }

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
    sheet.rows.push({ row, hasExtraCells, cells: byField(cells, columns, fields) });
  });
  return sheet;
}
