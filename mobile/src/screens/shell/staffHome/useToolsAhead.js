import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { prefetchBoard } from '../../../api/orders/tickets';
import { prefetchStays } from '../../../api/stays';

/** Fetches the two busiest tools' lists while a tile is being chosen, so that they open full. */
export function useToolsAhead(tools) {
  const [hasBoard, hasDesk] = ['board', 'desk'].map((name) =>
    tools.some((tool) => tool.name === name),
  );
  useFocusEffect(
    useCallback(() => {
      if (hasBoard) prefetchBoard();
      if (hasDesk) prefetchStays();
    }, [hasBoard, hasDesk]),
  );
}
