import { sortNeeds } from '@concierge/rules/dietary/needs';
import { keepBoth } from '@concierge/rules/dietary/sync';

import { isRespelling, personKey } from '../cells/people.js';
import { asEdit, differences } from '../records.js';

/** One person for each name in a stay's rows, with all that those rows say of them. */
function peopleIn(rows) {
  const people = new Map();
  for (const { person, email, phone, dietary = [], dietaryNote } of rows) {
    const known = people.get(personKey(person.name)) ?? person;
    people.set(personKey(person.name), {
      name: known.name,
      lastName: known.lastName,
      email: known.email ?? email,
      phone: known.phone ?? phone,
      dietary: sortNeeds([...(known.dietary ?? []), ...dietary]),
      dietaryNote: keepBoth(known.dietaryNote, dietaryNote),
    });
  }
  return people;
}

function changesToGuest(guest, person) {
  const isRenamed = personKey(person.name) !== personKey(guest.name);
  const details = differences(
    { ...guest, email: guest.signInEmail },
    {
      ...(isRenamed && { name: person.name, lastName: person.lastName }),
      email: person.email,
      // The guest can correct their own number, and the hotel's would undo that every day.
      phone: guest.phone ? undefined : person.phone,
    },
  );
  // A file only ever adds needs: it may be older than what the guest told the app.
  const needs = differences(
    { ...guest, dietary: sortNeeds(guest.dietary) },
    {
      dietary: sortNeeds([...guest.dietary, ...person.dietary]),
      dietaryNote: person.dietaryNote && keepBoth(guest.dietaryNote, person.dietaryNote),
    },
  );
  return { id: guest.id, details, needs };
}

const describeArrival = ({ name, email, phone, dietary, dietaryNote }) =>
  differences({ dietary: [] }, { guest: name, email, phone, dietary, dietaryNote });

/**
 * The party once the file's people have joined it; nobody is removed. A lead guest whose name is
 * only spelled anew is renamed. Anyone else must not inherit their sessions, messages and needs.
 */
export function planParty(party, rows) {
  const people = peopleIn(rows);
  const [firstKey] = people.keys();
  const keys = party.map((guest) => personKey(guest.name));
  const hasNewLead = keys.length > 0 && !people.has(keys[0]) && !keys.includes(firstKey);
  const isCorrection = hasNewLead && isRespelling(keys[0], firstKey);
  if (isCorrection) keys[0] = firstKey;

  const kept = party.map((guest, index) =>
    people.has(keys[index]) && keys.indexOf(keys[index]) === index
      ? changesToGuest(guest, people.get(keys[index]))
      : { id: guest.id, details: [], needs: [] },
  );
  const arrivals = [...people].filter(([key]) => !keys.includes(key)).map(([, person]) => person);
  const guests = [...kept.map(({ id, details }) => ({ id, ...asEdit(details) })), ...arrivals];

  return {
    guests,
    lastName: guests[0].lastName,
    unnamedLead: hasNewLead && !isCorrection ? party[0].name : undefined,
    needs: kept.filter(({ needs }) => needs.length > 0).map(({ id, needs }) => [id, asEdit(needs)]),
    changes: [
      ...kept.flatMap(({ details, needs }) => [...details, ...needs]),
      ...arrivals.flatMap(describeArrival),
    ],
  };
}
