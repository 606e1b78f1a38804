import { z } from 'zod';

import { id } from './fields.js';
import { MOST_GROUPS, MOST_IN_GROUP, MOST_OPTIONS, optionsOf } from './pricing.js';
import { changeOf, menuItemSchema, modifierSchema, optionSchema } from './records.js';

const optionChange = changeOf(optionSchema);
const modifierChange = changeOf(modifierSchema).extend({
  options: z.array(optionChange).max(MOST_IN_GROUP).optional(),
});
const dishChange = changeOf(menuItemSchema).extend({
  modifiers: z.array(modifierChange).max(MOST_GROUPS).optional(),
});

/** `options` marks single options, and `seen` is the dish as the editor's screen had it. */
export const dishEditSchema = dishChange.extend({
  id: z.string(),
  options: z
    .array(optionChange.pick({ available: true, tags: true }).extend({ id }))
    .max(MOST_OPTIONS)
    .optional(),
  seen: dishChange.optional(),
});

/** Whether `dish` has an option that `earlier` lacked or named otherwise. */
export function hasNewOption(dish, earlier) {
  const names = new Map(optionsOf(earlier).map((option) => [option.id, option.name]));
  return optionsOf(dish).some((option) => names.get(option.id) !== option.name);
}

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

const MERGERS = { tags: mergeTags, modifiers: mergeLists, options: mergeLists };

/** `current` with what the editor changed from `seen`, so that others' changes since then stay. */
function merge(current, edited, seen = {}) {
  const merged = { ...current };
  for (const [key, value] of Object.entries(edited)) {
    if (value === undefined) continue;
    const before = key in seen ? seen[key] : current[key];
    if (MERGERS[key]) merged[key] = MERGERS[key](current[key] ?? [], value, before ?? []);
    else if (value !== before) merged[key] = value;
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
