// Free text, such as notes and ingredients. It can warn and cast doubt, but never reassure.

import { ALLERGENS, CLAIMS } from '@concierge/rules/dietary';
import { COMMON_OTHER_ALLERGIES, foodsNamedIn } from '@concierge/rules/otherAllergies';

import { readList, statement } from './lists.js';
import { markOf } from './ticks.js';

const ABOUT_ALLERGENS =
  /all?erg|[ck]ontamina|cross.?contact|\btraces?\b|may contain|mengandung|(shared|same) (fryer|oil|grill|wok|pan|equipment)|intoleran|co?eliac|anaph/i;

const ABOUT_CHECKING = /check|review|verif|confirm|periksa|tinjau/i;

export const allergensNamedIn = (text) =>
  foodsNamedIn(text).filter((food) => food === 'nuts' || ALLERGENS.includes(food));

export const speaksOfAllergens = (text) =>
  ABOUT_ALLERGENS.test(text) || foodsNamedIn(text).length > 0;

/** A `statement`. A tick says what its heading does, as under "Fried in peanut oil". */
export function readRemark(cell, heading) {
  const mark = markOf(cell);
  if (mark === 'blank') return statement();
  if (ABOUT_CHECKING.test(heading) && mark)
    return statement({ isDoubtful: !['yes', 'tick'].includes(mark) });
  if (mark === 'no') return statement();
  const asList = readList(cell);
  if (!asList.isDoubtful) {
    const warnings = asList.tags.filter((tag) => !CLAIMS.includes(tag));
    return statement({ tags: warnings, otherIngredients: asList.otherIngredients });
  }

  const text = `${heading}\n${cell}`;
  return statement({
    hints: allergensNamedIn(text),
    otherIngredients: foodsNamedIn(cell).filter((food) => COMMON_OTHER_ALLERGIES.includes(food)),
    isDoubtful: ABOUT_ALLERGENS.test(text),
  });
}
