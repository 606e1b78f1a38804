import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { LANGUAGE_CODES } from '@concierge/rules/languages';
import { matcherFor, searchTextOf } from '@concierge/rules/menu/search';
import { contactSchema } from '@concierge/rules/signIn';
import { inLanguage } from '@concierge/rules/translations';

import { ids, sampleResort } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const COCONUT = `/staff/menu-items/${ids.coconut}`;
const JAPANESE = { ja: { name: 'ヤングココナッツのライチ添え' } };

const menuOf = async (client) => (await client.get('/menu').expect(200)).body;
const coconutOf = async (client) =>
  (await menuOf(client)).items.find(({ id }) => id === ids.coconut);
const glossaryOf = async (guest) =>
  new Map((await guest.get('/translations?language=ja').expect(200)).body.texts);

async function translatedResort(t) {
  const resort = await resortFor(t);
  const [admin, anna, kitchen] = await Promise.all(
    ['admin', 'anna', 'kitchen'].map((who) => resort.as(who)),
  );
  const { body } = await admin.patch(COCONUT, { translations: JAPANESE }).expect(200);
  assert.deepEqual(body.translations, JAPANESE);
  return { admin, anna, kitchen, dish: body };
}

test('a resort file’s translations reach guests, on every kind of record', async (t) => {
  const named = (record) => ({ ...record, translations: { de: { name: `DE ${record.name}` } } });
  const file = sampleResort();
  const resort = await resortFor(t, {
    ...file,
    outlets: file.outlets.map(named),
    resources: file.resources.map(named),
    menuItems: file.menuItems.map((dish) => ({
      ...named(dish),
      modifiers: dish.modifiers?.map((group) => ({
        ...named(group),
        options: group.options.map(named),
      })),
    })),
  });
  const anna = await resort.as('anna');
  const { outlets, items } = await menuOf(anna);
  const groups = items.flatMap((item) => item.modifiers);
  const { treatments } = (await anna.get('/treatments')).body;
  for (const records of [outlets, items, groups, groups[0].options, treatments]) {
    assert.ok(records.length > 0);
    for (const { name, translations } of records) assert.equal(translations.de.name, `DE ${name}`);
  }
});

test('what is not translated falls back, and search finds either name', async (t) => {
  const { anna, dish } = await translatedResort(t);
  const fetched = await coconutOf(anna);
  assert.equal(inLanguage('menuItems', fetched, 'ru').name, dish.name);

  const read = inLanguage('menuItems', fetched, 'ja');
  assert.deepEqual([read.name, read.section], [JAPANESE.ja.name, dish.section]);
  for (const typed of ['ここなっつ', dish.name]) assert.ok(matcherFor(typed)(searchTextOf(read)));
});

test('a reworded text loses its translation, which an earlier order can still use', async (t) => {
  const { admin, anna, dish } = await translatedResort(t);
  await admin.patch(COCONUT, { name: 'Coconut with peanuts', translations: JAPANESE }).expect(200);

  assert.equal((await coconutOf(anna)).translations, undefined);
  assert.equal((await glossaryOf(anna)).get(dish.name), JAPANESE.ja.name);
  const { languages } = (await admin.get('/staff/translations')).body;
  assert.equal(languages.find(({ language }) => language === 'ja').outdated, 1);

  await admin.patch(COCONUT, { translations: JAPANESE }).expect(200);
  assert.deepEqual((await coconutOf(anna)).translations, JAPANESE);
});

test('other edits keep translations, and only an admin changes or clears them', async (t) => {
  const { admin, anna, kitchen } = await translatedResort(t);
  await kitchen.patch(COCONUT, { available: false, translations: JAPANESE }).expect(200);
  await kitchen.patch(COCONUT, { translations: {} }).expect(403);
  await admin.patch(COCONUT, { priceIdr: 1000 }).expect(200);
  await admin.patch(COCONUT, { translations: { xx: { name: 'No' } } }).expect(400);
  assert.deepEqual((await coconutOf(anna)).translations, JAPANESE);

  await admin.patch(COCONUT, { translations: {} }).expect(200);
  assert.equal((await coconutOf(anna)).translations, undefined);
});

test('an allergy typed in Japanese is found in the translation, and the kitchen gets the original', async (t) => {
  const { anna, kitchen, dish } = await translatedResort(t);
  const needs = {
    dietary: [],
    otherAllergies: ['ライチ'],
    dietaryUpdatedAt: '2027-03-10T03:00:00Z',
  };
  await anna.patch('/guest/dietary', needs).expect(200);
  const order = {
    clientId: randomUUID(),
    destinationType: 'villa',
    lines: [{ itemId: ids.coconut, qty: 1 }],
  };

  const { body } = await anna.post('/orders', order);
  assert.equal(body.error, 'dietary_conflict');
  await anna.post('/orders', { ...order, acceptedConflicts: body.conflicts }).expect(201);
  const { tickets } = (await kitchen.get('/staff/tickets')).body;
  assert.equal(tickets[0].lines[0].name, dish.name);
});

test('a spot is translated for guests, and its ticket has the original and the guest’s language', async (t) => {
  const { admin, anna, kitchen } = await translatedResort(t);
  const [spot] = (await admin.get('/staff/spots')).body.spots.filter(({ active }) => active);
  const translations = { ja: { label: 'サンベッド', area: 'ビーチ' } };
  await admin.patch(`/staff/spots/${spot.id}`, { translations }).expect(200);
  const glossary = await glossaryOf(anna);
  assert.deepEqual([glossary.get(spot.label), glossary.get(spot.area)], ['サンベッド', 'ビーチ']);

  await anna.patch('/guest/contact', { language: 'ja' }).expect(200);
  const lines = [{ itemId: ids.coconut, qty: 1 }];
  const order = { clientId: randomUUID(), destinationType: 'spot', spotId: spot.id, lines };
  await anna.post('/orders', order).expect(201);
  const [{ destination, guest }] = (await kitchen.get('/staff/tickets')).body.tickets;
  assert.deepEqual([destination.label, guest.language], [spot.label, 'ja']);
});

test('the desk’s form takes a guest whose language is not known', async (t) => {
  const resort = await resortFor(t);
  const { guest } = (await (await resort.as('anna')).get('/me')).body;
  assert.equal(guest.language, null);
  assert.ok(contactSchema.safeParse(guest).success);
});

test('the server keeps a guest’s language, and staff get it with a phrase', async (t) => {
  const resort = await resortFor(t);
  const [anna, desk] = await Promise.all([resort.as('anna'), resort.as('front')]);
  for (const language of LANGUAGE_CODES) {
    await anna.patch('/guest/contact', { language }).expect(200);
    assert.equal((await anna.get('/me')).body.guest.language, language);
  }
  await anna.patch('/guest/contact', { language: 'xx' }).expect(400);
  await anna.patch('/guest/contact', { phone: '123' }).expect(200);

  const message = { department: 'front', body: 'Des serviettes', phrase: { code: 'towels' } };
  await anna.post('/messages', { ...message, clientId: randomUUID() }).expect(201);
  const [thread] = (await desk.get('/staff/threads')).body.threads;
  assert.deepEqual([thread.guestLanguage, thread.lastMessage.phrase], ['fr', message.phrase]);
  const [sent] = (await desk.get(`/threads/${thread.id}/messages`)).body.messages;
  assert.deepEqual(sent.phrase, message.phrase);
});
