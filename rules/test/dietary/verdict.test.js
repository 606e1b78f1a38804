import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALLERGENS, CLAIMS, DISH_TAGS, findContradiction, NEEDS } from '../../dietary/needs.js';
import {
  allergyConflicts,
  claimsOf,
  conflictsAhead,
  flagsFor,
  serving,
  verdict,
} from '../../dietary/verdict.js';

const item = (tags, allergensReviewed = true) => ({
  id: 'dish',
  tags,
  allergensReviewed,
  modifiers: [
    {
      min: 1,
      options: [
        { id: 'egg', name: 'Fried egg', tags: ['contains_eggs'] },
        { id: 'sauce', name: 'Peanut sauce', tags: ['contains_peanuts'] },
        { id: 'tofu', name: 'Tofu', tags: ['vegan'] },
      ],
    },
  ],
});
const statusOf = (need, dish, optionIds) =>
  verdict({ dietary: [need] }, serving(dish, optionIds)).status;
const containing = (foods) => foods.split(' ').map((food) => `contains_${food}`);

/** For each need: the tags that conflict, the claims that vouch for it, and a plain reviewed dish. */
const TABLE = {
  ...Object.fromEntries(
    ALLERGENS.map((x) => [`allergy_${x}`, [[`contains_${x}`, `may_contain_${x}`], [], 'fine']]),
  ),
  allergy_peanuts: [[...containing('peanuts nuts'), 'may_contain_peanuts'], [], 'fine'],
  allergy_tree_nuts: [[...containing('tree_nuts nuts'), 'may_contain_tree_nuts'], [], 'fine'],
  gluten_free: [['contains_gluten', 'may_contain_gluten'], [], 'fine'],
  dairy_free: [['contains_milk', 'may_contain_milk'], [], 'fine'],
  vegan: [containing('meat pork beef fish crustaceans molluscs eggs milk'), ['vegan'], 'unknown'],
  vegetarian: [
    containing('meat pork beef fish crustaceans molluscs'),
    ['vegan', 'vegetarian'],
    'unknown',
  ],
  halal: [containing('pork alcohol'), ['halal'], 'unknown'],
  pescatarian: [containing('meat pork beef'), ['vegan', 'vegetarian'], 'fine'],
  no_pork: [containing('pork'), ['vegan', 'vegetarian', 'halal'], 'fine'],
  no_beef: [containing('beef'), ['vegan', 'vegetarian'], 'fine'],
  no_alcohol: [containing('alcohol'), ['halal'], 'fine'],
};

for (const need of NEEDS) {
  test(`${need} against every tag, reviewed or not`, () => {
    const [conflicts, vouchers, plain] = TABLE[need];
    assert.equal(statusOf(need, item([])), plain);
    assert.equal(statusOf(need, item([], false)), 'unknown');
    for (const tag of DISH_TAGS) {
      const decided = (conflicts.includes(tag) && 'conflict') || (vouchers.includes(tag) && 'fine');
      assert.equal(statusOf(need, item([tag])), decided || plain, tag);
      assert.equal(statusOf(need, item([tag], false)), decided || 'unknown', `unreviewed ${tag}`);
    }
  });
}

test('someone with no needs can eat anything', () => {
  assert.equal(verdict({ dietary: [] }, serving(item(['contains_nuts'], false))).status, 'fine');
});

test('a vegan dish with added egg is vegetarian, not vegan', () => {
  const dish = item(['vegan', 'gluten_free']);
  assert.equal(statusOf('vegan', dish, ['egg']), 'conflict');
  assert.equal(statusOf('vegetarian', dish, ['egg']), 'fine');
  assert.deepEqual(claimsOf(serving(dish)), ['vegan', 'gluten_free']);
  assert.deepEqual(claimsOf(serving(dish, ['egg'])), ['gluten_free']);
});

const withOptions = (tags, ...optionTags) => {
  const options = optionTags.map((each, id) => ({ id, name: 'Extra', tags: each }));
  return [{ ...item(tags), modifiers: [{ options }] }, options.map(({ id }) => id)];
};

test('a halal dish stays halal only if each meat added to it is marked halal', () => {
  const halalWith = (...options) =>
    statusOf('halal', ...withOptions(['halal', 'contains_meat'], ...options));
  assert.equal(halalWith(['contains_meat']), 'unknown');
  assert.equal(halalWith(['contains_beef']), 'unknown');
  assert.equal(halalWith(['contains_meat', 'halal'], ['contains_beef']), 'unknown');
  assert.equal(halalWith(['contains_meat', 'halal']), 'fine');
  assert.equal(halalWith(['contains_eggs'], []), 'fine');
  assert.equal(halalWith(['contains_pork']), 'conflict');
  assert.deepEqual(claimsOf(serving(...withOptions(['halal'], ['contains_meat']))), []);
});

test('a vegan dish is only vegetarian with an option that is only vegetarian', () => {
  const withHoney = withOptions(['vegan'], ['vegetarian']);
  assert.equal(statusOf('vegan', ...withHoney), 'unknown');
  assert.deepEqual(claimsOf(serving(...withHoney)), ['vegetarian']);
  assert.equal(statusOf('vegan', ...withOptions(['vegan'], ['vegan', 'vegetarian'], [])), 'fine');
});

test('no claim outlasts an option that its diet rules out', () => {
  for (const claim of CLAIMS) {
    for (const tag of TABLE[claim][0]) {
      const dish = withOptions([claim], [tag]);
      assert.equal(statusOf(claim, ...dish), 'conflict', `${claim} with ${tag}`);
      assert.deepEqual(claimsOf(serving(...dish)), [], `${claim} with ${tag}`);
    }
  }
});

