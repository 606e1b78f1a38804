import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';
import { openApp, startResort } from './support/phone';

// A phone whose owner has refused notifications and the camera.
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
// Nothing is laid out under Jest, so the list is told that it has a phone's screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(50),
  };
});

let resort;
beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a guest signs in, orders from two outlets to a sun bed, and follows the order', async () => {
  openApp('/');
  await type('Reservation code', 'r4tn 9wc6');
  await type('Last name', 'tanaka');
  await press('Sign in');
  await screen.findByText(/Villa 7 · Check-out Mon 15 Mar/);

  await press(/Order$/);
  await press('Add Nasi goreng');
  await press('Add Nasi goreng, 1 in your cart');
  await press('Add Young coconut');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(3);

  await press('Add Chicken satay');
  fireEvent.press(await screen.findByRole('radio', { name: /Sambal matah/ }));
  await type('Note for the kitchen', 'Extra lime');
  await press(/^Add · 95,000/);
  await press(/View cart · 4/);

  fireEvent.press(await screen.findByRole('radio', { name: /A spot/ }));
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await type('Or enter the code on the tag', 'tag14xq7');
  await press('Deliver here');
  await screen.findByText('Sun bed 14');

  expect(within(await button(/Place order/)).getByText('305,000 IDR')).toBeOnTheScreen();
  await press(/Place order/);
  await screen.findByText('Order placed');
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);

  const kitchen = await resort.as('kitchen');
  const { tickets } = (await kitchen.get('/staff/tickets')).data;
  expect(tickets.map(({ destination }) => destination.label)).toEqual(['Sun bed 14', 'Sun bed 14']);
  expect(tickets.flatMap(({ lines }) => lines.map(({ note }) => note))).toContain('Extra lime');

  for (const [status, headline] of [
    ['accepted', 'Order accepted'],
    ['preparing', 'Being prepared'],
    ['on_the_way', 'On its way to you'],
    ['delivered', 'Enjoy!'],
  ]) {
    for (const { id } of tickets) await kitchen.patch(`/staff/tickets/${id}`, { status });
    await screen.findByText(headline);
  }
});
