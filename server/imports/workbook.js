import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { tooLarge } from '../refusal.js';

const MOST_UNPACKED_BYTES = 64 * 1024 * 1024;
const MOST_CELLS = 4_000_000;
const EXCEL_LAST_ROW = 2 ** 20;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;

const beyondReason = () => tooLarge('This workbook is too large once it is unpacked');

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills every gap, so one cell in a far corner costs as much as a full sheet. */
function cellsSpanned(sheetXml) {
  let [rows, columns] = [0, 0];
  for (const [, letters, digits, isEmpty] of sheetXml.matchAll(ADDRESS)) {
    if (digits > EXCEL_LAST_ROW) return Infinity;
    if (!letters || isEmpty) continue;
    rows = Math.max(rows, digits);
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

function checkUnpackedSize(bytes) {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > MOST_UNPACKED_BYTES) throw beyondReason();
      return name.endsWith('.xml');
    },
  });
  const cells = Object.values(parts).reduce((sum, xml) => sum + cellsSpanned(strFromU8(xml)), 0);
  if (cells > MOST_CELLS) throw beyondReason();
}

export const isWorkbook = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Each sheet as `{name, rows}`. Date cells are `Date`s. */
export async function readWorkbook(bytes) {
  checkUnpackedSize(bytes);
  const sheets = await readXlsxFile(bytes);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
}
