// A plan is one stay's change, worked out before anything is written:
// {before, after, changes, added: [guest], edited: [{guest, changes}], removedIds,
//  needs: [{id, dietary, otherAllergies, dietaryNote}], problems: [{field, code}]}

import { randomInt, randomUUID } from 'node:crypto';

import { MOST_GUESTS } from '@concierge/rules/catalogue/records';
import { randomCode } from '@concierge/rules/codes';
import { keyBy } from '@concierge/rules/groupBy';

import { findStaysWith } from '../../models/guests/stays.js';

const STAY_FIELDS = ['code', 'lastName', 'villaId', 'checkIn', 'checkOut', 'status', 'reference'];
const GUEST_FIELDS = [
  'name',
  'lastName',
  'email',
  'signInEmail',
  'phone',
  'isChild',
  'maySignIn',
  'otherSpelling',
  'mayUseEmail',
];

const differences = (fields, record, wanted) =>
  Object.fromEntries(
    fields
      .filter((field) => wanted[field] !== undefined && wanted[field] !== record[field])
      .map((field) => [field, wanted[field]]),
  );

export const hasAny = (changes) => Object.keys(changes).length > 0;

const newGuest = (stay, guest, position) => ({
  id: guest.id ?? randomUUID(),
  reservationId: stay.id,
  position,
  name: guest.name,
  lastName: guest.lastName ?? stay.lastName,
  otherSpelling: guest.otherSpelling ?? null,
  mayUseEmail: guest.mayUseEmail ?? true,
  signInEmail: guest.email ?? null,
  email: guest.email ?? null,
  phone: guest.phone ?? null,
  isChild: guest.isChild ?? false,
  maySignIn: guest.maySignIn ?? true,
  dietary: guest.dietary ?? [],
  otherAllergies: guest.otherAllergies ?? [],
  dietaryNote: guest.dietaryNote ?? null,
});

function guestChanges(guest, { email, ...wanted }, position, { before, after }) {
  // What was only a copy follows its source; what somebody set apart stays.
  const contactFollows = guest.email === guest.signInEmail;
  const nameFollows = guest.lastName === before.lastName;
  return differences([...GUEST_FIELDS, 'position', 'isErased'], guest, {
    ...wanted,
    position,
    lastName: wanted.lastName ?? (nameFollows ? after.lastName : undefined),
    isErased: guest.isErased && (wanted.name ?? guest.name) === guest.name,
    signInEmail: email,
    email: contactFollows ? email : undefined,
  });
}

const bringsNeeds = ({ dietary, otherAllergies, dietaryNote }) =>
  dietary?.length || otherAllergies?.length || dietaryNote;

function planParty(stay, party, wanted) {
  const plan = { added: [], edited: [], needs: [], problems: [] };
  const leftOut = keyBy(party);

  wanted.forEach((member, position) => {
    const guest = leftOut.get(member.id);
    leftOut.delete(member.id);
    if (guest && bringsNeeds(member)) plan.needs.push(member);
    if (guest) plan.edited.push({ guest, changes: guestChanges(guest, member, position, stay) });
    else if (member.name) plan.added.push(newGuest(stay.after, member, position));
    else plan.problems.push({ field: `guests.${position}.name`, code: 'guest_without_name' });
  });
  for (const guest of leftOut.values()) plan.edited.push({ guest, changes: { removed: true } });

  if (wanted.length === 0 || wanted.length > MOST_GUESTS) {
    plan.problems.push({ field: 'guests', code: 'party_size', limit: MOST_GUESTS });
  }
  plan.edited = plan.edited.filter(({ changes }) => hasAny(changes));
  plan.removedIds = [...leftOut.keys()];
  return plan;
}

/** The part of a plan that leaves the party aside. */
export function planTerms(input, before) {
  const start = before ?? {
    id: input.id ?? randomUUID(),
    code: randomCode(randomInt),
    status: 'booked',
    reference: null,
  };
  const changes = differences(STAY_FIELDS, start, input);
  if (start.isErased && changes.lastName) changes.isErased = false;
  // An object that opens with a spread gets a hidden class of its own: 30 MB in the largest import.
  const after = { id: start.id, ...start, ...changes };
  return { before, after, changes };
}

/** `before` is the stay as stored, with its `party`; there is none for a new stay. */
export function planStay(input, before, party = []) {
  const { after, changes } = planTerms(input, before);
  const wanted = input.guests ?? party.map(({ id }) => ({ id }));
  return { before, after, changes, ...planParty({ before, after }, party, wanted) };
}

export const idsOf = (plans) => plans.map(({ after }) => after.id);

/** The stored stays with the planned ones laid over them: how things will be after the write. */
export const afterWrite = (stored, plans) => [
  ...keyBy([...stored, ...plans.map(({ after }) => after)]).values(),
];

/** The plans for stays with rows in `table`. Of the thousands in an import, few have any. */
export async function plansWithRowsIn({ db }, table, plans) {
  const ids = await findStaysWith(db, table, idsOf(plans));
  return plans.filter(({ after }) => ids.has(after.id));
}
