import { readFile, stat } from 'node:fs/promises';

import { groupBy } from '@concierge/rules/groupBy';
import { resortDate, resortTimeOfDay } from '@concierge/rules/resortTime';
import { Argument, Option } from 'commander';
import { z } from 'zod';

import { IMPORT_KINDS, importFile } from '../controllers/imports.js';
import { inWords } from '../imports/findings.js';
import { LARGEST_FILE_BYTES } from '../middleware/upload.js';
import { withQuestions } from './questions.js';
import { onResort, resortCommand } from './resortCommand.js';

async function readWithinLimit(path) {
  const file = await stat(path).catch(() => undefined);
  if (!file || file.isDirectory()) throw new Error(`There is no file ${path}.`);
  if (file.size > LARGEST_FILE_BYTES) throw new Error('This file is too large: the most is 10 MB.');
  return readFile(path);
}

const describeColumns = ({ columns }) =>
  columns
    .filter(({ heading }) => heading)
    .map(({ heading, field }) => `${heading} → ${field ? inWords(field) : '(not read)'}`)
    .join(', ');

function show(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return String((Array.isArray(value) ? value.map(inWords).join(', ') : value) ?? '') || 'none';
}

const describeStep = (verb, describe) => (step) =>
  `${verb} ${step.title}: ${step.changes.map(describe).join('; ')}`;

const describeChange = ({ guest, field, from, to }) =>
  `${guest ? `${guest}’s ` : ''}${inWords(field)} ${show(from)} → ${show(to)}`;

function howToAnswer({ code, questionId: id, changes = [] }) {
  if (code === 'ambiguous_dates') return ['Say which with --dates dmy or --dates mdy.'];
  const listed = changes.map((change) => `(${describeChange(change)})`);
  return id ? [...listed, `Answer with --yes ${id} or --no ${id}.`] : [];
}

function describeProblem(problem) {
  const { row, column, message } = problem;
  const place = [row && `Row ${row}`, column && `column “${column}”`].filter(Boolean).join(', ');
  return [`${place || 'The file'}:`, message, ...howToAnswer(problem)].join(' ');
}

function describeLoss({ kind, name, guestName, at }, utcOffset) {
  const when =
    at && [resortDate, resortTimeOfDay].map((part) => part(Date.parse(at), utcOffset)).join(' ');
  return `Cancels ${kind}: ${[name, when, guestName].filter(Boolean).join(', ')}`;
}

function describeLeftOut({ leftOut, leftOutCount }) {
  const unlisted = leftOutCount - leftOut.length;
  return [
    ...leftOut.map(({ row, title, message }) => `Row ${row} is left out (${title}): ${message}`),
    unlisted > 0 && `And ${unlisted} more are left out.`,
  ];
}

/** Each reason once, and under it the dishes that it leaves unreviewed. */
const describeUnreviewed = (dishes) =>
  [...groupBy(dishes, 'message')].flatMap(([reason, group]) => [
    `Unreviewed: ${reason}`,
    ...group.map(({ row, title }) => `  ${title} (row ${row})`),
  ]);

function describeFailure(report) {
  const unlisted = report.problemCount - report.problems.length;
  return [
    report.columns.some(({ heading }) => heading) && `Columns: ${describeColumns(report)}`,
    'Nothing was imported.',
    ...report.problems.map(describeProblem),
    unlisted > 0 && `And ${unlisted} more.`,
  ];
}

function describeSuccess(report, utcOffset) {
  const { added, changed, unchanged } = report.counts;
  const counts = `${added} added, ${changed} changed, ${unchanged} unchanged.`;
  return [
    `Columns: ${describeColumns(report)}`,
    report.dates && `Dates are read ${report.dates === 'dmy' ? 'day' : 'month'} first.`,
    ...(report.imported ? [] : report.added).map(
      describeStep('Add', ({ field, to }) => `${inWords(field)} ${show(to)}`),
    ),
    ...report.changed.map(describeStep('Change', describeChange)),
    ...report.consequences.map((each) => describeLoss(each, utcOffset)),
    ...describeLeftOut(report),
    ...report.removals.map(({ title, tags }) => `Removed from ${title}: ${show(tags)}`),
    ...describeUnreviewed(report.unreviewed),
    ...report.notes.map(({ message }) => message),
    report.imported ? `Imported: ${counts}` : `Dry run, so nothing was saved: ${counts}`,
  ];
}

// A line may quote what a guest typed, which must not be able to act on the terminal.
const asText = (lines) =>
  lines
    .filter(Boolean)
    .map((line) => line.replace(/\p{Cc}+/gu, ' '))
    .join('\n');

/** Asks whoever is at the terminal about what would be cancelled, and resolves with that list's id. */
async function acceptLosses(ctx, file) {
  const preview = await importFile(ctx, { ...file, dryRun: true });
  if (preview.consequences.length > 0 && preview.problemCount === 0) {
    console.log(
      asText(preview.consequences.map((each) => describeLoss(each, ctx.resort.utcOffset))),
    );
    const answer = await withQuestions((ask) =>
      ask('This can’t be undone. Go on? (yes/no)', z.string()),
    );
    if (!/^y(es)?$/i.test(answer.trim())) throw new Error('Nothing was imported.');
  }
  return preview.consequencesId;
}

export function addImportCommand(program) {
  resortCommand(program, 'import', 'import a CSV, TSV or xlsx file')
    .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
    .argument('<file>')
    .option('--dry-run', 'show what would be added and changed, and save nothing')
    .addOption(
      new Option('--dates <order>', 'whether the day or the month comes first').choices([
        'dmy',
        'mdy',
      ]),
    )
    .option('--yes <ids...>', 'answer yes to these questions of an earlier run')
    .option('--no <ids...>', 'answer no to these')
    .action(async (kind, path, { data, dryRun, dates, yes, no }) => {
      const bytes = await readWithinLimit(path);
      await onResort(data, async (ctx) => {
        const file = { kind, bytes, dates, yes, no };
        const canAsk = process.stdin.isTTY && kind === 'reservations' && !dryRun;
        const accepted = canAsk ? await acceptLosses(ctx, file) : undefined;
        const report = await importFile(ctx, { ...file, dryRun, accepted });
        if (report.problemCount > 0) throw new Error(asText(describeFailure(report)));
        console.log(asText(describeSuccess(report, ctx.resort.utcOffset)));
      });
    });
}
