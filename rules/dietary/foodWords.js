// What people call foods, by language. A word under several foods means all of them, and of two
// that overlap the longer is meant: "coconut milk" is not milk.

import { de } from './words/de.js';
import { en } from './words/en.js';
import { fr } from './words/fr.js';
import { id } from './words/id.js';
import { ja } from './words/ja.js';
import { ko } from './words/ko.js';
import { ru } from './words/ru.js';
import { zh } from './words/zh.js';

const byLanguage = (list) =>
  Object.fromEntries(
    Object.entries({ en, id, zh, ja, ko, ru, de, fr })
      .filter(([, words]) => words[list])
      .map(([language, words]) => [language, words[list]]),
  );

/** The fourteen allergens, and `nuts`, which may be either kind. */
export const ALLERGEN_WORDS = byLanguage('allergens');

/** The names of common allergens outside the fourteen. */
export const OTHER_FOOD_NAMES = byLanguage('otherFoods');

/** Kinds of those foods, and what is made of them. */
export const OTHER_FOOD_PRODUCTS = byLanguage('products');

/** Words that hold a food's name and are not that food: スイカ is a watermelon, and イカ a squid. */
export const LOOKALIKES = byLanguage('lookalikes');
