import { randomUUID } from 'node:crypto';

import { needsOf, sortNeeds, splitNeeds } from '@concierge/rules/dietary/needs';
import { keepBoth, linesNotIn } from '@concierge/rules/dietary/notes';
import { without } from '@concierge/rules/dietary/sync';

import { differences } from '../records.js';
import {
  fullNameOf,
  hasLastNameRespelt,
  hasSameName,
  isAlmost,
  isNamedInFull,
  mayBe,
  personKey,
  sharesAName,
} from './names.js';

const isAsListed = (person, { said }) =>
  Boolean(said) && personKey(said.name) === personKey(person.name);

/**
 * A Map from each of the file's people to the guest who they are, if any. `guests` includes the
 * removed, and each has what was last `said` of them.
 */
export function matchPeople(people, guests, findings) {
  const matches = new Map();
  const present = guests.filter(({ removed }) => !removed);
  const free = (some) => without(some, [...matches.values()]);
  const unmatched = () => people.filter((person) => !matches.has(person));
  function matchAll(some, test) {
    for (const person of unmatched()) {
      const guest = free(some).find((each) => test(person, each));
      if (guest) matches.set(person, guest);
    }
  }
  matchAll(present, (person, guest) => guest.name === person.name);
  matchAll(present, hasSameName);
  matchAll(present, isAsListed);
  matchAll(present, hasLastNameRespelt);
  matchAll(without(guests, present), (...pair) => isAsListed(...pair) || hasSameName(...pair));

  // Bob can turn into Robert, if the list drops one as it gains the other.
  const mayBeReplaced = (person, guest) =>
    (guest.said || guest === present[0]) && sharesAName(person, guest);
  const inQuestion = [];
  for (const isAlike of [isAlmost, mayBe, mayBeReplaced]) {
    for (const person of without(unmatched(), inQuestion).filter((each) => !each.movesFrom)) {
      for (const guest of without(free(present), inQuestion).filter((each) =>
        isAlike(person, each),
      )) {
        const { row, name } = person;
        const answer = findings.ask('same_guest', {
          row,
          name,
          about: guest.id,
          known: guest.name,
        });
        if (answer) matches.set(person, guest);
        if (answer === undefined) inQuestion.push(person, guest);
        if (answer !== false) break;
      }
    }
  }
  return matches;
}

/** Needs are only ever added, and each only once: a guest may since have taken one off. */
function newNeeds(person, guest) {
  const needs = without(person.needs, [...needsOf(guest), ...(guest.said?.needs ?? [])]);
  const lines = linesNotIn(person.note, keepBoth(guest.dietaryNote, guest.said?.note));
  return { ...splitNeeds(needs), dietaryNote: lines.join('\n') || undefined };
}

function changeGuest(guest, person, keepsStored) {
  const isRenamed = !keepsStored && !hasSameName(person, guest) && !isAsListed(person, guest);
  const details = {
    ...(isRenamed && { name: person.name, lastName: person.lastName }),
    email: keepsStored || person.email === guest.said?.email ? undefined : person.email,
    // The guest can correct their own number, and the hotel's would undo that every day.
    phone: guest.phone || person.phone === guest.said?.phone ? undefined : person.phone,
  };
  const added = newNeeds(person, guest);
  const changes = differences(
    { ...guest, email: guest.signInEmail, dietary: sortNeeds(guest.dietary) },
    {
      ...details,
      dietary: sortNeeds([...guest.dietary, ...added.dietary]),
      otherAllergies: [...guest.otherAllergies, ...added.otherAllergies],
      dietaryNote: added.dietaryNote && keepBoth(guest.dietaryNote, added.dietaryNote),
    },
  );
  // Left unsaid, a last name follows the lead guest's.
  const lastName = isNamedInFull(guest) ? guest.lastName : undefined;
  return {
    edit: { id: guest.id, lastName, ...(changes.length > 0 && { ...details, ...added }) },
    changes: changes.map((change) => ({ guest: guest.name, ...change })),
    isRenamed,
  };
}

/** `earlier` is their record on the stay that they move from. */
function addGuest({ name, lastName, email, phone, needs, note }, earlier) {
  const said = {
    email: email ?? earlier?.signInEmail ?? undefined,
    phone: earlier?.phone ?? phone,
    ...splitNeeds(sortNeeds([...needs, ...(earlier ? needsOf(earlier) : [])])),
    dietaryNote: keepBoth(earlier?.dietaryNote, note) ?? undefined,
  };
  const { isChild, maySignIn, mayUseEmail, otherSpelling } = earlier ?? {};
  const waysIn = earlier && { isChild, maySignIn, mayUseEmail, otherSpelling };
  return {
    edit: { id: randomUUID(), name, lastName, ...waysIn, ...said },
    changes: differences({ dietary: [], otherAllergies: [] }, { guest: name, ...said }),
  };
}

const remember = (guestId, { booking, name, email, phone, needs, note }, said) => ({
  guestId,
  booking,
  name,
  email: email ?? said?.email,
  phone: phone ?? said?.phone,
  needs: sortNeeds([...needs, ...(said?.needs ?? [])]),
  note: keepBoth(said?.note, note),
});

/**
 * The party once the file's people have joined it, and what its listing will say of them.
 * Nobody is removed but the `leaving`, who move to another stay.
 */
export function planParty({ people, guests, matches, leaving, recordOf, keepsStored }) {
  const present = guests.filter(({ removed }) => !removed);
  const staying = present.filter(({ id }) => !leaving.includes(id));
  const members = new Map(present.map(({ id }) => [id, { edit: { id }, changes: [] }]));
  const listed = new Map(guests.map(({ id, said }) => [id, said]));

  for (const person of people) {
    const guest = matches.get(person);
    if (guest?.removed) continue;
    const member = guest
      ? changeGuest(guest, person, keepsStored)
      : addGuest(person, person.movesFrom && recordOf(person.movesFrom));
    members.set(member.edit.id, member);
    listed.set(member.edit.id, remember(member.edit.id, person, guest?.said));
  }

  // A stay keeps its last guest, until the desk or the file ends it.
  const left = members.size > present.length - staying.length ? without(present, staying) : [];
  for (const { id } of left) members.delete(id);
  const [lead] = members.values();
  const hasNewcomer = people.some((person) => !matches.has(person));
  return {
    guests: [...members.values()].map(({ edit }) => edit),
    lastName: lead.isRenamed || lead.edit.id !== present[0]?.id ? lead.edit.lastName : undefined,
    changes: [
      ...[...members.values()].flatMap(({ changes }) => changes),
      ...left.map((guest) => ({ field: 'guest', from: fullNameOf(guest), to: null })),
    ],
    listed: [...listed.values()].filter(Boolean),
    unnamedLead:
      hasNewcomer && staying[0] && ![...matches.values()].includes(staying[0])
        ? staying[0].name
        : undefined,
    stillRemoved: people.filter((person) => matches.get(person)?.removed).map(({ name }) => name),
  };
}
