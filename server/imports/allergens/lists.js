import { ALLERGENS, CLAIMS, foodOf, INGREDIENTS } from '@concierge/rules/dietary/needs';
import { COMMON_OTHER_ALLERGIES } from '@concierge/rules/dietary/otherAllergies';

import { clausesOf } from '../cells/foods.js';
import {
  DIET_WORDS,
  eachKindOfNut,
  foodsCalled,
  namesWholeAllergen,
  NONE,
} from '../cells/foodWords.js';
import { withoutFiller, wordKey } from '../cells/text.js';

// Each holds until the next, or the end of its clause.
const OPENINGS = [
  [
    'absent',
    /^(free (from|of)|does not contain|contains? no|tidak (mengandung|ada)|bebas( dari)?|no|non|without|tanpa)\b[:\s-]*/i,
  ],
  [
    'trace',
    /^((may contains?|contains?) traces?( of)?|may contains?|traces?( of)?|(mungkin|dapat|bisa) mengandung)\b[:\s]*/i,
  ],
  ['present', /^(contains?|mengandung)\b[:\s]*/i],
];
const FREE = /[\s-]free$/i;
const OTHER = /^other\s|\slain(nya)?$/i;
// A question mark, an ellipsis, a footnote's star or a symbol may change the meaning of the word beside it.
const QUALIFIER = /[?？¿*†…]|\.\.|(?![+|])\p{S}/u;

export const isAllergenTag = (tag) => !CLAIMS.includes(tag) && !INGREDIENTS.includes(foodOf(tag));

export const allergensIn = (tags) => eachKindOfNut(tags.filter(isAllergenTag).map(foodOf));

/**
 * What a cell says of a dish: its `tags` and `otherIngredients`, the allergens that are `absent`,
 * those that it `settles` either way, and those that it only `hints` at. It `isDoubtful` if any
 * part was not understood, and `isUnchecked` if the kitchen has yet to check the row.
 */
export const statement = (parts) => ({
  tags: [],
  otherIngredients: [],
  absent: [],
  settles: [],
  hints: [],
  isDoubtful: false,
  isUnchecked: false,
  ...parts,
});

const CLAIM_WITHOUT = { gluten: 'gluten_free', milk: 'dairy_free' };

function addFood(said, word, sense) {
  const foods = foodsCalled(word.replace(OTHER, ''));
  if (!foods) said.isDoubtful = true;
  else if (sense === 'absent') {
    // "Lactose free" may still have milk, and "wheat free" barley.
    if (!namesWholeAllergen(word)) return;
    said.absent.push(...eachKindOfNut(foods));
    said.tags.push(...foods.flatMap((food) => CLAIM_WITHOUT[food] ?? []));
  } else {
    for (const food of sense === 'trace' ? eachKindOfNut(foods) : foods) {
      const isTrace = sense === 'trace' && ALLERGENS.includes(food);
      if (COMMON_OTHER_ALLERGIES.includes(food)) said.otherIngredients.push(food);
      else said.tags.push(`${isTrace ? 'may_contain' : 'contains'}_${food}`);
    }
  }
}

/** Reads a clause into `said`, and tells whether it says "none". */
function readClause(said, phrases, columnSense) {
  let sense = columnSense;
  let opened = '';
  let followsBareFood = false;
  let saysNone = false;

  for (const items of phrases) {
    // In "egg and dairy free", both are absent.
    const lastFree = items.findLastIndex((item) => FREE.test(item) && !NONE.has(wordKey(item)));
    // But "egg, dairy free" and "contains egg and dairy free" can each be read two ways.
    if (lastFree >= 0 && (followsBareFood || (opened && items.length > 1))) said.isDoubtful = true;
    // As can "egg / dairy free / soy".
    if (lastFree > 0 && lastFree < items.length - 1) said.isDoubtful = true;
    // And "no egg, soy", unlike "free from egg, soy".
    let followsBareNo = sense === 'absent' && /^\S+\s*$/.test(opened);

    for (const [index, item] of items.entries()) {
      const isFree = index <= lastFree;
      const diet = DIET_WORDS.get(wordKey(item));
      if (NONE.has(wordKey(item))) saysNone = true;
      else if (CLAIMS.includes(diet) && !/^bebas/i.test(item)) said.tags.push(diet);
      else {
        const [opens, opening] = OPENINGS.find(([, pattern]) => pattern.test(item)) ?? [];
        if (opens) [sense, [opened], followsBareNo] = [opens, item.match(opening), false];
        const word = opens ? item.slice(opened.length) : item.replace(FREE, '');
        if (followsBareNo || (isFree && opens)) said.isDoubtful = true;
        addFood(said, word, isFree && !opens ? 'absent' : sense);
        followsBareFood = !isFree && !opened && sense !== 'absent';
      }
    }
  }
  return saysNone;
}

/**
 * A cell that lists foods, as a `statement`. `sense` is what its column means by a bare name:
 * `present`, `trace` or `absent`. "Vegan" or "egg free" alone does not settle the fourteen; "none" does.
 */
export function readList(cell, sense = 'present') {
  const said = statement({ isDoubtful: QUALIFIER.test(cell) });
  const saysNone = clausesOf(withoutFiller(cell))
    .map((phrases) => readClause(said, phrases, sense))
    .includes(true);

  const allergens = said.tags.filter(isAllergenTag);
  if (saysNone && allergens.some((tag) => tag.startsWith('contains'))) said.isDoubtful = true;
  const settles = saysNone || allergens.length > 0 ? ALLERGENS : [];
  return { ...said, tags: [...new Set(said.tags)].sort(), settles };
}
