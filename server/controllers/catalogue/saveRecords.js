import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { keyBy } from '@concierge/rules/groupBy';
import { withoutTranslations } from '@concierge/rules/translations';

import { mapInBatches } from '../../models/batches.js';
import { nextPosition } from '../../models/catalogue.js';
import { findPhotoOwner } from '../../models/photos.js';
import { allRows, findRowsAmong, putRows } from '../../models/rows.js';
import { invalid, parse, Refusal } from '../../refusal.js';
import { recordAction } from '../staffActions.js';
import { transaction } from '../transaction.js';
import { announceTranslations, saveGivenTranslations } from '../translations/save.js';
import { withTranslations } from '../translations/texts.js';

const withoutUndefined = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined));

export const withId = (record) => ({ ...record, id: record.id ?? randomUUID() });

/**
 * Makes `(ctx, edits) => rows`, which saves all of `edits` or none. An edit with a stored id changes
 * the fields that it names, and any other makes a record. A refusal carries the edit's `index`.
 *
 * `prepare(tx)` gives `settle(row, before, edit)`, which returns the row to store, or refuses it.
 * `afterwards(tx, rows)` runs once, with the rows that changed, if they or their translations did.
 *
 * Its `check(ctx, edits, options)` refuses alike, but only reads. `prepare` gets the `options`.
 */
export function recordSaver({ table, schema, isOrdered, prepare, afterwards }) {
  async function check(ctx, edits, options) {
    const knownIds = edits.flatMap((edit) => edit.id ?? []);
    const stored = keyBy(await findRowsAmong(ctx.db, table, 'id', knownIds));
    const settle = await prepare(ctx, options);
    let position = isOrdered && (await nextPosition(ctx.db, table));
    const changed = new Map();
    const settled = [];

    const ids = await mapInBatches(edits, async (edit, index) => {
      const id = edit.id ?? randomUUID();
      const before = changed.get(id) ?? stored.get(id);
      try {
        const fields = parse(schema, { ...before, ...withoutUndefined(edit), id });
        const base = before ?? (isOrdered ? { position: position++ } : {});
        settled.push(await settle({ ...base, ...withoutUndefined(fields) }, before, edit));
        const row = withoutTranslations(table, settled.at(-1));
        if (!isDeepStrictEqual(row, before)) changed.set(id, row);
      } catch (error) {
        if (error instanceof Refusal) error.details.index = index;
        throw error;
      }
      return id;
    });
    return { ids, stored, changed, settled };
  }

  const save = transaction(async (tx, edits) => {
    const { ids, stored, changed, settled } = await check(tx, edits);
    const saved = keyBy(await putRows(tx.db, table, [...changed.values()]));
    await recordAction(tx, `${table}.save`, [...saved.keys()]);
    const isTranslated = await saveGivenTranslations(tx.db, table, settled, [...stored.values()]);
    if (isTranslated) announceTranslations(tx);
    if (saved.size > 0 || isTranslated) await afterwards?.(tx, [...saved.values()]);
    return withTranslations(
      tx.db,
      table,
      ids.map((id) => saved.get(id) ?? stored.get(id)),
    );
  });
  return Object.assign(save, { check });
}

/**
 * Gives `claim(row, before)`, which refuses a row whose `field` another has, in any letter case.
 * With `within`, only rows that agree in those fields count, and with `among` only those that it
 * accepts. `plain` takes from a value whatever else makes no difference.
 */
export function uniqueField(
  db,
  table,
  { field, within = [], among = () => true, plain = (value) => value, code },
) {
  const keyOf = (row) =>
    row &&
    among(row) &&
    JSON.stringify([...within, field].map((each) => row[each] && plain(row[each].toUpperCase())));
  let taken;
  return async (row, before) => {
    if (keyOf(row) === keyOf(before)) return;
    taken ??= new Set((await allRows(db, table)).map(keyOf));
    taken.delete(keyOf(before));
    if (among(row) && taken.has(keyOf(row))) throw invalid(field, code, { reason: 'taken' });
    taken.add(keyOf(row));
  };
}

/** A guest's photo must never become a catalogue picture. */
export async function checkPhoto(db, row, before, field = 'photoId') {
  if (!row[field] || row[field] === before?.[field]) return;
  if (!(await findPhotoOwner(db, row[field]))?.isPublic) throw invalid(field, 'unknown_photo');
}

const camelCase = (code) => code.replace(/_(.)/g, (match, letter) => letter.toUpperCase());

/** A change that would strand something. */
export const inTheWay = (code, details) =>
  new Refusal(409, 'in_the_way', code, { reason: camelCase(code), ...details });

export const isBeingArchived = (row, before) => row.archived && before?.archived === false;
