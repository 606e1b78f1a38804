import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { Refusal, tooLarge } from '../refusal.js';
import { findHeader, ROWS_SEARCHED } from './columns.js';
import { isWorkbook, readWorkbook } from './workbook.js';

const MOST_ROWS = 20_000;
const MOST_COLUMNS = 500;
// Leaves room for empty rows and line breaks in cells, and spares decoding a hopeless file.
const MOST_LINES = 5 * MOST_ROWS;
const SEPARATORS = [',', ';', '\t', '|'];
const EXCEL_SEPARATOR_LINE = /^"?sep=.*\n/i;

const tooManyRows = () => tooLarge('A file can have at most 20,000 rows');

const tidyCell = (cell) =>
  cell instanceof Date
    ? cell
    : String(cell ?? '')
        .normalize('NFC')
        .replace(/[^\S\n]+/g, ' ')
        .replace(/(?!\n)[\p{Cc}\u200b\u200e\u200f\u202a-\u202e]/gu, '')
        .trim();

const withHeader = (sheet, fields) => ({
  ...sheet,
  header: findHeader(
    sheet.rows.slice(0, ROWS_SEARCHED).map((row) => row.map(tidyCell)),
    fields,
  ),
});

const likeliest = (sheets) =>
  sheets.reduce((best, sheet) => (sheet.header.score > best.header.score ? sheet : best));

function parseText(text, delimiter, limits) {
  // A quote opens a cell only if nothing stands between it and the separator.
  const tight = text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"');
  const { data, errors } = Papa.parse(tight, { delimiter, newline: '\n', ...limits });
  return { delimiter, rows: data, badQuoteRow: errors[0] && errors[0].row + 1 };
}

/** The separator is the one under which the headings make sense, whatever title is above them. */
function readText(bytes, fields) {
  if (bytes.toString('latin1').split(/\r\n?|\n/, MOST_LINES).length === MOST_LINES)
    throw tooManyRows();

  const text = iconv
    .decode(bytes, chardet.detect(bytes))
    .replace(/\r\n?/g, '\n')
    .replace(EXCEL_SEPARATOR_LINE, '');
  const { delimiter, header } = likeliest(
    SEPARATORS.map((each) => withHeader(parseText(text, each, { preview: ROWS_SEARCHED }), fields)),
  );
  return { ...parseText(text, delimiter), header };
}

async function readLikeliestSheet(bytes, fields) {
  const sheets = (await readWorkbook(bytes)).map((sheet) => withHeader(sheet, fields));
  const chosen = likeliest(sheets);
  const unread = sheets.filter((sheet) => sheet !== chosen && sheet.rows.length > 0);
  return { ...chosen, unreadSheets: unread.map(({ name }) => name) };
}

async function openSheet(bytes, fields) {
  try {
    return isWorkbook(bytes) ? await readLikeliestSheet(bytes, fields) : readText(bytes, fields);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const message = 'This file could not be read. Save it as CSV or as an .xlsx workbook';
    throw new Refusal(400, 'invalid_request', message, { field: 'file', reason: 'unreadable' });
  }
}

/** A file's `header`, and the filled `rows` below it, numbered as a spreadsheet shows them. */
export async function readSheet(bytes, fields) {
  const sheet = await openSheet(bytes, fields);
  const { header } = sheet;
  if (header.cells.length > MOST_COLUMNS) throw tooLarge('A file can have at most 500 columns');
  const isHeader = (cells) => header.cells.every((heading, index) => cells[index] === heading);

  const rows = [];
  for (let number = header.number + 1; number <= sheet.rows.length; number++) {
    const cells = sheet.rows[number - 1].map(tidyCell);
    // Printed reports repeat their headings on each page.
    if (cells.some(Boolean) && !isHeader(cells)) rows.push({ number, cells });
    if (rows.length > MOST_ROWS) throw tooManyRows();
  }
  return { ...sheet, rows };
}
