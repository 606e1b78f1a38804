import assert from 'node:assert/strict';
import { test } from 'node:test';

import { marksOf, MIA_PEANUTS, peanutSatay, setUp } from '../support/conflicts.js';
import {
  advanceTo,
  line,
  orderBody,
  placeOrder,
  setStatus,
  voidTicket,
} from '../support/orders.js';
import { at, ids, sampleResort } from '../support/sampleResort.js';
import { actionsOn } from '../support/staffActions.js';

test('an allergy conflict needs each confirmation, checked against the current record', async (t) => {
  const { anna, card, setNeeds } = await setUp(t);
  const lines = [peanutSatay(), line('lassi')];
  const refused = await anna.post('/orders', orderBody(lines)).expect(409);
  assert.deepEqual(
    [refused.body.error, refused.body.conflicts],
    ['dietary_conflict', [MIA_PEANUTS]],
  );

  await setNeeds('jonas', ['allergy_milk']);
  const stale = orderBody(lines, { acceptedConflicts: [MIA_PEANUTS] });
  const { conflicts } = (await anna.post('/orders', stale).expect(409)).body;
  assert.deepEqual(conflicts, [
    MIA_PEANUTS,
    { itemId: ids.lassi, guestId: ids.jonas, need: 'allergy_milk' },
  ]);
  assert.equal(await card(), undefined);

  await anna.post('/orders', { ...stale, acceptedConflicts: conflicts }).expect(201);
});

test('a line for one person is checked against that person, who must be on the stay', async (t) => {
  const { anna, card } = await setUp(t);
  await anna.post('/orders', orderBody([peanutSatay({ forGuestId: ids.mia })])).expect(409);
  await anna.post('/orders', orderBody([peanutSatay({ forGuestId: ids.ren })])).expect(400);
  await placeOrder(anna, [peanutSatay({ forGuestId: ids.jonas })]);
  const { lines, party } = await card();
  assert.deepEqual([lines[0].flags, party[2].dietary], [[], ['allergy_peanuts']]);
});

test('diets and unknowns are marked on the card, and do not block', async (t) => {
  const { anna, card, setNeeds } = await setUp(t);
  await setNeeds('anna', ['gluten_free']);
  await placeOrder(anna, [line('nasiGoreng'), line('papayaSalad'), peanutSatay()], {
    acceptedConflicts: [MIA_PEANUTS],
  });
  assert.deepEqual(marksOf(await card()), [
    [['gluten_free', 'conflict', false]],
    [
      ['allergy_peanuts', 'unknown', false],
      ['gluten_free', 'unknown', false],
    ],
    [['allergy_peanuts', 'conflict', true]],
  ]);
  assert.equal((await card()).dietaryAlert, null);
});

test('a change stops the ticket until the version on screen is acknowledged', async (t) => {
  const { resort, anna, cook, card, acknowledge, setNeeds } = await setUp(t);
  const inAdvance = { itemId: ids.nasiGoreng, guestId: ids.anna, need: 'allergy_soy' };
  await placeOrder(anna, [line('nasiGoreng')], { acceptedConflicts: [inAdvance] });
  await advanceTo(cook, await card(), 'preparing');

  await setNeeds('anna', ['allergy_soy']);
  const onScreen = await card();
  assert.deepEqual(onScreen.dietaryAlert.people[0].added, ['allergy_soy']);
  assert.deepEqual(marksOf(onScreen), [[['allergy_soy', 'conflict', false]]]);
  const stopped = await setStatus(cook, onScreen, 'on_the_way').expect(409);
  assert.equal(stopped.body.error, 'dietary_alert');

  await setNeeds('mia', ['allergy_peanuts'], { dietaryNote: 'Also kiwi' });
  await acknowledge(onScreen).expect(409);
  await setStatus(cook, onScreen, 'on_the_way').expect(409);

  await acknowledge(await card()).expect(200);
  await setStatus(cook, onScreen, 'on_the_way').expect(200);
  assert.deepEqual(await actionsOn(resort, onScreen.id), [[ids.kitchen, 'ticket.acknowledge', {}]]);
});

test('a change to a chosen option’s allergens raises the alert; any other edit does not', async (t) => {
  const { anna, cook, card } = await setUp(t);
  await placeOrder(anna, [line('satay', 1, ['sambal'])]);
  const retag = (option, tags) =>
    cook
      .patch(`/staff/menu-items/${ids.satay}`, { options: [{ id: ids[option], tags }] })
      .expect(200);

  await retag('peanutSauce', ['contains_nuts']);
  await cook.patch(`/staff/menu-items/${ids.satay}`, { available: false }).expect(200);
  assert.equal((await card()).dietaryAlert, null);

  await retag('sambal', ['may_contain_peanuts']);
  const alerted = await card();
  assert.deepEqual(alerted.dietaryAlert.dishes[0].added, ['may_contain_peanuts']);
  assert.deepEqual(marksOf(alerted), [[['allergy_peanuts', 'conflict', false]]]);
});

test('an option that leaves the menu keeps its allergens on an open ticket', async (t) => {
  const { resort, anna, card, acknowledge } = await setUp(t);
  await placeOrder(anna, [peanutSatay()], { acceptedConflicts: [MIA_PEANUTS] });
  const [sauce] = sampleResort().menuItems[1].modifiers;
  const modifiers = [{ ...sauce, options: sauce.options.slice(1) }];
  await (
    await resort.as('admin')
  )
    .patch(`/staff/menu-items/${ids.satay}`, { modifiers })
    .expect(200);

  await acknowledge(await card()).expect(200);
  assert.deepEqual(marksOf(await card()), [[['allergy_peanuts', 'conflict', true]]]);
});

