import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { randomUUID } from 'node:crypto';
import { openApp, startResort } from './support/phone';
import { startSignal } from './support/signal';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

let resort;
beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

test('a cook’s phone stays awake, chimes for an order, accepts it, and catches up after a gap', async () => {
  const signal = await startSignal(resort.url);
  process.env.EXPO_PUBLIC_API_URL = signal.url;
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const { staff } = (await cook.get('/auth/session')).data;
  await require('../src/stores/session').startSession({ token: cook.token, staff });
  openApp('/staff/board');
  await screen.findByText('No new orders');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(createAudioPlayer().play).not.toHaveBeenCalled();

  const coconut = (await anna.get('/menu')).data.items.find(({ name }) => name === 'Young coconut');
  const orderCoconut = (guest) =>
    guest.post('/orders', {
      clientId: randomUUID(),
      destinationType: 'villa',
      lines: [{ itemId: coconut.id, qty: 1 }],
    });
  const { data: order } = await orderCoconut(anna);
  await screen.findByText('Villa 12');
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalled());

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Accept' })));
  await screen.findByText('No new orders');
  expect((await anna.get(`/orders/${order.id}`)).data.status).toBe('accepted');

  signal.lose();
  createAudioPlayer().play.mockClear();
  await orderCoconut(await resort.as('ren'));
  signal.regain();
  await screen.findByText('Villa 7');
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalled());
});
