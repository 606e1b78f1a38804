import { isAllergy } from '@concierge/rules/dietary';
import {
  changesIn,
  changesNothing,
  missingFrom,
  withEdit,
  withReportsSettled,
} from '@concierge/rules/dietarySync';

export const addsAllergy = ({ edit }) => Boolean(edit) && changesIn(edit).added.some(isAllergy);

/** The outbox's kinds for an edit, `{guestId, name, edit}`, and for an answer to a report. */
export const createDietaryKinds = ({ api, onRecord }) => ({
  dietary: {
    lane: 'orders',
    async send({ id, payload: { guestId, edit } }) {
      return (await api.patch(`/party/${guestId}/dietary`, { ...edit, clientId: id })).data;
    },
    onSent: onRecord,
    needsAnswer: (record, { payload }) =>
      !record.applied && !changesNothing(missingFrom(record, payload.edit)),
    holds: ({ payload }, later) => later.kind === 'order' && addsAllergy(payload),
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

function withEntry(person, { edit, settlement }) {
  if (settlement) return withReportsSettled(person, settlement);
  return { ...withEdit(person, edit), dietaryUpdatedAt: edit.dietaryUpdatedAt };
}

/** A person as they will be once the outbox has sent what waits for them, marked `unsent` until then. */
export const withUnsent = (person, entries) =>
  entries
    .filter(({ state, payload }) => state === 'waiting' && payload.guestId === person.id)
    .reduce((result, { payload }) => ({ ...withEntry(result, payload), unsent: true }), person);
