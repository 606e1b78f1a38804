import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { editOf, formValuesOf } from '@concierge/rules/dietary/edits';
import { needsOf, splitNeeds } from '@concierge/rules/dietary/needs';
import { needsFormSchema } from '@concierge/rules/dietary/schemas';
import { without } from '@concierge/rules/dietary/sync';
import { DAY, HOUR, MINUTE } from '@concierge/rules/resortTime';
import fc from 'fast-check';
import { dietaryFieldsOf } from '@concierge/rules/guests/person';

import { findPerson } from '../../models/guests/parties.js';
import { startPhone } from '../support/dietaryPhone.js';
import { createReferee } from '../support/dietaryReferee.js';
import { ids } from '../support/sampleResort.js';
import { startResort } from '../support/startResort.js';

const someNeed = fc.constantFrom('allergy_peanuts', 'allergy_milk', 'other:mango', 'vegan');
const change = fc.record({
  toggle: fc.uniqueArray(someNeed, { maxLength: 2 }),
  note: fc.constantFrom('keep', 'keep', 'append', 'replace', 'clear'),
});
const saves = (maxLength) => fc.array(change, { minLength: 1, maxLength });
const phone = fc.nat(1);
const stepOf = (weight, names, fields) => ({
  weight,
  arbitrary: fc.record({ does: fc.constantFrom(...names), ...fields }),
});
const step = fc.oneof(
  stepOf(3, ['edit', 'editOffline'], { phone, saves: saves(3) }),
  stepOf(2, ['desk'], { saves: saves(1) }),
  stepOf(5, ['reconnect', 'reconnect', 'listen', 'loseRequest', 'loseReply', 'sendAgain'], {
    phone,
  }),
  stepOf(1, ['stepClockBack']),
);
const clockError = fc.constantFrom(0, 0, -HOUR, HOUR, -365 * DAY, 365 * DAY);

/** What the app's form gives once these boxes are toggled and the note is changed. */
function fillForm(person, { toggle, note = 'keep' }, line) {
  const form = formValuesOf(person);
  const [ticked, written] = [needsOf(form), form.dietaryNote];
  return needsFormSchema(person.dietaryNote).parse({
    ...form,
    ...splitNeeds([...without(ticked, toggle), ...without(toggle, ticked)]),
    dietaryNote: { keep: written, append: `${written}\n${line}`.trim(), replace: line, clear: '' }[
      note
    ],
  });
}

/** Plays the steps on Mia's record, checks every write, and returns the record as it ends. */
async function play(steps, clockErrors = [0, 0], tally = { won: 0, lost: 0 }) {
  const resort = await startResort();
  const onServer = () => findPerson(resort.db, { id: ids.mia });
  const referee = createReferee();
  const phones = [];
  let lineCount = 0;

  const watched = (who, client) => async (method, path, edit) => {
    const before = await onServer();
    const { body: reply } = await client[method](path, edit).expect(200);
    referee.wrote(who, { before, edit, after: await onServer() });
    tally[reply.applied ? 'won' : 'lost'] += 1;
    return reply;
  };

  function edit({ who, onScreen, heard, now }, changes) {
    const values = fillForm(onScreen, changes, `Note ${(lineCount += 1)}`);
    referee.saved(who, { onScreen, heard, values });
    return editOf(onScreen, values, now);
  }

  async function editAtDesk(changes) {
    const record = await onServer();
    const desk = { who: 'front', onScreen: record, heard: record, now: resort.clock.now() };
    const send = watched('front', await resort.as('front'));
    const body = { ...edit(desk, changes), clientId: randomUUID() };
    const { applied } = await send('patch', `/staff/guests/${ids.mia}/dietary`, body);
    assert.ok(applied, 'an edit of the latest record is applied');
  }

  async function take({ does, phone: index, saves: changes }) {
    resort.clock.advance(does === 'stepClockBack' ? -5 * MINUTE : MINUTE);
    if (does === 'stepClockBack') return;
    if (does === 'desk') return editAtDesk(changes[0]);

    const { who, now, ...device } = phones[index];
    if (!changes) return device[does]();
    if (does === 'editOffline') device.disconnect();
    for (const each of changes)
      await device.save(
        edit({ who, onScreen: device.view(), heard: device.heard(), now: now() }, each),
      );
  }

  try {
    for (const [index, who] of ['anna', 'jonas'].entries()) {
      const client = await resort.as(who);
      const now = () => resort.clock.now() + clockErrors[index];
      const device = await startPhone({
        client,
        record: await onServer(),
        now,
        send: watched(who, client),
      });
      phones.push({ who, now, ...device });
    }
    for (const each of steps) await take(each);

    for (const each of phones) {
      each.loseNothing();
      await each.reconnect();
    }
    for (const each of phones) {
      await each.listen();
      assert.deepEqual(dietaryFieldsOf(each.view()), dietaryFieldsOf(await onServer()));
      assert.ok(each.entries().every(({ state }) => state === 'unsettled'));
    }
    assert.deepEqual(referee.faults(), []);
    return await onServer();
  } finally {
    await Promise.all(phones.map((each) => each.close()));
    await resort.stop();
  }
}

