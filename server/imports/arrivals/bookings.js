// A booking is what a file says of one reference in one villa:
// {row, reference, villa, villaId, checkIn, checkOut, status, people: [{row, name, lastName, email, phone, needs, note}]}

import { keepBoth } from '@concierge/rules/dietary/notes';
import { sortNeeds } from '@concierge/rules/dietary/needs';
import { groupBy, keyBy } from '@concierge/rules/groupBy';

import { mapInBatches } from '../../models/batches.js';
import { readingsOf } from '../cells/people.js';
import { villaKey } from '../cells/stayWords.js';
import { groupRecords } from '../records.js';
import { personKey } from './names.js';

// A spreadsheet drops leading zeros when it saves.
export const referenceKey = ({ reference }) => reference?.toUpperCase().replace(/^0+(?=.)/, '');

export const titleOf = ({ people, reference }) =>
  [people[0].name, reference].filter(Boolean).join(' · ');

function villaFinder(villas) {
  const inUse = villas.filter((villa) => !villa.archived);
  const exactly = keyBy(inUse, 'number');
  const loosely = groupBy(inUse, (villa) => villaKey(villa.number));
  return (written) => {
    const alike = loosely.get(villaKey(written));
    return exactly.get(written) ?? (alike?.length === 1 ? alike[0] : undefined);
  };
}

/** Where a name reads two ways, goes by who is known, or else by how the file writes others. */
function nameReader(records, isKnown, findings) {
  const isLastNameFirst = records.some(({ fullName }) => /^[^\s,]+,/.test(fullName ?? ''));
  return (record) => {
    const { one, several, isCouple, isLikely } = readingsOf(record);
    if (!one || !several) return one ?? several;
    if (several.every(isKnown)) return several;
    if (isKnown(one[0]) || (isLastNameFirst && several.length === 2 && !isCouple)) return one;
    if (isLikely) return several;
    const { row, fullName: name } = record;
    const answer = findings.ask('several_people', { row, name, count: several.length });
    if (answer === undefined) return undefined;
    return answer ? several : one;
  };
}

function problemWith({ people, villa, villaId, checkIn, checkOut, ...cells }) {
  if (!people[0].name) return ['empty', { field: 'lastName' in cells ? 'lastName' : 'fullName' }];
  if (checkOut < checkIn) return ['dates_reversed', { field: 'checkOut' }];
  return villa && !villaId ? ['unknown_villa', { field: 'villa', value: villa }] : undefined;
}

/** One person for each name, with all that the rows say of them. */
function peopleIn(rows) {
  const people = new Map();
  for (const { row, people: named, email: addresses, phone, dietary, dietaryNote } of rows) {
    const email = addresses?.length === 1 ? addresses[0] : undefined;
    for (const [place, { name, lastName }] of named.entries()) {
      const known = people.get(personKey(name));
      people.set(personKey(name), {
        row: known?.row ?? row,
        name: known?.name ?? name,
        lastName: known?.lastName ?? lastName,
        email: known?.email ?? (place === 0 ? email : undefined),
        phone: known?.phone ?? (place === 0 ? phone : undefined),
        needs: sortNeeds([...(known?.needs ?? []), ...(dietary?.needs ?? [])]),
        note: [known?.note, dietary?.note, dietaryNote].reduce(keepBoth),
      });
    }
  }
  return [...people.values()];
}

// With no reference, rows are one booking only if nothing tells them apart but a given name.
const bookingKey = (record) =>
  record.reference
    ? `${referenceKey(record)} ${record.villaId}`
    : [record.villaId, record.checkIn, record.checkOut, record.status]
        .concat(personKey(record.people[0].lastName))
        .join(' ');

function noteGuesses(records, findings) {
  const rowsWhere = (test) => records.filter(test).map(({ row }) => row);
  const hasNeeds = ({ dietary, dietaryNote }) =>
    dietary?.needs.length || dietary?.note || dietaryNote;
  findings.noteList(
    'several_emails',
    rowsWhere(({ email }) => email?.length > 1),
  );
  findings.noteList(
    'needs_shared',
    rowsWhere((row) => row.people.length > 1 && hasNeeds(row)),
  );
}

export async function bookingsIn(records, { villas, isKnown }, findings) {
  const findVilla = villaFinder(villas);
  const hasReferences = records.some(referenceKey);
  const readNames = nameReader(records, isKnown, findings);
  const completed = await mapInBatches(records, (record) => {
    const people = readNames(record);
    if (!people) return undefined;
    const villa = record.villa && findVilla(record.villa);
    Object.assign(record, { people, villaId: villa?.id, villa: villa?.number ?? record.villa });

    const [code, details] = problemWith(record) ?? [];
    if (code) findings.problem(code, { row: record.row, ...details });
    else if (record.status === 'waitlisted')
      findings.leaveOut('waitlisted', record.row, titleOf(record));
    else if (hasReferences && !record.reference)
      findings.leaveOut('no_reference', record.row, titleOf(record));
    else return record;
    return undefined;
  });

  const usable = completed.filter(Boolean);
  noteGuesses(usable, findings);
  const groups = groupRecords(usable, bookingKey, ['checkIn', 'checkOut', 'status'], findings);
  return mapInBatches(groups, (rows) => {
    const [{ row, reference, villa, villaId, checkIn, checkOut, status = 'booked' }] = rows;
    return { row, reference, villa, villaId, checkIn, checkOut, status, people: peopleIn(rows) };
  });
}
