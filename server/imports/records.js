import { isDeepStrictEqual } from 'node:util';

import { mapInBatches } from '../models/batches.js';
import { BadCell } from './findings.js';

const ABOUT_ALLERGENS = /all?erg|diet/i;
// A list that is spread over columns has a line for each.
const SPREADSHEET_ERROR = /^#(N\/A|GETTING_DATA|[A-Z][A-Z/\d]+[!?]|#+)$/m;

export function checkLayout(sheet, fields, findings) {
  const { columns, headerRow: row } = sheet;
  findings.noteList('unread_sheets', sheet.unreadSheets ?? [], { name: sheet.name });
  findings.noteList('totals', sheet.totalsRows);
  if (sheet.badQuoteRow) return findings.problem('bad_quote', { row: sheet.badQuoteRow });
  if (sheet.filledRows === 0) return findings.problem('no_rows');

  for (const { field, heading, sample } of columns) {
    if (!field && sample && ABOUT_ALLERGENS.test(heading))
      findings.note('unread_allergens', { heading });
  }

  const countOf = (field) => columns.filter((column) => column.field === field).length;
  for (const [field, { isRequired, unless, isList }] of Object.entries(fields)) {
    if (isRequired && !countOf(field) && ![unless].flat().some(countOf))
      findings.problem('missing_column', { row, field });
    if (countOf(field) > 1 && !isList) findings.problem('repeated_column', { row, field });
  }
}

function readCell(cell, field, options) {
  const { read, isRequired, unless, mayBeEmpty, keepsCells } = field;
  if (keepsCells) return cell;
  if (cell === '' && isRequired && !unless && !mayBeEmpty) throw new BadCell('empty');
  if (SPREADSHEET_ERROR.test(cell)) throw new BadCell('spreadsheet_error');
  return cell ? read(cell, options) : undefined;
}

/** The rows whose every cell could be read. An empty cell gives `undefined`. */
export async function readRecords(rows, fields, options, findings) {
  const records = await mapInBatches(rows, ({ row, hasExtraCells, cells }) => {
    if (hasExtraCells) {
      findings.problem('extra_cells', { row });
      return undefined;
    }
    const problemsBefore = findings.problemCount;
    const record = { row };
    for (const [field, cell] of Object.entries(cells)) {
      try {
        record[field] = readCell(cell, fields[field], options);
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        findings.problem(error.code, { row, field, value: cell, ...error.details });
      }
    }
    return findings.problemCount === problemsBefore ? record : undefined;
  });
  return records.filter(Boolean);
}

/** Groups the rows that are about one thing. They must agree on the `sharedFields`. */
export function groupRecords(records, keyOf, sharedFields, findings) {
  const groups = new Map();
  for (const record of records) {
    const key = keyOf(record);
    if (!groups.has(key)) groups.set(key, []);
    const [first = record] = groups.get(key);
    const field = sharedFields.find((each) => !isDeepStrictEqual(record[each], first[each]));
    if (field) findings.problem('differs', { row: record.row, field, otherRow: first.row });
    else groups.get(key).push(record);
  }
  return [...groups.values()];
}

/** Those of the `wanted` values that the `stored` record lacks, as `{field, from, to}`. */
export const differences = (stored, wanted) =>
  Object.entries(wanted)
    .filter(([field, to]) => to !== undefined && !isDeepStrictEqual(to, stored?.[field]))
    .map(([field, to]) => ({ field, from: stored?.[field], to }));

export const asEdit = (changes) => Object.fromEntries(changes.map(({ field, to }) => [field, to]));
