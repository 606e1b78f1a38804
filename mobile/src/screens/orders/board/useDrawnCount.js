import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

const SHORT_CARD_HEIGHT = 140;

/**
 * How many of a column's `total` cards to draw: a screenful, and another whenever their end comes
 * near. Unlike in a long list, a card once drawn is kept, with its focus and its place.
 */
export function useDrawnCount(total, lanes) {
  const screenful = lanes * Math.ceil(useWindowDimensions().height / SHORT_CARD_HEIGHT);
  const [count, setCount] = useState(screenful);
  const known = useRef({ scrolled: 0 });
  if (count < screenful) setCount(screenful);

  function drawEnough(news) {
    const { scrolled, view, content } = Object.assign(known.current, news);
    const isNearEnd = content <= (scrolled > 0 ? scrolled + 2 * view : view);
    // It runs a screenful past `total`, so that a ticket which arrives at the foot is drawn.
    if (isNearEnd && count < total + screenful) setCount(count + screenful);
  }

  const scrollProps = {
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => drawEnough({ view: nativeEvent.layout.height }),
    onContentSizeChange: (width, content) => drawEnough({ content }),
    onScroll: ({ nativeEvent }) => drawEnough({ scrolled: nativeEvent.contentOffset.y }),
  };
  return { count, scrollProps };
}
