import { ALLERGENS, otherNeed, sortNeeds } from '@concierge/rules/dietary/needs';
import { COMMON_OTHER_ALLERGIES, foodsNamedIn } from '@concierge/rules/dietary/otherAllergies';

import { clausesOf } from './foods.js';
import { DIET_WORDS, eachKindOfNut, foodsCalled, NONE } from './foodWords.js';
import { glossary, readParagraphs, wordKey, words } from './text.js';

const NONE_KNOWN = words(
  'none known, no known allergies, no known food allergies, nka, nkfa, no restrictions, no dietary requirements, nothing, tidak ada alergi',
);
const CONDITIONS = glossary([
  ['gluten_free', 'coeliac, celiac, coeliac disease, celiac disease, seliak'],
]);
const DIET_WITHOUT = {
  gluten: 'gluten_free',
  milk: 'dairy_free',
  pork: 'no_pork',
  beef: 'no_beef',
  alcohol: 'no_alcohol',
};

const ALLERGY = /\b(allerg(y|ies|ic)|alergi|anaphyla\w+)\b( to\b|:)?/gi;
const AVOIDS =
  /^(no|avoids?|without|can(no|['’])t (eat|have)|tanpa|bebas|pantang|tidak makan)\b|[\s-]free$|\bintoleran\w*( to\b)?/gi;
const DEGREE = /\b(very|severe(ly)?|mild(ly)?|serious|food|berat|parah|ringan)\b/gi;
const ALLOWS =
  /\b(ok(ay)?|fine|eats|can eat|likes|loves|boleh|suka)\b|\b(not|no|tidak)\b.*\ball?erg/i;
const FEW_WORDS = /^\p{L}{3,20}( \p{L}{1,20})?$/u;

const isNone = (item) => NONE.has(wordKey(item)) || NONE_KNOWN.includes(wordKey(item));

function allergyTo(food) {
  if (ALLERGENS.includes(food)) return `allergy_${food}`;
  return COMMON_OTHER_ALLERGIES.includes(food) ? otherNeed(food) : DIET_WITHOUT[food];
}

const needsFor = (foods, toNeed) => eachKindOfNut(foods).flatMap((food) => toNeed(food) ?? []);

/** An item's `needs`. It `isPlain` if they say all that it does. */
function readItem(item, isBesideAllowed) {
  const key = wordKey(item);
  if (isNone(item)) return { needs: [], isPlain: true };
  if (DIET_WORDS.has(key)) return { needs: [DIET_WORDS.get(key)], isPlain: true };
  if (CONDITIONS.has(key)) return { needs: [CONDITIONS.get(key)] };

  const unallergic = item.replace(ALLERGY, '');
  const isAllergy = unallergic !== item;
  const isAvoided = item.search(AVOIDS) >= 0;
  if (ALLOWS.test(item) || (isBesideAllowed && !isAllergy && !isAvoided)) return { needs: [] };

  const food = unallergic.replace(AVOIDS, '').replace(DEGREE, '').trim();
  const foods = foodsCalled(food) ?? (isAllergy || isAvoided ? foodsNamedIn(food) : []);
  if (isAllergy && foods.length === 0 && FEW_WORDS.test(food))
    return { needs: [otherNeed(food.toLowerCase())] };

  const asDiet = (each) => DIET_WITHOUT[each] ?? allergyTo(each);
  const needs = needsFor(foods, isAvoided && !isAllergy ? asDiet : allergyTo);
  const isTicked = needs.length > 0 && needs.every((need) => need.startsWith('allergy_'));
  return { needs, isPlain: isTicked && Boolean(foodsCalled(unallergic)) };
}

/**
 * A guest's `needs`, where a food's bare name is an allergy to it. A cell that says any more than
 * those can, such as "severe" or "kosher", is also kept word for word as the `note`.
 */
export function readNeeds(cell) {
  const items = clausesOf(cell)
    .flat()
    .flatMap((phrase) => {
      const hasAllowed = phrase.some((item) => ALLOWS.test(item));
      return phrase.map((item) => readItem(item, hasAllowed));
    });
  return {
    needs: sortNeeds(items.flatMap(({ needs }) => needs)),
    note: items.every(({ isPlain }) => isPlain) ? undefined : readParagraphs(cell).trim(),
  };
}
