import { stringify } from 'csv-stringify/sync';

import { settleDateOrder } from '../imports/cells/dates.js';
import { Findings } from '../imports/findings.js';
import { menu } from '../imports/kinds/menu.js';
import { reservations } from '../imports/kinds/reservations.js';
import { spots } from '../imports/kinds/spots.js';
import { checkLayout, readRecords } from '../imports/records.js';
import { readSheet } from '../imports/sheet.js';
import { Refusal } from '../refusal.js';
import { transaction } from './transaction.js';

// A kind has `fields`, a `template`, and `plan`, which gives the `{steps, save}` to write, in order.
// The last are the file's own rows; any before them are what those need, such as new outlets.
const KINDS = { menu, reservations, spots };
export const IMPORT_KINDS = Object.keys(KINDS);

const MOST_STEPS_LISTED = 500;
const PAST_LIMIT = { priceIdr: 'high_price', guests: 'large_party' };
const UNDO = Symbol('undo');

const isChange = (step) => step.changes?.length !== 0;

function summarise(steps) {
  const changing = steps.filter(isChange);
  const added = changing.filter((step) => step.isNew);
  const changed = changing.filter((step) => !step.isNew);
  const listed = (list) =>
    list.slice(0, MOST_STEPS_LISTED).map(({ row, title, changes }) => ({ row, title, changes }));
  return {
    counts: {
      added: added.length,
      changed: changed.length,
      unchanged: steps.length - changing.length,
    },
    added: listed(added),
    changed: listed(changed),
    removals: steps
      .filter((step) => step.removedTags?.length > 0)
      .map(({ row, title, removedTags }) => ({ row, title, tags: removedTags })),
  };
}

function toWrite({ steps, save, columnsOf = {} }) {
  const changing = steps.filter(isChange);
  const [rows, edits] = [changing.map(({ row }) => row), changing.map(({ edit }) => edit)];
  return { rows, edits, save, columnsOf };
}

/** Keeps only what the report and the writes need, so that the rest is freed before they start. */
async function plan(tx, { kind, records, findings }) {
  const parts = await kind.plan(tx, records, findings);
  return { summary: summarise(parts.at(-1).steps), writes: parts.map(toWrite) };
}

/**
 * Saves through the controllers that forms use, and pins a refusal of theirs to its row and column.
 * `columnsOf` names the file's field where the record calls it something else.
 */
async function write(tx, { rows, edits, save, columnsOf }, findings) {
  try {
    await save(tx, edits);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { problems = [{ ...error.details, message: error.message }] } = error.details;
    for (const { index, field = '', message, most, inTheWay } of problems) {
      const name = field.split('.').findLast((part) => Number.isNaN(Number(part)));
      const place = { row: rows[index], field: columnsOf[name] ?? name };
      const reason = message.replace(`${field}: `, '');
      if (most) findings.problem(PAST_LIMIT[name] ?? 'too_long', { ...place, most });
      else findings.problem('refused', { ...place, reason, inTheWay });
    }
    throw UNDO;
  }
}

/** A preview makes the same writes as an import and then undoes them, so the two can't disagree. */
async function planAndSave(ctx, { kind, records, findings, dryRun }) {
  let planned;
  const attempt = transaction(async (tx) => {
    planned = await plan(tx, { kind, records, findings });
    for (const each of planned.writes) await write(tx, each, findings);
    if (dryRun || findings.problemCount > 0) throw UNDO;
  });
  await attempt(ctx).catch((error) => {
    if (error !== UNDO) throw error;
  });
  return planned.summary;
}

async function readFile(
  ctx,
  { fields, dateFields = [] },
  { bytes, columns: chosen, dates: asked },
) {
  const sheet = await readSheet(bytes, fields, chosen);
  const { headerRow, columns, rows } = sheet;
  const findings = new Findings(columns);
  const read = { headerRow, columns, findings };

  checkLayout(sheet, fields, findings);
  if (findings.problemCount > 0) return read;

  const dateCells = rows.flatMap(({ row, cells }) =>
    dateFields.map((field) => ({ row, field, cell: cells[field] })),
  );
  const dates = settleDateOrder(dateCells, asked, findings);
  if (findings.problemCount > 0) return read;

  const options = { dates, utcOffset: ctx.resort.utcOffset };
  return { ...read, dates, records: await readRecords(rows, fields, options, findings) };
}

/** Imports all of a file or none of it, and reports how it was read and what it does. */
export async function importFile(ctx, { kind: kindName, dryRun, ...file }) {
  const kind = KINDS[kindName];
  const { records, findings, ...reading } = await readFile(ctx, kind, file);
  const summary = records
    ? await planAndSave(ctx, { kind, records, findings, dryRun })
    : summarise([]);
  return {
    imported: !dryRun && findings.problemCount === 0,
    fields: Object.keys(kind.fields),
    ...reading,
    ...summary,
    notes: findings.notes,
    problems: findings.problems.sort((a, b) => a.row - b.row),
    problemCount: findings.problemCount,
  };
}

export const previewUpload = (ctx, { file, ...options }) =>
  importFile(ctx, { ...options, bytes: file.buffer, dryRun: true });

export async function importUpload(ctx, { file, ...options }) {
  const report = await importFile(ctx, { ...options, bytes: file.buffer });
  if (report.imported) return report;
  const message = 'Nothing was imported, because the file has problems';
  throw new Refusal(400, 'invalid_request', message, { field: 'file', report });
}

// Without the byte-order mark, Excel opens UTF-8 as its own older encoding.
export const importTemplate = (ctx, { kind }) => stringify(KINDS[kind].template, { bom: true });