test('two phones and the desk converge, and only someone who meant to removes a fact', async () => {
  const tally = { won: 0, lost: 0 };
  const scenario = fc.asyncProperty(
    fc.array(step, { maxLength: 30, size: 'max' }),
    fc.tuple(clockError, clockError),
    async (steps, clockErrors) => {
      await play(steps, clockErrors, tally);
    },
  );
  await fc.assert(scenario, { seed: 20270310, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) });
  assert.ok(tally.won > 50 && tally.lost > 20, 'edits both won and lost');
});

const toggles = (...lists) => lists.map((toggle) => ({ toggle }));
const anna = (does, ...lists) => ({ does, phone: 0, saves: lists[0] && toggles(...lists) });
const deskTicksMilk = { does: 'desk', saves: toggles(['allergy_milk']) };
const tickMilk = anna('edit', ['allergy_milk']);
const swapForDairyFree = anna('editOffline', ['allergy_milk', 'dairy_free']);

for (const trouble of ['disconnect', 'loseRequest', 'loseReply']) {
  test(`${trouble}: a phone that undoes its own tick leaves the desk’s`, async () => {
    const { dietary } = await play([anna(trouble), deskTicksMilk, tickMilk, swapForDairyFree]);
    assert.deepEqual(dietary, ['allergy_peanuts', 'allergy_milk', 'dairy_free']);
  });

  test(`${trouble}: a tick that nobody else made is undone`, async () => {
    const { dietary } = await play([anna(trouble), tickMilk, swapForDairyFree]);
    assert.deepEqual(dietary, ['allergy_peanuts', 'dairy_free']);
  });

  test(`${trouble}: a save that only undoes a tick is not taken for an empty one`, async () => {
    const { dietary } = await play([
      anna(trouble),
      tickMilk,
      anna('editOffline', ['allergy_milk']),
    ]);
    assert.deepEqual(dietary, ['allergy_peanuts']);
  });
}

test('a mistake is never sent again without its correction', async () => {
  const { dietary } = await play([
    anna('editOffline', ['allergy_tree_nuts', 'allergy_peanuts'], ['allergy_peanuts']),
    { does: 'edit', phone: 1, saves: toggles(['vegan']) },
    anna('reconnect'),
    anna('sendAgain'),
  ]);
  assert.deepEqual(dietary, ['allergy_peanuts', 'vegan', 'allergy_tree_nuts']);
});

test('an allergy added after the server’s clock stepped back is applied', async () => {
  const { dietary } = await play([anna('edit', ['vegan']), { does: 'stepClockBack' }, tickMilk]);
  assert.deepEqual(dietary, ['allergy_peanuts', 'vegan', 'allergy_milk']);
});
