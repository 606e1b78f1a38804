import { isAllergy, isOtherAllergy, NEEDS_KEEPERS, needsOf } from '@concierge/rules/dietary/needs';
import {
  LONGEST_MERGED_NOTE,
  MOST_OTHER_ALLERGIES,
  MOST_REPORTED_NOTES,
} from '@concierge/rules/dietary/schemas';
import {
  changesIn,
  changesNothing,
  missingFrom,
  receiveEdit,
  stampAfter,
  withEdit,
  without,
  withoutNeeds,
  withReportsSettled,
} from '@concierge/rules/dietary/sync';
import { dietaryFieldsOf } from '@concierge/rules/guests/person';
import { resortDate } from '@concierge/rules/resortTime';
import { byText } from '@concierge/rules/sorting';

import { departmentsServing, listDietaryChanges, listStaysOnIsland } from '../../models/dietary.js';
import { findParties, findPerson } from '../../models/guests/parties.js';
import { findRow, updateRow } from '../../models/rows.js';
import { found, invalid } from '../../refusal.js';
import { to } from '../audiences.js';
import { requirePerson } from '../guests/forGuest.js';
import { presentGuest } from '../guests/guestRecord.js';
import { notifyParty } from '../notices/notices.js';
import { once, transaction } from '../transaction.js';
import { addToHistory, EDIT_RECEIPT, needsToUndo } from './history.js';

const HISTORY_PAGE = 50;

function requireWithinLimits({ otherAllergies, dietaryNote, unconfirmed }) {
  if (dietaryNote?.length > LONGEST_MERGED_NOTE || unconfirmed.notes.length > MOST_REPORTED_NOTES)
    throw invalid('dietaryNote', 'too_many_notes');
  const reported = unconfirmed.allergies.filter(isOtherAllergy);
  if (otherAllergies.length + reported.length > MOST_OTHER_ALLERGIES)
    throw invalid('otherAllergies', 'too_many_allergies');
}

const allergiesOn = (record) => [
  ...needsOf(record).filter(isAllergy),
  ...record.unconfirmed.allergies,
];

async function tellOfRemovedAllergies(tx, before, record) {
  const needs = without(allergiesOn(before), allergiesOn(record));
  if (needs.length === 0) return;
  await notifyParty(tx, record.reservationId, {
    kind: 'allergy_removed',
    details: { guestId: record.id, name: record.name, needs },
  });
}

async function save(tx, before, record) {
  const fields = dietaryFieldsOf(record);
  requireWithinLimits(fields);
  await updateRow(tx.db, 'guests', record.id, fields);
  await tellOfRemovedAllergies(tx, before, record);

  const serving = await departmentsServing(tx.db, record.reservationId);
  const departments = new Set([...NEEDS_KEEPERS, ...serving]);
  tx.announce('guest.dietary', { id: record.id, ...fields }, [
    to.stay(record.reservationId),
    ...[...departments].map(to.department),
  ]);
}

const decideEdit = once(EDIT_RECEIPT, {
  async work(tx, edit) {
    const before = await requirePerson(tx, edit.id);
    const { record, applied } = receiveEdit(before, edit, tx.now());
    const after = applied ? withoutNeeds(record, await needsToUndo(tx, edit)) : record;
    await save(tx, before, after);
    return addToHistory(tx, before, applied ? 'applied' : 'not_kept', {
      ...(applied ? changesIn(after, before) : missingFrom(before, edit)),
      // Also what the record had already, so that the first to add it can't undo it alone.
      added: changesIn(edit, edit.seen ?? before).added,
    });
  },
  reload: (tx, id) => findRow(tx.db, 'dietaryChanges', id),
});

/** Answers with the winning record, and whether this edit is part of it. */
export const editNeeds = transaction(async (tx, edit) => {
  const { guestId, outcome } = found(await decideEdit(tx, edit));
  // The kitchen has no use for contact details.
  const record =
    tx.actor.type === 'guest'
      ? presentGuest(await findRow(tx.db, 'guests', guestId), tx.actor)
      : await requirePerson(tx, guestId);
  return { ...record, applied: outcome === 'applied' };
});

export const editOwnNeeds = (ctx, edit) => editNeeds(ctx, { ...edit, id: ctx.guest.id });

/** For stays that the desk or an import saves: sets the fields given, as a change made now. */
export async function setNeeds(tx, guestId, values) {
  const before = found(await findPerson(tx.db, { id: guestId }));
  const record = withEdit(before, { ...values, dietary: values.dietary ?? before.dietary });
  const changes = changesIn(record, before);
  if (changesNothing(changes)) return;
  await save(tx, before, { ...record, dietaryUpdatedAt: stampAfter(before, tx.now()) });
  await addToHistory(tx, before, 'applied', changes);
}

/** Takes nothing away, since whoever sends a whole stay may not have seen the latest needs. */
export const addNeeds = (tx, { id, dietary = [], otherAllergies, dietaryNote }) =>
  setNeeds(tx, id, { dietary, otherAllergies, dietaryNote, seen: { dietary: [] } });

/** Confirms or dismisses the reports named, so that one made meanwhile stays open. */
export const settleReports = once('guest.dietary.settle', {
  async work(tx, { id, keep, ...named }) {
    const before = await requirePerson(tx, id);
    const allergies = before.unconfirmed.allergies.filter((each) => named.allergies.includes(each));
    const notes = before.unconfirmed.notes.filter((each) => named.notes.includes(each));
    if (allergies.length + notes.length === 0) return before;

    const record = withReportsSettled(before, { allergies, notes, keep });
    if (keep) record.dietaryUpdatedAt = stampAfter(before, tx.now());
    await save(tx, before, record);
    const report = { added: allergies, removed: [], note: notes.join('\n') || undefined };
    await addToHistory(tx, before, keep ? 'confirmed' : 'dismissed', report);
    return record;
  },
  reload: requirePerson,
});

export async function readNeeds(ctx, { id, before }) {
  const guest = await requirePerson(ctx, id);
  const changes = await listDietaryChanges(ctx.db, {
    guestId: id,
    before,
    limit: HISTORY_PAGE + 1,
  });
  return {
    guest,
    changes: changes.slice(0, HISTORY_PAGE),
    hasOlder: changes.length > HISTORY_PAGE,
  };
}

export async function listNeedsByVilla(ctx) {
  const stays = await listStaysOnIsland(ctx.db, resortDate(ctx.now(), ctx.resort.utcOffset));
  const parties = await findParties(
    ctx.db,
    stays.map(({ id }) => id),
  );
  return {
    stays: stays
      .map((stay) => ({ ...stay, party: parties.get(stay.id) }))
      .sort(byText('villaNumber')),
  };
}
