import { CLAIMS, isAllergy, isTrace } from '@concierge/rules/dietary/needs';
import { claimsOf, flagsFor, serving } from '@concierge/rules/dietary/verdict';
import { useTranslation } from 'react-i18next';
import { midSentence } from '../../locales';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { claimBadges, conflictFood, flagBadges } from './badges';
import { Badges } from './Flags';
import { OtherAllergyNotice } from './OtherAllergyNotice';
import {
  allergenOf,
  foodName,
  hangsOnReview,
  namesOf,
  needList,
  otherFoodName,
  shortName,
} from './words';

const sentences = (list) => [...new Set(list)].join('\n');

function reasonKey({ tag }) {
  if (!tag) return 'orders.allergy.mentions';
  return isTrace(tag) ? 'dietary.dish.mayContain' : 'dietary.dish.contains';
}

function Conflicts({ flags, party }) {
  const { t } = useTranslation();
  const who = ({ name, need }) =>
    isAllergy(need)
      ? t('dietary.dish.allergic', { name: shortName(name, party), food: allergenOf(t, need) })
      : t('dietary.dish.unsuitable', { name: shortName(name, party), need: needList(t, [need]) });
  const why = (flag) =>
    t(reasonKey(flag), {
      source: flag.optionName ?? t('dietary.dish.itself'),
      food: midSentence(conflictFood(t, flag)),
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

function Contents({ dish, otherIngredients }) {
  const { t } = useTranslation();
  const foods = dish.tags.filter((tag) => !CLAIMS.includes(tag));
  const named = (tags) => tags.map((tag) => foodName(t, tag));
  const list = (key, names) => names.length > 0 && t(key, { food: midSentence(names.join(', ')) });
  const parts = [
    list('dietary.contains', [
      ...named(foods.filter((tag) => !isTrace(tag))),
      ...otherIngredients.map((entry) => otherFoodName(t, entry)),
    ]),
    list('dietary.mayContain', named(foods.filter(isTrace))),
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
  const neverReviewed = flags.filter(({ beyondReview }) => beyondReview);
  const unknowns = flags.filter(
    ({ status, beyondReview }) => status === 'unknown' && !beyondReview,
  );
  const awaitingReview = unknowns.filter(({ need }) => hangsOnReview(need));
  const unmarked = unknowns.filter(({ need }) => !hangsOnReview(need));
  const { otherIngredients = [] } = item;
  if (dish.reviewed && flags.length + dish.tags.length + otherIngredients.length === 0) return null;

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
      <OtherAllergyNotice needs={neverReviewed.map(({ need }) => need)} />
      <Badges badges={[...flagBadges(t, unmarked, party), ...claimBadges(t, claimsOf(dish))]} />
      <Contents dish={dish} otherIngredients={otherIngredients} />
    </Stack>
  );
}
