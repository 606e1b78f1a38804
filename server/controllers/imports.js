import { stringify } from 'csv-stringify/sync';

import { settleDateOrder } from '../imports/cells/dates.js';
import { Findings } from '../imports/findings.js';
import { menu } from '../imports/kinds/menu.js';
import { reservations } from '../imports/kinds/reservations.js';
import { spots } from '../imports/kinds/spots.js';
import { translations } from '../imports/kinds/translations.js';
import { planAndCheck, planAndSave, summarise } from '../imports/planAndSave.js';
import { checkLayout, readRecords } from '../imports/records.js';
import { readSheet } from '../imports/sheet.js';
import { invalid } from '../refusal.js';

// A kind has `fields`, a `template`, and `plan`, which gives the `{steps, save, check}` to write, in
// order. The last are the file's own rows; any before them are what those need, such as new outlets.
// `check` refuses what `save` would, and writes nothing.
const KINDS = { menu, reservations, spots, translations };
export const IMPORT_KINDS = Object.keys(KINDS);

async function readTable(ctx, kind, { bytes, columns: chosen, dates: asked, ...answers }) {
  const { fields, dateFields = [] } = kind;
  // A misspelt field would leave its column unread, and that may be the allergens.
  if (chosen?.some((field) => field && !Object.hasOwn(fields, field)))
    throw invalid('columns', 'unknown_column', { names: Object.keys(fields).join(', ') });
  const sheet = await readSheet(bytes, kind, chosen);
  const { headerRow, columns, rows } = sheet;
  const findings = new Findings(columns, answers);
  const read = { headerRow, columns, findings };

  checkLayout(sheet, fields, findings);
  kind.checkTitles?.(sheet.titles, findings);
  if (findings.problemCount > 0) return read;

  const dateCells = rows.flatMap(({ row, cells }) =>
    dateFields.map((field) => ({ row, field, cell: cells[field] })),
  );
  const dates = settleDateOrder(dateCells, asked, findings);
  if (findings.problemCount > 0) return read;

  const options = { dates, utcOffset: ctx.resort.utcOffset };
  return { ...read, dates, records: await readRecords(rows, fields, options, findings) };
}

const byRow = (list) => list.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));

/** Imports all of a file's usable rows or none, and reports how it was read and what it does. */
export async function importFile(ctx, { kind: kindName, dryRun, ...file }) {
  const kind = KINDS[kindName];
  const { records, findings, ...reading } = await readTable(ctx, kind, file);
  const run = dryRun ? planAndCheck : planAndSave;
  const summary = records ? await run(ctx, { kind, records, findings }) : summarise([]);
  return {
    imported: !dryRun && findings.problemCount === 0,
    fields: Object.keys(kind.fields),
    ...reading,
    ...summary,
    notes: findings.notes,
    questions: byRow(findings.questions),
    leftOut: byRow(findings.leftOut),
    leftOutCount: findings.leftOutCount,
    consequences: findings.consequences,
    consequencesId: findings.consequencesId,
    problems: byRow(findings.problems),
    problemCount: findings.problemCount,
  };
}

export const previewUpload = (ctx, { file, ...options }) =>
  importFile(ctx, { ...options, bytes: file.buffer, dryRun: true });

export async function importUpload(ctx, { file, ...options }) {
  const report = await importFile(ctx, { ...options, bytes: file.buffer });
  if (report.imported) return report;
  throw invalid('file', 'file_has_problems', { report });
}

// Without the byte-order mark, Excel opens UTF-8 as its own older encoding.
export const importTemplate = async (ctx, { kind }) => {
  const { template } = KINDS[kind];
  const rows = Array.isArray(template) ? template : await template(ctx);
  return stringify(rows, { bom: true, escape_formulas: !Array.isArray(template) });
};
