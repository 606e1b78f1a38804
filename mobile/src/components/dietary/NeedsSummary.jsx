import { isAllergy, needsOf, sortNeeds } from '@concierge/rules/dietary/needs';
import { hasNeeds, hasReports } from '@concierge/rules/dietary/sync';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';
import { Inline, Stack } from '../Layout';
import { Text } from '../Text';
import { needName, quoted, reportList } from './words';

export function NotSentBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="clock-outline" label={t('dietary.notSent')} />;
}

/** One person's needs, note and open reports, for a list of people. */
export function NeedsSummary({ person }) {
  const { t } = useTranslation();
  const needs = sortNeeds(needsOf(person));
  return (
    <Stack gap="xs">
      {needs.length > 0 && (
        <Inline wrap gap="xs">
          {needs.map((need) => (
            <Badge
              key={need}
              label={needName(t, need)}
              {...(isAllergy(need) && { tone: 'danger', icon: 'alert-outline' })}
            />
          ))}
        </Inline>
      )}
      {person.dietaryNote ? (
        <Text variant="small" color="ink">
          {quoted(person.dietaryNote)}
        </Text>
      ) : null}
      {hasReports(person) && (
        <Text variant="smallStrong" color="amber">
          {t('dietary.reported')}: {reportList(t, person.unconfirmed)}
        </Text>
      )}
      {!hasNeeds(person) && <Text variant="small">{t('dietary.nothingNoted')}</Text>}
      {person.unsent && <NotSentBadge />}
    </Stack>
  );
}
