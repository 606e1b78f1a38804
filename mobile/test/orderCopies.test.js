import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { receiveOrder, useOrders } from '../src/api/orders/orders';
import { queryClient } from '../src/api/queryClient';

const order = (number, version = 1) => ({
  id: `order ${number}`,
  number,
  version,
  createdAt: '2027-03-09T10:00:00.000Z',
  destination: {},
  tickets: [],
  lines: [],
});

// A card is drawn again only when its order is a new object.
test('news of one order, or the same news twice, leaves the other objects as they were', async () => {
  const pages = [{ orders: [order(2), order(1)], hasMore: false }];
  queryClient.setQueryData(['orderPages'], { pages, pageParams: [null] });
  const { result } = renderHook(() => useOrders().data.orders, {
    wrapper: (props) => QueryClientProvider({ client: queryClient, ...props }),
  });
  const [second, first] = result.current;

  act(() => [order(3), order(2), order(1, 2)].forEach(receiveOrder));

  await waitFor(() => expect(result.current).toEqual([order(3), order(2), order(1, 2)]));
  expect(result.current[1]).toBe(second);
  expect(result.current[2]).not.toBe(first);
});
