// How edits from several phones and the desk become one record. A record is
// `{dietary, otherAllergies, dietaryNote, dietaryUpdatedAt, unconfirmed: {allergies, notes}}`.
import { dietaryFieldsOf } from '../guests/person.js';
import { toInstant } from '../resortTime.js';
import { isAllergy, needsOf, sortNeeds, splitNeeds } from './needs.js';
import { keepBoth, linesNotIn, mergeNotes } from './notes.js';

export const without = (list, others) => list.filter((each) => !others.includes(each));

export const inBoth = (list, others) => list.filter((each) => others.includes(each));

export const union = (list, others) => [...new Set([...list, ...others])];

/** What an edit changes of the record that its editor saw. `note` is absent if it was left alone. */
export function changesIn(edit, seen = edit.seen) {
  const { dietary, otherAllergies = seen.otherAllergies, dietaryNote } = edit;
  const wanted = needsOf({ dietary, otherAllergies });
  const noteChanged = dietaryNote !== undefined && dietaryNote !== (seen.dietaryNote ?? null);
  return {
    added: sortNeeds(without(wanted, needsOf(seen))),
    removed: sortNeeds(without(needsOf(seen), wanted)),
    ...(noteChanged && { note: dietaryNote }),
  };
}

/** The lines that an edit adds to, and removes from, the note that its editor saw. */
export function lineChangesIn(edit, seen = edit.seen) {
  const { dietaryNote: written = seen.dietaryNote } = edit;
  return {
    added: linesNotIn(written, seen.dietaryNote),
    removed: linesNotIn(seen.dietaryNote, written),
  };
}

export const changesNothing = ({ added, removed, note }) =>
  added.length === 0 && removed.length === 0 && note === undefined;

/** A record with an edit's differences from `seen` applied, and nothing else touched. */
export function withEdit(record, edit) {
  const seen = edit.seen ?? record;
  const { added, removed, note } = changesIn(edit, seen);
  const needs = union(without(needsOf(record), removed), inBoth(needsOf(edit), added));
  const dietaryNote =
    note === undefined
      ? record.dietaryNote
      : mergeNotes({ seen: seen.dietaryNote ?? null, stored: record.dietaryNote, written: note });

  // A report is settled once it is on the record, or its editor has taken it back.
  const takenBack = lineChangesIn(edit, seen).removed;
  const isOpen = (text) => without(linesNotIn(text, dietaryNote), takenBack).length > 0;
  const unconfirmed = {
    allergies: without(record.unconfirmed.allergies, [...needs, ...removed]),
    notes: record.unconfirmed.notes.filter(isOpen),
  };
  return { ...record, ...splitNeeds(needs), dietaryNote, unconfirmed };
}

/** A record with these needs neither on it nor reported. */
export const withoutNeeds = (record, needs) =>
  withEdit(record, { ...splitNeeds([]), seen: splitNeeds(needs) });

/** The part of an edit that a record does not reflect. */
export const missingFrom = (record, edit) => changesIn(withEdit(record, edit), record);

/** The allergies and lines that an edit would add to a record, as a report. */
export function reportOf(record, edit) {
  const edited = withEdit(record, edit);
  const lines = lineChangesIn(edited, record).added;
  return {
    allergies: changesIn(edited, record).added.filter(isAllergy),
    notes: lines.length > 0 ? [lines.join('\n')] : [],
  };
}

function withReport(record, { allergies, notes }) {
  const unconfirmed = {
    allergies: union(record.unconfirmed.allergies, allergies),
    notes: union(record.unconfirmed.notes, notes),
  };
  return { ...record, unconfirmed };
}

/** A stamp for an edit of `record`: now, but never before the record, whatever the clock says. */
export const stampAfter = ({ dietaryUpdatedAt }, now) =>
  toInstant(dietaryUpdatedAt ? Math.max(now, Date.parse(dietaryUpdatedAt) + 1) : now);

const onlyAdds = (edited, record) =>
  [changesIn, lineChangesIn].every((compare) => compare(edited, record).removed.length === 0);

/**
 * The server's decision on an edit: `{record, applied}`. The later stamp wins and the record wins a
 * tie. An allergy or note that a losing edit added is kept as a report.
 */
export function receiveEdit(record, edit, now) {
  const edited = withEdit(record, edit);
  const editedAt = Date.parse(edit.dietaryUpdatedAt);
  const storedAt = record.dietaryUpdatedAt ? Date.parse(record.dietaryUpdatedAt) : -Infinity;
  // Once the clock has stepped back, an earlier stamp may belong to the later edit.
  const applied = editedAt > storedAt || (now < storedAt && onlyAdds(edited, record));
  if (!applied) return { applied, record: withReport(record, reportOf(record, edit)) };
  const dietaryUpdatedAt = stampAfter(record, Math.min(editedAt, now));
  return { applied, record: { ...edited, dietaryUpdatedAt } };
}

/** A record with these reports added to it (`keep`) or dismissed. Other reports stay open. */
export function withReportsSettled(record, { allergies, notes, keep }) {
  const unconfirmed = {
    allergies: without(record.unconfirmed.allergies, allergies),
    notes: without(record.unconfirmed.notes, notes),
  };
  if (!keep) return { ...record, unconfirmed };
  const dietaryNote = notes.reduce(keepBoth, record.dietaryNote);
  return { ...record, ...splitNeeds(union(needsOf(record), allergies)), dietaryNote, unconfirmed };
}

export const hasReports = ({ unconfirmed }) =>
  unconfirmed.allergies.length + unconfirmed.notes.length > 0;

export const hasNeeds = (person) =>
  needsOf(person).length > 0 || Boolean(person.dietaryNote) || hasReports(person);

/** Of two copies of a record, the newer one's fields laid over the first. */
export const withNewer = (record, other) =>
  (other.dietaryUpdatedAt ?? '') < (record.dietaryUpdatedAt ?? '')
    ? record
    : { ...record, ...dietaryFieldsOf(other) };
