import { FlashList } from '@shopify/flash-list';
import { ListCell } from './ListCell';
import { listPadding } from './ScreenFrame';

// Filters replace the list's contents, so there is no position worth holding on to.
const FREE_POSITION = { disabled: true };

/** Draws only the rows near the screen. It belongs in a screen that does not scroll. */
export function LongList(props) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listPadding}
      {...props}
    />
  );
}
