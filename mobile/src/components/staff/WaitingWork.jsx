import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { router, usePathname } from '../../navigation';
import { useStaffAlerts } from '../../stores/staffAlerts';
import { spacing } from '../../theme';
import { Count } from '../Count';
import { IconButton } from '../IconButton';

/** Counts the work that waits on other screens, and opens the one where it has waited longest. */
export function WaitingWork() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const places = useStaffAlerts((alerts) => alerts.places).filter(
    (place) => pathname !== `/staff/${place}`,
  );
  if (places.length === 0) return null;

  const [first] = places;
  const words = places.every((place) => place === first) ? 'waitingAt' : 'waiting';
  const place = t(`common.staff.tools.${first}`);
  return (
    <View>
      <IconButton
        variant="onNavy"
        icon="bell-outline"
        label={t(`shell.alerts.${words}`, { place, total: places.length })}
        onPress={() => router.push(`/staff/${first}`)}
      />
      <Count value={places.length} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { top: -spacing.xs, marginLeft: spacing.xs, pointerEvents: 'none' },
});
