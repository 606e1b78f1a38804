import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openApp, startResort } from './support/phone';

let resort;
beforeAll(async () => {
  resort = await startResort();
});
afterAll(() => resort.stop());

test('the desk is told that a credit counts towards a void, only while the order is open', async () => {
  const anna = await resort.as('anna');
  const { items } = (await anna.get('/menu')).data;
  const { data: order } = await anna.post('/orders', {
    clientId: randomUUID(),
    destinationType: 'villa',
    lines: [{ itemId: items.find(({ name }) => name === 'Young coconut').id, qty: 1 }],
  });
  const desk = await resort.as('front');
  const { staff } = (await desk.get('/auth/session')).data;
  const [stay] = (await desk.get('/staff/charges')).data.stays;
  await require('../src/stores/session').startSession({ token: desk.token, staff });
  openApp(`/staff/charges/${stay.id}`);

  const credit = await screen.findByLabelText(`Credit Order ${order.number}`);
  await act(async () => fireEvent.press(credit));
  await screen.findByText(/counts towards any dish voided later/);

  const kitchen = await resort.as('kitchen');
  for (const status of ['accepted', 'preparing', 'on_the_way', 'delivered'])
    await kitchen.patch(`/staff/tickets/${order.tickets[0].id}`, { status });
  await waitFor(() => expect(screen.queryByText(/counts towards/)).toBeNull());
  screen.getByText('Credit the room');
});
