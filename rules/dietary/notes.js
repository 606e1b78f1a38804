// Notes merge by whole lines: "no nuts" does not say what "nuts" says. An empty note is null.

const linesOf = (note) => (note ?? '').split('\n').map((line) => line.trim());

/** The lines of `note` that `other` lacks, each once. */
export function linesNotIn(note, other) {
  const known = new Set(linesOf(other));
  return [...new Set(linesOf(note))].filter((line) => line && !known.has(line));
}

export function withoutLines(note, lines) {
  if (!note) return note;
  const rest = note
    .split('\n')
    .filter((line) => !lines.includes(line.trim()))
    .join('\n');
  return rest.trim() ? rest : null;
}

/** Two notes as one, without saying anything twice. */
export function keepBoth(stored, written) {
  if (!stored || !written) return stored || written;
  const added = linesNotIn(written, stored);
  if (added.length === 0) return stored;
  return linesNotIn(stored, written).length === 0 ? written : [stored, ...added].join('\n');
}

/** Two rewrites of the note `seen` as one: what either added, without what either took out. */
export const mergeNotes = ({ seen, stored, written }) =>
  seen === stored
    ? written
    : keepBoth(
        withoutLines(stored, linesNotIn(seen, written)),
        withoutLines(written, linesNotIn(seen, stored)),
      );
