import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResources } from '../../api/bookings';
import { Card, EmptyState, QueryState, Screen } from '../../components';
import { router } from '../../navigation';
import { spacing } from '../../theme';
import { TYPE_ICONS } from './ResourcePicture';
import { ResourceSummary } from './ResourceSummary';
import { useDeskAction } from './useDeskAction';

function ResourceList({ type }) {
  const { t } = useTranslation();
  const query = useResources(type);
  const deskAction = useDeskAction(type);

  return (
    <Screen title={t(`bookings.${type}.title`)} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={(resources) => resources.length === 0}
        empty={
          <EmptyState
            icon={TYPE_ICONS[type]}
            title={t('bookings.nothingOffered')}
            message={t('bookings.deskCanArrange')}
            action={deskAction}
          />
        }
      >
        {(resources) =>
          resources.map((resource) => (
            <Card
              key={resource.id}
              onPress={() => router.push(`/book/${resource.id}?type=${type}`)}
              style={styles.card}
            >
              <ResourceSummary showName resource={resource} />
            </Card>
          ))
        }
      </QueryState>
    </Screen>
  );
}

export const ExperiencesScreen = () => <ResourceList type="experience" />;

export const SpaScreen = () => <ResourceList type="treatment" />;

const styles = StyleSheet.create({ card: { padding: spacing.md } });
