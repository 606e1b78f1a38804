import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The web's sheet is a plain modal, which keeps the gesture libraries out of the download. */
export function Sheet({ visible, title, label = title, footer, onClose, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  if (!visible) return null;

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.scrim, isWide && styles.centred]}>
        <View style={[styles.sheet, isWide && styles.floating]} dataSet={{ rise: true }}>
          <Touchable
            aria-label={t('common.close')}
            onPress={onClose}
            style={[styles.grip, isWide && styles.corner]}
          >
            {isWide ? <Icon name="close" /> : <View style={styles.handle} />}
          </Touchable>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {title ? (
              <Text variant="section" role="heading" aria-level={2}>
                {title}
              </Text>
            ) : null}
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
  outside: { ...StyleSheet.absoluteFillObject, zIndex: -1, cursor: 'auto' },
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
  grip: {
    zIndex: 1,
    height: sizes.touch,
    marginBottom: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
  },
  corner: {
    width: sizes.touch,
    alignSelf: 'flex-end',
    marginTop: spacing.xs,
    marginRight: spacing.sm,
  },
  handle: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.line },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
