import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { isAllergy } from '@concierge/rules/dietary';
import { dietaryFieldsOf, editOf, without } from '@concierge/rules/dietarySync';
import { DAY, HOUR, MINUTE } from '@concierge/rules/resortTime';
import fc from 'fast-check';

import { findPerson } from '../models/parties.js';
import { startPhone } from './support/dietaryPhone.js';
import { ids } from './support/sampleResort.js';
import { startResort } from './support/startResort.js';

const someNeed = fc.constantFrom('allergy_peanuts', 'allergy_milk', 'allergy_sesame', 'vegan');
const change = fc.record({
  toggle: fc.uniqueArray(someNeed, { maxLength: 2 }),
  note: fc.constantFrom('keep', 'keep', 'append', 'replace', 'clear'),
});
const phone = fc.nat(1);
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ does: fc.constant('edit'), phone, change }) },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('desk'), change }) },
  {
    weight: 4,
    arbitrary: fc.record({
      does: fc.constantFrom('disconnect', 'reconnect', 'listen', 'loseReply', 'sendAgain'),
      phone,
    }),
  },
);
const clockError = fc.constantFrom(0, -HOUR, HOUR, -365 * DAY, 365 * DAY);

// Every line of a note is unique, so a line is a fact that can be followed like an allergy.
const linesOf = (note) => note?.split('\n') ?? [];
const factsOf = ({ dietary, dietaryNote }) => [
  ...dietary.filter(isAllergy),
  ...linesOf(dietaryNote),
];
const reportsOf = ({ unconfirmed }) => [
  ...unconfirmed.allergies,
  ...unconfirmed.notes.flatMap(linesOf),
];

function valuesAfter({ dietary, dietaryNote }, { toggle, note }, line) {
  const appended = [...linesOf(dietaryNote), line].join('\n');
  return {
    dietary: [...without(dietary, toggle), ...without(toggle, dietary)],
    dietaryNote: { keep: dietaryNote, append: appended, replace: line, clear: null }[note],
  };
}

async function play(resort, clockErrors, steps, tally) {
  const onServer = () => findPerson(resort.db, { id: ids.mia });
  /** By clientId: what each editor took off, and put on, the record that was on their screen. */
  const intents = new Map();
  const faults = [];

  function intend(onScreen, values) {
    const [saw, wants] = [factsOf(onScreen), factsOf(values)];
    const clientId = randomUUID();
    intents.set(clientId, { removes: without(saw, wants), adds: without(wants, saw) });
    return clientId;
  }

  const watched = (client) => async (method, path, body) => {
    const before = await onServer();
    const { body: reply } = await client[method](path, body).expect(200);
    const after = await onServer();
    const { removes, adds } = intents.get(body.clientId);
    intents.set(body.clientId, { removes, adds: [] });

    const known = [...factsOf(after), ...reportsOf(after)];
    const lost = [
      ...without(without(factsOf(before), factsOf(after)), removes),
      ...without(without(reportsOf(before), known), removes),
      ...without(adds, known),
    ];
    if (lost.length > 0) faults.push({ lost, before, body, after });
    tally[reply.applied ? 'won' : 'lost'] += 1;
    return reply;
  };

  const desk = watched(await resort.as('front'));
  const record = await onServer();
  const phones = [];
  for (const [index, who] of ['anna', 'jonas'].entries()) {
    const client = await resort.as(who);
    const now = () => resort.clock.now() + clockErrors[index];
    phones.push(await startPhone({ client, record, now, send: watched(client) }));
  }

  try {
    for (const [index, { does, phone, change }] of steps.entries()) {
      resort.clock.advance(MINUTE);
      if (does === 'sendAgain') {
        await phones[phone].sendAgain((old, id) => intents.set(id, intents.get(old)));
      } else if (change) {
        const onScreen = does === 'desk' ? await onServer() : phones[phone].view();
        const values = valuesAfter(onScreen, change, `Note ${index}`);
        const clientId = intend(onScreen, values);
        if (does === 'edit') await phones[phone].edit(values, clientId);
        else {
          const edit = { ...editOf(onScreen, values, resort.clock.now()), clientId };
          await desk('patch', `/staff/guests/${ids.mia}/dietary`, edit);
        }
      } else await phones[phone][does]();
    }

    for (const each of phones) {
      each.keepReplies();
      await each.reconnect();
    }
    for (const each of phones) {
      await each.listen();
      assert.deepEqual(dietaryFieldsOf(each.view()), dietaryFieldsOf(await onServer()));
      assert.ok(each.entries().every(({ state }) => state === 'unsettled'));
    }
    assert.deepEqual(faults, []);
  } finally {
    await Promise.all(phones.map((each) => each.close()));
  }
}

test('two phones and the desk converge, and only someone who saw a fact removes it', async () => {
  const tally = { won: 0, lost: 0 };
  const scenario = fc.asyncProperty(
    fc.tuple(clockError, clockError),
    fc.array(step, { maxLength: 30, size: 'max' }),
    async (clockErrors, steps) => {
      const resort = await startResort();
      await play(resort, clockErrors, steps, tally).finally(resort.stop);
    },
  );
  await fc.assert(scenario, { seed: 20270310, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) });
  assert.ok(tally.won > 50 && tally.lost > 20, 'edits both won and lost');
});