test('a vegan option does not make its dish vegan', () => {
  assert.equal(statusOf('vegan', item([]), ['tofu']), 'unknown');
});

test('an unreviewed dish shows no allergen claim, nor any claim once it has an option', () => {
  const dish = item(['vegan', 'gluten_free', 'dairy_free'], false);
  assert.deepEqual(claimsOf(serving(dish)), ['vegan']);
  assert.deepEqual(claimsOf(serving(dish, ['tofu'])), []);
});

test('an option that has left the menu is unknown', () => {
  assert.equal(statusOf('allergy_fish', item([]), ['gone']), 'unknown');
});

test('tags that contradict each other are found', () => {
  assert.deepEqual(findContradiction(['contains_milk', 'vegan']), {
    claim: 'vegan',
    tag: 'contains_milk',
  });
  assert.ok(findContradiction(['halal', 'contains_alcohol']));
  assert.ok(findContradiction(['gluten_free', 'may_contain_gluten']));
  assert.equal(findContradiction(['vegan', 'may_contain_milk', 'contains_soy']), undefined);
});

const party = [
  { id: 'anna', name: 'Anna', dietary: ['vegan'], unconfirmed: { allergies: ['allergy_eggs'] } },
  { id: 'mia', name: 'Mia', dietary: ['allergy_peanuts'] },
];

test('flags say what and for whom, allergies first', () => {
  const dish = serving(item([]), ['sauce']);
  assert.deepEqual(flagsFor(party, dish), [
    {
      need: 'allergy_peanuts',
      status: 'conflict',
      tag: 'contains_peanuts',
      optionName: 'Peanut sauce',
      guestId: 'mia',
      name: 'Mia',
    },
    { need: 'vegan', status: 'unknown', guestId: 'anna', name: 'Anna' },
  ]);
  assert.equal(flagsFor(party, dish, 'anna').length, 1);
  assert.equal(flagsFor(party, dish, 'someone who left').length, 2);
});

test('allergies need confirming, reported ones too, each once', () => {
  const line = { item: item([]), optionIds: ['sauce', 'egg'] };
  const annaEggs = { itemId: 'dish', guestId: 'anna', need: 'allergy_eggs' };
  assert.deepEqual(allergyConflicts(party, [line, line]), [
    annaEggs,
    { itemId: 'dish', guestId: 'mia', need: 'allergy_peanuts' },
  ]);
  assert.deepEqual(allergyConflicts(party, [{ ...line, forGuestId: 'anna' }]), [annaEggs]);
});

test('a dish ordered in two ways is asked about as the graver', () => {
  const plain = { item: item(['may_contain_peanuts']), optionIds: [] };
  const sauced = { ...plain, optionIds: ['sauce'] };
  const traces = (lines) => allergyConflicts(party, lines).map(({ traceOnly }) => traceOnly);
  assert.deepEqual(traces([plain]), [true]);
  assert.deepEqual(traces([plain, sauced]), [undefined]);
  assert.deepEqual(traces([sauced, plain]), [undefined]);
});

const findingFor = (entry, dish, optionIds) =>
  verdict({ dietary: [], otherAllergies: [entry] }, serving(dish, optionIds)).findings[0];

test('another allergy conflicts with a dish that names it, and no dish is fine for it', () => {
  for (const words of [
    { name: 'Mango lassi' },
    { description: 'Dengan mangga' },
    { otherIngredients: ['mango'] },
  ]) {
    assert.equal(findingFor('mango', { ...item([]), ...words }).status, 'conflict');
  }
  assert.deepEqual(findingFor('mango', item(['vegan'])), {
    need: 'other:mango',
    status: 'unknown',
    beyondReview: true,
  });
});

test('an option that names another allergy conflicts once chosen, and is flagged before', () => {
  const dish = { ...item([]), modifiers: [{ min: 1, options: [{ id: 'kiwi', name: 'Kiwis' }] }] };
  const diners = [{ id: 'leo', dietary: [], otherAllergies: ['kiwi'] }];
  assert.equal(findingFor('kiwi', dish).status, 'unknown');
  assert.equal(findingFor('kiwi', dish, ['kiwi']).optionName, 'Kiwis');
  assert.equal(conflictsAhead(diners, dish).length, 1);
  assert.equal(conflictsAhead(diners, { ...dish, name: 'Kiwi bowl' }).length, 0);
});

test('a typed food that dishes are marked with is checked against the tags too', () => {
  for (const [entry, tag] of [
    ['Peanuts', 'contains_peanuts'],
    ['severe peanut allergy', 'may_contain_peanuts'],
    ['kacang', 'contains_tree_nuts'],
    ['cashews', 'contains_nuts'],
    ['shellfish', 'contains_molluscs'],
    ['Pork', 'contains_pork'],
    ['red meat (alpha-gal)', 'contains_beef'],
  ]) {
    assert.equal(findingFor(entry, item([tag])).tag, tag);
  }
  const both = item(['may_contain_crustaceans', 'contains_molluscs']);
  assert.equal(findingFor('shellfish', both).tag, 'contains_molluscs');
  const unreviewed = { ...item([]), allergensReviewed: false };
  assert.equal(findingFor('peanuts', unreviewed).beyondReview, false);
});

test('a required choice is flagged for what it may bring, until it is made', () => {
  const needsAhead = (optionIds) =>
    conflictsAhead(party, item([]), optionIds, 'mia').map(({ need }) => need);
  assert.deepEqual(needsAhead([]), ['allergy_peanuts']);
  assert.deepEqual(needsAhead(['tofu']), []);
});
