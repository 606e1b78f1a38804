import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '../stores/feedback';
import { radii, shadows, sizes, spacing } from '../theme';
import { Notice } from './Notice';

const LOOKS = {
  success: { tone: 'success', icon: 'check-circle-outline', shownMs: 3500 },
  danger: { tone: 'danger', icon: 'alert-circle-outline', shownMs: 7000 },
  info: { tone: 'info', icon: 'information-outline', shownMs: 5000 },
};

const BELOW_THE_HEADER = 78;

export function Toast() {
  const toast = useToast();
  const { top } = useSafeAreaInsets();
  const { shownMs, ...look } = LOOKS[toast?.tone] ?? LOOKS.info;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, shownMs);
    return () => clearTimeout(timer);
  }, [toast, shownMs]);

  return (
    <View role="status" style={[styles.place, { top: top + BELOW_THE_HEADER }]}>
      {toast ? <Notice {...look} title={toast.message} style={styles.toast} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.column - spacing.xxxl,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
    ...shadows.floating,
  },
});
