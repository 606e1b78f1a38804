import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { useLive } from '../stores/connection';
import { colors, sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Badge } from './Badge';
import { Inline, Stack } from './Layout';
import { ScreenFrame } from './ScreenFrame';
import { useStaffWarnings } from './staff/useStaffWarnings';
import { WaitingWork } from './staff/WaitingWork';
import { Text } from './Text';

function LiveBadge() {
  const { t } = useTranslation();
  return (
    <View role="status">
      {useLive() ? (
        <Badge tone="success" icon="circle-medium" label={t('common.live')} />
      ) : (
        <Badge tone="alert" icon="wifi-off" label={t('common.notLive')} />
      )}
    </View>
  );
}

/**
 * `watched`: staff wait here for new work, so it says whether that can arrive.
 * `behind`: it has heard of a change that it could not fetch.
 */
export function StaffScreen({
  title,
  subtitle,
  action,
  back = true,
  wide,
  watched,
  behind,
  footer,
  ...props
}) {
  const { top } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const warnings = useStaffWarnings(behind);
  const maxWidth = wide ? undefined : sizes.staffColumn;

  return (
    <ScreenFrame
      statusBar="light"
      maxWidth={maxWidth}
      header={
        <View style={[styles.header, { paddingTop: top }]}>
          <Inline style={[styles.bar, { maxWidth }]}>
            {back && (
              <BackButton
                home="/staff"
                variant="onNavy"
                onPress={typeof back === 'function' ? back : undefined}
              />
            )}
            <Stack gap="xxs" grow style={back && styles.besideBack}>
              <Text variant="section" color="onNavy" role="heading" numberOfLines={2}>
                {title}
              </Text>
              <Inline wrap style={styles.underTitle}>
                {watched && !isWide && <LiveBadge />}
                {subtitle ? (
                  <Text variant="small" color="onNavyMuted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </Inline>
            </Stack>
            {back && <WaitingWork />}
            {action}
            {watched && isWide && <LiveBadge />}
          </Inline>
        </View>
      }
      // Below the content, so that a warning that comes or goes moves no card.
      footer={
        (warnings || footer) && (
          <>
            {warnings}
            {footer}
          </>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md, backgroundColor: colors.navy },
  bar: {
    width: '100%',
    minHeight: 70,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 10,
  },
  underTitle: { rowGap: spacing.xxs },
  besideBack: { marginLeft: spacing.xs },
});
