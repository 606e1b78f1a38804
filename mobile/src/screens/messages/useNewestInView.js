import { useCallback, useEffect, useRef, useState } from 'react';

const WITHIN = 40;

/** Whether an inverted list shows its newest row. It goes there when the reader sends something. */
export function useNewestInView(sendingId) {
  const ref = useRef(null);
  const [isAtNewest, setAtNewest] = useState(true);
  const onScroll = ({ nativeEvent }) => setAtNewest(nativeEvent.contentOffset.y <= WITHIN);
  const showNewest = useCallback(
    () => ref.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );

  useEffect(() => {
    if (sendingId) showNewest();
  }, [sendingId, showNewest]);

  return { listProps: { ref, onScroll }, isAtNewest, showNewest };
}
