// A day of the calendar as lanes of blocks, which the grid and the list both draw.

import { BOOKING_DEPARTMENTS, hasEnded, hasTherapist } from '@concierge/rules/bookings';
import { toInstant } from '@concierge/rules/resortTime';

const isKept = (booking) => booking.status !== 'cancelled';

const byStart = (a, b) => a.start.localeCompare(b.start);

/** A therapist's lane, or else that of the experience or treatment. */
const laneOf = (record) =>
  hasTherapist(record, record)
    ? { id: record.staffId, name: record.staffName }
    : { id: record.resourceId, name: record.resourceName };

/** A time that several may share: its slot, whether it is on sale, and who is on it. */
export function departuresOf({ bookings, freeSlots, closedSlots }, now) {
  const slots = new Map([
    ...bookings
      .filter(isKept)
      .map((booking) => [booking.slotId, { ...booking, id: booking.slotId }]),
    ...freeSlots
      .filter((slot) => !hasEnded(slot, now))
      .map((slot) => [slot.id, { ...slot, hasRoom: true }]),
    ...closedSlots.map((slot) => [slot.id, slot]),
  ]);
  return [...slots.values()]
    .filter((slot) => !hasTherapist(slot, slot) || slot.closedReason)
    .map((slot) => ({
      ...slot,
      kind: 'departure',
      bookings: bookings.filter((booking) => booking.slotId === slot.id && isKept(booking)),
    }));
}

/** One block for each time that a therapist is free, whichever treatments it could be. */
function openingsOf({ freeSlots }, now) {
  const openings = new Map();
  for (const slot of freeSlots.filter((each) => hasTherapist(each, each) && !hasEnded(each, now))) {
    const id = `${slot.staffId} ${slot.start}`;
    const { end = '', resourceIds = [] } = openings.get(id) ?? {};
    openings.set(id, {
      ...slot,
      id,
      kind: 'opening',
      end: end > slot.end ? end : slot.end,
      resourceIds: [...resourceIds, slot.resourceId],
    });
  }
  return [...openings.values()];
}

/** `{id, name, blocks, timeOff}` for each lane of one type. Someone who is off keeps a lane. */
export function lanesOf(day, type, now) {
  const appointments = day.bookings
    .filter((booking) => isKept(booking) && hasTherapist(booking, booking))
    .map((booking) => ({ ...booking, kind: 'appointment' }));
  const blocks = [...appointments, ...openingsOf(day, now), ...departuresOf(day, now)]
    .filter((block) => block.type === type)
    .sort(byStart);

  const timeOffOf = (id) => day.timeOff.filter(({ staffId }) => staffId === id);
  const absent = day.hosts.filter((host) => isHostOf(type, host) && timeOffOf(host.id).length > 0);
  const names = new Map([...blocks.map(laneOf), ...absent].map(({ id, name }) => [id, name]));
  return [...names]
    .map(([id, name]) => ({
      id,
      name,
      blocks: blocks.filter((block) => laneOf(block).id === id),
      timeOff: timeOffOf(id),
    }))
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
}

/** A lane's blocks by start. Each row ends where the next begins, so that none covers another. */
export function rowsOf(blocks) {
  const starts = [...new Set(blocks.map(({ start }) => start))];
  return starts.map((start, at) => {
    const together = blocks.filter((block) => block.start === start);
    const end = toInstant(Math.max(...together.map((block) => Date.parse(block.end))));
    const next = starts[at + 1] ?? end;
    return {
      from: Date.parse(start),
      until: Date.parse(next < end ? next : end),
      blocks: together,
    };
  });
}

/** A host from another department may have times of either type. */
export const isHostOf = (type, { department }) =>
  department === BOOKING_DEPARTMENTS[type] ||
  !Object.values(BOOKING_DEPARTMENTS).includes(department);
