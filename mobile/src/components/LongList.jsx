import { FlashList } from '@shopify/flash-list';
import { listPadding } from './ScreenFrame';

// Filters replace the list's contents, so there is no position worth holding on to.
const FREE_POSITION = { disabled: true };
const DRAW_BEYOND_SCREEN = 150;

/** Draws only the rows near the screen. It belongs in a screen that does not scroll. */
export function LongList(props) {
  return (
    <FlashList
      maintainVisibleContentPosition={FREE_POSITION}
      drawDistance={DRAW_BEYOND_SCREEN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listPadding}
      {...props}
    />
  );
}
