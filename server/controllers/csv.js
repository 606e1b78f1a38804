import { stringify } from 'csv-stringify/sync';

/** A file that Excel opens with its accents intact, and in which no text runs as a formula. */
export const writeCsv = (rows, columns) =>
  stringify(rows, {
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
