import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useBackToClose } from '../navigation/useBackToClose';
import { useToastsClearOfSheet } from '../stores/feedback';
import { colors, radii, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';

/** The web's sheet is a plain modal, which keeps the gesture libraries out of the download. */
export function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, label = title, footer, onClose, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  useToastsClearOfSheet();
  useBackToClose(onClose);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.scrim, isWide && styles.centred]}>
        <View style={[styles.sheet, isWide && styles.floating]} dataSet={{ rise: true }}>
          <Inline style={styles.top}>
            {title ? (
              <Text variant="section" role="heading" aria-level={2} style={styles.title}>
                {title}
              </Text>
            ) : null}
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </Inline>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  outside: { ...StyleSheet.absoluteFill, zIndex: -1, cursor: 'auto' },
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '90%',
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  floating: { borderRadius: radii.sheet },
  top: {
    justifyContent: 'flex-end',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
