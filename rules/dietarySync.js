// How edits from several phones and the desk become one record. A record is
// `{dietary, dietaryNote, dietaryUpdatedAt, unconfirmed: {allergies, notes}}`.
import { isAllergy, needsOf, sortNeeds, splitNeeds } from './dietary.js';
import { toInstant } from './resortTime.js';

export const without = (list, others) => list.filter((each) => !others.includes(each));

const union = (list, others) => [...new Set([...list, ...others])];

/** What an edit changes of the record that its editor saw. `note` is absent if it was left alone. */
export function changesIn(edit, seen = edit.seen) {
  const noteChanged =
    edit.dietaryNote !== undefined && edit.dietaryNote !== (seen.dietaryNote ?? null);
  const { dietary, otherAllergies = seen.otherAllergies } = edit;
  const wanted = needsOf({ dietary, otherAllergies });
  return {
    added: sortNeeds(without(wanted, needsOf(seen))),
    removed: sortNeeds(without(needsOf(seen), wanted)),
    ...(noteChanged && { note: edit.dietaryNote }),
  };
}

export const changesNothing = ({ added, removed, note }) =>
  added.length === 0 && removed.length === 0 && note === undefined;

// By whole lines: "no nuts" does not say what "nuts" says.
const says = (text, other) => `\n${text ?? ''}\n`.includes(`\n${other}\n`);

/** Two notes as one, without saying anything twice. */
export function keepBoth(stored, written) {
  if (!stored || !written) return stored || written;
  if (says(stored, written)) return stored;
  return says(written, stored) ? written : `${stored}\n${written}`;
}

/** The part of an edit that a record does not reflect. */
export function missingFrom(record, edit) {
  const { added, removed, note } = changesIn(edit, edit.seen ?? record);
  const noteMissing = note ? !says(record.dietaryNote, note) : note === null && record.dietaryNote;
  return {
    added: without(added, record.dietary),
    removed: removed.filter((need) => record.dietary.includes(need)),
    ...(noteMissing && { note }),
  };
}

/** A record with an edit's differences from `seen` applied, and nothing else touched. */
export function withEdit(record, edit) {
  const seen = edit.seen ?? record;
  const { added, removed, note } = changesIn(edit, seen);
  const needs = union(
    without(needsOf(record), removed),
    needsOf(edit).filter((need) => added.includes(need)),
  );

  const sawThisNote = (seen.dietaryNote ?? null) === record.dietaryNote;
  const rewritten = sawThisNote ? note : keepBoth(record.dietaryNote, note);
  const dietaryNote = note === undefined ? record.dietaryNote : rewritten;

  // A report is settled once it is on the record, or its editor has taken it back.
  const isOpen = (text) =>
    !says(dietaryNote, text) && !(note !== undefined && text === seen.dietaryNote);
  const unconfirmed = {
    allergies: without(record.unconfirmed.allergies, [...needs, ...removed]),
    notes: record.unconfirmed.notes.filter(isOpen),
  };
  return { ...record, ...splitNeeds(needs), dietaryNote, unconfirmed };
}

function withReport(record, edit) {
  const { added, note } = missingFrom(record, edit);
  const unconfirmed = {
    allergies: union(record.unconfirmed.allergies, added.filter(isAllergy)),
    notes: union(record.unconfirmed.notes, note ? [note] : []),
  };
  return { ...record, unconfirmed };
}

/**
 * The server's decision on an edit: `{record, applied}`. The later stamp wins and the record wins a
 * tie. An allergy or note that a losing edit added is kept as a report.
 */
export function receiveEdit(record, edit, now) {
  const stamp = Math.min(Date.parse(edit.dietaryUpdatedAt), now);
  const applied = !record.dietaryUpdatedAt || stamp > Date.parse(record.dietaryUpdatedAt);
  if (!applied) return { applied, record: withReport(record, edit) };
  return { applied, record: { ...withEdit(record, edit), dietaryUpdatedAt: toInstant(stamp) } };
}

/** A stamp for an edit of `record`: now, but never before the record, whatever the clock says. */
export const stampAfter = ({ dietaryUpdatedAt }, now) =>
  toInstant(dietaryUpdatedAt ? Math.max(now, Date.parse(dietaryUpdatedAt) + 1) : now);

/** The edit that sets `values` on a record as its editor has it. */
export const editOf = (seen, { dietary, dietaryNote }, now) => ({
  dietary,
  dietaryNote,
  dietaryUpdatedAt: stampAfter(seen, now),
  seen: { dietary: seen.dietary, dietaryNote: seen.dietaryNote },
});

/** A record with these reports added to it (`keep`) or dismissed. Other reports stay open. */
export function withReportsSettled(record, { allergies, notes, keep }) {
  const unconfirmed = {
    allergies: without(record.unconfirmed.allergies, allergies),
    notes: without(record.unconfirmed.notes, notes),
  };
  if (!keep) return { ...record, unconfirmed };
  const dietaryNote = notes.reduce(keepBoth, record.dietaryNote);
  return { ...record, dietary: union(record.dietary, allergies), dietaryNote, unconfirmed };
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

export const dietaryFieldsOf = ({
  dietary,
  otherAllergies = [],
  dietaryNote,
  dietaryUpdatedAt,
  unconfirmed,
}) => ({
  dietary,
  otherAllergies,
  dietaryNote,
  dietaryUpdatedAt,
  unconfirmed,
});
