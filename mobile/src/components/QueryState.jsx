import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../api/describeError';
import { refetch } from '../api/queryClient';
import { useStayEnded } from '../stores/session';
import { colors, spacing } from '../theme';
import { EmptyState } from './EmptyState';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.navy}
      aria-label={t('common.loading')}
      style={styles.loading}
    />
  );
}

/** Saved data wins over a failed refresh, so screens stay readable offline and after the stay. */
export function QueryState({ query, isEmpty, empty, children }) {
  const { t } = useTranslation();
  const stayEnded = useStayEnded();

  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (stayEnded) {
    return (
      <EmptyState
        icon="cellphone-off"
        title={t('stays.saved.missing.title')}
        message={t('stays.saved.missing.message')}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.offline.title')}
        message={t('common.offline.nothingSaved')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={t('common.couldNotLoad')}
        message={describeError(query.error)}
        // Whatever else the screen needs, such as the party's allergies, probably failed too.
        action={{ label: t('common.retry'), onPress: () => refetch([]) }}
      />
    );
  }
  return <Loading />;
}

const styles = StyleSheet.create({
  loading: { padding: spacing.xxxl },
});
