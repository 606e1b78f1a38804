import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement, useDismissAnnouncement } from '../../api/notices';
import { Icon, IconButton, Inline, Stack, Text, toastError } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useResortText } from '../../stores/glossary';
import { colors, radii, spacing } from '../../theme';

export function useCurrentAnnouncement() {
  const { data } = useAnnouncement();
  return useNow() < Date.parse(data?.endsAt) ? data : null;
}

/** The resort's notice to all guests. */
export function Announcement() {
  const { t } = useTranslation();
  const resortText = useResortText();
  const announcement = useCurrentAnnouncement();
  const dismiss = useDismissAnnouncement();
  if (!announcement) return null;

  return (
    <Inline role="status" style={styles.line}>
      <Icon name="bullhorn-outline" size={18} color="amber" />
      <Stack grow>
        <Text variant="smallStrong" color="amber">
          {resortText(announcement.text)}
        </Text>
      </Stack>
      <IconButton
        variant="plain"
        icon="close"
        label={t('notices.announcement.dismiss')}
        onPress={() => dismiss.mutateAsync(announcement.id).catch(toastError)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.amberTint,
  },
});
