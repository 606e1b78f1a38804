import { isUtf8 } from 'node:buffer';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { likeliest, ROWS_SEARCHED } from './columns.js';
import { MOST_ROWS, refuseFile } from './limits.js';

// Leaves room for empty rows and for line breaks in cells.
const MOST_LINES = 5 * MOST_ROWS;
const CHARACTERS_SEARCHED = 128 * 1024;
const SEPARATORS = [',', ';', '\t', '|'];
const EXCEL_SEPARATOR_LINE = /^"?sep=.*\n/i;

// A quote opens a cell only if nothing stands between it and the separator.
const parse = (text, delimiter, options) =>
  Papa.parse(text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"'), {
    delimiter,
    newline: '\n',
    ...options,
  });

/** CSV or TSV. The separator is the one under which the headings make sense, whatever is above them. */
export function openDelimited(bytes, fields) {
  // A byte-order mark, which is how UTF-16 comes, overrules the encoding named here.
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (decoded.includes('\0')) throw refuseFile('unreadable');
  const lines = decoded.split(/\r\n?|\n/, MOST_LINES);
  if (lines.length === MOST_LINES) throw refuseFile('too_many_rows');

  const text = lines.join('\n').replace(EXCEL_SEPARATOR_LINE, '');
  const start = text.slice(0, CHARACTERS_SEARCHED);
  const readings = SEPARATORS.map((delimiter) => ({
    delimiter,
    rows: parse(start, delimiter, { preview: ROWS_SEARCHED }).data,
  }));
  const { header, table } = likeliest(readings, fields);

  function eachRow(visit) {
    let number = 0;
    parse(text, table.delimiter, {
      step: ({ data, errors }) => visit(data, ++number, errors.length > 0),
    });
  }
  return { header, eachRow };
}
