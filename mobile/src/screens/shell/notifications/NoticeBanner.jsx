import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, IconButton, IconPlate, Inline, Stack, Text, Touchable } from '../../../components';
import { shadows, sizes, spacing } from '../../../theme';

const SHOWN_MS = 8000;
// Clear of Back, on a header of two lines too.
const BELOW_HEADER = spacing.lg + sizes.touch + spacing.xl;

/** A notification inside the app, for a browser or a phone that does not allow the system's. */
export function NoticeBanner({ notice, onOpen, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(onClose, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, onClose]);

  return (
    <View role="alert" style={[styles.place, { top: top + BELOW_HEADER }]}>
      <Card style={styles.banner}>
        <Touchable onPress={onOpen} style={styles.opener}>
          <Inline gap="md">
            <IconPlate icon="bell-outline" />
            <Stack gap="none" grow>
              <Text variant="strong" numberOfLines={1}>
                {notice.title}
              </Text>
              <Text variant="small" numberOfLines={2}>
                {notice.body}
              </Text>
            </Stack>
          </Inline>
        </Touchable>
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    ...shadows.floating,
  },
  opener: { flex: 1 },
});
