export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'tree_nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
];

export const DIETS = [
  'vegan',
  'vegetarian',
  'pescatarian',
  'halal',
  'no_pork',
  'no_beef',
  'no_alcohol',
  'gluten_free',
  'dairy_free',
];

export const ALLERGIES = ALLERGENS.map((allergen) => `allergy_${allergen}`);

/** What a guest's `dietary` may hold. */
export const NEEDS = [...ALLERGIES, ...DIETS];

export const CLAIMS = ['vegan', 'vegetarian', 'halal', 'gluten_free', 'dairy_free'];

/** What a dish's or an option's `tags` may hold. */
export const DISH_TAGS = [
  ...ALLERGENS.flatMap((allergen) => [`contains_${allergen}`, `may_contain_${allergen}`]),
  ...['nuts', 'pork', 'beef', 'meat', 'alcohol'].map((food) => `contains_${food}`),
  ...CLAIMS,
];
