import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { randomUUID } from 'node:crypto';
import { openApp, startResort } from './support/phone';

jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo() {}, remove() {} };
  return { createAudioPlayer: () => player, setAudioModeAsync() {} };
});
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

let resort;
beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

test('a cook’s phone stays awake, chimes for a new order and accepts it', async () => {
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const { staff } = (await cook.get('/auth/session')).data;
  await require('../src/stores/session').startSession({ token: cook.token, staff });
  openApp('/staff/board');
  await screen.findByText('No new orders');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(createAudioPlayer().play).not.toHaveBeenCalled();

  const coconut = (await anna.get('/menu')).data.items.find(({ name }) => name === 'Young coconut');
  const { data: order } = await anna.post('/orders', {
    clientId: randomUUID(),
    destinationType: 'villa',
    lines: [{ itemId: coconut.id, qty: 1 }],
  });
  await screen.findByText('Villa 12');
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalled());

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Accept' })));
  await screen.findByText('No new orders');
  expect((await anna.get(`/orders/${order.id}`)).data.status).toBe('accepted');
});
