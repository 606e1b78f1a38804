import {
  isAllergy,
  isOtherAllergy,
  needsOf,
  otherEntryOf,
  sortNeeds,
} from '@concierge/rules/dietary/needs';
import { COMMON_OTHER_ALLERGIES, foodsNamedIn } from '@concierge/rules/dietary/otherAllergies';
import { isTitle } from '@concierge/rules/guests/person';
import { midSentence } from '../../locales';
import { foodName, tagName } from '../../locales/tagNames';
import { currentPerson } from '../../stores/session';

const firstWord = (name) => name.trim().split(/\s+/)[0];

/** A first name, unless it is a title ("Mr.", "Ni") or someone else in the party has it too. */
export function shortName(name, party) {
  const first = firstWord(name);
  const saysTooLittle = first.length <= 2 || first.endsWith('.') || isTitle(first);
  const sharing = party.filter((person) => firstWord(person.name) === first);
  return saysTooLittle || sharing.length !== 1 ? name : first;
}

export const namesOf = (people, party) =>
  [...new Set(people.map(({ name }) => shortName(name, party)))].join(', ');

export { foodName, tagName };

/** Staff may not be able to read "落花生", so the foods that are known in it are named beside it. */
function withKnownFoods(t, typed) {
  const isForeign = currentPerson()?.role === 'staff' && /[^ -\u024f\u2000-\u206f]/.test(typed);
  const names = (isForeign ? foodsNamedIn(typed) : []).map((food) =>
    COMMON_OTHER_ALLERGIES.includes(food) ? t(`dietary.otherFoods.${food}`) : foodName(t, food),
  );
  return names.length > 0 ? `${typed} (${names.join(', ')})` : typed;
}

/** An entry of `otherAllergies`: a key in the reader's language, anything else as it was typed. */
export const otherFoodName = (t, entry) =>
  COMMON_OTHER_ALLERGIES.includes(entry)
    ? t(`dietary.otherFoods.${entry}`)
    : withKnownFoods(t, entry);

/** For the middle of a sentence: "peanuts". */
export const allergenOf = (t, need) =>
  midSentence(
    isOtherAllergy(need)
      ? otherFoodName(t, otherEntryOf(need))
      : foodName(t, need.replace('allergy_', '')),
  );

export const needName = (t, need) =>
  isOtherAllergy(need)
    ? t('dietary.other.need', { food: otherFoodName(t, otherEntryOf(need)) })
    : t(`dietary.needs.${need}`);

/** For the middle of a sentence, allergies first: "peanut allergy, vegan". */
export const needList = (t, needs) =>
  sortNeeds(needs)
    .map((need) => midSentence(needName(t, need)))
    .join(', ');

/** A zero-width space lets "kiwi,papaya,mango" wrap between its foods, and not inside one. */
export const quoted = (text) => `“${text.replace(/[,;:/+&](?=[a-z])/gi, '$&\u200b')}”`;

export const reportList = (t, { allergies, notes }) =>
  [needList(t, allergies), ...notes.map(quoted)].filter(Boolean).join(', ');

/** All that a person's record says, in one line. */
export const recordLine = (t, person) =>
  [
    needList(t, needsOf(person)),
    person.dietaryNote && quoted(person.dietaryNote),
    reportList(t, person.unconfirmed),
  ]
    .filter(Boolean)
    .join(', ');

/** For a kitchen card: "soy allergy (reported, unconfirmed)", or nothing. */
export function markedReports(t, unconfirmed) {
  const reports = reportList(t, unconfirmed);
  return reports && `${reports} (${midSentence(t('dietary.reported'))})`;
}

/** Whether the kitchen's allergen review is what would settle an unknown need. */
export const hangsOnReview = (need) =>
  isAllergy(need) || ['gluten_free', 'dairy_free'].includes(need);
