// Free text, such as notes and ingredients. It can warn and cast doubt, but never reassure.

import { ALLERGENS, CLAIMS } from '@concierge/rules/dietary/needs';
import { COMMON_OTHER_ALLERGIES, foodsNamedIn } from '@concierge/rules/dietary/otherAllergies';

import { readList, statement } from './lists.js';
import { markOf } from './ticks.js';

const ABOUT_ALLERGENS =
  /all?erg|[ck]ontamina|cross.?contact|\btraces?\b|\bcontains?\b|mengandung|(shared|same) (fryer|oil|grill|wok|pan|equipment)|intoleran|co?eliac|anaph/i;

const ABOUT_CHECKING = /check|review|verif|confirm|periksa|tinjau/i;

const ABOUT_CONTENTS = /contain|\btraces?\b|kandung|mengandung|ingredient|bahan|komposisi/i;
const REVERSES_MARKS =
  /free[\s-]from|bebas dari|[x✓✔√●]\s*[=:]\s*(no|not|does not|free|safe|suitable|tidak|bebas|aman)\b/i;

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

  const text = `${heading}\n${cell}`;
  const asList = readList(cell);
  const warnings = asList.tags.filter((tag) => !CLAIMS.includes(tag));
  // A bare "Fish" may be the station that cooks it.
  if (!asList.isDoubtful && (warnings.length === 0 || ABOUT_CONTENTS.test(text))) {
    return statement({ tags: warnings, otherIngredients: asList.otherIngredients });
  }

  return statement({
    hints: allergensNamedIn(text),
    otherIngredients: foodsNamedIn(cell).filter((food) => COMMON_OTHER_ALLERGIES.includes(food)),
    isDoubtful: ABOUT_ALLERGENS.test(text),
  });
}

/** A line above the headings, such as "All dishes may contain nuts", can change what every row means. */
export function checkTitles(titles, findings) {
  titles.forEach((value, index) => {
    const warns = ABOUT_ALLERGENS.test(value) && allergensNamedIn(value).length > 0;
    if (warns || (findings.columnOf('ticks') && REVERSES_MARKS.test(value)))
      findings.problem('about_every_dish', { row: index + 1, value });
  });
}
