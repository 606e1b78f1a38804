// The words and tone of each badge that a dish can carry.
import { otherEntryOf } from '@concierge/rules/dietary/needs';
import { isTraceFlag, needsConfirming } from '@concierge/rules/dietary/verdict';
import { groupBy } from '@concierge/rules/groupBy';
import { midSentence } from '../../locales';
import {
  allergenOf,
  foodName,
  hangsOnReview,
  namesOf,
  needName,
  otherFoodName,
  tagName,
} from './words';

export const FLAG_LOOKS = {
  conflict: { tone: 'danger', icon: 'alert-outline' },
  unknown: { tone: 'warning', icon: 'help-circle-outline' },
};

const joined = (...parts) => parts.filter(Boolean).join(' · ');

export const allergenList = (t, needs) =>
  [...new Set(needs.map((need) => allergenOf(t, need)))].join(', ');

/** The food that a conflict is about, whether a tag or the dish's words gave it away. */
export const conflictFood = (t, { tag, need }) =>
  tag ? foodName(t, tag) : otherFoodName(t, otherEntryOf(need));

/** A doubt that is true of every dish is said once elsewhere. */
const deservesBadge = ({ beyondReview }) => !beyondReview;

function describe(t, flag) {
  const { status, need, tag } = flag;
  if (status === 'conflict') return isTraceFlag(flag) ? tagName(t, tag) : conflictFood(t, flag);
  return t(`dietary.unknown.${hangsOnReview(need) ? 'allergens' : need}`);
}

/** One badge for each thing found, naming everyone whom it concerns: "Peanuts · Mia". */
export const flagBadges = (t, flags, party) =>
  [...groupBy(flags.filter(deservesBadge), (flag) => describe(t, flag))].map(([what, group]) => {
    const [{ status, need }] = group;
    const concernsAnyone = status === 'unknown' && hangsOnReview(need);
    return {
      label: concernsAnyone ? what : joined(what, namesOf(group, party)),
      ...FLAG_LOOKS[status],
    };
  });

/** A choice that the guest still has to make can hide a conflict, such as a peanut sauce. */
export const choiceBadges = (t, flags, party) =>
  [...groupBy(flags, (flag) => midSentence(conflictFood(t, flag)))].map(([food, group]) => ({
    tone: 'warning',
    icon: 'alert-outline',
    label: joined(t('dietary.inOption', { food }), namesOf(group, party)),
  }));

export const claimBadges = (t, claims) =>
  claims.map((claim) => ({ tone: 'success', label: needName(t, claim) }));

function describeForKitchen(t, flag) {
  if (flag.tag) return tagName(t, flag.tag);
  if (flag.status === 'conflict')
    return t('orders.board.mentions', { food: allergenOf(t, flag.need) });
  return hangsOnReview(flag.need) ? t('dietary.unreviewed') : describe(t, flag);
}

function confirmation(t, flag) {
  if (!needsConfirming(flag)) return '';
  return t(flag.confirmed ? 'dietary.card.confirmed' : 'dietary.card.notConfirmed');
}

export function kitchenBadges(t, flags, party) {
  const groups = groupBy(
    flags.filter(deservesBadge),
    (flag) => describeForKitchen(t, flag) + confirmation(t, flag),
  );
  return [...groups.values()].map((group) => {
    const [flag] = group;
    const label = joined(describeForKitchen(t, flag), namesOf(group, party), confirmation(t, flag));
    return { label, ...FLAG_LOOKS[flag.status] };
  });
}