test('a losing edit’s allergy reaches the card as reported, with an alert', async (t) => {
  const { anna, card, setNeeds } = await setUp(t);
  await setNeeds('anna', ['halal']);
  await placeOrder(anna, [line('lassi')]);
  await setNeeds('anna', ['allergy_milk'], { dietaryUpdatedAt: at(0, '09:00') });

  const { party, lines, dietaryAlert } = await card();
  assert.deepEqual(party[0].unconfirmed.allergies, ['allergy_milk']);
  assert.equal(dietaryAlert.people[0].reportChanged, true);
  assert.deepEqual([lines[0].flags[0].status, lines[0].flags[0].unconfirmed], ['conflict', true]);
});

test('saving the same needs, adding someone with none or voiding a line raises no alert', async (t) => {
  const { anna, cook, card, setNeeds } = await setUp(t);
  const order = await placeOrder(anna, [line('nasiGoreng'), line('papayaSalad')]);
  await setNeeds('mia', ['allergy_peanuts']);
  await anna.post('/party', { clientId: ids.anyClient, name: 'Leo' }).expect(201);
  await voidTicket(cook, await card(), { lineId: order.lines[0].id }).expect(200);
  assert.equal((await card()).dietaryAlert, null);
});

test('another department hears of a change while it has the party’s ticket', async (t) => {
  const file = sampleResort();
  file.outlets[1].department = 'spa';
  const { resort, anna, setNeeds } = await setUp(t, file);
  const spa = await (await resort.as('spa')).socket();
  await setNeeds('anna', ['vegan']);
  await placeOrder(anna, [line('coconut')]);
  await setNeeds('anna', ['halal']);
  assert.deepEqual((await spa.next('guest.dietary')).data.dietary, ['halal']);
});

const MIA_MANGO = { itemId: ids.lassi, guestId: ids.mia, need: 'other:mango' };

test('an allergy outside the fourteen alerts the board and needs the same confirmation', async (t) => {
  const { anna, card, setNeeds, refusal, questions, accept } = await setUp(t);
  const order = await placeOrder(anna, [line('lassi'), line('coconut')]);
  await setNeeds('mia', ['allergy_peanuts'], { otherAllergies: ['mango'] });
  const { people, dishes } = (await card()).dietaryAlert;
  assert.deepEqual([people[0].added, dishes], [['other:mango'], []]);
  assert.deepEqual(await questions(order), [MIA_MANGO]);

  await accept(order, [MIA_MANGO]).expect(200);
  assert.deepEqual(marksOf(await card()), [
    [['other:mango', 'conflict', true]],
    [['other:mango', 'unknown', false]],
  ]);
  assert.deepEqual(await refusal([line('lassi')]), [MIA_MANGO]);
  await placeOrder(anna, [line('lassi')], { acceptedConflicts: [MIA_MANGO] });
});

test('new words on an ordered dish alert when they name an allergy, and old ones still count', async (t) => {
  const { anna, card, setNeeds, editDish } = await setUp(t);
  await setNeeds('mia', [], { otherAllergies: ['mango'] });
  await placeOrder(anna, [line('lassi'), line('coconut')], { acceptedConflicts: [MIA_MANGO] });
  await editDish('lassi', { name: 'House lassi', description: 'Chilled' });
  await editDish('coconut', { description: 'With diced mango' });

  const changed = await card();
  assert.deepEqual(
    changed.dietaryAlert.dishes.flatMap(({ mentioned }) => mentioned),
    ['other:mango'],
  );
  assert.deepEqual(marksOf(changed), [
    [['other:mango', 'conflict', true]],
    [['other:mango', 'conflict', false]],
  ]);
});

test('an allergy that is only reported needs the usual confirmation', async (t) => {
  const { anna, card, setNeeds, refusal } = await setUp(t);
  await setNeeds('anna', []);
  await setNeeds('anna', ['allergy_milk'], { dietaryUpdatedAt: at(0, '09:00') });
  const acceptedConflicts = await refusal([line('lassi')]);
  assert.deepEqual(acceptedConflicts, [
    { itemId: ids.lassi, guestId: ids.anna, need: 'allergy_milk' },
  ]);

  await placeOrder(anna, [line('lassi')], { acceptedConflicts });
  const [flag] = (await card()).lines[0].flags;
  assert.deepEqual([flag.unconfirmed, flag.confirmed], [true, true]);
});

test('someone taken off the stay is shown as gone, with their allergy', async (t) => {
  const { resort, anna, card } = await setUp(t);
  await placeOrder(anna, [line('coconut')]);
  const { party } = await card();
  const guests = party.filter(({ id }) => id !== ids.mia).map(({ id, name }) => ({ id, name }));
  const desk = await resort.as('front');
  await desk.patch(`/staff/reservations/${party[0].reservationId}`, { guests }).expect(200);

  const [{ guestId, removed, leftWith }] = (await card()).dietaryAlert.people;
  assert.deepEqual([guestId, removed, leftWith.needs], [ids.mia, [], ['allergy_peanuts']]);
});

test('a dish’s change stops a ticket only while its party has needs, a note included', async (t) => {
  const { anna, cook, card, setNeeds, editDish } = await setUp(t);
  await setNeeds('mia', [], { dietaryNote: null });
  await placeOrder(anna, [line('coconut')]);
  await editDish('coconut', { tags: ['contains_peanuts'] });
  await setStatus(cook, await card(), 'accepted').expect(200);

  await setNeeds('mia', [], { dietaryNote: 'No nuts, please' });
  assert.deepEqual((await card()).dietaryAlert.dishes[0].added, ['contains_peanuts']);
});
