import { resortDate } from '@concierge/rules/resortTime';
import { newStaySchema, stayChangesSchema } from '@concierge/rules/stays/forms';

import { previewStays, saveStays } from '../../controllers/stays/saveStays.js';
import { mapInBatches } from '../../models/batches.js';
import { allRows, putRows } from '../../models/rows.js';
import { parse, Refusal } from '../../refusal.js';
import { bookingsIn } from '../arrivals/bookings.js';
import { findMoves, gatherHouseholds } from '../arrivals/households.js';
import { loadKnownStays } from '../arrivals/knownStays.js';
import { matchBookings } from '../arrivals/matching.js';
import { stepsFor } from '../arrivals/steps.js';
import { withoutTakenVillas } from '../arrivals/takenVillas.js';
import { isStatus, readStatus } from '../cells/stayWords.js';
import { readText } from '../cells/text.js';
import { MOST_ARRIVALS, refuseArrivals } from '../limits.js';
import { reservationFields } from './reservationFields.js';

/** Under whatever heading, an unread column of statuses would bring cancelled stays in as booked. */
function judgeColumns(columns) {
  const hasStatus = columns.some(({ field }) => field === 'status');
  const unread = new Set(hasStatus ? [] : columns.filter(({ field }) => !field));
  const cancelling = new Set();
  return {
    see(cells) {
      columns.forEach((column, index) => {
        const cell = unread.has(column) && readText(cells[index] ?? '');
        if (!cell) return;
        if (!isStatus(cell)) unread.delete(column);
        else if (readStatus(cell) === 'cancelled') cancelling.add(column);
      });
    },
    settle() {
      const column = [...cancelling].find((each) => unread.has(each));
      if (column) column.field = 'status';
    },
  };
}

function toInput({ isNew, stay }, index) {
  try {
    return parse(isNew ? newStaySchema : stayChangesSchema, stay);
  } catch (error) {
    if (error instanceof Refusal) error.details.index = index;
    throw error;
  }
}

function noteSteps({ now, resort }, steps, findings) {
  const today = resortDate(now(), resort.utcOffset);
  const namesIn = (key) => steps.flatMap((step) => step[key] ?? []);
  findings.noteCount('status_kept', steps.filter((step) => step.keepsStatus).length);
  findings.noteCount('overdue', steps.filter((step) => step.inHouseUntil < today).length);
  findings.noteList('unnamed_leads', namesIn('unnamedLead'));
  findings.noteList('still_removed', namesIn('stillRemoved'));
  findings.noteList('sharers_gone', namesIn('sharersGone'));
}

async function planSteps(ctx, records, findings) {
  const villas = await allRows(ctx.db, 'villas');
  const known = await loadKnownStays(ctx.db, villas);
  const isKnown = (person) => known.withName(person).length > 0;
  const bookings = await bookingsIn(records.splice(0), { villas, isKnown }, findings);
  await matchBookings(ctx, bookings, known, findings);
  const households = await gatherHouseholds(bookings, known, findings);
  await findMoves(households, known, findings);

  const inUse = [...households.values()].filter((each) => each.bookings.length || each.leaving);
  findings.noteCount('erased', inUse.filter(({ stay }) => stay?.isErased).length);
  return stepsFor(ctx.db, inUse, known, findings);
}

/** The `check` and `save` of a file's edits. Each reports what they would cancel or close. */
function writers(listings, findings) {
  const inputsFor = (edits) => mapInBatches(edits.splice(0), toInput);

  async function check(ctx, edits) {
    const inputs = await inputsFor(edits);
    // Until it is known who is who, a villa may only seem to be taken.
    if (!findings.awaitsAnswer) findings.lose(await previewStays(ctx, inputs));
  }

  async function save(tx, edits) {
    const changesStays = edits.some(({ isNew }) => !isNew);
    const inputs = await inputsFor(edits);
    if (changesStays) findings.lose(await previewStays(tx, inputs));
    await saveStays(tx, inputs);
    await putRows(tx.db, 'listings', listings, ['reservationId']);
  }
  return { check, save };
}

export const reservations = {
  fields: reservationFields,
  judgeColumns,
  dateFields: ['checkIn', 'checkOut'],

  template: [
    [
      'Reference',
      'Last name',
      'First name',
      'Villa',
      'Check-in',
      'Check-out',
      'Status',
      'Email',
      'Phone',
      'Dietary needs',
    ],
    [
      'R-1001',
      'Santoso',
      'Rina',
      '12',
      '2030-01-14',
      '2030-01-19',
      'booked',
      'rina@example.com',
      '',
      'peanuts, no pork',
    ],
  ],

  async plan(ctx, records, findings) {
    if (records.length > MOST_ARRIVALS) throw refuseArrivals();
    const all = await planSteps(ctx, records, findings);
    const steps = findings.awaitsAnswer ? all : await withoutTakenVillas(ctx, all, findings);
    noteSteps(ctx, steps, findings);
    const nameColumn = (...fields) => fields.find((field) => findings.columnOf(field));
    const columnsOf = {
      villaId: 'villa',
      name: nameColumn('fullName', 'firstName', 'lastName'),
      lastName: nameColumn('lastName', 'fullName'),
      dietaryNote: nameColumn('dietaryNote', 'dietary'),
    };
    const listings = steps.flatMap((step) => step.listing ?? []);
    return [{ steps, columnsOf, ...writers(listings, findings) }];
  },
};
