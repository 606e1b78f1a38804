import { z } from 'zod';

import { CLAIMS } from '../dietary/needs.js';
import { id } from '../fields.js';
import { MOST_GROUPS, MOST_IN_GROUP, MOST_OPTIONS, optionsOf } from '../menu/pricing.js';
import { changeOf, menuItemSchema, modifierSchema, optionSchema } from './records.js';

const optionChange = changeOf(optionSchema);
const modifierChange = changeOf(modifierSchema).extend({
  options: z.array(optionChange).max(MOST_IN_GROUP).optional(),
});
const dishChange = changeOf(menuItemSchema).extend({
  modifiers: z.array(modifierChange).max(MOST_GROUPS).optional(),
});

/**
 * `options` marks single options, and `seen` is the dish as the editor's screen had it.
 * `sameRecipe` says that a new name or description is only new wording.
 */
export const dishEditSchema = dishChange.extend({
  id: z.string(),
  options: z
    .array(optionChange.pick({ available: true, tags: true }).extend({ id }))
    .max(MOST_OPTIONS)
    .optional(),
  seen: dishChange.optional(),
  sameRecipe: z.boolean().optional(),
});

export const dishReviewSchema = menuItemSchema
  .pick({ tags: true, otherIngredients: true })
  .extend({ options: z.array(optionSchema.pick({ id: true, tags: true })) });

/** Whether `dish` has an option that `earlier` lacked or named otherwise. */
function hasNewOption(dish, earlier) {
  const names = new Map(optionsOf(earlier).map((option) => [option.id, option.name]));
  return optionsOf(dish).some((option) => names.get(option.id) !== option.name);
}

const wording = (text) => (text ?? '').toLowerCase().replace(/[\s\p{P}]/gu, '');

/** Whether the name or description differs by more than letter case, spacing and punctuation. */
export const isReworded = (dish, earlier) =>
  ['name', 'description'].some((field) => wording(dish[field]) !== wording(earlier[field]));

/** Whether saving `dish` over `earlier` leaves something that the kitchen has not checked. */
export const outdatesReview = (dish, earlier, { sameRecipe }) =>
  hasNewOption(dish, earlier) ||
  (earlier.allergensReviewed && !sameRecipe && isReworded(dish, earlier));

const withId = (list, wanted) => list?.find((each) => wanted && each.id === wanted);

function mergeTags(current, edited, seen) {
  const kept = current.filter((tag) => edited.includes(tag) || !seen.includes(tag));
  return [...new Set([...kept, ...edited.filter((tag) => !seen.includes(tag))])];
}

function mergeLists(current, edited, seen) {
  const isRemovedMeanwhile = (each) => withId(seen, each.id) && !withId(current, each.id);
  const isAddedMeanwhile = (each) => !withId(seen, each.id) && !withId(edited, each.id);
  return [
    ...edited
      .filter((each) => !isRemovedMeanwhile(each))
      .map((each) => merge(withId(current, each.id) ?? {}, each, withId(seen, each.id))),
    ...current.filter(isAddedMeanwhile),
  ];
}

const MERGERS = {
  tags: mergeTags,
  otherIngredients: mergeTags,
  modifiers: mergeLists,
  options: mergeLists,
};

/** `current` with what the editor changed from `seen`, so that others' changes since then stay. */
function merge(current, edited, seen = {}) {
  const merged = { ...current };
  for (const [key, value] of Object.entries(edited)) {
    if (value === undefined) continue;
    const before = key in seen ? seen[key] : current[key];
    if (MERGERS[key]) merged[key] = MERGERS[key](current[key] ?? [], value, before ?? []);
    else if (JSON.stringify(value) !== JSON.stringify(before)) merged[key] = value;
  }
  return merged;
}

/** The dish after an edit of the shape of `dishEditSchema`. */
export function applyDishEdit(dish, { options: marks, seen = {}, ...fields }) {
  const edited = merge(dish, fields, seen);
  const mark = (option) =>
    merge(option, withId(marks, option.id) ?? {}, withId(optionsOf(seen), option.id));
  return {
    ...edited,
    modifiers: edited.modifiers.map((group) => ({ ...group, options: group.options?.map(mark) })),
  };
}

/** Whether `marks` lack a warning that was `shown`, or make a claim that was not. */
const looksSafer = (marks = [], shown = marks) =>
  shown.some((mark) => !CLAIMS.includes(mark) && !marks.includes(mark)) ||
  marks.some((mark) => CLAIMS.includes(mark) && !shown.includes(mark));

/** Whether `edit` is a review that would vouch for something other than what its author saw. */
export function isReviewOvertaken(dish, edit) {
  const { allergensReviewed, seen } = edit;
  if (!allergensReviewed || !seen || seen.allergensReviewed) return false;

  const asSeen = { ...dish, ...seen };
  const [shown, saved] = [asSeen, dish].map((each) => applyDishEdit(each, edit));
  return (
    hasNewOption(dish, asSeen) ||
    isReworded(saved, shown) ||
    looksSafer(saved.tags, shown.tags) ||
    looksSafer(saved.otherIngredients, shown.otherIngredients) ||
    optionsOf(saved).some(({ id, tags }) => looksSafer(tags, withId(optionsOf(shown), id)?.tags))
  );
}
