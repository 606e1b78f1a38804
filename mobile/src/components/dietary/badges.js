// The words and tone of each badge that a dish can carry.
import { isTrace } from '@concierge/rules/dietary';
import { needsConfirming } from '@concierge/rules/verdict';
import { foodName, groupBy, hangsOnReview, namesOf, needName, tagName } from './words';

export const FLAG_LOOKS = {
  conflict: { tone: 'danger', icon: 'alert-outline' },
  unknown: { tone: 'warning', icon: 'help-circle-outline' },
};

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function describe(t, { status, need, tag }) {
  if (status === 'conflict') return isTrace(tag) ? tagName(t, tag) : foodName(t, tag);
  return t(`dietary.unknown.${hangsOnReview(need) ? 'allergens' : need}`);
}

/** One badge for each thing found, naming everyone whom it concerns: "Peanuts · Mia". */
export const flagBadges = (t, flags, party) =>
  groupBy(flags, (flag) => describe(t, flag)).map(([what, group]) => {
    const [{ status, need }] = group;
    const concernsAnyone = status === 'unknown' && hangsOnReview(need);
    return {
      label: concernsAnyone ? what : joined(what, namesOf(group, party)),
      ...FLAG_LOOKS[status],
    };
  });

/** A choice that the guest still has to make can hide a conflict, such as a peanut sauce. */
export const choiceBadges = (t, flags, party) =>
  groupBy(flags, ({ tag }) => foodName(t, tag).toLowerCase()).map(([food, group]) => ({
    tone: 'warning',
    icon: 'alert-outline',
    label: joined(t('dietary.inOption', { food }), namesOf(group, party)),
  }));

export const claimBadges = (t, claims) =>
  claims.map((claim) => ({ tone: 'success', label: needName(t, claim) }));

function describeForKitchen(t, flag) {
  if (flag.status === 'conflict') return tagName(t, flag.tag);
  return hangsOnReview(flag.need) ? t('dietary.unreviewed') : describe(t, flag);
}

function confirmation(t, flag) {
  if (flag.status !== 'conflict') return '';
  if (flag.unconfirmed) return t('dietary.reported').toLowerCase();
  if (!needsConfirming(flag)) return '';
  return t(flag.confirmed ? 'dietary.card.confirmed' : 'dietary.card.notConfirmed');
}

export function kitchenBadges(t, flags, party) {
  const groups = groupBy(flags, (flag) => describeForKitchen(t, flag) + confirmation(t, flag));
  return groups.map(([, group]) => {
    const [flag] = group;
    const label = joined(describeForKitchen(t, flag), namesOf(group, party), confirmation(t, flag));
    return { label, ...FLAG_LOOKS[flag.status] };
  });
}
