import { hasStarted, hasTherapist } from '@concierge/rules/bookings';
import { slotSchema } from '@concierge/rules/catalogue/records';
import { weeklySlots } from '@concierge/rules/catalogue/weeklySlots';
import { DAY, resortMoment, toInstant } from '@concierge/rules/resortTime';

import { slotsStartingIn, slotsToCome } from '../../models/catalogue.js';
import { allRows, findRow } from '../../models/rows.js';
import { invalid } from '../../refusal.js';
import { announceCalendarChange } from '../bookings/bookingChanges.js';
import { transaction } from '../transaction.js';
import { inTheWay, isBeingArchived, recordSaver } from './saveRecords.js';

const noSuchResource = () => invalid('resourceId', 'unknown_resource');

export function requireRoomFor(booked, capacity) {
  if (capacity >= booked) return;
  throw inTheWay('below_booked', {
    field: 'capacity',
    count: booked,
  });
}

/** What guests have booked stays as they booked it; the calendar moves and cancels bookings. */
function checkBookedSlot(slot, before) {
  requireRoomFor(before.booked, slot.capacity);

  const isMoved = ['resourceId', 'start', 'end', 'staffId'].some(
    (field) => slot[field] !== before[field],
  );
  if (isMoved || isBeingArchived(slot, before)) {
    throw inTheWay('slot_booked', { count: before.booked });
  }
}

const timeKeyOf = (slot) =>
  slot && !slot.archived ? `${slot.resourceId} ${slot.start} ${slot.staffId ?? null}` : undefined;

/** Gives `claim(slot, before)`, which refuses a new time that has passed or is there already. */
async function newTimeClaimer({ db, now }) {
  const taken = new Set((await slotsToCome(db, toInstant(now()))).map(timeKeyOf));
  return (slot, before) => {
    if (slot.start !== before?.start && hasStarted(slot, now()))
      throw invalid('start', 'slot_passed');

    const key = timeKeyOf(slot);
    if (!key || key === timeKeyOf(before)) return;
    if (taken.has(key)) throw invalid('start', 'slot_exists');
    taken.add(key);
  };
}

export const saveSlots = recordSaver({
  table: 'slots',
  schema: slotSchema,
  afterwards: announceCalendarChange,
  async prepare(tx) {
    const resources = await allRows(tx.db, 'resources');
    const staff = await allRows(tx.db, 'staff');
    const claimTime = await newTimeClaimer(tx);
    return async (slot, before) => {
      const resource = resources.find((each) => each.id === slot.resourceId);
      if (!resource) throw noSuchResource();

      const isActive = (member) => member.id === slot.staffId && member.active;
      if (slot.staffId && slot.staffId !== before?.staffId && !staff.some(isActive))
        throw invalid('staffId', 'unknown_staff');
      if (hasTherapist(slot, resource) && slot.capacity !== 1 && !slot.archived)
        throw inTheWay('one_guest_per_therapist', {
          field: 'capacity',
        });

      if (before?.booked > 0) checkBookedSlot(slot, before);
      claimTime(slot, before);
      return slot;
    };
  },
});

const slotsOnDates = ({ db, resort }, from, until) =>
  slotsStartingIn(
    db,
    toInstant(resortMoment(from, '00:00', resort.utcOffset)),
    toInstant(resortMoment(until, '00:00', resort.utcOffset) + DAY),
  );

export const listSlots = async (ctx, { date }) => ({ slots: await slotsOnDates(ctx, date, date) });

function slotsToAdd(wanted, existing, now) {
  const keyOf = (slot) => `${slot.start} ${slot.staffId}`;
  const taken = new Set(existing.map(keyOf));
  const edits = wanted.filter((slot) => Date.parse(slot.start) > now && !taken.has(keyOf(slot)));
  return { edits, skipped: wanted.length - edits.length };
}

/** A pattern that names no staff matches anyone's slots. */
function slotsToArchive(wanted, existing, now) {
  const keys = new Set(wanted.map((slot) => `${slot.start} ${slot.staffId}`));
  const matching = existing.filter(
    ({ start, staffId }) =>
      Date.parse(start) > now && (keys.has(`${start} ${staffId}`) || keys.has(`${start} null`)),
  );
  const edits = matching
    .filter((slot) => slot.booked === 0)
    .map(({ id }) => ({ id, archived: true }));
  return { edits, skipped: matching.length - edits.length };
}

/** Adds or archives a pattern's slots to come. Booked ones stay, and a repeat changes nothing. */
export const applyWeeklyPattern = transaction(async (tx, pattern) => {
  const resource = await findRow(tx.db, 'resources', pattern.resourceId);
  if (!resource) throw noSuchResource();

  const wanted = weeklySlots(pattern, resource, tx.resort.utcOffset);
  const existing = (await slotsOnDates(tx, pattern.from, pattern.until)).filter(
    (slot) => slot.resourceId === resource.id && !slot.archived,
  );
  const plan = pattern.action === 'add' ? slotsToAdd : slotsToArchive;
  const { edits, skipped } = plan(wanted, existing, tx.now());

  await saveSlots(tx, edits);
  return { changed: edits.length, skipped };
});
