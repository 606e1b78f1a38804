import { lastDay } from '@concierge/rules/guests/stay';

import { findGuests } from '../../models/guests/guests.js';
import { findStay } from '../../models/guests/stays.js';
import { findRow, updateRow } from '../../models/rows.js';
import { findDevices } from '../../models/signIn/sessions.js';
import { found } from '../../refusal.js';
import { presentGuest } from '../guests/guestRecord.js';
import { holdsVilla } from '../guests/villaHolder.js';
import { endSessions } from '../signIn/sessions.js';
import { presentStaff } from '../signIn/staffSignIn.js';
import { transaction } from '../transaction.js';
import { handOverIfDue } from '../villas/handOver.js';
import { announceStays } from './saveStays.js';

export const describeSession = async ({ db, actor }) =>
  actor.type === 'guest'
    ? { guest: presentGuest(await findRow(db, 'guests', actor.id)) }
    : { staff: presentStaff(await findRow(db, 'staff', actor.id)) };

export async function describeMe(ctx) {
  const { db, actor } = ctx;
  const { id } = actor.stay;
  await handOverIfDue(ctx);
  const villaHeld = await holdsVilla(ctx);
  const { villaNumber, checkIn, status, roomStatus } = await findStay(db, { id });
  const party = (await findGuests(db, { reservationId: id })).map((row) =>
    presentGuest(row, actor),
  );
  return {
    guest: party.find((guest) => guest.id === actor.id),
    party,
    stay: {
      id,
      villaNumber,
      checkIn,
      checkOut: lastDay(actor.stay, ctx.resort.utcOffset),
      status,
      villaHeld,
      roomStatus: villaHeld ? roomStatus : null,
    },
  };
}

/** For contact only: the address that signs in is the one that the desk recorded. */
export const updateContact = transaction(async (tx, { email, phone, language }) => {
  const guest = await updateRow(tx.db, 'guests', tx.actor.id, { email, phone, language });
  announceStays(tx, [guest.reservationId]);
  return presentGuest(guest);
});

export async function listOwnDevices({ db, actor }) {
  const devices = await findDevices(db, [actor.id]);
  return { devices: devices.map((each) => ({ ...each, isThis: each.id === actor.sessionId })) };
}

export async function signOutOwnDevice(ctx, { id }) {
  found(await endSessions(ctx, { id, guestId: ctx.actor.id }));
}
