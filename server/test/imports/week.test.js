// A week of corrected lists, desk edits and guests' own edits, against a model of who is really there.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ALLERGENS } from '@concierge/rules/dietary/needs';
import { DAY, toInstant } from '@concierge/rules/resortTime';
import fc from 'fast-check';

import { arrivalsDesk, list } from '../support/arrivals.js';
import { day, sampleResort } from '../support/sampleResort.js';

// Each person's given names, and each family's last names, are the ways that they get written.
const FAMILIES = [
  {
    lastNames: ['Smyth', 'Smith'],
    people: [
      ['John', 'Jon'],
      ['Sara', 'Sarah'],
      ['Mia', 'Amelia'],
    ],
  },
  {
    lastNames: ['Rosi', 'Rossi'],
    people: [
      ['Mario', 'Mario Luigi'],
      ['Maria', 'Mariah'],
      ['Marta', 'Martha'],
    ],
  },
  {
    lastNames: ['Weber', 'Webber'],
    people: [
      ['Paul', 'Paolo'],
      ['Paula', 'Pauline'],
      ['Tom', 'Thomas'],
    ],
  },
];
const VILLAS = Array.from({ length: 30 }, (_, n) => String(100 + n));
const FOODS = ALLERGENS.filter((food) => food !== 'tree_nuts');

const otherThan = (name, [first, second]) => (name === first ? second : first);
const nameOf = ({ given }, { lastName }) => `${given} ${lastName}`;

/** A stay's `villa` and `until` are the hotel system's, and `expected` what the resort should have. */
const openingStays = () =>
  FAMILIES.map(({ lastNames, people }, index) => ({
    ref: `R${index}`,
    lastNames,
    lastName: lastNames[0],
    villa: VILLAS[index],
    until: 10,
    expected: { villa: VILLAS[index], checkOut: day(10) },
    people: people.map((givens, place) => ({
      givens,
      given: givens[0],
      isListed: place === 0,
      listedNeeds: [],
      needs: new Set(),
    })),
  }));

const HOTEL = {
  respellsFamily({ stay }) {
    stay.lastName = otherThan(stay.lastName, stay.lastNames);
  },
  respellsPerson({ person }) {
    person.given = otherThan(person.given, person.givens);
  },
  listsPerson({ person }) {
    person.isListed = true;
  },
  notesNeed({ person, food }) {
    person.listedNeeds = [food];
  },
  movesVilla({ stay, freeVillas }) {
    stay.villa = stay.expected.villa = freeVillas.pop();
  },
  extends({ stay }) {
    stay.expected.checkOut = day(++stay.until);
  },
};

const RESORT = {
  async deskRenames({ admin, stay, person }) {
    if (!person.id) return;
    const lastName = otherThan(stay.lastName, stay.lastNames);
    const path = `/staff/reservations/${stay.id}/guests/${person.id}`;
    await admin.patch(path, { name: nameOf(person, { lastName }), lastName }).expect(200);
  },
  async deskMoves({ admin, stay, freeVillas, villaIds }) {
    stay.expected.villa = freeVillas.pop();
    const villaId = villaIds.get(stay.expected.villa);
    await admin.patch(`/staff/reservations/${stay.id}`, { villaId }).expect(200);
  },
  async deskExtends({ admin, stay }) {
    const checkOut = (stay.expected.checkOut = day(stay.until + 9));
    await admin.patch(`/staff/reservations/${stay.id}`, { checkOut }).expect(200);
  },
  async parentAddsChild({ stay, person }) {
    if (person.id) return;
    const child = { clientId: randomUUID(), name: person.given, isChild: true };
    person.id = (await stay.phone.post('/party', child).expect(201)).body.id;
  },
  async guestAddsNeed({ resort, stay, person, food }) {
    if (!person.id) return;
    resort.clock.advance(1000);
    const need = `allergy_${food}`;
    const edit = {
      dietary: [need],
      seen: { dietary: [] },
      dietaryUpdatedAt: toInstant(resort.clock.now()),
    };
    await stay.phone.patch(`/party/${person.id}/dietary`, edit).expect(200);
    person.needs.add(need);
  },
};

