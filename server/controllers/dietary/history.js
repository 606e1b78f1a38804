import { randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';

import { findReceipt } from '../../models/receipts.js';
import { findRows, insertRow } from '../../models/rows.js';

/** The kind of an edit's receipt, which points to its place in the history. */
export const EDIT_RECEIPT = 'guest.dietary';

export async function addToHistory(tx, before, outcome, { added, removed, note }) {
  const change = {
    id: randomUUID(),
    guestId: before.id,
    outcome,
    added,
    removed,
    noteBefore: note === undefined ? null : before.dietaryNote,
    noteAfter: note ?? null,
    byType: tx.actor?.type ?? 'import',
    byId: tx.actor?.id ?? null,
    createdAt: toInstant(tx.now()),
  };
  await insertRow(tx.db, 'dietaryChanges', change);
  return change;
}

/** Of the additions that an editor undoes, the needs for which nobody else has spoken. */
export async function needsToUndo({ db, actor }, { id, undoes = [] }) {
  if (undoes.length === 0) return [];
  const history = await findRows(db, 'dietaryChanges', { guestId: id }, 'position');
  const needs = [];
  for (const { need, clientId } of undoes) {
    const receipt = await findReceipt(db, { actorId: actor.id, clientId, kind: EDIT_RECEIPT });
    const additions = history
      .slice(history.findLastIndex(({ removed }) => removed.includes(need)) + 1)
      .filter(({ added }) => added.includes(need));
    if (additions.length === 1 && additions[0].id === receipt?.recordId) needs.push(need);
  }
  return needs;
}
