import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, startResort } from './support/phone';

let resort;
beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

test('a guest books a treatment on the phone, and finds it in My bookings', async () => {
  const anna = await resort.as('anna');
  const { guest } = (await anna.get('/me')).data;
  await require('../src/stores/session').startSession({ token: anna.token, guest });
  openApp('/spa');

  for (const name of [/Balinese massage/, '14:00', /^Book Thu/]) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }

  await screen.findByText('Tomorrow · 14:00–15:30');
  expect((await anna.get('/bookings')).data.bookings).toMatchObject([{ status: 'confirmed' }]);
});
