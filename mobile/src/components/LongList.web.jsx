import { useVirtualizer } from '@tanstack/react-virtual';
import { memo, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPadding } from './ScreenFrame';

const USUAL_LINE_HEIGHT = 100;
// Enough that Tab finds a control beyond a heading or two.
const LINES_BEYOND_SCREEN = 2;

const estimateSize = () => USUAL_LINE_HEIGHT;

const Cell = memo(function Cell({ item, renderItem }) {
  return renderItem({ item });
});

/**
 * FlashList draws a screenful in several passes, and lays the page out after each. Here the rows
 * stand in the page's own flow, which takes one, and keeps them in order for Tab and screen readers.
 */
export function LongList({
  ref,
  data,
  renderItem,
  keyExtractor,
  numColumns = 1,
  contentContainerStyle = listPadding,
  ListHeaderComponent: header,
  ListEmptyComponent: empty,
  ListFooterComponent: footer,
}) {
  const scroller = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const above = header ? headerHeight : 0;
  // eslint-disable-next-line react-hooks/incompatible-library -- the app does not use React Compiler
  const list = useVirtualizer({
    count: Math.ceil(data.length / numColumns),
    getItemKey: useCallback(
      (line) => keyExtractor(data[line * numColumns]),
      [data, keyExtractor, numColumns],
    ),
    getScrollElement: () => scroller.current,
    estimateSize,
    overscan: LINES_BEYOND_SCREEN,
    scrollMargin: above,
    useFlushSync: false,
  });

  useImperativeHandle(ref, () => ({
    scrollToOffset({ offset }) {
      if (offset === list.scrollOffset) return;
      list.scrollToOffset(offset);
      // The browser would tell the list a frame later, after it had drawn for the old place.
      scroller.current.dispatchEvent(new Event('scroll'));
    },
  }));

  const lines = list.getVirtualItems();
  const lineStyle = {
    display: 'grid',
    gridTemplateColumns: `repeat(${numColumns}, minmax(0, 1fr))`,
  };
  const space = {
    boxSizing: 'border-box',
    minHeight: list.getTotalSize(),
    paddingTop: lines.length > 0 ? lines[0].start - above : 0,
  };

  return (
    <View ref={scroller} style={styles.scroller}>
      <View style={contentContainerStyle}>
        {header && (
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
        )}
        <div style={space}>
          {lines.map(({ key, index }) => (
            <div key={key} ref={list.measureElement} data-index={index} style={lineStyle}>
              {data.slice(index * numColumns, (index + 1) * numColumns).map((item) => (
                <Cell key={keyExtractor(item)} item={item} renderItem={renderItem} />
              ))}
            </div>
          ))}
        </div>
        {data.length === 0 && empty}
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list itself keeps the place when a row above it is measured.
  scroller: { flex: 1, overflowX: 'hidden', overflowY: 'auto', overflowAnchor: 'none' },
});
