// A file marks a dish reviewed only when all that it says of the dish's allergens was understood.

import { isReworded } from '@concierge/rules/catalogue/dishEdits';
import {
  ALLERGENS,
  CLAIMS,
  findContradiction,
  foodOf,
  isTrace,
} from '@concierge/rules/dietary/needs';
import { groupBy } from '@concierge/rules/groupBy';
import { optionsOf } from '@concierge/rules/menu/pricing';

import { eachKindOfNut } from '../cells/foodWords.js';
import { allergensIn, isAllergenTag, readList } from './lists.js';
import { readDishWords, readRemark } from './remarks.js';
import { tickReader } from './ticks.js';

// Only a list of what a dish contains is taken to be the whole list.
const addingOnly = (sense) => (cell) => ({ ...readList(cell, sense), settles: [] });

const CELL_READERS = {
  allergens: (cell) => readList(cell),
  mayContain: addingOnly('trace'),
  freeFrom: addingOnly('absent'),
  tags: addingOnly('present'),
  remarks: readRemark,
};

const unique = (list) => [...new Set(list)];
const isClaim = (tag) => CLAIMS.includes(tag);
const allOf = (statements, part) => unique(statements.flatMap((each) => each[part]));

/** `kept` with `stated`, less the claims that are no longer true and the traces of what it contains. */
function combined(kept, stated) {
  const warnings = stated.filter((tag) => !isClaim(tag));
  const holds = (tag) => !findContradiction([tag, ...warnings]);
  const tags = unique([...kept.filter(holds), ...stated]);
  return tags.filter((tag) => !(isTrace(tag) && tags.includes(`contains_${foodOf(tag)}`)));
}

/** The first reason not to trust a row that would leave `dish` with these `tags`. */
function findDoubt(statements, tags, dish) {
  const unread = statements.find(({ isDoubtful }) => isDoubtful);
  if (unread) return { code: 'not_understood', ...unread.source };
  const unchecked = statements.find(({ isUnchecked }) => isUnchecked);
  if (unchecked) return { code: 'not_checked', ...unchecked.source };

  const contained = allergensIn(tags.filter((tag) => !isTrace(tag)));
  const marked = [...contained, ...allergensIn(optionsOf(dish).flatMap((option) => option.tags))];
  const isMarked = (food) => eachKindOfNut([food]).some((each) => marked.includes(each));
  for (const { absent, hints, source } of statements) {
    const foods = absent.filter((food) => contained.includes(food));
    if (foods.length > 0) return { code: 'disagrees', foods, ...source };
    if (!hints.every(isMarked)) return { code: 'unlisted', ...source };
  }
  return undefined;
}

/** Why a row that was understood still leaves its dish unreviewed, if it does. */
function findGap(dish, unsettled, isRedescribed) {
  if (dish.allergensReviewed && !isRedescribed) return undefined;
  if (unsettled.length === 0)
    return dish.modifiers.length > 0 ? { code: 'has_options' } : undefined;
  if (dish.allergensReviewed) return { code: 'reworded' };
  return unsettled.length === ALLERGENS.length
    ? { code: 'not_stated' }
    : { code: 'not_covered', foods: unsettled };
}

/** A row that settles all fourteen replaces the dish's allergens. Any other only adds. */
function applyStatements(statements, dish, { name, description }) {
  const stated = allOf(statements, 'tags');
  const settled = allOf(statements, 'settles');
  const unsettled = ALLERGENS.filter((food) => !settled.includes(food));
  const isReplaced = (tag) => unsettled.length === 0 && isAllergenTag(tag) && !stated.includes(tag);
  const tags = combined(
    dish.tags.filter((tag) => !isReplaced(tag)),
    stated,
  );

  const isRedescribed =
    description.value && isReworded({ ...dish, description: description.value }, dish);
  const gap = findGap(dish, unsettled, isRedescribed);
  // Words that the kitchen has reviewed the dish by are not held against it.
  const restsOnFile = !dish.allergensReviewed || isRedescribed || dish.tags.some(isReplaced);
  const hinted = (!gap && restsOnFile ? [name, description] : []).map((source) => ({
    ...readDishWords(source.value),
    source,
  }));
  const doubt = findDoubt([...statements, ...hinted], tags, dish);

  return {
    tags: doubt
      ? combined(
          dish.tags,
          stated.filter((tag) => !isClaim(tag)),
        )
      : tags,
    otherIngredients: unique([...dish.otherIngredients, ...allOf(statements, 'otherIngredients')]),
    whyUnreviewed: doubt ?? gap,
  };
}

/** Gives `read(record, dish)`: the dish's `{tags, otherIngredients, whyUnreviewed}` after that row. */
export function allergenReader(columns, records) {
  const columnsOf = groupBy(columns, 'field');
  const headingsOf = (field) =>
    (columnsOf.get(field) ?? []).map(({ heading, letter }) => heading || letter);
  const readTicks = tickReader(
    headingsOf('ticks'),
    records.map(({ ticks = [] }) => ticks),
  );

  function statementsUnder(field, cells = []) {
    const headings = headingsOf(field);
    const said =
      field === 'ticks'
        ? readTicks(cells)
        : cells.map((cell, index) => CELL_READERS[field](cell, headings[index]));
    return said.map((each, index) => ({
      ...each,
      source: { column: headings[index], value: cells[index] },
    }));
  }

  const fields = [...Object.keys(CELL_READERS), 'ticks'];
  const sourceOf = (record, field) => ({ column: headingsOf(field)[0], value: record[field] });
  return (record, dish) =>
    applyStatements(
      fields.flatMap((field) => statementsUnder(field, record[field])),
      dish,
      { name: sourceOf(record, 'name'), description: sourceOf(record, 'description') },
    );
}
