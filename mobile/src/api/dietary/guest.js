import { editAgain } from '@concierge/rules/dietary/edits';
import { reportOf, withNewer } from '@concierge/rules/dietary/sync';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { now } from '../../services/clock';
import { withUnsent } from '../../services/dietaryOutbox';
import { useGuest } from '../../stores/guest';
import { outbox, useOutboxEntries } from '../../stores/outbox';
import { api, createOrCorrect } from '../client';
import { meKey, useMe } from '../guests';
import { useMenu } from '../menu';
import { refetch, updateCached } from '../queryClient';

export const useDietaryEntries = () => useOutboxEntries('dietary', 'dietarySettlement');

/** Everyone on the stay, with this phone's unsent edits laid over the server's records. */
export function useParty() {
  const party = useMe().data?.party;
  const entries = useDietaryEntries();
  return useMemo(
    () => (party ?? []).map((person) => withUnsent(person, entries)),
    [party, entries],
  );
}

/** The menu's query, held back until the party is known, so that no dish looks safe by default. */
export function useMenuForParty() {
  const menu = useMenu();
  const { query } = useGuest();
  return menu.data && !query.data ? query : menu;
}

export function cacheNeeds(record) {
  const update = (person) => (person.id === record.id ? withNewer(person, record) : person);
  updateCached(meKey, (me) => ({ ...me, guest: update(me.guest), party: me.party.map(update) }));
}

export const queueEdit = ({ id, name }, edit) => outbox.add('dietary', { guestId: id, name, edit });

export const queueSettlement = ({ id, name }, settlement) =>
  outbox.add('dietarySettlement', { guestId: id, name, settlement });

export function sendAgain({ id, payload }, person) {
  outbox.resend(id, payload.edit && { ...payload, edit: editAgain(person, payload.edit, now()) });
}

/** Gives up an entry that awaits the guest, and takes what it reported off the kitchen's cards. */
export async function leaveOut({ id, state, payload }, person) {
  if (state === 'unsettled' && person) {
    await queueSettlement(person, { ...reportOf(person, payload.edit), keep: false });
  }
  outbox.withdraw(id);
}

const editCompanion = async (id, changes) => (await api.patch(`/party/${id}`, changes)).data;

/** Adds a companion, or changes the one with this `id`. */
export const useSaveCompanion = (id) =>
  useMutation({
    mutationFn: (companion) =>
      id
        ? editCompanion(id, companion)
        : createOrCorrect('/party', companion, (first) => editCompanion(first.id, companion)),
    // A refusal may point to someone of whom this phone hasn't heard yet.
    onSettled: (saved, error) => (saved || error.guestId) && refetch(meKey),
  });

export const useRemoveCompanion = (id) =>
  useMutation({
    mutationFn: () => api.delete(`/party/${id}`),
    onSuccess() {
      const unsent = outbox.entries().filter(({ payload }) => payload.guestId === id);
      for (const entry of unsent) outbox.withdraw(entry.id);
      refetch(meKey);
    },
  });
