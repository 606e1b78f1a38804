import {
  ALLERGEN_WORDS,
  OTHER_FOOD_NAMES,
  OTHER_FOOD_PRODUCTS,
} from '@concierge/rules/dietary/foodWords';

import { glossary, wordKey, words } from './text.js';

const INGREDIENT_WORDS = {
  en: {
    pork: 'pork, bacon, ham',
    beef: 'beef',
    meat: 'meat, chicken, duck, lamb',
    alcohol: 'alcohol',
  },
  id: {
    pork: 'babi, daging babi',
    beef: 'sapi, daging sapi',
    meat: 'daging, ayam, bebek, kambing',
    alcohol: 'alkohol',
  },
};

const FOODS = new Map();
for (const byLanguage of [ALLERGEN_WORDS, INGREDIENT_WORDS, OTHER_FOOD_NAMES, OTHER_FOOD_PRODUCTS])
  for (const [food, list] of Object.values(byLanguage).flatMap(Object.entries))
    for (const word of words(list)) FOODS.set(word, [...(FOODS.get(word) ?? []), food]);

const WHOLE_ALLERGENS = words(
  'gluten, cereal, cereals containing gluten, cereals with gluten, serealia, crustacean, crustacea, krustasea, shellfish, kerang-kerangan, seafood, makanan laut, hasil laut, egg, telur, telor, fish, ikan, peanut, groundnut, kacang tanah, soy, soya, soybean, soya bean, kedelai, kedele, kacang kedelai, milk, dairy, dairy product, susu, produk susu, tree nut, kacang pohon, nut, kacang, kacang-kacangan, celery, seledri, mustard, moster, mostar, mustar, sesame, sesame seed, wijen, biji wijen, sulphite, sulfite, sulphur, sulfur, sulphur dioxide, sulfur dioxide, sulfit, sulfur dioksida, belerang dioksida, lupin, lupine, mollusc, mollusk, moluska',
);

function withSingulars(word) {
  const key = wordKey(word);
  return [key, key.replace(/s$/, ''), key.replace(/es$/, ''), key.replace(/ies$/, 'y')];
}

/** The foods that a word means, if it is known. One that covers several means all of them. */
export const foodsCalled = (word) => FOODS.get(withSingulars(word).find((key) => FOODS.has(key)));

/** True of "crustaceans" but not of "prawns": a dish without prawns may still have crab. */
export const namesWholeAllergen = (word) =>
  withSingulars(word).some((key) => WHOLE_ALLERGENS.includes(key));

export const eachKindOfNut = (foods) =>
  foods.flatMap((food) => (food === 'nuts' ? ['peanuts', 'tree_nuts'] : food));

export const DIET_WORDS = glossary([
  ['vegan', 'vegan'],
  ['vegetarian', 'vegetarian, veggie'],
  ['pescatarian', 'pescatarian, pescetarian'],
  ['halal', 'halal'],
  ['no_pork', 'no pork, tanpa babi'],
  ['no_beef', 'no beef, tanpa sapi'],
  ['no_alcohol', 'no alcohol, tanpa alkohol'],
  ['gluten_free', 'gluten free, gf, bebas gluten'],
  ['dairy_free', 'dairy free, df, bebas susu'],
]);

export const NONE = glossary([
  [
    true,
    'none, no, nil, no allergens, allergen free, no allergies, tidak ada, tidak, nihil, tanpa alergen, bebas alergen',
  ],
]);
