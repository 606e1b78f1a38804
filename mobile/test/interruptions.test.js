import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openApp, shutDownApp, startResort } from './support/phone';
import { startSignal } from './support/signal';

let resort;
let signal;
let anna;
let guest;

beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

beforeEach(async () => {
  signal = await startSignal(resort.url);
  process.env.EXPO_PUBLIC_API_URL = signal.url;
  anna = await resort.as('anna');
  ({ guest } = (await anna.get('/auth/session')).data);
  await require('../src/stores/session').startSession({ token: anna.token, guest });
});

const saved = async () => {
  const { storage } = require('../src/services/storage');
  return (await Promise.all((await storage.keys()).map(storage.getItem))).join();
};
const needsOnServer = async () =>
  (await anna.get('/me')).data.party.find(({ id }) => id === guest.id).dietary;

test('a dietary edit made with no signal is sent after a restart', async () => {
  openApp(`/dietary/${guest.id}`);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Gluten free' }));
  signal.lose();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(async () => expect(await saved()).toMatch(/"payload".*gluten_free/));
  expect(await needsOnServer()).toEqual([]);

  await shutDownApp();
  process.env.EXPO_PUBLIC_API_URL = resort.url;
  openApp('/');
  await screen.findByText(/Villa 12/);
  await waitFor(async () => expect(await needsOnServer()).toEqual(['gluten_free']));
  await shutDownApp();
});

test('a guest whose card is replaced while the app sleeps is signed out on return', async () => {
  const setAppState = (state) =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(state));
  openApp('/home');
  await screen.findByText(/Villa 12/);

  setAppState('background');
  signal.lose();
  const { stay } = (await anna.get('/me')).data;
  await (await resort.as('front')).post(`/staff/reservations/${stay.id}/code`);
  expect(screen.getByText(/Villa 12/)).toBeOnTheScreen();

  signal.regain();
  setAppState('active');
  await screen.findByLabelText('Reservation code');
  expect(screen.queryByText(/Villa 12/, { includeHiddenElements: true })).toBeNull();
  await waitFor(async () =>
    expect(await require('expo-secure-store').getItemAsync('concierge.session')).toBeNull(),
  );
});
