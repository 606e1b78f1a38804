import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, startResort } from './support/phone';

let resort;
beforeAll(async () => {
  resort = await startResort();
});
afterAll(() => resort.stop());

async function signIn(who, reply) {
  const { token } = await resort.as(who);
  await act(() => require('../src/stores/session').startSession({ token, ...reply }));
}

test('each person reaches only their own screens, and leaves nothing for the next', async () => {
  const app = openApp('/staff');
  await waitFor(() => expect(app.currentPath()).toBe('/sign-in'));

  await signIn('anna', { guest: { id: 'anna', name: 'Anna Müller' } });
  await screen.findByText(/Villa 12 · Check-out Sat 13 Mar/);
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await waitFor(() => expect(app.currentPath()).toBe('/sign-in'));

  await signIn('admin', {
    staff: { id: 'admin', name: 'Dewi', department: 'front', isAdmin: true },
  });
  await screen.findByRole('button', { name: 'Catalogue' });
  expect(screen.queryByText(/Anna/, { includeHiddenElements: true })).toBeNull();
  expect(app.router.canGoBack()).toBe(false);
});
