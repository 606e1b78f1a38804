import { useCallback, useState } from 'react';
import { DishSheet } from './DishSheet';

/**
 * `openDish(itemId, line?)` shows a dish, to add it or to edit a line of the cart. A sheet that is
 * swiped away is only hidden, so the guest's choices and note are there when they reopen it.
 */
export function useDishSheet(menu) {
  const [opened, setOpened] = useState(null);
  const openDish = useCallback((itemId, line) => setOpened({ itemId, line, visible: true }), []);
  const item = opened && menu?.items.find(({ id }) => id === opened.itemId);

  const sheet = item && (
    <DishSheet
      key={opened.line ? `${opened.line.key} ${opened.line.qty}` : item.id}
      item={item}
      outlet={menu.outlets.find(({ id }) => id === item.outletId)}
      line={opened.line}
      visible={opened.visible}
      onClose={() => setOpened({ ...opened, visible: false })}
      onDone={() => setOpened(null)}
    />
  );
  return { sheet, openDish };
}
