import { isLive, STAY_STATUSES } from '@concierge/rules/guests/stay';
import { resortDate } from '@concierge/rules/resortTime';
import { newStaySchema, stayChangesSchema } from '@concierge/rules/stays/forms';

import { setNeeds } from '../../controllers/dietary/needs.js';
import { groupBy } from '../../models/groupBy.js';
import { saveStays } from '../../controllers/stays/saveStays.js';
import { checkPlans } from '../../controllers/stays/stayChecks.js';
import { planStay } from '../../controllers/stays/stayPlans.js';
import { findStaysBy } from '../../models/guests/stays.js';
import { batchesOf, mapInBatches } from '../../models/batches.js';
import { allRows } from '../../models/catalogue.js';
import { findGuestsOfStays } from '../../models/guests/guests.js';
import { parse, Refusal } from '../../refusal.js';
import { toPerson } from '../cells/people.js';
import { villaKey } from '../cells/stayWords.js';
import { asEdit, differences, groupRecords } from '../records.js';
import { stayFinder, stayKey } from './knownStays.js';
import { planParty } from './party.js';
import { reservationFields } from './reservationFields.js';

function villaFinder(villas) {
  const inUse = villas.filter((villa) => !villa.archived);
  const exactly = new Map(inUse.map((villa) => [villa.number, villa]));
  const loosely = groupBy(
    inUse.map((villa) => ({ key: villaKey(villa.number), villa })),
    'key',
  );
  return (written) => {
    const alike = loosely.get(villaKey(written));
    return exactly.get(written) ?? (alike?.length === 1 ? alike[0].villa : undefined);
  };
}

function problemWith({ person, villa, villaId, status, checkIn, checkOut, ...cells }) {
  if (!person.name) return ['empty', { field: 'lastName' in cells ? 'lastName' : 'fullName' }];
  if (checkOut < checkIn) return ['dates_reversed', { field: 'checkOut' }];
  // Hotel systems free the villa of a cancelled stay.
  if (!villa) return status === 'cancelled' ? undefined : ['empty', { field: 'villa' }];
  return villaId ? undefined : ['unknown_villa', { field: 'villa', value: villa }];
}

async function withPersonAndVilla(records, villas, findings) {
  const findVilla = villaFinder(villas);
  const completed = await mapInBatches(records, (record) => {
    const villa = record.villa && findVilla(record.villa);
    Object.assign(record, {
      person: toPerson(record),
      villaId: villa?.id,
      villa: villa?.number ?? record.villa,
    });
    const [code, details] = problemWith(record) ?? [];
    if (code) findings.problem(code, { row: record.row, ...details });
    return code ? undefined : record;
  });
  return completed.filter(Boolean);
}

const isBehind = (status, stay) =>
  status !== stay.status &&
  (!isLive(stay) || STAY_STATUSES.indexOf(status) < STAY_STATUSES.indexOf(stay.status));

function stepFor(rows, stay, party) {
  const [{ row, reference, person, villa, villaId, checkIn, checkOut, status = 'booked' }] = rows;
  const title = [person.name, reference].filter(Boolean).join(' · ');
  const keepsStatus = stay && isBehind(status, stay);
  const isOver = stay && !isLive(stay);
  if (isOver && keepsStatus) return { row, title, changes: [], keepsStatus };

  const own = differences(stay, {
    reference: stay?.reference ? undefined : reference,
    villa,
    checkIn,
    checkOut,
    status: keepsStatus ? undefined : status,
  });
  const keepsParty = isOver || stay?.isErased;
  const {
    changes = [],
    needs = [],
    unnamedLead,
    ...people
  } = keepsParty ? {} : planParty(party, rows);
  return {
    row,
    title,
    isNew: !stay,
    unnamedLead,
    inHouseUntil: (keepsStatus ? stay.status : status) === 'in_house' ? checkOut : undefined,
    keepsStatus: keepsStatus && rows[0].status,
    changes: [...own.filter(({ field }) => stay || field !== 'reference'), ...changes],
    edit: { stay: { id: stay?.id, ...asEdit(own), villaId, ...people }, needs },
  };
}

/** Reads the stored guests a batch at a time, since all of them at once would fill the memory. */
async function stepsFor(db, matches) {
  const steps = [];
  for await (const batch of batchesOf(matches)) {
    const stayIds = batch.flatMap(({ stay }) => stay?.id ?? []);
    const parties = groupBy(await findGuestsOfStays(db, stayIds), 'reservationId');
    for (const { rows, stay } of batch)
      steps.push(stepFor(rows, stay, parties.get(stay?.id) ?? []));
  }
  return steps;
}

function checked({ stay }, index) {
  try {
    return parse(stay.id ? stayChangesSchema : newStaySchema, stay);
  } catch (error) {
    if (error instanceof Refusal) error.details.index = index;
    throw error;
  }
}

async function check(ctx, edits) {
  const inputs = await mapInBatches(edits, checked);
  const ids = inputs.flatMap(({ id }) => id ?? []);
  const stored = new Map((await findStaysBy(ctx.db, 'id', ids)).map((stay) => [stay.id, stay]));
  const parties = groupBy(await findGuestsOfStays(ctx.db, ids), 'reservationId');
  await checkPlans(
    ctx,
    await mapInBatches(inputs, (input) =>
      planStay(input, stored.get(input.id), parties.get(input.id)),
    ),
  );
}

async function save(tx, edits) {
  await saveStays(tx, await mapInBatches(edits, checked));
  for (const [guestId, needs] of edits.flatMap((edit) => edit.needs))
    await setNeeds(tx, guestId, needs);
}

export const reservations = {
  fields: reservationFields,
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

  async plan({ db, now, resort }, records, findings) {
    const villas = await allRows(db, 'villas');
    const numbers = new Map(villas.map(({ id, number }) => [id, number]));
    const stays = await allRows(db, 'reservations');
    for (const stay of stays) stay.villa = numbers.get(stay.villaId);
    const findStay = stayFinder(stays, now(), resort.utcOffset);

    const mustAgree = ['villa', 'checkIn', 'checkOut', 'status'];
    const matched = groupRecords(
      await withPersonAndVilla(records, villas, findings),
      stayKey,
      mustAgree,
      findings,
    ).map((rows) => ({ rows, stay: findStay(rows[0]) }));
    const usable = matched.filter(({ rows, stay }) => stay || rows[0].villaId);
    const steps = await stepsFor(db, usable);

    findings.noteCount('cancelled_skipped', matched.length - usable.length);
    findings.noteCount('erased', usable.filter(({ stay }) => stay?.isErased).length);
    findings.noteCount('status_kept', steps.filter((step) => step.keepsStatus).length);
    const today = resortDate(now(), resort.utcOffset);
    findings.noteCount('overdue', steps.filter((step) => step.inHouseUntil < today).length);
    findings.noteList(
      'unnamed_leads',
      steps.flatMap((step) => step.unnamedLead ?? []),
    );
    const nameColumn = (...fields) => fields.find((field) => findings.columnOf(field));
    const columnsOf = {
      villaId: 'villa',
      name: nameColumn('fullName', 'firstName', 'lastName'),
      lastName: nameColumn('lastName', 'fullName'),
    };
    return [{ steps, save, check, columnsOf }];
  },
};
