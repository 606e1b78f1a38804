// Taking times off sale: a departure, with everyone on it, or all of one person's times.

import { randomUUID } from 'node:crypto';

import { typesRunBy } from '@concierge/rules/bookings';
import { toInstant } from '@concierge/rules/resortTime';

import { bookingsWithoutHost, openBookingsInSlots } from '../../models/bookings/bookings.js';
import { slotsWithType } from '../../models/bookings/slots.js';
import { hostsOf } from '../../models/bookings/timeOff.js';
import { findRow, insertRow, updateRow, updateRows } from '../../models/rows.js';
import { conflict, forbidden, found } from '../../refusal.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';
import { announceCalendarChange, releaseBooking, requireKeeperOf } from './bookingChanges.js';

const scopeOf = ({ actor, now }) => ({ types: typesRunBy(actor), now: toInstant(now()) });

async function loadSlots(tx, { slotIds }) {
  const slots = await slotsWithType(tx.db, slotIds);
  const slotWith = (id) => slots.find((slot) => slot.id === id);
  return { slots: slotIds.map((id) => requireKeeperOf(tx, slotWith(id))) };
}

async function markSlots(tx, action, slotIds, closedReason) {
  const { slots } = await loadSlots(tx, { slotIds });
  const changedIds = slots.filter((slot) => slot.closedReason !== closedReason).map(({ id }) => id);
  if (changedIds.length === 0) return;

  await updateRows(tx.db, 'slots', { id: changedIds }, { closedReason });
  await recordAction(tx, action, changedIds);
  announceCalendarChange(tx);
}

/** A caller who says whom they saw on it cancels nobody else. */
export const closeSlots = once('slots.close', {
  async work(tx, { slotIds, reason, seenBookingIds }) {
    await markSlots(tx, 'slot.close', slotIds, reason);
    for (const booking of await openBookingsInSlots(tx.db, slotIds)) {
      if (seenBookingIds?.includes(booking.id) === false) throw conflict('departure_changed');
      await releaseBooking(tx, booking, { reason });
    }
    return loadSlots(tx, { slotIds });
  },
  reload: (tx, id, input) => loadSlots(tx, input),
});

/** Puts them on sale again. The bookings that were cancelled stay so. */
export const reopenSlots = once('slots.reopen', {
  async work(tx, input) {
    await markSlots(tx, 'slot.reopen', input.slotIds, null);
    return loadSlots(tx, input);
  },
  reload: (tx, id, input) => loadSlots(tx, input),
});

async function requireHost(tx, staffId) {
  found(await findRow(tx.db, 'staff', staffId));
  if (!(await hostsOf(tx.db, scopeOf(tx))).some(({ id }) => id === staffId)) throw forbidden();
}

async function loadTimeOff(tx, id) {
  const timeOff = await findRow(tx.db, 'timeOff', id);
  const isWithin = ({ staffId, start, end }) =>
    staffId === timeOff.staffId && start < timeOff.until && end > timeOff.from;
  return { ...timeOff, bookings: (await bookingsWithoutHost(tx.db, scopeOf(tx))).filter(isWithin) };
}

/** Cancels nothing: its `bookings` wait in the calendar to be moved or cancelled. */
export const addTimeOff = once('timeOff.create', {
  async work(tx, { clientId, ...span }) {
    await requireHost(tx, span.staffId);
    const id = randomUUID();
    await insertRow(tx.db, 'timeOff', { id, ...span });
    await recordAction(tx, 'timeOff.create', [id]);
    announceCalendarChange(tx);
    return new Created(await loadTimeOff(tx, id));
  },
  reload: loadTimeOff,
});

export const reopenTimeOff = transaction(async (tx, { id }) => {
  const { staffId, isReopened } = found(await findRow(tx.db, 'timeOff', id));
  await requireHost(tx, staffId);
  if (isReopened) return;

  await updateRow(tx.db, 'timeOff', id, { isReopened: true, note: null });
  await recordAction(tx, 'timeOff.reopen', [id]);
  announceCalendarChange(tx);
});
