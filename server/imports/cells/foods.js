import { ALLERGENS } from '@concierge/rules/dietary/needs';

import { BadCell } from '../findings.js';
import { DIET_WORDS, eachKindOfNut, foodsCalled, NONE } from './foodWords.js';
import { readParagraphs, wordKey } from './text.js';

const BETWEEN_CLAUSES = /[;\n.|()]/;
const BETWEEN_PHRASES = /[,•、，]|\s-\s/;
const BETWEEN_ITEMS = /[/&+]|(?:^|\s)(?:and|or|dan|atau)\s/i;
const ALLERGY = /^(allergy|allergic to|alergi)\b:?|\ballergy$/i;

const partsOf = (text, separator) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** Clauses of phrases of items: "egg, soy and milk; nuts" is `[[[egg], [soy, milk]], [[nuts]]]`. */
export const clausesOf = (cell) =>
  partsOf(readParagraphs(cell).replaceAll('_', ' '), BETWEEN_CLAUSES).map((clause) =>
    partsOf(clause, BETWEEN_PHRASES).map((phrase) => partsOf(phrase, BETWEEN_ITEMS)),
  );

/** A guest's needs. An allergen's bare name is taken as an allergy to it. */
export const readNeeds = (cell) =>
  clausesOf(cell)
    .flat(2)
    .filter((item) => !NONE.has(wordKey(item)))
    .flatMap((item) => {
      if (DIET_WORDS.has(wordKey(item))) return DIET_WORDS.get(wordKey(item));
      const foods = eachKindOfNut(foodsCalled(item.replace(ALLERGY, '')) ?? [item]);
      if (!foods.every((food) => ALLERGENS.includes(food)))
        throw new BadCell('unknown_food', { value: item });
      return foods.map((food) => `allergy_${food}`);
    });
