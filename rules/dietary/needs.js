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

/** The departments that keep guests' needs. */
export const NEEDS_KEEPERS = ['front', 'kitchen'];

const OTHER = 'other:';

/** An entry of `otherAllergies` as a need: "mango" gives "other:mango". */
export const otherNeed = (entry) => `${OTHER}${entry}`;

export const isOtherAllergy = (need) => need.startsWith(OTHER);

/** "other:mango" gives "mango". */
export const otherEntryOf = (need) => need.slice(OTHER.length);

export const isAllergy = (need) => need.startsWith('allergy_') || isOtherAllergy(need);

/** Each need once, allergies first. */
export const sortNeeds = (needs) => [
  ...ALLERGIES.filter((need) => needs.includes(need)),
  ...[...new Set(needs.filter(isOtherAllergy))].sort(),
  ...DIETS.filter((need) => needs.includes(need)),
];

/** A person's ticked needs and other allergies as one list. */
export const needsOf = ({ dietary, otherAllergies = [] }) => [
  ...dietary,
  ...otherAllergies.map(otherNeed),
];

/** The reverse of `needsOf`. */
export const splitNeeds = (needs) => ({
  dietary: needs.filter((need) => !isOtherAllergy(need)),
  otherAllergies: needs.filter(isOtherAllergy).map(otherEntryOf),
});

export const CLAIMS = ['vegan', 'vegetarian', 'halal', 'gluten_free', 'dairy_free'];

/** What a dish can contain that is not an allergen, but matters to a diet. */
export const INGREDIENTS = ['pork', 'beef', 'meat', 'alcohol'];

/** What a dish's or an option's `tags` may hold. */
export const DISH_TAGS = [
  ...ALLERGENS.flatMap((allergen) => [`contains_${allergen}`, `may_contain_${allergen}`]),
  ...['nuts', ...INGREDIENTS].map((food) => `contains_${food}`),
  ...CLAIMS,
];

/** "contains_milk" and "may_contain_milk" both give "milk". */
export const foodOf = (tag) => tag.replace(/^(contains|may_contain)_/, '');

export const isTrace = (tag) => tag.startsWith('may_contain_');

const contains = (...foods) => foods.map((food) => `contains_${food}`);
const anyTraceOf = (allergen) => [
  ...contains(allergen),
  ...(['peanuts', 'tree_nuts'].includes(allergen) ? contains('nuts') : []),
  `may_contain_${allergen}`,
];

export const MEAT = contains('pork', 'beef', 'meat');
const SEAFOOD = contains('fish', 'crustaceans', 'molluscs');

/** The tags that each need rules out. A trace matters to health, not to a diet kept by choice. */
export const RULED_OUT = {
  ...Object.fromEntries(ALLERGENS.map((allergen) => [`allergy_${allergen}`, anyTraceOf(allergen)])),
  vegan: [...MEAT, ...SEAFOOD, ...contains('eggs', 'milk')],
  vegetarian: [...MEAT, ...SEAFOOD],
  pescatarian: MEAT,
  halal: contains('pork', 'alcohol'),
  no_pork: contains('pork'),
  no_beef: contains('beef'),
  no_alcohol: contains('alcohol'),
  gluten_free: anyTraceOf('gluten'),
  dairy_free: anyTraceOf('milk'),
};

/** The first claim that another of these tags makes untrue, as `{claim, tag}`. */
export function findContradiction(tags) {
  for (const claim of CLAIMS.filter((each) => tags.includes(each))) {
    const tag = RULED_OUT[claim].find((each) => tags.includes(each));
    if (tag) return { claim, tag };
  }
  return undefined;
}
