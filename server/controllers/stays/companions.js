import { randomUUID } from 'node:crypto';

import { isTitle } from '@concierge/rules/guests/person';
import { keepsCompanion } from '@concierge/rules/guests/stay';

import { findGuests } from '../../models/guests/guests.js';
import { findRow, updateRow } from '../../models/rows.js';
import { forbidden, found, invalid } from '../../refusal.js';
import { presentGuest } from '../guests/guestRecord.js';
import { notifyParty } from '../notices/notices.js';
import { isSameFullName } from '../signIn/lastNames.js';
import { Created, once, transaction } from '../transaction.js';
import { updateStay } from './saveStays.js';

const loadCompanion = async (tx, id) => presentGuest(await findRow(tx.db, 'guests', id), tx.actor);

const loadParty = ({ db, guest }) => findGuests(db, { reservationId: guest.stay.id });

const saveParty = (tx, guests) => updateStay(tx, { id: tx.guest.stay.id, guests });

const unchanged = ({ id }) => ({ id });

const withoutTitle = (name) =>
  name.replace(/^(\S+)\s+/, (all, first) => (isTitle(first) ? '' : all));

/** A second record of one person would have none of their allergies. "Mia" is Mia Müller too. */
export function refuseTwin(others, typed) {
  const name = withoutTitle(typed);
  const twin = others.find(
    (other) =>
      isSameFullName(name, withoutTitle(other.name)) ||
      isSameFullName(`${name} ${other.lastName}`, other.name) ||
      isSameFullName(name, `${other.name} ${other.lastName}`),
  );
  if (twin) throw invalid('name', 'already_on_stay', { name: twin.name, guestId: twin.id });
}

function requireOwnCompanion({ guest }, party, id) {
  const companion = found(party.find((person) => person.id === id));
  if (!keepsCompanion(guest, companion)) throw forbidden();
  return { companion, others: party.filter((person) => person !== companion) };
}

/** Someone whose needs the party keeps. Only the desk can let them sign in. */
export const addCompanion = once('party.add', {
  async work(tx, { name, isChild }) {
    const party = await loadParty(tx);
    refuseTwin(party, name);
    const id = randomUUID();
    await saveParty(tx, [...party.map(unchanged), { id, name, isChild, maySignIn: false }]);
    await updateRow(tx.db, 'guests', id, { addedBy: tx.guest.id });
    return new Created(await loadCompanion(tx, id));
  },
  reload: loadCompanion,
});

export const editCompanion = transaction(async (tx, changes) => {
  const party = await loadParty(tx);
  const { companion, others } = requireOwnCompanion(tx, party, changes.id);
  refuseTwin(others, changes.name);
  await saveParty(tx, party.map(unchanged).with(party.indexOf(companion), changes));
  return loadCompanion(tx, changes.id);
});

export const removeCompanion = transaction(async (tx, { id }) => {
  const { companion, others } = requireOwnCompanion(tx, await loadParty(tx), id);
  await saveParty(tx, others.map(unchanged));
  await notifyParty(tx, companion.reservationId, {
    kind: 'companion_removed',
    details: { name: companion.name },
  });
});
