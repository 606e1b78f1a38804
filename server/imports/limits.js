import { Refusal } from '../refusal.js';

export const MOST_ROWS = 20_000;
export const MOST_COLUMNS = 500;
/** All that a spreadsheet's cell can hold. */
export const LONGEST_CELL = 32_767;

const REFUSALS = {
  too_many_rows: 'A file can have at most 20,000 rows',
  too_many_columns: 'A file can have at most 500 columns',
  long_cell: 'A cell can have at most 32,767 characters',
  large_workbook: 'This workbook is too large once it is unpacked. Save the sheet as CSV',
  unreadable: 'This file could not be read. Save it as CSV UTF-8 or as an .xlsx workbook',
};

/** Refuses a whole file. The app words it from `reason`. */
export const refuseFile = (reason) =>
  reason === 'unreadable'
    ? new Refusal(400, 'invalid_request', REFUSALS[reason], { field: 'file', reason })
    : new Refusal(413, 'too_large', REFUSALS[reason], { reason });
