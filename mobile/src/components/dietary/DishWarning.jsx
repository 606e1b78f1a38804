import { CLAIMS, isAllergy, isTrace } from '@concierge/rules/dietary';
import { claimsOf, flagsFor, serving } from '@concierge/rules/verdict';
import { useTranslation } from 'react-i18next';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { claimBadges, flagBadges } from './badges';
import { Badges } from './Flags';
import { allergenOf, foodName, hangsOnReview, namesOf, needList, shortName } from './words';

const sentences = (list) => [...new Set(list)].join(' ');

function Conflicts({ flags, party }) {
  const { t } = useTranslation();
  const who = ({ name, need }) =>
    isAllergy(need)
      ? t('dietary.dish.allergic', { name: shortName(name, party), food: allergenOf(t, need) })
      : t('dietary.dish.unsuitable', { name: shortName(name, party), need: needList(t, [need]) });
  const why = ({ tag, optionName }) =>
    t(isTrace(tag) ? 'dietary.dish.mayContain' : 'dietary.dish.contains', {
      source: optionName ?? t('dietary.dish.itself'),
      food: foodName(t, tag).toLowerCase(),
    });
  return (
    <Notice
      role="alert"
      tone="danger"
      icon="alert-outline"
      title={sentences(flags.map(who))}
      message={sentences(flags.map(why))}
    />
  );
}

function Contents({ dish }) {
  const { t } = useTranslation();
  const foods = dish.tags.filter((tag) => !CLAIMS.includes(tag));
  const list = (key, tags) =>
    tags.length > 0 &&
    t(key, { food: tags.map((tag) => foodName(t, tag).toLowerCase()).join(', ') });
  const parts = [
    list(
      'dietary.contains',
      foods.filter((tag) => !isTrace(tag)),
    ),
    list('dietary.mayContain', foods.filter(isTrace)),
    !dish.reviewed && t('dietary.unreviewed'),
  ].filter(Boolean);
  return parts.length > 0 ? <Text variant="small">{parts.join(' · ')}</Text> : null;
}

/** All that is known of a dish as chosen, for its detail sheet. */
export function DishWarning({ item, optionIds, forGuestId, party }) {
  const { t } = useTranslation();
  const dish = serving(item, optionIds);
  const flags = flagsFor(party, dish, forGuestId);
  const conflicts = flags.filter(({ status }) => status === 'conflict');
  const unknowns = flags.filter(({ status }) => status === 'unknown');
  const awaitingReview = unknowns.filter(({ need }) => hangsOnReview(need));
  const unmarked = unknowns.filter(({ need }) => !hangsOnReview(need));
  if (dish.reviewed && flags.length + dish.tags.length === 0) return null;

  return (
    <Stack gap="sm">
      {conflicts.length > 0 && <Conflicts flags={conflicts} party={party} />}
      {awaitingReview.length > 0 && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={t('dietary.unknown.allergens')}
          message={t('dietary.dish.unreviewed', { names: namesOf(awaitingReview, party) })}
        />
      )}
      <Badges badges={[...flagBadges(t, unmarked, party), ...claimBadges(t, claimsOf(dish))]} />
      <Contents dish={dish} />
    </Stack>
  );
}
