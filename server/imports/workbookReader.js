// The process that workbook.js starts. Sent an xlsx file, it answers `{sheets}` or `{reason}`.

import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { MOST_ROWS, refuseFile } from './limits.js';

const MOST_UNPACKED_BYTES = 64 * 1024 * 1024;
const MOST_CELLS = 4_000_000;
// Leaves room for titles and repeated headings; the rows below those are counted exactly later.
const MOST_FILLED_ROWS = 1.1 * MOST_ROWS;
const EXCEL_LAST_ROW = 2 ** 20;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;
const ERROR_CELL = /(<(?:\w+:)?c(?=\s)[^<>]*?\s)t\s*=\s*["']e["']/g;
const EMPTY_FORMULA =
  /<(\w+:|)c(\s[^<>]*)>\s*<\1f\b[^<>]*>(?:[^<]*<\/\1f>)?\s*(<\1v\s*(?:\/>|><\/\1v>)\s*)?<\/\1c>/g;
const CELL_TYPE = /\st\s*=\s*["'](\w+)["']/;

const bufferOf = (part) => Buffer.from(part.buffer, part.byteOffset, part.length);

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills every gap, so one cell in a far corner costs as much as a full sheet. */
function cellsSpanned(sheetXml) {
  const filledRows = new Set();
  let [rows, columns] = [0, 0];
  for (const [, letters, digits, isEmpty] of sheetXml.matchAll(ADDRESS)) {
    if (digits > EXCEL_LAST_ROW) return Infinity;
    if (!letters || isEmpty) continue;
    if (filledRows.add(digits).size > MOST_FILLED_ROWS) throw refuseFile('too_many_rows');
    rows = Math.max(rows, digits);
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

function unpackWithinLimits(bytes) {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > MOST_UNPACKED_BYTES) throw refuseFile('large_workbook');
      return /\.(xml|rels)$/.test(name);
    },
  });
  const cells = Object.values(parts)
    .map((xml) => cellsSpanned(bufferOf(xml).toString()))
    .reduce((sum, count) => sum + count, 0);
  if (cells > MOST_CELLS) throw refuseFile('large_workbook');
  return parts;
}

/** A program that writes a formula may leave its result out. Only empty text is a true blank. */
function markUncalculated(cell, prefix, attributes, emptyValue) {
  if (emptyValue && attributes.match(CELL_TYPE)?.[1] === 'str') return cell;
  const [c, v] = [`${prefix}c`, `${prefix}v`];
  return `<${c}${attributes.replace(CELL_TYPE, '')} t="str"><${v}>#UNCALCULATED!</${v}></${c}>`;
}

/** The reader takes a cell such as `#N/A` for an empty one, so those are retyped as text. */
function withErrorsAsText(bytes) {
  const parts = unpackWithinLimits(bytes);
  let hasErrors = false;
  for (const [name, part] of Object.entries(parts)) {
    const xml = bufferOf(part).toString('latin1');
    const retyped = xml.replace(EMPTY_FORMULA, markUncalculated).replace(ERROR_CELL, '$1t="str"');
    if (retyped === xml) continue;
    parts[name] = Buffer.from(retyped, 'latin1');
    hasErrors = true;
  }
  return hasErrors ? bufferOf(zipSync(parts, { level: 0 })) : bytes;
}

process.on('message', async (bytes) => {
  try {
    const sheets = await readXlsxFile(withErrorsAsText(bytes));
    process.send({ sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: data })) });
  } catch (error) {
    process.send({ reason: error.details?.reason });
  }
});
