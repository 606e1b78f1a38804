import { transaction } from '../controllers/transaction.js';
import { Refusal } from '../refusal.js';
import { shortened, withMessage } from './findings.js';

const MOST_STEPS_LISTED = 500;
const PAST_LIMIT = { priceIdr: 'high_price', guests: 'large_party' };
const UNDO = Symbol('undo');

const isChange = (step) => step.changes?.length !== 0;

/** Every dish with a cell to mend, and then the first of those about which too little is said. */
function listUnreviewed(steps) {
  const unreviewed = steps.filter((step) => step.whyUnreviewed);
  const quotesCell = (step) => step.whyUnreviewed.column !== undefined;
  return [
    ...unreviewed.filter(quotesCell),
    ...unreviewed.filter((step) => !quotesCell(step)).slice(0, MOST_STEPS_LISTED),
  ].map(({ row, title, whyUnreviewed }) =>
    withMessage({ row, title, ...whyUnreviewed, value: shortened(whyUnreviewed.value ?? '') }),
  );
}

export function summarise(steps) {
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
    unreviewed: listUnreviewed(steps),
  };
}

function toWrite({ steps, ...part }) {
  const changing = steps.filter(isChange);
  return { ...part, rows: changing.map(({ row }) => row), edits: changing.map(({ edit }) => edit) };
}

/** Empties `records`, and keeps only what the report and the writes need, to free the rest first. */
async function plan(ctx, { kind, records, findings }) {
  const parts = await kind.plan(ctx, records.splice(0), findings);
  return { summary: summarise(parts.at(-1).steps), writes: parts.map(toWrite) };
}

/** Pins a refusal to its row and column. `columnsOf` names the file's field for a record's. */
function reportRefusal(error, { rows, columnsOf = {} }, findings) {
  const { problems = [error.toJSON()] } = error.details;
  for (const { index, field = '', message, most, inTheWay, ...fault } of problems) {
    const name = field.split('.').findLast((part) => Number.isNaN(Number(part)));
    const place = { row: rows[index], field: columnsOf[name] ?? name };
    const reason = message.replace(`${field}: `, '');
    if (most) findings.problem(PAST_LIMIT[name] ?? 'too_long', { ...place, most });
    else findings.problem('refused', { ...place, message: reason, reason, inTheWay, fault });
  }
}

/** Has each part `check` or `save` its edits, up to the first that is refused. */
async function eachPart(ctx, writes, action, findings) {
  for (const part of writes) {
    try {
      await part[action]?.(ctx, part.edits);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return reportRefusal(error, part, findings);
    }
  }
}

/** Only reads, so no other write waits for it. It runs the checks that saving would. */
export async function planAndCheck(ctx, file) {
  const { summary, writes } = await plan(ctx, file);
  await eachPart(ctx, writes, 'check', file.findings);
  return summary;
}

/** Saves through the controllers that forms use, unless the file has a problem. */
export async function planAndSave(ctx, file) {
  const { findings } = file;
  let planned;
  const attempt = transaction(async (tx) => {
    planned = await plan(tx, file);
    await eachPart(tx, planned.writes, findings.problemCount > 0 ? 'check' : 'save', findings);
    if (findings.problemCount > 0) throw UNDO;
  });
  await attempt(ctx).catch((error) => {
    if (error !== UNDO) throw error;
  });
  return planned.summary;
}
