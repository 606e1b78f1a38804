import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGuide } from '../../api/guide';
import { Button } from '../../components';
import { router } from '../../navigation';
import { radii, spacing } from '../../theme';

export function GuideButton() {
  const { t } = useTranslation();
  // Fetched now, so that it is on the phone before the guest walks out of range.
  useGuide();
  return (
    <Button
      compact
      variant="secondary"
      icon="map-marker-outline"
      label={t('guide.title')}
      onPress={() => router.push('/guide')}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, marginLeft: 'auto', paddingRight: spacing.lg, borderRadius: radii.sheet },
});
