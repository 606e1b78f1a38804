import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast, useToastFloor } from '../stores/feedback';
import { radii, shadows, sizes, spacing } from '../theme';
import { AboveSheets } from './AboveSheets';
import { Notice } from './Notice';

const LOOKS = {
  success: { tone: 'success', icon: 'check-circle-outline', shownMs: 3500 },
  danger: { tone: 'danger', icon: 'alert-circle-outline', shownMs: 7000 },
  info: { tone: 'info', icon: 'information-outline', shownMs: 5000 },
};

export function Toast() {
  const toast = useToast();
  const minHeight = useToastFloor();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const { shownMs, ...look } = LOOKS[toast?.tone] ?? LOOKS.info;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, shownMs);
    return () => clearTimeout(timer);
  }, [toast, shownMs]);

  return (
    <AboveSheets>
      <View role="status" style={[styles.place, { minHeight, paddingTop }]}>
        {toast ? <Notice {...look} title={toast.message} style={styles.toast} /> : null}
      </View>
    </AboveSheets>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    zIndex: 10_000, // A modal on the web has 9,999.
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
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
