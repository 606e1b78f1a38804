import { transaction } from '../controllers/transaction.js';
import { Refusal } from '../refusal.js';
import { shortened } from './findings.js';
import { WHY_UNREVIEWED } from './wording.js';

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
  ].map(({ row, title, whyUnreviewed }) => {
    const why = { ...whyUnreviewed, value: shortened(whyUnreviewed.value ?? '') };
    return { row, title, ...why, message: WHY_UNREVIEWED[why.code](why) };
  });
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

function toWrite({ steps, save, columnsOf = {} }) {
  const changing = steps.filter(isChange);
  const [rows, edits] = [changing.map(({ row }) => row), changing.map(({ edit }) => edit)];
  return { rows, edits, save, columnsOf };
}

/** Empties `records`, and keeps only what the report and the writes need, to free the rest first. */
async function plan(tx, { kind, records, findings }) {
  const parts = await kind.plan(tx, records.splice(0), findings);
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
    const { problems = [error.toJSON()] } = error.details;
    for (const { index, field = '', message, most, inTheWay, ...fault } of problems) {
      const name = field.split('.').findLast((part) => Number.isNaN(Number(part)));
      const place = { row: rows[index], field: columnsOf[name] ?? name };
      const reason = message.replace(`${field}: `, '');
      if (most) findings.problem(PAST_LIMIT[name] ?? 'too_long', { ...place, most });
      else findings.problem('refused', { ...place, reason, inTheWay, fault });
    }
    throw UNDO;
  }
}

/** A preview makes the same writes as an import and then undoes them, so the two can't disagree. */
export async function planAndSave(ctx, { kind, records, findings, dryRun }) {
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