const eventsOf = (kinds) =>
  fc.array(
    fc.record({
      kind: fc.constantFrom(...Object.keys(kinds)),
      family: fc.nat(2),
      place: fc.nat(2),
      food: fc.constantFrom(...FOODS),
    }),
    { minLength: 1, maxLength: 3 },
  );
const oneDay = fc.record({
  hotel: eventsOf(HOTEL),
  resort: eventsOf(RESORT),
  isReversed: fc.boolean(),
});

function rowsOf(stays, hasReferences) {
  return stays.flatMap(({ ref, lastName, villa, until, people }) =>
    people
      .filter(({ isListed }) => isListed)
      .map(({ given, listedNeeds }) => ({
        ref: hasReferences ? ref : '',
        name: `${lastName},${given}`.toUpperCase(),
        needs: listedNeeds.join(),
        villa,
        from: 0,
        until,
      })),
  );
}

const stayCalled = (stays, name) =>
  stays.find(({ people }) => people.some((person) => isCalled(person, name)));

function isCalled({ givens }, name) {
  return givens.some((given) => name === given || name.replace(/ \S+$/, '') === given);
}

/** A manager who knows who is who. */
const truthfully =
  (stays) =>
  ({ code, name, known }) => {
    const stay = stayCalled(stays, name);
    if (code === 'same_stay') return stay === stayCalled(stays, known);
    assert.equal(code, 'same_guest');
    return isCalled(
      stay.people.find((person) => isCalled(person, name)),
      known,
    );
  };

async function expectAsModelled(desk, stays) {
  const stored = await desk.stays();
  assert.equal(stored.length, stays.length, 'no stay is doubled');
  for (const stay of stays) {
    const { id, villa, checkOut, guests } = stored.find(
      (each) => stayCalled(stays, each.guests[0].name) === stay,
    );
    assert.equal(id, (stay.id ??= id));
    assert.deepEqual({ villa, checkOut }, stay.expected);

    const present = stay.people.filter((person) => person.isListed || person.id);
    assert.equal(guests.length, present.length, 'nobody is doubled');
    for (const person of present) {
      const guest = guests.find(({ name }) => isCalled(person, name));
      assert.equal(guest.id, (person.id ??= guest.id), 'everyone keeps their own record');
      if (person.isListed)
        for (const food of person.listedNeeds) person.needs.add(`allergy_${food}`);
      assert.deepEqual(new Set(guest.dietary), person.needs);
    }
    stay.phone ??= await desk.resort.as(stay.people[0].id);
    assert.equal((await stay.phone.get('/me').expect(200)).body.guest.id, stay.people[0].id);
  }
}

async function playWeek(t, days, hasReferences) {
  const sample = sampleResort();
  const desk = await arrivalsDesk(t, {
    ...sample,
    villas: [...sample.villas, ...VILLAS.map((number) => ({ number }))],
  });
  const { resort } = desk;
  const villas = await resort.db.selectFrom('villas').selectAll().execute();
  const stays = openingStays();
  const world = {
    ...desk,
    villaIds: new Map(villas.map(({ id, number }) => [number, id])),
    freeVillas: VILLAS.slice(stays.length),
  };
  async function play(kinds, events) {
    for (const { kind, family, place, food } of events)
      await kinds[kind]({
        ...world,
        stay: stays[family],
        person: stays[family].people[place],
        food,
      });
  }

  await desk.apply(list(...rowsOf(stays, hasReferences)));
  await expectAsModelled(desk, stays);
  for (const { hotel, resort: atResort, isReversed } of days) {
    resort.clock.advance(DAY);
    await play(HOTEL, hotel);
    const rows = rowsOf(stays, hasReferences);
    const file = list(...(isReversed ? rows.reverse() : rows));
    await desk.answering(file, truthfully(stays));
    await expectAsModelled(desk, stays);

    await play(RESORT, atResort);
    assert.equal(
      (await desk.apply(file)).counts.unchanged,
      stays.length,
      'the same list changes nothing',
    );
    await expectAsModelled(desk, stays);
  }
}

test('through a week of lists and edits, nobody is doubled, signed out or loses a need', async (t) => {
  const week = fc.array(oneDay, { minLength: 7, maxLength: 7 });
  await fc.assert(
    fc.asyncProperty(week, fc.boolean(), (days, hasReferences) => playWeek(t, days, hasReferences)),
    { seed: 18, numRuns: 10, endOnFailure: true },
  );
});
