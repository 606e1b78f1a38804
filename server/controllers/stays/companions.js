import { randomUUID } from 'node:crypto';

import { findParty } from '../../models/parties.js';
import { findRow } from '../../models/rows.js';
import { Created, once } from '../transaction.js';
import { presentGuest } from './guestRecord.js';
import { updateStay } from './saveStays.js';

const loadCompanion = async (tx, id) => presentGuest(await findRow(tx.db, 'guests', id), tx.actor);

/** Someone whose needs the party keeps. Only the desk can let them sign in. */
export const addCompanion = once('party.add', {
  async work(tx, { name, isChild }) {
    const reservationId = tx.actor.stay.id;
    const party = await findParty(tx.db, { reservationId });
    const companion = { id: randomUUID(), name, isChild, maySignIn: false };
    await updateStay(tx, {
      id: reservationId,
      guests: [...party.map(({ id }) => ({ id })), companion],
    });
    return new Created(await loadCompanion(tx, companion.id));
  },
  reload: loadCompanion,
});
