import { isTrace } from '@concierge/rules/dietary';
import { without } from '@concierge/rules/dietarySync';
import {
  claimsOf,
  conflictsAhead,
  flagsFor,
  needsConfirming,
  serving,
  worstOf,
} from '@concierge/rules/verdict';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';
import { Inline } from '../Layout';
import { foodName, groupBy, hangsOnReview, namesOf, needName, tagName } from './words';

const LOOKS = {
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
    return { label: concernsAnyone ? what : joined(what, namesOf(group, party)), ...LOOKS[status] };
  });

/** A choice that the guest still has to make can hide a conflict, such as a peanut sauce. */
const choiceBadges = (t, flags, party) =>
  groupBy(flags, ({ tag }) => foodName(t, tag).toLowerCase()).map(([food, group]) => ({
    tone: 'warning',
    icon: 'alert-outline',
    label: joined(t('dietary.inOption', { food }), namesOf(group, party)),
  }));

export const claimBadges = (t, claims) =>
  claims.map((claim) => ({ tone: 'success', label: needName(t, claim) }));

/** Keyed by place, so that a recycled menu row reuses its badges. */
export function Badges({ badges, style }) {
  if (badges.length === 0) return null;
  return (
    <Inline wrap gap="xs" style={style}>
      {badges.map((badge, place) => (
        <Badge key={place} {...badge} />
      ))}
    </Inline>
  );
}

const MOST_CLAIMS = 2;

/** The claims worth a row's space: those that the party needs, then any that vegan doesn't imply. */
function headlineClaims(claims, party) {
  const needed = claims.filter((claim) => party.some(({ dietary }) => dietary.includes(claim)));
  const implied = claims.includes('vegan') ? ['vegetarian', 'dairy_free'] : [];
  return [...needed, ...without(claims, [...needed, ...implied])].slice(0, MOST_CLAIMS);
}

/** For a menu row or a cart line. Green badges give way to a conflict, so that it is never diluted. */
export function dishBadges(t, { item, optionIds, forGuestId, party, warningsOnly }) {
  const dish = serving(item, optionIds);
  const flags = flagsFor(party, dish, forGuestId);
  const ahead = conflictsAhead(party, item, optionIds, forGuestId);
  const showClaims = !warningsOnly && worstOf([...flags, ...ahead]) !== 'conflict';
  const claims = showClaims ? headlineClaims(claimsOf(dish), party) : [];
  return [
    ...flagBadges(t, flags, party),
    ...choiceBadges(t, ahead, party),
    ...claimBadges(t, claims),
  ];
}

/** What choosing this option would bring into conflict. */
export function OptionFlag({ option, forGuestId, party }) {
  const { t } = useTranslation();
  const conflicts = flagsFor(party, { tags: option.tags ?? [] }, forGuestId).filter(
    ({ status }) => status === 'conflict',
  );
  if (conflicts.length === 0) return null;
  const foods = new Set(conflicts.map(({ tag }) => foodName(t, tag)));
  return <Badge label={[...foods].join(', ')} {...LOOKS.conflict} />;
}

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

/** A ticket line's flags, as the server worked them out. */
export function LineFlags({ flags, party = [] }) {
  const { t } = useTranslation();
  const groups = groupBy(flags, (flag) => describeForKitchen(t, flag) + confirmation(t, flag));
  const badges = groups.map(([, group]) => {
    const [flag] = group;
    const label = joined(describeForKitchen(t, flag), namesOf(group, party), confirmation(t, flag));
    return { label, ...LOOKS[flag.status] };
  });
  return <Badges badges={badges} />;
}
