// The editor's side of sync.js: how a form becomes an edit, and how one save corrects another.
import { needsOf, sortNeeds, splitNeeds } from './needs.js';
import { withoutLines } from './notes.js';
import { changesIn, changesNothing, inBoth, lineChangesIn, stampAfter, without } from './sync.js';

export const formValuesOf = (person) => ({
  ...splitNeeds(sortNeeds(needsOf(person))),
  typedAllergies: '',
  dietaryNote: person.dietaryNote ?? '',
});

/** An edit that neither adds nor removes these needs and lines. */
function silentOn(edit, needs, lines = []) {
  const restOf = (values) => ({
    ...splitNeeds(without(needsOf(values), needs)),
    dietaryNote: withoutLines(values.dietaryNote, lines),
  });
  return { ...edit, ...restOf(edit), seen: restOf(edit.seen) };
}

/**
 * The edit that sets `values` on a person as their form showed them. Unticking one of the phone's
 * own `unsentAdditions` undoes only that addition, since someone else may have made it too.
 */
export function editOf(seen, values, now) {
  const { removed } = changesIn(values, seen);
  const undoes = (seen.unsentAdditions ?? []).filter(({ need }) => removed.includes(need));
  const undone = undoes.map(({ need }) => need);
  return silentOn({ ...values, dietaryUpdatedAt: stampAfter(seen, now), seen, undoes }, undone);
}

export const isEmptyEdit = (edit) => changesNothing(changesIn(edit)) && !edit.undoes?.length;

/** An edit without whatever a later one reverses, so that no mistake is sent apart from its correction. */
export function correctedBy(edit, later) {
  const reversed = (compare) => [
    ...inBoth(compare(edit).added, compare(later).removed),
    ...inBoth(compare(edit).removed, compare(later).added),
  ];
  const undone = (later.undoes ?? []).map(({ need }) => need);
  return silentOn(edit, [...reversed(changesIn), ...undone], reversed(lineChangesIn));
}

/** An edit that wasn't kept, as one made now. It removes no need that `record` doesn't show. */
export const editAgain = (record, edit, now) => ({
  ...silentOn(edit, without(changesIn(edit).removed, needsOf(record))),
  dietaryUpdatedAt: stampAfter(record, now),
});
