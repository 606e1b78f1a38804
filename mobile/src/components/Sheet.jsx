import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackToClose } from '../navigation/useBackToClose';
import { useToastsClearOfSheet } from '../stores/feedback';
import { GuestContext } from '../stores/guest';
import { colors, radii, spacing } from '../theme';
import { TextInputContext } from './Input';
import { SheetTextInput } from './SheetTextInput';
import { Text } from './Text';

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    style={[props.style, styles.backdrop]}
  />
);

/** A phone draws sheets at the app's root, beyond what their screen provides, so they take it along. */
function useScreenContexts() {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const guest = use(GuestContext);

  return function provide(content) {
    return (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <GuestContext value={guest}>{content}</GuestContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
  };
}

export function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, label = title, footer, onClose, children }) {
  const sheet = useRef(null);
  const isShown = useRef(false);
  const insets = useSafeAreaInsets();
  const provide = useScreenContexts();
  useToastsClearOfSheet();
  useBackToClose(onClose);

  useEffect(() => {
    isShown.current = true;
    // A sheet rises above the keyboard only for its own inputs, and would open behind the screen's.
    Keyboard.dismiss();
    sheet.current.present();
    return () => {
      isShown.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
      // A sheet that its owner removed also slides away, and must not close whatever opened next.
      onDismiss={() => isShown.current && onClose()}
    >
      <BottomSheetScrollView
        aria-modal
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <TextInputContext value={SheetTextInput}>
          {title ? (
            <Text variant="section" role="heading">
              {title}
            </Text>
          ) : null}
          {provide(children)}
          {provide(footer)}
        </TextInputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  sheet: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.line },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
