import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { startResort } from './support/phone';

let resort;
let wrapper;
beforeAll(async () => {
  resort = await startResort();
  const cook = await resort.as('kitchen');
  const { staff } = (await cook.get('/auth/session')).data;
  await require('../src/stores/session').startSession({ token: cook.token, staff });
  const { queryClient } = require('../src/api/queryClient');
  wrapper = (props) => QueryClientProvider({ client: queryClient, ...props });
});
afterAll(() => resort.stop());

test('a cook finds a guest by villa or by name', async () => {
  const { GuestPicker } = require('../src/components/staff/GuestPicker');
  const onPick = jest.fn();
  render(<GuestPicker onPick={onPick} />, { wrapper });
  const search = (text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText('Villa or name'), text));
  await screen.findByText(/^Ren/);

  await search('villa 12');
  expect(screen.getAllByText(/^Villa 12 · until/)).toHaveLength(2);
  expect(screen.queryByText(/^Ren/)).toBeNull();
  await search('nobody');
  screen.getByText('No guest in house has that villa or name');
  await search('anna muller');
  fireEvent.press(screen.getByRole('button'));
  expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ name: 'Anna Müller' }));
});

test('the checkout sends the provided guest’s cart, and leaves another’s alone', async () => {
  const { useCheckout, usePlaceOrder } = require('../src/screens/orders/cart/useCheckout');
  const { cartFor } = require('../src/stores/cart');
  const { GuestContext } = require('../src/stores/guest');
  const menu = (await (await resort.as('kitchen')).get('/menu')).data;
  const { id: itemId, name } = menu.items.find((item) => item.name === 'Young coconut');
  cartFor('anna').put({ itemId, name, optionIds: [], qty: 1 });
  cartFor('ren').put({ itemId, name, optionIds: [], qty: 3 });

  const guest = { party: [], cart: cartFor('ren'), sendOrder: jest.fn(), onOrdered() {} };
  function useWholeCheckout() {
    const checkout = useCheckout(menu);
    return { ...checkout, ...usePlaceOrder(checkout) };
  }
  const { result } = renderHook(useWholeCheckout, {
    wrapper: ({ children }) =>
      wrapper({ children: <GuestContext value={guest}>{children}</GuestContext> }),
  });
  await act(() => result.current.place());

  await waitFor(() => expect(result.current.lines).toEqual([]));
  expect(guest.sendOrder.mock.calls[0][0].lines).toMatchObject([{ qty: 3 }]);
  expect(cartFor('anna').store.getState().lines).toMatchObject([{ qty: 1 }]);
});
