import assert from 'node:assert/strict';
import { test } from 'node:test';

import { up as recordWhatWasAccepted } from '../../migrations/14-accepted-conflicts.js';
import { updateRow } from '../../models/rows.js';
import { marksOf, MIA_PEANUTS, setUp } from '../support/conflicts.js';
import { line, placeOrder } from '../support/orders.js';
import { ids } from '../support/sampleResort.js';

const IN_COCONUT = { ...MIA_PEANUTS, itemId: ids.coconut };
const TRACE_IN_COCONUT = { ...IN_COCONUT, traceOnly: true };

test('accepting a trace does not place an order once the dish contains the allergen', async (t) => {
  const { anna, editDish, refusal } = await setUp(t);
  const lines = [line('coconut')];
  await editDish('coconut', { tags: ['may_contain_peanuts'] });
  const acceptedConflicts = await refusal(lines);
  assert.deepEqual(acceptedConflicts, [TRACE_IN_COCONUT]);
  await placeOrder(anna, lines, { acceptedConflicts });

  await editDish('coconut', { tags: ['contains_peanuts'] });
  assert.deepEqual(await refusal(lines, { acceptedConflicts }), [
    { ...IN_COCONUT, wasTrace: true },
  ]);
});

test('a trace that becomes an ingredient is unconfirmed until the guest accepts that', async (t) => {
  const { anna, card, acknowledge, editDish, questions, accept } = await setUp(t);
  await editDish('coconut', { tags: ['may_contain_peanuts'] });
  const order = await placeOrder(anna, [line('coconut')], { acceptedConflicts: [IN_COCONUT] });
  assert.deepEqual(await questions(order), []);

  await editDish('coconut', { tags: ['contains_peanuts'] });
  await acknowledge(await card()).expect(200);
  await accept(order, [TRACE_IN_COCONUT]).expect(409);
  assert.deepEqual(marksOf(await card()), [[['allergy_peanuts', 'conflict', false]]]);
  assert.deepEqual(await questions(order), [{ ...IN_COCONUT, wasTrace: true }]);

  const { version } = (await accept(order, [IN_COCONUT]).expect(200)).body;
  assert.equal((await accept(order, [IN_COCONUT]).expect(200)).body.version, version);
  assert.deepEqual(marksOf(await card()), [[['allergy_peanuts', 'conflict', true]]]);

  await editDish('coconut', { tags: ['may_contain_peanuts'] });
  assert.deepEqual(await questions(order), []);
});

test('a ticket that 1.1.0 stored keeps its confirmations, each for what the guest saw', async (t) => {
  const { resort, anna, card, editDish, questions } = await setUp(t);
  const inLassi = { ...MIA_PEANUTS, itemId: ids.lassi };
  await editDish('coconut', { tags: ['may_contain_peanuts'] });
  await editDish('lassi', { tags: ['contains_nuts'] });
  const order = await placeOrder(anna, [line('coconut'), line('lassi')], {
    acceptedConflicts: [IN_COCONUT, inLassi],
  });
  const [coconut, lassi] = order.lines.map(({ id }) => id);
  const dietarySeen = {
    people: {
      [ids.mia]: { name: 'Mia Müller', needs: ['allergy_peanuts'], note: null, reported: [] },
    },
    dishes: {
      [coconut]: { tags: ['may_contain_peanuts'], reviewed: true },
      [lassi]: { tags: ['contains_nuts'], reviewed: true },
    },
    confirmed: [coconut, lassi].map((id) => `${id} ${ids.mia} allergy_peanuts`),
  };
  await resort.ctx.database.write(async (db) => {
    await updateRow(db, 'tickets', order.tickets[0].id, { dietarySeen });
    await recordWhatWasAccepted(db);
  });
  assert.deepEqual([(await card()).dietaryAlert, await questions(order)], [null, []]);

  await editDish('coconut', { tags: ['contains_peanuts'] });
  assert.deepEqual(await questions(order), [{ ...IN_COCONUT, wasTrace: true }]);
});
