import { isAllergy, needsOf } from '@concierge/rules/dietary/needs';
import { without } from '@concierge/rules/dietary/sync';

// Every line of a note is unique, so a line is a fact that can be followed like an allergy.
const linesOf = (note) => note?.split('\n') ?? [];
const factsOf = (record) => [...needsOf(record).filter(isAllergy), ...linesOf(record.dietaryNote)];
const knownOf = (record) => [
  ...factsOf(record),
  ...record.unconfirmed.allergies,
  ...record.unconfirmed.notes.flatMap(linesOf),
];

/** Holds what reaches one person's record against what its editors did on their screens. */
export function createReferee() {
  /** By editor and fact: `add`, `remove`, or `undo` for what only their own screen ever showed. */
  const lastWord = new Map();
  const undelivered = new Set();
  /** By fact, who has told the server of it since it was last absent. */
  const tellers = new Map();
  const clientIds = new Set();
  const faults = [];

  function mayRemove(who, fact) {
    const word = lastWord.get(`${who}: ${fact}`);
    return (
      word === 'remove' || (word === 'undo' && tellers.get(fact)?.every((each) => each === who))
    );
  }

  return {
    /** `heard` is the record as the editor last had it from the server. */
    saved(who, { onScreen, heard, values }) {
      for (const fact of without(factsOf(values), factsOf(onScreen))) {
        lastWord.set(`${who}: ${fact}`, 'add');
        undelivered.add(`${who}: ${fact}`);
      }
      for (const fact of without(factsOf(onScreen), factsOf(values))) {
        lastWord.set(`${who}: ${fact}`, factsOf(heard).includes(fact) ? 'remove' : 'undo');
        undelivered.delete(`${who}: ${fact}`);
      }
    },

    wrote(who, { before, edit, after }) {
      const gone = without(knownOf(before), knownOf(after));
      for (const fact of new Set([...gone, ...without(factsOf(before), factsOf(after))])) {
        if (!mayRemove(who, fact)) faults.push(`${who} erased ${fact}`);
        tellers.delete(fact);
      }
      const told = clientIds.has(edit.clientId) ? [] : without(factsOf(edit), factsOf(edit.seen));
      clientIds.add(edit.clientId);
      for (const fact of told) tellers.set(fact, [...(tellers.get(fact) ?? []), who]);
      for (const fact of knownOf(after)) undelivered.delete(`${who}: ${fact}`);
      if (new Set(factsOf(after)).size < factsOf(after).length)
        faults.push(`${who} repeated a fact`);
    },

    faults: () => [...faults, ...[...undelivered].map((addition) => `${addition} never arrived`)],
  };
}
