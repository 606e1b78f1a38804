import { stampAfter, withNewer } from '@concierge/rules/dietarySync';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { now } from '../services/clock';
import { withUnsent } from '../services/dietaryOutbox';
import { outbox, useOutboxEntries } from '../stores/outbox';
import { api } from './client';
import { meKey, useMe } from './me';
import { useMenu } from './menu';
import { refetch, updateCached } from './queryClient';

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
  const me = useMe();
  return menu.data && !me.data ? me : menu;
}

export function cacheNeeds(record) {
  const update = (person) => (person.id === record.id ? withNewer(person, record) : person);
  updateCached(meKey, (me) => ({ ...me, guest: update(me.guest), party: me.party.map(update) }));
}

export const queueEdit = ({ id, name }, edit) => outbox.add('dietary', { guestId: id, name, edit });

export const queueSettlement = ({ id, name }, settlement) =>
  outbox.add('dietarySettlement', { guestId: id, name, settlement });

/** The same differences, as an edit made now. */
export function sendAgain({ id, payload, result }, person) {
  const dietaryUpdatedAt = stampAfter(person ?? result ?? {}, now());
  outbox.resend(id, payload.edit && { ...payload, edit: { ...payload.edit, dietaryUpdatedAt } });
}

/** Gives up an entry that awaits the guest, and takes what it reported off the kitchen's cards. */
export async function leaveOut({ id, state, payload }, person) {
  if (state === 'unsettled' && person) {
    const { dietary, dietaryNote } = payload.edit;
    await queueSettlement(person, {
      allergies: person.unconfirmed.allergies.filter(
        (need) => dietary.includes(need) && !payload.edit.seen.dietary.includes(need),
      ),
      notes: person.unconfirmed.notes.filter((note) => note === dietaryNote),
      keep: false,
    });
  }
  outbox.withdraw(id);
}

export const useAddCompanion = () =>
  useMutation({
    mutationFn: async (companion) => (await api.post('/party', companion)).data,
    onSuccess: () => refetch(meKey),
  });
