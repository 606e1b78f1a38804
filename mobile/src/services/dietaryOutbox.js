import { correctedBy, isEmptyEdit } from '@concierge/rules/dietary/edits';
import { isAllergy } from '@concierge/rules/dietary/needs';
import {
  changesIn,
  changesNothing,
  lineChangesIn,
  missingFrom,
  stampAfter,
  withEdit,
  withReportsSettled,
} from '@concierge/rules/dietary/sync';

/** Any new line of a note may tell of an allergy. */
export const mayAddAllergy = ({ edit }) =>
  Boolean(edit) && (changesIn(edit).added.some(isAllergy) || lineChangesIn(edit).added.length > 0);

/** A save corrects the same person's earlier ones, and goes ahead of the orders that waited for them. */
function enqueueEdit(entries, entry) {
  const isSamePerson = ({ payload }) => payload.guestId === entry.payload.guestId;
  const corrected = (earlier) => {
    if (earlier.kind !== entry.kind || !isSamePerson(earlier)) return earlier;
    const edit = correctedBy(earlier.payload.edit, entry.payload.edit);
    if (isEmptyEdit(edit)) return [];
    return { ...earlier, payload: { ...earlier.payload, edit } };
  };
  const place = entries.findLastIndex(isSamePerson) + 1 || entries.length;
  return [...entries.slice(0, place).flatMap(corrected), entry, ...entries.slice(place)];
}

/** The outbox's kinds for an edit, `{guestId, name, edit}`, and for an answer to a report. */
export const createDietaryKinds = ({ api, onRecord }) => ({
  dietary: {
    lane: 'orders',
    enqueue: enqueueEdit,
    async send({ id, payload: { guestId, edit } }) {
      return (await api.patch(`/party/${guestId}/dietary`, { ...edit, clientId: id })).data;
    },
    onSent: onRecord,
    needsAnswer: (record, { payload }) =>
      !record.applied && !changesNothing(missingFrom(record, payload.edit)),
    holds: ({ payload }, later) => later.kind === 'order' && mayAddAllergy(payload),
  },
  dietarySettlement: {
    lane: 'orders',
    async send({ id, payload: { guestId, settlement } }) {
      const body = { ...settlement, clientId: id };
      return (await api.post(`/party/${guestId}/dietary/settle`, body)).data;
    },
    onSent: onRecord,
  },
});

function withEntry(person, { id: clientId, payload: { edit, settlement } }) {
  if (settlement) return withReportsSettled(person, settlement);
  const additions = missingFrom(person, edit).added.map((need) => ({ need, clientId }));
  return {
    ...withEdit(person, edit),
    dietaryUpdatedAt: stampAfter(person, Date.parse(edit.dietaryUpdatedAt)),
    unsentAdditions: [...(person.unsentAdditions ?? []), ...additions],
  };
}

/** A person as they will be once the outbox has sent what waits for them, marked `unsent` until then. */
export const withUnsent = (person, entries) =>
  entries
    .filter(({ state, payload }) => state === 'waiting' && payload.guestId === person.id)
    .reduce((result, entry) => ({ ...withEntry(result, entry), unsent: true }), person);
