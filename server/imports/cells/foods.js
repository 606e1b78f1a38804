import { ALLERGENS, CLAIMS, foodOf, INGREDIENTS } from '@concierge/rules/dietary';

import { BadCell } from '../findings.js';
import { DIET_WORDS, FOODS, NONE } from './foodWords.js';
import { readParagraphs, wordKey } from './text.js';

const BETWEEN_CLAUSES = /[;\n.|()]/;
const BETWEEN_ITEMS = /[,/&+•、，]|\s(?:and|or|dan|atau|-)\s/i;
const TRACE = /^(may contain( traces of)?|traces?( of)?|(mungkin|dapat) mengandung)\b:?/i;
const CONTAINS = /^(contains?|mengandung)\b:?/i;
const ALLERGY = /^(allergy|allergic to|alergi)\b:?|\ballergy$/i;

const spaced = (text) => text.replaceAll('_', ' ').trim();

const clausesOf = (cell) =>
  readParagraphs(cell)
    .split(BETWEEN_CLAUSES)
    .map((clause) => clause.split(BETWEEN_ITEMS).map(spaced).filter(Boolean));

function foodsNamed(word) {
  const key = wordKey(word);
  const foods = FOODS.get(key) ?? FOODS.get(key.replace(/s$/, ''));
  if (!foods) throw new BadCell('unknown_food', { value: word.trim() });
  return foods;
}

const eachKindOfNut = (foods) =>
  foods.flatMap((food) => (food === 'nuts' ? ['peanuts', 'tree_nuts'] : food));

const asTraces = (foods) =>
  eachKindOfNut(foods).map(
    (food) => `${ALLERGENS.includes(food) ? 'may_contain' : 'contains'}_${food}`,
  );

export const isAllergenTag = (tag) => !CLAIMS.includes(tag) && !INGREDIENTS.includes(foodOf(tag));

/** `{tags, statesAllergens}`. "Vegan" alone says nothing of allergens; "none" does. */
export function readDishTags(cell, { areTraces = false } = {}) {
  const tags = new Set();
  let saysNone = false;

  for (const clause of clausesOf(cell)) {
    // "May contain" holds for the rest of its clause.
    let isTrace = areTraces;
    for (const item of clause) {
      if (TRACE.test(item)) isTrace = true;
      if (CONTAINS.test(item)) isTrace = false;
      const word = item.replace(TRACE, '').replace(CONTAINS, '');
      const diet = DIET_WORDS.get(wordKey(word));

      if (NONE.has(wordKey(word))) saysNone = true;
      else if (CLAIMS.includes(diet)) tags.add(diet);
      else {
        const foods = foodsNamed(word || item);
        for (const tag of isTrace ? asTraces(foods) : foods.map((food) => `contains_${food}`))
          tags.add(tag);
      }
    }
  }

  const namesAllergen = [...tags].some(isAllergenTag);
  if (saysNone && [...tags].some((tag) => isAllergenTag(tag) && tag.startsWith('contains')))
    throw new BadCell('none_and_some');
  return { tags: [...tags].sort(), statesAllergens: saysNone || namesAllergen };
}

/** A guest's needs. An allergen's bare name is taken as an allergy to it. */
export const readNeeds = (cell) =>
  clausesOf(cell)
    .flat()
    .filter((item) => !NONE.has(wordKey(item)))
    .flatMap((item) => {
      if (DIET_WORDS.has(wordKey(item))) return DIET_WORDS.get(wordKey(item));
      const foods = eachKindOfNut(foodsNamed(item.replace(ALLERGY, '')));
      if (!foods.every((food) => ALLERGENS.includes(food)))
        throw new BadCell('unknown_food', { value: item });
      return foods.map((food) => `allergy_${food}`);
    });
