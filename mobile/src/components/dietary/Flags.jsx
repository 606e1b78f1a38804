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
export function FlagBadges({ flags, party }) {
  const { t } = useTranslation();
  return groupBy(flags, (flag) => describe(t, flag)).map(([what, group]) => {
    const [{ status, need }] = group;
    const concernsAnyone = status === 'unknown' && hangsOnReview(need);
    const label = concernsAnyone ? what : joined(what, namesOf(group, party));
    return <Badge key={what} label={label} {...LOOKS[status]} />;
  });
}

/** A choice that the guest still has to make can hide a conflict, such as a peanut sauce. */
function ChoiceBadges({ flags, party }) {
  const { t } = useTranslation();
  return groupBy(flags, ({ tag }) => foodName(t, tag).toLowerCase()).map(([food, group]) => (
    <Badge
      key={food}
      tone="warning"
      icon="alert-outline"
      label={joined(t('dietary.inOption', { food }), namesOf(group, party))}
    />
  ));
}

export function ClaimBadges({ claims }) {
  const { t } = useTranslation();
  return claims.map((claim) => <Badge key={claim} tone="success" label={needName(t, claim)} />);
}

const MOST_CLAIMS = 2;

/** The claims worth a row's space: those that the party needs, then any that vegan doesn't imply. */
function headlineClaims(claims, party) {
  const needed = claims.filter((claim) => party.some(({ dietary }) => dietary.includes(claim)));
  const implied = claims.includes('vegan') ? ['vegetarian', 'dairy_free'] : [];
  return [...needed, ...without(claims, [...needed, ...implied])].slice(0, MOST_CLAIMS);
}

/** For a menu row or a cart line. Green badges give way to a conflict, so that it is never diluted. */
export function DishFlags({ item, optionIds, forGuestId, party, warningsOnly, style }) {
  const dish = serving(item, optionIds);
  const flags = flagsFor(party, dish, forGuestId);
  const ahead = conflictsAhead(party, item, optionIds, forGuestId);
  const showClaims = !warningsOnly && worstOf([...flags, ...ahead]) !== 'conflict';
  const claims = showClaims ? headlineClaims(claimsOf(dish), party) : [];
  if (flags.length + ahead.length + claims.length === 0) return null;
  return (
    <Inline wrap gap="xs" style={style}>
      <FlagBadges flags={flags} party={party} />
      <ChoiceBadges flags={ahead} party={party} />
      <ClaimBadges claims={claims} />
    </Inline>
  );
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
  if (flags.length === 0) return null;
  const labelOf = (group) =>
    joined(describeForKitchen(t, group[0]), namesOf(group, party), confirmation(t, group[0]));
  return (
    <Inline wrap gap="xs">
      {groupBy(flags, (flag) => describeForKitchen(t, flag) + confirmation(t, flag)).map(
        ([key, group]) => (
          <Badge key={key} label={labelOf(group)} {...LOOKS[group[0].status]} />
        ),
      )}
    </Inline>
  );
}
