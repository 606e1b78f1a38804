// Free text, such as notes and ingredients. It can warn and cast doubt, but never reassure.

import { ALLERGENS, CLAIMS } from '@concierge/rules/dietary/needs';
import { COMMON_OTHER_ALLERGIES, foodsNamedIn } from '@concierge/rules/dietary/otherAllergies';

import { readList, statement } from './lists.js';
import { markOf } from './ticks.js';

const ABOUT_RISK =
  /all?erg|[ck]ontamina|cross.?contact|\btraces?\b|may contain|(shared|same) (fryer|oil|grill|wok|pan|equipment)|intoleran|co?eliac|anaph/i;
const ABOUT_ALLERGENS = new RegExp(`${ABOUT_RISK.source}|\\bcontains?\\b|mengandung`, 'i');

export const ABOUT_CHECKING = /check|review|verif|confirm|periksa|tinjau/i;

export const UNSURE =
  /\b(tb[acd]|pending|draft|(un|not (yet )?)(sure|checked|confirmed|verified|reviewed)|(ask|check with) (the )?(chef|kitchen)|belum (dicek|diperiksa|dikonfirmasi|pasti))\b/i;

const ABOUT_CONTENTS = /contain|\btraces?\b|kandung|mengandung|ingredient|bahan|komposisi/i;
const EVERY_DISH =
  /\ball (our )?(dishes|food|items)|\bevery(thing| dish)|semua (menu|hidangan|makanan)/i;
const REVERSES_MARKS =
  /free[\s-]from|bebas dari|(suitable|safe) for|aman untuk|[x✓✔√●]\s*[=:]\s*(no|not|does not|free|safe|suitable|tidak|bebas|aman)\b/i;

const allergensNamedIn = (text) =>
  foodsNamedIn(text).filter((food) => food === 'nuts' || ALLERGENS.includes(food));

export const speaksOfAllergens = (text) =>
  ABOUT_ALLERGENS.test(text) || foodsNamedIn(text).length > 0;

/** A `statement`. A tick says what its heading does, as under "Fried in peanut oil". */
export function readRemark(cell, heading) {
  const mark = markOf(cell);
  if (ABOUT_CHECKING.test(heading) && mark)
    return statement({ isUnchecked: !['yes', 'tick'].includes(mark) });
  if (mark === 'blank' || mark === 'no') return statement();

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
    isDoubtful: ABOUT_ALLERGENS.test(text) || UNSURE.test(cell),
  });
}

/** A dish's name or description, as a `statement`. */
export const readDishWords = (text = '') =>
  statement({ hints: allergensNamedIn(text), isDoubtful: ABOUT_RISK.test(text) });

function warnsOfEveryDish(title) {
  const isAboutAllergens = ABOUT_ALLERGENS.test(title);
  return allergensNamedIn(title).length > 0
    ? isAboutAllergens || EVERY_DISH.test(title)
    : isAboutAllergens && UNSURE.test(title);
}

/** A line above the headings, such as "All dishes may contain nuts", can change what every row means. */
export function checkTitles(titles, findings) {
  titles.forEach((value, index) => {
    if (warnsOfEveryDish(value) || (findings.columnOf('ticks') && REVERSES_MARKS.test(value)))
      findings.problem('about_every_dish', { row: index + 1, value });
  });
}
