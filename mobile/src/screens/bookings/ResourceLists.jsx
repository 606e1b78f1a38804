import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResources, useSlotsAhead } from '../../api/bookings';
import { Card, EmptyState, QueryState, Screen, Stack, Text } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { router } from '../../navigation';
import { colors, spacing } from '../../theme';
import { ResourcePicture, TYPE_ICONS } from './ResourcePicture';
import { ResourceSummary } from './ResourceSummary';
import { useDeskAction } from './useDeskAction';

function ResourceCard({ resource }) {
  const { id, type, name, description, photoId } = resource;
  const { columnWidth } = useLayout();
  return (
    <Card onPress={() => router.push(`/book/${id}?type=${type}`)} style={styles.card}>
      {photoId ? (
        <ResourcePicture of={resource} width={columnWidth} style={styles.picture} />
      ) : null}
      <Stack gap="xxs" style={styles.words}>
        <Text variant="heading">{name}</Text>
        {description && !photoId ? (
          <Text color="muted" numberOfLines={3}>
            {description}
          </Text>
        ) : null}
        <ResourceSummary resource={resource} />
      </Stack>
    </Card>
  );
}

function ResourceList({ type }) {
  const { t } = useTranslation();
  const query = useResources(type);
  const deskAction = useDeskAction(type);
  useSlotsAhead(query.data);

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
          resources.map((resource) => <ResourceCard key={resource.id} resource={resource} />)
        }
      </QueryState>
    </Screen>
  );
}

export const ExperiencesScreen = () => <ResourceList type="experience" />;

export const SpaScreen = () => <ResourceList type="treatment" />;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  // The line ends a pale photograph, which would otherwise run into the card.
  picture: { aspectRatio: 16 / 9, borderRadius: 0, borderBottomWidth: 1, borderColor: colors.line },
  words: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
