import { without } from '@concierge/rules/dietary/sync';
import {
  claimsOf,
  conflictsAhead,
  flagsFor,
  serving,
  wordsOf,
  worstOf,
} from '@concierge/rules/dietary/verdict';
import { useTranslation } from 'react-i18next';
import { Badge, Pill } from '../Badge';
import { Inline } from '../Layout';
import {
  choiceBadges,
  claimBadges,
  conflictFood,
  FLAG_LOOKS,
  flagBadges,
  kitchenBadges,
} from './badges';

/** Keyed by place, so that a recycled menu row reuses its badges. */
export function Badges({ badges, style }) {
  if (badges.length === 0) return null;
  return (
    <Inline wrap gap="xs" style={style}>
      {badges.map((badge, place) => (
        <Pill key={place} {...badge} />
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
  const alone = { tags: option.tags ?? [], words: wordsOf(option) };
  const conflicts = flagsFor(party, alone, forGuestId).filter(
    ({ status }) => status === 'conflict',
  );
  if (conflicts.length === 0) return null;
  const foods = new Set(conflicts.map((flag) => conflictFood(t, flag)));
  return <Badge label={[...foods].join(', ')} {...FLAG_LOOKS.conflict} />;
}

/** A ticket line's flags, as the server worked them out. */
export function LineFlags({ flags, party = [] }) {
  const { t } = useTranslation();
  return <Badges badges={kitchenBadges(t, flags, party)} />;
}
